import { newFeePlan, type FeePlan, type PlanOutline } from '@fees/core/api/plans';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddPlan, useFeePlans } from '../../hooks/useFeePlans';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { messageOf } from '../../services/ApiError';
import { FormSheet, SelectField } from '../ui';
import { useField, type FieldProps } from '../ui/fields/FieldFrame';
import { BLANK_PLAN } from './planDraft';
import { PlanInputs } from './PlanInputs';
import { planOption, termsInWords } from './planWords';

interface SheetProps {
  onCreated: (plan: FeePlan) => void;
  onClose: () => void;
}

function NewPlanSheet({ onCreated, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const add = useAddPlan();
  const form = useSchemaForm({
    schema: newFeePlan,
    defaultValues: BLANK_PLAN,
    onSubmit: async (values, id) => {
      onCreated(await add.mutateAsync({ ...values, id }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('plans.create')}
      submitLabel={t('plans.form.save')}
      onClose={onClose}
    >
      <PlanInputs form={form} />
    </FormSheet>
  );
}

/** Picks a plan by id. The owner can make a new one here, without leaving the form. */
export function FeePlanPicker<Values extends FieldValues>({
  onPicked,
  ...field
}: FieldProps<Values> & { disabled?: boolean; onPicked?: (planId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [can, money, plans] = [useCan(), useMoney(), useFeePlans()];
  const { value, onChange } = useField<string, Values>(field);
  const [creating, setCreating] = useState(false);
  // Offered at once, before the list has been read again.
  const [created, setCreated] = useState<PlanOutline[]>([]);
  const offered = uniqBy([...(plans.data ?? []), ...created], 'id').filter(
    (plan) => !plan.retired || plan.id === value,
  );
  const chosen = offered.find((plan) => plan.id === value);
  const failure = plans.error && !plans.data ? messageOf(plans.error) : undefined;

  function adopt(plan: FeePlan): void {
    setCreated([plan]);
    onChange(plan.id);
    onPicked?.(plan.id);
  }

  return (
    <>
      <SelectField
        icon="pricetags-outline"
        {...field}
        hint={failure ?? field.hint ?? (chosen && termsInWords(chosen, money))}
        options={offered.map((plan) => planOption(plan, money))}
        onPicked={onPicked}
        action={
          can('owner') && {
            icon: 'add',
            label: t('plans.create'),
            onPress: () => setCreating(true),
          }
        }
      />
      {creating ? <NewPlanSheet onCreated={adopt} onClose={() => setCreating(false)} /> : null}
    </>
  );
}
