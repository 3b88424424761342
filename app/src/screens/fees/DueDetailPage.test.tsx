import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { sampleDue } from '../../testing/sampleFees';
import { DueDetailPage } from './DueDetailPage';

const WAIVE = 'POST I/dues/:id/waive';

const open = (fields = {}, permissions?) =>
  renderScreen(DueDetailPage, {
    params: { dueId: sampleDue.id },
    permissions,
    routes: { 'GET I/dues/:id': { ...sampleDue, ...fields }, [WAIVE]: sampleDue },
  });

it('explains the amount, and opens the receipt of a payment', async () => {
  const { moves } = await open({
    discount: 20_000,
    discountReason: 'Sibling',
    amount: 130_000,
    paidAmount: 50_000,
    unsettled: 80_000,
    payments: [
      { id: 'payment-1', paidOn: '2027-03-01', method: 'upi', amount: 90_000, share: 50_000 },
    ],
  });
  for (const text of ['Sibling', '-₹200', '-₹500'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /UPI · part of ₹900/ }));
  expect(moves).toEqual([['Receipt', { paymentId: 'payment-1' }]]);
});

it('asks before it waives', async () => {
  const { sent } = await open();
  fireEvent.press(await screen.findByRole('button', { name: /Waive what is left/ }));
  await screen.findByText('Waive ₹1,500?');
  expect(sent(WAIVE)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Waive' }));
  await waitFor(() => expect(sent(WAIVE)).toMatchObject([{ body: { lateFeeOnly: false } }]));
});

it('lets staff look, but not waive or lower', async () => {
  await open({}, ['payments']);
  await screen.findByText('Left to pay');
  expect(screen.queryByText(/Waive|Lower/)).toBeNull();
});
