import type { DirectoryEntry } from '@fees/core/api/payments';
import { sumOf } from '@fees/core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, RowCard, SearchBox, type BadgeProps } from '../../components/ui';
import { useCan, useMoney } from '../../hooks/useMembership';
import { usePayerSearch } from '../../hooks/usePayerDirectory';
import { useWaitingPayments } from '../../hooks/usePayments';
import { useGo } from '../../navigation/useGo';

function PayerChoice({ student }: { student: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const waiting = useWaitingPayments().filter(({ studentId }) => studentId === student.id);
  const owed = student.balance - sumOf(waiting, ({ amount }) => amount);

  function badge(): BadgeProps | undefined {
    if (waiting.length > 0) return { label: t('outbox.waiting'), tone: 'info' };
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
}

export function PickPayerPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const [search, setSearch] = useState('');
  const students = usePayerSearch(search);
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
