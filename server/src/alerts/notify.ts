import { DAY_MS, addMs } from '@fees/core/calendar';
import type { Clock } from '../clock';
import type { Db } from '../db/schema';

const KEPT_MS = 7 * DAY_MS;

/** An alert with a `key` that the institute has had before is dropped. */
export type Notify = (
  userId: string,
  title: string,
  body: string,
  about: { instituteId: string; key: string },
) => Promise<void>;

/** There is no push vendor: alerts are recorded, and the app fetches and shows them. */
export function storeAlerts(db: Db, clock: Clock): Notify {
  return async (userId, title, body, { instituteId, key }) => {
    const at = clock.now();
    await db
      .deleteFrom('alerts')
      .where('instituteId', '=', instituteId)
      .where('at', '<', addMs(at, -KEPT_MS))
      .execute();
    await db
      .insertInto('alerts')
      .values({ id: `${key}.${instituteId}`, instituteId, userId, title, body, at, seenAt: null })
      .onConflict((clash) => clash.doNothing())
      .execute();
  };
}
