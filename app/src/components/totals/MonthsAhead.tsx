import { formatMonth } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useForecast } from '../../hooks/useTotals';
import { AppText, Card, KeyValue, QueryView } from '../ui';

export function MonthsAhead(): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <QueryView query={useForecast()} shape="card">
      {({ months, credit }) => (
        <Card>
          {months.map(({ month, expected }) => (
            <KeyValue key={month} label={formatMonth(month)} value={money(expected)} />
          ))}
          <AppText variant="hint">
            {t('dashboard.month.aheadHint')}
            {credit > 0 ? ` ${t('dashboard.month.aheadCredit', { amount: money(credit) })}` : ''}
          </AppText>
        </Card>
      )}
    </QueryView>
  );
}
