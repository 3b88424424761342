import { checkScreen, expect, signIn, test } from './support';
import { button, field, radio, tab } from './support/controls';

test('the owner changes the plan and the reminder settings', async ({ page, owner }) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await owner.pay(student.id, 100_000, '2027-03-01');
  await owner.post(`/students/${student.id}/notes`, { text: 'Father will pay the rest on Friday' });
  await signIn(page, owner, '/more');
  await button(page, /^Settings/).click();
  await expect(page.getByText('1 of 50 active students')).toBeVisible();

  await button(page, 'Change plan').click();
  await radio(page, 'Standard').click();
  await expect(page.getByText('1 of 300 active students')).toBeVisible();
  await button(page, /^Sender name/).click();
  await field(page, 'Sender name').fill('Meera Ma’am');
  await button(page, 'Save').click();
  await button(page, 'Channel, WhatsApp').click();
  await radio(page, 'SMS').click();
  await button(page, 'Send time, 9:00 AM').click();
  await radio(page, '6:00 PM').click();
  await expect(button(page, 'Send time, 6:00 PM')).toBeVisible();
  expect(await owner.get('')).toMatchObject({
    planTier: 'standard',
    senderName: 'Meera Ma’am',
    reminderChannel: 'sms',
    reminderHour: 18,
  });

  await button(page, /^Currency/).click();
  await radio(page, /^USD/).click();
  await expect(page.getByText(/The currency cannot change/)).toBeVisible();
  await expect(button(page, /^Currency, INR/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Activity/).click();
  await expect(page.getByText('Changed the reminder send time to 6:00 PM.')).toBeVisible();
  await button(page, /^Note on Asha Verma/).click();
  await expect(page).toHaveURL(new RegExp(`/students/${student.id}`));
});

test('Delete my data waits 7 days, and can be cancelled until then', async ({
  page,
  owner,
  demo,
}) => {
  async function requestDeletion(typed: string) {
    await field(page, 'Type the institute’s name').fill(typed);
    await button(page, 'Delete my data').click();
  }
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner, '/settings');
  await button(page, /^Delete my data/).click();
  await requestDeletion('Sample');
  await expect(page.getByText('Type Sample Classes to confirm.')).toBeVisible();
  await checkScreen(page, 'deletion-failing', { allSizes: true });
  await requestDeletion('Sample Classes');
  const pending = page
    .getByText(/will be deleted on 8 Mar 2027, 8:00 AM/)
    .filter({ visible: true })
    .last();
  await expect(pending).toBeInViewport();
  await checkScreen(page, 'deletion-pending', { allSizes: true });

  await demo.moveClock('2027-03-08 07:59');
  expect(await demo.sentTexts()).toEqual([]);
  await page.reload();
  await button(page, 'Cancel deletion').click();
  await expect(pending).toBeHidden();
  await demo.moveClock('2027-03-10 08:00');
  expect(await owner.list('/students')).toHaveLength(1);

  await button(page, /^Delete my data/).click();
  await requestDeletion('sample classes ');
  await expect(button(page, 'Cancel deletion')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await expect(button(page, 'Cancel deletion')).toBeVisible();
  await checkScreen(page, 'deletion-on-more');
  await demo.moveClock('2027-03-17 08:00');
  await page.reload();
  await expect(field(page, 'Mobile number')).toBeVisible();
  expect((await demo.fetch('POST', '/api/auth/password', owner.account)).status).toBe(401);
});

test('Help & feedback needs a connection, and keeps past messages', async ({ page, owner }) => {
  const question = 'How do I print a receipt?';
  await signIn(page, owner, '/help');
  await expect(page.getByText('How can we help?')).toBeVisible();
  await button(page, 'Write to us').click();
  await field(page, 'Your question or idea').fill(question);
  await page.context().setOffline(true);
  await button(page, 'Send').click();
  await expect(page.getByText(/^Needs a connection/).last()).toBeVisible();
  await checkScreen(page, 'help-failing');

  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toHaveCount(0);
  await button(page, 'Send').click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await expect(page.getByText(question)).toHaveCount(1);
  await checkScreen(page, 'help-full');
});

test('a screen that could not load tries again', async ({ page, owner }) => {
  await page.route('**/api/**/team*', (route) => route.fulfill({ status: 500 }));
  await signIn(page, owner, '/team');
  await expect(page.getByText('Could not load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No staff yet')).toBeVisible();
});
