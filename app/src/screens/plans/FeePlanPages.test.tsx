import { screen, waitFor } from '@testing-library/react-native';
import { page, refusal } from '../../testing/fakeServer';
import { press, type } from '../../testing/gestures';
import { renderScreen } from '../../testing/renderScreen';
import { FeePlanDetailPage } from './FeePlanDetailPage';
import { FeePlanFormPage } from './FeePlanFormPage';
import { FeePlansPage } from './FeePlansPage';
import { PlanStudentsPage } from './PlanStudentsPage';

const plan = {
  id: 'maths',
  name: 'Maths',
  amount: 150_000,
  baseAmount: 150_000,
  prices: [],
  frequency: 'monthly',
  customMonths: null,
  dueDay: 22,
  lateFee: 0,
  graceDays: 0,
  breakMonths: [],
  instalments: [],
  reminderOffsets: [3],
  followUpOffsets: [],
  retired: false,
  studentCount: 2,
  income: 280_000,
  used: true,
  billed: true,
};
const impact = {
  students: 2,
  dues: 2,
  difference: 60_000,
  nextBefore: 280_000,
  nextAfter: 340_000,
};

const open = (Screen, params = undefined, routes = {}, rest = {}) =>
  renderScreen(Screen, {
    params,
    routes: {
      'GET I': { reminderHour: 9, timeZone: 'Asia/Kolkata' },
      'GET I/batches': page([]),
      'GET I/fee-plans': page([
        plan,
        { ...plan, id: 'old', name: 'Old', dueDay: 11, studentCount: 0 },
      ]),
      'GET I/fee-plans/:id': plan,
      'POST I/fee-plans': plan,
      ...routes,
    },
    ...rest,
  });

async function fillIn(amount) {
  await type('Plan name', 'Maths');
  await type('Amount', amount);
  await type('Due day', '5');
}

it('lists terms in words and income, with no add button for staff', async () => {
  await open(FeePlansPage, undefined, {}, { permissions: ['payments'] });
  expect(await screen.findByText('₹1,500 every month, due on the 22nd')).toBeOnTheScreen();
  expect(screen.getByText('₹2,800 a month')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New fee plan' })).toBeNull();
});

it('makes a monthly plan from three fields, showing its dues and reminders first', async () => {
  const { sent } = await open(FeePlanFormPage);
  await fillIn('1,500');
  expect(await screen.findByText('Reminders: 2 Apr, 5 Apr, 8 Apr, 15 Apr')).toBeOnTheScreen();
  await press('Save plan');
  await waitFor(() => expect(sent('POST I/fee-plans')).toHaveLength(1));
  expect(sent('POST I/fee-plans')[0].body).toMatchObject({
    amount: 150_000,
    frequency: 'monthly',
    reminderOffsets: [3, 0],
    followUpOffsets: [3, 10],
  });
});

it('splits equally, and refuses typed instalments that do not add up', async () => {
  const { sent } = await open(FeePlanFormPage);
  await fillIn('1000');
  await press('One-time', 'radio');
  await press('3', 'radio');
  expect(await screen.findByText('₹333.34')).toBeOnTheScreen();
  await press('Type each', 'tab');
  await type('Instalment 1', '300');
  await press('Save plan');
  expect(await screen.findByText(/add up to 966.66, but the amount is 1,000/)).toBeOnTheScreen();
  expect(sent('POST I/fee-plans')).toEqual([]);
});

it('duplicates a plan under a new id', async () => {
  const { sent } = await open(FeePlanFormPage, { copyOf: 'maths' });
  await press('Save plan');
  await waitFor(() => expect(sent('POST I/fee-plans')).toHaveLength(1));
  const [{ body }] = sent('POST I/fee-plans');
  expect(body).toMatchObject({ name: 'Maths (copy)', dueDay: 22 });
  expect(body.id).not.toBe('maths');
});

it('previews a new price, and keeps it typed when the save fails', async () => {
  await open(
    FeePlanDetailPage,
    { planId: 'maths' },
    {
      'POST I/fee-plans/:id/prices/preview': impact,
      'POST I/fee-plans/:id/prices': refusal(500, 'Not saved.'),
    },
  );
  await press(/^Change price/);
  await type('New price', '1800');
  expect(await screen.findByText('+₹600')).toBeOnTheScreen();
  await press('Save new price');
  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1800')).toBeOnTheScreen();
});

it('moves everyone only when that is asked for', async () => {
  const route = 'POST I/fee-plans/:id/students';
  const { sent } = await open(
    PlanStudentsPage,
    { planId: 'maths' },
    { [route]: impact, [`${route}/preview`]: impact },
  );
  await press(/^Move them from/);
  await press(/^Old/, 'radio');
  await press('Move to this plan');
  expect(await screen.findByText('Choose a batch or some students.')).toBeOnTheScreen();
  expect(sent(route)).toEqual([]);
  await press('Everyone', 'tab');
  await screen.findByText('+₹600');
  await press('Move to this plan');
  await waitFor(() => expect(sent(route)).toHaveLength(1));
  expect(sent(route)[0].body).toMatchObject({ fromPlanId: 'old', fromMonth: '2027-04' });
});
