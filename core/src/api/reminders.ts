import { z } from 'zod';
import { REMINDER_KINDS, REMINDER_REASONS, REMINDER_STATUSES } from '../reminders/types';
import { LANGUAGES, PLACEHOLDERS, WORDING_KEYS, unknownPlaceholders } from '../reminders/wording';
import { day, id, month, pageOf, pageQuery, text } from './common';
import { dueFilter } from './dueList';
import { channel } from './institutes';

export const LONGEST_PROMISE_DAYS = 90;

export const reminder = z.object({
  id: z.string(),
  dueId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  payerName: z.string(),
  periodLabel: z.string(),
  kind: z.enum(REMINDER_KINDS),
  dayOffset: z.number().nullable(),
  status: z.enum(REMINDER_STATUSES),
  reason: z.enum(REMINDER_REASONS).nullable(),
  attempts: z.number(),
  scheduledFor: z.string(),
  channel,
  toPhone: z.string(),
  /** Written at sending, so null until then. */
  body: z.string().nullable(),
  providerId: z.string().nullable(),
  error: z.string().nullable(),
  sentAt: z.string().nullable(),
  /** It failed, and its due is still unpaid. */
  canRetry: z.boolean(),
});
export type LoggedReminder = z.output<typeof reminder>;

export const reminderLogQuery = pageQuery.extend({
  status: z.enum(REMINDER_STATUSES, 'This is not a status of a reminder.').optional(),
  studentId: id.optional(),
  /** Leaves out those whose time has not come. */
  past: z.stringbool().optional(),
});
export type ReminderLogQuery = z.output<typeof reminderLogQuery>;

/** One text for one phone, as it would read now. */
export const draftText = z.object({
  reminderIds: z.array(z.string()),
  students: z.array(z.object({ id: z.string(), name: z.string() })),
  payerName: z.string(),
  toPhone: z.string(),
  channel,
  body: z.string(),
  amount: z.number(),
});
export type DraftText = z.output<typeof draftText>;

export const comingText = draftText.extend({ sendAt: z.string(), phoneValid: z.boolean() });
export type ComingText = z.output<typeof comingText>;

export const readyList = pageOf(draftText).extend({ count: z.number() });
export type ReadyList = z.output<typeof readyList>;

export const chosenReminders = z.object({ reminderIds: z.array(id).min(1).max(500) });
export const channelChoice = z.object({ channel: channel.optional() });
export const opening = chosenReminders.extend(channelChoice.shape);
export const countAnswer = z.object({ count: z.number() });

export const ATTENTION_REASONS = ['failed', 'invalid_phone', 'broken_promise', 'unpaid'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const needsYouItem = z.object({
  studentId: z.string(),
  studentName: z.string(),
  payerName: z.string(),
  payerPhone: z.string(),
  phoneValid: z.boolean(),
  reasons: z.array(z.enum(ATTENTION_REASONS)),
  balance: z.number(),
  /** The oldest date that was missed. */
  overdueSince: z.string().nullable(),
  promisedOn: z.string().nullable(),
  failedReminderIds: z.array(z.string()),
  error: z.string().nullable(),
});
export type NeedsYouItem = z.output<typeof needsYouItem>;
export const needsYouList = pageOf(needsYouItem).extend({ count: z.number() });
export type NeedsYouList = z.output<typeof needsYouList>;

export const reminderSummary = z.object({
  needsYou: z.number(),
  /** Texts waiting for the owner's tap. */
  ready: z.number(),
  /** Failed reminders that Retry all would queue. */
  retryable: z.number(),
  paused: z.boolean(),
  /** Imported students whose reminders wait to be released. */
  heldStudents: z.number(),
  /** Channels on which texts leave by themselves. On the others they become ready to send. */
  automaticChannels: z.array(channel),
  reminderChannel: channel,
});
export type ReminderSummary = z.output<typeof reminderSummary>;

export const resultQuery = z.object({ month: month.optional() });
export const monthResult = z.object({
  month: z.string(),
  textsSent: z.number(),
  /** Handed to the owner's own app, so not known to be sent. */
  textsOpened: z.number(),
  duesReminded: z.number(),
  /** Of those, the ones that took a payment within three days of a text, and how much. */
  duesPaid: z.number(),
  amountPaid: z.number(),
});
export type MonthResult = z.output<typeof monthResult>;

export const sendNow = z
  .object({
    dueIds: z.array(id).max(10_000).optional(),
    filter: dueFilter.optional(),
    /** Only counts. */
    preview: z.boolean().optional(),
  })
  .refine((body) => (body.dueIds === undefined) !== (body.filter === undefined), {
    path: ['dueIds'],
    error: 'Give either dueIds or a filter.',
  });
export type SendNow = z.output<typeof sendNow>;

export const SKIP_REASONS = [
  'settled',
  'archived',
  'opted_out',
  'invalid_phone',
  'promised',
  'held',
  'already_today',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const sendNowResult = z.object({
  /** Phones that get a text. */
  texts: z.number(),
  /** Of those, the ones that wait under Ready to send. */
  byTap: z.number(),
  skipped: z.array(
    z.object({ studentId: z.string(), studentName: z.string(), reason: z.enum(SKIP_REASONS) }),
  ),
});
export type SendNowResult = z.output<typeof sendNowResult>;

/** Language, channel and opt-out are the payer's, so siblings share them. */
export const studentReminders = z.object({
  language: z.enum(LANGUAGES, 'Choose English or Hindi.'),
  /** Null follows the institute's channel. */
  channel: channel.nullable(),
  optedOut: z.boolean(),
  promisedOn: day.nullable(),
  held: z.boolean(),
});
export type StudentReminders = z.output<typeof studentReminders>;
export const studentRemindersEdit = studentReminders.omit({ held: true }).partial();
export type StudentRemindersEdit = z.output<typeof studentRemindersEdit>;

export const wordingKey = z.enum(
  WORDING_KEYS,
  'This is not a stage and language, such as before.en.',
);
export const wordingText = text(500)
  .min(1, 'Write the message.')
  .superRefine((wording, context) => {
    const [unknown] = unknownPlaceholders(wording);
    const known = PLACEHOLDERS.map((name) => `{${name}}`).join(' ');
    if (unknown !== undefined) context.addIssue(`{${unknown}} is not a placeholder. Use ${known}.`);
  });
/** A null wording goes back to the default. */
export const wordingEdit = z.object({ key: wordingKey, wording: wordingText.nullable() });
export type WordingEdit = z.output<typeof wordingEdit>;

export const reminderSettings = z.object({
  paused: z.boolean(),
  wordings: z.array(
    z.object({
      key: wordingKey,
      wording: z.string(),
      isDefault: z.boolean(),
      /** The operator's wording, on channels whose gateway sends registered templates. */
      registered: z.partialRecord(channel, z.string()),
    }),
  ),
});
export type ReminderSettings = z.output<typeof reminderSettings>;
export const pauseSwitch = z.object({ paused: z.boolean() });

/** `phone` is needed only by an owner who signed in by email. */
export const testSend = z.object({
  key: wordingKey,
  wording: wordingText.optional(),
  channel,
  phone: text(40).optional(),
});
export type TestSend = z.output<typeof testSend>;
/** With `sent` false there is no gateway, and the app opens the text in the owner's own. */
export const testResult = z.object({ sent: z.boolean(), toPhone: z.string(), body: z.string() });
export type TestResult = z.output<typeof testResult>;

export const alert = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  at: z.string(),
});
export type OwnerAlert = z.output<typeof alert>;
