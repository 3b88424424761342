import { DUE_SORTS } from '@fees/core/api/dueList';
import { formatDay, formatShortMonth } from '@fees/core/calendar';
import { PAYMENT_METHODS } from '@fees/core/ledger/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import type { DuesChoices } from '../../hooks/useDuesChoices';
import { useFeePlans } from '../../hooks/useFeePlans';
import { Chip, ChipScroller, MonthSheet, OptionSheet } from '../ui';

interface PickerProps<Value> {
  title: string;
  /** The first option is the one in force until another is picked. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onPick: (value: Value) => void;
}

function PickerChip<Value>({ title, options, value, onPick }: PickerProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? title}
        selected={value !== options[0]?.value}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={title}
        options={options}
        selected={[value]}
        onPick={onPick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const named = (
  anyLabel: string,
  rows: readonly { id: string; name: string }[] = [],
): PickerProps<string | undefined>['options'] => [
  { value: undefined, label: anyLabel },
  ...rows.map(({ id, name }) => ({ value: id, label: name })),
];

export function DuesNarrowing({ choices }: { choices: DuesChoices }): ReactElement {
  const { t } = useTranslation();
  const { view, asOfToday, dues, payments, choose } = choices;
  const batches = useBatches().data;
  const plans = useFeePlans().data;
  const [pickingMonth, setPickingMonth] = useState(false);
  const month = dues.month ?? dues.datedIn;
  const monthLabel = month ? formatShortMonth(month) : t('dashboard.list.anyMonth');
  const day = view === 'collected' && payments.day;
  return (
    <ChipScroller>
      <Chip
        icon="calendar-outline"
        label={day ? formatDay(day) : monthLabel}
        selected={Boolean(day || dues.datedIn)}
        onPress={() => setPickingMonth(true)}
      />
      <MonthSheet
        visible={pickingMonth}
        title={t('dashboard.list.month')}
        value={month}
        onChange={(picked) =>
          choose(asOfToday ? { datedIn: picked } : { month: picked, day: undefined })
        }
        onClose={() => setPickingMonth(false)}
      />
      {choices.isNarrowed ? (
        <Chip icon="close" label={t('common.clear')} onPress={choices.clear} />
      ) : null}
      {view === 'collected' ? (
        <PickerChip
          title={t('dashboard.list.method')}
          options={[
            { value: undefined, label: t('dashboard.list.anyMethod') },
            ...PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
          ]}
          value={payments.method}
          onPick={(method) => choose({ method })}
        />
      ) : (
        <>
          <PickerChip
            title={t('dashboard.list.sort')}
            options={DUE_SORTS.map((value) => ({
              value,
              label: t(`dashboard.list.sorts.${value}`),
            }))}
            value={dues.sort}
            onPick={(sort) => choose({ sort })}
          />
          <PickerChip
            title={t('dashboard.list.batch')}
            options={named(t('dashboard.list.anyBatch'), batches)}
            value={dues.batchId}
            onPick={(batchId) => choose({ batchId })}
          />
          <PickerChip
            title={t('dashboard.list.plan')}
            options={named(t('dashboard.list.anyPlan'), plans)}
            value={dues.feePlanId}
            onPick={(feePlanId) => choose({ feePlanId })}
          />
        </>
      )}
    </ChipScroller>
  );
}
