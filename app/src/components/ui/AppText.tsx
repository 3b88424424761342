import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textStyles, tones, type TextVariant, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | keyof typeof PLAIN_INKS;
  align?: 'left' | 'center' | 'right';
}

const PLAIN_INKS = {
  text: colors.text,
  muted: colors.muted,
  onSolid: colors.onSolid,
  onPrimaryMuted: colors.onPrimaryMuted,
};

export function AppText({ variant = 'body', tone, align, style, ...rest }: Props): ReactElement {
  const ink = tone ?? (variant === 'hint' || variant === 'overline' ? 'muted' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[variants[variant], inks[ink], align && { textAlign: align }, style]}
    />
  );
}

// The web compiles a sheet's styles once, and a plain object's at every render.
const variants = StyleSheet.create({ ...textStyles });
const inks = StyleSheet.create(
  mapValues({ ...PLAIN_INKS, ...mapValues(tones, ({ ink }) => ink) }, (color) => ({ color })),
);
