import { dayAt } from '@fees/core/zone';
import { createOwner } from '../scripts/api-client';
import { checkScreen, expect, signIn } from './support';
import { button } from './support/controls';
import { test } from './support/real-server';

test('with no gateway the owner taps through the texts, and one just paid drops out', async ({
  page,
  context,
  real,
}) => {
  // Answered here, so that the link is seen and never followed.
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
  const today = dayAt(new Date().toISOString(), 'Asia/Kolkata');
  const owner = await createOwner(real.url);
  const plan = await owner.addPlan({ reminderOffsets: [] });
  const students = [];
  for (const [index, name] of ['Asha & Co #1', 'Ravi Nair', 'Zoya Khan'].entries()) {
    students.push(
      await owner.addStudent(plan.id, { name, payerPhone: `981111111${index}`, startDate: today }),
    );
  }
  await signIn(page, owner, '/dues');
  await button(page, 'Send reminder now').click();
  await button(page, 'Remind 3 payers').click();
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();
  await checkScreen(page, 'ready-to-send', { allSizes: true });
  await page.goto('/reminders?view=ready');
  await expect(button(page, 'Send 3 reminders')).toBeVisible();
  await checkScreen(page, 'ready-list', { allSizes: true });
  await button(page, 'Send 3 reminders').click();

  // Were the list read after the payment below, Ravi would drop out before the tap.
  const readAgain = page.waitForResponse(
    async (answer) => answer.url().endsWith('/ready') && (await answer.json()).count === 2,
  );
  const opening = context.waitForEvent('page');
  await button(page, 'Open WhatsApp').click();
  const whatsApp = await opening;
  await whatsApp.waitForURL(/wa\.me/);
  const link = new URL(whatsApp.url());
  expect(link.pathname).toBe('/919811111110');
  expect(link.searchParams.get('text')).toContain('₹1,500 fees for Asha & Co #1');
  await whatsApp.close();
  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();

  await readAgain;
  await owner.pay(students[1].id, 150_000, today);
  await button(page, 'Open WhatsApp').click();
  await expect(page.getByText('Ravi Nair no longer needs this reminder.')).toBeVisible();
  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
  await button(page, 'Later').click();
  await expect(page.getByText('You opened 1 reminder. 1 waits for later.')).toBeVisible();
  await checkScreen(page, 'ready-done', { allSizes: true });
  const statuses = (await owner.list('/reminders')).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'opened', 'ready']);
});
