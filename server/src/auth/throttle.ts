import { MINUTE_MS, addMs } from '@fees/core/calendar';
import { tooMany } from '../http/errors';
import type { Services } from '../services';
import { hashSecret } from './sessions';

export interface Limit {
  /** What is counted, such as `code:+919876543210`. Only its hash is stored. */
  key: string;
  most: number;
  minutes: number;
}

/** Counts a try against each limit, or refuses. Counters are rows, so several servers share them. */
export async function spend({ db, clock }: Services, limits: readonly Limit[]): Promise<void> {
  const now = clock.now();
  for (const { key, most, minutes } of limits) {
    const fresh = addMs(now, minutes * MINUTE_MS);
    const { count, resetAt } = await db
      .insertInto('throttles')
      .values({ key: hashSecret(key), count: 1, resetAt: fresh })
      .onConflict((clash) =>
        clash.column('key').doUpdateSet((eb) => ({
          count: eb
            .case()
            .when('throttles.resetAt', '>', now)
            .then(eb('throttles.count', '+', 1))
            .else(1)
            .end(),
          resetAt: eb
            .case()
            .when('throttles.resetAt', '>', now)
            .then(eb.ref('throttles.resetAt'))
            .else(fresh)
            .end(),
        })),
      )
      .returning(['count', 'resetAt'])
      .executeTakeFirstOrThrow();
    if (count <= most) continue;
    const wait = Math.ceil((Date.parse(resetAt) - Date.parse(now)) / MINUTE_MS);
    const phrase =
      wait > 90 ? `${Math.ceil(wait / 60)} hours` : `${wait} minute${wait === 1 ? '' : 's'}`;
    throw tooMany(`Too many tries. Try again in ${phrase}.`);
  }
}

/** Takes back a try that turned out right. Counting first keeps parallel guesses within the limit. */
export async function giveBack({ db }: Services, limits: readonly Limit[]): Promise<void> {
  await db
    .updateTable('throttles')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where(
      'key',
      'in',
      limits.map(({ key }) => hashSecret(key)),
    )
    .execute();
}
