import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { SelectField } from '../ui';
import type { FieldProps } from '../ui/fields/FieldFrame';

export function FeeBatchField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement | null {
  const { t } = useTranslation();
  const batches = useBatches().data ?? [];
  if (batches.length === 0) return null;
  return (
    <SelectField
      {...field}
      optional
      icon="albums-outline"
      label={t('fees.terms.batch')}
      hint={t('fees.terms.batchHint')}
      placeholder={t('fees.terms.noBatch')}
      options={batches.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
