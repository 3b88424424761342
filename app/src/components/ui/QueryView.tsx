import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { connectivity } from '../../platform/connectivity';
import { messageOf } from '../../services/ApiError';
import { BlankSlate } from './BlankSlate';
import { LoadingBlocks, type LoadingShape } from './LoadingBlocks';

export interface QueryState<Data = unknown> extends Pick<
  UseQueryResult,
  'error' | 'isPaused' | 'isFetching' | 'dataUpdatedAt'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

/** What stands in for data that has not come: blocks while it loads, or why it did not. */
export function QueryFallback({
  query,
  shape,
}: {
  query: QueryState;
  shape?: LoadingShape;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <BlankSlate
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.errors.offlineTitle')}
        message={t('common.errors.offline')}
        action={{ label: t('common.retry'), onPress: connectivity.recheck }}
      />
    );
  }
  if (!query.error) return <LoadingBlocks shape={shape} />;
  return (
    <BlankSlate
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errors.loadTitle')}
      message={messageOf(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

interface Props<Data> {
  query: QueryState<Data>;
  shape?: LoadingShape;
  children: (data: Data) => ReactNode;
}

/** Draws the data once there is some, and keeps it when a refresh fails. */
export function QueryView<Data>({ query, shape, children }: Props<Data>): ReactElement {
  return query.data === undefined ? (
    <QueryFallback query={query} shape={shape} />
  ) : (
    <>{children(query.data)}</>
  );
}
