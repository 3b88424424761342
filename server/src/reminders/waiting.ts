// What has not gone yet: texts that are coming up, and texts ready for the owner's tap.
import type { SelectQueryBuilder } from 'kysely';
import { groupBy } from 'lodash-es';
import type { Page, PageQuery } from '@fees/core/api/common';
import type { ComingText, ReadyList } from '@fees/core/api/reminders';
import { later } from '@fees/core/calendar';
import { dayAt } from '@fees/core/zone';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import { rowsWith } from '../db/rows';
import type { ReminderRow, Tables } from '../db/schema';
import type { Scope } from '../institutes/scope';
import { Audience } from './audience';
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
  const rows = await rowsWith(db, 'reminders', 'dueId', dueIds);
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
