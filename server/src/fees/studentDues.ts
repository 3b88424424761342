import type { Page, PageQuery } from '@fees/core/api/common';
import type { NamedDue } from '@fees/core/api/dues';
import { sumOf, type Money } from '@fees/core/money';
import { slicePage } from '../db/paging';
import { prepared, type Slot } from '../db/prepared';
import type { Scope } from '../institutes/scope';
import { creditView, DUE_VIEW_COLUMNS, dueView } from '../ledger/views';
import { feeNamesOf } from './names';

const standingDuesOf = prepared((db, studentId: Slot) =>
  db
    .selectFrom('dues')
    .select([...DUE_VIEW_COLUMNS, 'feeId', 'seq'])
    .where('studentId', '=', studentId)
    .where('withdrawnOn', 'is', null),
);

export async function describeDues(
  scope: Scope,
  studentId: string,
  query: PageQuery,
): Promise<Page<NamedDue> & { total: Money }> {
  const { db, today } = scope;
  const student = await scope.find('students', studentId);
  const feeNames = await feeNamesOf(db, studentId);
  const rows = await standingDuesOf(db, studentId);
  rows.sort((a, b) => (a.dueDate === b.dueDate ? a.seq - b.seq : a.dueDate < b.dueDate ? -1 : 1));
  const dues = rows.map((due): NamedDue =>
    Object.assign(dueView(due, today), { feeName: feeNames.get(due.feeId) ?? null }),
  );
  if (student.credit > 0) dues.push({ ...creditView(student, today), feeName: null });
  return { ...slicePage(dues, query), total: sumOf(dues, (due) => due.unsettled) };
}
