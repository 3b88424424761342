// The signed-in screens, empty, full and failing, and their sheets. The other journeys test what they do.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../scripts/shell.js';
import { checkScreen, expect, signIn, test } from './support';
import { button, shown } from './support/controls';
import { serverFault } from './support/faults';
import { checkFit } from './support/fit';
import { addressOf, bareRecords, busyRecords } from './support/tour';

const STUDENT = '/students/:studentId';

const SCREENS = {
  home: '/',
  month: '/months/:month',
  dues: '/dues',
  collected: '/dues?filter=collected',
  due: '/dues/:dueId',
  reports: '/reports',
  students: '/students',
  'student-form': '/student-form',
  'student-edit': '/student-form?studentId=:studentId',
  student: STUDENT,
  'student-payments': `${STUDENT}?tab=payments`,
  'student-attendance': `${STUDENT}?tab=attendance`,
  'student-activity': `${STUDENT}?tab=activity`,
  import: '/import',
  batches: '/batches',
  'batch-form': '/batch-form',
  'batch-edit': '/batch-form?batchId=:batchId',
  batch: '/batches/:batchId',
  attendance: '/batches/:batchId/attendance',
  subjects: '/subjects',
  plans: '/fee-plans',
  'plan-form': '/fee-plan-form',
  'plan-edit': '/fee-plan-form?planId=:planId',
  plan: '/fee-plans/:planId',
  'plan-students': '/fee-plans/:planId/students',
  'pick-payer': '/pay',
  'record-payment': '/pay/:studentId',
  receipt: '/receipts/:paymentId',
  outbox: '/not-synced',
  'needs-you': '/reminders?view=needs',
  'ready-list': '/reminders?view=ready',
  'coming-up': '/reminders?view=upcoming',
  'reminder-log': '/reminders?view=log',
  'ready-to-send': '/ready-to-send',
  'reminder-settings': '/reminder-settings',
  wording: '/reminder-wording/:stage/:language',
  more: '/more',
  team: '/team',
  invites: '/invites',
  settings: '/settings',
  account: '/account',
  help: '/help',
  activity: '/activity',
  demo: '/demo',
};
const CHOICES = { month: '2027-04', stage: 'overdue', language: 'hi' };

/** These look the same whatever the institute holds, and need none of it to open. */
const SELF_CONTAINED = ['import', 'plan-form', 'outbox', 'more', 'invites', 'account', 'demo'];
/** These forms stay usable, and say beside a field that its choices did not load. */
const USABLE_WITHOUT_DATA = ['batch-form', 'plan-students'];

type Sheet = [name: string, path: string, taps: string[], submit?: string];
const MENU = 'More actions';
const FEE = 'Change Maths';

/** Each tap is how a button's name begins. */
const SHEETS: Record<string, Sheet[]> = {
  "a student's": [
    ['student-menu', STUDENT, [MENU]],
    ['new-fee', STUDENT, ['Add fee'], 'Save'],
    ['new-charge', STUDENT, ['Add charge'], 'Save'],
    ['opening-balance', '/students/:aheadId', ['Add opening balance'], 'Save'],
    ['fee-menu', STUDENT, [FEE]],
    ['fee-discount', STUDENT, [FEE, 'Discount and batch'], 'Save'],
    ['fee-pause', STUDENT, [FEE, 'Pause'], 'Save'],
    ['fee-resume', '/students/:aheadId', [FEE, 'Resume'], 'Save'],
    ['fee-end', STUDENT, [FEE, 'End fee'], 'Save'],
    ['fee-correction', STUDENT, [FEE, 'Correct a mistake']],
    ['fee-removal', STUDENT, [FEE, 'Remove fee']],
    ['promise', STUDENT, ['Promised to pay by']],
    ['channel', STUDENT, ['Send by']],
    ['note', SCREENS['student-activity'], ['Add a note'], 'Save'],
    ['lower-due', SCREENS.due, ['Lower the amount'], 'Save'],
    ['chosen-due', SCREENS['record-payment'], ['For a chosen due']],
    ['payment-date', SCREENS['record-payment'], ['Date']],
    ['correction', SCREENS.receipt, [MENU, 'Correct payment']],
    ['refund', '/students/:aheadId?tab=payments', ['Refund an advance']],
    ['student-form', '/student-form', [], 'Save student'],
    ['new-plan', '/student-form', ['Fee plan', 'New fee plan'], 'Save plan'],
  ],
  "the institute's": [
    ['batch-menu', SCREENS.batch, [MENU]],
    ['batch-assign', SCREENS.batch, ['Assign students']],
    ['batch-charge', SCREENS.batch, [MENU, 'Charge the batch'], 'Add charge'],
    ['batch-plan', SCREENS.batch, [MENU, 'Put on a fee plan']],
    ['batch-form', '/batch-form', [], 'Save batch'],
    ['attendance-date', SCREENS.attendance, ['Date']],
    ['subject', '/subjects', ['Add subject'], 'Save'],
    ['price', SCREENS.plan, ['Change price'], 'Save new price'],
    ['month-choice', SCREENS['plan-students'], ['From']],
    ['paste', '/import', ['Paste rows'], 'Check the rows'],
    ['batch-filter', '/students', ['All batches']],
    ['dues-order', '/dues', ['By date']],
    ['send-now', '/dues', ['Send reminder now'], 'Remind'],
    ['upi', '/reminder-settings', ['UPI id'], 'Save'],
    ['test-text', SCREENS.wording, ['Send me a test'], 'Send test'],
    ['invite', '/team', ['Invite staff'], 'Create invite'],
    ['teammate', '/team', ['a.teacher']],
    ['tiers', '/settings', ['Change plan']],
    ['sender-name', '/settings', ['Sender name'], 'Save'],
    ['time-zone', '/settings', ['Time zone']],
    ['deletion', '/settings', ['Delete my data'], 'Delete'],
    ['password', '/account', ['Change password'], 'Save'],
    ['feedback', '/help', ['Write to us'], 'Send'],
  ],
};

const refusal = serverFault(400, 'The server could not do that. Try again in a moment.');
const starting = (page: Page, start: string) => button(page, new RegExp(`^${start}`));

async function check(page: Page, name: string, { fails = false } = {}) {
  await expect(page.getByRole('heading').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await expect.soft(shown(page, 'Could not load this'), name).toBeVisible({ visible: fails });
  await checkScreen(page, name, { allSizes: true });
  await checkFit(page, name);
}

const screens = Object.entries(SCREENS);
const withData = screens.filter(([name]) => !SELF_CONTAINED.includes(name));

test.describe.configure({ timeout: 600_000 });

test('the tour covers every screen of the navigator', () => {
  const folder = join(ROOT, 'app/src/navigation/areas');
  const source = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  const paths = [...source.join().matchAll(/path: '(.*?)'/g)].map(([, path]) => `/${path}`);
  expect(new Set(screens.map(([, path]) => path.split('?')[0]))).toEqual(new Set(paths));
});

test('every screen, empty', async ({ page, owner }) => {
  async function visit(ids: Record<string, string>, wanted: (path: string) => boolean) {
    for (const [name, path] of withData.filter(([, path]) => wanted(path))) {
      await signIn(page, owner, addressOf(path, { ...CHOICES, ...ids }));
      await check(page, `empty/${name}`);
    }
  }
  await visit({}, (path) => !path.includes('Id'));
  await visit(await bareRecords(owner), (path) => /:(student|batch|plan)Id/.test(path));
});

test('every screen, full', async ({ page, owner, demo }) => {
  const ids = { ...CHOICES, ...(await busyRecords(owner, demo)) };
  for (const [name, path] of screens) {
    await signIn(page, owner, addressOf(path, ids));
    await check(page, `full/${name}`);
  }
});

test('every screen, failing, and never with a sum', async ({ page, owner }) => {
  const { studentId } = await bareRecords(owner);
  await page.route(/\/api\/(institutes\/|feedback)/, (route) => route.fulfill(refusal));
  // One student does load, so that each of the tabs can fail by itself.
  await page.route(`**/api/**/students/${studentId}`, (route) => route.continue());
  for (const [name, path] of withData) {
    const ids = path.includes('?tab=') ? { studentId: studentId! } : CHOICES;
    await signIn(page, owner, addressOf(path, ids));
    await check(page, `failing/${name}`, { fails: !USABLE_WITHOUT_DATA.includes(name) });
    await expect(page.getByText(/₹\d/)).toHaveCount(0);
  }
});

for (const [whose, sheets] of Object.entries(SHEETS)) {
  test(`${whose} sheets, open and refused`, async ({ page, owner, demo }) => {
    const ids = { ...CHOICES, ...(await busyRecords(owner, demo)) };
    for (const [name, path, taps, submit] of sheets) {
      await signIn(page, owner, addressOf(path, ids));
      for (const start of taps) await starting(page, start).click();
      if (taps.length > 0) {
        await expect(page.getByRole('dialog').last()).toBeVisible();
        await check(page, `sheets/${name}`);
      }
      if (!submit) continue;
      await expect(starting(page, submit)).toBeVisible();
      await page.route('**/api/**', (route) => route.fulfill(refusal));
      await starting(page, submit).click();
      await expect.soft(page.getByRole('alert').first(), name).toBeVisible();
      await checkScreen(page, `refused/${name}`, { allSizes: true });
      await page.unrouteAll();
    }
  });
}
