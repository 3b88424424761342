import { formatShortDay } from '@fees/core/calendar';
import { PAYMENT_METHODS, type Due } from '@fees/core/ledger/types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { ChipField, SelectField, TextField, type FieldProps } from '../ui';

type Unlabelled<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

export function MethodField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`payments.methods.${value}`),
  }));
  return <ChipField {...props} options={options} />;
}

export function ReferenceField<Values extends FieldValues>(
  props: Unlabelled<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      optional
      icon="pricetag-outline"
      autoCorrect={false}
      label={t('payments.fields.reference')}
      placeholder={t('payments.fields.referencePlaceholder')}
    />
  );
}

export function ChosenDueField<Values extends FieldValues>({
  dues,
  ...props
}: Unlabelled<Values> & {
  dues: readonly Due[];
  onPicked?: (dueId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const options = dues.map(({ id, periodLabel, unsettled, dueDate }) => ({
    value: id,
    label: periodLabel,
    hint: t('payments.fields.dueLeft', { amount: money(unsettled), date: formatShortDay(dueDate) }),
  }));
  return (
    <SelectField
      {...props}
      optional
      icon="receipt-outline"
      label={t('payments.fields.dueId')}
      placeholder={t('payments.fields.oldestFirst')}
      options={options}
    />
  );
}
