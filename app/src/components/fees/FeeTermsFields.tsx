import { feeFields, MAX_BACK_BILLED_MONTHS, type FeeFields } from '@fees/core/api/fees';
import { hasAmounts } from '@fees/core/api/plans';
import { addMonths, dayNumber, later, monthOf } from '@fees/core/calendar';
import { outlookOfFee } from '@fees/core/ledger/outlook';
import { isOneTime } from '@fees/core/ledger/periods';
import { FIRST_PERIODS, type Pause } from '@fees/core/ledger/types';
import type { Money } from '@fees/core/money';
import omitBy from 'lodash/omitBy';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useCan } from '../../hooks/useMembership';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { FeePlanPicker } from '../plans/FeePlanPicker';
import { AmountField, ChipField, DateField, MonthField, MoreOptions } from '../ui';
import { DiscountInputs } from './DiscountInputs';
import { FeeOutlookCard } from './FeeOutlookCard';

type Draft = FeeFields & { openingBalance?: Money };

const FOLDED = [
  'discount',
  'discountPercent',
  'discountReason',
  'openingBalance',
  'endMonth',
] as const;

interface Props<Values extends FieldValues> {
  /** A form with the fields of `feeFields`. It needs defaults for the plan and start date only. */
  form: SchemaForm<Values>;
  /** Off where the form's schema has no `openingBalance`. */
  withOpeningBalance?: boolean;
  /** Of a fee that is being corrected. */
  pauses?: Pause[];
  /** Drawn under the plan. */
  children?: ReactNode;
}

/** A fee's plan, start and rare options, with what saving would bill. */
export function FeeTermsFields<Values extends FieldValues>({
  withOpeningBalance = true,
  pauses,
  children,
  ...props
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const form = props.form as unknown as SchemaForm<Draft>;
  const { control, setValue } = form;
  const today = useToday();
  const seesAmounts = useCan()('payments');
  const draft = useWatch({ control });
  const { errors } = useFormState({ control });
  const chosen = useFeePlans().data?.find(({ id }) => id === draft.feePlanId);
  const plan = chosen && hasAmounts(chosen) ? chosen : undefined;
  const terms = feeFields.safeParse(omitBy(draft, (value) => value === null)).data;

  const { firstPeriod } = draft;
  const thisMonth = monthOf(today);
  const startDate = draft.startDate || today;
  const startMonth = monthOf(startDate);
  const isOldStart = startMonth < thisMonth;
  const joinsMidway = dayNumber(startDate) > 1 && startMonth >= (draft.billFrom ?? thisMonth);
  const asksFirstPeriod =
    plan && !isOneTime(plan) && (joinsMidway || (firstPeriod ?? 'full') !== 'full');

  useEffect(() => {
    if (asksFirstPeriod && !firstPeriod) setValue('firstPeriod', 'full');
  }, [asksFirstPeriod, firstPeriod, setValue]);

  return (
    <>
      <FeePlanPicker form={form} name="feePlanId" label={t('fees.terms.plan')} />
      {children}
      <DateField
        form={form}
        name="startDate"
        label={t('fees.terms.start')}
        hint={isOldStart && !seesAmounts ? t('fees.terms.oldStart') : undefined}
      />
      {isOldStart && seesAmounts ? (
        <MonthField
          form={form}
          name="billFrom"
          label={t('fees.terms.billFrom')}
          placeholder={t('fees.terms.thisMonth')}
          min={later(startMonth, addMonths(thisMonth, -MAX_BACK_BILLED_MONTHS))}
          max={thisMonth}
        />
      ) : null}
      {asksFirstPeriod ? (
        <ChipField
          form={form}
          name="firstPeriod"
          label={t('fees.terms.firstPeriod')}
          hint={t(`fees.terms.firstPeriodHints.${firstPeriod ?? 'full'}`)}
          options={FIRST_PERIODS.map((value) => ({
            value,
            label: t(`fees.terms.firstPeriods.${value}`),
          }))}
        />
      ) : null}
      {seesAmounts ? (
        <MoreOptions
          label={t('fees.terms.more')}
          hint={t(withOpeningBalance ? 'fees.terms.moreHintWithOpening' : 'fees.terms.moreHint')}
          openWhen={FOLDED.some((name) => errors[name] || draft[name])}
        >
          <DiscountInputs form={form} />
          {withOpeningBalance ? (
            <AmountField
              form={form}
              name="openingBalance"
              label={t('fees.terms.opening')}
              hint={t('fees.terms.openingHint')}
              optional
            />
          ) : null}
          <MonthField
            form={form}
            name="endMonth"
            label={t('fees.terms.end')}
            placeholder={t('fees.terms.noEnd')}
            min={startMonth}
            optional
          />
        </MoreOptions>
      ) : null}
      {plan && terms ? (
        <FeeOutlookCard
          outlook={outlookOfFee(terms, plan, today, pauses)}
          openingBalance={draft.openingBalance || 0}
          onBackBill={(month) => setValue('billFrom', month, { shouldDirty: true })}
        />
      ) : null}
    </>
  );
}
