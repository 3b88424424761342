import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { PlacementContext } from '../../../navigation/tabs';
import { connectivity } from '../../../platform/connectivity';
import { queryClient } from '../../../services/queryClient';
import { colors, space } from '../../../theme';
import { Column } from '../Layout';
import { PageHeader, type HeaderProps } from './PageHeader';

export interface FrameProps extends HeaderProps {
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** What every page shares: the status bar's strip, the fixed header and footer, the insets. */
export function PageFrame({
  footer,
  children,
  ...header
}: FrameProps & { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = use(PlacementContext) === 'stack' ? bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.statusBar, { height: top }]} />
      {header.hero ? null : <PageHeader {...header} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <Column gap={space.sm} style={styles.footer}>
          {footer}
        </Column>
      ) : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

/** Pulling down reads everything on screen again. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const online = useOnline();
  const { run, running } = useAction(() =>
    online ? queryClient.refetchQueries({ type: 'active' }) : connectivity.recheck(),
  );
  return (
    <RefreshControl
      refreshing={running && online}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.primary },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
