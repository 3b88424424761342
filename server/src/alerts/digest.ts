import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { compact } from 'lodash-es';
import { MINUTE_MS, addDays, addMs, type Instant } from '@fees/core/calendar';
import type { SendTime } from '@fees/core/reminders/plan';
import { dayAt, instantAt } from '@fees/core/zone';
import type { InstituteRow } from '../db/schema';
import { Scope } from '../institutes/scope';
import type { Job } from '../jobs/runner';
import { summariseReminders } from '../reminders/needsYou';
import type { Services } from '../services';
import { tallyDues } from '../totals/dueFilter';

/** After the day's reminders have gone, so that the digest can count them. */
const AFTER_REMINDERS_MS = 10 * MINUTE_MS;

export function nextDigestAt(now: Instant, { reminderHour, timeZone }: SendTime): Instant {
  const today = dayAt(now, timeZone);
  const on = (days: number): Instant =>
    addMs(instantAt(addDays(today, days), reminderHour, timeZone), AFTER_REMINDERS_MS);
  return on(0) > now ? on(0) : on(1);
}

const counted = (count: number, one: string, many: string): string | false =>
  count > 0 && `${count} ${count === 1 ? one : many}.`;

async function sendDigest(services: Services, institute: InstituteRow): Promise<void> {
  const scope = new Scope(services, services.db, institute, null);
  const { needsYou, ready } = await summariseReminders(scope);
  const overdue = await tallyDues(scope, { filter: 'overdue' });
  const soon = await tallyDues(scope, { filter: 'next7Days' });
  // In the past tense, since it is read later, beside figures that have moved on.
  const sentences = compact([
    counted(ready, 'reminder was ready to send', 'reminders were ready to send'),
    counted(needsYou, 'student needed you', 'students needed you'),
    overdue.total > 0 && `${scope.money(overdue.total)} was overdue.`,
    soon.total > 0 && `${scope.money(soon.total)} was due within 7 days.`,
  ]);
  if (sentences.length === 0) return;
  await services.notify(institute.ownerId, 'Daily summary', sentences.join(' '), {
    instituteId: institute.id,
    key: `digest.${scope.today}`,
  });
}

export const digestJob: Job = {
  name: 'digest',

  async nextAt({ db }) {
    const first = await db
      .selectFrom('institutes')
      .select('nextDigestAt')
      .orderBy('nextDigestAt')
      .limit(1)
      .executeTakeFirst();
    return first?.nextDigestAt ?? null;
  },

  async run(services, signal) {
    const { db, clock, log } = services;
    for (const institute of await db
      .selectFrom('institutes')
      .selectAll()
      .where('nextDigestAt', '<=', clock.now())
      // After an outage the night comes first, or the figures would leave out its late fees.
      .where('nextNightAt', '>', clock.now())
      .execute()) {
      if (signal.aborted) return;
      await sendDigest(services, institute).catch((error: unknown) =>
        log.error({ err: error, instituteId: institute.id }, 'A digest failed.'),
      );
      await db
        .updateTable('institutes')
        .set({ nextDigestAt: nextDigestAt(clock.now(), institute) })
        .where('id', '=', institute.id)
        .execute();
      await yieldToRequests();
    }
  },
};
