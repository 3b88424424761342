import {
  LONGEST_PROMISE_DAYS,
  type StudentReminders,
  type StudentRemindersEdit,
} from '@fees/core/api/reminders';
import { addDays, formatDay, type Day } from '@fees/core/calendar';
import { isUpcoming } from '@fees/core/ledger/status';
import { queuedAt } from '@fees/core/reminders/plan';
import { WAITING_STATUSES } from '@fees/core/reminders/types';
import { rowsWith, saveRows } from '../db/rows';
import { toFlag, type ReminderRow, type StudentRow } from '../db/schema';
import { conflict, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import type { Scope } from '../institutes/scope';
import { replanReminders } from '../ledger/reminders';
import { Audience, loadPayers } from './audience';
import { hourOn } from './claim';

export async function describeChoices(scope: Scope, studentId: string): Promise<StudentReminders> {
  const student = await scope.find('students', studentId);
  const payer = (await loadPayers(scope, [student.payerPhone]))(student.payerPhone);
  return {
    ...payer,
    optedOut: payer.optedOut === 1,
    promisedOn: student.promisedOn,
    held: student.remindersHeld === 1,
  };
}

/** Holds the student's reminders until the promised day, and queues one for that day. */
async function setPromise(
  change: Change,
  student: StudentRow,
  promisedOn: Day | null,
): Promise<void> {
  const { db, today, now } = change;
  const { id: studentId, instituteId } = student;
  if (
    promisedOn !== null &&
    (promisedOn < today || promisedOn > addDays(today, LONGEST_PROMISE_DAYS))
  ) {
    throw invalid('promisedOn', `Choose today or a day in the next ${LONGEST_PROMISE_DAYS} days.`);
  }
  await db.updateTable('students').set({ promisedOn }).where('id', '=', studentId).execute();
  const dues = (await Audience.of(change, [studentId])).duesOf(studentId);
  const before = await rowsWith(
    db,
    'reminders',
    'dueId',
    dues.map(({ id }) => id),
  );
  const until = promisedOn === null ? now : hourOn(change, promisedOn);

  const after = before.flatMap((row): ReminderRow | never[] => {
    if (!WAITING_STATUSES.includes(row.status)) return row;
    if (row.kind === 'promise' && row.attempts === 0) return [];
    if (row.status === 'blocked') return row;
    return {
      ...row,
      status: 'queued',
      sendAt: row.scheduledFor > until ? row.scheduledFor : until,
    };
  });
  for (const due of promisedOn !== null && until > now ? dues : []) {
    const id = `${due.id}.p${promisedOn}`;
    if (isUpcoming(due, today) || after.some((row) => row.id === id)) continue;
    after.push({
      id,
      instituteId,
      studentId,
      dueId: due.id,
      kind: 'promise',
      dayOffset: null,
      ...queuedAt(until),
    });
  }
  await saveRows(db, 'reminders', before, after);
  const detail = promisedOn
    ? `Noted that ${student.name}'s fee is promised by ${formatDay(promisedOn)}.`
    : `Removed the promise to pay for ${student.name}.`;
  change.log({ action: 'promise.updated', detail, need: 'payments', studentId });
}

async function setPayer(
  change: Change,
  student: StudentRow,
  choices: Omit<StudentReminders, 'held' | 'promisedOn'>,
): Promise<void> {
  if (!student.phoneValid) throw conflict('invalid_phone', "Correct the payer's phone first.");
  const { language, channel, optedOut } = choices;
  const row = {
    instituteId: student.instituteId,
    phone: student.payerPhone,
    language,
    channel,
    optedOut: toFlag(optedOut),
  };
  await change.db
    .insertInto('payers')
    .values(row)
    .onConflict((clash) => clash.columns(['instituteId', 'phone']).doUpdateSet(row))
    .execute();
  const siblings = await change
    .from('students')
    .select('id')
    .where('payerPhone', '=', row.phone)
    .execute();
  await replanReminders(
    change,
    siblings.map(({ id }) => id),
  );
  const by = { sms: ' by SMS', whatsapp: ' by WhatsApp', usual: '' }[channel ?? 'usual'];
  const detail = optedOut
    ? `Turned reminders off for ${student.name}'s payer.`
    : `Set ${student.name}'s payer to get reminders in ${language === 'hi' ? 'Hindi' : 'English'}${by}.`;
  change.log({ action: 'payer.updated', detail, need: 'payments', studentId: student.id });
}

export async function editChoices(
  change: Change,
  studentId: string,
  { promisedOn, ...payer }: StudentRemindersEdit,
): Promise<StudentReminders> {
  const student = await change.find('students', studentId);
  if (promisedOn !== undefined && promisedOn !== student.promisedOn)
    await setPromise(change, student, promisedOn);
  if (Object.keys(payer).length > 0)
    await setPayer(change, student, { ...(await describeChoices(change, studentId)), ...payer });
  return describeChoices(change, studentId);
}
