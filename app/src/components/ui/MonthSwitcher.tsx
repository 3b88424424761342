import { addMonths, formatMonth, type Month } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, textStyles } from '../../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { IconButton } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  month: Month;
  onChange: (month: Month) => void;
  max?: Month;
  /** For the indigo header. */
  onDark?: boolean;
  /** A link under the month's name. */
  shortcut?: ButtonAction | false;
}

export function MonthSwitcher({ month, onChange, max, onDark, shortcut }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = onDark ? 'glass' : 'primary';
  return (
    <Row spread>
      <IconButton
        icon="chevron-back"
        tone={tone}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View style={styles.middle}>
        <AppText variant="strong" tone={onDark ? 'onSolid' : 'text'} aria-live="polite">
          {formatMonth(month)}
        </AppText>
        {shortcut ? (
          <Touchable aria-label={shortcut.label} onPress={shortcut.onPress} style={styles.shortcut}>
            <AppText
              variant="hint"
              tone={onDark ? 'onPrimaryMuted' : 'primary'}
              style={styles.link}
            >
              {shortcut.label}
            </AppText>
          </Touchable>
        ) : null}
      </View>
      <IconButton
        icon="chevron-forward"
        tone={tone}
        label={t('common.nextMonth')}
        disabled={max !== undefined && month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flexShrink: 1, alignItems: 'center' },
  // Its tap area covers the month's name, so the arrows stay under the thumb when it appears.
  shortcut: {
    minHeight: sizes.target,
    marginTop: -textStyles.strong.lineHeight,
    paddingTop: textStyles.strong.lineHeight,
  },
  link: { textDecorationLine: 'underline' },
});
