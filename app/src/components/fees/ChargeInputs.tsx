import type { NewCharge } from '@fees/core/api/fees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { AmountField, DateField, TextField } from '../ui';

interface Props {
  form: SchemaForm<NewCharge>;
  amountHint?: string;
}

export function ChargeInputs({ form, amountHint }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="label"
        label={t('fees.charge.label')}
        placeholder={t('fees.charge.labelPlaceholder')}
      />
      <AmountField form={form} name="amount" label={t('fees.charge.amount')} hint={amountHint} />
      <DateField
        form={form}
        name="dueDate"
        label={t('fees.charge.dueDate')}
        hint={t('fees.charge.dueDateHint')}
      />
    </>
  );
}
