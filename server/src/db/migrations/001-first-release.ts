import type { Kysely } from 'kysely';
import { runDdl } from './ddl';

const ID = 'id text not null primary key';
const INSTITUTE = 'instituteId text not null references institutes (id) on delete cascade';
// A student's rows go with the student, so they need no second key to the institute.
const STUDENT = `instituteId text not null,
  studentId text not null references students (id) on delete cascade`;

const ACCOUNTS = `
create table users (
  ${ID},
  name text not null,
  phone text unique,
  email text unique,
  passwordHash text,
  createdAt text not null
);

create table sessions (
  tokenHash text not null primary key,
  userId text not null references users (id) on delete cascade,
  expiresAt text not null
);
create index sessions_by_user on sessions (userId);

create table signInCodes (
  phone text not null primary key,
  codeHash text not null,
  tries integer not null,
  expiresAt text not null
);

create table throttles (key text not null primary key, count integer not null, resetAt text not null);
create index throttles_by_reset on throttles (resetAt);

create table feedback (
  ${ID},
  userId text not null references users (id) on delete cascade,
  "text" text not null,
  status text not null,
  answer text,
  createdAt text not null
);
create index feedback_by_user on feedback (userId, createdAt);

create table institutes (
  ${ID},
  name text not null,
  currency text not null,
  timeZone text not null,
  senderName text not null,
  upiId text not null,
  reminderChannel text not null,
  reminderHour integer not null,
  remindersPausedAt text,
  deletionRequestedAt text,
  gatewayApproved integer not null,
  planTier text not null,
  ownerId text not null references users (id),
  receiptSeries text not null,
  lastReceipt integer not null,
  pastStamp text not null,
  nextNightAt text not null,
  nextDigestAt text not null,
  textsCount integer not null,
  textsOn text,
  createdAt text not null
);
create index institutes_by_night on institutes (nextNightAt);
create index institutes_to_delete on institutes (deletionRequestedAt) where deletionRequestedAt is not null;

create table memberships (
  ${ID},
  ${INSTITUTE},
  userId text references users (id) on delete cascade,
  inviteContact text not null,
  inviteCodeHash text,
  role text not null,
  permissions text not null,
  status text not null,
  createdAt text not null,
  unique (instituteId, userId)
);
create index memberships_by_user on memberships (userId);
create index memberships_by_contact on memberships (inviteContact);

create table activity (
  ${ID},
  ${INSTITUTE},
  studentId text,
  actorId text,
  action text not null,
  detail text not null,
  need text not null,
  at text not null
);
create index activity_by_institute on activity (instituteId, id);
create index activity_by_student on activity (instituteId, studentId, id);
`;

const CLASSES = `
create table subjects (${ID}, ${INSTITUTE}, name text not null);
create index subjects_by_institute on subjects (instituteId);

create table feePlans (
  ${ID},
  ${INSTITUTE},
  name text not null,
  baseAmount bigint not null,
  prices text not null,
  frequency text not null,
  customMonths integer,
  dueDay integer not null,
  lateFee bigint not null,
  graceDays integer not null,
  breakMonths text not null,
  instalments text not null,
  reminderOffsets text not null,
  followUpOffsets text not null,
  retired integer not null
);
create index fee_plans_by_institute on feePlans (instituteId);

create table batches (
  ${ID},
  ${INSTITUTE},
  name text not null,
  schedule text not null,
  defaultFeePlanId text references feePlans (id) on delete set null,
  archived integer not null
);
create index batches_by_institute on batches (instituteId);

create table batchSubjects (
  instituteId text not null,
  batchId text not null references batches (id) on delete cascade,
  subjectId text not null references subjects (id) on delete cascade,
  primary key (batchId, subjectId)
);

create table students (
  ${ID},
  ${INSTITUTE},
  name text not null,
  sortName text not null,
  searchText text not null,
  payerName text not null,
  payerPhone text not null,
  phoneValid integer not null,
  payerEmail text,
  notes text not null,
  status text not null,
  promisedOn text,
  remindersHeld integer not null,
  credit bigint not null,
  lastSeq integer not null,
  nextRaiseOn text,
  nextLateFeeOn text,
  createdAt text not null
);
create index students_by_name on students (instituteId, status, sortName, id);
create index students_to_search on students (instituteId, searchText, id);
create index students_by_phone on students (instituteId, payerPhone);

create table batchStudents (
  ${STUDENT},
  batchId text not null references batches (id) on delete cascade,
  primary key (studentId, batchId)
);
create index batch_students_by_batch on batchStudents (instituteId, batchId, studentId);

create table payers (
  ${INSTITUTE},
  phone text not null,
  language text not null,
  channel text,
  optedOut integer not null,
  primary key (instituteId, phone)
);

create table attendance (
  ${ID},
  ${STUDENT},
  batchId text not null references batches (id) on delete cascade,
  date text not null,
  mark text not null,
  recordedBy text not null,
  editedAt text not null,
  unique (batchId, date, studentId)
);
create index attendance_by_student on attendance (studentId, date);
`;

const MONEY = `
create table fees (
  ${ID},
  ${STUDENT},
  seq integer not null,
  feePlanId text not null,
  batchId text,
  startDate text not null,
  endMonth text,
  discount bigint not null,
  discountPercent double precision,
  discountReason text not null,
  firstPeriod text not null,
  billFrom text not null,
  enteredOn text not null,
  pauses text not null
);
create index fees_by_student on fees (studentId);
create index fees_by_plan on fees (instituteId, feePlanId);

-- A fee's due has the month and the fee as its id, so there is one per fee and period.
create table dues (
  ${ID},
  ${STUDENT},
  seq integer not null,
  kind text not null,
  feeId text,
  feePlanId text,
  batchId text,
  periodLabel text not null,
  listAmount bigint not null,
  discount bigint not null,
  amount bigint not null,
  dueDate text not null,
  payBy text not null,
  lateFee bigint not null,
  graceDays integer not null,
  riseAmount bigint not null,
  riseOn text,
  loweredTo bigint,
  loweredReason text,
  waivedOn text,
  waivedSeq integer,
  lateFeeWaivedOn text,
  withdrawnOn text,
  paidAmount bigint not null,
  lateFeeApplied bigint not null,
  lateFeeOn text,
  lateFeeWaived bigint not null,
  waivedAmount bigint not null,
  unsettled bigint not null check (unsettled >= 0)
);
create index dues_by_student on dues (studentId, dueDate);
-- These two hold all that a total or a list's filter reads, so that neither visits the table.
create index dues_by_date on dues (instituteId, dueDate, id, studentId, amount, kind, paidAmount,
  unsettled, lateFeeApplied, waivedAmount, waivedOn, withdrawnOn, batchId, feePlanId);
create index dues_open on dues (instituteId, payBy, dueDate, id, unsettled, paidAmount, studentId,
  batchId, feePlanId) where unsettled > 0;
create index dues_open_by_student on dues (studentId, dueDate, payBy, paidAmount, unsettled, waivedOn,
  id) where unsettled > 0;
create index dues_late on dues (instituteId, lateFeeOn, lateFeeApplied, lateFeeWaived) where lateFeeOn is not null;
create index dues_late_waived on dues (instituteId, lateFeeWaivedOn) where lateFeeWaivedOn is not null;
create index dues_waived on dues (instituteId, waivedOn, dueDate, waivedAmount) where waivedOn is not null;

create table payments (
  ${ID},
  ${STUDENT},
  seq integer not null,
  amount bigint not null check (amount > 0),
  paidOn text not null,
  dueId text,
  method text not null,
  reference text not null,
  receiptNumber text not null,
  recordedBy text not null,
  editedAt text not null,
  voidedAt text,
  createdAt text not null,
  unique (instituteId, receiptNumber)
);
create index payments_by_student on payments (studentId);
create index payments_by_date on payments (instituteId, paidOn, amount) where voidedAt is null;

create table refunds (
  ${ID},
  ${STUDENT},
  seq integer not null,
  amount bigint not null check (amount > 0),
  refundedOn text not null,
  method text not null,
  note text not null,
  recordedBy text not null,
  createdAt text not null
);
create index refunds_by_student on refunds (studentId);
create index refunds_by_date on refunds (instituteId, refundedOn);

create table allocations (
  ${STUDENT},
  paymentId text not null,
  dueId text not null,
  amount bigint not null check (amount > 0),
  primary key (paymentId, dueId)
);
create index allocations_by_student on allocations (studentId);
`;

const REMINDERS = `
create table reminders (
  ${ID},
  instituteId text not null,
  studentId text not null,
  dueId text not null references dues (id) on delete cascade,
  kind text not null,
  dayOffset integer,
  status text not null,
  reason text,
  attempts integer not null,
  scheduledFor text not null,
  sendAt text not null,
  retriedAt text,
  textId text
);
create index reminders_by_due on reminders (dueId);
create index reminders_by_time on reminders (instituteId, scheduledFor);
create index reminders_queued on reminders (sendAt) where status = 'queued';
create index reminders_by_status on reminders (instituteId, status, scheduledFor) where status <> 'queued';
create index reminders_by_text on reminders (textId, dueId) where textId is not null;

create table texts (
  ${ID},
  ${INSTITUTE},
  channel text not null,
  toPhone text not null,
  body text not null,
  status text not null,
  providerId text,
  error text,
  day text not null,
  at text not null
);
create index texts_by_day on texts (instituteId, day, id, status, at);
create index texts_by_provider on texts (providerId) where providerId is not null;
create index texts_sending on texts (at) where status = 'sending';

create table earlyReports (
  providerId text not null,
  outcome text not null,
  error text,
  at text not null,
  primary key (providerId, outcome)
);

create table wordings (
  ${INSTITUTE},
  key text not null,
  wording text not null,
  primary key (instituteId, key)
);

create table alerts (
  ${ID},
  ${INSTITUTE},
  userId text not null,
  title text not null,
  body text not null,
  at text not null,
  seenAt text
);
create index alerts_by_institute on alerts (instituteId, at);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runDdl(db, ACCOUNTS + CLASSES + MONEY + REMINDERS);
}
