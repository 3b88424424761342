import { checkScreen, expect, signIn, test } from './support';
import { button, field, radio, shown, tab } from './support/controls';

test('a new owner goes from sign-in to a part payment and a late fee', async ({ page, demo }) => {
  await page.goto('/');
  await field(page, 'Mobile number').fill('98111 11111');
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('123456');
  await button(page, 'Sign in').click();
  await field(page, 'Institute name').fill('Sunrise Classes');
  await button(page, 'Create institute').click();
  for (const card of ['Collected', 'Pending', 'Overdue', 'Next 7 days']) {
    await expect(button(page, new RegExp(`^${card}, ₹0,`))).toBeVisible();
  }

  await button(page, /^Add your first batch/).click();
  await field(page, 'Batch name').fill('Class 10');
  await button(page, 'Save batch').click();
  await expect(button(page, 'Save batch')).toBeHidden();
  await page.goto('/');
  await button(page, /^Add a student/).click();
  await field(page, /^Student name/).fill('Asha Verma');
  await field(page, /^Payer phone/).fill('098765-43210');
  await button(page, /^Fee plan/).click();
  await button(page, 'New fee plan').click();
  await field(page, 'Plan name').fill('Monthly');
  await field(page, 'Amount').fill('₹1,500');
  await field(page, 'Due day').fill('5');
  await button(page, /^More options/).click();
  await field(page, /^Late fee/).fill('100');
  await button(page, 'Save plan').click();
  await expect(button(page, 'Fee plan: Monthly')).toBeVisible();
  await expect(field(page, /^Student name/)).toHaveValue('Asha Verma');
  await checkScreen(page, 'main-student-form', { allSizes: true });
  await button(page, 'Save student').dblclick();

  await expect(button(page, /^March 2027.*5 Mar.*₹1,500.*Pending/)).toBeVisible();
  await checkScreen(page, 'main-student', { allSizes: true });
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('1,000');
  await button(page, /^Save payment/).click();
  await expect(shown(page, '₹1,000 recorded for Asha Verma')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^March 2027.*Partial/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Collected, ₹1,000,/)).toBeVisible();
  await expect(button(page, /^Pending, ₹500,/)).toBeVisible();

  for (const day of ['06', '20']) {
    await demo.moveClock(`2027-03-${day} 00:00`);
    await page.reload();
    await expect(button(page, /^Overdue, ₹600, 1 due/)).toBeVisible();
  }
  await button(page, /^Overdue, ₹600/).click();
  await expect(button(page, /^Asha Verma.*₹600.*Overdue/)).toBeVisible();
});

test('a reminder goes three days before, as the Demo panel shows', async ({ page, owner }) => {
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/demo');
  await button(page, '+1 day').click();
  await expect(shown(page, '2 Mar 2027, 8:00 AM')).toBeVisible();
  await expect(shown(page, 'Nothing sent yet')).toBeVisible();
  await checkScreen(page, 'demo-empty');
  await button(page, '+1 hour').click();
  await expect(shown(page, /Kindly pay ₹1,500 fees for Asha Verma/)).toBeVisible();
  await checkScreen(page, 'demo', { allSizes: true });
  await page.goto('/reminders?view=log');
  await radio(page, /^Sent$/).click();
  await expect(shown(page, /Kindly pay ₹1,500 fees for Asha Verma/)).toBeVisible();
});

test('a full payment, a search and three taps from Home, cancels the reminder', async ({
  page,
  owner,
  demo,
}) => {
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner);
  await button(page, /^Record payment, Cash/).click();
  await page.getByRole('searchbox').fill('asha');
  await button(page, /^Asha Verma, Sunil/).click();
  await button(page, 'Save payment of ₹1,500').click();
  await expect(shown(page, '₹1,500 recorded for Asha Verma')).toBeVisible();

  await demo.moveClock('2027-03-05 20:00');
  await page.goto('/reminders?view=log');
  await expect(shown(page, /The due was paid/)).toBeVisible();
  expect(await demo.sentTexts()).toEqual([]);
});

test('one tap opens the sample institute', async ({ page }) => {
  await page.goto('/');
  await button(page, /Open the sample institute/).click();
  await expect(shown(page, /of \d+ students have paid/)).toBeVisible({ timeout: 120_000 });
  await checkScreen(page, 'sample-home', { allSizes: true });
  for (const name of ['Students', 'Dues', 'Reminders']) {
    await tab(page, name).click();
    await expect(shown(page, /₹[\d,]+/)).toBeVisible();
    await checkScreen(page, `sample-${name.toLowerCase()}`, { allSizes: true });
  }
});
