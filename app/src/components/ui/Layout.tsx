import memoize from 'lodash/memoize';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, space } from '../../theme';

interface Props {
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** From a sheet, which the web compiles once: every row of a list has several gaps. */
export const gapOf = memoize((gap: number): ViewStyle => StyleSheet.create({ box: { gap } }).box);

export function Column({
  gap = space.md,
  grow,
  style,
  children,
}: Props & { grow?: boolean }): ReactElement {
  return <View style={[gapOf(gap), grow && styles.grow, style]}>{children}</View>;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Gives every child the same width, as for two fields or buttons side by side. */
  equal?: boolean;
}

export function Row({
  gap = space.md,
  wrap,
  spread,
  equal,
  style,
  children,
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        gapOf(gap),
        wrap && styles.wrap,
        spread && styles.spread,
        equal && styles.top,
        style,
      ]}
    >
      {equal
        ? Children.map(children, (child) => child && <View style={styles.grow}>{child}</View>)
        : children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
