import type { FeeEdit } from '@fees/core/api/fees';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { AmountField, NumberField, SegmentedSwitch, TextField } from '../ui';

type Discount = Pick<FeeEdit, 'discount' | 'discountPercent' | 'discountReason'>;
type Kind = 'amount' | 'percent';

export function DiscountInputs<Values extends Discount>(props: {
  form: SchemaForm<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const form = props.form as unknown as SchemaForm<Discount>;
  const [kind, setKind] = useState<Kind>(form.getValues('discountPercent') ? 'percent' : 'amount');
  const field = { form, label: t('fees.terms.discount'), optional: true };

  function switchTo(next: Kind): void {
    if (next === kind) return;
    form.setValue('discount', 0, { shouldDirty: true });
    form.setValue('discountPercent', null, { shouldDirty: true });
    form.clearErrors(['discount', 'discountPercent']);
    setKind(next);
  }

  return (
    <>
      <SegmentedSwitch
        label={t('fees.terms.discountKind')}
        value={kind}
        onChange={switchTo}
        options={[
          { value: 'amount', label: t('fees.terms.asAmount') },
          { value: 'percent', label: t('fees.terms.asPercent') },
        ]}
      />
      {kind === 'amount' ? (
        <AmountField {...field} name="discount" emptyValue={0} />
      ) : (
        <NumberField {...field} name="discountPercent" suffix="%" />
      )}
      <TextField
        form={form}
        name="discountReason"
        label={t('fees.terms.reason')}
        placeholder={t('fees.terms.reasonPlaceholder')}
        optional
      />
    </>
  );
}
