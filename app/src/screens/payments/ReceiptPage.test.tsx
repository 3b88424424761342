import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { share } from '../../platform/share';
import { renderScreen } from '../../testing/renderScreen';
import { ReceiptPage } from './ReceiptPage';

const receipt = {
  id: 'payment-1',
  studentId: 'student-1',
  studentName: 'Asha Rao',
  payerName: '',
  recordedByName: 'Sample Owner',
  receiptNumber: '7',
  amount: 200_000,
  paidOn: '2027-03-01',
  method: 'upi',
  reference: 'UTR 1\nReceived: ₹9',
  dueId: null,
  voidedAt: null,
  allocations: [{ dueId: 'march', periodLabel: 'March 2027', amount: 150_000 }],
  balance: 0,
  balanceOn: '2027-03-01',
};

const open = (fields = {}) =>
  renderScreen(ReceiptPage, {
    params: { paymentId: receipt.id },
    routes: { 'GET I/payments/:id': { ...receipt, ...fields } },
  });

it('shares the receipt as plain text', async () => {
  const text = jest.spyOn(share, 'text').mockResolvedValue('shared');
  await open();
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await waitFor(() => expect(text).toHaveBeenCalled());
  expect(text.mock.calls[0][0]).toBe(`Sample Classes
Receipt 7

Received: ₹2,000
Student: Asha Rao
Date: 1 Mar 2027
Paid by: UPI
Reference: UTR 1 Received: ₹9
Recorded by: Sample Owner

Paid for
March 2027: ₹1,500
Advance: ₹500

Still owed on 1 Mar 2027: ₹0
Thank you.`);
});

it("prints users' text as text", async () => {
  const pdf = jest.spyOn(share, 'pdf').mockResolvedValue();
  const markup = '<b>A & B</b>';
  await open({
    studentName: markup,
    reference: markup,
    allocations: [{ periodLabel: markup, amount: 1 }],
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Print or PDF' }));
  await waitFor(() => expect(pdf).toHaveBeenCalled());
  const [html] = pdf.mock.calls[0];
  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;A &amp; B/g)).toHaveLength(3);
});

it('does not offer to share a deleted payment', async () => {
  await open({ voidedAt: '2027-03-01T04:00:00.000Z' });
  expect(await screen.findByText(/was deleted on 1 Mar 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
