import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, textStyles, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FittedFigure } from './FittedFigure';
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

/** The page's gutter, half the gap between two cards, and the card's padding. */
const INSET = space.gutter + space.md / 2 + 2 * space.gutter;

export function FigureCard({
  label,
  value,
  icon,
  hint,
  tone = 'primary',
  quiet,
  onPress,
}: Props): ReactElement {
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
      <FittedFigure
        value={value}
        tone={quiet ? tone : 'onSolid'}
        size={textStyles[quiet ? 'title' : 'figure'].fontSize}
        perRow={2}
        inset={INSET}
      />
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
