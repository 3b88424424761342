import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { InitialsDisc } from './InitialsDisc';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** A name to draw as an initials disc. */
  initials?: string;
  icon?: IconName;
  tone?: Tone;
  amount?: string;
  amountTone?: Tone;
  badge?: BadgeProps;
  /** Turns the row into a checkbox. */
  selected?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** A control of its own at the right, outside the row's tap area. */
  trailing?: ReactNode;
  /** Drawn under the row, outside its tap area. */
  children?: ReactNode;
}

/** Below this, a row with figures has no room for a picture beside a readable name. */
const ROOMY_WIDTH = 360;

export function RowCard({
  title,
  subtitle,
  initials,
  icon,
  tone,
  amount,
  amountTone,
  badge,
  selected,
  onPress,
  onLongPress,
  trailing,
  children,
}: Props): ReactElement {
  const hasFigures = Boolean(amount || badge);
  const room = useWindowDimensions().width - (trailing ? sizes.target : 0);
  const hasPicture = room >= ROOMY_WIDTH || !hasFigures;
  const selectable = selected !== undefined;
  const content = (
    <>
      {selectable ? (
        <Icon
          name={selected ? 'checkbox' : 'square-outline'}
          size={24}
          color={selected ? colors.primary : colors.muted}
        />
      ) : null}
      {initials && hasPicture && !selectable ? <InitialsDisc name={initials} /> : null}
      {icon && hasPicture ? <IconTile icon={icon} tone={tone} size={44} /> : null}
      <Column gap={2} grow>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="hint">{subtitle}</AppText> : null}
      </Column>
      {hasFigures ? (
        <Column gap={space.xs} style={styles.figures}>
          {amount ? (
            <AppText variant="strong" tone={amountTone}>
              {amount}
            </AppText>
          ) : null}
          {badge ? <Badge {...badge} /> : null}
        </Column>
      ) : null}
      {onPress && !hasFigures && !trailing && !selectable ? (
        <Icon name="chevron-forward" size={18} />
      ) : null}
    </>
  );
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={0}>
        {onPress ? (
          <Touchable
            role={selectable ? 'checkbox' : 'button'}
            aria-checked={selected}
            aria-label={[title, subtitle, amount, badge?.label].filter(Boolean).join(', ')}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.main}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      {children ? (
        <Column gap={space.sm} style={styles.below}>
          {children}
        </Column>
      ) : null}
    </Card>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: PADDING },
  figures: { alignItems: 'flex-end', maxWidth: '60%' },
  trailing: { paddingRight: PADDING, marginLeft: -space.xs },
  below: { padding: PADDING, paddingTop: 0 },
});
