import { screen } from '@testing-library/react-native';
import { store } from '../../redux/store';
import { press, type } from '../../testing/gestures';
import { refusal, renderScreen, sampleMe } from '../../testing/renderScreen';
import { AccountPage } from './AccountPage';

test('someone who signs in by phone adds an email and password', async () => {
  const me = sampleMe();
  Object.assign(me.user, { phone: '+919876543210', email: null, hasPassword: false });
  const { sent } = await renderScreen(AccountPage, { me, routes: { 'PUT /api/me/password': {} } });
  expect(screen.queryByText('Delete my account')).toBeNull();
  await press(/^Add email and password/);
  await type('Email', 'owner@example.com');
  await type('New password', 'long enough');
  await press('Save');
  await screen.findByText(/^Password saved/);
  expect(sent('PUT /api/me/password')[0].body).toEqual({
    email: 'owner@example.com',
    password: 'long enough',
  });
});

test.each([
  ['succeeds', {}, 'Your account is deleted', null],
  ['fails', refusal(503, 'The database is busy.'), 'The database is busy.', 'token'],
])(
  'deleting an account signs out only if it works: it %s',
  async (_name, answer, message, token) => {
    await renderScreen(AccountPage, { permissions: [], routes: { 'DELETE /api/me': answer } });
    await press('Delete my account');
    await press('Delete');
    await screen.findByText(message);
    expect(store.getState().session.token).toBe(token);
  },
);
