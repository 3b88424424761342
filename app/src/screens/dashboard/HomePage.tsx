import { monthOf, type Month } from '@fees/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeNotices, WaitingNotices } from '../../components/reminders/HomeNotices';
import { DeletionNotice } from '../../components/settings/DeletionNotice';
import { DueLine } from '../../components/totals/DueLine';
import { FirstSteps } from '../../components/totals/FirstSteps';
import { FourFigures } from '../../components/totals/FourFigures';
import { MonthProgress } from '../../components/totals/MonthProgress';
import { SixMonthBars } from '../../components/totals/SixMonthBars';
import { TodaysTakings } from '../../components/totals/TodaysTakings';
import { AppText, Card, MonthSwitcher, Page, RowCard, SectionHeading } from '../../components/ui';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useCanReport, useDashboard } from '../../hooks/useTotals';
import { useGo } from '../../navigation/useGo';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const canReport = useCanReport();
  const { institute } = useMembership();
  const thisMonth = monthOf(useToday());
  // Null follows the calendar, so that a new month shows by itself.
  const [otherMonth, setOtherMonth] = useState<Month | null>(null);
  const month = otherMonth ?? thisMonth;
  const query = useDashboard(month);
  const show = (picked: Month): void => setOtherMonth(picked === thisMonth ? null : picked);
  const openMonth = (picked: Month): void =>
    canReport
      ? go.to('MonthSummary', { month: picked })
      : go.to('Dues', { filter: 'collected', month: picked });

  return (
    <Page
      hero
      title={institute.name}
      query={query}
      shape="figures"
      actions={[
        canReport && {
          icon: 'pie-chart-outline',
          label: t('dashboard.month.title'),
          onPress: () => openMonth(month),
        },
      ]}
      headerContent={
        <>
          <MonthSwitcher
            onDark
            month={month}
            onChange={show}
            shortcut={
              otherMonth !== null && {
                label: t('dashboard.backToThisMonth'),
                onPress: () => show(thisMonth),
              }
            }
          />
          <MonthProgress month={month} figures={query.data} />
          {query.data?.setup.hasStudent === false ? null : (
            <RowCard
              icon="add"
              title={t('dashboard.recordPayment')}
              subtitle={t('dashboard.recordPaymentHint')}
              onPress={() => go.to('PickPayer')}
            />
          )}
        </>
      }
    >
      {(figures) => (
        <>
          <DeletionNotice />
          {!figures.setup.hasStudent && can('owner') ? <FirstSteps setup={figures.setup} /> : null}
          <WaitingNotices />
          <FourFigures figures={figures} />
          <HomeNotices />
          <SectionHeading
            title={t('dashboard.chart.title')}
            icon="bar-chart-outline"
            action={{ label: t('dashboard.chart.details'), onPress: () => openMonth(month) }}
          />
          <SixMonthBars bars={figures.chart} onOpen={openMonth} />
          <SectionHeading
            title={t('dashboard.nearest.title')}
            icon="time-outline"
            tone="warning"
            action={{ onPress: () => go.to('Dues', { filter: 'toCollect' }) }}
          />
          {figures.nearest.map((due) => (
            <DueLine key={due.id} due={due} />
          ))}
          {figures.nearest.length === 0 ? (
            <Card>
              <AppText tone="muted">{t('dashboard.nearest.empty')}</AppText>
            </Card>
          ) : null}
          <TodaysTakings figures={figures} />
        </>
      )}
    </Page>
  );
}
