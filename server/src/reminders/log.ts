import type { SelectQueryBuilder } from 'kysely';
import type { Page } from '@fees/core/api/common';
import type { LoggedReminder, ReminderLogQuery } from '@fees/core/api/reminders';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import type { Tables } from '../db/schema';
import { conflict } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { Audience, loadPayers } from './audience';
import { IS_LATEST, hasStatus } from './queries';

async function describeReminders(scope: Scope, ids: string[]): Promise<LoggedReminder[]> {
  const rows = await scope.db
    .selectFrom('reminders')
    .innerJoin('dues', 'dues.id', 'reminders.dueId')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .leftJoin('texts', 'texts.id', 'reminders.textId')
    .selectAll('reminders')
    .select([
      'dues.periodLabel',
      'dues.unsettled',
      'students.name as studentName',
      'students.payerName',
      'students.payerPhone',
    ])
    .select([
      'texts.channel',
      'texts.toPhone',
      'texts.body',
      'texts.providerId',
      'texts.error',
      'texts.at',
    ])
    .where(isAmong(scope.db, 'reminders.id', ids))
    .execute();
  const payerOf = await loadPayers(
    scope,
    rows.map(({ payerPhone }) => payerPhone),
  );
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({
      ...row,
      channel: row.channel ?? payerOf(row.payerPhone).channel ?? scope.institute.reminderChannel,
      toPhone: row.toPhone ?? row.payerPhone,
      sentAt: ['sent', 'delivered', 'opened'].includes(row.status) ? row.at : null,
      canRetry: row.status === 'failed' && row.unsettled > 0,
    }));
}

/** Newest first. */
export async function listReminders(
  scope: Scope,
  query: ReminderLogQuery,
): Promise<Page<LoggedReminder>> {
  const { db } = scope;
  let rows = scope.from('reminders').select(['reminders.id', 'reminders.scheduledFor']);
  if (query.studentId) {
    const student = await scope.find('students', query.studentId);
    const dues = db.selectFrom('dues').select('id').where('studentId', '=', student.id);
    rows = db
      .selectFrom('reminders')
      .select(['reminders.id', 'reminders.scheduledFor'])
      .where('dueId', 'in', dues);
  }
  if (query.status) rows = rows.where(hasStatus(query.status));
  if (query.past) rows = rows.where('reminders.scheduledFor', '<=', scope.now);
  const page = await fetchPage(rows, query, {
    by: ['reminders.scheduledFor', 'reminders.id'],
    direction: 'desc',
    keyOf: (row) => [row.scheduledFor, row.id],
  });
  return {
    ...page,
    items: await describeReminders(
      scope,
      page.items.map(({ id }) => id),
    ),
  };
}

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
