import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** A tinted pill at the right, "See all" unless labelled. */
  action?: { label?: string; onPress: () => unknown };
}

export function SectionHeading({ title, icon, tone = 'primary', action }: Props): ReactElement {
  const { t } = useTranslation();
  const actionLabel = action?.label ?? t('common.seeAll');
  return (
    <Row gap={10} style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={32} />
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action ? (
        <Touchable
          aria-label={`${actionLabel}: ${title}`}
          onPress={action.onPress}
          style={styles.target}
        >
          <Row gap={2} style={styles.pill}>
            <AppText variant="chip" tone="primary">
              {actionLabel}
            </AppText>
            <Icon name="chevron-forward" size={14} color={colors.primary} />
          </Row>
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With the page's own gap this makes the section gap.
  heading: { marginTop: space.md },
  title: { flex: 1 },
  target: { minHeight: sizes.target, marginVertical: -6, justifyContent: 'center' },
  pill: {
    paddingVertical: 6,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.soft,
  },
});
