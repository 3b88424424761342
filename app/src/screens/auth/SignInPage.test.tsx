import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { store } from '../../redux/store';
import { press, type } from '../../testing/gestures';
import { refusal, renderInApp } from '../../testing/renderScreen';
import { SignInPage } from './SignInPage';

const open = (codeDelivery, routes = {}) =>
  renderInApp(<SignInPage />, {
    token: null,
    routes: {
      'GET /api/server': { demo: codeDelivery === 'demo', codeDelivery, signUpOpen: true },
      ...routes,
    },
  });
const signedInWith = (token) => waitFor(() => expect(store.getState().session.token).toBe(token));

test('signs in by phone after a wrong code', async () => {
  const { sent } = await open('gateway', {
    'POST /api/auth/code': {},
    'POST /api/auth/verify': ({ body }) =>
      body.code === '481516' ? { token: 'by-phone' } : refusal(401, 'That code is wrong.'),
  });
  await type('Mobile number', '98765 43210');
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  expect(await screen.findByText('That code is wrong.')).toBeVisible();
  expect(screen.queryByText(/123456/)).toBeNull();

  await type('Code', '481516');
  await press('Sign in');
  await signedInWith('by-phone');
  expect(sent('POST /api/auth/verify')[1].body).toEqual({ phone: '98765 43210', code: '481516' });
});

test('leads with email where no texts are sent, and keeps it when switching to register', async () => {
  const { sent } = await open('console', { 'POST /api/auth/register': { token: 'new' } });
  await screen.findByLabelText('Password');
  fireEvent.changeText(screen.getByPlaceholderText('name@example.com'), ' Owner@Example.com ');
  await type('Password', 'short');
  await press('New here? Create an account');
  await press('Create account');
  expect(await screen.findByText('Enter your name.')).toBeVisible();
  expect(screen.getByText('Use at least 8 characters.')).toBeVisible();

  await type('Your name', 'Sample Owner');
  await type('Password', 'long enough');
  await press('Create account');
  await signedInWith('new');
  expect(sent('POST /api/auth/register').map(({ body }) => body.email)).toEqual([
    'owner@example.com',
  ]);
});

test('opens the sample institute in the demo', async () => {
  await open('demo', { 'POST /api/demo/sample-session': { token: 'sample' } });
  expect(await screen.findByText(/the code is 123456/)).toBeVisible();
  await press('Open the sample institute');
  await signedInWith('sample');
});

test('invited staff can still register where sign-up is closed', async () => {
  await open('console', { 'GET /api/server': { codeDelivery: 'console', signUpOpen: false } });
  await press('Invited? Create an account');
  expect(await screen.findByLabelText('Your name')).toBeVisible();
});
