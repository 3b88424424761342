import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { page, renderScreen } from '../../testing/renderScreen';
import { AttendancePage } from './AttendancePage';

const pupil = (name) => ({ id: name, name, payerName: '', status: 'active', batchIds: ['b1'] });

test('the rest are marked present, and a mark already saved is not sent again', async () => {
  const { sent } = await renderScreen(AttendancePage, {
    params: { batchId: 'b1' },
    routes: {
      'GET I/batches': page([{ id: 'b1', name: 'Class 10' }]),
      'GET I/roster': page(['Asha', 'Ravi', 'Zoya'].map(pupil), {
        parts: [{ digest: 'all', size: 3 }],
      }),
      'GET I/batches/:id/attendance': { marks: [{ studentId: 'Zoya', mark: 'late' }] },
      'PUT I/batches/:id/attendance': ({ body }) => body,
    },
  });
  await screen.findByText(/1 late/);
  await press('Asha: Absent', 'radio');
  await press('Rest present');
  await press('Save attendance');
  await waitFor(() => expect(sent('PUT I/batches/:id/attendance')).toHaveLength(1));
  expect(sent('PUT I/batches/:id/attendance')[0].body.marks).toMatchObject([
    { studentId: 'Asha', mark: 'absent' },
    { studentId: 'Ravi', mark: 'present' },
  ]);
});
