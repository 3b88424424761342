import type { Dashboard } from '@fees/core/api/totals';
import { sumOf } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { AppText, Card, Divider, KeyValue, SectionHeading } from '../ui';

export function TodaysTakings({ figures }: { figures: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const go = useGo();
  const { takingsToday, refundedToday, today } = figures;
  const hasAny = takingsToday.length > 0;
  return (
    <>
      <SectionHeading
        title={t('dashboard.takings.title')}
        icon="cash-outline"
        tone="success"
        action={
          hasAny ? { onPress: () => go.to('Dues', { filter: 'collected', day: today }) } : undefined
        }
      />
      <Card>
        {takingsToday.map(({ method, amount, count }) => (
          <KeyValue
            key={method}
            label={t(`payments.methods.${method}`)}
            hint={t('dashboard.payments', { count })}
            value={money(amount)}
          />
        ))}
        {hasAny ? (
          <>
            <Divider />
            <KeyValue
              strong
              label={t('dashboard.total')}
              value={money(sumOf(takingsToday, ({ amount }) => amount))}
            />
          </>
        ) : (
          <AppText tone="muted">{t('dashboard.takings.empty')}</AppText>
        )}
        {refundedToday > 0 ? (
          <KeyValue label={t('dashboard.refunded')} tone="danger" value={money(refundedToday)} />
        ) : null}
      </Card>
    </>
  );
}
