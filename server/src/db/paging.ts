import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { text, type Page, type PageQuery } from '@fees/core/api/common';
import { invalid } from '../http/errors';

export interface PageOrder<Row> {
  /** Columns that are never null, the last of them unique. */
  by: readonly (string | Expression<unknown>)[];
  direction?: 'asc' | 'desc';
  keyOf: (row: Row) => (string | number)[];
}

const cursorKey = z.array(
  z.union([z.string().refine((part) => text(1000).safeParse(part).success), z.int()]),
);

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    return cursorKey.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This cursor did not come from this list.');
  }
}

/** One page by key rather than by offset, so that the last page costs what the first does. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  { by, direction = 'asc', keyOf }: PageOrder<Row>,
): Promise<Page<Row>> {
  const columns = by.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
  let ordered = query;
  for (const column of columns) ordered = ordered.orderBy(column, direction);
  if (cursor) {
    const key = sql.join(readCursor(cursor, by.length));
    ordered = ordered.where(
      sql<SqlBool>`(${sql.join(columns)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${key})`,
    );
  }
  const rows = (await ordered.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** A page of a list that is short enough to be built whole. */
export function slicePage<Item>(items: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = Number(cursor ?? 0);
  if (!Number.isInteger(start) || start < 0)
    throw invalid('cursor', 'This cursor did not come from this list.');
  const end = start + limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
