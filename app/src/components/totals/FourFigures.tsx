import type { Dashboard } from '@fees/core/api/totals';
import {
  addDays,
  addMonths,
  dayIn,
  dayNumber,
  earlier,
  formatShortDay,
  lastDay,
  monthName,
  monthOf,
} from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { FigureCard, FigureGrid } from '../ui';

const CARDS = [
  { name: 'collected', icon: 'wallet-outline', tone: 'success' },
  { name: 'pending', icon: 'hourglass-outline', tone: 'warning' },
  { name: 'overdue', icon: 'alert-circle-outline', tone: 'danger' },
  { name: 'next7Days', icon: 'calendar-outline', tone: 'violet' },
] as const;

export function FourFigures({ figures }: { figures: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const go = useGo();
  const { month, today, counts, collected, collectedBefore, overdue, overdueThisMonth } = figures;
  const isRunning = month === monthOf(today);

  function comparison(): string {
    const before = addMonths(month, -1);
    const sameDay = earlier(dayIn(before, dayNumber(today)), lastDay(before));
    const when = isRunning
      ? t('dashboard.cards.byDay', { day: formatShortDay(sameDay).replace(' ', '\u00A0') })
      : monthName(before);
    if (collected === collectedBefore) return t('dashboard.cards.same', { when });
    const amount = money(Math.abs(collected - collectedBefore));
    return t(`dashboard.cards.${collected > collectedBefore ? 'more' : 'less'}`, { amount, when });
  }

  const asOfToday = !isRunning && t('dashboard.asOfToday');
  const notes = {
    collected: [collectedBefore > 0 && month <= monthOf(today) && comparison()],
    pending: [figures.pending > 0 && t('dashboard.cards.notLate')],
    overdue: [
      overdueThisMonth > 0 &&
        t(isRunning ? 'dashboard.cards.thisMonth' : 'dashboard.cards.ofMonth', {
          amount: money(overdueThisMonth),
          month: monthName(monthOf(today)),
        }),
      overdue > overdueThisMonth &&
        t('dashboard.cards.older', { amount: money(overdue - overdueThisMonth) }),
      asOfToday,
    ],
    next7Days: [t('dashboard.cards.until', { day: formatShortDay(addDays(today, 6)) }), asOfToday],
  };

  return (
    <FigureGrid>
      {CARDS.map(({ name, icon, tone }) => (
        <FigureCard
          key={name}
          label={t(`dashboard.filters.${name}`)}
          value={money(figures[name])}
          hint={[
            t(name === 'collected' ? 'dashboard.payments' : 'dashboard.dues', {
              count: counts[name],
            }),
            ...notes[name].filter(Boolean),
          ].join('\n')}
          icon={icon}
          tone={tone}
          quiet={figures[name] === 0}
          onPress={() => go.to('Dues', { filter: name, month })}
        />
      ))}
    </FigureGrid>
  );
}
