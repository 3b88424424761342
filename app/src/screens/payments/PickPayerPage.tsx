import type { RosterEntry } from '@fees/core/api/students';
import { sumOf } from '@fees/core/money';
import { studentMatcher } from '@fees/core/search';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, RowCard, SearchBox, type BadgeProps } from '../../components/ui';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useWaitingPayments } from '../../hooks/usePayments';
import { useRoster } from '../../hooks/useRoster';
import { useGo } from '../../navigation/useGo';

/** The list shows balances, which another phone may have changed. */
const BALANCES_STALE_MS = 10_000;

const PayerChoice = memo(function PayerChoice({ student }: { student: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const waiting = useWaitingPayments().filter(({ studentId }) => studentId === student.id);
  const owed = (student.balance ?? 0) - sumOf(waiting, ({ amount }) => amount);

  function badge(): BadgeProps | undefined {
    if (waiting.length > 0) return { label: t('outbox.waiting'), tone: 'warning' };
    if (student.status === 'archived')
      return { label: t('payments.pick.archived'), tone: 'neutral' };
    if (owed === 0) return { label: t('payments.pick.nothingOwed'), tone: 'success' };
    return student.overdue ? { label: t('payments.pick.overdue'), tone: 'danger' } : undefined;
  }

  return (
    <RowCard
      initials={student.name}
      title={student.name}
      subtitle={student.payerName}
      amount={owed > 0 ? money(owed) : undefined}
      badge={badge()}
      onPress={() => go.replace('RecordPayment', { studentId: student.id })}
    />
  );
});

export function PickPayerPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const [search, setSearch] = useState('');
  const students = useRoster(
    useCallback((everyone: RosterEntry[]) => everyone.filter(studentMatcher(search)), [search]),
    BALANCES_STALE_MS,
  );
  return (
    <ListPage
      title={t('payments.pick.title')}
      headerContent={<SearchBox autoFocus label={t('payments.pick.search')} onSearch={setSearch} />}
      query={students}
      renderItem={(student) => <PayerChoice student={student} />}
      empty={{
        icon: search ? 'search-outline' : 'people-outline',
        title: t(search ? 'payments.pick.noMatchTitle' : 'payments.pick.emptyTitle'),
        message: t(search ? 'payments.pick.noMatchMessage' : 'payments.pick.emptyMessage'),
        action: can('students')
          ? { label: t('payments.pick.addStudent'), onPress: () => go.to('StudentForm') }
          : undefined,
      }}
    />
  );
}
