import type { ListedDue } from '@fees/core/api/dueList';
import { daysBetween, formatShortDay } from '@fees/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useGo } from '../../navigation/useGo';
import { dueBadge } from '../fees/dueBadge';
import { AppText, Button, Row, RowCard } from '../ui';

interface Props {
  due: ListedDue;
  /** Turns the row into a checkbox. */
  selected?: boolean;
  onToggle?: (dueId: string) => void;
}

export const DueLine = memo(function DueLine({ due, selected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const go = useGo();
  const late = daysBetween(due.payBy, useToday());
  const { id: dueId, studentId, studentName, periodLabel } = due;

  function timing(): string {
    if (late > 0) return t('dashboard.daysLate', { count: late });
    if (late === 0) return t('dashboard.list.dueToday');
    return t('dashboard.list.payBy', { day: formatShortDay(due.payBy) });
  }

  const toggle = onToggle && (() => onToggle(dueId));
  const choosing = selected !== undefined;
  return (
    <RowCard
      title={studentName}
      subtitle={choosing ? `${periodLabel}\n${timing()}` : periodLabel}
      initials={studentName}
      amount={money(due.figure)}
      badge={dueBadge(due)}
      selected={selected}
      onPress={choosing ? toggle : () => go.to('DueDetail', { dueId })}
      onLongPress={toggle}
    >
      {due.unsettled > 0 && !choosing ? (
        <Row spread wrap>
          <AppText variant="chip" tone={late > 0 ? 'danger' : 'muted'}>
            {timing()}
          </AppText>
          <Button
            small
            variant="soft"
            label={t('dashboard.recordPayment')}
            spokenLabel={t('dashboard.recordFor', { name: studentName, period: periodLabel })}
            onPress={() => go.to('RecordPayment', { studentId, dueId })}
          />
        </Row>
      ) : null}
    </RowCard>
  );
});
