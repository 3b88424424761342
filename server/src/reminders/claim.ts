import { groupBy, maxBy, uniq } from 'lodash-es';
import { addDays, type Instant } from '@fees/core/calendar';
import { newId } from '@fees/core/ids';
import { WAITING_STATUSES } from '@fees/core/reminders/types';
import { nextSendingTime } from '@fees/core/reminders/window';
import { instantAt } from '@fees/core/zone';
import { insertRows, rowsWith, saveRows } from '../db/rows';
import type { InstituteRow, ReminderRow, StudentRow, TextRow } from '../db/schema';
import type { Change } from '../institutes/change';
import { updateInstitute } from '../institutes/update';
import { Audience, isAutomatic, type Draft } from './audience';

export interface Outgoing extends Draft {
  textId: string;
}

export const isPaused = (institute: InstituteRow): boolean =>
  institute.remindersPausedAt !== null || institute.deletionRequestedAt !== null;

export const hourOn = ({ institute }: Change, day: string): Instant =>
  instantAt(day, institute.reminderHour, institute.timeZone);

/** Until when a row must wait, or null if it may go now. */
function heldUntil(change: Change, row: ReminderRow, student: StudentRow): Instant | null {
  const { institute, now, today } = change;
  const window = nextSendingTime(now, institute);
  if (isPaused(institute) || student.remindersHeld)
    return window > now ? window : hourOn(change, addDays(today, 1));
  if (row.kind === 'manual' || row.retriedAt !== null) return null;
  if (student.promisedOn !== null && student.promisedOn > today)
    return hourOn(change, student.promisedOn);
  return row.attempts === 0 && window > now ? window : null;
}

/** Counts one text against the institute's daily limit, if there is room. */
async function takeDailyAllowance(change: Change): Promise<boolean> {
  const { institute, today, services } = change;
  const used = institute.textsOn === today ? institute.textsCount : 0;
  if (used >= services.config.TEXTS_PER_DAY) return false;
  await updateInstitute(change, { textsOn: today, textsCount: used + 1 });
  return true;
}

export async function storeText(
  change: Change,
  draft: Draft,
  status: TextRow['status'],
): Promise<string> {
  const { channel, toPhone, body } = draft;
  const id = newId();
  const when = { day: change.today, at: change.now };
  await insertRows(change.db, 'texts', [
    {
      id,
      instituteId: change.institute.id,
      channel,
      toPhone,
      body,
      status,
      providerId: null,
      error: null,
      ...when,
    },
  ]);
  return id;
}

/** Of a due's reminders whose time has come, only the latest goes. */
function latestOfEachDue(goers: ReminderRow[], all: ReminderRow[]): ReminderRow[] {
  return Object.values(groupBy(goers, 'dueId')).map((ofDue) => {
    const latest = maxBy(ofDue, (row) => Date.parse(row.scheduledFor)) as ReminderRow;
    for (const row of all) {
      if (row === latest || row.dueId !== latest.dueId || row.scheduledFor > latest.scheduledFor)
        continue;
      if (WAITING_STATUSES.includes(row.status))
        Object.assign(row, { status: 'cancelled', reason: 'superseded' });
    }
    return latest;
  });
}

async function dispatch(
  change: Change,
  audience: Audience,
  rows: ReminderRow[],
): Promise<Outgoing[]> {
  const setAll = (changes: Partial<ReminderRow>): void =>
    rows.forEach((row) => Object.assign(row, changes));
  if (rows.some(({ studentId }) => !audience.student(studentId).phoneValid)) {
    setAll({ status: 'blocked', reason: 'invalid_phone' });
    return [];
  }
  const draft = audience.draft(rows);
  if (!isAutomatic(change, draft.channel)) {
    setAll({ status: 'ready' });
    return [];
  }
  if (!(await takeDailyAllowance(change))) {
    setAll({ sendAt: hourOn(change, addDays(change.today, 1)) });
    return [];
  }
  const textId = await storeText(change, draft, 'sending');
  for (const row of rows)
    Object.assign(row, { status: 'sending', textId, attempts: row.attempts + 1 });
  return [{ ...draft, textId }];
}

/**
 * Decides, under the institute's lock and just before sending, what becomes of the queued
 * reminders of some dues. The texts that it returns are committed as `sending`, so that neither
 * another server nor a restart sends them again.
 */
export async function claimTexts(change: Change, dueIds: readonly string[]): Promise<Outgoing[]> {
  const { db, now } = change;
  const before = await rowsWith(db, 'reminders', 'dueId', dueIds);
  const rows = before.map((row) => ({ ...row }));
  const due = rows.filter((row) => row.status === 'queued' && row.sendAt <= now);
  if (due.length === 0) return [];
  const audience = await Audience.of(change, uniq(due.map(({ studentId }) => studentId)));

  const goers = due.filter((row) => {
    const reason = audience.reasonToStop(row);
    const sendAt = heldUntil(change, row, audience.student(row.studentId));
    if (reason) Object.assign(row, { status: 'cancelled', reason });
    else if (sendAt) row.sendAt = sendAt;
    return !reason && !sendAt;
  });
  const byPhone = groupBy(
    latestOfEachDue(goers, rows),
    (row) => `to ${audience.student(row.studentId).payerPhone}`,
  );
  const outgoing: Outgoing[] = [];
  for (const together of Object.values(byPhone))
    outgoing.push(...(await dispatch(change, audience, together)));
  await saveRows(db, 'reminders', before, rows);
  return outgoing;
}
