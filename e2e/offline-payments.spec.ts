import { checkScreen, expect, signIn, test } from './support';
import { button, field, shown } from './support/controls';
import { serverFault } from './support/faults';

const API = '**/api/**';
const SAVES = '**/api/**/payments/*';

const paymentsOf = (owner, student) => owner.list(`/students/${student.id}/payments`);

/** Cuts the app off from its API while its own files still load, as they do on a phone. */
const cutOff = (page) => page.route(API, (route) => route.abort());

async function waitForStoredStudents(page) {
  await expect.poll(() => page.evaluate('Object.values(localStorage).join()')).toContain('Sunil');
}

async function recordFor(page, name, amount) {
  await page.goto('/pay');
  await page.getByRole('searchbox').fill(name);
  await button(page, new RegExp(`^${name}.*, Sunil`)).click();
  await field(page, 'Amount').fill(amount);
  await button(page, /^Save payment of/).click();
  await expect(shown(page, 'Saved on this device. Waiting to sync.')).toBeVisible();
}

test('a payment made offline, for a student never opened, survives a reload', async ({
  page,
  owner,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/pay');
  await waitForStoredStudents(page);
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('98765 43210');
  await button(page, /^Asha Verma, Sunil/).click();
  await expect(field(page, 'Amount')).toHaveValue('1500');
  await checkScreen(page, 'record-payment-offline', { allSizes: true });
  await field(page, 'Amount').fill('1000');
  await button(page, 'Save payment of ₹1,000').click();
  await expect(shown(page, 'Saved on this device. Waiting to sync.')).toBeVisible();

  await cutOff(page);
  await page.context().setOffline(false);
  await page.goto(`/pay/${student.id}`);
  await expect(field(page, 'Amount')).toHaveValue('500');
  await page.goto('/pay');
  await expect(shown(page, '1 change waiting to sync')).toBeVisible();
  await checkScreen(page, 'pick-payer-waiting', { allSizes: true });
  await button(page, 'Review').click();
  await expect(shown(page, 'Payment from Asha Verma')).toBeVisible();
  expect(await paymentsOf(owner, student)).toEqual([]);

  await page.unroute(API);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await paymentsOf(owner, student)).toMatchObject([{ amount: 100_000 }]);
});

test('a payment split between siblings offline reaches each of them once', async ({
  page,
  owner,
}) => {
  const plan = await owner.addPlan();
  const asha = await owner.addStudent(plan.id);
  const ravi = await owner.addStudent(plan.id, { name: 'Ravi Verma', discount: 30_000 });
  await signIn(page, owner);
  await waitForStoredStudents(page);
  await page.context().setOffline(true);
  await button(page, /^Record payment, Cash/).click();
  await button(page, /^Asha Verma, Sunil/).click();
  await button(page, 'With Ravi Verma: ₹2,700').click();
  await checkScreen(page, 'siblings-offline', { allSizes: true });
  await button(page, 'Save payment of ₹2,700').click();
  await expect(shown(page, '2 changes waiting to sync')).toBeVisible();
  await button(page, /^Record payment, Cash/).click();
  await button(page, /^Ravi Verma, Sunil.*Waiting to sync/).click();
  await expect(
    shown(page, 'Nothing is owed now. That counts ₹1,200 waiting to sync.'),
  ).toBeVisible();
  await expect(button(page, /^With Asha/)).toBeHidden();

  // The first answer is lost on its way back, so that share is sent again.
  await page.route(SAVES, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.context().setOffline(false);
  await expect.poll(() => paymentsOf(owner, ravi)).toHaveLength(1);
  await page.goto('/not-synced');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await paymentsOf(owner, asha)).toMatchObject([{ amount: 150_000 }]);
  expect(await paymentsOf(owner, ravi)).toMatchObject([{ amount: 120_000 }]);
});

test('a refused payment stays with its reason, and blocks no other', async ({ page, owner }) => {
  const plan = await owner.addPlan();
  const refused = await owner.addStudent(plan.id);
  const other = await owner.addStudent(plan.id, { name: 'Rohan Verma' });
  await signIn(page, owner);
  await waitForStoredStudents(page);
  await cutOff(page);
  await recordFor(page, 'Asha', '700');
  await recordFor(page, 'Rohan', '800');
  await page.goto('/not-synced');
  await expect(page.getByText('Waiting to sync', { exact: true })).toHaveCount(2);
  await checkScreen(page, 'outbox-waiting', { allSizes: true });
  await page.route(SAVES, (route) => {
    const body = route.request().postDataJSON();
    const paidOn = body.studentId === refused.id ? '2027-03-09' : body.paidOn;
    return route.continue({ postData: { ...body, paidOn } });
  });

  await page.unroute(API);
  await expect(shown(page, 'Payment from Rohan Verma')).toBeHidden();
  expect(await paymentsOf(owner, other)).toMatchObject([{ amount: 80_000 }]);
  await page.reload();
  await expect(shown(page, 'The date cannot be in the future.')).toBeVisible();
  await checkScreen(page, 'outbox-refused', { allSizes: true });
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
});

test('a payment outlasts a full database and a lost answer, and counts once', async ({
  page,
  owner,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner);
  await page.route(SAVES, (route) => route.fulfill(serverFault(503, 'The database is full.')));
  await recordFor(page, 'Asha', '700');
  await page.goto(`/students/${student.id}?tab=payments`);
  await expect(shown(page, 'The database is full.')).toBeVisible();
  await checkScreen(page, 'payments-tab-waiting', { allSizes: true });

  await page.route(SAVES, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Try again').click();
  await expect.poll(() => paymentsOf(owner, student)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });
  await page.goto('/not-synced');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await expect
    .poll(() => page.evaluate('Object.keys(localStorage).join()'))
    .not.toContain('outbox');
  expect(await paymentsOf(owner, student)).toMatchObject([{ amount: 70_000 }]);
});

test('what waits outlasts a sign-out and a lapsed sign-in, unseen by another account', async ({
  page,
  owner,
  demo,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  const { email, password } = owner.account;
  async function comeBackAs(token) {
    await page.evaluate(`localStorage.setItem('fees.token', '${token}')`);
    await page.goto('/not-synced');
  }
  const newToken = async () => (await demo.post('/api/auth/password', { email, password })).token;

  await signIn(page, { token: await newToken() });
  await page.route(SAVES, (route) => route.fulfill(serverFault(503, 'The database is full.')));
  await recordFor(page, 'Asha', '700');
  await page.goto('/account');
  await button(page, /^Sign out/).click();
  await expect(shown(page, '1 change has not synced')).toBeVisible();
  await checkScreen(page, 'sign-out-warning', { allSizes: true });
  await button(page, 'Sign out anyway').click();
  await expect(page.getByRole('tab', { name: 'Email' })).toBeVisible();
  await page.unroute(SAVES);

  await comeBackAs('a-token-that-has-lapsed');
  await expect(page.getByRole('tab', { name: 'Email' })).toBeVisible();
  await comeBackAs((await demo.createOwner()).token);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await paymentsOf(owner, student)).toEqual([]);

  await comeBackAs(await newToken());
  await expect(shown(page, '1 change synced')).toBeVisible();
  expect(await paymentsOf(owner, student)).toMatchObject([{ amount: 70_000 }]);
});
