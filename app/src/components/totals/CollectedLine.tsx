import type { ListedPayment } from '@fees/core/api/dueList';
import { formatShortDay } from '@fees/core/calendar';
import { sumOf } from '@fees/core/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { RowCard } from '../ui';

export const CollectedLine = memo(function CollectedLine({
  payment,
}: {
  payment: ListedPayment;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const go = useGo();
  const { studentName, amount, allocations } = payment;
  const paidFor = [...new Set(allocations.map(({ periodLabel }) => periodLabel))];
  if (amount > sumOf(allocations, (part) => part.amount)) paidFor.push(t('dashboard.advance'));
  return (
    <RowCard
      title={studentName}
      subtitle={`${formatShortDay(payment.paidOn)} · ${paidFor.join(', ')}`}
      initials={studentName}
      amount={money(amount)}
      amountTone="success"
      badge={{ label: t(`payments.methods.${payment.method}`), tone: 'neutral' }}
      onPress={() => go.to('Receipt', { paymentId: payment.id })}
    />
  );
});
