import { checkScreen, expect, signIn, test } from './support';
import { button, chooseFromMenu, field, radio, shown, tab } from './support/controls';

test('at the limit, archiving one student makes room for another', async ({ page, owner }) => {
  const plan = await owner.addPlan();
  const leaver = await owner.addStudent(plan.id);
  for (let count = 1; count < 50; count++)
    await owner.post('/students', {
      name: `Sample ${count}`,
      feePlanId: plan.id,
      startDate: '2027-03-01',
    });
  await signIn(page, owner, '/students');
  await expect(button(page, /Asha Verma/)).toBeVisible();
  await button(page, 'Add student').click();
  await field(page, /^Student name/).fill('Ravi Nair');
  await button(page, 'Save student').click();
  await expect(page.getByText(/Upgrade plan or archive a student/)).toBeVisible();
  await expect(button(page, 'See plan in Settings')).toBeVisible();
  await checkScreen(page, 'student-form');
  await owner.post(`/students/${leaver.id}/archive`, {});
  await button(page, 'Save student').click();
  await expect(tab(page, 'Dues')).toBeVisible();
  await expect(page.getByText('Added Ravi Nair', { exact: true })).toBeVisible();
});

test('attendance marked offline appears on a second device', async ({
  page,
  owner,
  secondDevice,
}) => {
  const batch = await owner.post('/batches', { name: 'Class 10', schedule: 'Mon at 5 pm' });
  const student = await owner.addStudent((await owner.addPlan()).id);
  await owner.post(`/batches/${batch.id}/students`, { studentIds: [student.id] });
  const roster = page.waitForResponse(/\/roster/);
  await signIn(page, owner, '/batches');
  await (await roster).finished();
  await expect(button(page, /Class 10/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /Class 10/).click();
  await expect(button(page, /^Asha Verma/)).toBeVisible();
  await button(page, 'Attendance').click();
  await radio(page, 'Asha Verma: Late').click();
  await checkScreen(page, 'attendance', { allSizes: true });
  await button(page, 'Save attendance').click();
  await expect(page.getByText(/Saved on this phone/).first()).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.get(`/students/${student.id}/attendance`)).percent)
    .toBe(100);
  await signIn(secondDevice, owner, `/students/${student.id}?tab=attendance`);
  await expect(secondDevice.getByRole('img', { name: '1 Mar 2027: Late' })).toBeVisible();
  await checkScreen(secondDevice, 'student-attendance', { allSizes: true });
});

test('a batch gets a subject and students, and the subject then stays', async ({ page, owner }) => {
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/batches');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await button(page, 'Add batch').click();
  await field(page, /^Batch name/).fill('Class 10');
  await button(page, /^Subjects:/).click();
  await button(page, 'Add subject').click();
  await field(page, /^Subject name/).fill('Maths');
  await button(page, 'Save').click();
  await expect(button(page, 'Subjects: Maths')).toBeVisible();
  await checkScreen(page, 'batch-form');
  await button(page, 'Save batch').click();
  await button(page, 'Assign students').click();
  await page.getByRole('checkbox', { name: /Asha Verma/ }).click();
  await button(page, 'Choose 1 student').click();
  await expect(button(page, /^Asha Verma/)).toBeVisible();
  await page.goto(new URL('/subjects', page.url()).href);
  await button(page, 'Delete Maths').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/Maths is taught in Class 10/)).toBeVisible();
  await checkScreen(page, 'subjects');
});

test('students are searched, filtered, edited, archived, restored and deleted', async ({
  page,
  owner,
}) => {
  const plan = await owner.addPlan();
  const payer = await owner.addStudent(plan.id);
  await owner.addStudent(plan.id, { name: 'Ravi Nair', payerPhone: '9811111111' });
  await owner.pay(payer.id, 150_000, '2027-03-01');
  await signIn(page, owner, '/students');
  await page.getByRole('searchbox').fill('98111 11');
  await expect(button(page, /^Asha Verma/)).toBeHidden();
  await expect(button(page, /^Ravi Nair/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Paid up' }).click();
  await expect(page.getByText('No student matches')).toBeVisible();
  await checkScreen(page, 'students-no-match');
  await page.getByRole('searchbox').fill('');

  await button(page, /^Asha Verma/).click();
  await chooseFromMenu(page, 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('Asha Verma cannot be deleted')).toBeVisible();
  await checkScreen(page, 'student-delete-refused');
  await button(page, 'Archive').click();
  await expect(page.getByText(/^Archived: no new dues/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText(/^Archived: no new dues/)).toBeHidden();
  await tab(page, 'Activity').click();
  await expect(page.getByText('Archived Asha Verma.')).toBeVisible();

  await page.goto('/students');
  await button(page, /^Ravi Nair/).click();
  await button(page, 'Edit student').click();
  await field(page, /^Student name/).fill('Ravi Menon');
  await button(page, 'Save student').click();
  await expect(page.getByRole('heading', { name: 'Ravi Menon' })).toBeVisible();
  await chooseFromMenu(page, 'Delete');
  await button(page, 'Delete').click();
  await expect
    .poll(() => owner.list('/students'))
    .toMatchObject([{ name: 'Asha Verma', status: 'active' }]);
});

test('archiving tells of an advance, which is then refunded', async ({ page, owner, demo }) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await demo.moveClock('2027-03-03 10:00');
  await owner.pay(student.id, 350_000, '2027-03-03');
  await signIn(page, owner, `/students/${student.id}`);
  await chooseFromMenu(page, 'Archive');
  await expect(shown(page, /has paid ₹2,000 in advance.*Refund an advance/)).toBeVisible();
  await checkScreen(page, 'student-archiving', { allSizes: true });
  await button(page, 'Archive').click();
  await button(page, 'Refund an advance').click();
  await expect(field(page, 'Amount')).toHaveValue('2000');
});

test('a long list that is covered draws no more rows', async ({ page, demo }) => {
  const owner = await demo.createOwner({ planTier: 'pro' });
  const plan = await owner.addPlan();
  for (let count = 100; count < 220; count++)
    await owner.addStudent(plan.id, { name: `Sample ${count}` });
  await signIn(page, owner, '/students');
  await button(page, /^Sample 101/).click();
  await expect(page.getByText('Owed now')).toBeVisible();
  await expect(page.getByText('Sample 100', { exact: true })).toBeHidden();
  expect(await page.getByText(/^Sample \d+$/).count()).toBeLessThan(40);
});
