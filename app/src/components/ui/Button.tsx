import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, radius, sizes, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  /** If it returns a promise, the button is busy until then and shows a failure as a toast. */
  onPress: () => unknown;
  icon?: IconName;
}

interface Props extends ButtonAction {
  variant?: 'solid' | 'soft' | 'outline' | 'text';
  tone?: Tone;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'solid',
  tone = 'primary',
  small,
  busy,
  disabled,
  spokenLabel,
  style,
}: Props): ReactElement {
  const { run, running } = useAction(onPress);
  const waiting = busy || running;
  const { solid, soft, ink } = tones[tone];
  const color = variant === 'solid' ? colors.onSolid : ink;
  const fill = {
    solid: { backgroundColor: solid },
    soft: { backgroundColor: soft },
    outline: styles.outline,
    text: null,
  }[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={waiting ? undefined : run}
      style={[styles.button, small && styles.small, fill, style]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} color={color} />
      )}
      <AppText
        variant={small ? 'label' : 'strong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: {
    minHeight: sizes.target,
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  label: { flexShrink: 1 },
});
