import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction } from '../../hooks/useAction';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** May return a promise: further taps wait for it, and a failure is shown as a toast. */
  onPress?: () => unknown;
}

export function Touchable({ style, onPress, disabled, ...rest }: TouchableProps): ReactElement {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
