import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Row style={styles.frame}>
      <Row gap={space.xs} style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
        {icon ? <Icon name={icon} size={13} color={tones[tone].ink} /> : null}
        <AppText variant="caption" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  label: { flexShrink: 1 },
  badge: { flexShrink: 1, paddingVertical: 3, paddingHorizontal: 10, borderRadius: radius.pill },
});
