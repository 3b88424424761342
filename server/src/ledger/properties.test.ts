import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { verifyLedgers } from '../operator/verify';
import { histories, playHistory } from '../testing/history';
import { useTestServer } from '../testing/server';
import { nightlyJob } from './nightly';

const server = useTestServer();
const RUNS = {
  seed: 20270301,
  numRuns: process.env.TEST_DATABASE_URL ? 3 : 12,
  endOnFailure: true,
};
const SLOW = 300_000;

const rows = (table) => server.db.selectFrom(table).selectAll().execute();

/** Ids differ from run to run, so dues are told apart by their student and order. */
const ledgers = () =>
  server.db
    .selectFrom('dues')
    .innerJoin('students', 'students.id', 'dues.studentId')
    .select([
      'students.name',
      'credit',
      'seq',
      'periodLabel',
      'amount',
      'dueDate',
      'payBy',
      'paidAmount',
    ])
    .select(['lateFeeApplied', 'lateFeeOn', 'waivedAmount', 'unsettled', 'withdrawnOn'])
    .orderBy('students.name')
    .orderBy('seq')
    .execute();

it(
  'accounts for every paisa, overpays no due, and stores what a full replay gives',
  () =>
    fc.assert(
      fc.asyncProperty(histories, async (steps) => {
        await playHistory(server, steps);
        const [payments, allocations, refunds, dues] = [
          await rows('payments'),
          await rows('allocations'),
          await rows('refunds'),
          await rows('dues'),
        ];
        for (const { id, credit } of await rows('students')) {
          const total = (list) =>
            sumBy(
              list.filter((row) => row.studentId === id && !row.voidedAt),
              'amount',
            );
          expect(total(payments)).toBe(total(allocations) + credit + total(refunds));
          if (credit > 0)
            expect(dues.filter((due) => due.studentId === id && due.unsettled > 0)).toEqual([]);
        }
        for (const due of dues) {
          expect(
            sumBy(
              allocations.filter(({ dueId }) => dueId === due.id),
              'amount',
            ),
          ).toBe(due.paidAmount);
          expect(due.paidAmount).toBeLessThanOrEqual(due.amount + due.lateFeeApplied);
          expect(due.paidAmount + due.waivedAmount + due.unsettled).toBe(
            due.amount + due.lateFeeApplied,
          );
        }
        expect((await verifyLedgers(server.services)).differences).toEqual([]);
      }),
      RUNS,
    ),
  SLOW,
);

it(
  'leaves the same ledger after clock jumps as day by day',
  () =>
    fc.assert(
      fc.asyncProperty(histories, async (steps) => {
        await playHistory(server, steps);
        const dayByDay = await ledgers();
        await playHistory(server, steps, { outage: true });
        expect(await ledgers()).toEqual(dayByDay);
      }),
      { ...RUNS, seed: 7 },
    ),
  SLOW,
);

it(
  'changes nothing when a night runs twice',
  () =>
    fc.assert(
      fc.asyncProperty(histories, async (steps) => {
        const { owner } = await playHistory(server, steps);
        const everything = async () => [
          await ledgers(),
          (await rows('reminders')).sort((a, b) => a.id.localeCompare(b.id)),
        ];
        const once = await everything();
        await server.db
          .updateTable('institutes')
          .set({ nextNightAt: server.world.clock.now() })
          .execute();
        await server.db.updateTable('students').set({ nextRaiseOn: owner.today }).execute();
        await nightlyJob.run(server.services, new AbortController().signal);
        expect(await everything()).toEqual(once);
      }),
      { ...RUNS, seed: 11, numRuns: 3 },
    ),
  SLOW,
);
