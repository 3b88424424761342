import { addMonths, earlier, formatMonth, later, monthOf, type Month } from '@fees/core/calendar';
import { resumeFee } from '@fees/core/ledger/entries';
import { isOneTime, monthsPerPeriod, periodMonths } from '@fees/core/ledger/periods';
import { isUpcoming } from '@fees/core/ledger/status';
import type { Pause } from '@fees/core/ledger/types';
import { conflict, invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { editFee, liveDuesOf } from './edit';

const LONGEST_PAUSE_MONTHS = 24;

const touches = (a: Pause, b: Pause): boolean =>
  a.fromMonth <= addMonths(b.toMonth, 1) && b.fromMonth <= addMonths(a.toMonth, 1);

const joined = (a: Pause, b: Pause): Pause => ({
  fromMonth: earlier(a.fromMonth, b.fromMonth),
  toMonth: later(a.toMonth, b.toMonth),
});

export function pauseFee(change: Change, feeId: string, pause: Pause): Promise<void> {
  const { fromMonth, toMonth } = pause;
  return editFee(change, feeId, (fee, { plan, title, log }) => {
    if (isOneTime(plan)) throw conflict('one_time_fee', 'A one-time fee cannot be paused.');
    if (fromMonth <= monthOf(change.today)) {
      throw invalid(
        'fromMonth',
        'A pause can begin next month at the earliest. For a month that has begun, waive its due.',
      );
    }
    if (toMonth >= addMonths(fromMonth, LONGEST_PAUSE_MONTHS))
      throw invalid('toMonth', `A pause can last ${LONGEST_PAUSE_MONTHS} months at most.`);
    if (fee.pauses.some((old) => old.fromMonth <= fromMonth && toMonth <= old.toMonth)) return;

    const whole = fee.pauses.filter((old) => touches(old, pause)).reduce(joined, pause);
    const [period] = periodMonths(fee, plan, whole.fromMonth);
    if (!period) throw invalid('fromMonth', 'The fee has ended by then.');
    const periodEnd = addMonths(period, monthsPerPeriod(plan) - 1);
    if (periodEnd > whole.toMonth) {
      throw invalid(
        'toMonth',
        `Only whole periods are paused. The next one runs until ${formatMonth(periodEnd)}.`,
      );
    }
    fee.pauses = [...fee.pauses.filter((old) => !touches(old, pause)), whole].sort((a, b) =>
      a.fromMonth.localeCompare(b.fromMonth),
    );
    log('fee.paused', `Paused ${title} from ${formatMonth(fromMonth)} to ${formatMonth(toMonth)}.`);
  });
}

/** Lifts every pause from `fromMonth` on. Paused months that have passed stay unbilled. */
export function unpauseFee(change: Change, feeId: string, fromMonth: Month): Promise<void> {
  const thisMonth = monthOf(change.today);
  return editFee(change, feeId, (fee, { plan, title, log }) => {
    if (fromMonth < thisMonth)
      throw invalid('fromMonth', 'A fee can resume this month at the earliest.');
    const lifted = fee.pauses.filter((pause) => pause.toMonth >= fromMonth);
    if (lifted.length === 0) return;
    if (fromMonth === thisMonth && lifted.some((pause) => pause.fromMonth <= thisMonth))
      resumeFee(fee, plan, change.today);
    fee.pauses = fee.pauses
      .filter((pause) => pause.fromMonth < fromMonth)
      .map((pause) => ({ ...pause, toMonth: earlier(pause.toMonth, addMonths(fromMonth, -1)) }));
    log('fee.resumed', `Resumed ${title} from ${formatMonth(fromMonth)}.`);
  });
}

/** Sets the last month billed. Null lets the fee run on. */
export function endFee(change: Change, feeId: string, endMonth: Month | null): Promise<void> {
  const { today } = change;
  return editFee(change, feeId, (fee, { ledger, plan, title, log }) => {
    if (endMonth === fee.endMonth) return;
    if (endMonth !== null) {
      if (endMonth < monthOf(fee.startDate))
        throw invalid('endMonth', 'The last month is before the start date.');
      const billed = liveDuesOf(ledger.dues, fee.id).find(
        (due) => monthOf(due.dueDate) > endMonth && !isUpcoming(due, today) && !due.waivedOn,
      );
      if (billed) {
        throw invalid(
          'endMonth',
          `${billed.periodLabel} is already billed. Choose a later month, or waive that due first.`,
        );
      }
    }
    const hadEnded = fee.endMonth !== null && fee.endMonth < monthOf(today);
    if (hadEnded && (endMonth === null || endMonth >= monthOf(today))) resumeFee(fee, plan, today);
    fee.endMonth = endMonth;
    if (endMonth === null) log('fee.resumed', `Let ${title} run on, with no last month.`);
    else log('fee.ended', `Ended ${title} after ${formatMonth(endMonth)}.`);
  });
}
