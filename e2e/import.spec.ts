import { readFile } from 'node:fs/promises';
import { checkScreen, expect, signIn, test } from './support';
import { button, field, radio, shown, tab } from './support/controls';

const REGISTER = `Sample Classes fee register

S.No,Student Name,Father's Name,Mobile No,Batch,Monthly Fee,Joining Date,Old Dues
1,Asha Verma,Sunil Verma,98765 43210,Class 9 Maths,"₹1,500",09/01/2027,"2,400"
2,Asha Verma,Sunil Verma,98765 43210,Class 9 Science,"Rs. 1,200/-",09/01/2027,
3,आरव शर्मा,मीना शर्मा,12345,Class 9 Maths,1500,15 Jun 2026,
,Total,,,,4200,,2400`;

async function pick(page, opener, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (
    await chooser
  ).setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a register is corrected, imported and shows in the totals', async ({ page, owner }) => {
  await signIn(page, owner, '/import');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await checkScreen(page, 'import-empty', { allSizes: true });

  await pick(page, 'Choose a file', Buffer.from('Name,Fee\nJosé,900', 'latin1'));
  await expect(shown(page, /CSV UTF-8/)).toBeVisible();
  await checkScreen(page, 'import-unreadable', { allSizes: true });

  await pick(page, 'Choose another file', REGISTER.replace('15 Jun', '31 Jun'));
  await expect(shown(page, /no such date/)).toBeVisible();
  await expect(shown(page, /Line 6/)).toBeVisible();
  await expect(button(page, 'Import 2 students')).toBeDisabled();
  await checkScreen(page, 'import-problem', { allSizes: true });

  await pick(page, 'Choose another file', REGISTER);
  await expect(shown(page, '₹6,600')).toBeVisible();
  await expect(shown(page, /Class 9 Maths fee \(₹1,500\)/)).toBeVisible();
  await checkScreen(page, 'import-summary', { allSizes: true });
  await tab(page, 'Columns').click();
  await checkScreen(page, 'import-columns', { allSizes: true });
  await tab(page, 'Rows').click();
  await expect(shown(page, 'Extra fee')).toBeVisible();
  await checkScreen(page, 'import-rows', { allSizes: true });

  await button(page, 'Import 2 students').click();
  await expect(shown(page, '2 students imported')).toBeVisible();
  await checkScreen(page, 'import-done', { allSizes: true });
  await button(page, 'See the totals').click();
  await expect(button(page, /^Pending.*₹4,200/)).toBeVisible();
  await expect(button(page, /^Overdue.*₹2,400/)).toBeVisible();
});

test('pasted rows past the limit, with a column and the month chosen', async ({ page, owner }) => {
  const rows = Array.from({ length: 60 }, (_, n) => `Sample ${n}\t${9_100_000_000 + n}\t1000`);
  await signIn(page, owner, '/import');
  await button(page, 'Paste rows').click();
  await field(page, 'Rows').fill(['Who\tMobile\tFees', ...rows].join('\n'));
  await checkScreen(page, 'import-paste', { allSizes: true });
  await button(page, 'Check the rows').click();
  await expect(shown(page, /No column of students' names/)).toBeVisible();

  await tab(page, 'Columns').click();
  await button(page, /^Who/).click();
  await radio(page, 'Student name').click();
  await tab(page, 'Summary').click();
  await expect(button(page, 'Import 60 students')).toBeDisabled();
  await checkScreen(page, 'import-limit', { allSizes: true });
  await button(page, 'Switch to Standard').click();

  await button(page, /^First month to bill/).click();
  await page.getByLabel('February 2027').click();
  await expect(shown(page, '₹1,20,000')).toBeVisible();
  await button(page, 'Import 60 students').click();
  await expect(shown(page, '60 students imported')).toBeVisible();
  expect((await owner.list('/students')).map(({ balance }) => balance)).toEqual(
    rows.map(() => 200_000),
  );
});

test('the template downloads', async ({ page, owner }) => {
  await signIn(page, owner, '/import');
  const download = page.waitForEvent('download');
  await button(page, 'Get the template').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFFStudent Name,/);
});
