import { feeEdit, newFee, type StudentFee } from '@fees/core/api/fees';
import { addMonths, earlier, monthOf } from '@fees/core/calendar';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFeeEdit, useFeeStep } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import { AppText, confirm, FormSheet, MonthField, showToast } from '../ui';
import { DiscountInputs } from './DiscountInputs';
import { FeeBatchField } from './FeeBatchField';
import { FeeTermsFields } from './FeeTermsFields';

export interface FeeSheetProps {
  fee: StudentFee;
  onClose: () => void;
}

const EDITABLE = ['batchId', 'discount', 'discountPercent', 'discountReason'] as const;

export function DiscountSheet({ fee, onClose }: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const nextMonth = addMonths(monthOf(useToday()), 1);
  const edit = useFeeEdit(fee.id);
  const form = useSchemaForm({
    schema: feeEdit,
    defaultValues: { ...pick(fee, EDITABLE), discountFrom: nextMonth },
    onSubmit: async (values) => {
      // An untouched discount must not reprice anything.
      const isSame =
        values.discount === fee.discount &&
        values.discountPercent === fee.discountPercent &&
        values.discountFrom === nextMonth;
      await edit.mutateAsync(isSame ? pick(values, 'batchId', 'discountReason') : values);
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('fees.fee.edit')} onClose={onClose}>
      <DiscountInputs form={form} />
      {fee.periodMonths ? (
        <MonthField
          form={form}
          name="discountFrom"
          label={t('fees.fee.discountFrom')}
          hint={t('fees.fee.discountFromHint')}
          min={can('owner') ? earlier(fee.billedFrom, nextMonth) : nextMonth}
          max={nextMonth}
        />
      ) : (
        <AppText variant="hint">{t('fees.fee.discountOnAll')}</AppText>
      )}
      <FeeBatchField form={form} name="batchId" />
    </FormSheet>
  );
}

export function FeeCorrectionSheet({ fee, onClose }: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const step = useFeeStep(fee.id);
  const form = useSchemaForm({
    schema: newFee,
    defaultValues: {
      ...pick(fee, ...EDITABLE, 'feePlanId', 'startDate', 'endMonth', 'firstPeriod'),
      billFrom: fee.billedFrom,
    },
    onSubmit: async (values, id) => {
      const agreed = await confirm({
        title: t('fees.fee.correctAsk'),
        message: t('fees.fee.correctMessage'),
        confirmLabel: t('fees.fee.correctSubmit'),
      });
      if (!agreed) return false;
      await step.mutateAsync({ step: 'correct', body: { ...values, id } });
      showToast(t('fees.fee.corrected'));
      onClose();
      return true;
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('fees.fee.correct')}
      submitDisabled={!form.dirty}
      onClose={onClose}
    >
      <FeeTermsFields form={form} withOpeningBalance={false} pauses={fee.pauses} />
    </FormSheet>
  );
}
