import { addDays, monthOf, type Day } from '../calendar';
import { sumOf, type Money } from '../money';
import type { Due, DueStatus } from './types';

/** A due whose month has not begun stays outside the student's balance and fee status. */
export const isUpcoming = (due: Pick<Due, 'dueDate'>, today: Day): boolean =>
  monthOf(due.dueDate) > monthOf(today);

export type StatusFacts = Pick<Due, 'waivedOn' | 'unsettled' | 'payBy' | 'paidAmount'>;

export function dueStatus(due: StatusFacts, today: Day): DueStatus {
  if (due.waivedOn !== null) return 'waived';
  if (due.unsettled === 0) return 'paid';
  if (due.payBy < today) return 'overdue';
  return due.paidAmount > 0 ? 'partial' : 'pending';
}

/** The day from whose start a due that is still short carries its late fee. */
export const lateFeeDay = (due: Pick<Due, 'payBy' | 'graceDays'>): Day =>
  addDays(due.payBy, due.graceDays + 1);

export const FEE_STATUSES = ['overdue', 'partial', 'pending', 'paid'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export interface Standing {
  /** Owed now: unsettled on dues whose month has begun. */
  balance: Money;
  overdue: Money;
  feeStatus: FeeStatus;
}

/** Settled dues change nothing here, so a caller may pass the open ones alone. */
export function standingOf(
  dues: readonly (StatusFacts & Pick<Due, 'dueDate'>)[],
  today: Day,
): Standing {
  const open = dues.filter((due) => due.unsettled > 0 && !isUpcoming(due, today));
  const statuses = open.map((due) => dueStatus(due, today));
  return {
    balance: sumOf(open, (due) => due.unsettled),
    overdue: sumOf(open, (due) => (due.payBy < today ? due.unsettled : 0)),
    feeStatus: FEE_STATUSES.find((status) => statuses.includes(status)) ?? 'paid',
  };
}
