import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../theme';
import { AppText } from './AppText';

const DISC_TONES: Tone[] = ['primary', 'pink', 'info', 'violet', 'success', 'warning'];

export function InitialsDisc({ name }: { name: string }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const tone = DISC_TONES[seed % DISC_TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
      <AppText variant="strong" tone={tone} allowFontScaling={false}>
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
