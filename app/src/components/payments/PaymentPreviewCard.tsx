import type { PaymentPreview } from '@fees/core/ledger/paymentPreview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { AppText, Card, Divider, KeyValue } from '../ui';

export function PaymentPreviewCard({ preview }: { preview: PaymentPreview }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { shares, credit, lateFeesLifted, balance } = preview;
  return (
    <Card>
      <AppText variant="overline">{t('payments.preview.title')}</AppText>
      {shares.map(({ due, amount }) => (
        <KeyValue
          key={due.id}
          label={due.periodLabel}
          hint={
            due.unsettled === 0
              ? t('payments.preview.cleared')
              : t('payments.preview.left', { amount: money(due.unsettled) })
          }
          value={money(amount)}
        />
      ))}
      {credit > 0 ? (
        <KeyValue
          label={t('payments.preview.credit')}
          hint={t('payments.preview.creditHint')}
          value={money(credit)}
        />
      ) : null}
      {lateFeesLifted > 0 ? (
        <AppText variant="hint" tone="success">
          {t('payments.preview.lateFeeLifted', { amount: money(lateFeesLifted) })}
        </AppText>
      ) : null}
      <Divider />
      <KeyValue
        strong
        label={t('payments.preview.balance')}
        value={money(balance)}
        tone={balance === 0 ? 'success' : 'warning'}
      />
    </Card>
  );
}
