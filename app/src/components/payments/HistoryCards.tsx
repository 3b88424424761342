import type { Payment, Refund } from '@fees/core/api/payments';
import { formatDay } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useRefundUndoing } from '../../hooks/usePayments';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';
import { Button, confirm, RowCard, showToast } from '../ui';

export function ReceivedCard({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const isVoid = payment.voidedAt !== null;
  const tone = isVoid ? 'neutral' : 'success';
  return (
    <RowCard
      icon="receipt-outline"
      tone={tone}
      title={formatDay(payment.paidOn)}
      subtitle={joinFacts([
        t('payments.receiptNumber', { number: payment.receiptNumber }),
        t(`payments.methods.${payment.method}`),
        payment.reference,
      ])}
      amount={money(payment.amount)}
      amountTone={tone}
      badge={isVoid ? { label: t('payments.deleted'), tone: 'danger' } : undefined}
      onPress={() => go.to('Receipt', { paymentId: payment.id })}
    />
  );
}

export function RefundedCard({ refund, name }: { refund: Refund; name: string }): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const amount = useMoney()(refund.amount);
  const undoRefund = useRefundUndoing();

  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: t('payments.refund.undoTitle'),
      message: t('payments.refund.undoMessage', { amount, name }),
      confirmLabel: t('payments.refund.undo'),
      danger: true,
    });
    if (!agreed) return;
    await undoRefund(refund.id);
    showToast(t('payments.refund.undone'));
  }

  return (
    <RowCard
      icon="return-down-back-outline"
      tone="warning"
      title={formatDay(refund.refundedOn)}
      subtitle={joinFacts([t(`payments.methods.${refund.method}`), refund.note])}
      amount={`−${amount}`}
      amountTone="warning"
      badge={{ label: t('payments.refund.title'), tone: 'warning' }}
    >
      {can('owner') ? (
        <Button small variant="soft" label={t('payments.refund.undo')} onPress={undo} />
      ) : null}
    </RowCard>
  );
}
