import { paymentFields } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import {
  lateFeesInTheWay,
  likelyDuplicate,
  previewPayment,
  type DraftPayment,
} from '@fees/core/ledger/paymentPreview';
import { sumOf, type Money } from '@fees/core/money';
import memoize from 'lodash/memoize';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCan, useMoney } from '../../hooks/useMembership';
import type { Payer } from '../../hooks/usePayer';
import { usePaymentRecording } from '../../hooks/usePayments';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { useGo } from '../../navigation/useGo';
import { newId } from '../../platform/ids';
import {
  AmountField,
  Button,
  confirm,
  DateField,
  FormPage,
  Notice,
  SettingsGroup,
  showToast,
  SwitchRow,
} from '../ui';
import { ChosenDueField, MethodField, ReferenceField } from './PaymentInputs';
import { PaymentPreviewCard } from './PaymentPreviewCard';
import { SiblingOffer } from './SiblingOffer';
import { useFamilySplit } from './useFamilySplit';

interface Props {
  payer: Payer;
  /** The due that the payment is for, if the form was opened from one. */
  dueId?: string;
}

export function PaymentForm({ payer: current, dueId }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const money = useMoney();
  const today = useToday();
  // While it saves, the form must not see its own payment and call that a duplicate.
  const [frozen, setFrozen] = useState<Payer>();
  const payer = frozen ?? current;
  const { ledger } = payer;
  const record = usePaymentRecording();
  // One id per sibling, so that saving again records nobody twice.
  const [paymentIdFor] = useState(() => memoize<(siblingId: string) => string>(() => newId()));
  const [waiving, setWaiving] = useState(false);

  const openDues = ledger?.dues.filter((due) => due.unsettled > 0) ?? [];
  const leftOn = (id?: string): number | undefined =>
    openDues.find((due) => due.id === id)?.unsettled;

  const form = useSchemaForm({
    schema: paymentFields,
    defaultValues: {
      amount: leftOn(dueId) ?? (payer.balance || undefined),
      paidOn: today,
      method: payer.method,
      reference: '',
      dueId: !ledger || leftOn(dueId) ? dueId : undefined,
    },
    onSubmit: async (values, id) => {
      if (duplicateWarning && !(await askAboutDuplicate(duplicateWarning))) return false;
      setFrozen(payer);
      const parts = [
        { id, student: payer, fields: { amount: ownAmount, waiveLateFees } },
        ...shares.map(({ sibling, amount }) => ({
          id: paymentIdFor(sibling.id),
          student: sibling,
          fields: { amount, dueId: undefined },
        })),
      ].filter(({ fields }) => fields.amount > 0);
      let synced = true;
      try {
        for (const { id: paymentId, student, fields } of parts) {
          const body = { ...values, ...fields, studentId: student.id };
          if (!(await record(paymentId, body, student.name)).synced) synced = false;
        }
      } catch (error) {
        setFrozen(undefined);
        throw error;
      }
      if (synced) {
        const name = parts.map(({ student }) => student.name).join(', ');
        showToast(t('payments.form.recorded', { amount: money(values.amount), name }));
        go.replace('Receipt', { paymentId: parts[0]?.id ?? id });
      } else {
        showToast(t('outbox.savedHere'), 'info');
        go.back();
      }
      return true;
    },
  });

  const typed = paymentFields.safeParse(useWatch({ control: form.control })).data;
  const split = useFamilySplit(payer, typed?.amount ?? 0);
  const { shares, ownAmount } = split;
  const draft: DraftPayment | undefined =
    typed && ownAmount > 0 ? { ...typed, amount: ownAmount, id: 'draft' } : undefined;
  const waivable = ledger && draft && can('owner') ? lateFeesInTheWay(ledger, draft, today) : [];
  const waiveLateFees = waiving && waivable.length > 0 ? waivable.map(({ id }) => id) : undefined;
  const twin = draft && likelyDuplicate(payer.earlierPayments, draft);
  const twinFacts = twin && { amount: money(twin.amount), date: formatDay(twin.paidOn) };
  const duplicateWarning =
    twin &&
    twinFacts &&
    ('receiptNumber' in twin
      ? t('payments.form.duplicate', { ...twinFacts, number: twin.receiptNumber })
      : t('payments.form.duplicateWaiting', twinFacts));

  const askAboutDuplicate = (message: string): Promise<boolean> =>
    confirm({
      title: t('payments.form.duplicateTitle'),
      message,
      confirmLabel: t('payments.form.saveAnyway'),
    });

  const setAmount = (amount: Money): void =>
    form.setValue('amount', amount, { shouldValidate: true });

  function suggestFor(id: string): void {
    const amount = leftOn(id);
    if (amount && !form.getFieldState('amount').isDirty) setAmount(amount);
  }

  const nextDue = payer.balance === 0 && !typed ? openDues[0] : undefined;
  const standing = [
    payer.balance > 0
      ? t('payments.form.owes', { amount: money(payer.balance) })
      : t('payments.form.owesNothing'),
    payer.waitingAmount > 0 &&
      t('payments.form.afterWaiting', { amount: money(payer.waitingAmount) }),
  ];

  return (
    <FormPage
      form={form}
      title={t('payments.record')}
      subtitle={payer.name}
      submitLabel={
        typed
          ? t('payments.form.submitAmount', { amount: money(typed.amount) })
          : t('payments.form.submit')
      }
    >
      <AmountField
        form={form}
        name="amount"
        label={t('payments.fields.amount')}
        hint={standing.filter(Boolean).join(' ')}
      />
      {nextDue ? (
        <Button
          small
          variant="soft"
          label={t('payments.form.payAhead', {
            period: nextDue.periodLabel,
            amount: money(nextDue.unsettled),
          })}
          onPress={() => setAmount(nextDue.unsettled)}
        />
      ) : null}
      <SiblingOffer siblings={payer.siblings} split={split} onAmount={setAmount} />
      {duplicateWarning ? (
        <Notice
          tone="warning"
          title={t('payments.form.duplicateTitle')}
          message={duplicateWarning}
        />
      ) : null}
      {waivable.length > 0 ? (
        <SettingsGroup>
          <SwitchRow
            title={t('payments.form.waive', {
              amount: money(sumOf(waivable, (due) => due.lateFeeApplied)),
            })}
            hint={t('payments.form.waiveHint')}
            value={waiving}
            onChange={setWaiving}
          />
        </SettingsGroup>
      ) : null}
      <MethodField form={form} name="method" label={t('payments.fields.method')} />
      <DateField form={form} name="paidOn" label={t('payments.fields.paidOn')} max={today} />
      <ReferenceField form={form} name="reference" />
      {ledger && draft ? (
        <PaymentPreviewCard
          preview={previewPayment(ledger, { ...draft, waiveLateFees }, today)}
          siblings={shares}
        />
      ) : null}
      {ledger ? null : (
        <Notice
          message={t(dueId ? 'payments.preview.unknownChosen' : 'payments.preview.unknown')}
        />
      )}
      {openDues.length > 1 || leftOn(dueId) ? (
        <ChosenDueField form={form} name="dueId" dues={openDues} onPicked={suggestFor} />
      ) : null}
    </FormPage>
  );
}
