import { screen } from '@testing-library/react-native';
import { store } from '../../redux/store';
import { press, type } from '../../testing/gestures';
import { refusal, renderScreen, sampleMe } from '../../testing/renderScreen';
import { AcceptInvitePage } from './AcceptInvitePage';

test('an email invite is accepted with its code, and opens that institute', async () => {
  const invite = {
    id: 'invite-1',
    instituteId: 'lotus',
    instituteName: 'Lotus Academy',
    permissions: ['attendance'],
    needsCode: true,
  };
  await renderScreen(AcceptInvitePage, {
    me: { ...sampleMe(), memberships: [], invites: [invite] },
    routes: {
      'POST /api/invites/invite-1/accept': ({ body }) =>
        body.code === '1234 5678' ? {} : refusal(422, 'No', { code: 'That code is wrong.' }),
    },
  });
  expect(screen.getByText('Mark attendance')).toBeVisible();
  await press('Accept');
  await screen.findByText('That code is wrong.');
  await type('Invite code', '1234 5678');
  await press('Accept');
  await screen.findByText('You joined Lotus Academy');
  expect(store.getState().session.instituteId).toBe('lotus');
});
