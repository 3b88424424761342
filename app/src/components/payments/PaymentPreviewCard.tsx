import type { PaymentPreview } from '@fees/core/ledger/paymentPreview';
import { sumOf, type Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { AppText, Card, Divider, KeyValue } from '../ui';
import type { SiblingShares } from './useFamilySplit';

interface Props {
  preview: PaymentPreview;
  siblings: SiblingShares;
}

export function PaymentPreviewCard({ preview, siblings }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { shares, credit, lateFeesLifted, balance } = preview;
  const owed = balance + sumOf(siblings, ({ sibling, amount }) => sibling.balance - amount);
  const whatIsLeft = (left: Money): string =>
    left === 0
      ? t('payments.preview.cleared')
      : t('payments.preview.left', { amount: money(left) });
  return (
    <Card>
      <AppText variant="overline">{t('payments.preview.title')}</AppText>
      {shares.map(({ due, amount }) => (
        <KeyValue
          key={due.id}
          label={due.periodLabel}
          hint={whatIsLeft(due.unsettled)}
          value={money(amount)}
        />
      ))}
      {siblings.map(({ sibling, amount }) => (
        <KeyValue
          key={sibling.id}
          label={sibling.name}
          hint={whatIsLeft(sibling.balance - amount)}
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
        value={money(owed)}
        tone={owed === 0 ? 'success' : 'warning'}
      />
    </Card>
  );
}
