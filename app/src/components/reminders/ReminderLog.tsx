import type { LoggedReminder } from '@fees/core/api/reminders';
import { formatPhone } from '@fees/core/phone';
import type { ReminderStatus } from '@fees/core/reminders/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchEvery } from '../../hooks/useRefetchEvery';
import {
  useReminderLog,
  useReminderSummary,
  useRetry,
  useRetryAll,
} from '../../hooks/useReminders';
import { useInstantFormat } from '../../hooks/useToday';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';
import { AppText, Button, ChipBar, confirm, ListPage, RowCard, showToast } from '../ui';
import type { ListFrame } from './listFrame';
import { reminderBadge } from './statusBadge';
import { TextBubble } from './TextBubble';

const FILTERS = [
  'failed',
  'sent',
  'delivered',
  'opened',
  'queued',
  'blocked',
  'cancelled',
] as const;
const WHILE_SENDING_MS = 5000;

function LogRow({ row }: { row: LoggedReminder }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const formatInstant = useInstantFormat();
  const retry = useRetry();
  const failure =
    row.error && `${row.error} ${t('reminders.log.attempts', { count: row.attempts })}`;
  const why = row.reason ? t(`reminders.reasons.${row.reason}`) : row.attempts > 0 && failure;
  const recipient = [
    t(`reminders.channels.${row.channel}`),
    row.payerName,
    formatPhone(row.toPhone).replace(/ /g, '\u00A0'),
  ];
  return (
    <RowCard
      title={`${row.studentName} · ${row.periodLabel}`}
      subtitle={formatInstant(row.sentAt ?? row.scheduledFor)}
      badge={reminderBadge(row.status)}
      onPress={() => go.to('StudentDetail', { studentId: row.studentId })}
    >
      <AppText variant="hint">{joinFacts(recipient)}</AppText>
      {row.body ? <TextBubble body={row.body} /> : null}
      {why ? (
        <AppText variant="chip" tone={row.status === 'failed' ? 'danger' : 'neutral'}>
          {why}
        </AppText>
      ) : null}
      {row.canRetry ? (
        <Button
          small
          variant="soft"
          icon="refresh"
          label={t('reminders.log.retry')}
          spokenLabel={t('reminders.needs.actionFor', {
            action: t('reminders.log.retry'),
            name: row.studentName,
          })}
          onPress={() => retry(row.id).then(() => showToast(t('reminders.log.retried')))}
        />
      ) : null}
    </RowCard>
  );
}

export function ReminderLog({ frame }: { frame: ListFrame }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [status, setStatus] = useState<ReminderStatus>();
  const query = useReminderLog(status);
  const { data: summary } = useReminderSummary();
  const retryAll = useRetryAll();
  const isLeaving = (row: LoggedReminder): boolean =>
    row.status === 'sending' || row.status === 'queued';
  const watching =
    !status && query.data?.pages.length === 1 && query.data.pages[0]?.items.some(isLeaving);
  useRefetchEvery(query.refetch, watching ? WHILE_SENDING_MS : false);

  async function askToRetryAll(): Promise<void> {
    const agreed = await confirm({
      title: t('reminders.log.retryAllTitle'),
      message: t('reminders.log.retryAllMessage'),
      confirmLabel: t('reminders.log.retry'),
    });
    if (!agreed) return;
    await retryAll();
    showToast(t('reminders.log.retried'));
  }

  return (
    <ListPage
      {...frame}
      query={query}
      listHeader={
        <>
          {frame.listHeader}
          <ChipBar
            label={t('reminders.log.filter')}
            value={status}
            onChange={setStatus}
            options={[
              { value: undefined, label: t('reminders.log.all') },
              ...FILTERS.map((value) => ({ value, label: reminderBadge(value).label })),
            ]}
          />
          {summary?.retryable ? (
            <Button
              small
              variant="outline"
              icon="refresh"
              label={t('reminders.log.retryAll', { count: summary.retryable })}
              onPress={askToRetryAll}
            />
          ) : null}
        </>
      }
      renderItem={(row) => <LogRow row={row} />}
      empty={{
        icon: 'chatbubbles-outline',
        title: t(status ? 'reminders.log.noMatchTitle' : 'reminders.log.emptyTitle'),
        message: t(status ? 'reminders.log.noMatchMessage' : 'reminders.log.emptyMessage'),
        action: status
          ? { label: t('reminders.log.showAll'), onPress: () => setStatus(undefined) }
          : { label: t('reminders.seeDues'), onPress: () => go.to('Dues') },
      }}
    />
  );
}
