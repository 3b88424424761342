import { newStudent } from '@fees/core/api/students';
import { fireEvent, screen } from '@testing-library/react-native';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { page, renderScreen } from '../../testing/renderScreen';
import { FeeTermsFields } from './FeeTermsFields';

const outline = {
  id: 'plan-1',
  name: 'Maths',
  frequency: 'monthly',
  customMonths: null,
  dueDay: 5,
  retired: false,
};
const plan = {
  ...outline,
  amount: 150_000,
  baseAmount: 150_000,
  prices: [],
  lateFee: 10_000,
  graceDays: 0,
  breakMonths: [],
  instalments: [],
  reminderOffsets: [3],
  followUpOffsets: [],
};

function open(startDate, permissions?) {
  function Form() {
    const form = useSchemaForm({
      schema: newStudent,
      defaultValues: { feePlanId: plan.id, startDate },
      onSubmit: jest.fn(),
    });
    return <FeeTermsFields form={form} />;
  }
  return renderScreen(Form, {
    permissions,
    now: '2027-03-20T04:30:00.000Z',
    routes: { 'GET I/fee-plans': page([permissions ? outline : plan]) },
  });
}

it('previews a mid-month joiner: pro rata, then skipped', async () => {
  await open('2027-03-20');
  fireEvent.press(await screen.findByRole('radio', { name: 'Pro rata' }));
  expect(await screen.findByText('₹581')).toBeOnTheScreen();
  expect(screen.getByText('Pay by 27 Mar 2027')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Skip' }));
  expect(await screen.findByText('Nothing is billed yet.')).toBeOnTheScreen();
  expect(screen.getByText('Then ₹1,500 for April 2027, due 5 Apr 2027.')).toBeOnTheScreen();
});

it('says what an old start date leaves out, and back-bills only when asked', async () => {
  await open('2026-06-01');
  expect(
    await screen.findByText('Not billed: 9 earlier dues, June 2026 to February 2027 (₹13,500).'),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Bill from June 2026' }));
  expect(await screen.findByText('₹15,000')).toBeOnTheScreen();
  expect(screen.queryByText(/Not billed/)).toBeNull();
});

it('shows staff without payments the plan by name, and no amount', async () => {
  await open('2027-03-20', ['students']);
  expect(await screen.findByRole('button', { name: 'Fee plan: Maths' })).toBeOnTheScreen();
  expect(screen.queryByText(/₹|Discount|When you save/)).toBeNull();
});
