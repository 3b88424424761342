import { month as monthSchema } from '@fees/core/api/common';
import type { MonthSummary, Share } from '@fees/core/api/totals';
import { formatMonth, monthOf } from '@fees/core/calendar';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthsAhead } from '../../components/totals/MonthsAhead';
import { Proportions, type Part } from '../../components/totals/Proportions';
import { StatementCard } from '../../components/totals/StatementCard';
import {
  AppText,
  Card,
  FigureCard,
  FigureGrid,
  MonthSwitcher,
  Page,
  SectionHeading,
} from '../../components/ui';
import { useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useMonthSummary } from '../../hooks/useTotals';
import { useGo, useParams } from '../../navigation/useGo';

const partsOf = (shares: Share[], unnamed: string): Part[] =>
  shares.map(({ name, amount }) => ({ label: name ?? unnamed, amount }));

function Breakdowns({ summary }: { summary: MonthSummary }): ReactElement[] {
  const { t } = useTranslation();
  const split = (['thisMonth', 'arrears', 'advances'] as const).map((key) => ({
    label: t(`dashboard.month.${key}`),
    amount: summary.split[key],
  }));
  const methods = summary.byMethod.map(({ method, amount }) => ({
    label: t(`payments.methods.${method}`),
    amount,
  }));
  const sections = [
    ['split', 'pie-chart-outline', split],
    ['byBatch', 'albums-outline', partsOf(summary.byBatch, t('dashboard.month.noBatch'))],
    ['byPlan', 'pricetags-outline', partsOf(summary.byPlan, t('dashboard.month.noPlan'))],
    ['byMethod', 'card-outline', methods],
    ['byRecorder', 'people-outline', partsOf(summary.byRecorder, t('dashboard.month.noName'))],
  ] as const;
  return sections.map(([name, icon, parts]) => (
    <Fragment key={name}>
      <SectionHeading title={t(`dashboard.month.${name}`)} icon={icon} />
      <Proportions parts={parts} />
    </Fragment>
  ));
}

export function MonthSummaryPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const today = useToday();
  const month = monthSchema.safeParse(useParams('MonthSummary').month).data ?? monthOf(today);
  return (
    <Page
      title={t('dashboard.month.title')}
      query={useMonthSummary(month)}
      shape="figures"
      headerContent={
        <MonthSwitcher
          onDark
          month={month}
          onChange={(picked) => go.setParams({ month: picked })}
        />
      }
    >
      {(summary) => (
        <>
          <FigureGrid>
            <FigureCard
              label={t('dashboard.filters.collected')}
              value={money(summary.collected)}
              icon="wallet-outline"
              tone="success"
              onPress={() => go.to('Dues', { filter: 'collected', month })}
            />
            <FigureCard
              quiet
              label={t('dashboard.month.net')}
              value={money(summary.net)}
              hint={
                summary.refunded > 0
                  ? t('dashboard.month.afterRefunds', { amount: money(summary.refunded) })
                  : t('dashboard.month.noRefunds')
              }
              icon="swap-vertical-outline"
            />
          </FigureGrid>
          {summary.collected > 0 ? (
            <Breakdowns summary={summary} />
          ) : (
            <Card>
              <AppText tone="muted">
                {t('dashboard.month.empty', { month: formatMonth(month) })}
              </AppText>
            </Card>
          )}
          <SectionHeading title={t('dashboard.statement.title')} icon="document-text-outline" />
          <StatementCard month={month} statement={summary.statement} />
          <SectionHeading
            title={t('dashboard.month.byAge')}
            icon="alert-circle-outline"
            tone="danger"
            action={{ onPress: () => go.to('Dues', { filter: 'overdue', sort: 'daysLate' }) }}
          />
          <Proportions
            tone="danger"
            parts={summary.overdueByAge.map(({ fromDays, toDays, amount, count }) => ({
              label: toDays
                ? t('dashboard.month.ageBand', { from: fromDays, to: toDays })
                : t('dashboard.month.oldestBand', { days: fromDays - 1 }),
              hint: t('dashboard.dues', { count }),
              amount,
            }))}
          />
          <SectionHeading
            title={t('dashboard.month.ahead')}
            icon="trending-up-outline"
            tone="violet"
          />
          <MonthsAhead />
        </>
      )}
    </Page>
  );
}
