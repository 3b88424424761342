import type { StudentEdit } from '@fees/core/api/students';
import { normalisePhone } from '@fees/core/phone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { useMembership } from '../../hooks/useMembership';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { EmailField, MoreOptions, MultiSelectField, Notice, PhoneField, TextField } from '../ui';

/** A shorter number may be one that is still being typed. */
const FULL_PHONE_DIGITS = 10;

interface Props<Values extends FieldValues> {
  form: SchemaForm<Values>;
  onBatchesPicked?: (batchIds: string[]) => void;
  /** Drawn under the batches. */
  children: ReactNode;
}

export function StudentInputs<Values extends FieldValues>({
  onBatchesPicked,
  children,
  ...props
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const form = props.form as unknown as SchemaForm<StudentEdit>;
  const { currency } = useMembership().institute;
  const { payerPhone = '', payerEmail, notes, batchIds = [] } = useWatch({ control: form.control });
  const { errors, touchedFields } = useFormState({ control: form.control });
  const [firstPhone] = useState(payerPhone);
  const batches = (useBatches().data ?? []).filter(
    ({ id, archived }) => !archived || batchIds.includes(id),
  );
  const isTyped =
    touchedFields.payerPhone ||
    payerPhone === firstPhone ||
    payerPhone.replace(/\D/g, '').length >= FULL_PHONE_DIGITS;
  const isBadPhone =
    isTyped && payerPhone.trim() !== '' && normalisePhone(payerPhone, currency) === null;
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('students.form.name')}
        icon="person-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="payerName"
        label={t('students.form.payerName')}
        hint={t('students.form.payerHint')}
        icon="people-outline"
        autoCapitalize="words"
      />
      <PhoneField
        form={form}
        name="payerPhone"
        label={t('students.form.payerPhone')}
        hint={t('students.form.phoneHint')}
      />
      {isBadPhone ? <Notice tone="warning" message={t('students.form.phoneWarning')} /> : null}
      {batches.length > 0 ? (
        <MultiSelectField
          form={form}
          name="batchIds"
          label={t('students.form.batches')}
          icon="albums-outline"
          optional
          options={batches.map(({ id, name, schedule }) => ({
            value: id,
            label: name,
            hint: schedule,
          }))}
          onPicked={onBatchesPicked}
        />
      ) : null}
      {children}
      <MoreOptions
        label={t('students.form.moreHint')}
        openWhen={Boolean(payerEmail || notes || errors.payerEmail || errors.notes)}
      >
        <EmailField form={form} name="payerEmail" label={t('students.form.email')} optional />
        <TextField form={form} name="notes" label={t('students.form.notes')} optional multiline />
      </MoreOptions>
    </>
  );
}
