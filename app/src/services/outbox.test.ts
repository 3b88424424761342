import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { SAVE_PATIENCE_MS } from '../config/network';
import { outboxRead } from '../redux/outbox';
import { sessionChanged } from '../redux/session';
import { store } from '../redux/store';
import { fakeServer, refusal } from '../testing/fakeServer';
import { discardEntry, replayOutbox, resendEntry, submitEntry } from './outbox';

const NOW = '2027-03-01T04:30:00.000Z';
const ROUTE = 'PUT I/payments/:id';

const entry = (id, userId = 'asha') => ({
  id,
  userId,
  instituteId: 'institute-1',
  kind: 'payment',
  need: 'payments',
  method: 'put',
  path: `/payments/${id}`,
  body: { id },
  title: 'Payment',
  detail: '',
  queuedAt: NOW,
  refusal: null,
  holdUp: null,
});

function serve(answer) {
  const { sent } = fakeServer({ [ROUTE]: answer }, NOW);
  return () => sent(ROUTE).map(({ body }) => body.id);
}

const listed = () => store.getState().outbox;
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'));

async function queueOffline(...entries) {
  onlineManager.setOnline(false);
  for (const each of entries) expect(await submitEntry(each)).toEqual({ synced: false });
  onlineManager.setOnline(true);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  store.dispatch(outboxRead([]));
  store.dispatch(sessionChanged({ token: 'token', serverUrl: 'http://server.test' }));
});
afterEach(() => jest.useRealTimers());

it('stores an entry before its request leaves, and drops it once the server has it', async () => {
  serve(storedKeys);
  expect(await submitEntry(entry('a'))).toEqual({ synced: true, answer: ['fees.outbox.asha.a'] });
  expect(await storedKeys()).toEqual([]);
});

it('sends nothing that the device could not store', async () => {
  const sent = serve({});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(submitEntry(entry('a'))).rejects.toThrow('could not store');
  expect(sent()).toEqual([]);
});

it('hands a prompt refusal to the form, and keeps nothing', async () => {
  serve(refusal(422, 'The date cannot be in the future.'));
  await expect(submitEntry(entry('a'))).rejects.toThrow('future');
  expect([listed(), await storedKeys()]).toEqual([[], []]);
});

it.each([401, 429, 500, 503])('keeps an entry through a %i, and sends it later', async (status) => {
  serve(refusal(status, 'Not now.'));
  expect(await submitEntry(entry('a'))).toEqual({ synced: false });
  expect(listed()).toMatchObject([{ id: 'a', refusal: null }]);
  serve({});
  expect(await replayOutbox('asha')).toBe(1);
  expect(listed()).toEqual([]);
});

it('lets the form go when the server is slow, and keeps a refusal that comes later', async () => {
  jest.useFakeTimers();
  const slow = 2 * SAVE_PATIENCE_MS;
  serve(() => new Promise((resolve) => setTimeout(resolve, slow, refusal(404, 'Gone.'))));
  const saving = submitEntry(entry('a'));
  await jest.advanceTimersByTimeAsync(SAVE_PATIENCE_MS + 1);
  expect(await saving).toEqual({ synced: false });
  await jest.advanceTimersByTimeAsync(slow);
  expect(listed()).toMatchObject([{ refusal: 'Gone.' }]);
});

it('replays in order, past a refused entry, which waits for the user', async () => {
  await queueOffline(entry('c'), entry('b'), entry('a'));
  const sent = serve(({ body }) => (body.id === 'b' ? refusal(404, 'Gone.') : {}));
  expect(await replayOutbox('asha')).toBe(2);
  await replayOutbox('asha');
  expect(sent()).toEqual(['c', 'b', 'a']);
  expect(listed()).toMatchObject([{ id: 'b', refusal: 'Gone.' }]);
  serve({});
  await resendEntry(listed()[0]);
  expect(listed()).toEqual([]);
});

it('sends each entry once when two replays overlap', async () => {
  await queueOffline(entry('a'), entry('b'), entry('c'));
  const sent = serve({});
  await Promise.all([replayOutbox('asha'), replayOutbox('asha')]);
  expect(sent().sort()).toEqual(['a', 'b', 'c']);
});

it('does not send an entry that is discarded during a replay', async () => {
  await queueOffline(entry('a'), entry('b'));
  const sent = serve(() => discardEntry(entry('b')));
  await replayOutbox('asha');
  expect(sent()).toEqual(['a']);
});

it("neither shows nor sends another account's entries", async () => {
  await queueOffline(entry('a'), entry('b'));
  const sent = serve(() => store.dispatch(sessionChanged({ token: 'ravi-token' })));
  await replayOutbox('asha');
  await replayOutbox('ravi');
  expect([sent(), listed()]).toEqual([['a'], []]);
  expect(await storedKeys()).toEqual(['fees.outbox.asha.b']);
});

it('leaves alone what it cannot read', async () => {
  await AsyncStorage.setItem('fees.outbox.asha.x', JSON.stringify({ version: 2, entry: {} }));
  await AsyncStorage.setItem('fees.outbox.asha.y', '{"version":1,"ent');
  await queueOffline(entry('a'));
  serve({});
  expect(await replayOutbox('asha')).toBe(1);
  expect(await storedKeys()).toEqual(['fees.outbox.asha.x', 'fees.outbox.asha.y']);
});
