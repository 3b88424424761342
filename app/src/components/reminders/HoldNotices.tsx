import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useMembership';
import { usePause, useRelease, useReminderSummary } from '../../hooks/useReminders';
import { confirm, Notice, showToast } from '../ui';

/** Says when reminders are not going out, since silence looks the same as all being well. */
export function HoldNotices(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useCan()('owner');
  const { data: summary } = useReminderSummary();
  const setPaused = usePause();
  const release = useRelease();

  async function resume(): Promise<void> {
    await setPaused(false);
    showToast(t('reminders.notices.resumed'));
  }

  async function askToRelease(): Promise<void> {
    const agreed = await confirm({
      title: t('reminders.notices.releaseTitle'),
      message: t('reminders.notices.releaseMessage'),
      confirmLabel: t('reminders.notices.release'),
    });
    if (!agreed) return;
    await release();
    showToast(t('reminders.notices.released'));
  }

  return (
    <>
      {summary?.paused ? (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          title={t('reminders.notices.paused')}
          message={t('reminders.notices.pausedHint')}
          action={isOwner ? { label: t('reminders.notices.resume'), onPress: resume } : undefined}
        />
      ) : null}
      {summary?.heldStudents ? (
        <Notice
          icon="hand-left-outline"
          title={t('reminders.notices.held', { count: summary.heldStudents })}
          message={t('reminders.notices.heldHint')}
          action={
            isOwner ? { label: t('reminders.notices.release'), onPress: askToRelease } : undefined
          }
        />
      ) : null}
    </>
  );
}
