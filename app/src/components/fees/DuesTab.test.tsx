import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { page, refusal, renderScreen } from '../../testing/renderScreen';
import { sampleDue, sampleFee } from '../../testing/sampleFees';
import { DuesTab } from './DuesTab';

const student = { id: 'student-1', name: 'Asha Rao', status: 'active' };

const open = ({
  dues = [sampleDue],
  fee = {},
  cover = {},
  status = 'active',
  permissions,
  routes,
} = {}) =>
  renderScreen(() => <DuesTab student={{ ...student, status }} />, {
    permissions,
    routes: {
      'GET I/students/:id/dues': page(dues),
      'GET I/students/:id/fees': {
        ...page([{ ...sampleFee, ...fee }]),
        paidThrough: null,
        nextToPay: null,
        ...cover,
      },
      ...routes,
    },
  });

it('leads with what is owed now, leaving upcoming dues out', async () => {
  const { moves } = await open({
    dues: [
      sampleDue,
      { ...sampleDue, id: 'books', unsettled: 35_000 },
      { ...sampleDue, id: 'april', upcoming: true },
    ],
  });
  expect(await screen.findByText('₹1,850')).toBeOnTheScreen();
  await press('Record payment');
  expect(moves).toEqual([['RecordPayment', { studentId: student.id }]]);
});

it('says how far an advance reaches, and shows the credit', async () => {
  await open({
    dues: [{ ...sampleDue, kind: 'credit', amount: -450_000, unsettled: 0 }],
    cover: { paidThrough: '2027-06' },
  });
  expect(await screen.findByText('Paid through June')).toBeOnTheScreen();
  expect(screen.getByText('₹4,500')).toBeOnTheScreen();
});

it('keeps a refused charge filled in, and retries it under the same id', async () => {
  const route = 'POST I/students/:id/charges';
  const { sent } = await open({ routes: { [route]: () => refusal(409, 'Not just now.') } });
  await press('Add charge');
  fireEvent.changeText(screen.getByLabelText('What for'), 'Books');
  fireEvent.changeText(screen.getByLabelText('Amount'), '₹1,350');
  await press('Save');
  await screen.findByText('Not just now.');
  await press('Save');
  await waitFor(() => expect(sent(route)).toHaveLength(2));
  expect(sent(route)[0].body).toMatchObject({ label: 'Books', amount: 135_000 });
  expect(sent(route)[1].body).toEqual(sent(route)[0].body);
});

it('offers no pause for a one-time fee, and no removal to staff', async () => {
  await open({ fee: { periodMonths: null }, permissions: ['students', 'payments'] });
  await press('Change Maths');
  expect(await screen.findByText('End fee')).toBeOnTheScreen();
  expect(screen.queryByText('Pause')).toBeNull();
  expect(screen.queryByText('Remove fee')).toBeNull();
});

it('offers an archived student no new fee or charge', async () => {
  await open({ status: 'archived' });
  await screen.findByText('Owed now');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
