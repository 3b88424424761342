import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Chip, type Choice } from '../Chips';
import { SwitchRow } from '../SettingsGroup';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Choice<Value>[];
  /** The form's value is then a list. */
  multiple?: boolean;
  /** The most that may be chosen. */
  max?: number;
}

export function ChipField<Values extends FieldValues, Value>({
  options,
  multiple,
  max = Infinity,
  ...props
}: ChipFieldProps<Values, Value>): ReactElement {
  const { value, onChange, error } = useField<Value | Value[], Values>(props);
  const selected = (multiple ? (value ?? []) : [value]) as Value[];
  return (
    <FieldFrame label={props.label} hint={props.hint} optional={props.optional} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={props.label} style={styles.chips}>
        {options.map((option) => {
          const isChosen = selected.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              {...option}
              role={multiple ? 'checkbox' : 'radio'}
              selected={isChosen}
              disabled={!isChosen && selected.length >= max}
              onPress={() => onChange(multiple ? xor(selected, [option.value]) : option.value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField<boolean, Values>(props);
  return (
    <SwitchRow
      title={props.label}
      hint={error ?? props.hint}
      tone={error ? 'danger' : 'primary'}
      value={value ?? false}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
