import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { page } from '../../testing/fakeServer';
import { press, type } from '../../testing/gestures';
import { renderScreen } from '../../testing/renderScreen';
import { FormPage, TextField } from '../ui';
import { FeePlanPicker } from './FeePlanPicker';

const schema = z.object({ name: z.string(), planId: z.string() });

function Host() {
  const form = useSchemaForm({ schema, defaultValues: { name: '' }, onSubmit: () => undefined });
  return (
    <FormPage form={form} title="Student">
      <TextField form={form} name="name" label="Student name" />
      <FeePlanPicker form={form} name="planId" label="Fee plan" />
    </FormPage>
  );
}

it('creates a plan and picks it, keeping what was typed in the form', async () => {
  await renderScreen(Host, {
    routes: {
      'GET I': { reminderHour: 9, timeZone: 'Asia/Kolkata' },
      'GET I/fee-plans': page([]),
      'POST I/fee-plans': ({ body }) => body,
    },
  });
  await type('Student name', 'Asha');
  await press(/^Fee plan:/);
  await press('New fee plan');
  await type('Plan name', 'Maths');
  await type('Amount', '1500');
  await type('Due day', '5');
  await press('Save plan');
  expect(await screen.findByRole('button', { name: 'Fee plan: Maths' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Asha')).toBeOnTheScreen();
});
