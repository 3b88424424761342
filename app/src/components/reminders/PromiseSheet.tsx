import { LONGEST_PROMISE_DAYS } from '@fees/core/api/reminders';
import { addDays, formatShortDay, type Day } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoicesChange } from '../../hooks/useReminders';
import { useToday } from '../../hooks/useToday';
import { AppText, Button, Sheet, showFailure, showToast } from '../ui';
import { DayCalendar } from '../ui/DayCalendar';

interface Props {
  studentId: string;
  promisedOn: Day | null;
  onClose: () => void;
}

export function PromiseSheet({ studentId, promisedOn, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const promise = useChoicesChange(studentId);

  async function save(day: Day | null): Promise<void> {
    await promise({ promisedOn: day });
    onClose();
    showToast(
      day
        ? t('reminders.promise.saved', { day: formatShortDay(day) })
        : t('reminders.promise.removed'),
    );
  }

  return (
    <Sheet
      visible
      title={t('reminders.promise.title')}
      onClose={onClose}
      footer={
        promisedOn ? (
          <Button variant="soft" label={t('reminders.promise.remove')} onPress={() => save(null)} />
        ) : null
      }
    >
      <AppText variant="hint">{t('reminders.promise.explain')}</AppText>
      <DayCalendar
        today={today}
        value={promisedOn && promisedOn >= today ? promisedOn : null}
        min={today}
        max={addDays(today, LONGEST_PROMISE_DAYS)}
        onChange={(day) => void save(day).catch(showFailure)}
      />
    </Sheet>
  );
}
