import { fieldsOf, type FeePlan } from '@fees/core/api/plans';
import { formatMonth, MONTH_NAMES, monthOf } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { AppText, Card, Divider, KeyValue } from '../ui';
import { offsetInWords, termsInWords } from './planWords';

const ascending = (numbers: number[]): number[] => [...numbers].sort((a, b) => a - b);

export function TermsCard({ plan }: { plan: FeePlan }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { instalments = [] } = fieldsOf(plan);
  const listed = (words: (string | undefined)[]): string =>
    words.join(', ') || t('plans.terms.none');
  return (
    <Card>
      <AppText variant="strong">{termsInWords(plan, money)}</AppText>
      <Divider />
      {instalments.map(({ monthOffset, amount }, index) => (
        <KeyValue
          key={monthOffset}
          label={t('plans.instalments.amount', { number: index + 1 })}
          hint={t('plans.instalments.when', { count: monthOffset })}
          value={money(amount)}
        />
      ))}
      {instalments.length > 0 ? <Divider /> : null}
      <KeyValue
        label={t('plans.form.lateFee')}
        value={plan.lateFee ? money(plan.lateFee) : t('plans.terms.none')}
      />
      {plan.graceDays > 0 ? (
        <KeyValue label={t('plans.form.graceDays')} value={offsetInWords(plan.graceDays)} />
      ) : null}
      {plan.breakMonths.length > 0 ? (
        <KeyValue
          label={t('plans.form.breakMonths')}
          value={listed(ascending(plan.breakMonths).map((month) => MONTH_NAMES[month - 1]))}
        />
      ) : null}
      <KeyValue
        label={t('plans.detail.reminders')}
        value={listed(ascending(plan.reminderOffsets).reverse().map(offsetInWords))}
      />
      <KeyValue
        label={t('plans.detail.followUps')}
        value={listed(ascending(plan.followUpOffsets).map(offsetInWords))}
      />
    </Card>
  );
}

/** Newest first. */
export function PriceHistory({ plan }: { plan: FeePlan }): ReactElement {
  const { t } = useTranslation();
  const [money, thisMonth] = [useMoney(), monthOf(useToday())];
  const prices = [{ fromMonth: '', amount: plan.baseAmount }, ...plan.prices].reverse();
  const current = prices.findIndex(({ fromMonth }) => fromMonth <= thisMonth);
  return (
    <Card>
      {prices.map(({ fromMonth, amount }, index) => (
        <KeyValue
          key={fromMonth}
          strong={index === current}
          label={
            fromMonth
              ? t('plans.detail.from', { month: formatMonth(fromMonth) })
              : t('plans.detail.firstPrice')
          }
          hint={
            index > current
              ? undefined
              : t(index === current ? 'plans.detail.current' : 'plans.detail.coming')
          }
          value={money(amount)}
        />
      ))}
    </Card>
  );
}
