import { checkScreen, expect, signIn, test } from './support';
import { button, radio, shown } from './support/controls';
import { checkFit, SMALL_PHONE } from './support/fit';

test.use({ viewport: SMALL_PHONE });

test('a sum of crores and paise stays whole', async ({ page, owner }) => {
  const plan = await owner.addPlan({ amount: 999_999_950 });
  const student = await owner.addStudent(plan.id, { openingBalance: 400_000_000 });
  for (const path of ['/', '/dues', '/students', `/students/${student.id}`]) {
    await signIn(page, owner, path);
    await expect(shown(page, '₹1,39,99,999.50')).toBeVisible();
    await checkFit(page, path);
  }
});

test('the filter that a card opens is brought into view', async ({ page, owner }) => {
  await owner.addStudent((await owner.addPlan()).id);
  await signIn(page, owner);
  for (const [card, filter] of [
    [/^Next 7 days/, 'Next 7 days'],
    [/^Still to collect/, 'To collect'],
    [/^Pending/, 'Pending'],
  ] as const) {
    await button(page, card).click();
    await expect(radio(page, filter)).toBeInViewport({ ratio: 1 });
    await page.getByRole('tab', { name: 'Home' }).click();
  }
});

test("Home's month arrows stay under the thumb", async ({ page, owner }) => {
  await signIn(page, owner);
  const arrow = button(page, 'Previous month');
  const place = await arrow.boundingBox();
  await arrow.click();
  await expect(shown(page, 'No fees are billed for February 2027.')).toBeVisible();
  expect(await arrow.boundingBox()).toEqual(place);
  await checkScreen(page, 'home-other-month');
  await button(page, 'Back to this month').click();
  await expect(shown(page, 'March 2027')).toBeVisible();
});
