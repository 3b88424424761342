import xor from 'lodash/xor';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindBar } from '../../components/reminders/RemindBar';
import { CollectedLine } from '../../components/totals/CollectedLine';
import { DueLine } from '../../components/totals/DueLine';
import { DuesNarrowing } from '../../components/totals/DuesNarrowing';
import { ListTotal } from '../../components/totals/ListTotal';
import { ChipBar, ListPage, SearchBox } from '../../components/ui';
import { useDuesChoices, type DuesView } from '../../hooks/useDuesChoices';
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

export function DuesPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const today = useToday();
  const exportCsv = useCsvExport();
  const choices = useDuesChoices();
  const { view, choose } = choices;
  const showsPayments = view === 'collected';
  const dues = useDueList(choices.dues, !showsPayments);
  const payments = useCollected(choices.payments, showsPayments);
  const whole = (showsPayments ? payments : dues).data?.pages[0];
  const search = useCallback((text: string) => choose({ search: text || undefined }), [choose]);

  // Null until the owner starts to choose rows. Another list starts afresh.
  const listKey = JSON.stringify(choices.dues);
  const [choice, setChoice] = useState<{ listKey: string; dueIds: string[] } | null>(null);
  const chosen = choice?.listKey === listKey ? choice.dueIds : null;
  const setChosen = (dueIds: string[] | null): void => setChoice(dueIds && { listKey, dueIds });
  const canRemind = Boolean(whole?.count) && view !== 'paid' && view !== 'waived';

  const exportAction = useCanReport() && {
    icon: 'share-outline' as const,
    label: t('dashboard.exportCsv'),
    onPress: () =>
      exportCsv(
        showsPayments
          ? {
              report: 'payments',
              suffix: choices.payments.day ?? choices.payments.month ?? today,
              query: choices.payments,
            }
          : { report: 'dues', suffix: today, query: choices.dues },
      ),
  };
  const noMatch = choices.isNarrowed && {
    message: t('dashboard.list.noMatch'),
    action: { label: t('dashboard.list.clear'), onPress: choices.clear },
  };
  const frame = {
    title: t(showsPayments ? 'dashboard.filters.collected' : 'dashboard.list.title'),
    headerContent: (
      <SearchBox label={t('dashboard.list.search')} value={choices.dues.search} onSearch={search} />
    ),
    listHeader: (
      <>
        <ChipBar
          label={t('dashboard.list.show')}
          options={VIEWS.map((value) => ({ value, label: t(`dashboard.filters.${value}`) }))}
          value={view}
          onChange={(filter) => choose({ filter })}
        />
        <DuesNarrowing choices={choices} />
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
          <RemindBar filter={choices.dues} chosen={chosen} onChoose={setChosen} />
        ) : undefined
      }
      renderItem={(due) => (
        <DueLine
          due={due}
          selected={chosen?.includes(due.id)}
          onToggle={canRemind ? () => setChosen(xor(chosen ?? [], [due.id])) : undefined}
        />
      )}
      empty={{
        icon: 'receipt-outline',
        title: t('dashboard.list.emptyTitle'),
        message: t('dashboard.list.empty'),
        action: can('students') && {
          label: t('dashboard.setup.student'),
          onPress: () => go.to('StudentForm'),
        },
        ...noMatch,
      }}
    />
  );
}
