import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { DUE_FILTERS } from '@fees/core/api/dueList';
import { addMonths, monthOf } from '@fees/core/calendar';
import { rupees } from '../testing/client';
import { histories, playHistory } from '../testing/history';
import { useTestServer } from '../testing/server';

const server = useTestServer();

async function columnTotal(owner, file, column) {
  const { data } = Papa.parse(await owner.get(`/reports/${file}`), { header: true });
  return sumBy(data, (row) => rupees(Number(row[column])));
}

it.each(fc.sample(histories, { seed: 2027, numRuns: 5 }).map((steps) => [steps]))(
  'agrees with itself after random history %#',
  async (steps) => {
    const { owner, students } = await playHistory(server, steps);
    const dues = [];
    for (const student of students) dues.push(...(await owner.dues(student)));
    const lastMonth = addMonths(monthOf(owner.today), 4);
    let owed = 0;

    for (const filter of DUE_FILTERS) {
      const { total, count } = await owner.get(`/dues?filter=${filter}`);
      const rows = await owner.all(`/dues?filter=${filter}`);
      expect([total, count]).toEqual([sumBy(rows, 'figure'), rows.length]);
    }

    for (let month = '2026-12'; month <= lastMonth; month = addMonths(month, 1)) {
      const cards = await owner.get(`/dashboard?month=${month}`);
      for (const card of ['pending', 'overdue', 'next7Days']) {
        const query = `filter=${card}&month=${month}`;
        const rows = await owner.all(`/dues?${query}`);
        expect([sumBy(rows, 'unsettled'), rows.length]).toEqual([cards[card], cards.counts[card]]);
        expect(await columnTotal(owner, `dues.csv?${query}`, 'Owed')).toBe(cards[card]);
      }
      expect((await owner.get(`/dues?filter=toCollect&month=${month}`)).total).toBe(
        cards.stillToCollect,
      );
      expect(sumBy(await owner.all(`/payments?month=${month}`), 'amount')).toBe(cards.collected);
      expect(await columnTotal(owner, `payments.csv?month=${month}`, 'Amount')).toBe(
        cards.collected,
      );
      expect(cards.overdue).toBe(
        sumBy(dues, (due) => (due.status === 'overdue' ? due.unsettled : 0)),
      );

      const summary = await owner.get(`/reports/month?month=${month}`);
      const split = Object.values(summary.split).map((amount) => ({ amount }));
      for (const parts of [
        split,
        summary.byBatch,
        summary.byPlan,
        summary.byMethod,
        summary.byRecorder,
      ]) {
        expect(sumBy(parts, 'amount')).toBe(cards.collected);
        expect(parts.filter(({ amount }) => amount < 0)).toEqual([]);
      }
      expect(sumBy(summary.overdueByAge, 'amount')).toBe(cards.overdue);
      expect(summary.statement).toMatchObject({ owedAtStart: owed, billed: cards.progress.billed });
      owed = summary.statement.owedAtEnd;
    }

    // The statements add up what happened. The students' own pages say what is left.
    expect(owed).toBe(sumBy(dues, (due) => (due.kind === 'credit' ? due.amount : due.unsettled)));
    expect(await columnTotal(owner, 'defaulters.csv', 'Overdue')).toBe(
      (await owner.get('/dashboard')).overdue,
    );
  },
  60_000,
);
