import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, sizes, space, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props extends TextInputProps {
  icon?: IconName;
  /** Text in the icon's place, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text box that the search box and the form fields share. */
export function InputBox({
  icon,
  prefix,
  trailing,
  invalid,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, focused && styles.focused, invalid && boxStyles.invalid]}>
      {icon && !input.multiline ? (
        <Icon name={icon} color={focused ? colors.primary : colors.muted} />
      ) : null}
      {prefix ? (
        <AppText variant="strong" tone="muted">
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={1.6}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, !trailing && styles.last, input.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.danger.solid },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${tones.primary.soft}` },
  // Under 16, Safari on iPhone zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  last: { marginRight: 10 },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
});
