import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';
import { gapOf } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  onPress?: () => unknown;
  /** What a screen reader says of a card that can be tapped. */
  label?: string;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ onPress, label, gap = space.md, style, children }: Props): ReactElement {
  const look = [styles.card, gapOf(gap), style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
