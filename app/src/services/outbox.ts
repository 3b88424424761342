import { SAVE_PATIENCE_MS } from '../config/network';
import { i18n } from '../i18n';
import { outboxRead, type OutboxEntry } from '../redux/outbox';
import { store } from '../redux/store';
import { ApiError } from './ApiError';
import { instituteApi } from './http';
import { outboxStorage } from './outboxStorage';
import { refreshInstitute } from './queryClient';

export type Delivery<Answer> = { synced: true; answer: Answer } | { synced: false };
type Attempt = Delivery<unknown> & { refusal?: ApiError };

const attempts = new Map<string, Promise<Attempt>>();
/** Entries whose form is still open, waiting for the answer. They are not listed as waiting. */
const attended = new Set<string>();

const currentToken = (): string | null => store.getState().session.token;

/** A lapsed sign-in, or an answer from a proxy rather than our server, says nothing of the entry. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  !error.isTemporary &&
  error.status !== 401 &&
  error.code !== 'unexpected';

async function publish(userId: string, token: string | null): Promise<OutboxEntry[]> {
  const entries = (await outboxStorage.read(userId)).filter(({ id }) => !attended.has(id));
  if (token === currentToken()) store.dispatch(outboxRead(entries));
  return entries;
}

async function deliver(entry: OutboxEntry, token: string | null): Promise<Attempt> {
  // Whoever signs in next must not send this account's entries as their own.
  if (token !== currentToken()) return { synced: false };
  let answer: unknown;
  try {
    answer = await instituteApi(entry.instituteId)[entry.method](entry.path, entry.body);
  } catch (error) {
    const refusal = isRefusal(error) ? error : undefined;
    const holdUp = error instanceof ApiError && error.status >= 500 ? error.message : null;
    await outboxStorage.update({ ...entry, refusal: refusal?.message ?? null, holdUp });
    return { synced: false, refusal };
  }
  await outboxStorage.remove(entry);
  return { synced: true, answer };
}

function attempt(entry: OutboxEntry, token: string | null): Promise<Attempt> {
  const running =
    attempts.get(entry.id) ?? deliver(entry, token).finally(() => attempts.delete(entry.id));
  attempts.set(entry.id, running);
  return running;
}

async function sendOne(entry: OutboxEntry, token: string | null): Promise<Attempt> {
  const outcome = await attempt(entry, token);
  // A moment later, so that the page which follows the form asks first, and the form not at all.
  if (outcome.synced) setTimeout(() => void refreshInstitute(entry.instituteId));
  await publish(entry.userId, token);
  return outcome;
}

function withinPatience(sending: Promise<Attempt>): Promise<Attempt> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ synced: false }), SAVE_PATIENCE_MS);
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Stores the entry, then sends it. A prompt refusal is thrown for the open form to show, and
 * nothing is kept. With no prompt answer, the entry waits in the outbox.
 */
export async function submitEntry<Answer>(entry: OutboxEntry): Promise<Delivery<Answer>> {
  const token = currentToken();
  attended.add(entry.id);
  try {
    await outboxStorage.add(entry).catch(() => {
      throw new ApiError(0, { code: 'storage', message: i18n.t('outbox.storageFull') });
    });
    const outcome = await withinPatience(sendOne(entry, token));
    if (!outcome.refusal) return outcome as Delivery<Answer>;
    await outboxStorage.remove(entry);
    throw outcome.refusal;
  } finally {
    attended.delete(entry.id);
    await publish(entry.userId, token);
  }
}

/** Sends all that waits, oldest first, and answers with how many went. One failure stops no other. */
export async function replayOutbox(userId: string): Promise<number> {
  const token = currentToken();
  const synced: string[] = [];
  for (const entry of await publish(userId, token)) {
    if (entry.refusal !== null || attempts.has(entry.id)) continue;
    // It may have been discarded, or sent by another run, while earlier ones were on their way.
    if (!(await outboxStorage.has(entry))) continue;
    if ((await attempt(entry, token)).synced) synced.push(entry.instituteId);
  }
  new Set(synced).forEach((instituteId) => void refreshInstitute(instituteId));
  await publish(userId, token);
  return synced.length;
}

export const resendEntry = (entry: OutboxEntry): Promise<Delivery<unknown>> =>
  sendOne(entry, currentToken());

export async function discardEntry(entry: OutboxEntry): Promise<void> {
  await outboxStorage.remove(entry);
  await publish(entry.userId, currentToken());
}
