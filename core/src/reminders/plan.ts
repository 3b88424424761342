import { addDays, type Instant } from '../calendar';
import type { Due, PlanTerms } from '../ledger/types';
import { instantAt } from '../zone';
import { PASSING_REASONS, WAITING_STATUSES, type Reminder, type ReminderReason } from './types';

export type Offsets = Pick<PlanTerms, 'reminderOffsets' | 'followUpOffsets'>;

export interface SendTime {
  reminderHour: number;
  timeZone: string;
}

export interface Recipient {
  archived: boolean;
  optedOut: boolean;
  phoneValid: boolean;
}

export interface ReminderTime {
  dayOffset: number;
  at: Instant;
}

/** When a due's automatic reminders fall, earliest first. */
export function reminderTimes(
  due: Pick<Due, 'payBy'>,
  offsets: Offsets,
  sendTime: SendTime,
): ReminderTime[] {
  return [...offsets.reminderOffsets.map((days) => 0 - days), ...offsets.followUpOffsets]
    .sort((a, b) => a - b)
    .map((dayOffset) => ({
      dayOffset,
      at: instantAt(addDays(due.payBy, dayOffset), sendTime.reminderHour, sendTime.timeZone),
    }));
}

/** Why nothing may be sent for a due, or null if it may. */
export function reasonToStop(
  due: Pick<Due, 'withdrawnOn' | 'waivedOn' | 'unsettled'>,
  recipient: Recipient,
): ReminderReason | null {
  if (due.waivedOn !== null) return 'waived';
  if (due.withdrawnOn === null && due.unsettled === 0) return 'paid';
  if (recipient.archived) return 'archived';
  if (due.withdrawnOn !== null) return 'withdrawn';
  return recipient.optedOut ? 'opted_out' : null;
}

export interface PlanningFacts {
  due: Due;
  times: readonly ReminderTime[];
  recipient: Recipient;
  now: Instant;
  /** A night's job raised this due, perhaps late, so times already past count as missed. */
  keepsMissedTimes: boolean;
}

export const queuedAt = (
  at: Instant,
): Pick<
  Reminder,
  'status' | 'reason' | 'attempts' | 'scheduledFor' | 'sendAt' | 'retriedAt' | 'textId'
> => ({
  status: 'queued',
  reason: null,
  attempts: 0,
  scheduledFor: at,
  sendAt: at,
  retriedAt: null,
  textId: null,
});

function revise(row: Reminder, at: Instant | undefined, facts: PlanningFacts): Reminder {
  const isRemoved = row.kind === 'auto' && at === undefined;
  const stop = reasonToStop(facts.due, facts.recipient) ?? (isRemoved ? 'offset_removed' : null);
  if (!WAITING_STATUSES.includes(row.status)) {
    const hasPassed =
      row.status === 'cancelled' &&
      !stop &&
      PASSING_REASONS.some((reason) => reason === row.reason);
    return hasPassed && at !== undefined && at > facts.now ? { ...row, ...queuedAt(at) } : row;
  }
  if (stop) return { ...row, status: 'cancelled', reason: stop };
  if (row.reason === 'invalid_phone' && facts.recipient.phoneValid) {
    return { ...row, ...queuedAt(at ?? row.scheduledFor) };
  }
  const hasMoved =
    row.status === 'queued' &&
    row.attempts === 0 &&
    row.retriedAt === null &&
    at !== undefined &&
    at !== row.scheduledFor;
  return hasMoved ? { ...row, ...queuedAt(at) } : row;
}

/** All the rows that a due should have, given the ones that it has. */
export function planReminders(existing: readonly Reminder[], facts: PlanningFacts): Reminder[] {
  const { due, times, now } = facts;
  const rows = existing.map((row) =>
    revise(row, times.find(({ dayOffset }) => dayOffset === row.dayOffset)?.at, facts),
  );
  if (reasonToStop(due, facts.recipient)) return rows;
  for (const { dayOffset, at } of times) {
    if (at < now && !facts.keepsMissedTimes) continue;
    if (existing.some((row) => row.dayOffset === dayOffset)) continue;
    rows.push({
      id: `${due.id}.${dayOffset}`,
      dueId: due.id,
      kind: 'auto',
      dayOffset,
      ...queuedAt(at),
    });
  }
  return rows;
}
