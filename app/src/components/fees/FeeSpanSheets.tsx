import { feeEnding, feeResumption, newPause } from '@fees/core/api/fees';
import { addMonths, later, monthOf } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFeeStep } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import type { FeeStep } from '../../services/fees';
import { FormSheet, MonthField, showToast } from '../ui';
import type { FeeSheetProps } from './FeeTermSheets';
import { pausesLeft } from './feeWords';

function useSaveAndClose(
  { fee, onClose }: FeeSheetProps,
  done: string,
): (step: FeeStep) => Promise<void> {
  const { mutateAsync } = useFeeStep(fee.id);
  return async (step) => {
    await mutateAsync(step);
    showToast(done);
    onClose();
  };
}

export function PauseSheet(props: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const nextMonth = addMonths(monthOf(useToday()), 1);
  const save = useSaveAndClose(props, t('fees.fee.pauseDone'));
  const form = useSchemaForm({
    schema: newPause,
    defaultValues: { fromMonth: nextMonth, toMonth: nextMonth },
    onSubmit: (body) => save({ step: 'pause', body }),
  });
  const fromMonth = useWatch({ control: form.control, name: 'fromMonth' });
  return (
    <FormSheet
      form={form}
      title={t('fees.fee.pauseTitle', { plan: props.fee.planName })}
      onClose={props.onClose}
    >
      <MonthField
        form={form}
        name="fromMonth"
        label={t('fees.fee.pauseFrom')}
        hint={t('fees.fee.pauseFromHint')}
        min={nextMonth}
      />
      <MonthField
        form={form}
        name="toMonth"
        label={t('fees.fee.pauseTo')}
        hint={t('fees.fee.pauseToHint')}
        min={fromMonth}
      />
    </FormSheet>
  );
}

export function ResumeSheet(props: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const pauses = pausesLeft(props.fee, thisMonth);
  const first = later(thisMonth, pauses[0]?.fromMonth ?? thisMonth);
  const save = useSaveAndClose(props, t('fees.fee.resumeDone'));
  const form = useSchemaForm({
    schema: feeResumption,
    defaultValues: { fromMonth: first },
    onSubmit: (body) => save({ step: 'resume', body }),
  });
  return (
    <FormSheet
      form={form}
      title={t('fees.fee.resumeTitle', { plan: props.fee.planName })}
      onClose={props.onClose}
    >
      <MonthField
        form={form}
        name="fromMonth"
        label={t('fees.fee.resumeFrom')}
        hint={t('fees.fee.resumeHint')}
        min={first}
        max={pauses.at(-1)?.toMonth}
      />
    </FormSheet>
  );
}

export function EndSheet(props: FeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { endMonth, startDate } = props.fee;
  const thisMonth = monthOf(useToday());
  const save = useSaveAndClose(props, t('common.saved'));
  const form = useSchemaForm({
    schema: feeEnding,
    defaultValues: { endMonth: endMonth ?? later(thisMonth, monthOf(startDate)) },
    onSubmit: (body) => save({ step: 'end', body }),
  });
  return (
    <FormSheet
      form={form}
      title={t(endMonth ? 'fees.fee.changeEnd' : 'fees.fee.end')}
      onClose={props.onClose}
    >
      <MonthField
        form={form}
        name="endMonth"
        label={t('fees.terms.end')}
        hint={t('fees.fee.endHint')}
        placeholder={t('fees.terms.noEnd')}
        min={monthOf(startDate)}
        optional={endMonth !== null}
      />
    </FormSheet>
  );
}
