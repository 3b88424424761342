import { checkScreen, expect, signIn, test } from './support';
import { button, chooseFromMenu, field, radio, tab } from './support/controls';

const amountsOf = async (owner, student) =>
  (await owner.list(`/students/${student.id}/dues`)).map(
    (due) => `${due.dueDate} ${due.amount / 100}`,
  );

test('a course in three typed instalments', async ({ page, owner }) => {
  await signIn(page, owner, '/fee-plans');
  await expect(page.getByText('No fee plans yet')).toBeVisible();
  await button(page, 'New fee plan').click();
  await field(page, 'Plan name').fill('JEE crash course');
  await field(page, 'Amount').fill('₹30,000');
  await field(page, 'Due day').fill('31');
  await radio(page, 'One-time').click();
  await radio(page, '3').click();
  await radio(page, '3 months').click();
  await tab(page, 'Type each').click();
  await field(page, 'Instalment 1').fill('12000');
  await button(page, 'Save plan').click();
  await expect(page.getByText('The due day must be from 1 to 28.')).toBeVisible();
  await field(page, 'Due day').fill('5');
  await button(page, 'Save plan').click();
  await expect(page.getByText(/add up to 32,000, but the amount is 30,000/)).toBeVisible();
  await checkScreen(page, 'plan-form-failing', { allSizes: true });
  await field(page, 'Instalment 3').fill('8000');
  await expect(page.getByText(/add up to 32,000/)).toBeHidden();
  await page.getByText('Reminders: 2 Sep, 5 Sep, 8 Sep, 15 Sep').scrollIntoViewIfNeeded();
  await checkScreen(page, 'plan-form-preview');
  await button(page, 'Save plan').click();
  await button(page, /^JEE crash course, ₹30,000 in 3 instalments/).click();
  await expect(page.getByText('6 months after the start')).toBeVisible();
  await checkScreen(page, 'plan-instalments');

  const [plan] = await owner.list('/fee-plans');
  expect(await amountsOf(owner, await owner.addStudent(plan.id))).toEqual([
    '2027-03-05 12000',
    '2027-06-05 10000',
    '2027-09-05 8000',
  ]);
});

test('a fee every two months', async ({ page, owner, demo }) => {
  await signIn(page, owner, '/fee-plans');
  await button(page, 'New fee plan').click();
  await field(page, 'Plan name').fill('Abacus');
  await field(page, 'Amount').fill('2400');
  await radio(page, 'Custom').click();
  await field(page, 'Due every').fill('2');
  await field(page, 'Due day').fill('10');
  await button(page, 'Save plan').click();
  await expect(button(page, /^Abacus, ₹2,400 every 2 months/)).toBeVisible();

  const [plan] = await owner.list('/fee-plans');
  const student = await owner.addStudent(plan.id);
  await demo.moveClock('2027-05-12 10:00', { outage: true });
  expect(await amountsOf(owner, student)).toEqual(['2027-03-10 2400', '2027-05-10 2400']);
});

test('a price rise from next month, then an edit and retiring', async ({ page, owner, demo }) => {
  const plan = await owner.addPlan({ name: 'Class 10 Maths' });
  const student = await owner.addStudent(plan.id);
  await demo.moveClock('2027-03-03 10:00');
  await signIn(page, owner, '/fee-plans');
  await button(page, /^Class 10 Maths/).click();
  await button(page, /^Change price/).click();
  await field(page, 'New price').fill('1,800');
  await expect(page.getByText('+₹300')).toBeVisible();
  await checkScreen(page, 'plan-price', { allSizes: true });
  await button(page, 'Save new price').click();
  await expect(page.getByText('From April 2027')).toBeVisible();
  await checkScreen(page, 'plan-detail', { allSizes: true });

  await button(page, 'Edit').click();
  await field(page, 'Due day').fill('10');
  await button(page, 'Save plan').click();
  await chooseFromMenu(page, 'Retire');
  await expect(page.getByText('Retire Class 10 Maths?')).toBeVisible();
  await button(page, 'Retire').click();
  await button(page, 'Bring back').click();
  await expect(button(page, 'Add or move students')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('₹1,800 from Apr 2027')).toBeVisible();
  expect(await amountsOf(owner, student)).toEqual(['2027-03-05 1500', '2027-04-10 1800']);
});

test('a move from a quarterly plan waits for the quarter to end', async ({ page, owner, demo }) => {
  const old = await owner.addPlan({ name: 'Term fee', frequency: 'quarterly', amount: 400_000 });
  const plan = await owner.addPlan();
  const student = await owner.addStudent(old.id);
  await signIn(page, owner, `/fee-plans/${plan.id}`);
  await button(page, 'Add or move students').click();
  await button(page, 'Put on this plan').click();
  await expect(page.getByText('Choose a batch or some students.')).toHaveCount(1);
  await checkScreen(page, 'plan-move-failing');
  await button(page, /^Move them from/).click();
  await radio(page, /^Term fee/).click();
  await tab(page, 'Students').click();
  await button(page, 'Choose students').click();
  await page.getByRole('checkbox', { name: /Asha Verma/ }).click();
  await button(page, /1 student/).click();
  await expect(page.getByText(/1 student starts later/)).toBeVisible();
  await checkScreen(page, 'plan-move', { allSizes: true });
  await button(page, 'Move to this plan').click();
  await expect(page.getByText('1 student is now on this plan')).toBeVisible();
  await demo.moveClock('2027-05-10 10:00', { outage: true });
  expect(await amountsOf(owner, student)).toEqual(['2027-03-05 4000', '2027-06-05 1500']);
});

test('a batch is put on a plan from its own page', async ({ page, owner }) => {
  const batch = await owner.post('/batches', { name: 'Class 10' });
  const student = await owner.addStudent((await owner.addPlan()).id, { batchIds: [batch.id] });
  await owner.addPlan({ name: 'Science', amount: 90_000 });
  await signIn(page, owner, `/batches/${batch.id}`);
  await chooseFromMenu(page, 'Put on a fee plan');
  await radio(page, 'Science').click();
  await expect(button(page, 'Batch: Class 10')).toBeVisible();
  await button(page, 'Put on this plan').click();
  await expect(page.getByText('1 student is now on this plan')).toBeVisible();
  expect(await amountsOf(owner, student)).toEqual(['2027-03-05 1500', '2027-03-05 900']);
});
