import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  /** For the indigo header. */
  onDark?: boolean;
}

export function ProgressBar({ value, label, tone = 'primary', onDark }: Props): ReactElement {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: onDark ? colors.glass : colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: onDark ? colors.amber : tones[tone].solid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
