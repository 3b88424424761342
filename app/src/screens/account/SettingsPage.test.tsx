import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../testing/gestures';
import { renderScreen, sampleMe } from '../../testing/renderScreen';
import { SettingsPage } from './SettingsPage';

function open(fields = {}) {
  const institute = {
    ...sampleMe().memberships[0].institute,
    senderName: 'Sample',
    reminderChannel: 'sms',
    reminderHour: 0,
    planTier: 'standard',
    studentLimit: 300,
    activeStudents: 80,
    canChooseTier: true,
    deletion: null,
    ...fields,
  };
  const become = (change) => Object.assign(institute, change);
  return renderScreen(SettingsPage, {
    routes: {
      'GET I': () => ({ ...institute }),
      'PATCH I': ({ body }) => become(body),
      'POST I/deletion': () => become({ deletion: { deletesAt: '2027-03-08T04:30:00.000Z' } }),
      'DELETE I/deletion': () => become({ deletion: null }),
    },
  });
}

test('a plan that is too small is chosen only after a warning', async () => {
  const { sent } = await open();
  expect(await screen.findByText('80 of 300 active students')).toBeVisible();
  expect(screen.getByText('12:00 AM')).toBeVisible();
  await press('Change plan');
  await press('Free', 'radio');
  await screen.findByText(/Up to 50 active students, and you have 80/);
  expect(sent('PATCH I')).toEqual([]);
  await press('Change plan');
  expect(await screen.findByText('Free plan')).toBeVisible();
});

test('where the operator sets the plan, the button leads to Help', async () => {
  const { moves } = await open({ canChooseTier: false });
  await press('Ask for another plan');
  expect(moves).toEqual([['Help', undefined]]);
});

test('a deletion shows as pending until it is cancelled', async () => {
  const { sent } = await open();
  await press(/^Delete my data/);
  await type('Type the institute’s name', 'Sample Classes');
  await press('Delete my data');
  expect(await screen.findByText(/deleted on 8 Mar 2027, 10:00 AM/)).toBeVisible();
  expect(sent('POST I/deletion')[0].body).toEqual({ name: 'Sample Classes' });
  await press('Cancel deletion');
  await waitFor(() => expect(screen.queryByText('Deletion pending')).toBeNull());
});
