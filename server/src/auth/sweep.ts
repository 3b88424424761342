import { HOUR_MS, addMs, type Instant } from '@fees/core/calendar';
import type { Job } from '../jobs/runner';
import { sessionNow } from './sessions';

/**
 * Clears what has expired, at most hourly. Every code and sign-in leaves a counter behind, so the
 * counters tell when there is work.
 */
export const sweepJob: Job = {
  name: 'sweep',

  async nextAt({ db }) {
    const { at } = await db
      .selectFrom('throttles')
      .select((eb) => eb.fn.min<Instant | null>('resetAt').as('at'))
      .executeTakeFirstOrThrow();
    return at && addMs(at, HOUR_MS);
  },

  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', sessionNow()).execute();
    await db.deleteFrom('throttles').where('resetAt', '<=', now).execute();
  },
};
