import type { Page as ListAnswer } from '@fees/core/api/common';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../hooks/usePagedQuery';
import { space } from '../../../theme';
import { SyncNotice } from '../../outbox/SyncNotice';
import { BlankSlate, type BlankSlateProps } from '../BlankSlate';
import { Button } from '../Button';
import { Column } from '../Layout';
import { LoadingBlocks } from '../LoadingBlocks';
import { QueryFallback } from '../QueryView';
import { FreshnessNotice } from './FreshnessNotice';
import { ListRow } from './ListRow';
import { PageFrame, usePullToRefresh, type FrameProps } from './PageFrame';
import { useGradualRows } from './useGradualRows';

interface Props<Item> extends Omit<FrameProps, 'hero'> {
  query: Listing<ListAnswer<Item>>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
  empty: BlankSlateProps;
  /** Scrolls with the rows, above them: filters, totals, notices. */
  listHeader?: ReactNode;
}

const AS_SOON_AS_SEEN = { minimumViewTime: 0 };

/** Rows are recycled, so keep their state in the screen. */
export function ListPage<Item>({
  query,
  renderItem,
  empty,
  listHeader,
  ...frame
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  const { rows, drawDistance } = useGradualRows(items, query.data !== undefined);
  const hasMore = query.hasNextPage && rows === items;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query.listKey]);

  const seen = useRef({ first: 0, last: Infinity });
  const distanceOf = (index: number): number =>
    Math.max(0, seen.current.first - index, index - seen.current.last);

  function noteSeen(visible: { index: number | null }[]): void {
    if (visible.length === 0) return;
    seen.current = { first: visible[0]?.index ?? 0, last: visible.at(-1)?.index ?? 0 };
    query.showRows?.(seen.current.first, seen.current.last);
  }

  function loadMore(): void {
    if (hasMore && !query.isFetchNextPageError) void query.fetchNextPage?.();
  }

  const nextPage = query.isFetchingNextPage ? (
    <LoadingBlocks count={1} />
  ) : (
    <Button
      variant="soft"
      label={t('common.showMore')}
      disabled={query.isPaused}
      onPress={() => query.fetchNextPage?.()}
    />
  );

  return (
    <PageFrame {...frame}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <ListRow item={item} index={index} distanceOf={distanceOf}>
              {renderItem(item, index, items)}
            </ListRow>
          </View>
        )}
        viewabilityConfig={AS_SOON_AS_SEEN}
        onViewableItemsChanged={({ viewableItems }) => noteSeen(viewableItems)}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        drawDistance={drawDistance}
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
        ListFooterComponent={<View style={styles.row}>{hasMore ? nextPage : null}</View>}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.gutter, paddingVertical: space.md / 2 },
});
