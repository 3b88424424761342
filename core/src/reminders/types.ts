import type { Instant } from '../calendar';

export const REMINDER_STATUSES = [
  'queued',
  'sending',
  'sent',
  'delivered',
  'failed',
  'cancelled',
  'blocked',
  'ready',
  'opened',
] as const;
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];

/** Not yet in anyone's hands, so a payment can still stop it. */
export const WAITING_STATUSES: readonly ReminderStatus[] = ['queued', 'blocked', 'ready'];

export const REMINDER_KINDS = ['auto', 'manual', 'promise'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Causes that can pass. When one does, the times still ahead are queued again. */
export const PASSING_REASONS = [
  'paid',
  'waived',
  'withdrawn',
  'archived',
  'opted_out',
  'offset_removed',
] as const;
export const REMINDER_REASONS = [
  ...PASSING_REASONS,
  'skipped',
  'superseded',
  'invalid_phone',
  'restored',
] as const;
export type ReminderReason = (typeof REMINDER_REASONS)[number];

/** One due's place in the queue. All that is ready for one phone leaves as one text. */
export interface Reminder {
  /** Made of the due and the offset, so that the pair can exist only once. */
  id: string;
  dueId: string;
  kind: ReminderKind;
  /** Days after the due's `payBy`; negative before it. Null unless the kind is `auto`. */
  dayOffset: number | null;
  status: ReminderStatus;
  /** Why it is cancelled or blocked. */
  reason: ReminderReason | null;
  attempts: number;
  scheduledFor: Instant;
  /** When the sender should next look at it, while it is queued. */
  sendAt: Instant;
  /** When the owner last pressed Retry. Such a row waits for no hour. */
  retriedAt: Instant | null;
  /** The text that last carried it. */
  textId: string | null;
}
