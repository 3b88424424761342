import { sql, type Expression } from 'kysely';
import { keyBy, sortBy } from 'lodash-es';
import type { DueFilter, DueList, DueListQuery, DueSort, ListedDue } from '@fees/core/api/dueList';
import { daysBetween } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import { isAmong } from '../db/dialect';
import { fetchPage } from '../db/paging';
import { nameFees } from '../fees/names';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { DUE_VIEW_COLUMNS, dueView } from '../ledger/views';
import { tallyEveryDue, tallyEveryPaidDue } from './allTime';
import {
  DUE_DATE,
  figureOf,
  filteredDues,
  PAY_BY,
  tallyDues,
  UNSETTLED,
  type DuesQuery,
} from './dueFilter';
import type { Tally } from './sums';

async function describeDues(
  scope: Scope,
  dues: DuesQuery,
  figure: Expression<Money>,
): Promise<ListedDue[]> {
  const rows = await dues
    .innerJoin('students', 'students.id', 'dues.studentId')
    .select(DUE_VIEW_COLUMNS)
    .select(['feeId', 'students.name as studentName', sql<Money>`${figure}`.as('figure')])
    .execute();
  return (await nameFees(scope.db, rows)).map((row) => dueView(row, scope.today));
}

/** Rows are picked by their keys first, so that only those shown are read in full. */
async function duesInOrder(
  scope: Scope,
  picked: readonly { id: string }[],
  figure: Expression<Money>,
): Promise<ListedDue[]> {
  const ids = picked.map(({ id }) => id);
  const dues = scope.db.selectFrom('dues').where(isAmong(scope.db, 'dues.id', ids));
  const byId = keyBy(await describeDues(scope, dues, figure), 'id');
  return ids.flatMap((id) => byId[id] ?? []);
}

function tallyList(scope: Scope, query: DueFilter): Promise<Tally> {
  const { filter, month, datedIn, batchId, feePlanId, search } = query;
  const isNarrowed = [month, datedIn, batchId, feePlanId, search].some(Boolean);
  if (filter === 'all' && !isNarrowed) return tallyEveryDue(scope);
  if (filter === 'paid' && !isNarrowed) return tallyEveryPaidDue(scope);
  return tallyDues(scope, query);
}

export async function listDues(scope: Scope, query: DueListQuery): Promise<DueList> {
  const figure = figureOf(query.filter);
  const keys: Record<DueSort, Expression<string | number>> = {
    // As an expression, so that SQLite sorts the few open or waived dues instead of walking all by date.
    date: ['paid', 'all'].includes(query.filter) ? DUE_DATE : sql`${DUE_DATE} || ''`,
    amount: figure,
    daysLate: PAY_BY,
  };
  const key = sql<string | number>`${keys[query.sort]}`;
  const { items, nextCursor } = await fetchPage(
    filteredDues(scope, query).select(['dues.id', key.as('key')]),
    query,
    {
      by: [key, 'dues.id'],
      direction: query.sort === 'amount' ? 'desc' : 'asc',
      keyOf: (row) => [row.key, row.id],
    },
  );
  return {
    items: await duesInOrder(scope, items, figure),
    nextCursor,
    ...(await tallyList(scope, query)),
  };
}

export async function everyDue(scope: Scope, filter: DueFilter): Promise<ListedDue[]> {
  const dues = await describeDues(scope, filteredDues(scope, filter), figureOf(filter.filter));
  return sortBy(dues, 'dueDate', 'studentName');
}

/** The unpaid dues whose last day is closest to today, on either side of it. */
export async function nearestDues(scope: Scope, count: number): Promise<ListedDue[]> {
  const { today } = scope;
  const open = scope.from('dues').select(['id', 'payBy']).where(IS_OPEN).limit(count);
  const coming = await open.where('payBy', '>=', today).orderBy('payBy').execute();
  const missed = await open.where('payBy', '<', today).orderBy('payBy', 'desc').execute();
  const closest = sortBy([...coming, ...missed], ({ payBy }) =>
    Math.abs(daysBetween(today, payBy)),
  );
  return duesInOrder(scope, sortBy(closest.slice(0, count), 'payBy', 'id'), UNSETTLED);
}
