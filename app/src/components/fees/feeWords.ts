import type { NamedDue } from '@fees/core/api/dues';
import type { StudentFee } from '@fees/core/api/fees';
import { formatDay, formatShortMonth, type Month } from '@fees/core/calendar';
import type { Pause } from '@fees/core/ledger/types';
import type { Money } from '@fees/core/money';
import { i18n } from '../../i18n';
import type { BadgeProps } from '../ui/Badge';

type Format = (amount: Money) => string;

const joined = (parts: unknown[], between: string): string => parts.filter(Boolean).join(between);

export const hasEnded = (fee: StudentFee, thisMonth: Month): boolean =>
  fee.endMonth !== null && fee.endMonth < thisMonth;

export const pausesLeft = (fee: StudentFee, thisMonth: Month): Pause[] =>
  fee.pauses.filter((pause) => pause.toMonth >= thisMonth);

export function feeBadge(fee: StudentFee, thisMonth: Month): BadgeProps | undefined {
  if (hasEnded(fee, thisMonth)) return { label: i18n.t('fees.fee.ended'), tone: 'neutral' };
  const isPaused = pausesLeft(fee, thisMonth).some((pause) => pause.fromMonth <= thisMonth);
  return isPaused ? { label: i18n.t('fees.fee.paused'), tone: 'warning' } : undefined;
}

function pauseWords({ fromMonth, toMonth }: Pause): string {
  const months = { from: formatShortMonth(fromMonth), to: formatShortMonth(toMonth) };
  return i18n.t(fromMonth === toMonth ? 'fees.fee.pausedIn' : 'fees.fee.pausedBetween', months);
}

export function feeInWords(fee: StudentFee, thisMonth: Month, money: Format): string {
  const { periodMonths, endMonth, discountPercent, discount, discountReason: reason } = fee;
  const span = [
    periodMonths ? i18n.t('fees.fee.every', { count: periodMonths }) : i18n.t('fees.fee.oneTime'),
    i18n.t('fees.fee.from', { date: formatDay(fee.startDate) }),
    endMonth && i18n.t('fees.fee.until', { month: formatShortMonth(endMonth) }),
  ];
  const size = discountPercent ? `${discountPercent}%` : discount > 0 && money(discount);
  const off = size && i18n.t(reason ? 'fees.fee.offFor' : 'fees.fee.off', { size, reason });
  return joined(
    [joined(span, ' '), fee.batchName, off, ...pausesLeft(fee, thisMonth).map(pauseWords)],
    '\n',
  );
}

export function dueInWords(due: NamedDue, money: Format): string {
  const when =
    due.payBy > due.dueDate && due.status !== 'overdue' && due.unsettled > 0
      ? i18n.t('fees.preview.payBy', { date: formatDay(due.payBy) })
      : i18n.t('fees.tab.dueOn', { date: formatDay(due.dueDate) });
  const amount = money(due.amount + due.lateFeeApplied);
  const partPaid = due.paidAmount > 0 && due.status !== 'paid';
  return joined(
    [
      due.feeName,
      when,
      due.lateFeeApplied > 0 &&
        i18n.t('fees.tab.withLateFee', { amount: money(due.lateFeeApplied) }),
      partPaid && i18n.t('fees.tab.paidOf', { paid: money(due.paidAmount), amount }),
    ],
    '\n',
  );
}
