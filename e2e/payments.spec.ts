import { checkScreen, expect, signIn, test } from './support';
import { button, field, shown } from './support/controls';

async function enrol(owner, fields = {}) {
  return owner.addStudent((await owner.addPlan()).id, fields);
}

const historyOf = (owner, student) => owner.get(`/students/${student.id}/payments`);

test('a full payment takes a search, the name and Save, and has a receipt', async ({
  page,
  owner,
}) => {
  const student = await enrol(owner);
  await enrol(owner, { name: 'Venkatanarasimha Rajuvaripeta Subramaniam', payerName: 'Lakshmi' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, owner, '/pay');

  await expect(button(page, /^Venkata.*, Lakshmi/)).toBeVisible();
  await page.getByRole('searchbox').fill('verma asha');
  await expect(button(page, /^Venkata.*, Lakshmi/)).toBeHidden();
  await button(page, /^Asha Verma, Sunil/).click();
  await expect(shown(page, 'Paid in full')).toBeVisible();
  await button(page, 'Save payment of ₹1,500').click();

  await expect(shown(page, '₹1,500 recorded for Asha Verma')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  await button(page, 'Share').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain('March 2027: ₹1,500');
  await button(page, 'Print or PDF').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText('Received ₹1,500');
  expect(await owner.list(`/students/${student.id}/dues`)).toMatchObject([{ status: 'paid' }]);
});

test('the sum that one text asked for settles both siblings', async ({ page, owner, demo }) => {
  const asha = await enrol(owner);
  const ravi = await enrol(owner, { name: 'Ravi Verma' });
  await signIn(page, owner, `/pay/${asha.id}`);
  await expect(button(page, 'With Ravi Verma: ₹3,000')).toBeVisible();
  await field(page, 'Amount').fill('3000');
  await expect(page.getByRole('switch', { name: /₹1,500 is for Ravi Verma/ })).toBeChecked();
  await expect(page.getByText('Paid in full')).toHaveCount(2);
  await checkScreen(page, 'record-payment-siblings', { allSizes: true });
  await button(page, 'Save payment of ₹3,000').click();
  await expect(shown(page, '₹3,000 recorded for Asha Verma, Ravi Verma')).toBeVisible();
  for (const student of [asha, ravi])
    expect(await historyOf(owner, student)).toMatchObject({ total: 150_000 });
  await demo.moveClock('2027-03-06 12:00');
  expect(await demo.sentTexts()).toEqual([]);
});

test('a double tap on Save records one payment, and a repeat is questioned', async ({
  page,
  owner,
}) => {
  const student = await enrol(owner);
  await signIn(page, owner, `/pay/${student.id}`);
  await field(page, 'Amount').fill('0');
  await button(page, 'Save payment').click();
  await expect(shown(page, 'The amount must be above 0.')).toBeVisible();
  await checkScreen(page, 'record-payment-invalid', { allSizes: true });
  await field(page, 'Amount').fill('500');
  await page.getByRole('radio', { name: 'UPI' }).click();
  await button(page, 'Save payment of ₹500').dblclick();
  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  expect((await historyOf(owner, student)).items).toHaveLength(1);

  await page.goto(`/pay/${student.id}`);
  await expect(field(page, 'Amount')).toHaveValue('1000');
  await expect(page.getByRole('radio', { name: 'UPI' })).toBeChecked();
  await field(page, 'Amount').fill('500');
  await expect(shown(page, /already recorded, as receipt 1/)).toBeVisible();
  await checkScreen(page, 'record-payment-duplicate', { allSizes: true });
  await button(page, 'Save payment of ₹500').click();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect((await historyOf(owner, student)).items).toHaveLength(1);
  await button(page, 'Save payment of ₹500').click();
  await button(page, 'Save as a new payment').click();
  await expect(page.getByRole('heading', { name: 'Receipt 2' })).toBeVisible();
});

test('the owner waives a late fee that alone would be left', async ({ page, owner, demo }) => {
  const student = await enrol(owner);
  await demo.moveClock('2027-03-08 10:00');
  await signIn(page, owner, `/pay/${student.id}`);
  await expect(field(page, 'Amount')).toHaveValue('1600');
  await field(page, 'Amount').fill('1500');
  await page.getByRole('switch', { name: /Waive the ₹100 late fee/ }).click();
  await checkScreen(page, 'record-payment-waive', { allSizes: true });
  await button(page, 'Save payment of ₹1,500').click();
  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  expect(await owner.get(`/students/${student.id}`)).toMatchObject({ balance: 0, credit: 0 });
});

test('a payment goes to a chosen due first', async ({ page, owner, demo }) => {
  const student = await enrol(owner);
  await demo.moveClock('2027-04-02 10:00');
  await signIn(page, owner, `/pay/${student.id}`);
  await expect(field(page, 'Amount')).toHaveValue('3100');
  await button(page, /^For a chosen due/).click();
  await page.getByRole('radio', { name: /April 2027/ }).click();
  await button(page, 'Save payment of ₹1,500').click();
  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();
  const [march, april] = await owner.list(`/students/${student.id}/dues`);
  expect([march, april]).toMatchObject([{ unsettled: 160_000 }, { status: 'paid' }]);
});

test('a payment is corrected, then deleted, and stays in the history', async ({ page, owner }) => {
  const student = await enrol(owner);
  await owner.pay(student.id, 100_000, '2027-03-01');
  await signIn(page, owner, `/students/${student.id}?tab=payments`);
  await button(page, /Receipt 1/).click();
  await button(page, 'More actions').click();
  await button(page, 'Correct payment').click();
  await field(page, 'Amount').fill('1200');
  await checkScreen(page, 'correct-payment');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'Amount: ₹1,000 → ₹1,200')).toBeVisible();
  await button(page, 'Correct').click();
  await expect(shown(page, 'Payment corrected')).toBeVisible();
  await expect(shown(page, '₹300')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Delete payment').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /This payment was deleted/)).toBeVisible();
  await checkScreen(page, 'receipt-deleted', { allSizes: true });
  await button(page, 'Back').click();
  await expect(button(page, /Receipt 1.*₹1,200, Deleted/)).toBeVisible();
  expect((await historyOf(owner, student)).total).toBe(0);
});

test('an advance is refunded, and the refund undone', async ({ page, owner }) => {
  const student = await enrol(owner);
  await owner.pay(student.id, 300_000, '2027-03-01', { method: 'upi', reference: '604512338871' });
  await signIn(page, owner, `/students/${student.id}?tab=payments`);
  await button(page, 'Refund an advance').click();
  await field(page, 'Amount').fill('2000');
  await button(page, 'Save refund').click();
  await expect(page.getByRole('alert').filter({ hasText: 'At most ₹1,500' })).toBeVisible();
  await checkScreen(page, 'refund-too-much', { allSizes: true });
  await field(page, 'Amount').fill('1000');
  await button(page, 'Save refund').click();
  await button(page, 'Refund').click();
  await expect(shown(page, '−₹1,000')).toBeVisible();
  await checkScreen(page, 'payments-tab', { allSizes: true });
  expect(await historyOf(owner, student)).toMatchObject({ refunded: 100_000, advance: 50_000 });

  await button(page, 'Undo refund').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo refund' }).click();
  await expect(shown(page, '−₹1,000')).toBeHidden();
  expect((await historyOf(owner, student)).refunded).toBe(0);
});
