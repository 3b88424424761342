import { readFile } from 'node:fs/promises';
import { checkScreen, expect, signIn, test } from './support';
import { button, radio, shown, tab } from './support/controls';

/** On 3 April: Asha owes 600 of March, Bela has paid ahead, and Charu owes both months. */
async function runMarch(owner, demo) {
  const plan = await owner.addPlan();
  const asha = await owner.addStudent(plan.id);
  const bela = await owner.addStudent(plan.id, { name: 'Bela Nair' });
  await owner.addStudent(plan.id, { name: 'Charulata Venkataraghavan' });
  await owner.pay(asha.id, 100_000, '2027-03-01');
  await demo.moveClock('2027-04-03 10:00');
  await owner.pay(bela.id, 400_000, '2027-04-03');
}

test('a new institute sees zeros and its first steps', async ({ page, owner }) => {
  await signIn(page, owner);
  await expect(button(page, /^Collected, ₹0/)).toBeVisible();
  await expect(button(page, /^Add your first batch/)).toBeVisible();
  for (const [path, words] of [
    ['/dues', 'No dues here'],
    ['/months/2027-03', 'Nothing was collected in March 2027.'],
    ['/reports', 'No revenue yet'],
  ]) {
    await page.goto(path);
    await expect(shown(page, words)).toBeVisible();
  }
  await tab(page, 'Defaulters').click();
  await expect(shown(page, 'No defaulters')).toBeVisible();
  await checkScreen(page, 'defaulters-empty', { allSizes: true });
});

test('each card opens a list with the same total', async ({ page, owner, demo }) => {
  await runMarch(owner, demo);
  await signIn(page, owner);
  await expect(shown(page, '1 of 3 students have paid')).toBeVisible();
  await checkScreen(page, 'home', { allSizes: true });
  await shown(page, "Today's takings").scrollIntoViewIfNeeded();
  await checkScreen(page, 'home-end', { allSizes: true });
  await shown(page, 'Last 6 months').scrollIntoViewIfNeeded();
  await checkScreen(page, 'home-chart', { allSizes: true });
  for (const [card, amount, count] of [
    ['Collected', '₹4,000', '1 payment'],
    ['Pending', '₹3,000', '2 dues'],
    ['Overdue', '₹2,200', '2 dues'],
    ['Next 7 days', '₹3,000', '2 dues'],
  ]) {
    await button(page, new RegExp(`^${card}, ${amount}, ${count}`)).click();
    await expect(
      page.getByRole('heading', { name: `${amount}, ${card} · ${count}` }),
    ).toBeVisible();
    await checkScreen(page, `dues-${card}`, { allSizes: card === 'Overdue' });
    await page.getByRole('searchbox').fill('nobody');
    await expect(button(page, 'Clear filters')).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
  }
});

test('the Dues list follows its month, and says why it is empty', async ({ page, owner, demo }) => {
  await runMarch(owner, demo);
  await signIn(page, owner, '/dues?filter=all');
  await expect(page.getByRole('heading', { name: '₹4,500, All dues · 3 dues' })).toBeVisible();
  await button(page, 'Apr 2027').click();
  await button(page, 'March 2027').click();
  await expect(page.getByRole('heading', { name: '₹4,800, All dues · 3 dues' })).toBeVisible();
  await radio(page, 'Waived').click();
  await expect(shown(page, 'No due of March 2027 is waived.')).toBeVisible();
  await checkScreen(page, 'dues-none');
});

test('a bar opens its month, whose statement reconciles', async ({ page, owner, demo }) => {
  await runMarch(owner, demo);
  await signIn(page, owner);
  await button(page, 'April 2027: ₹4,000 collected, ₹4,500 billed').click();
  await expect(shown(page, 'Old arrears')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Owed at the start,3800');
  expect(csv).toContain('Owed at the end,4300');
  await checkScreen(page, 'month-statement', { allSizes: true });
});

test('the exported revenue matches the payments shown', async ({ page, owner, demo }) => {
  await runMarch(owner, demo);
  await signIn(page, owner, '/reports');
  await expect(page.getByRole('heading', { name: /^₹5,000/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Defaulters' }).click();
  await expect(page.getByRole('heading', { name: '₹2,200, 2 students' })).toBeVisible();
  await checkScreen(page, 'defaulters', { allSizes: true });
  await page.getByRole('tab', { name: 'Revenue' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Export payments of April 2027').click();
  const [header, ...rows] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(header).toMatch(/^\uFEFFDate,/);
  expect(rows).toEqual([expect.stringMatching(/^2027-04-03,.*,Bela Nair,4000,Cash,/)]);
  await button(page, 'See payments of April 2027').click();
  await expect(button(page, /^Bela Nair, 3 Apr.*₹4,000, Cash/)).toBeVisible();
  await expect(page.getByRole('heading', { name: '₹4,000, Collected · 1 payment' })).toBeVisible();
});

test('seven-digit totals fit a small phone', async ({ page, owner }) => {
  const plan = await owner.addPlan({ amount: 987_654_300 });
  await owner.pay((await owner.addStudent(plan.id)).id, 456_789_100, '2027-03-01');
  await page.setViewportSize({ width: 320, height: 1100 });
  await signIn(page, owner);
  const figure = button(page, /^Collected/).getByText('₹45,67,891');
  await expect(figure).toBeVisible();
  expect(await figure.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  await checkScreen(page, 'home-large', { allSizes: true });
});

test('the figures follow midnight, and a payment made while the app was away', async ({
  page,
  owner,
  demo,
}) => {
  const student = await owner.addStudent((await owner.addPlan()).id);
  await demo.moveClock('2027-03-05 23:55');
  await page.clock.install();
  await signIn(page, owner);
  await expect(button(page, /^Pending, ₹1,500/)).toBeVisible();

  await demo.moveClock('2027-03-06 00:01');
  await page.clock.fastForward('06:00');
  await expect(button(page, /^Overdue, ₹1,600/)).toBeVisible();

  await owner.pay(student.id, 160_000, '2027-03-06');
  await page.locator('body').dispatchEvent('visibilitychange');
  await expect(button(page, /^Collected, ₹1,600/)).toBeVisible();
  await expect(button(page, /^Overdue, ₹0/)).toBeVisible();
});
