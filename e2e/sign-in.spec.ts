import { checkScreen, expect, signIn, test } from './support';
import { button, field, tab } from './support/controls';

test('a new user signs in by phone, creates an institute, and signs out', async ({ page }) => {
  await page.goto('/');
  await field(page, 'Mobile number').fill('12345');
  await checkScreen(page, 'sign-in-phone', { allSizes: true });
  await button(page, 'Send code').click();
  await expect(page.getByText(/Enter a 10-digit mobile number/)).toBeVisible();

  await field(page, 'Mobile number').fill('098765-43210');
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await expect(field(page, 'Code')).toHaveValue('000000');
  await checkScreen(page, 'sign-in-wrong-code', { allSizes: true });
  await field(page, 'Code').fill('123456');
  await button(page, 'Sign in').click();

  await button(page, 'Create institute').click();
  await expect(page.getByText("Enter the institute's name.")).toBeVisible();
  await checkScreen(page, 'create-institute-failing', { allSizes: true });
  await field(page, 'Institute name').fill('Sunrise Classes');
  await expect(field(page, 'Sender name')).toHaveValue('Sunrise Classes');
  await checkScreen(page, 'create-institute', { allSizes: true });
  await button(page, 'Create institute').dblclick();

  await tab(page, 'More').click();
  await page.reload();
  await expect(page.getByText('Sunrise Classes · Owner')).toBeVisible();
  await expect(button(page, /^Switch institute/)).toBeHidden();

  const token = await page.evaluate(() => localStorage.getItem('fees.token'));
  const headers = { authorization: `Bearer ${token}` };
  const statusOfToken = async () => (await page.request.get('/api/me', { headers })).status();
  expect(await statusOfToken()).toBe(200);
  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Mobile number')).toBeVisible();
  await expect.poll(statusOfToken).toBe(401);
  await page.reload();
  await expect(field(page, 'Mobile number')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Sunrise');
});

test('a new user registers by email, and can delete the account again', async ({
  page,
  demo,
  owner,
}) => {
  await page.goto('/');
  await tab(page, 'Email').click();
  await button(page, 'New here? Create an account').click();
  await field(page, 'Your name').fill('Sample Teacher');
  await field(page, 'Email').fill(owner.account.email);
  await field(page, 'Password').fill('a sample password');
  await button(page, 'Create account').click();
  await expect(page.getByText(/This email already has an account/)).toBeVisible();
  await checkScreen(page, 'register-failing', { allSizes: true });

  await field(page, 'Email').fill(' Teacher@Example.com ');
  await button(page, 'Create account').click();
  await expect(page.getByText(/Ask the owner to invite teacher@example.com/)).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Mobile number')).toBeVisible();
  const credentials = { email: 'teacher@example.com', password: 'a sample password' };
  expect((await demo.fetch('POST', '/api/auth/password', credentials)).status).toBe(401);
});

test('a new password signs the other device out, and then signs it in', async ({
  page,
  secondDevice,
  owner,
  demo,
}) => {
  await signIn(secondDevice, await demo.post('/api/auth/password', owner.account), '/more');
  await signIn(page, owner, '/account');
  await button(page, /^Your name/).click();
  await field(page, 'Your name').fill('Meera S. Nair');
  await button(page, 'Save').click();
  await expect(button(page, 'Your name, Meera S. Nair')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeHidden();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('another sample password');
  await button(page, 'Save').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await checkScreen(page, 'password-failing', { allSizes: true });
  await field(page, 'Current password').fill(owner.account.password);
  await button(page, 'Save').click();
  await expect(page.getByText(/Password saved/)).toBeVisible();

  await secondDevice.reload();
  await tab(secondDevice, 'Email').click();
  await field(secondDevice, 'Email').fill(owner.account.email);
  await field(secondDevice, 'Password').fill(owner.account.password);
  await button(secondDevice, 'Sign in').click();
  await expect(secondDevice.getByText('That email or password is wrong.')).toBeVisible();
  await checkScreen(secondDevice, 'sign-in-wrong-password', { allSizes: true });
  await field(secondDevice, 'Password').fill('another sample password');
  await button(secondDevice, 'Sign in').click();
  await expect(tab(secondDevice, 'Home')).toBeVisible();
});
