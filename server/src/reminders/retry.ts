import type { SelectQueryBuilder } from 'kysely';
import type { LoggedReminder } from '@fees/core/api/reminders';
import { isAmong } from '../db/dialect';
import type { Tables } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { Audience } from './audience';
import { describeReminders } from './log';
import { IS_LATEST, hasStatus } from './queries';

/** Failures that still matter: the due is unpaid, and nothing newer was tried for it. */
export function standingFailures(
  scope: Scope,
): SelectQueryBuilder<
  Tables,
  'reminders',
  { id: string; studentId: string; textId: string | null }
> {
  return scope
    .from('reminders')
    .select(['reminders.id', 'reminders.studentId', 'reminders.textId'])
    .where(hasStatus('failed'))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('dues')
          .select('dues.id')
          .whereRef('dues.id', '=', 'reminders.dueId')
          .where(IS_OPEN),
      ),
    )
    .where(IS_LATEST);
}

async function queueAgain({ db, now }: Change, ids: string[]): Promise<void> {
  await db
    .updateTable('reminders')
    .set({ status: 'queued', attempts: 0, scheduledFor: now, sendAt: now, retriedAt: now })
    .where(isAmong(db, 'id', ids))
    .execute();
}

/** Also retries the failed rows that shared its text, so that siblings stay in one. */
export async function retryReminder(change: Change, id: string): Promise<LoggedReminder> {
  const row = await change.find('reminders', id);
  if (row.status !== 'failed')
    throw conflict('not_failed', 'Only a failed reminder can be retried.');
  const audience = await Audience.of(change, [row.studentId]);
  const stop = audience.reasonToStop(row);
  if (stop) {
    throw conflict(
      'nothing_to_send',
      stop === 'paid'
        ? 'This due is settled, so no reminder is sent.'
        : 'This student gets no reminders now.',
    );
  }
  const shared = await standingFailures(change)
    .where('reminders.textId', '=', row.textId)
    .execute();
  await queueAgain(change, [id, ...shared.map((other) => other.id)]);
  const { studentId } = row;
  change.log({
    action: 'reminder.retried',
    detail: `Retried a reminder for ${audience.student(studentId).name}.`,
    need: 'payments',
    studentId,
  });
  const [described] = await describeReminders(change, [id]);
  return described as LoggedReminder;
}

export async function retryAll(change: Change): Promise<{ count: number }> {
  const rows = await standingFailures(change).execute();
  await queueAgain(
    change,
    rows.map(({ id }) => id),
  );
  if (rows.length > 0)
    change.log({
      action: 'reminder.retried',
      detail: `Retried all failed reminders (${rows.length}).`,
      need: 'payments',
    });
  return { count: rows.length };
}
