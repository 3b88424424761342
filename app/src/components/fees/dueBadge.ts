import type { DueStatus } from '@fees/core/ledger/types';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { BadgeProps } from '../ui/Badge';

const TONES: Record<DueStatus | 'upcoming', Tone> = {
  pending: 'warning',
  partial: 'info',
  paid: 'success',
  overdue: 'danger',
  waived: 'neutral',
  upcoming: 'neutral',
};

/** The word and colour of a due's status, or of a student's fee status. */
export function dueBadge(due: { status: DueStatus; upcoming?: boolean }): BadgeProps {
  const status = due.upcoming && due.status === 'pending' ? 'upcoming' : due.status;
  return { label: i18n.t(`fees.status.${status}`), tone: TONES[status] };
}
