import { newRefund } from '@fees/core/api/payments';
import type { Student } from '@fees/core/api/students';
import type { Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useRefunding } from '../../hooks/usePayments';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { AmountField, confirm, DateField, FormSheet, showToast, TextField } from '../ui';
import { MethodField } from './PaymentInputs';

interface Props {
  student: Pick<Student, 'id' | 'name'>;
  advance: Money;
  onClose: () => void;
}

export function RefundSheet({ student, advance, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const refund = useRefunding(student.id);
  const limit = t('payments.refund.limit', { amount: money(advance) });
  const form = useSchemaForm({
    schema: newRefund.extend({ amount: newRefund.shape.amount.max(advance, limit) }),
    defaultValues: { amount: advance, refundedOn: today, method: 'cash', note: '' },
    onSubmit: async (values, id) => {
      const amount = money(values.amount);
      const agreed = await confirm({
        title: t('payments.refund.askTitle', { amount }),
        message: t('payments.refund.askMessage', { name: student.name }),
        confirmLabel: t('payments.refund.title'),
      });
      if (!agreed) return false;
      await refund({ ...values, id });
      showToast(t('payments.refund.done', { amount }));
      onClose();
      return true;
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('payments.refund.open')}
      submitLabel={t('payments.refund.submit')}
      onClose={onClose}
    >
      <AmountField form={form} name="amount" label={t('payments.fields.amount')} hint={limit} />
      <MethodField form={form} name="method" label={t('payments.refund.method')} />
      <DateField form={form} name="refundedOn" label={t('payments.fields.paidOn')} max={today} />
      <TextField form={form} name="note" label={t('payments.refund.note')} optional />
    </FormSheet>
  );
}
