import { pageQuery } from '@fees/core/api/common';
import {
  dueFilter,
  dueList,
  dueListQuery,
  paymentFilter,
  paymentList,
} from '@fees/core/api/dueList';
import {
  dashboard,
  defaulterList,
  forecast,
  monthQuery,
  monthSummary,
  revenue,
  revenueQuery,
} from '@fees/core/api/totals';
import { monthOf, type Month } from '@fees/core/calendar';
import { sumOf } from '@fees/core/money';
import { slicePage } from '../db/paging';
import { readRoute, type Route } from '../http/route';
import type { Scope } from '../institutes/scope';
import { everyPayment, listPayments } from './collected';
import {
  csvFile,
  DEFAULTER_COLUMNS,
  DUE_COLUMNS,
  PAYMENT_COLUMNS,
  shareColumns,
  statementLines,
} from './csv';
import { dashboardOf } from './dashboard';
import { everyDue, listDues } from './dueList';
import { forecastOf } from './forecast';
import { monthSummaryOf } from './month';
import { everyDefaulter, revenueOf } from './reports';
import { statementOf } from './statement';

const FIGURES = { method: 'GET', need: 'payments' } as const;
const REPORT = { method: 'GET', need: ['reports', 'payments'] } as const;

const askedMonth = (scope: Scope, query: { month?: Month }): Month =>
  query.month ?? monthOf(scope.today);

export const totalsRoutes: Route[] = [
  readRoute({
    ...FIGURES,
    path: '/dashboard',
    summary: "A month's collected and pending totals, with the chart and the nearest dues",
    query: monthQuery,
    answer: dashboard,
    handle: (scope, { query }) => dashboardOf(scope, askedMonth(scope, query)),
  }),
  readRoute({
    ...FIGURES,
    path: '/dues',
    summary: 'The dues behind a figure, with the total of the whole filter',
    query: dueListQuery,
    answer: dueList,
    handle: (scope, { query }) => listDues(scope, query),
  }),
  readRoute({
    ...FIGURES,
    path: '/payments',
    summary: 'The payments of a month or a day, with the dues they settled',
    query: paymentFilter.extend(pageQuery.shape),
    answer: paymentList,
    handle: (scope, { query }) => listPayments(scope, query),
  }),
  readRoute({
    ...REPORT,
    path: '/reports/month',
    summary: "A month's breakdowns and its statement",
    query: monthQuery,
    answer: monthSummary,
    handle: (scope, { query }) => monthSummaryOf(scope, askedMonth(scope, query)),
  }),
  readRoute({
    ...REPORT,
    path: '/reports/forecast',
    summary: 'What the next three months should bring',
    answer: forecast,
    handle: forecastOf,
  }),
  readRoute({
    ...REPORT,
    path: '/reports/revenue',
    summary: 'Revenue by month, batch or method',
    query: revenueQuery,
    answer: revenue,
    handle: (scope, { query }) => revenueOf(scope, query.by, askedMonth(scope, query)),
  }),
  readRoute({
    ...REPORT,
    path: '/reports/defaulters',
    summary: 'Students with overdue fees, the largest amount first',
    query: pageQuery,
    answer: defaulterList,
    async handle(scope, { query }) {
      const all = await everyDefaulter(scope);
      const total = sumOf(all, ({ overdue }) => overdue);
      return { ...slicePage(all, query), total, count: all.length };
    },
  }),
  readRoute({
    ...REPORT,
    path: '/reports/payments.csv',
    summary: "A month's payments as a CSV file",
    query: paymentFilter,
    async handle(scope, { query, reply }) {
      const name = `payments-${query.day ?? askedMonth(scope, query)}`;
      return csvFile(reply, name, PAYMENT_COLUMNS, await everyPayment(scope, query));
    },
  }),
  readRoute({
    ...REPORT,
    path: '/reports/dues.csv',
    summary: 'The dues of a filter as a CSV file',
    query: dueFilter,
    handle: async (scope, { query, reply }) =>
      csvFile(reply, `dues-${scope.today}`, DUE_COLUMNS, await everyDue(scope, query)),
  }),
  readRoute({
    ...REPORT,
    path: '/reports/statement.csv',
    summary: "A month's statement as a CSV file",
    query: monthQuery,
    async handle(scope, { query, reply }) {
      const month = askedMonth(scope, query);
      const lines = statementLines(await statementOf(scope, month));
      return csvFile(reply, `statement-${month}`, shareColumns('line'), lines);
    },
  }),
  readRoute({
    ...REPORT,
    path: '/reports/revenue.csv',
    summary: 'Revenue by month, batch or method as a CSV file',
    query: revenueQuery,
    async handle(scope, { query, reply }) {
      const month = askedMonth(scope, query);
      const { rows } = await revenueOf(scope, query.by, month);
      return csvFile(reply, `revenue-by-${query.by}-${month}`, shareColumns(query.by), rows);
    },
  }),
  readRoute({
    ...REPORT,
    path: '/reports/defaulters.csv',
    summary: 'Students with overdue fees as a CSV file',
    handle: async (scope, { reply }) =>
      csvFile(reply, `defaulters-${scope.today}`, DEFAULTER_COLUMNS, await everyDefaulter(scope)),
  }),
];
