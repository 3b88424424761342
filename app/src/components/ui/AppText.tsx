import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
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
  const color = ink in tones ? tones[ink as Tone].ink : PLAIN_INKS[ink as keyof typeof PLAIN_INKS];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[textStyles[variant], { color, textAlign: align }, style]}
    />
  );
}
