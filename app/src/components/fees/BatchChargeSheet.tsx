import { newCharge } from '@fees/core/api/fees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBatchCharge } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import { confirm, FormSheet, showToast } from '../ui';
import { ChargeInputs } from './ChargeInputs';

interface Props {
  batch: { id: string; name: string };
  onClose: () => void;
}

/** For members who meet `BILLING_NEED`. Mount it only while it is open. */
export function BatchChargeSheet({ batch, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const charge = useBatchCharge(batch.id);
  const form = useSchemaForm({
    schema: newCharge,
    defaultValues: { label: '', dueDate: useToday() },
    onSubmit: async (values, id) => {
      const agreed = await confirm({
        title: t('fees.charge.batchAsk', { batch: batch.name }),
        message: t('fees.charge.batchMessage', {
          amount: money(values.amount),
          label: values.label,
        }),
        confirmLabel: t('fees.charge.batchConfirm'),
      });
      if (!agreed) return false;
      const { students, total } = await charge.mutateAsync({ ...values, id });
      showToast(t('fees.charge.batchDone', { count: students, total: money(total) }));
      onClose();
      return true;
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('fees.charge.forBatch', { batch: batch.name })}
      submitLabel={t('fees.charge.add')}
      onClose={onClose}
    >
      <ChargeInputs form={form} amountHint={t('fees.charge.each')} />
    </FormSheet>
  );
}
