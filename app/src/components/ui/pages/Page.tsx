import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { SyncNotice } from '../../outbox/SyncNotice';
import { Column } from '../Layout';
import type { LoadingShape } from '../LoadingBlocks';
import { QueryView, type QueryState } from '../QueryView';
import { FreshnessNotice } from './FreshnessNotice';
import { PageFrame, usePullToRefresh, type FrameProps } from './PageFrame';
import { PageHeader } from './PageHeader';

interface Props<Data> extends FrameProps {
  /** The page's main query: it dates the offline banner and feeds a function child. */
  query?: QueryState<Data>;
  shape?: LoadingShape;
  gap?: number;
  /** With none, the page shows only that its query is loading or has failed. */
  children?: ReactNode | ((data: Data) => ReactNode);
}

export function Page<Data>({
  query,
  shape,
  gap,
  children = () => null,
  ...frame
}: Props<Data>): ReactElement {
  const refreshControl = usePullToRefresh();
  return (
    <PageFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={query ? refreshControl : undefined}
      >
        {frame.hero ? <PageHeader {...frame} /> : null}
        <Column gap={gap} style={styles.content}>
          <FreshnessNotice query={query} />
          {query ? <SyncNotice /> : null}
          {typeof children === 'function'
            ? query && (
                <QueryView query={query} shape={shape}>
                  {children}
                </QueryView>
              )
            : children}
        </Column>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingBottom: space.section },
});
