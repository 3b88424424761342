import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, addMs, type Instant } from '@fees/core/calendar';
import { systemClock } from '../clock';
import type { Db } from '../db/schema';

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
