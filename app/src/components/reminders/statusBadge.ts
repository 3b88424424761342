import type { ReminderStatus } from '@fees/core/reminders/types';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { BadgeProps } from '../ui';

const TONES: Record<ReminderStatus, Tone> = {
  queued: 'neutral',
  sending: 'info',
  sent: 'info',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
  blocked: 'warning',
  ready: 'violet',
  opened: 'info',
};

export const reminderBadge = (
  status: ReminderStatus,
): Required<Pick<BadgeProps, 'label' | 'tone'>> => ({
  label: i18n.t(`reminders.statuses.${status}`),
  tone: TONES[status],
});
