import { dayAt } from '@fees/core/zone';
import type { InstituteRow } from '../db/schema';
import type { Services } from '../services';

/** One alert a day, however many fail. */
export function alertOfFailures(
  { notify, clock }: Services,
  institute: InstituteRow,
): Promise<void> {
  const key = `failures.${dayAt(clock.now(), institute.timeZone)}`;
  const body = 'Some reminders could not be sent. Open Reminders to retry them, or call.';
  return notify(institute.ownerId, 'Reminders failed', body, { instituteId: institute.id, key });
}
