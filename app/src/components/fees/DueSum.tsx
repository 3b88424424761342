import type { DueStory } from '@fees/core/api/dues';
import { formatDay, type Day } from '@fees/core/calendar';
import type { Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { Card, Divider, KeyValue } from '../ui';

type Line = [label: string, amount: Money, hint?: string | null];

const dated = (day: Day | null): string => (day ? formatDay(day) : '');

/** From the plan's price down to what is left, a line for each thing that moved it. */
export function DueSum({ due }: { due: DueStory }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const lines: Line[] = [
    [t('fees.terms.discount'), -due.discount, due.discountReason],
    [t('fees.due.proRata'), -due.proRataOff, t('fees.due.joined', { date: dated(due.startDate) })],
    [t('fees.due.lowered'), -due.loweredBy, due.loweredReason],
    [
      t('fees.due.lateFee'),
      due.lateFeeApplied + due.lateFeeWaived,
      t('fees.due.addedOn', { date: dated(due.lateFeeOn) }),
    ],
    [t('fees.due.lateFeeWaived'), -due.lateFeeWaived, dated(due.lateFeeWaivedOn)],
    [t('fees.due.paid'), -due.paidAmount],
    [t('fees.status.waived'), -due.waivedAmount, dated(due.waivedOn)],
  ];
  return (
    <Card>
      <KeyValue
        label={t(`fees.due.kinds.${due.kind}`)}
        hint={due.feeName ?? undefined}
        value={money(due.listAmount)}
      />
      {lines.map(([label, amount, hint]) =>
        amount === 0 ? null : (
          <KeyValue
            key={label}
            label={label}
            hint={hint ?? undefined}
            value={money(amount)}
            tone={amount > 0 ? 'danger' : undefined}
          />
        ),
      )}
      <Divider />
      <KeyValue strong label={t('fees.due.left')} value={money(due.unsettled)} />
    </Card>
  );
}
