import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, textStyles, type Tone } from '../../theme';
import { AppText } from './AppText';

interface Props {
  value: string;
  tone: Tone | 'onSolid';
  /** The width that paddings and neighbours take from its share of the page. */
  inset: number;
  /** How many share the page's width. */
  perRow?: number;
  /** The font size when there is room. */
  size?: number;
}

/** Widths in Inter's heavy weight, as shares of the font size. */
const DIGIT = 0.69;
const SEPARATOR = 0.3;
const TRACKING = -0.02;

function widthOf(value: string): number {
  const digits = value.replace(/[,. ]/g, '').length;
  return digits * DIGIT + (value.length - digits) * SEPARATOR;
}

/** A total is never cut or wrapped, and the web has no `adjustsFontSizeToFit`. */
export function FittedFigure({
  value,
  tone,
  inset,
  perRow = 1,
  size = textStyles.figure.fontSize,
}: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, sizes.column) / perRow - inset;
  const fontSize = Math.min(size, room / widthOf(value));
  // Figures of different sizes side by side keep their labels level.
  const lineHeight = Math.max(textStyles.figure.lineHeight, Math.ceil(size * 1.2));
  return (
    <AppText
      variant="figure"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, { fontSize, lineHeight, letterSpacing: fontSize * TRACKING }]}
    >
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
