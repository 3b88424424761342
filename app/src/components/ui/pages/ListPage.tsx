import type { Page as ListAnswer } from '@fees/core/api/common';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../../hooks/useInstituteData';
import { space } from '../../../theme';
import { SyncNotice } from '../../outbox/SyncNotice';
import { BlankSlate, type BlankSlateProps } from '../BlankSlate';
import { Button } from '../Button';
import { Column } from '../Layout';
import { LoadingBlocks } from '../LoadingBlocks';
import { QueryFallback } from '../QueryView';
import { FreshnessNotice } from './FreshnessNotice';
import { PageFrame, usePullToRefresh, type FrameProps } from './PageFrame';

interface Props<Item> extends Omit<FrameProps, 'hero'> {
  query: PagedQuery<ListAnswer<Item>>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
  /** The item's `id` unless given. */
  keyOf?: (item: Item) => string;
  empty: BlankSlateProps;
  /** Scrolls with the rows, above them: filters, totals, notices. */
  listHeader?: ReactNode;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

/** Rows are recycled, so keep their state in the screen. */
export function ListPage<Item>({
  query,
  renderItem,
  keyOf = idOf,
  empty,
  listHeader,
  ...frame
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  const nextPage = query.isFetchingNextPage ? (
    <LoadingBlocks count={1} />
  ) : (
    <Button
      variant="soft"
      label={t('common.showMore')}
      disabled={query.isPaused}
      onPress={() => query.fetchNextPage()}
    />
  );

  return (
    <PageFrame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={styles.row}>{renderItem(item, index, items)}</View>
        )}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        drawDistance={600}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Column style={styles.header}>
            <FreshnessNotice query={query} />
            <SyncNotice />
            {listHeader}
          </Column>
        }
        ListEmptyComponent={
          <View style={styles.row}>
            {query.data ? <BlankSlate {...empty} /> : <QueryFallback query={query} />}
          </View>
        }
        ListFooterComponent={<View style={styles.row}>{query.hasNextPage ? nextPage : null}</View>}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.gutter, paddingVertical: space.md / 2 },
});
