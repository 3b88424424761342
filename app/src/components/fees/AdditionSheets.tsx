import { newCharge, newFee, newOpeningBalance, type StudentFee } from '@fees/core/api/fees';
import type { Student } from '@fees/core/api/students';
import { monthOf } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAddition } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import { AmountField, FormSheet, Notice, showToast } from '../ui';
import { ChargeInputs } from './ChargeInputs';
import { FeeBatchField } from './FeeBatchField';
import { FeeTermsFields } from './FeeTermsFields';
import { hasEnded } from './feeWords';

interface Props {
  student: Pick<Student, 'id' | 'name'>;
  onClose: () => void;
}

export function NewFeeSheet({
  student,
  fees,
  onClose,
}: Props & { fees: StudentFee[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const add = useAddition(student.id);
  const form = useSchemaForm({
    schema: newFee,
    defaultValues: { feePlanId: '', startDate: today, firstPeriod: 'full', discountReason: '' },
    onSubmit: async (values, id) => {
      await add.mutateAsync({ to: 'fees', body: { ...values, id } });
      showToast(t('fees.fee.added'));
      onClose();
    },
  });
  const planId = useWatch({ control: form.control, name: 'feePlanId' });
  const isTwin = fees.some((fee) => fee.feePlanId === planId && !hasEnded(fee, monthOf(today)));
  return (
    <FormSheet form={form} title={t('fees.fee.add')} onClose={onClose}>
      <FeeTermsFields form={form} withOpeningBalance={false}>
        {isTwin ? (
          <Notice tone="warning" message={t('fees.fee.alreadyOnPlan', { name: student.name })} />
        ) : null}
        <FeeBatchField form={form} name="batchId" />
      </FeeTermsFields>
    </FormSheet>
  );
}

export function NewChargeSheet({ student, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddition(student.id);
  const form = useSchemaForm({
    schema: newCharge,
    defaultValues: { label: '', dueDate: useToday() },
    onSubmit: async (values, id) => {
      await add.mutateAsync({ to: 'charges', body: { ...values, id } });
      showToast(t('fees.charge.added'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('fees.charge.add')} onClose={onClose}>
      <ChargeInputs form={form} />
    </FormSheet>
  );
}

export function OpeningBalanceSheet({ student, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddition(student.id);
  const form = useSchemaForm({
    schema: newOpeningBalance,
    defaultValues: {},
    onSubmit: async (values, id) => {
      await add.mutateAsync({ to: 'opening-balance', body: { ...values, id } });
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('fees.charge.addOpening')} onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label={t('fees.charge.amount')}
        hint={t('fees.terms.openingHint')}
      />
    </FormSheet>
  );
}
