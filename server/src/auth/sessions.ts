import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, addMs, type Instant } from '@fees/core/calendar';
import { systemClock } from '../clock';
import { prepared, type Slot } from '../db/prepared';
import type { Db } from '../db/schema';
import type { Services } from '../services';

const SESSION_MS = 180 * DAY_MS;

export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');

// Sessions run on real time, so that moving the demo's clock signs nobody out.
export const sessionNow = (): Instant => systemClock.now();

export async function openSession(db: Db, userId: string): Promise<{ token: string }> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMs(sessionNow(), SESSION_MS);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, expiresAt })
    .execute();
  return { token };
}

const liveSessions = prepared((db, tokenHash: Slot, now: Slot) =>
  db
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

/** The user of a live session. Using one renews it, at most once a day. */
export async function resumeSession(
  { db, log }: Services,
  tokenHash: string,
): Promise<string | undefined> {
  const now = sessionNow();
  const [session] = await liveSessions(db, tokenHash, now);
  if (session && session.expiresAt < addMs(now, SESSION_MS - DAY_MS)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: addMs(now, SESSION_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // A full or read-only database must still answer reads.
      .catch((error: unknown) => log.warn({ err: error }, 'A sign-in could not be renewed.'));
  }
  return session?.userId;
}

export async function closeSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Signs a user out everywhere, or everywhere but here. */
export async function closeSessionsOf(db: Db, userId: string, keptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}
