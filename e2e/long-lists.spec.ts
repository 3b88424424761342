import { expect, signIn, test } from './support';
import { button, radio, shown, tab } from './support/controls';

const STUDENTS = 260;
const nameOf = (index: number) => `Student ${String(index).padStart(3, '0')}`;
const rowOf = (page, index: number) => button(page, new RegExp(`^${nameOf(index)},`));

async function scrollTo(page, row, pixels: number) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, pixels);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });
}

let payElsewhere: (index: number) => Promise<unknown>;

test.beforeEach(async ({ page, demo }) => {
  const owner = await demo.createOwner({ planTier: 'pro' });
  const plan = await owner.addPlan();
  const ids = [];
  for (let index = 0; index < STUDENTS; index++) {
    const fields = { name: nameOf(index), payerPhone: `+91${9800000000 + index}` };
    ids.push((await owner.addStudent(plan.id, fields)).id);
  }
  payElsewhere = (index) => owner.pay(ids[index], 150_000, '2027-03-01');
  await signIn(page, owner, '/students');
});

test('a payment deep in a list keeps the place, and rows are right wherever one scrolls', async ({
  page,
}) => {
  await scrollTo(page, rowOf(page, 225), 400);
  await rowOf(page, 225).click();
  await button(page, /^Record payment/).click();
  await payElsewhere(110);
  await button(page, /^Save payment of/).click();
  await expect(page.getByRole('heading', { name: /^Receipt \d/ })).toBeVisible();
  await button(page, 'Back').click();

  const pagesRead = [];
  page.on(
    'request',
    (request) => /\/students(\?|$)/.test(request.url()) && pagesRead.push(request),
  );
  await button(page, 'Back').click();
  await expect(rowOf(page, 225)).toHaveAccessibleName(/Paid up$/);
  await expect(rowOf(page, 225)).toBeInViewport();
  expect(pagesRead.length).toBeLessThanOrEqual(4);

  await scrollTo(page, rowOf(page, 110), -400);
  await expect(rowOf(page, 110)).toHaveAccessibleName(/Paid up$/);

  await page.getByRole('searchbox').fill('student 0');
  await expect(rowOf(page, 0)).toBeInViewport();
});

test('after a search that finds nobody, the list comes back with all its pages', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('student 0z');
  await expect(shown(page, 'No student matches')).toBeVisible();
  await page.getByRole('searchbox').press('Backspace');
  await expect(rowOf(page, 0)).toBeInViewport();
  await scrollTo(page, rowOf(page, 99), 400);
});

test('a payment brings only part of the roster, and the whole is right offline', async ({
  page,
}) => {
  await rowOf(page, 2).click();
  await button(page, /^Record payment/).click();
  const save = button(page, /^Save payment of/);
  await expect(save).toBeVisible();
  const roster = page.waitForResponse(
    async (answer) => answer.url().includes('/roster?') && (await answer.json()).items.length > 0,
  );
  await save.click();
  expect((await (await roster).json()).items.length).toBeLessThan(STUDENTS / 2);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();

  await button(page, /^Record payment, Cash/).waitFor();
  await page.context().setOffline(true);
  await button(page, /^Record payment, Cash/).click();
  await expect(rowOf(page, 2)).toHaveAccessibleName(/Nothing owed$/);
  await page.getByRole('searchbox').last().fill('259');
  await expect(rowOf(page, 259)).toHaveAccessibleName(/₹1,500/);
});

test('a search in Dues narrows the rows and their total, until a card opens its own list', async ({
  page,
}) => {
  await tab(page, 'Dues').click();
  await expect(shown(page, '₹3,90,000')).toBeVisible();
  await page
    .getByRole('searchbox')
    .filter({ visible: true })
    .pressSequentially('student 259', { delay: 50 });
  await expect(page.getByRole('heading', { name: /^₹1,500, / })).toBeVisible();
  await expect(rowOf(page, 259)).toBeVisible();
  await radio(page, 'All dues').click();
  await expect(page.getByRole('heading', { name: /^₹1,500, All/ })).toBeVisible();

  await tab(page, 'Home').click();
  await tab(page, 'Dues').click();
  await expect(page.getByRole('heading', { name: /^₹1,500, All/ })).toBeVisible();
  await tab(page, 'Home').click();
  await button(page, /^Pending, ₹3,90,000/).click();
  await expect(page.getByRole('heading', { name: /^₹3,90,000, Pending/ })).toBeVisible();
  await expect(page.getByRole('searchbox').filter({ visible: true })).toBeEmpty();

  await page.getByRole('searchbox').filter({ visible: true }).fill('nobody');
  await button(page, 'Clear filters').click();
  await expect(shown(page, '₹3,90,000')).toBeVisible();
});
