import { beforeEach, expect, test } from 'vitest';
import { sumOf } from '@fees/core/money';
import { rupees } from '../testing/client';
import { useTestServer } from '../testing/server';
import { blockers, previewOf, upload } from '../testing/upload';

const server = useTestServer();
let owner;
beforeEach(async () => {
  owner = await server.owner();
});

const REGISTER = `Name,Phone,Batch,Fee,Joining Date,Discount,Balance,Aadhaar
Asha Verma,9876543210,Class 9,1500,9/6/2026,200,2400,SECRET
Ravi Verma,9876543210,class 9,1500,,,,SECRET
Mira Shah,12345,Class 10,2000,15/2/2027,10%,,SECRET`;

const confirm = (file, choices = {}) => upload(owner, '/imports', file, choices);
const rowsOf = (table) =>
  server.db.selectFrom(table).selectAll().execute() as Promise<Record<string, number>[]>;
const owed = async () => sumOf(await rowsOf('dues'), (due) => Number(due.unsettled));

test('the preview stores nothing, and the import does what it said', async () => {
  const preview = await previewOf(owner, REGISTER);
  expect(preview).toMatchObject({
    newBatches: ['Class 9', 'Class 10'],
    newPlans: [{ name: 'Class 9 fee' }, { name: 'Class 10 fee' }],
    summary: { students: 3, feesRaised: rupees(1300 + 1500 + 1800), openingBalances: rupees(2400) },
  });
  expect([...(await rowsOf('students')), ...(await rowsOf('feePlans'))]).toEqual([]);

  expect((await confirm(REGISTER, { dueDay: 10 })).body).toEqual(preview.summary);
  expect(await owner.all('/students')).toMatchObject([
    { name: 'Asha Verma', balance: rupees(3700), phoneValid: true, startDate: '2026-06-09' },
    { name: 'Mira Shah', balance: rupees(1800), phoneValid: false },
    { name: 'Ravi Verma', balance: rupees(1500), startDate: '2027-03-01' },
  ]);
  const plans = await owner.all('/fee-plans');
  expect(plans.map(({ dueDay }) => dueDay)).toEqual([10, 10]);
  expect(await owner.all('/batches')).toMatchObject([
    { name: 'Class 9', studentCount: 2, defaultFeePlanId: plans[1].id },
    { name: 'Class 10', studentCount: 1 },
  ]);
  const students = await rowsOf('students');
  expect(students.map(({ remindersHeld }) => remindersHeld)).toEqual([1, 1, 1]);
  expect(JSON.stringify([students, await rowsOf('activity')])).not.toContain('SECRET');
});

test.each([
  ['2027-01', 3 * 1300 + 3 * 1500 + 2 * 1800],
  ['2027-05', 0],
])('billing from %s raises the total that was shown', async (billFrom, fees) => {
  const { summary } = await previewOf(owner, REGISTER, { billFrom });
  expect(summary.feesRaised).toBe(rupees(fees));
  await confirm(REGISTER, { billFrom });
  expect(await owed()).toBe(rupees(fees + 2400));
});

test('a repeat adds nobody, even at the same moment or with a phone put right', async () => {
  const answers = await Promise.all([confirm(REGISTER), confirm(REGISTER)]);
  expect(answers.map(({ body }) => body.students).sort()).toEqual([0, 3]);
  const longer = `${REGISTER.replace('12345', '9123456789')}\nAsha Verma,9000000001,Class 9,1500`;
  expect((await confirm(longer)).body).toMatchObject({ students: 1, skipped: 3 });
  expect(await rowsOf('students')).toHaveLength(4);
  expect(await rowsOf('feePlans')).toHaveLength(2);
});

test('two subjects make one student with two fees, and a copied row is left out', async () => {
  const file = `Name,Phone,Subject,Fee,Balance
Asha Verma,9876543210,Maths,1500,100
ASHA  VERMA,098765 43210,Physics,1500,200
Asha Verma,9876543210,Maths,1500,100`;
  const { rows } = await previewOf(owner, file);
  expect(rows.map(({ outcome }) => outcome)).toEqual(['new', 'extraFee', 'skipped']);
  await confirm(file);
  const [asha, ...others] = await owner.all('/students');
  expect([asha.balance, asha.batchIds.length, others]).toEqual([rupees(3300), 2, []]);
  expect((await rowsOf('fees')).map(({ batchId }) => batchId).sort()).toEqual(asha.batchIds.sort());
});

test('two rows that disagree about one fee are a problem', async () => {
  const file = 'Name,Phone,Fee,Balance\nAsha,9876543210,900,100\nAsha,9876543210,900,200';
  expect(blockers(await previewOf(owner, file))).toEqual([expect.stringMatching(/^3: Line 2/)]);
});

test('a row finds its fee plan by name, price, batch or the choice made', async () => {
  await owner.addPlan({ name: 'Science' });
  const term = await owner.addPlan({ name: 'Term', amount: rupees(4000), frequency: 'quarterly' });
  await owner.post('/batches', { name: 'Evening', defaultFeePlanId: term.id });
  const file =
    'Name,Batch,Fee Plan,Monthly Fee\nA,,science,\nB,,,1500\nC,evening,,\nD,,Science,1200\nE,,Art,700\nF,,,\nG,,Dance,\nH,,Yearly,9000\nI,,,0';
  expect(blockers(await previewOf(owner, file))).toEqual([
    expect.stringMatching(/^7: There is no fee/),
    expect.stringMatching(/^8: .*no fee plan named Dance/),
    expect.stringMatching(/^9: .*only monthly/),
    expect.stringMatching(/^10: The fee is 0/),
  ]);
  const { rows } = await previewOf(owner, file, { feePlanId: term.id });
  expect(rows.slice(0, 6).map(({ student }) => student.feePlan)).toEqual([
    'Science',
    'Science',
    'Term',
    'Science fee 2',
    'Art',
    'Term',
  ]);
});

test('a new fee plan is named by what its students share, never by its price', async () => {
  const file = `Name,Class,Subject,Fee
A,Class 9,Maths,1500
B,Class 10,maths,1500
C,Class 9,Maths,1400
D,Class 9,Art,700
E,Class 9,Dance,700
F,Class 9,Art,900
G,Class 10,Dance,900`;
  await confirm(file);
  const plans = (await owner.all('/fee-plans')).map(({ name, amount }) => [name, amount / 100]);
  expect(Object.fromEntries(plans)).toEqual({
    'Maths fee': 1500,
    'Maths fee 2': 1400,
    'Class 9 fee': 700,
    'Monthly fee': 900,
  });
  const later = await previewOf(owner, 'Name,Subject,Fee\nH,Maths,1400\nI,Maths,1300');
  expect(later.rows.map(({ student }) => student.feePlan)).toEqual(['Maths fee 2', 'Maths fee 3']);
});

test('one bad row stops everything', async () => {
  const { status, body } = await confirm(`${REGISTER}\nDev,9000000001,Class 8,900,30/2/2027`);
  expect([status, body.error.message]).toEqual([
    422,
    expect.stringMatching(/Line 5: .*no such date/),
  ]);
  expect(await rowsOf('students')).toEqual([]);
});

test('past the student limit, nothing is kept and the fitting tier is named', async () => {
  await owner.addStudent();
  const file = `Name,Batch,Fee\n${Array.from({ length: 50 }, (_, n) => `Student ${n},New,900`).join('\n')}`;
  expect(await previewOf(owner, file)).toMatchObject({
    canImport: false,
    overLimit: { limit: 50, needed: 51, fittingTier: 'standard' },
  });
  expect((await confirm(file)).status).toBe(409);
  expect([await rowsOf('batches'), (await rowsOf('feePlans')).length]).toEqual([[], 1]);
  await owner.patch('', { planTier: 'standard' });
  expect((await confirm(file)).body.students).toBe(50);
});

test("only the owner imports, and only with the institute's own fee plans", async () => {
  const staff = await server.staff(owner, ['students', 'payments']);
  const theirs = await (await server.owner()).addPlan();
  for (const path of ['/imports/preview', '/imports']) {
    expect((await upload(staff, path, REGISTER)).status).toBe(403);
    expect((await upload(owner, path, REGISTER, { feePlanId: theirs.id })).status).toBe(404);
    expect((await upload(owner, path, REGISTER, { billFrom: '2020-01' })).status).toBe(422);
    expect((await owner.call('POST', path, { rows: [] })).status).toBe(422);
  }
});

test('no reminder goes out until the owner releases them', async () => {
  await confirm(REGISTER);
  await server.moveTo('2027-03-03 12:00');
  expect(server.gateway.sent).toEqual([]);
  await owner.post('/reminders/release');
  await server.moveTo('2027-03-05 12:00');
  expect(server.gateway.sent.map(({ toPhone }) => toPhone)).toContain('+919876543210');
});
