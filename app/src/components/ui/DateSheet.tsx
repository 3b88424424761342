import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Button } from './Button';
import { DayCalendar, type DayCalendarProps } from './DayCalendar';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

type Props = Pick<SheetProps, 'visible' | 'title' | 'onClose'> & Omit<DayCalendarProps, 'today'>;

export function DateSheet({ visible, title, onClose, onChange, ...range }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const todayAllowed = today >= (range.min ?? today) && today <= (range.max ?? today);

  function pick(day: string): void {
    onChange(day);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        todayAllowed ? (
          <Button variant="soft" label={t('common.today')} onPress={() => pick(today)} />
        ) : null
      }
    >
      <DayCalendar {...range} today={today} onChange={pick} />
    </Sheet>
  );
}
