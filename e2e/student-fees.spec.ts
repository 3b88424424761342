import { checkScreen, expect, signIn, test } from './support';
import { button, field, shown, tab } from './support/controls';

async function openStudent(page, owner) {
  const plan = await owner.addPlan({ name: 'Maths' });
  const student = await owner.addStudent(plan.id);
  await signIn(page, owner, `/students/${student.id}`);
  return student;
}

test('two fees on one student, one of them paused and resumed', async ({ page, owner, demo }) => {
  await owner.addPlan({ name: 'Physics', amount: 120_000 });
  const student = await openStudent(page, owner);
  await button(page, /Add fee/).click();
  await button(page, /^Fee plan:/).click();
  await page.getByRole('radio', { name: /Physics/ }).click();
  await button(page, 'Discount and more').click();
  await tab(page, 'Percentage').click();
  await field(page, 'Discount').fill('110');
  await field(page, 'Reason for the discount').fill('Sibling');
  await button(page, 'Save').click();
  await expect(shown(page, 'A percentage must be from 0 to 100.')).toBeVisible();
  await field(page, 'Discount').fill('10');
  await shown(page, '₹1,080').scrollIntoViewIfNeeded();
  await checkScreen(page, 'fee-new');
  await button(page, 'Save').click();
  await expect(shown(page, '₹2,580')).toBeVisible();

  await demo.moveClock('2027-03-07 10:00');
  await page.reload();
  await expect(shown(page, '₹2,780')).toBeVisible();
  await checkScreen(page, 'dues-tab', { allSizes: true });
  const physicsInApril = page.getByRole('button', { name: /^April 2027, Physics/ });
  await button(page, 'Change Physics').click();
  await button(page, /^Pause/).click();
  await button(page, /^Last month off/).click();
  await button(page, 'May 2027').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/Paused Apr 2027 to May 2027/)).toBeVisible();
  await expect(physicsInApril).toHaveCount(0);
  await checkScreen(page, 'fee-paused');
  await button(page, 'Change Physics').click();
  await button(page, /^Resume/).click();
  await button(page, 'Save').click();
  await expect(physicsInApril).toBeVisible();

  await owner.pay(student.id, 278_000 + 3 * 258_000, '2027-03-07');
  await page.reload();
  await expect(shown(page, 'Paid through June')).toBeVisible();
  await checkScreen(page, 'dues-tab-paid');
});

test('a charge is added, then removed', async ({ page, owner }) => {
  await openStudent(page, owner);
  await button(page, 'Add charge').click();
  await field(page, 'What for').fill('Books');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an amount.')).toBeVisible();
  await checkScreen(page, 'charge-refused');
  await field(page, 'Amount').fill('₹350');
  await button(page, 'Save').click();
  await expect(shown(page, '₹1,850')).toBeVisible();
  await button(page, /^Books/).click();
  await button(page, /^Remove/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(shown(page, 'Owed now')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Books/ })).toHaveCount(0);
});

test('a fee gets a discount, is corrected, and is removed', async ({ page, owner }) => {
  await owner.addPlan({ name: 'Junior', amount: 100_000 });
  await openStudent(page, owner);
  await button(page, 'Change Maths').click();
  await button(page, /^Discount and batch/).click();
  await field(page, 'Discount').fill('200');
  await button(page, /^New discount applies from/).click();
  await button(page, 'March 2027').click();
  await checkScreen(page, 'fee-discount');
  await button(page, 'Save').click();
  await expect(button(page, /^March 2027.*₹1,300/)).toBeVisible();

  await button(page, 'Change Maths').click();
  await button(page, /^Correct a mistake/).click();
  await button(page, /^Fee plan:/).click();
  await page.getByRole('radio', { name: /Junior/ }).click();
  await checkScreen(page, 'fee-correct');
  await button(page, 'Save').click();
  await button(page, 'Correct fee').click();
  await expect(button(page, /^March 2027, Junior.*₹800/)).toBeVisible();

  await button(page, 'Change Junior').click();
  await button(page, /^Remove fee/).click();
  await expect(shown(page, 'Remove Junior?')).toBeVisible();
  await button(page, 'Remove fee').click();
  await expect(shown(page, 'Nothing owed')).toBeVisible();
  await checkScreen(page, 'dues-tab-empty');
});

test('a due explains itself, and is lowered, waived and restored', async ({
  page,
  owner,
  demo,
}) => {
  const plan = await owner.addPlan({ name: 'Maths' });
  const student = await owner.addStudent(plan.id, { discount: 20_000, discountReason: 'Sibling' });
  await owner.pay(student.id, 50_000, '2027-03-01');
  await demo.moveClock('2027-03-08 10:00');
  const [march] = await owner.list(`/students/${student.id}/dues`);
  await signIn(page, owner, `/dues/${march.id}`);
  await expect(shown(page, '₹900')).toBeVisible();

  await button(page, /^Lower the amount/).click();
  await field(page, 'New amount').fill('1,400');
  await field(page, 'Reason').fill('Ill for two weeks');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter less than ₹1,300.')).toBeVisible();
  await checkScreen(page, 'due-lower');
  await field(page, 'New amount').fill('1,000');
  await button(page, 'Save').click();
  await button(page, 'Lower').click();
  await expect(shown(page, '₹600')).toBeVisible();

  await button(page, /^Waive what is left/).click();
  await expect(shown(page, 'Waive ₹600?')).toBeVisible();
  await button(page, 'Waive').click();
  await expect(shown(page, '-₹600')).toBeVisible();
  await checkScreen(page, 'due-waived');
  expect((await owner.get(`/students/${student.id}`)).balance).toBe(0);
  await button(page, /^Undo the waiver/).click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Overdue')).toBeVisible();
});

test('a due that does not exist says so', async ({ page, owner }) => {
  await signIn(page, owner, '/dues/nothing');
  await expect(page.getByText('This due was not found.')).toBeVisible();
});

test('dues that fail to load can be tried again', async ({ page, owner }) => {
  await page.route('**/api/**/fees?*', (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'busy', message: 'Not just now.' } } }),
  );
  await openStudent(page, owner);
  await expect(shown(page, 'Not just now.')).toBeVisible();
  await checkScreen(page, 'dues-tab-failing', { allSizes: true });
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Owed now')).toBeVisible();
});

test('a whole batch is charged', async ({ page, owner }) => {
  const plan = await owner.addPlan();
  const batch = await owner.post('/batches', { name: 'Class 10' });
  for (const name of ['Asha Verma', 'Ravi Verma'])
    await owner.addStudent(plan.id, { name, batchIds: [batch.id] });
  await signIn(page, owner, `/batches/${batch.id}`);
  await button(page, 'More actions').click();
  await button(page, /^Charge the batch/).click();
  await field(page, 'What for').fill('Test series');
  await field(page, 'Amount').fill('500');
  await checkScreen(page, 'batch-charge');
  await button(page, 'Add charge').click();
  await button(page, 'Charge everyone').click();
  await expect(shown(page, 'Charged 2 students ₹1,000 in all')).toBeVisible();
});

test("a leaver's advance is refunded from the Dues tab", async ({ page, owner }) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await owner.pay(student.id, 300_000, '2027-03-01');
  await owner.post(`/students/${student.id}/archive`);
  await signIn(page, owner, `/students/${student.id}`);
  await button(page, 'Refund an advance').click();
  await field(page, 'Amount').fill('1500');
  await button(page, 'Save refund').click();
  await button(page, 'Refund').click();
  await expect
    .poll(() => owner.get('/dashboard'))
    .toMatchObject({ collected: 300_000, refunded: 150_000 });
});
