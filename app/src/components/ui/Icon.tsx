import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, tones, type Tone } from '../../theme';
import { Touchable } from './Touchable';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export function Icon({
  name,
  size = 20,
  color = colors.muted,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

interface TileProps {
  icon: IconName;
  /** `glass` is for a solid background. */
  tone?: Tone | 'glass';
  size?: number;
}

const GLASS = { soft: colors.glass, solid: colors.onSolid };

export function IconTile({ icon, tone = 'primary', size = 40 }: TileProps): ReactElement {
  const { soft, solid } = tone === 'glass' ? GLASS : tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: soft },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={solid} />
    </View>
  );
}

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  plain,
  ...rest
}: IconAction & Pick<TileProps, 'tone'> & { plain?: boolean }): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.tile, styles.target]}>
      {plain ? <Icon name={icon} /> : <IconTile icon={icon} tone={tone} size={sizes.target} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  target: { width: sizes.target, height: sizes.target },
});
