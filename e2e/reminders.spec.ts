import { checkScreen, expect, signIn, test } from './support';
import { button, field, radio, shown, tab, toggle } from './support/controls';

test('a text fails after three retries, and Retry sends it', async ({ page, owner, demo }) => {
  await owner.addStudent((await owner.addPlan()).id);
  await demo.setGatewayFailing(true);
  await demo.moveClock('2027-03-02 10:00');
  await signIn(page, owner);
  await shown(page, /^Reminders failed/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'home-notices');
  await button(page, /^1 student needs you/).click();
  await expect(shown(page, /The stand-in gateway is set to fail/)).toBeVisible();
  await tab(page, 'Log').click();
  await expect(shown(page, /Tried 4 times/)).toBeVisible();
  await checkScreen(page, 'reminder-log-failed', { allSizes: true });

  await demo.setGatewayFailing(false);
  await button(page, 'Retry: Asha Verma').click();
  await expect(shown(page, 'Queued again')).toBeVisible();
  await expect.poll(() => demo.sentTexts()).toHaveLength(1);
  await expect(page.getByText(/Tried 4 times/)).toBeHidden();
});

test('Needs you empties as a phone is corrected, a promise noted and a fee paid', async ({
  page,
  owner,
  demo,
}) => {
  const plan = await owner.addPlan();
  await owner.addStudent(plan.id);
  await owner.addStudent(plan.id, { name: 'Ravi Nair', payerPhone: '98765' });
  await demo.moveClock('2027-03-09 10:00');
  await signIn(page, owner, '/reminders');
  await expect(tab(page, 'Needs you (2)')).toBeVisible();
  await checkScreen(page, 'needs-you', { allSizes: true });

  await button(page, 'Correct phone: Ravi Nair').click();
  await field(page, /^Payer phone/).fill('98111 11111');
  await button(page, 'Save student').click();
  await expect
    .poll(async () => (await demo.sentTexts()).at(-1))
    .toMatchObject({ toPhone: '+919811111111', body: expect.stringContaining('₹1,600') });

  await button(page, 'Promise: Asha Verma').click();
  await page.getByRole('dialog').getByText('12', { exact: true }).click();
  await expect(shown(page, 'Reminders wait until 12 Mar')).toBeVisible();
  await button(page, 'Record payment: Ravi Nair').click();
  await button(page, 'Save payment of ₹1,600').click();
  await expect(shown(page, '₹1,600 recorded for Ravi Nair')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nobody to chase')).toBeVisible();

  await tab(page, 'Coming up').click();
  await expect(shown(page, '12 Mar 2027, 9:00 AM')).toBeVisible();
  await page
    .getByRole('button', { name: /^Skip the reminder/ })
    .first()
    .click();
  await button(page, 'Skip').click();
  await expect(page.getByText('12 Mar 2027, 9:00 AM')).toBeHidden();
});

test('chosen dues are reminded now, once a day', async ({ page, owner, demo }) => {
  const plan = await owner.addPlan();
  await owner.addStudent(plan.id);
  await owner.addStudent(plan.id, { name: 'Ravi Nair', payerPhone: '9811111111' });
  await signIn(page, owner, '/dues');
  await button(page, 'Choose').click();
  await page.getByRole('checkbox', { name: /^Ravi Nair/ }).click();
  await checkScreen(page, 'dues-choosing', { allSizes: true });
  await button(page, 'Send reminder now (1)').click();
  await button(page, 'Remind 1 payer').click();
  await expect.poll(() => demo.sentTexts()).toMatchObject([{ toPhone: '+919811111111' }]);

  await button(page, 'Send reminder now').click();
  await expect(shown(page, 'Already reminded today')).toBeVisible();
  await expect(shown(page, '1 payer will be reminded')).toBeVisible();
  await checkScreen(page, 'send-now', { allSizes: true });
});

test('the owner rewords a reminder, tests it, picks Hindi for a payer and pauses all', async ({
  page,
  owner,
  demo,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/reminder-settings');
  await expect(toggle(page, /^Pause all reminders/)).toBeVisible();
  await page
    .getByRole('button', { name: /^Before the due date/ })
    .first()
    .click();
  await field(page, 'Message').fill('Please pay {fee}');
  await button(page, 'Save').click();
  await expect(shown(page, /\{fee\} is not a placeholder/)).toBeVisible();
  await field(page, 'Message').fill('Please pay {amount} by {date}');
  await tab(page, 'SMS').click();
  await expect(shown(page, '28 characters · 1 SMS')).toBeVisible();
  await checkScreen(page, 'wording', { allSizes: true });
  await button(page, 'Send me a test').click();
  await field(page, 'Your phone number').fill('98111 11111');
  await button(page, 'Send test').click();
  await expect
    .poll(() => demo.sentTexts())
    .toMatchObject([{ body: 'Please pay Rs 1,500 by 4 Mar' }]);
  await expect(button(page, 'Send test')).toBeHidden();
  await button(page, 'Save').click();
  await expect(shown(page, 'Edited')).toBeVisible();

  await toggle(page, /^Pause all reminders/).click();
  await expect(toggle(page, /^Pause all reminders/)).toBeChecked();
  await page.goto(`/students/${student.id}`);
  await button(page, /^Language/).click();
  await radio(page, 'Hindi').click();
  await expect(button(page, /^Language.*Hindi/)).toBeVisible();
  await checkScreen(page, 'student-reminders');
  await demo.moveClock('2027-03-02 11:00');
  expect(await demo.sentTexts()).toHaveLength(1);
  await page.goto('/');
  await button(page, 'Resume reminders').click();
  await expect.poll(async () => (await demo.sentTexts()).at(-1).body).toContain('फ़ीस ₹1,500');
});

test('a UPI id is checked, and then put in the reminders', async ({ page, owner, demo }) => {
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/reminder-settings');
  await button(page, /^UPI id/).click();
  await field(page, 'UPI id').fill('sample classes');
  await button(page, 'Save').click();
  await expect(shown(page, 'A UPI id looks like name@bank.')).toBeVisible();
  await field(page, 'UPI id').fill('sample@bank');
  await button(page, 'Save').click();
  await expect(button(page, 'UPI id, sample@bank')).toBeVisible();
  await demo.moveClock('2027-03-02 10:00');
  expect((await demo.sentTexts())[0].body).toContain('sample@bank');
});

test('Home says when notifications are denied', async ({ page, owner }) => {
  await page.addInitScript(
    "Object.defineProperty(Notification, 'permission', { value: 'denied' })",
  );
  await signIn(page, owner);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await checkScreen(page, 'home-notifications-denied');
});
