import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
        <AppText variant="caption" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  // A pill on one line, whose corners stay clear of the words on two.
  badge: { flexShrink: 1, paddingVertical: 3, paddingHorizontal: 10, borderRadius: radius.tile },
});
