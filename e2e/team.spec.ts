import { randomUUID } from 'node:crypto';
import { ApiClient } from '../scripts/api-client';
import { checkScreen, expect, signIn, test } from './support';
import { button, field, radio, tab, toggle } from './support/controls';

const PHONE = '+919812345678';
const AMOUNT = /₹|Rs\b|1,500|1,000|150000|100000/;

async function byPhone(demo) {
  await demo.post('/api/auth/code', { phone: PHONE });
  const { token } = await demo.post('/api/auth/verify', { phone: PHONE, code: '123456' });
  return new ApiClient(demo.url, token);
}

async function hire(demo, owner, permissions) {
  const { id } = await owner.post('/invites', { contact: PHONE, permissions });
  const staff = await byPhone(demo);
  await staff.post(`/api/invites/${id}/accept`);
  return { staff, id };
}

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('the owner invites by phone, changes a permission, and revokes', async ({
  page,
  secondDevice: phone,
  owner,
  demo,
}) => {
  await signIn(page, owner, '/team');
  await expect(page.getByText('No staff yet')).toBeVisible();
  await button(page, 'Invite staff').click();
  await field(page, 'Mobile number or email').fill('98123');
  await toggle(page, 'Students').click();
  await button(page, 'Create invite').click();
  await expect(page.getByText(/Enter a 10-digit mobile number, or an email/)).toBeVisible();
  await checkScreen(page, 'invite-failing', { allSizes: true });
  await field(page, 'Mobile number or email').fill('98123 45678');
  await button(page, 'Create invite').click();
  await button(page, 'Done').click();
  await expect(button(page, '+91 98123 45678, Attendance, Students, Invited')).toBeVisible();

  await signIn(phone, await byPhone(demo));
  await expect(phone.getByRole('heading', { name: 'Sample Classes' })).toBeVisible();
  await expect(phone.getByText('Mark attendance')).toBeVisible();
  await expect(phone.getByText('Payments')).toBeHidden();
  await checkScreen(phone, 'accept-invite', { allSizes: true });
  await button(phone, 'Accept').click();
  await tab(phone, 'More').click();
  await expect(phone.getByText('Sample Classes · Staff')).toBeVisible();
  await expect(button(phone, /^(Settings|Team|Fee plans)/)).toBeHidden();
  await checkScreen(phone, 'more-staff', { allSizes: true });

  await page.reload();
  await button(page, /Active$/).click();
  await toggle(page, 'Payments').click();
  await checkScreen(page, 'teammate', { allSizes: true });
  await button(page, 'Save').click();
  await expect(button(page, /Payments, Attendance, Students, Active$/)).toBeVisible();
  await phone.reload();
  await expect(tab(phone, 'Dues')).toBeVisible();

  await button(page, /Active$/).click();
  await button(page, 'Revoke access').click();
  await expect(page.getByText(/locked out at once/)).toBeVisible();
  await button(page, 'Revoke access').click();
  await expect(button(page, /Revoked$/)).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('You no longer have access to Sample Classes.')).toBeVisible();
  await expect(field(phone, 'Institute name')).toBeVisible();
});

test('an owner joins a second institute with an email code, and switches', async ({
  page,
  secondDevice: guest,
  owner,
  demo,
}) => {
  const other = await demo.createOwner({ name: 'Lotus Academy' });
  await owner.addStudent((await owner.addPlan()).id);
  await hire(demo, owner, []);
  await signIn(page, owner, '/team');
  await button(page, 'Invite staff').click();
  await field(page, 'Mobile number or email').fill(other.account.email);
  await button(page, 'Create invite').click();
  const code = await page.getByText(/^\d{4} \d{4}$/).innerText();
  await checkScreen(page, 'invite-ready', { allSizes: true });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share invite').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(code);

  await signIn(guest, other, '/more');
  await button(guest, /^Invites/).click();
  await field(guest, 'Invite code').fill('1');
  await button(guest, 'Accept').click();
  await expect(guest.getByText(/That code is wrong/)).toBeVisible();
  await checkScreen(guest, 'accept-invite-failing', { allSizes: true });
  await field(guest, 'Invite code').fill(code);
  await button(guest, 'Accept').click();
  await expect(guest.getByText('You joined Sample Classes')).toBeVisible();
  await tab(guest, 'Students').click();
  await expect(button(guest, /Asha Verma/)).toBeVisible();

  await tab(guest, 'More').click();
  await button(guest, 'Switch institute, Sample Classes').click();
  await checkScreen(guest, 'switch-institute', { allSizes: true });
  await radio(guest, 'Lotus Academy').click();
  await tab(guest, 'More').click();
  await guest.reload();
  await expect(guest.getByText('Lotus Academy · Owner')).toBeVisible();
  await tab(guest, 'Students').click();
  await expect(guest.getByText('Asha Verma')).toBeHidden();

  await owner.post('/invites', {
    contact: 'a.very.long.address.of.a.teacher@example.com',
    permissions: ['payments', 'reports'],
  });
  await page.reload();
  await expect(button(page, /^Meera Nair.*Active$/s)).toBeVisible();
  await checkScreen(page, 'team-full', { allSizes: true });
});

test('declining an invite leads to Create institute', async ({ page, owner, demo }) => {
  await owner.post('/invites', { contact: PHONE, permissions: [] });
  await signIn(page, await byPhone(demo));
  await button(page, 'Decline').click();
  await expect(page.getByText(/you will need a new invite/)).toBeVisible();
  await button(page, 'Decline').click();
  await expect(field(page, 'Institute name')).toBeVisible();
  expect(await owner.list('/team')).toEqual([]);
});

test('staff without Payments see no amounts, and cannot record one', async ({
  page,
  owner,
  demo,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await owner.pay(student.id, 100_000, '2027-03-01');
  await owner.post(`/students/${student.id}/notes`, { text: 'Will bring Rs 500 on Friday' });
  const { staff } = await hire(demo, owner, ['attendance', 'students', 'reports']);

  await signIn(page, staff);
  await tab(page, 'Students').click();
  await expect(tab(page, 'Dues')).toBeHidden();
  await button(page, /Asha Verma/).click();
  await tab(page, /^Activity/).click();
  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Did well in the test');
  await button(page, 'Save').click();
  await expect(page.getByText(/^\+91 98123 45678 · 1 Mar 2027/)).toBeVisible();
  await expect(page.getByText('Did well in the test')).toBeVisible();
  await checkScreen(page, 'student-without-amounts', { allSizes: true });
  expect(await page.locator('#root').textContent()).not.toMatch(AMOUNT);
  await expect.poll(() => stored(page)).toContain('Asha Verma');
  expect(await stored(page)).not.toMatch(AMOUNT);

  const payment = { studentId: student.id, amount: 100, paidOn: '2027-03-01', method: 'cash' };
  const path = `/api/institutes/${owner.instituteId}/payments/${randomUUID()}`;
  expect((await staff.fetch('PUT', path, payment)).status).toBe(403);
});

test('taking Payments away clears the amounts from the device', async ({ page, owner, demo }) => {
  await owner.addStudent((await owner.addPlan()).id);
  const { staff, id } = await hire(demo, owner, ['payments']);
  await signIn(page, staff, '/students');
  await expect(button(page, /Asha Verma.*₹1,500/s)).toBeVisible();
  await expect.poll(() => stored(page)).toMatch(AMOUNT);

  await owner.patch(`/team/${id}`, { permissions: [] });
  await page.reload();
  await expect(tab(page, 'Dues')).toBeHidden();
  await expect(button(page, /Asha Verma/)).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(AMOUNT);
  await expect.poll(() => stored(page)).not.toMatch(AMOUNT);
});

test('staff delete their account', async ({ page, owner, demo }) => {
  const { staff } = await hire(demo, owner, ['attendance']);
  await signIn(page, staff, '/account');
  await expect(button(page, /^Add email and password/)).toBeVisible();
  await checkScreen(page, 'account-staff', { allSizes: true });
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Mobile number')).toBeVisible();
  expect(await owner.list('/team')).toEqual([]);
});
