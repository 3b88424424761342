import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, sizes, space, textStyles, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  label: string;
  value: string;
  icon: IconName;
  hint?: string;
  tone?: Tone;
  /** White, where the default is a solid fill. */
  quiet?: boolean;
  onPress?: () => unknown;
}

/** The width of one of Inter's heavy digits, as a share of the font size. */
const DIGIT_WIDTH = 0.64;

export function FigureCard({
  label,
  value,
  icon,
  hint,
  tone = 'primary',
  quiet,
  onPress,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const room = (Math.min(width, sizes.column) - 2 * space.gutter - space.md) / 2 - 2 * space.gutter;
  const variant = quiet ? 'title' : 'figure';
  // A total is never cut or wrapped, and the web has no `adjustsFontSizeToFit`.
  const fontSize = Math.min(textStyles[variant].fontSize, room / (value.length * DIGIT_WIDTH));
  return (
    <Card
      onPress={onPress}
      label={[label, value, hint].filter(Boolean).join(', ')}
      gap={2}
      style={[
        styles.card,
        !quiet && { backgroundColor: tones[tone].solid, borderRadius: radius.panel },
      ]}
    >
      <Row spread style={styles.top}>
        <IconTile icon={icon} tone={quiet ? tone : 'glass'} size={36} />
        {onPress ? (
          <Icon name="chevron-forward" size={16} color={quiet ? colors.muted : colors.onSolid} />
        ) : null}
      </Row>
      <AppText
        variant={variant}
        tone={quiet ? tone : 'onSolid'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {value}
      </AppText>
      <AppText variant="label" tone={quiet ? 'text' : 'onSolid'}>
        {label}
      </AppText>
      {hint ? (
        <AppText variant="hint" tone={quiet ? 'muted' : 'onSolid'}>
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}

/** Lays figure cards out in two columns. */
export function FigureGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: { flexBasis: '40%', flexGrow: 1, minWidth: 0 },
  top: { marginBottom: space.sm },
});
