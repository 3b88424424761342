import { TODAY } from './fullInstitute';

const BILLING = ['students', 'payments'];
const REPORTS = ['reports', 'payments'];

const APRIL = '2027-04';
const AMOUNT = 20_000;
const CASH = { amount: AMOUNT, method: 'cash' };
const CHARGE = { label: 'Books', amount: AMOUNT, dueDate: TODAY };
const SHEET = {
  body: 'Name,Phone,Fee\nDev,9812345678,1500',
  query: { fileName: 'students.csv' },
  headers: { 'content-type': 'application/octet-stream' },
};
const PLAN = {
  name: 'Weekend',
  amount: AMOUNT,
  frequency: 'monthly',
  dueDay: 5,
  lateFee: 0,
  reminderOffsets: [],
};

/**
 * Who may call each route, written apart from the routes' own word, for access/walk.test.ts.
 * A line is `[need, request?]`. `request` gets the `ids` of `fullInstitute`, and gives a call that
 * succeeds there: `{body, query, headers}`, with `ids` to put other records in the path, `first`
 * for a call that the owner must make beforehand, and `changesNothing` where no log entry is due.
 */
// prettier-ignore
export const EXPECTED = {
  'GET /api/health': ['public'],
  'GET /api/server': ['public'],
  'POST /api/auth/code': ['public'],
  'POST /api/auth/verify': ['public'],
  'POST /api/auth/register': ['public'],
  'POST /api/auth/password': ['public'],
  'GET /api/delivery-reports/:id/:id/:id': ['public'],
  'GET /api/delivery-reports/:id/:id': ['public'],
  'POST /api/delivery-reports/:id/:id/:id': ['public'],
  'POST /api/delivery-reports/:id/:id': ['public'],

  'POST /api/auth/sign-out': ['user'],
  'GET /api/me': ['user'],
  'PATCH /api/me': ['user'],
  'DELETE /api/me': ['user'],
  'PUT /api/me/password': ['user'],
  'GET /api/feedback': ['user'],
  'POST /api/feedback': ['user'],
  'POST /api/institutes': ['user'],
  'POST /api/invites/:id/accept': ['user'],
  'POST /api/invites/:id/decline': ['user'],

  'GET I': ['owner'],
  'PATCH I': ['owner', () => ({ body: { senderName: 'Sir' } })],
  'POST I/deletion': ['owner', () => ({ body: { name: 'Sample Classes' } })],
  'DELETE I/deletion': ['owner', () => ({ first: 'POST I/deletion' })],
  'GET I/team': ['owner'],
  'POST I/invites': ['owner', () => ({ body: { contact: '9812345678', permissions: [] } })],
  'PATCH I/team/:id': ['owner', () => ({ body: { permissions: ['payments'] } })],
  'DELETE I/team/:id': ['owner'],
  'GET I/activity': ['member'],
  'GET I/students/:id/activity': ['member'],
  'POST I/students/:id/notes': ['students', () => ({ body: { text: 'Did well' } })],

  'POST I/students': ['students', (ids) => ({ body: { name: 'Dev', feePlanId: ids['fee-plans'], startDate: TODAY } })],
  'GET I/students/:id': ['member'],
  'POST I/students/:id/archive': ['students'],
  'POST I/students/:id/restore': ['students', (ids) => ({ ids: { students: ids.archived } })],
  'GET I/students': ['member'],
  'GET I/roster': ['member'],
  'PATCH I/students/:id': ['students', () => ({ body: { payerName: 'Dev' } })],
  'DELETE I/students/:id': ['students', (ids) => ({ ids: { students: ids.archived } })],
  'POST I/imports/preview': ['owner', () => ({ ...SHEET, changesNothing: true })],
  'POST I/imports': ['owner', () => SHEET],

  'GET I/subjects': ['member'],
  'POST I/subjects': ['owner', () => ({ body: { name: 'Maths' } })],
  'PATCH I/subjects/:id': ['owner', () => ({ body: { name: 'Biology' } })],
  'DELETE I/subjects/:id': ['owner'],
  'GET I/batches': ['member'],
  'POST I/batches': ['owner', (ids) => ({ body: { name: 'Morning', schedule: '', subjectIds: [ids.subjects] } })],
  'PATCH I/batches/:id': ['owner', () => ({ body: { name: 'Late' } })],
  'DELETE I/batches/:id': ['owner', (ids) => ({ ids: { batches: ids.unusedBatch } })],
  'POST I/batches/:id/students': ['students', (ids) => ({ body: { studentIds: [ids.inCredit] } })],
  'DELETE I/batches/:id/students/:id': ['students'],
  'GET I/batches/:id/attendance': ['attendance', () => ({ query: { date: TODAY } })],
  'PUT I/batches/:id/attendance': ['attendance', (ids) => ({ body: { date: TODAY, marks: [{ studentId: ids.students, mark: 'late' }] } })],
  'GET I/students/:id/attendance': ['member'],

  'POST I/fee-plans': ['owner', () => ({ body: PLAN })],
  'GET I/fee-plans': ['member'],
  'GET I/fee-plans/:id': ['payments'],
  'PATCH I/fee-plans/:id': ['owner', () => ({ body: { lateFee: AMOUNT } })],
  'DELETE I/fee-plans/:id': ['owner', (ids) => ({ ids: { 'fee-plans': ids.unusedPlan } })],
  'POST I/fee-plans/:id/prices': ['owner', () => ({ body: { amount: AMOUNT, fromMonth: APRIL } })],
  'POST I/fee-plans/:id/prices/preview': ['owner', () => ({ body: { amount: AMOUNT, fromMonth: APRIL }, changesNothing: true })],
  'POST I/fee-plans/:id/students': ['owner', (ids) => ({ ids: { 'fee-plans': ids.unusedPlan }, body: { batchId: ids.batches, fromMonth: APRIL } })],
  'POST I/fee-plans/:id/students/preview': ['owner', (ids) => ({ body: { batchId: ids.batches, fromMonth: APRIL }, changesNothing: true })],

  'GET I/students/:id/dues': ['payments'],
  'GET I/students/:id/fees': ['payments'],
  'POST I/students/:id/fees': [BILLING, (ids) => ({ body: { feePlanId: ids.unusedPlan, startDate: TODAY } })],
  'PATCH I/fees/:id': [BILLING, () => ({ body: { discount: AMOUNT, discountFrom: APRIL } })],
  'DELETE I/fees/:id': ['owner'],
  'POST I/fees/:id/correct': ['owner', (ids) => ({ body: { feePlanId: ids.unusedPlan, startDate: TODAY } })],
  'POST I/fees/:id/end': [BILLING, () => ({ body: { endMonth: APRIL } })],
  'POST I/fees/:id/pause': [BILLING, () => ({ body: { fromMonth: APRIL, toMonth: APRIL } })],
  'POST I/fees/:id/resume': [BILLING, () => ({ first: 'POST I/fees/:id/pause', body: { fromMonth: APRIL } })],
  'POST I/students/:id/charges': [BILLING, () => ({ body: CHARGE })],
  'POST I/students/:id/opening-balance': [BILLING, () => ({ body: { amount: AMOUNT } })],
  'POST I/batches/:id/charges': [BILLING, () => ({ body: CHARGE })],
  'DELETE I/charges/:id': ['owner'],
  'DELETE I/charges/:id/batch': ['owner'],
  'GET I/dues/:id': ['payments'],
  'POST I/dues/:id/waive': ['owner'],
  'POST I/dues/:id/lower': ['owner', () => ({ body: { amount: AMOUNT, reason: 'Missed a week' } })],
  'POST I/dues/:id/undo': ['owner', () => ({ first: 'POST I/dues/:id/waive', body: { what: 'waiver' } })],

  'PUT I/payments/:id': ['payments', (ids) => ({ ids: { payments: 'new' }, body: { ...CASH, studentId: ids.students, paidOn: TODAY } })],
  'GET I/payments/:id': ['payments'],
  'PATCH I/payments/:id': ['payments', () => ({ body: { amount: AMOUNT } })],
  'DELETE I/payments/:id': ['payments'],
  'GET I/students/:id/payments': ['payments'],
  'GET I/students/:id/payer-ledger': ['payments'],
  'POST I/students/:id/refunds': ['owner', (ids) => ({ ids: { students: ids.inCredit }, body: { ...CASH, refundedOn: TODAY } })],
  'DELETE I/refunds/:id': ['owner'],

  'GET I/dashboard': ['payments'],
  'GET I/dues': ['payments', (ids) => ({ query: { feePlanId: ids['fee-plans'] } })],
  'GET I/payments': ['payments'],
  'GET I/reports/month': [REPORTS],
  'GET I/reports/forecast': [REPORTS],
  'GET I/reports/revenue': [REPORTS],
  'GET I/reports/defaulters': [REPORTS],
  'GET I/reports/payments.csv': [REPORTS],
  'GET I/reports/dues.csv': [REPORTS],
  'GET I/reports/statement.csv': [REPORTS],
  'GET I/reports/revenue.csv': [REPORTS],
  'GET I/reports/defaulters.csv': [REPORTS],

  'GET I/reminders': ['payments'],
  'GET I/reminders/coming': ['payments'],
  'GET I/reminders/needs-you': ['payments'],
  'GET I/reminders/ready': ['payments'],
  'GET I/reminders/result': ['payments'],
  'GET I/reminders/summary': ['payments'],
  'POST I/reminders/:id/retry': ['payments'],
  'POST I/reminders/retry-all': ['payments'],
  'POST I/reminders/send-now': ['payments', (ids) => ({ body: { dueIds: [ids.dues] } })],
  'POST I/reminders/open': ['payments', (ids) => ({ body: { reminderIds: [ids.ready] } })],
  'POST I/reminders/skip': ['payments', (ids) => ({ body: { reminderIds: [ids.ready] } })],
  'POST I/reminders/put-back': ['payments', (ids) => ({ first: 'POST I/reminders/open', body: { reminderIds: [ids.ready] } })],
  'POST I/reminders/release': ['owner'],
  'GET I/students/:id/reminder-text': ['payments'],
  'GET I/students/:id/reminder-choices': ['payments'],
  'PATCH I/students/:id/reminder-choices': ['payments', () => ({ body: { optedOut: true } })],
  'GET I/reminder-settings': ['owner'],
  'PUT I/reminder-settings/pause': ['owner', () => ({ body: { paused: true } })],
  'PUT I/reminder-settings/wording': ['owner', () => ({ body: { key: 'before.en', wording: 'Please pay soon.' } })],
  'POST I/reminder-settings/test': ['owner', () => ({ body: { key: 'before.en', channel: 'sms' } })],
  'GET I/alerts': ['owner'],
  'POST I/alerts/:id/seen': ['owner', () => ({ changesNothing: true })],
};
