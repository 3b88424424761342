import {
  PAYMENT_FIELDS,
  paymentFields,
  type PaymentFields,
  type Receipt,
} from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { usePayerLedger, usePaymentCorrection } from '../../hooks/usePayments';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { AmountField, confirm, DateField, FormSheet, showToast } from '../ui';
import { ChosenDueField, MethodField, ReferenceField } from './PaymentInputs';

interface Props {
  receipt: Receipt;
  onClose: () => void;
}

export function CorrectionSheet({ receipt, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const correct = usePaymentCorrection(receipt);
  // What the sheet opened with: a field that someone else corrects meanwhile is not ours to send.
  const [opened] = useState(() => pick(receipt, PAYMENT_FIELDS));
  const dues = (usePayerLedger(receipt.studentId).data?.dues ?? []).filter(
    ({ id, unsettled }) =>
      unsettled > 0 || id === opened.dueId || receipt.allocations.some(({ dueId }) => dueId === id),
  );

  const inWords = (values: PaymentFields): Record<keyof PaymentFields, string> => ({
    amount: money(values.amount),
    paidOn: formatDay(values.paidOn),
    method: t(`payments.methods.${values.method}`),
    reference: values.reference || t('payments.correct.none'),
    dueId: dues.find(({ id }) => id === values.dueId)?.periodLabel ?? t('payments.correct.none'),
  });

  async function save(values: PaymentFields, id: string): Promise<boolean> {
    const changed = PAYMENT_FIELDS.filter((field) => values[field] !== opened[field]);
    if (changed.length > 0) {
      const lines = changed.map((field) =>
        t('payments.correct.change', {
          field: t(`payments.fields.${field}`),
          from: inWords(opened)[field],
          to: inWords(values)[field],
        }),
      );
      const agreed = await confirm({
        title: t('payments.correct.askTitle', { number: receipt.receiptNumber }),
        message: lines.join('\n'),
        confirmLabel: t('payments.correct.confirm'),
      });
      if (!agreed) return false;
      const outcome = await correct(id, pick(values, changed));
      if (!outcome.synced) showToast(t('outbox.savedHere'), 'info');
      else if (changed.some((field) => outcome.answer[field] !== values[field]))
        showToast(t('payments.correct.outdated'), 'info');
      else showToast(t('payments.correct.done'));
    }
    onClose();
    return true;
  }

  const form = useSchemaForm({ schema: paymentFields, defaultValues: opened, onSubmit: save });

  return (
    <FormSheet
      form={form}
      title={t('payments.correct.title')}
      submitLabel={t('payments.correct.submit')}
      onClose={onClose}
    >
      <AmountField form={form} name="amount" label={t('payments.fields.amount')} />
      <MethodField form={form} name="method" label={t('payments.fields.method')} />
      <DateField form={form} name="paidOn" label={t('payments.fields.paidOn')} max={today} />
      <ReferenceField form={form} name="reference" />
      {dues.length > 0 ? <ChosenDueField form={form} name="dueId" dues={dues} /> : null}
    </FormSheet>
  );
}
