import { afterEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS, addMs } from '@fees/core/calendar';
import { buildApp } from '../app';
import { connectGateway } from '../gateways/connect';
import { ROUTES } from '../routes';
import { Client } from '../testing/client';
import { useTestServer } from '../testing/server';
import { sessionNow } from './sessions';

const PHONE = '+919876543210';
const OWNER = { name: 'Sample Owner', email: 'owner@example.com', password: 'a sample password' };
const INSTITUTE = { name: 'Sample', senderName: 'Sample', timeZone: 'Asia/Kolkata' };

const server = useTestServer();
const auth = (action, body) => server.stranger.call('POST', `/api/auth/${action}`, body);
const statusOf = async (action, body) => (await auth(action, body)).status;
const askCode = (phone = PHONE) => statusOf('code', { phone });
const tryCode = (code, phone = PHONE) => statusOf('verify', { phone, code });
const rows = (table) => server.db.selectFrom(table).selectAll().execute();
const meStatus = async (client) => (await client.call('GET', '/api/me')).status;

async function inTurn(count, act) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await act(index));
  return results;
}

afterEach(() => vi.restoreAllMocks());

describe('codes', () => {
  test('outside the demo they are random, stored hashed, and 123456 is not special', async () => {
    const { config, log } = server.services;
    const app = await buildApp(
      { ...server.services, ...connectGateway(config, log), demo: false },
      ROUTES,
    );
    const real = new Client(app);
    const printed = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    await inTurn(5, () => real.post('/api/auth/code', { phone: PHONE }));
    const codes = printed.mock.calls.map(([line]) => /: (\d{6})\n/.exec(line)[1]);
    const verify = async (code) =>
      (await real.call('POST', '/api/auth/verify', { phone: PHONE, code })).status;

    expect(new Set(codes).size).toBeGreaterThan(3);
    expect(JSON.stringify(await rows('signInCodes'))).not.toContain(`"${codes[4]}"`);
    for (const code of ['123456', codes[0]].filter((each) => each !== codes[4])) {
      expect(await verify(code)).toBe(401);
    }
    expect(await verify(codes[4])).toBe(200);
    expect(await real.get('/api/server')).toMatchObject({ demo: false, codeDelivery: 'console' });
    await app.close();
  });

  test('a code must be asked for, and fits its own phone only', async () => {
    expect(await tryCode('123456')).toBe(401);
    await askCode();
    expect(await tryCode('123456', '+919876500000')).toBe(401);
  });

  test('a code works once, also when sent twice at the same moment', async () => {
    await askCode();
    expect((await Promise.all([tryCode('123456'), tryCode('123 456')])).sort()).toEqual([200, 401]);
    expect(await tryCode('123456')).toBe(401);
  });

  test.each([
    ['08:09', 200],
    ['08:10', 401],
  ])('a code from 08:00, tried at %s, gives %i', async (time, status) => {
    await askCode();
    await server.moveTo(`2027-03-01 ${time}`);
    expect(await tryCode('123456')).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 429],
  ])('after %i wrong tries the right code gives %i', async (wrong, status) => {
    await askCode();
    expect(await inTurn(wrong, () => tryCode('000000'))).toEqual(Array(wrong).fill(401));
    expect(await tryCode('123456')).toBe(status);
    await askCode();
    expect(await tryCode('123456')).toBe(200);
  });

  test('a phone gets 5 codes an hour and 10 a day', async () => {
    expect(await inTurn(6, () => askCode())).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await askCode('+919876500000')).toBe(204);
    await server.moveTo('2027-03-01 09:00');
    expect(await inTurn(5, () => askCode())).toEqual(Array(5).fill(204));
    await server.moveTo('2027-03-01 10:00');
    expect((await auth('code', { phone: PHONE })).body.error.message).toMatch(/in 22 hours/);
    await server.moveTo('2027-03-02 08:00');
    expect(await askCode()).toBe(204);
  });

  test('an address gets 60 codes an hour, and 50 wrong guesses in 15 minutes', async () => {
    const phone = (index) => `+9198765${10000 + index}`;
    expect((await inTurn(61, (index) => askCode(phone(index)))).indexOf(429)).toBe(60);
    expect((await inTurn(51, (index) => tryCode('000000', phone(index)))).indexOf(429)).toBe(50);
  });

  test('a phone is one account however it is typed', async () => {
    for (const typed of ['98765 43210', '098765-43210', '+91 98765 43210'])
      await server.signIn(typed);
    expect((await rows('users')).map(({ phone }) => phone)).toEqual([PHONE]);
    expect((await auth('code', { phone: '12345' })).body.error.fields.phone).toMatch(/10-digit/);
  });
});

describe('passwords', () => {
  test('are stored with argon2, and an email has one account in any case', async () => {
    expect(await statusOf('register', OWNER)).toBe(201);
    const shouted = { ...OWNER, email: ' Owner@Example.COM ' };
    expect(await statusOf('register', shouted)).toBe(409);
    expect(await statusOf('password', shouted)).toBe(200);
    expect((await rows('users')).map((user) => user.passwordHash)).toEqual([
      expect.stringMatching(/^\$argon2id\$/),
    ]);
  });

  test('a short one is refused', async () => {
    const { body } = await auth('register', { ...OWNER, password: 'short' });
    expect(body.error.fields).toEqual({ password: 'Use at least 8 characters.' });
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    await auth('register', OWNER);
    const wrong = await auth('password', { ...OWNER, password: 'wrong' });
    const unknown = await auth('password', { ...OWNER, email: 'nobody@example.com' });
    expect(wrong.status).toBe(401);
    expect(unknown.body).toEqual(wrong.body);
  });

  test('ten wrong ones lock the email for 15 minutes, and right ones do not count', async () => {
    await auth('register', OWNER);
    expect(await inTurn(11, () => statusOf('password', OWNER))).toEqual(Array(11).fill(200));
    const guess = () => statusOf('password', { ...OWNER, password: 'wrong' });
    const guesses = await Promise.all(Array.from({ length: 12 }, guess));
    expect(guesses.filter((status) => status === 401)).toHaveLength(10);
    expect(await statusOf('password', OWNER)).toBe(429);
    await server.moveTo('2027-03-01 08:15');
    expect(await statusOf('password', OWNER)).toBe(200);
  });
});

describe('sessions', () => {
  const expireIn = (days) =>
    server.db
      .updateTable('sessions')
      .set({ expiresAt: addMs(sessionNow(), days * DAY_MS) })
      .execute();

  test('a token is stored hashed, and signing out revokes that one alone', async () => {
    const [phone, laptop] = await inTurn(2, () => server.signIn(PHONE));
    const stored = await rows('sessions');
    expect(JSON.stringify(stored)).not.toContain(phone.token);
    expect(await meStatus(new Client(server.app, stored[0].tokenHash))).toBe(401);
    await phone.post('/api/auth/sign-out');
    expect([await meStatus(phone), await meStatus(laptop)]).toEqual([401, 200]);
  });

  test('one in use is renewed, and one left unused ends', async () => {
    const user = await server.signIn(PHONE);
    await expireIn(1);
    expect(await meStatus(user)).toBe(200);
    const [{ expiresAt }] = await rows('sessions');
    expect(expiresAt > addMs(sessionNow(), 179 * DAY_MS)).toBe(true);
    await expireIn(-1);
    expect(await meStatus(user)).toBe(401);
  });

  test('expired codes, sessions and counters are cleared, and live ones stay', async () => {
    await server.signIn('+919876500000');
    await expireIn(-1);
    const user = await server.signIn(PHONE);
    await askCode();
    await server.moveTo('2027-03-01 12:00');
    expect(await rows('signInCodes')).toEqual([]);
    expect(await rows('sessions')).toHaveLength(1);
    expect(await rows('throttles')).toHaveLength(3);
    await server.moveTo('2027-03-02 09:00');
    expect(await rows('throttles')).toEqual([]);
    expect(await meStatus(user)).toBe(200);
  });
});

describe('with sign-up closed', () => {
  const closed = useTestServer({ SIGN_UP_OPEN: 'false' });
  const register = (email) =>
    closed.stranger.call('POST', '/api/auth/register', { ...OWNER, email });
  const isOpen = async () => (await closed.stranger.get('/api/server')).signUpOpen;

  test('the first owner of an empty server gets in, and no one after', async () => {
    expect(await isOpen()).toBe(true);
    await closed.owner();
    expect(await isOpen()).toBe(false);
    expect((await register('late@example.com')).status).toBe(403);
    await expect(closed.signIn(PHONE)).rejects.toThrow(/403.*Sign-up is closed/);
  });

  test('invited staff get an account, but no institute of their own', async () => {
    const owner = await closed.owner();
    await owner.post('/invites', { contact: PHONE, permissions: [] });
    await owner.post('/invites', { contact: 'staff@example.com', permissions: [] });
    expect((await register('staff@example.com')).status).toBe(201);
    const staff = await closed.signIn(PHONE);
    expect((await staff.call('POST', '/api/institutes', INSTITUTE)).status).toBe(403);
  });
});
