import type { Student } from '@fees/core/api/students';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { usePaymentsOf } from '../../hooks/usePayments';
import { useGo } from '../../navigation/useGo';
import { OutboxCard } from '../outbox/OutboxCard';
import { BlankSlate, Button, Card, Column, KeyValue, QueryFallback } from '../ui';
import { ReceivedCard, RefundedCard } from './HistoryCards';
import { RefundButton } from './RefundButton';

/** A student's whole history: what waits to sync, payments, deleted ones too, and refunds. */
export function PaymentsTab({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const history = usePaymentsOf(student.id);
  const totals = history.data?.pages[0];
  const items = history.data?.pages.flatMap((page) => page.items) ?? [];
  const unsynced = [
    ...useOutboxEntries<{ studentId: string }>('payment'),
    ...useOutboxEntries<{ studentId: string }>('correction'),
  ].filter(
    ({ id, body }) => body.studentId === student.id && !items.some((item) => item.id === id),
  );
  const recording = {
    label: t('payments.record'),
    onPress: () => go.to('RecordPayment', { studentId: student.id }),
  };

  return (
    <Column>
      {totals && items.length > 0 ? (
        <Card>
          <KeyValue strong label={t('payments.history.total')} value={money(totals.total)} />
          {totals.refunded > 0 ? (
            <KeyValue label={t('payments.history.refunded')} value={money(totals.refunded)} />
          ) : null}
          {totals.advance > 0 ? (
            <KeyValue label={t('payments.history.advance')} value={money(totals.advance)} />
          ) : null}
          <Button icon="cash-outline" {...recording} />
          <RefundButton student={student} advance={totals.advance} />
        </Card>
      ) : null}
      {unsynced.map((entry) => (
        <OutboxCard key={entry.id} entry={entry} />
      ))}
      {totals ? null : <QueryFallback query={history} />}
      {totals && items.length + unsynced.length === 0 ? (
        <BlankSlate
          icon="receipt-outline"
          title={t('payments.history.emptyTitle')}
          message={t('payments.history.emptyMessage')}
          action={recording}
        />
      ) : null}
      {items.map((item) =>
        item.kind === 'payment' ? (
          <ReceivedCard key={item.id} payment={item} />
        ) : (
          <RefundedCard key={item.id} refund={item} name={student.name} />
        ),
      )}
      {history.hasNextPage ? (
        <Button
          variant="soft"
          label={t('common.showMore')}
          disabled={history.isPaused}
          onPress={() => history.fetchNextPage()}
        />
      ) : null}
    </Column>
  );
}
