import { createOwner } from '../scripts/api-client';
import { expect, signIn } from './support';
import { test } from './support/real-server';

test("a payment waits on the phone while the server's disk is full", async ({ page, real }) => {
  const owner = await createOwner(real.url);
  const startDate = new Date().toISOString().slice(0, 10);
  const student = await owner.addStudent((await owner.addPlan()).id, { startDate });
  const payments = () => owner.list(`/students/${student.id}/payments`);
  await real.restart(true);

  await signIn(page, owner, `/pay/${student.id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await page.getByRole('button', { name: /^Save payment of/ }).click();
  await expect(page.getByText('Saved on this device. Waiting to sync.')).toBeVisible();
  await page.goto('/not-synced');
  await expect(page.getByText('Payment from Asha Verma')).toBeVisible();
  await expect(page.getByText(/disk is full/)).toBeVisible();
  expect(await payments()).toEqual([]);

  await real.restart(false);
  await expect.poll(payments, { timeout: 90_000 }).toMatchObject([{ amount: 100_000 }]);
});
