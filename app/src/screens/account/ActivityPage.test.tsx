import { screen } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { page, renderScreen } from '../../testing/renderScreen';
import { ActivityPage } from './ActivityPage';

test('says who acted, and opens only a student who still exists', async () => {
  const base = { at: '2027-03-01T04:30:00.000Z', actorName: null, studentId: 'student-1' };
  const entries = [
    {
      ...base,
      id: '2',
      action: 'note.created',
      detail: 'Did well',
      actorId: 'gone',
      studentName: 'Asha Rao',
    },
    {
      ...base,
      id: '1',
      action: 'due.lateFee',
      detail: 'Added a late fee.',
      actorId: null,
      studentName: null,
    },
  ];
  const { moves } = await renderScreen(ActivityPage, {
    routes: { 'GET I/activity': page(entries) },
  });
  await press('Note on Asha Rao: Did well, A former team member · 1 Mar 2027, 10:00 AM');
  expect(moves).toEqual([['StudentDetail', { studentId: 'student-1' }]]);
  expect(screen.getByText('Automatic · 1 Mar 2027, 10:00 AM')).toBeVisible();
  expect(screen.queryByRole('button', { name: /late fee/ })).toBeNull();
});
