import { useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  count?: number;
}

interface ChipProps extends Pick<Choice<unknown>, 'label' | 'icon'>, Pick<ViewProps, 'onLayout'> {
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => unknown;
}

export function Chip({
  label,
  icon,
  selected = false,
  role = 'button',
  disabled,
  onPress,
  onLayout,
}: ChipProps): ReactElement {
  const color = selected ? colors.onSolid : tones.neutral.ink;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={15} color={color} /> : null}
        <AppText variant="chip" numberOfLines={1} style={{ color }}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of the page. */
export function ChipScroller({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  // A wide window is likely to have a mouse, which cannot swipe to the hidden chips.
  const wraps = useWindowDimensions().width > sizes.column;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.scrolled, wraps && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

export interface PickOneProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipBar<Value>({
  label,
  options,
  value,
  onChange,
}: PickOneProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [centres, setCentres] = useState<Partial<Record<string, number>>>({});
  const x = Math.max(0, (centres[String(value)] ?? 0) + space.gutter - width / 2);
  // A link may open the page on a chip that lies beyond the edge.
  useEffect(() => {
    scroller.current?.scrollTo({ x });
  }, [x]);
  return (
    <ChipScroller ref={scroller}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="radio"
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres((known) => ({
                ...known,
                [String(option.value)]: layout.x + layout.width / 2,
              }))
            }
          />
        ))}
      </View>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  scrolled: { columnGap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { width: '100%', flexWrap: 'wrap' },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
});
