import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { DAYS_TO_CANCEL_DELETION, isInstituteName } from '@fees/core/api/institutes';
import { DAY_MS, addMs, type Instant } from '@fees/core/calendar';
import { conflict, invalid } from '../http/errors';
import type { Job } from '../jobs/runner';
import type { Services } from '../services';
import { changeInstitute, type Change } from './change';
import { updateInstitute } from './update';

const WAIT_MS = DAYS_TO_CANCEL_DELETION * DAY_MS;
const ROWS_AT_ONCE = [
  ['students', 50],
  ['texts', 2000],
  ['activity', 2000],
] as const;

export const deletionTime = (requestedAt: Instant): Instant => addMs(requestedAt, WAIT_MS);

function isDoomed({ institute, now }: Change): boolean {
  const requestedAt = institute.deletionRequestedAt;
  return requestedAt !== null && deletionTime(requestedAt) <= now;
}

export async function requestDeletion(change: Change, typedName: string): Promise<void> {
  const { name, deletionRequestedAt } = change.institute;
  if (!isInstituteName(typedName, name)) throw invalid('name', `Type ${name} to confirm.`);
  if (deletionRequestedAt !== null) return;
  await updateInstitute(change, { deletionRequestedAt: change.now });
  const detail = "Asked for all of the institute's data to be deleted.";
  change.log({ action: 'deletion.requested', detail, need: 'owner' });
}

export async function cancelDeletion(change: Change): Promise<void> {
  if (change.institute.deletionRequestedAt === null) return;
  if (isDoomed(change)) {
    const message = `The ${DAYS_TO_CANCEL_DELETION} days to cancel are over, and the data is being deleted.`;
    throw conflict('too_late', message);
  }
  await updateInstitute(change, { deletionRequestedAt: null });
  const detail = "Cancelled the request to delete the institute's data.";
  change.log({ action: 'deletion.cancelled', detail, need: 'owner' });
}

/** Deletes a part of a large table, or the institute once they are empty. The rest follows by foreign key. */
async function eraseSome(change: Change): Promise<'more' | 'done'> {
  const { db, institute } = change;
  if (!isDoomed(change)) return 'done';
  for (const [table, count] of ROWS_AT_ONCE) {
    const some = change
      .from(table as 'texts')
      .select('id')
      .limit(count);
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where('id', 'in', some)
      .executeTakeFirst();
    if (numDeletedRows > 0n) return 'more';
  }
  await db.deleteFrom('institutes').where('id', '=', institute.id).execute();
  const otherPlace = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', institute.ownerId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!otherPlace) await db.deleteFrom('users').where('id', '=', institute.ownerId).execute();
  return 'done';
}

async function erase(services: Services, id: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && (await changeInstitute(services, id, null, eraseSome)) === 'more') {
    await yieldToRequests();
  }
}

/** Carries out each request once its time to cancel is over. */
export const deletionJob: Job = {
  name: 'deletion',

  async nextAt({ db }) {
    const { at } = await db
      .selectFrom('institutes')
      .select((eb) => eb.fn.min<Instant | null>('deletionRequestedAt').as('at'))
      .where('deletionRequestedAt', 'is not', null)
      .executeTakeFirstOrThrow();
    return at && deletionTime(at);
  },

  async run(services, signal) {
    const doomed = await services.db
      .selectFrom('institutes')
      .select('id')
      .where('deletionRequestedAt', '<=', addMs(services.clock.now(), -WAIT_MS))
      .execute();
    const failures: unknown[] = [];
    for (const { id } of doomed) {
      await erase(services, id, signal).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw new AggregateError(failures, 'An institute was not deleted.');
  },
};
