import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme';
import { AppText } from './AppText';
import type { PickOneProps } from './Chips';
import { Touchable } from './Touchable';

export function SegmentedSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: PickOneProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const text = option.count ? `${option.label} (${option.count})` : option.label;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={text}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              selected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              tone={selected ? 'onSolid' : 'neutral'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.neutral.soft,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  half: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
});
