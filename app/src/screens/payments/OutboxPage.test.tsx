import { act, screen } from '@testing-library/react-native';
import { outboxRead } from '../../redux/outbox';
import { store } from '../../redux/store';
import { renderScreen } from '../../testing/renderScreen';
import { OutboxPage } from './OutboxPage';

const refused = {
  id: 'payment-1',
  userId: 'user-1',
  instituteId: 'institute-1',
  kind: 'payment',
  need: 'payments',
  title: 'Payment from Asha Rao',
  detail: '1 Mar 2027 · Cash',
  amount: 150_000,
  refusal: 'No more than ₹900.',
  holdUp: null,
};

async function show(entry, permissions?) {
  await renderScreen(OutboxPage, { permissions });
  await act(async () => store.dispatch(outboxRead([entry])));
}

it('shows a refused payment with its amount and reason', async () => {
  await show(refused, ['payments']);
  expect(screen.getByText('₹1,500')).toBeOnTheScreen();
  expect(screen.getByText('No more than ₹900.')).toBeOnTheScreen();
});

it('shows no amount to someone who has lost the payments permission', async () => {
  await show(refused, ['attendance']);
  expect(screen.getByText('Payment from Asha Rao')).toBeOnTheScreen();
  expect(screen.queryByText(/₹/)).toBeNull();
});

it("shows nothing of another account's", async () => {
  await show({ ...refused, userId: 'user-2' });
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
