// What has not gone yet: texts that are coming up, and texts ready for the owner's tap.
import type { SelectQueryBuilder } from 'kysely';
import { groupBy, uniq } from 'lodash-es';
import type { Page, PageQuery } from '@fees/core/api/common';
import type { Channel } from '@fees/core/api/institutes';
import type { ComingText, DraftText, ReadyList } from '@fees/core/api/reminders';
import { later } from '@fees/core/calendar';
import { isUpcoming } from '@fees/core/ledger/status';
import { WAITING_STATUSES } from '@fees/core/reminders/types';
import { dayAt } from '@fees/core/zone';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import type { ReminderRow, Tables } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { Audience } from './audience';
import { storeText } from './claim';
import { hasStatus } from './queries';

function withStatus(
  scope: Scope,
  status: 'queued' | 'ready',
): SelectQueryBuilder<Tables, 'reminders' | 'students', object> {
  return scope.db
    .selectFrom('reminders')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .where(
      status === 'ready' ? 'reminders.instituteId' : 'students.instituteId',
      '=',
      scope.institute.id,
    )
    .where(hasStatus(status));
}

/** The rows of some phones, found through their students, which is the short way. */
async function rowsForPhones(
  scope: Scope,
  phones: string[],
  status: 'queued' | 'ready',
): Promise<{ rows: ReminderRow[]; audience: Audience }> {
  const { db } = scope;
  const students = await scope
    .from('students')
    .select('id')
    .where(isAmong(db, 'payerPhone', phones))
    .execute();
  const audience = await Audience.of(
    scope,
    students.map(({ id }) => id),
  );
  const dueIds = students.flatMap(({ id }) => audience.duesOf(id).map((due) => due.id));
  const rows = await db
    .selectFrom('reminders')
    .selectAll()
    .where(isAmong(db, 'dueId', dueIds))
    .execute();
  return { rows: rows.filter((row) => row.status === status), audience };
}

export async function listComing(scope: Scope, query: PageQuery): Promise<Page<ComingText>> {
  const slots = withStatus(scope, 'queued')
    .select(['reminders.sendAt', 'students.payerPhone'])
    .distinct();
  const page = await fetchPage(slots, query, {
    by: ['reminders.sendAt', 'students.payerPhone'],
    keyOf: (slot) => [slot.sendAt, slot.payerPhone],
  });
  const { rows, audience } = await rowsForPhones(
    scope,
    page.items.map(({ payerPhone }) => payerPhone),
    'queued',
  );
  const bySlot = groupBy(
    rows,
    (row) => `${row.sendAt} ${audience.student(row.studentId).payerPhone}`,
  );
  const items = page.items.flatMap(({ sendAt, payerPhone }) => {
    const together = bySlot[`${sendAt} ${payerPhone}`];
    if (!together) return [];
    const draft = audience.draft(together, {
      on: later(dayAt(sendAt, scope.institute.timeZone), scope.today),
    });
    return {
      ...draft,
      sendAt,
      phoneValid: together.every((row) => audience.student(row.studentId).phoneValid),
    };
  });
  return { ...page, items };
}

export async function countReady(scope: Scope): Promise<number> {
  const { count } = await withStatus(scope, 'ready')
    .select((eb) => eb.fn.count<number>('students.payerPhone').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listReady(scope: Scope, query: PageQuery): Promise<ReadyList> {
  const phones = withStatus(scope, 'ready').select('students.payerPhone').distinct();
  const page = await fetchPage(phones, query, {
    by: ['students.payerPhone'],
    keyOf: (row) => [row.payerPhone],
  });
  const { rows, audience } = await rowsForPhones(
    scope,
    page.items.map(({ payerPhone }) => payerPhone),
    'ready',
  );
  const byPhone = groupBy(rows, (row) => `to ${audience.student(row.studentId).payerPhone}`);
  const items = Object.values(byPhone).map((together) => audience.draft(together));
  return {
    items: items.sort((a, b) => a.toPhone.localeCompare(b.toPhone)),
    nextCursor: page.nextCursor,
    count: await countReady(scope),
  };
}

/** Writes the text afresh and hands it over, so that nobody who has just paid gets one. */
export async function openReady(
  change: Change,
  reminderIds: string[],
  channel?: Channel,
): Promise<DraftText> {
  const chosen = await change.findAll('reminders', reminderIds);
  const audience = await Audience.of(
    change,
    chosen.map(({ studentId }) => studentId),
  );
  const ready = chosen.filter((row) => row.status === 'ready' && !audience.reasonToStop(row));
  const phoneOf = (row: ReminderRow): string => audience.student(row.studentId).payerPhone;
  const rows = ready.filter((row) => phoneOf(row) === phoneOf(ready[0] ?? row));
  if (rows.length === 0)
    throw conflict(
      'nothing_to_send',
      'This reminder is no longer needed: it was paid, skipped or already opened.',
    );
  const draft = audience.draft(rows, { channel });
  const textId = await storeText(change, draft, 'opened');
  await change.db
    .updateTable('reminders')
    .set({ status: 'opened', textId })
    .where(isAmong(change.db, 'id', draft.reminderIds))
    .execute();
  for (const { id: studentId, name } of draft.students) {
    change.log({
      action: 'reminder.opened',
      detail: `Opened a reminder for ${name} to send by hand.`,
      need: 'payments',
      studentId,
    });
  }
  return draft;
}

/** For a text that was opened but not sent after all. */
export async function putBack(change: Change, reminderIds: string[]): Promise<{ count: number }> {
  const chosen = await change.findAll('reminders', reminderIds);
  const audience = await Audience.of(
    change,
    chosen.map(({ studentId }) => studentId),
  );
  const rows = chosen.filter((row) => row.status === 'opened');
  for (const row of rows) {
    const reason = audience.reasonToStop(row);
    await change.db
      .updateTable('reminders')
      .set({ status: reason ? 'cancelled' : 'ready', reason, textId: null })
      .where('id', '=', row.id)
      .execute();
    await change.db.deleteFrom('texts').where('id', '=', row.textId).execute();
    change.log({
      action: 'reminder.putBack',
      detail: `Put back a reminder for ${audience.student(row.studentId).name}, as not sent.`,
      need: 'payments',
      studentId: row.studentId,
    });
  }
  return { count: rows.length };
}

export async function skipReminders(
  change: Change,
  reminderIds: string[],
): Promise<{ count: number }> {
  const chosen = await change.findAll('reminders', reminderIds);
  const rows = chosen.filter((row) => WAITING_STATUSES.includes(row.status));
  await change.db
    .updateTable('reminders')
    .set({ status: 'cancelled', reason: 'skipped' })
    .where(
      isAmong(
        change.db,
        'id',
        rows.map(({ id }) => id),
      ),
    )
    .execute();
  for (const { id: studentId, name } of await change.findAll(
    'students',
    uniq(rows.map((row) => row.studentId)),
  )) {
    change.log({
      action: 'reminder.skipped',
      detail: `Skipped a reminder for ${name}.`,
      need: 'payments',
      studentId,
    });
  }
  return { count: rows.length };
}

/** A text about all that a student owes now, for the owner to send by hand. Nothing is recorded. */
export async function draftFor(
  scope: Scope,
  studentId: string,
  channel?: Channel,
): Promise<DraftText> {
  const audience = await Audience.of(scope, [studentId]);
  const dues = audience.duesOf(studentId).filter((due) => !isUpcoming(due, scope.today));
  if (dues.length === 0) throw conflict('nothing_to_send', 'This student owes nothing now.');
  return {
    ...audience.draft(
      dues.map(({ id }) => ({ id, dueId: id, studentId })),
      { channel },
    ),
    reminderIds: [],
  };
}
