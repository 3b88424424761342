import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { firstDay, lastDay, type Day, type Month } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';

/** From one day to another, both included. */
export type Span = readonly [from: Day, to: Day];

export const FIRST_DAY_EVER = '0000-01-01';
export const LAST_DAY_EVER = '9999-12-31';

export const spanOf = (month: Month): Span => [firstDay(month), lastDay(month)];

export const within = (day: Expression<unknown>, [from, to]: Span): RawBuilder<SqlBool> =>
  sql`${day} between ${from} and ${to}`;

export const sum = (value: Expression<unknown>): RawBuilder<Money> =>
  sql`coalesce(sum(${value}), 0)`;

export const sumWhere = (
  value: Expression<unknown>,
  condition: Expression<SqlBool>,
): RawBuilder<Money> => sql`coalesce(sum(${value}) filter (where ${condition}), 0)`;

export const COUNT = sql<number>`count(*)`;

export interface Tally {
  total: Money;
  count: number;
}

export function tally<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  value: Expression<unknown>,
): Promise<Tally> {
  const totals = query.select([sum(value).as('total'), COUNT.as('count')]);
  return totals.executeTakeFirstOrThrow() as Promise<Tally>;
}
