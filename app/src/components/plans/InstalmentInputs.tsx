import { MAX_INSTALMENTS } from '@fees/core/api/plans';
import { equalInstalments } from '@fees/core/ledger/periods';
import type { Instalment } from '@fees/core/ledger/types';
import { sumOf } from '@fees/core/money';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { AmountField, AppText, ChipBar, Column, NumberField, Row, SegmentedSwitch } from '../ui';
import { FieldFrame } from '../ui/fields/FieldFrame';
import type { PlanDraft } from './planDraft';

const GAPS = [1, 2, 3, 4, 6];

const evenly = (amount: number, count: number, gap: number): Instalment[] =>
  count > 1 ? equalInstalments(amount || 0, count, gap) : [];

export function InstalmentInputs({ form }: { form: SchemaForm<PlanDraft> }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { control, setValue } = form;
  const [amount, parts = []] = useWatch({ control, name: ['amount', 'instalments'] });
  const count = Math.max(1, parts.length);
  const [gap, setGap] = useState(
    () => GAPS.find((months) => months === parts[1]?.monthOffset) ?? 1,
  );
  const [split, setSplit] = useState(
    isEqual(parts, evenly(amount, count, gap)) ? 'equal' : 'typed',
  );

  useEffect(() => {
    if (split === 'equal') setValue('instalments', evenly(amount, count, gap));
  }, [split, amount, count, gap, setValue]);

  function resize(wanted: number): void {
    const lastOffset = parts.at(-1)?.monthOffset ?? -1;
    const typed = range(wanted).map(
      (index) => parts[index] ?? { monthOffset: lastOffset + 1 + index - parts.length, amount: 0 },
    );
    const next = split === 'typed' && wanted > 1 ? typed : evenly(amount, wanted, gap);
    setValue('instalments', next, { shouldDirty: true });
  }

  const left = (amount || 0) - sumOf(parts, (part) => part.amount || 0);
  // A refusal about the sum goes away once the sum is right.
  const forgetRefusal = useEffectEvent(form.clearProblems);
  useEffect(() => {
    if (left === 0) forgetRefusal();
  }, [left]);

  const verdict = left === 0 ? 'exact' : left > 0 ? 'short' : 'over';
  return (
    <>
      <FieldFrame label={t('plans.instalments.title')}>
        <ChipBar
          label={t('plans.instalments.title')}
          value={String(count)}
          onChange={(value) => resize(Number(value))}
          options={range(1, MAX_INSTALMENTS + 1).map((value) => ({
            value: String(value),
            label: value === 1 ? t('plans.instalments.single') : String(value),
          }))}
        />
      </FieldFrame>
      {count > 1 ? (
        <SegmentedSwitch
          label={t('plans.instalments.split')}
          value={split}
          onChange={setSplit}
          options={[
            { value: 'equal', label: t('plans.instalments.equal') },
            { value: 'typed', label: t('plans.instalments.typed') },
          ]}
        />
      ) : null}
      {count > 1 && split === 'equal' ? (
        <FieldFrame label={t('plans.instalments.gap')}>
          <ChipBar
            label={t('plans.instalments.gap')}
            value={String(gap)}
            onChange={(value) => setGap(Number(value))}
            options={GAPS.map((months) => ({
              value: String(months),
              label: t('plans.instalments.gap', { count: months }),
            }))}
          />
        </FieldFrame>
      ) : null}
      {count > 1 && split === 'typed' ? (
        <Column>
          {parts.map((_, index) => (
            <Row key={index} equal style={{ alignItems: 'flex-end' }}>
              <AmountField
                form={form}
                name={`instalments.${index}.amount`}
                label={t('plans.instalments.amount', { number: index + 1 })}
                emptyValue={0}
              />
              <NumberField
                form={form}
                name={`instalments.${index}.monthOffset`}
                label={t('plans.instalments.offset', { number: index + 1 })}
              />
            </Row>
          ))}
          <AppText variant="hint" tone={left === 0 ? 'success' : 'danger'}>
            {t(`plans.instalments.${verdict}`, { amount: money(Math.abs(left)) })}
          </AppText>
        </Column>
      ) : null}
    </>
  );
}
