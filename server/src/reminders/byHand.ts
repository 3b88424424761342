// What the owner does with a reminder by hand.
import { uniq } from 'lodash-es';
import type { Channel } from '@fees/core/api/institutes';
import type { DraftText } from '@fees/core/api/reminders';
import { isUpcoming } from '@fees/core/ledger/status';
import { WAITING_STATUSES } from '@fees/core/reminders/types';
import { updateRows } from '../db/rows';
import type { ReminderRow } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { Audience } from './audience';
import { storeText } from './claim';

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
  await updateRows(change.db, 'reminders', draft.reminderIds, { status: 'opened', textId });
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
    const status = reason ? 'cancelled' : 'ready';
    await updateRows(change.db, 'reminders', [row.id], { status, reason, textId: null });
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
  const ids = rows.map(({ id }) => id);
  await updateRows(change.db, 'reminders', ids, { status: 'cancelled', reason: 'skipped' });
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
