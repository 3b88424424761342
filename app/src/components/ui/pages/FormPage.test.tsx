import { amount, day, line, positiveAmount } from '@fees/core/api/common';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { AmountField, DateField, FormPage, TextField } from '..';
import { useInstituteMutation } from '../../../hooks/useInstituteData';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGo } from '../../../navigation/useGo';
import { refusal, renderScreen } from '../../../testing/renderScreen';

const charge = z.object({
  label: line('Enter a label.'),
  amount: positiveAmount,
  discount: amount.optional(),
  dueDate: day,
});

function ChargeForm() {
  const go = useGo();
  const save = useInstituteMutation((api, body) => api.post('/charges', body));
  const form = useSchemaForm({
    schema: charge,
    defaultValues: { label: 'Books', discount: 5000, dueDate: '2027-03-05' },
    onSubmit: async (values, id) => {
      await save.mutateAsync({ ...values, id });
      go.back();
    },
  });
  return (
    <FormPage title="Charge" form={form}>
      <TextField form={form} name="label" label="Label" />
      <AmountField form={form} name="amount" label="Amount" />
      <AmountField form={form} name="discount" label="Discount" optional />
      <DateField form={form} name="dueDate" label="Due date" />
    </FormPage>
  );
}

const open = (answer = {}) => renderScreen(ChargeForm, { routes: { 'POST I/charges': answer } });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a double tap sends one record, with amounts in minor units and blanks left out', async () => {
  const { sent, wentBack } = await open();
  type('Amount', '₹1,500.50');
  type('Discount', '');
  press('Due date: 5 Mar 2027');
  fireEvent.press(await screen.findByText('17'));
  press('Save');
  press('Save');
  await waitFor(() => expect(wentBack()).toBe(true));
  expect(sent('POST I/charges').map(({ body }) => body)).toEqual([
    { id: expect.any(String), label: 'Books', amount: 150050, dueDate: '2027-03-17' },
  ]);
});

test('an unreadable amount says why and stays as typed', async () => {
  const { sent } = await open();
  type('Amount', '15,00');
  press('Save');
  expect(await screen.findByText(/Check the commas/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15,00');
  expect(sent('POST I/charges')).toEqual([]);
});

test('refusals are shown, and each retry carries the same id', async () => {
  const answers = [
    refusal(422, 'Check the form.', {
      label: 'That label is taken.',
      studentId: 'The student has left.',
    }),
    refusal(500, 'The server failed.'),
  ];
  const { sent } = await open(() => answers.shift());
  type('Amount', '200');
  press('Save');
  expect(await screen.findByText('That label is taken.')).toBeVisible();
  expect(await screen.findByText('The student has left.')).toBeVisible();

  type('Label', 'Notes');
  press('Save');
  expect(await screen.findByText('The server failed.')).toBeVisible();
  const [first, second] = sent('POST I/charges');
  expect(second.body).toEqual({ ...first.body, label: 'Notes' });
});

test('saving offline fails at once', async () => {
  const { sent } = await open();
  act(() => onlineManager.setOnline(false));
  type('Amount', '200');
  press('Save');
  expect(await screen.findByText(/Needs a connection/)).toBeVisible();
  expect(sent('POST I/charges')).toEqual([]);
});

test('leaving with changes asks first', async () => {
  const { wentBack } = await open();
  type('Amount', '200');
  press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  await act(async () => undefined);
  expect(wentBack()).toBe(false);

  press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await waitFor(() => expect(wentBack()).toBe(true));
});
