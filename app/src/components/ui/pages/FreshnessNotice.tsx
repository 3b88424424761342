import { formatShortDay, makeDay } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../hooks/useOnline';
import { Notice } from '../Notice';
import type { QueryState } from '../QueryView';

/** When this device last heard, by its own clock: `5 Mar, 9:05 am`. */
function deviceTime(ms: number): string {
  const date = new Date(ms);
  const day = makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return `${formatShortDay(day)}, ${date.toLocaleTimeString('en-IN', { hour: 'numeric', minute: '2-digit' })}`;
}

/** Says so when what a page shows may be out of date. */
export function FreshnessNotice({ query }: { query?: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  if (query && query.data === undefined) return null;
  if (online && !query?.error) return null;
  const when = query?.dataUpdatedAt ? deviceTime(query.dataUpdatedAt) : null;
  if (!online || !query || !when) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={when ? t('common.offlineSince', { when }) : t('common.offline')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t('common.stale', { when })}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
