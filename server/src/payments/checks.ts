import type { Day } from '@fees/core/calendar';
import type { Due, Ledger } from '@fees/core/ledger/types';
import { invalid, notFound } from '../http/errors';
import type { Scope } from '../institutes/scope';

export function refuseFuture(scope: Scope, field: string, day: Day | undefined): void {
  if (day !== undefined && day > scope.today)
    throw invalid(field, 'The date cannot be in the future.');
}

/** A 404 for a due that is not this student's. */
export function dueIn(ledger: Pick<Ledger, 'dues'>, dueId: string): Due {
  const due = ledger.dues.find(({ id }) => id === dueId);
  if (!due) throw notFound('due');
  return due;
}
