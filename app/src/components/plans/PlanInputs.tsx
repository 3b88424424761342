import type { ListedPlan } from '@fees/core/api/plans';
import { MONTH_NAMES, monthOf } from '@fees/core/calendar';
import { FREQUENCIES } from '@fees/core/ledger/types';
import range from 'lodash/range';
import union from 'lodash/union';
import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import {
  AmountField,
  ChipField,
  MoreOptions,
  MultiSelectField,
  Notice,
  NumberField,
  TextField,
} from '../ui';
import { InstalmentInputs } from './InstalmentInputs';
import type { PlanDraft } from './planDraft';
import { offsetInWords } from './planWords';
import { SchedulePreview } from './SchedulePreview';

const MOST_OFFSETS = 3;
const FOLLOW_UP_DAYS = [1, 2, 3, 5, 7, 10, 15, 20, 30, 45, 60];
const FOLDED = ['lateFee', 'graceDays', 'breakMonths', 'reminderOffsets', 'followUpOffsets'];
const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

const offsetChoices = (days: number[]): { value: number; label: string }[] =>
  days.map((value) => ({ value, label: offsetInWords(value) }));

interface Props {
  form: SchemaForm<PlanDraft>;
  /** The plan that is being edited. */
  saved?: ListedPlan;
}

export function PlanInputs({ form, saved }: Props): ReactElement {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const { control, setValue } = form;
  const frequency = useWatch({ control, name: 'frequency' });
  const { errors, defaultValues } = useFormState({ control });
  const locked = saved?.billed ?? false;
  const followUps = union(FOLLOW_UP_DAYS, defaultValues?.followUpOffsets as number[]).sort(
    (a, b) => a - b,
  );

  // A field that this frequency hides must not hold up the save.
  useEffect(() => {
    if (frequency !== 'monthly') setValue('breakMonths', []);
    if (frequency !== 'one_time') setValue('instalments', []);
    if (frequency !== 'custom') setValue('customMonths', null);
  }, [frequency, setValue]);

  return (
    <>
      {locked ? <Notice tone="info" message={t('plans.form.inUse')} /> : null}
      <TextField
        form={form}
        name="name"
        label={t('plans.form.name')}
        placeholder={t('plans.form.namePlaceholder')}
      />
      {locked ? null : (
        <>
          <AmountField form={form} name="amount" label={t('plans.form.amount')} />
          <ChipField
            form={form}
            name="frequency"
            label={t('plans.form.frequency')}
            options={FREQUENCIES.map((value) => ({ value, label: t(`plans.frequency.${value}`) }))}
          />
          {frequency === 'custom' ? (
            <NumberField
              form={form}
              name="customMonths"
              label={t('plans.form.customMonths')}
              suffix={t('plans.form.months')}
            />
          ) : null}
          {frequency === 'one_time' ? <InstalmentInputs form={form} /> : null}
        </>
      )}
      <NumberField
        form={form}
        name="dueDay"
        label={t('plans.form.dueDay')}
        suffix={t('plans.form.dueDaySuffix')}
        hint={t('plans.form.dueDayHint')}
      />
      <MoreOptions
        hint={t('plans.form.more')}
        openWhen={Boolean(saved) || FOLDED.some((name) => name in errors)}
      >
        <AmountField
          form={form}
          name="lateFee"
          label={t('plans.form.lateFee')}
          hint={t('plans.form.lateFeeHint')}
          emptyValue={0}
          optional
        />
        <NumberField
          form={form}
          name="graceDays"
          label={t('plans.form.graceDays')}
          hint={t('plans.form.graceHint')}
          suffix={t('plans.form.days')}
          emptyValue={0}
          optional
        />
        {frequency === 'monthly' ? (
          <MultiSelectField
            form={form}
            name="breakMonths"
            label={t('plans.form.breakMonths')}
            hint={t('plans.form.breakHint')}
            placeholder={t('plans.terms.none')}
            options={MONTHS}
            optional
          />
        ) : null}
        <ChipField
          multiple
          max={MOST_OFFSETS}
          form={form}
          name="reminderOffsets"
          label={t('plans.form.reminders')}
          hint={t('plans.form.offsetsHint')}
          options={offsetChoices(range(11))}
        />
        <ChipField
          multiple
          max={MOST_OFFSETS}
          form={form}
          name="followUpOffsets"
          label={t('plans.form.followUps')}
          hint={t('plans.form.offsetsHint')}
          options={offsetChoices(followUps)}
        />
      </MoreOptions>
      <SchedulePreview
        form={form}
        prices={saved?.prices.filter(({ fromMonth }) => fromMonth > thisMonth)}
      />
    </>
  );
}
