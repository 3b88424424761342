import { dueLowering, type DueStory } from '@fees/core/api/dues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDueStep } from '../../hooks/useStudentFees';
import { AmountField, confirm, FormSheet, showToast, TextField } from '../ui';

export function LowerDueSheet({
  due,
  onClose,
}: {
  due: DueStory;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const step = useDueStep(due.id);
  const full = due.amount + due.loweredBy;
  const form = useSchemaForm({
    schema: dueLowering.extend({
      amount: dueLowering.shape.amount.lt(full, t('fees.due.lowerLimit', { amount: money(full) })),
    }),
    defaultValues: { reason: due.loweredReason ?? '' },
    onSubmit: async (body) => {
      const agreed = await confirm({
        title: t('fees.due.lowerAsk', { amount: money(body.amount) }),
        message: t('fees.due.lowerMessage'),
        confirmLabel: t('fees.due.lowerConfirm'),
      });
      if (!agreed) return false;
      await step.mutateAsync({ step: 'lower', body });
      showToast(t('common.saved'));
      onClose();
      return true;
    },
  });
  return (
    <FormSheet form={form} title={t('fees.due.lower')} onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label={t('fees.due.lowerTo')}
        hint={t('fees.due.lowerToHint', { amount: money(due.amount) })}
      />
      <TextField form={form} name="reason" label={t('fees.due.lowerReason')} />
    </FormSheet>
  );
}
