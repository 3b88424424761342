import {
  MOST_MONTHS_AHEAD,
  priceChange,
  type FeePlan,
  type PriceChange,
} from '@fees/core/api/plans';
import { addMonths, formatMonth, monthOf } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePrice, usePriceImpact } from '../../hooks/useFeePlans';
import { useMoney } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { AmountField, FormSheet, MonthField, Notice, showToast } from '../ui';
import { ImpactCard } from './ImpactCard';

function PriceImpact({ planId, price }: { planId: string; price: PriceChange }): ReactElement {
  return <ImpactCard query={usePriceImpact(planId, price)} />;
}

export function PriceSheet({
  plan,
  onClose,
}: {
  plan: FeePlan;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [money, thisMonth, change] = [useMoney(), monthOf(useToday()), useChangePrice(plan.id)];
  const form = useSchemaForm({
    schema: priceChange,
    defaultValues: { fromMonth: addMonths(thisMonth, 1) },
    onSubmit: async (price) => {
      await change.mutateAsync(price);
      showToast(t('plans.price.saved'));
      onClose();
    },
  });
  const typed = useWatch({ control: form.control });
  const price = priceChange.safeParse(typed).data;
  const replaced = plan.prices.find(({ fromMonth }) => fromMonth === typed.fromMonth);
  return (
    <FormSheet
      form={form}
      title={t('plans.price.title')}
      submitLabel={t('plans.price.save')}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label={t('plans.price.amount')}
        hint={t('plans.price.now', { amount: money(plan.amount) })}
      />
      <MonthField
        form={form}
        name="fromMonth"
        label={t('plans.price.fromMonth')}
        hint={t('plans.price.fromHint')}
        min={thisMonth}
        max={addMonths(thisMonth, MOST_MONTHS_AHEAD)}
      />
      {typed.fromMonth === thisMonth ? (
        <Notice tone="warning" message={t('plans.price.thisMonth')} />
      ) : null}
      {replaced ? (
        <Notice
          tone="info"
          message={t('plans.price.replaces', {
            amount: money(replaced.amount),
            month: formatMonth(replaced.fromMonth),
          })}
        />
      ) : null}
      {plan.name.includes(money(plan.amount)) ? (
        <Notice tone="info" message={t('plans.price.inName')} />
      ) : null}
      {price ? <PriceImpact planId={plan.id} price={price} /> : null}
    </FormSheet>
  );
}
