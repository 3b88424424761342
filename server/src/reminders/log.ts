import type { Page } from '@fees/core/api/common';
import type { LoggedReminder, ReminderLogQuery } from '@fees/core/api/reminders';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import { nameFees } from '../fees/names';
import type { Scope } from '../institutes/scope';
import { loadPayers } from './audience';
import { hasStatus } from './queries';

export async function describeReminders(scope: Scope, ids: string[]): Promise<LoggedReminder[]> {
  const rows = await scope.db
    .selectFrom('reminders')
    .innerJoin('dues', 'dues.id', 'reminders.dueId')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .leftJoin('texts', 'texts.id', 'reminders.textId')
    .selectAll('reminders')
    .select([
      'dues.feeId',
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
  return (await nameFees(scope.db, rows))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) =>
      Object.assign(row, {
        channel: row.channel ?? payerOf(row.payerPhone).channel ?? scope.institute.reminderChannel,
        toPhone: row.toPhone ?? row.payerPhone,
        sentAt: ['sent', 'delivered', 'opened'].includes(row.status) ? row.at : null,
        canRetry: row.status === 'failed' && row.unsettled > 0,
      }),
    );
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
