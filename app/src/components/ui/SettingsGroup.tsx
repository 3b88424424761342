import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Divider } from './Layout';
import { Touchable } from './Touchable';

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={space.sm}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="overline" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card gap={0} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface Words {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowWords({ title, hint, icon, tone }: Words): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <Column gap={1} grow>
        <AppText variant="strong" tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </AppText>
        {hint ? <AppText variant="hint">{hint}</AppText> : null}
      </Column>
    </>
  );
}

export function SettingsRow({
  value,
  onPress,
  ...words
}: Words & { value?: string; onPress?: () => unknown }): ReactElement {
  const content = (
    <>
      <RowWords {...words} />
      {value ? (
        <AppText variant="chip" tone="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[words.title, value, words.hint].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

interface SwitchProps extends Words {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a larger target than the platform's own. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={words.title}
      aria-checked={value}
      accessibilityHint={words.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, marginLeft: space.xs },
  card: { paddingVertical: 2, borderRadius: radius.panel },
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  value: { maxWidth: '40%' },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
});
