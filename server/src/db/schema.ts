import type { Kysely } from 'kysely';
import type { Channel } from '@fees/core/api/institutes';
import type { Day, Instant } from '@fees/core/calendar';
import type {
  Allocation,
  Due,
  Fee,
  Frequency,
  LedgerPayment,
  LedgerRefund,
  PaymentMethod,
} from '@fees/core/ledger/types';
import type { Currency, Money } from '@fees/core/money';
import type { Role } from '@fees/core/permissions';
import type { Reminder } from '@fees/core/reminders/types';
import type { PlanTier } from '@fees/core/tiers';

/** SQLite has no booleans or arrays, so both databases store 0 or 1, and JSON as text. */
export type Flag = 0 | 1;
type Json = string;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

interface OfInstitute {
  instituteId: string;
}

interface OfStudent extends OfInstitute {
  studentId: string;
}

export interface UserRow {
  id: string;
  name: string;
  /** Always verified by a code. */
  phone: string | null;
  /** Never verified: the server sends no mail. */
  email: string | null;
  passwordHash: string | null;
  createdAt: Instant;
}

export interface InstituteRow {
  id: string;
  name: string;
  currency: Currency;
  timeZone: string;
  senderName: string;
  upiId: string;
  reminderChannel: Channel;
  reminderHour: number;
  remindersPausedAt: Instant | null;
  /** Set while the owner's request to delete everything waits. No reminder is sent meanwhile. */
  deletionRequestedAt: Instant | null;
  gatewayApproved: Flag;
  planTier: PlanTier;
  ownerId: string;
  /** A restore starts a new series, because numbers after the backup were already handed out. */
  receiptSeries: string;
  lastReceipt: number;
  /** Replaced whenever the sums of a month that has ended change. */
  pastStamp: string;
  nextNightAt: Instant;
  nextDigestAt: Instant;
  /** How many texts went to the gateway on `textsOn`, for the daily limit. */
  textsCount: number;
  textsOn: Day | null;
  createdAt: Instant;
}

export interface MembershipRow extends OfInstitute {
  id: string;
  userId: string | null;
  inviteContact: string;
  inviteCodeHash: string | null;
  role: Role;
  permissions: Json;
  status: 'invited' | 'active' | 'revoked';
  createdAt: Instant;
}

export interface BatchRow extends OfInstitute {
  id: string;
  name: string;
  schedule: string;
  defaultFeePlanId: string | null;
  archived: Flag;
}

export interface FeePlanRow extends OfInstitute {
  id: string;
  name: string;
  baseAmount: Money;
  prices: Json;
  frequency: Frequency;
  customMonths: number | null;
  dueDay: number;
  lateFee: Money;
  graceDays: number;
  breakMonths: Json;
  instalments: Json;
  reminderOffsets: Json;
  followUpOffsets: Json;
  retired: Flag;
}

export interface StudentRow extends OfInstitute {
  id: string;
  name: string;
  sortName: string;
  /** Name, payer and phone in lower case, since SQLite folds the case of ASCII only. */
  searchText: string;
  payerName: string;
  /** E.164 if `phoneValid`, otherwise as it was typed. */
  payerPhone: string;
  phoneValid: Flag;
  payerEmail: string | null;
  notes: string;
  status: 'active' | 'archived';
  promisedOn: Day | null;
  /** Imported, and not yet released by the owner. */
  remindersHeld: Flag;
  credit: Money;
  lastSeq: number;
  nextRaiseOn: Day | null;
  nextLateFeeOn: Day | null;
  createdAt: Instant;
}

/** A payer is a phone, so siblings share these choices. No row means the defaults. */
export interface PayerRow extends OfInstitute {
  phone: string;
  language: 'en' | 'hi';
  channel: Channel | null;
  optedOut: Flag;
}

export interface FeeRow extends OfStudent, Omit<Fee, 'pauses'> {
  pauses: Json;
}

export interface DueRow extends OfStudent, Due {}

export interface PaymentRow extends OfStudent, LedgerPayment {
  method: PaymentMethod;
  reference: string;
  receiptNumber: string;
  recordedBy: string;
  /** When each corrected field was last edited, so that the last write wins. */
  editedAt: Json;
  voidedAt: Instant | null;
  createdAt: Instant;
}

export interface RefundRow extends OfStudent, LedgerRefund {
  method: PaymentMethod;
  note: string;
  recordedBy: string;
  createdAt: Instant;
}

export interface AllocationRow extends OfStudent, Allocation {}

export interface ReminderRow extends OfStudent, Reminder {}

/** One attempt to reach one phone, with the words that were used. */
export interface TextRow extends OfInstitute {
  id: string;
  channel: Channel;
  toPhone: string;
  body: string;
  status: 'sending' | 'sent' | 'delivered' | 'failed' | 'opened';
  providerId: string | null;
  error: string | null;
  day: Day;
  at: Instant;
}

/** A delivery report that came before the gateway's answer had told us its id. */
export interface EarlyReportRow {
  providerId: string;
  outcome: 'delivered' | 'failed';
  error: string | null;
  at: Instant;
}

export interface AlertRow extends OfInstitute {
  id: string;
  userId: string;
  title: string;
  body: string;
  at: Instant;
  seenAt: Instant | null;
}

export interface AttendanceRow extends OfStudent {
  id: string;
  batchId: string;
  date: Day;
  mark: 'present' | 'absent' | 'late';
  recordedBy: string;
  editedAt: Instant;
}

export interface ActivityRow extends OfInstitute {
  id: string;
  studentId: string | null;
  /** Null for what the server did by itself. */
  actorId: string | null;
  action: string;
  detail: string;
  /** What a reader needs: entries with amounts need `payments`, and settings are the owner's. */
  need: 'member' | 'payments' | 'owner';
  at: Instant;
}

export interface FeedbackRow {
  id: string;
  userId: string;
  text: string;
  status: 'open' | 'answered';
  answer: string | null;
  createdAt: Instant;
}

export interface Tables {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  signInCodes: { phone: string; codeHash: string; tries: number; expiresAt: Instant };
  throttles: { key: string; count: number; resetAt: Instant };
  feedback: FeedbackRow;
  institutes: InstituteRow;
  memberships: MembershipRow;
  subjects: OfInstitute & { id: string; name: string };
  feePlans: FeePlanRow;
  batches: BatchRow;
  batchSubjects: OfInstitute & { batchId: string; subjectId: string };
  students: StudentRow;
  batchStudents: OfStudent & { batchId: string };
  payers: PayerRow;
  fees: FeeRow;
  dues: DueRow;
  payments: PaymentRow;
  refunds: RefundRow;
  allocations: AllocationRow;
  reminders: ReminderRow;
  texts: TextRow;
  earlyReports: EarlyReportRow;
  wordings: OfInstitute & { key: string; wording: string };
  alerts: AlertRow;
  attendance: AttendanceRow;
  activity: ActivityRow;
}

export type Db = Kysely<Tables>;

type TablesWith<Columns> = {
  [Name in keyof Tables]: Tables[Name] extends Columns ? Name : never;
}[keyof Tables];
export type InstituteTable = TablesWith<OfInstitute>;
export type RecordTable = TablesWith<OfInstitute & { id: string }>;

/** Every table, each after those that it refers to. */
export const TABLE_ORDER = Object.keys({
  users: 0,
  sessions: 0,
  signInCodes: 0,
  throttles: 0,
  feedback: 0,
  institutes: 0,
  memberships: 0,
  subjects: 0,
  feePlans: 0,
  batches: 0,
  batchSubjects: 0,
  students: 0,
  batchStudents: 0,
  payers: 0,
  fees: 0,
  dues: 0,
  payments: 0,
  refunds: 0,
  allocations: 0,
  reminders: 0,
  texts: 0,
  earlyReports: 0,
  wordings: 0,
  alerts: 0,
  attendance: 0,
  activity: 0,
} satisfies Record<keyof Tables, 0>) as (keyof Tables)[];
