import type { FeePlan, PlanOutline } from '@fees/core/api/plans';
import { isOneTime, monthsPerPeriod } from '@fees/core/ledger/periods';
import type { Money } from '@fees/core/money';
import { i18n } from '../../i18n';
import type { Choice } from '../ui/Chips';

// Hermes has no Intl.PluralRules for ordinals, and a due day is at most 28.
const ENDINGS: Record<number, 'st' | 'nd' | 'rd'> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
};

/** `₹1,500 every month, due on the 5th` */
export function termsInWords(
  plan: PlanOutline & Partial<FeePlan>,
  money: (amount: Money) => string,
): string {
  const rhythm = isOneTime(plan)
    ? i18n.t('plans.terms.parts', { count: plan.instalments?.length || 1 })
    : i18n.t('plans.terms.every', { count: monthsPerPeriod(plan) });
  const day = i18n.t(`plans.terms.day.${ENDINGS[plan.dueDay] ?? 'th'}`, { day: plan.dueDay });
  return plan.amount === undefined
    ? i18n.t('plans.terms.unpriced', { rhythm, day })
    : i18n.t('plans.terms.priced', { amount: money(plan.amount), rhythm, day });
}

export const planOption = (
  plan: PlanOutline,
  money: (amount: Money) => string,
): Choice<string> => ({
  value: plan.id,
  label: plan.name,
  hint: termsInWords(plan, money),
});

export const offsetInWords = (count: number): string =>
  count === 0 ? i18n.t('plans.terms.onTheDay') : i18n.t('plans.terms.days', { count });
