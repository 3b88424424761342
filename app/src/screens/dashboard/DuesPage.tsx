import { hasAmounts } from '@fees/core/api/plans';
import { formatMonth, monthOf } from '@fees/core/calendar';
import xor from 'lodash/xor';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindBar } from '../../components/reminders/RemindBar';
import { CollectedLine } from '../../components/totals/CollectedLine';
import { DueLine } from '../../components/totals/DueLine';
import { DuesNarrowing } from '../../components/totals/DuesNarrowing';
import { ListTotal } from '../../components/totals/ListTotal';
import { ChipBar, ListPage, SearchBox } from '../../components/ui';
import {
  useDuesChoices,
  useDuesSearch,
  type DuesChoices,
  type DuesView,
} from '../../hooks/useDuesChoices';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useCan } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useCanReport, useCollected, useCsvExport, useDueList } from '../../hooks/useTotals';
import { useGo } from '../../navigation/useGo';

const VIEWS: DuesView[] = [
  'toCollect',
  'overdue',
  'collected',
  'pending',
  'next7Days',
  'partial',
  'paid',
  'waived',
  'all',
];

const DuesChips = memo(function DuesChips({ choices }: { choices: DuesChoices }): ReactElement {
  const { t } = useTranslation();
  const { view, choose } = choices;
  return (
    <>
      <ChipBar
        label={t('dashboard.list.show')}
        options={VIEWS.map((value) => ({ value, label: t(`dashboard.filters.${value}`) }))}
        value={view}
        onChange={(filter) => choose({ filter })}
      />
      <DuesNarrowing choices={choices} />
    </>
  );
});

interface TickedDues {
  /** Null until the owner starts to choose rows. */
  chosen: string[] | null;
  setChosen: (dueIds: string[] | null) => void;
  toggle: (dueId: string) => void;
}

/** Another list starts afresh. */
function useTickedDues(listKey: unknown): TickedDues {
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [lastKey, setLastKey] = useState(listKey);
  if (listKey !== lastKey) {
    setLastKey(listKey);
    setChosen(null);
  }
  const toggle = useCallback((dueId: string) => setChosen((ids) => xor(ids, [dueId])), []);
  return { chosen, setChosen, toggle };
}

export function DuesPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const today = useToday();
  const exportCsv = useCsvExport();
  const choices = useDuesChoices();
  const { view } = choices;
  const showsPayments = view === 'collected';
  const [search, onSearch] = useDuesSearch();
  const dueFilter = { ...choices.dues, search };
  const paymentFilter = { ...choices.payments, search };
  const dues = useDueList(dueFilter, !showsPayments);
  const payments = useCollected(paymentFilter, showsPayments);
  const whole = (showsPayments ? payments : dues).data?.pages[0];

  const { chosen, setChosen, toggle } = useTickedDues(dues.listKey);
  const canRemind = Boolean(whole?.count) && view !== 'paid' && view !== 'waived';
  const billsAnyone = useFeePlans().data?.some((plan) => hasAmounts(plan) && plan.studentCount > 0);

  const exportAction = useCanReport() && {
    icon: 'share-outline' as const,
    label: t('dashboard.exportCsv'),
    onPress: () =>
      exportCsv(
        showsPayments
          ? {
              report: 'payments',
              suffix: paymentFilter.day ?? paymentFilter.month ?? today,
              query: paymentFilter,
            }
          : { report: 'dues', suffix: today, query: dueFilter },
      ),
  };
  const noMatch = (choices.isNarrowed || search !== undefined) && {
    message: t('dashboard.list.noMatch'),
    action: { label: t('dashboard.list.clear'), onPress: choices.clear },
  };
  const frame = {
    title: t(showsPayments ? 'dashboard.filters.collected' : 'dashboard.list.title'),
    headerContent: (
      <SearchBox label={t('dashboard.list.search')} value={search} onSearch={onSearch} />
    ),
    listHeader: (
      <>
        <DuesChips choices={choices} />
        {whole ? (
          <ListTotal
            total={whole.total}
            caption={`${t(`dashboard.filters.${view}`)} · ${t(showsPayments ? 'dashboard.payments' : 'dashboard.dues', { count: whole.count })}`}
          />
        ) : null}
      </>
    ),
  };

  if (showsPayments) {
    return (
      <ListPage
        {...frame}
        actions={[exportAction]}
        query={payments}
        renderItem={(payment) => <CollectedLine payment={payment} />}
        empty={{
          icon: 'wallet-outline',
          title: t('dashboard.list.noPaymentsTitle'),
          message: t('dashboard.list.noPayments'),
          action: { label: t('dashboard.recordPayment'), onPress: () => go.to('PickPayer') },
          ...noMatch,
        }}
      />
    );
  }
  return (
    <ListPage
      {...frame}
      actions={[exportAction]}
      query={dues}
      footer={
        canRemind ? (
          <RemindBar filter={dueFilter} chosen={chosen} onChoose={setChosen} />
        ) : undefined
      }
      renderItem={(due) => (
        <DueLine
          due={due}
          selected={chosen?.includes(due.id)}
          onToggle={canRemind ? toggle : undefined}
        />
      )}
      empty={{
        icon: 'receipt-outline',
        title: t('dashboard.list.emptyTitle'),
        message: billsAnyone
          ? t(`dashboard.list.none.${view}`, {
              month: formatMonth(dueFilter.month ?? monthOf(today)),
            })
          : t('dashboard.list.empty'),
        action: can('students') && {
          label: t('dashboard.setup.student'),
          onPress: () => go.to('StudentForm'),
        },
        ...noMatch,
      }}
    />
  );
}
