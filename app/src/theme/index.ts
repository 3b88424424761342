import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#2D0A7D',
  violet: '#5B21B6',
  amber: '#F59E0B',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  text: '#0F172A',
  muted: '#64748B',
  onSolid: '#FFFFFF',
  onPrimaryMuted: '#DDD6FE',
  /** A tile or track laid over a solid fill. */
  glass: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 23, 42, 0.55)',
} as const;

/** White text reads on `solid`, and `ink` reads on `soft`, white and the page, all at 4.5:1. */
export const tones = {
  primary: { solid: colors.primary, soft: '#ECE8F7', ink: colors.primary },
  violet: { solid: colors.violet, soft: '#EDE9FE', ink: colors.violet },
  pink: { solid: '#BE185D', soft: '#FCE7F3', ink: '#9D174D' },
  success: { solid: '#047857', soft: '#D1FAE5', ink: '#065F46' },
  warning: { solid: '#B45309', soft: '#FEF3C7', ink: '#92400E' },
  danger: { solid: '#B91C1C', soft: '#FEE2E2', ink: '#991B1B' },
  info: { solid: '#1D4ED8', soft: '#DBEAFE', ink: '#1E40AF' },
  neutral: { solid: '#475569', soft: '#EEF2F7', ink: '#475569' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, section: 24 } as const;
export const radius = {
  tile: 12,
  field: 14,
  card: 16,
  panel: 20,
  sheet: 24,
  hero: 28,
  pill: 999,
} as const;
export const sizes = { target: 44, field: 52, column: 560 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(45, 10, 125, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(45, 10, 125, 0.16)' },
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  hero: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
