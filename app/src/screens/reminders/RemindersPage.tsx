import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComingUpList } from '../../components/reminders/ComingUpList';
import { HoldNotices } from '../../components/reminders/HoldNotices';
import type { ListFrame } from '../../components/reminders/listFrame';
import { MonthResult } from '../../components/reminders/MonthResult';
import { NeedsYouList } from '../../components/reminders/NeedsYouList';
import { ReadyList } from '../../components/reminders/ReadyList';
import { ReminderLog } from '../../components/reminders/ReminderLog';
import { Page, SegmentedSwitch } from '../../components/ui';
import { useCan } from '../../hooks/useMembership';
import { useMonthResult, useReminderSummary } from '../../hooks/useReminders';
import { useGo, useParams } from '../../navigation/useGo';

const LISTS = { needs: NeedsYouList, ready: ReadyList, upcoming: ComingUpList, log: ReminderLog };
type ReminderView = keyof typeof LISTS;
const VIEWS = Object.keys(LISTS) as ReminderView[];

export function RemindersPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const params = useParams('Reminders');
  const query = useReminderSummary();
  const summary = query.data;
  const { data: result } = useMonthResult();
  const counts: Partial<Record<ReminderView, number>> = {
    needs: summary?.needsYou,
    ready: summary?.ready,
  };
  // The tab opens on the first list that holds work, and then stays where it is.
  const [opening, setOpening] = useState<ReminderView>();
  if (summary && !opening) setOpening(VIEWS.find((one) => counts[one]) ?? 'upcoming');
  const view = VIEWS.find((one) => one === params.view) ?? opening;

  const header = {
    title: t('reminders.title'),
    subtitle:
      summary &&
      t(
        summary.automaticChannels.includes(summary.reminderChannel)
          ? 'reminders.automatic'
          : 'reminders.byTap',
      ),
    actions: [
      can('owner') && {
        icon: 'options-outline' as const,
        label: t('reminders.settings.title'),
        onPress: () => go.to('ReminderSettings'),
      },
    ],
    headerContent: result?.duesReminded ? <MonthResult result={result} /> : null,
  };
  if (!view) return <Page {...header} query={query} />;

  const frame: ListFrame = {
    ...header,
    listHeader: (
      <>
        <SegmentedSwitch
          label={t('reminders.title')}
          value={view}
          onChange={(chosen) => go.setParams({ view: chosen })}
          options={VIEWS.map((value) => ({
            value,
            label: t(`reminders.views.${value}`),
            count: counts[value],
          }))}
        />
        <HoldNotices />
      </>
    ),
  };
  const List = LISTS[view];
  return <List frame={frame} />;
}
