import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface BlankSlateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction | false;
  secondAction?: ButtonAction | false;
}

export function BlankSlate({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondAction,
}: BlankSlateProps): ReactElement {
  return (
    <Column gap={space.sm} style={styles.slate}>
      <View style={[styles.circle, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={38} color={tones[tone].solid} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText tone="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button {...action} style={styles.action} /> : null}
      {secondAction ? <Button {...secondAction} variant="text" /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: space.gutter },
  circle: {
    width: 88,
    height: 88,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  action: { marginTop: space.md, paddingHorizontal: space.section },
});
