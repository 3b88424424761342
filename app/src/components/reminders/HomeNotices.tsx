import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useCan } from '../../hooks/useMembership';
import { useOwnerAlerts } from '../../hooks/useOwnerAlerts';
import { useAlertDismissal, useReminderSummary } from '../../hooks/useReminders';
import { useInstantFormat } from '../../hooks/useToday';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';
import { deviceAlerts } from '../../platform/deviceAlerts';
import { Notice, RowCard } from '../ui';
import { HoldNotices } from './HoldNotices';

/** Reminders that go nowhere until the owner acts. These stand above the figures. */
export function WaitingNotices(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { data: summary } = useReminderSummary();
  return (
    <>
      <HoldNotices />
      {summary?.ready ? (
        <RowCard
          icon="paper-plane-outline"
          tone="violet"
          title={t('reminders.notices.ready', { count: summary.ready })}
          subtitle={t('reminders.notices.readyHint')}
          onPress={() => go.to('ReadyToSend')}
        />
      ) : null}
    </>
  );
}

/** What else the Dashboard says about reminders. With all well, that is nothing. */
export function HomeNotices(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const isOwner = useCan()('owner');
  const { data: summary } = useReminderSummary();
  const { permission } = useAlertPermission();
  const alerts = useOwnerAlerts();
  // An alert's figures are of its own time, and may differ from those around it.
  const formatInstant = useInstantFormat();
  const dismiss = useAlertDismissal();
  const { openSettings } = deviceAlerts;
  return (
    <>
      {alerts?.map(({ id, title, body, at }) => (
        <Notice
          key={id}
          tone="violet"
          icon="notifications-outline"
          title={joinFacts([title, formatInstant(at)])}
          message={body}
          onDismiss={() => dismiss(id)}
        />
      ))}
      {summary?.needsYou ? (
        <RowCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('reminders.notices.needs', { count: summary.needsYou })}
          subtitle={t('reminders.notices.needsHint')}
          onPress={() => go.to('Reminders', { view: 'needs' })}
        />
      ) : null}
      {isOwner && permission === 'denied' ? (
        <Notice
          tone="neutral"
          icon="notifications-off-outline"
          title={t('reminders.notices.alertsDenied')}
          message={t('reminders.notices.alertsDeniedHint')}
          action={
            openSettings
              ? { label: t('reminders.notices.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      ) : null}
    </>
  );
}
