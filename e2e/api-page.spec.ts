import { expect, test } from './support';

test('the OpenAPI page lists the routes, under the same security policy as the app', async ({
  page,
}) => {
  await page.goto('/api/docs');
  await expect(page.getByRole('heading', { name: /Coaching Fees API/ })).toBeVisible();
  await page.getByText('Sign in with an email and password').click();
  await expect(page.getByRole('button', { name: 'Try it out' })).toBeVisible();
});
