import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { chunk } from 'lodash-es';
import pLimit from 'p-limit';
import { MINUTE_MS, addDays, addMs, earlier, type Instant } from '@fees/core/calendar';
import { dayAt, instantAt } from '@fees/core/zone';
import { isAmong, jobConcurrency, withoutWaitingForDisk } from '../db/dialect';
import type { StudentRow } from '../db/schema';
import { changeInstitute, type Change } from '../institutes/change';
import type { Job } from '../jobs/runner';
import { loadPlanBook } from '../plans/book';
import type { Services } from '../services';
import { commitReworks, rework } from './change';
import { loadLedgers } from './load';
import { reworkWithoutHistory } from './withoutHistory';

// Sized so that one transaction holds up a request for a few hundredths of a second at most.
const RAISES_AT_ONCE = 400;
const REPLAYS_AT_ONCE = 20;
const RETRY_MS = 5 * MINUTE_MS;

export const nextMidnight = (now: Instant, timeZone: string): Instant =>
  instantAt(addDays(dayAt(now, timeZone), 1), 0, timeZone);

/** Works on the students of `ids`, and returns those who still need a full replay. */
type Step = (change: Change, ids: string[]) => Promise<string[]>;

async function raiseSome(change: Change, ids: string[]): Promise<string[]> {
  const plans = await loadPlanBook(change);
  const students = await currentRows(change, ids);
  const { done, toReplay } = await reworkWithoutHistory(change, plans, students);
  for (const { before, after } of done) {
    const [old, fresh] = [before.student.nextLateFeeOn, after.student.nextLateFeeOn];
    after.student.nextLateFeeOn = old && fresh ? earlier(old, fresh) : (old ?? fresh);
  }
  await commitReworks(change, plans, done, { isNight: true });
  return toReplay.map(({ id }) => id);
}

async function replaySome(change: Change, ids: string[]): Promise<string[]> {
  const plans = await loadPlanBook(change);
  const stored = await loadLedgers(change.db, await currentRows(change, ids));
  await commitReworks(
    change,
    plans,
    stored.map((ledger) => rework(change, plans, ledger)),
    { isNight: true },
  );
  return [];
}

async function runNight(services: Services, instituteId: string, timeZone: string): Promise<void> {
  const { db, clock } = services;
  const startedAt = clock.now();
  const today = dayAt(startedAt, timeZone);
  const waiting = await db
    .selectFrom('students')
    .select('id')
    .where('instituteId', '=', instituteId)
    .where((eb) => eb('nextRaiseOn', '<=', today).or('nextLateFeeOn', '<=', today))
    .orderBy('id')
    .execute();
  const inSteps = async (ids: string[], size: number, work: Step): Promise<string[]> => {
    const left: string[] = [];
    for (const some of chunk(ids, size)) {
      const undone = await withoutWaitingForDisk(db, (connection) =>
        changeInstitute({ ...services, db: connection }, instituteId, null, (change) =>
          work(change, some),
        ),
      );
      left.push(...undone);
      await yieldToRequests();
    }
    return left;
  };
  const toReplay = await inSteps(
    waiting.map(({ id }) => id),
    RAISES_AT_ONCE,
    raiseSome,
  );
  await inSteps(toReplay, REPLAYS_AT_ONCE, replaySome);
  await withoutWaitingForDisk(db, (connection) =>
    connection
      .updateTable('institutes')
      .set({ nextNightAt: nextMidnight(startedAt, timeZone) })
      .where('id', '=', instituteId)
      .where('timeZone', '=', timeZone)
      .execute(),
  );
}

/** Read again under the lock: since they were listed, another server may have done them. */
function currentRows({ db, today }: Change, ids: string[]): Promise<StudentRow[]> {
  return db
    .selectFrom('students')
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .where((eb) => eb('nextRaiseOn', '<=', today).or('nextLateFeeOn', '<=', today))
    .execute();
}

/** At each institute's midnight: raises dues with their reminders, and adds late fees. */
export const nightlyJob: Job = {
  name: 'nightly',

  async nextAt({ db }) {
    const { at } = await db
      .selectFrom('institutes')
      .select((eb) => eb.fn.min<Instant | null>('nextNightAt').as('at'))
      .executeTakeFirstOrThrow();
    return at;
  },

  async run(services, signal) {
    const { db, clock, log } = services;
    const institutes = await db
      .selectFrom('institutes')
      .select(['id', 'timeZone'])
      .where('nextNightAt', '<=', clock.now())
      .execute();
    const began = performance.now();
    await pLimit(jobConcurrency(db)).map(institutes, async ({ id, timeZone }) => {
      if (signal.aborted) return;
      try {
        await runNight(services, id, timeZone);
      } catch (error) {
        log.error(
          { err: error, instituteId: id },
          "An institute's night failed, and will be tried again.",
        );
        await db
          .updateTable('institutes')
          .set({ nextNightAt: addMs(clock.now(), RETRY_MS) })
          .where('id', '=', id)
          .execute();
      }
      await yieldToRequests();
    });
    const ms = Math.round(performance.now() - began);
    if (!services.demo) log.info({ institutes: institutes.length, ms }, 'The night is done.');
  },
};
