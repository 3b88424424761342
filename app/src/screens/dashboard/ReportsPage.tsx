import { REVENUE_VIEWS, type RevenueView } from '@fees/core/api/totals';
import { formatMonth, monthOf } from '@fees/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListTotal } from '../../components/totals/ListTotal';
import { Proportions } from '../../components/totals/Proportions';
import {
  BlankSlate,
  Button,
  ChipBar,
  ListPage,
  MonthSwitcher,
  Page,
  QueryView,
  RowCard,
  SegmentedSwitch,
} from '../../components/ui';
import { useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useCsvExport, useDefaulters, useRevenue } from '../../hooks/useTotals';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';
import type { CsvRequest } from '../../services/totals';
import { space } from '../../theme';

const REPORTS = ['revenue', 'defaulters'] as const;

interface Frame {
  title: string;
  reportSwitch: ReactElement;
}

function ExportButton(request: CsvRequest): ReactElement {
  const { t } = useTranslation();
  const exportCsv = useCsvExport();
  return (
    <Button
      small
      variant="soft"
      icon="share-outline"
      label={t('dashboard.exportCsv')}
      onPress={() => exportCsv(request)}
    />
  );
}

function RevenueReport({ title, reportSwitch }: Frame): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const exportCsv = useCsvExport();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const [by, setBy] = useState<RevenueView>('month');
  const query = useRevenue({ by, month });
  const words = { month: formatMonth(month) };
  return (
    <Page title={title} query={query}>
      {reportSwitch}
      <MonthSwitcher month={month} onChange={setMonth} max={thisMonth} />
      <ChipBar
        label={t('dashboard.reports.revenue')}
        options={REVENUE_VIEWS.map((value) => ({
          value,
          label: t(`dashboard.reports.views.${value}`),
        }))}
        value={by}
        onChange={setBy}
      />
      <QueryView query={query}>
        {({ rows, total }) =>
          total === 0 ? (
            <BlankSlate
              icon="bar-chart-outline"
              title={t('dashboard.reports.noRevenue')}
              message={t('dashboard.month.empty', words)}
              action={{ label: t('dashboard.recordPayment'), onPress: () => go.to('PickPayer') }}
            />
          ) : (
            <>
              <ListTotal
                total={total}
                caption={by === 'month' ? t('dashboard.reports.twelveMonths', words) : words.month}
              >
                <ExportButton report="revenue" suffix={`by-${by}-${month}`} query={{ by, month }} />
              </ListTotal>
              <Button
                small
                variant="outline"
                label={t('dashboard.reports.exportPayments', words)}
                onPress={() => exportCsv({ report: 'payments', suffix: month, query: { month } })}
              />
              <Button
                small
                variant="text"
                label={t('dashboard.reports.seePayments', words)}
                onPress={() => go.to('Dues', { filter: 'collected', month })}
              />
              <Proportions
                parts={rows.map(({ name, amount }) => ({
                  label: name ?? t('dashboard.month.noBatch'),
                  amount,
                }))}
              />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}

function DefaultersReport({ title, reportSwitch }: Frame): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const today = useToday();
  const query = useDefaulters();
  const whole = query.data?.pages[0];
  return (
    <ListPage
      title={title}
      query={query}
      listHeader={
        <>
          <View style={styles.levelWithRevenue}>{reportSwitch}</View>
          {whole?.count ? (
            <ListTotal
              total={whole.total}
              caption={t('dashboard.students', { count: whole.count })}
            >
              <ExportButton report="defaulters" suffix={today} />
            </ListTotal>
          ) : null}
        </>
      }
      renderItem={({ id, name, payerName, overdue, dues, daysLate }) => (
        <RowCard
          title={name}
          subtitle={joinFacts([payerName, t('dashboard.dues', { count: dues })])}
          initials={name}
          amount={money(overdue)}
          badge={{ label: t('dashboard.daysLate', { count: daysLate }), tone: 'danger' }}
          onPress={() => go.to('StudentDetail', { studentId: id })}
        />
      )}
      empty={{
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: t('dashboard.reports.noDefaulters'),
        message: t('dashboard.reports.noDefaultersHint'),
        action: { label: t('dashboard.recordPayment'), onPress: () => go.to('PickPayer') },
      }}
    />
  );
}

export function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  const [report, setReport] = useState<(typeof REPORTS)[number]>('revenue');
  const title = t('dashboard.reports.title');
  const Report = report === 'revenue' ? RevenueReport : DefaultersReport;
  return (
    <Report
      title={title}
      reportSwitch={
        <SegmentedSwitch
          label={title}
          options={REPORTS.map((value) => ({ value, label: t(`dashboard.reports.${value}`) }))}
          value={report}
          onChange={setReport}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ levelWithRevenue: { marginTop: space.xs } });
