import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../testing/gestures';
import { page, renderScreen } from '../../testing/renderScreen';
import { TeamPage } from './TeamPage';

const teacher = {
  id: 'member-2',
  name: 'Sample Teacher',
  inviteContact: 'teacher@example.com',
  status: 'active',
  permissions: ['attendance'],
};

test('an email invite needs a connection, and then shows its code', async () => {
  const { sent } = await renderScreen(TeamPage, {
    routes: { 'GET I/team': page([]), 'POST I/invites': { ...teacher, code: '12345678' } },
  });
  await screen.findByText('No staff yet');
  await press('Invite staff');
  await type('Mobile number or email', 'teacher@example.com');
  await press('Payments', 'switch');
  act(() => onlineManager.setOnline(false));
  await press('Create invite');
  expect(await screen.findByText(/^Needs a connection/)).toBeVisible();

  act(() => onlineManager.setOnline(true));
  await press('Create invite');
  expect(await screen.findByText('1234 5678')).toBeVisible();
  expect(sent('POST I/invites').map(({ body }) => body)).toEqual([
    { contact: 'teacher@example.com', permissions: ['payments', 'attendance'] },
  ]);
});

test('revoking asks first', async () => {
  const { sent } = await renderScreen(TeamPage, {
    routes: { 'GET I/team': page([teacher]), 'DELETE I/team/:id': {} },
  });
  await press(/^Sample Teacher/);
  await press('Revoke access');
  await screen.findByText('Revoke the access of Sample Teacher?');
  expect(sent('DELETE I/team/member-2')).toEqual([]);
  await press('Revoke access');
  await waitFor(() => expect(sent('DELETE I/team/member-2')).toHaveLength(1));
});
