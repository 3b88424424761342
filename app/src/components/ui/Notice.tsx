import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, IconButton, type IconName } from './Icon';
import { Column } from './Layout';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => unknown;
}

export const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].soft }]}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'}
        color={tones[tone].ink}
      />
      <Column gap={2} grow style={styles.words}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="hint" tone={tone}>
          {message}
        </AppText>
        {action ? (
          <Button {...action} small variant="outline" tone={tone} style={styles.action} />
        ) : null}
      </Column>
      {onDismiss ? (
        <View style={styles.dismiss}>
          <IconButton plain icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.field },
  words: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginTop: 6, borderWidth: 0 },
  dismiss: { margin: -space.md, marginLeft: 0 },
});
