import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, renderScreen } from '../../testing/renderScreen';
import { RecordPaymentPage } from './RecordPaymentPage';

const SAVE = 'PUT I/payments/:id';

const march = {
  id: 'march',
  seq: 1,
  periodLabel: 'March 2027',
  amount: 150_000,
  dueDate: '2027-03-05',
  payBy: '2027-03-05',
  lateFee: 10_000,
  graceDays: 0,
  riseOn: null,
  waivedOn: null,
  waivedSeq: null,
  lateFeeWaivedOn: null,
  withdrawnOn: null,
};

/** On 8 March, when March is overdue with its late fee. */
async function open({ permissions = undefined, answer = {} } = {}) {
  const ledger = { studentName: 'Asha Rao', lastMethod: 'upi', lastSeq: 1, dues: [march] };
  const server = await renderScreen(RecordPaymentPage, {
    permissions,
    now: '2027-03-08T04:30:00.000Z',
    params: { studentId: 'student-1' },
    routes: {
      'GET I/students/:id/payer-ledger': { ...ledger, payments: [], refunds: [] },
      [SAVE]: answer,
    },
  });
  return { ...server, amount: await screen.findByLabelText('Amount') };
}

const save = () => fireEvent.press(screen.getByRole('button', { name: /^Save payment/ }));

it('comes filled with what is owed and the last method, and leads to the receipt', async () => {
  const { sent, moves } = await open();
  save();
  await waitFor(() => expect(moves).toEqual([['Receipt', { paymentId: expect.any(String) }]]));
  expect(sent(SAVE).map(({ body }) => body)).toEqual([
    { studentId: 'student-1', amount: 160_000, paidOn: '2027-03-08', method: 'upi', reference: '' },
  ]);
});

it('offers staff no waiver', async () => {
  const { amount } = await open({ permissions: ['payments'] });
  fireEvent.changeText(amount, '1500');
  expect(await screen.findByText('₹100 left')).toBeOnTheScreen();
  expect(screen.queryByText(/Waive/)).toBeNull();
});

it('drops a chosen waiver when the amount no longer calls for it', async () => {
  const { amount, sent } = await open();
  fireEvent.changeText(amount, '1500');
  fireEvent.press(await screen.findByRole('switch', { name: /Waive the ₹100 late fee/ }));
  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  fireEvent.changeText(amount, '900');
  save();
  await screen.findByText('₹900 recorded for Asha Rao');
  expect(sent(SAVE)[0].body).not.toHaveProperty('waiveLateFees');
});

it('stays filled when the server refuses', async () => {
  const { amount, moves } = await open({ answer: refusal(422, 'No', { paidOn: 'Not that day.' }) });
  fireEvent.changeText(amount, '1,250.50');
  save();
  expect(await screen.findByText('Not that day.')).toBeOnTheScreen();
  expect(amount).toHaveDisplayValue('1,250.50');
  expect(moves).toEqual([]);
});
