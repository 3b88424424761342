import { MARKS, type Mark } from '@fees/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, tones, type Tone } from '../../theme';
import { AppText, Touchable } from '../ui';

export const MARK_TONES: Record<Mark, Tone> = {
  present: 'success',
  absent: 'danger',
  late: 'warning',
};

interface Props {
  name: string;
  value: Mark | undefined;
  onChange: (mark: Mark) => void;
}

export function MarkToggle({ name, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      {MARKS.map((mark) => {
        const isChosen = mark === value;
        const { ink } = tones[MARK_TONES[mark]];
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${name}: ${t(`batches.attendance.marks.${mark}`)}`}
            onPress={() => onChange(mark)}
            style={[styles.option, isChosen && { backgroundColor: ink, borderColor: ink }]}
          >
            <AppText variant="strong" tone={isChosen ? 'onSolid' : 'muted'}>
              {t(`batches.attendance.letters.${mark}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.xs },
  option: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
});
