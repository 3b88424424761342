import { formatDay, formatMonth, type Day, type Month } from '@fees/core/calendar';
import xor from 'lodash/xor';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { AppText } from '../AppText';
import type { ButtonAction } from '../Button';
import type { Choice } from '../Chips';
import { DateSheet } from '../DateSheet';
import { Icon, IconButton, type IconName } from '../Icon';
import { boxStyles } from '../InputBox';
import { MonthSheet } from '../MonthSheet';
import { OptionSheet } from '../OptionSheet';
import type { SheetProps } from '../SheetFrame';
import { Touchable } from '../Touchable';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

interface PickerProps<Values extends FieldValues> extends FieldProps<Values> {
  icon?: IconName;
  placeholder?: string;
  disabled?: boolean;
}

interface BoxProps<Values extends FieldValues> extends PickerProps<Values> {
  text: string | null | undefined;
  error: string | undefined;
  onClear: () => void;
  sheet: (props: Pick<SheetProps, 'visible' | 'title' | 'onClose'>) => ReactNode;
}

/** Looks like a text box, and opens a sheet. An optional one can be cleared. */
function PickerBox<Values extends FieldValues>({
  label,
  hint,
  optional,
  icon,
  placeholder,
  disabled,
  text,
  error,
  onClear,
  sheet,
}: BoxProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  const shownText = text || (placeholder ?? t('common.form.choose'));
  const clearable = Boolean(optional && text && !disabled);
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <View style={[boxStyles.box, error ? boxStyles.invalid : null]}>
        <Touchable
          aria-label={`${label}: ${shownText}`}
          disabled={disabled}
          style={styles.opener}
          onPress={() => {
            Keyboard.dismiss();
            setVisible(true);
          }}
        >
          {icon ? <Icon name={icon} /> : null}
          <AppText tone={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
            {shownText}
          </AppText>
          {clearable ? null : <Icon name="chevron-down" size={18} />}
        </Touchable>
        {clearable ? (
          <IconButton
            plain
            icon="close-circle"
            label={`${t('common.clear')}: ${label}`}
            onPress={onClear}
          />
        ) : null}
      </View>
      {sheet({ visible, title: label, onClose: () => setVisible(false) })}
    </FieldFrame>
  );
}

interface SelectProps<Values extends FieldValues, Value> extends PickerProps<Values> {
  options: readonly Choice<Value>[];
  /** A button under the options, such as "New fee plan". */
  action?: ButtonAction | false;
}

export function SelectField<Values extends FieldValues, Value>({
  options,
  action,
  onPicked,
  ...props
}: SelectProps<Values, Value> & { onPicked?: (value: Value) => void }): ReactElement {
  const { value, onChange, error } = useField<Value, Values>(props);
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerBox
      {...props}
      text={chosen?.label}
      error={error}
      onClear={() => onChange(null)}
      sheet={(sheet) => (
        <OptionSheet
          {...sheet}
          options={options}
          action={action}
          selected={chosen ? [chosen.value] : []}
          onPick={(picked) => {
            onChange(picked);
            onPicked?.(picked);
          }}
        />
      )}
    />
  );
}

export function MultiSelectField<Values extends FieldValues, Value>({
  options,
  action,
  onPicked,
  ...props
}: SelectProps<Values, Value> & { onPicked?: (values: Value[]) => void }): ReactElement {
  const { value, onChange, error } = useField<Value[], Values>(props);
  const selected = value ?? [];
  const labels = options
    .filter((option) => selected.includes(option.value))
    .map(({ label }) => label);

  function change(values: Value[]): void {
    onChange(values);
    onPicked?.(values);
  }

  return (
    <PickerBox
      {...props}
      text={labels.join(', ')}
      error={error}
      onClear={() => change([])}
      sheet={(sheet) => (
        <OptionSheet
          {...sheet}
          multiple
          options={options}
          action={action}
          selected={selected}
          onPick={(picked) => change(xor(selected, [picked]))}
        />
      )}
    />
  );
}

export function DateField<Values extends FieldValues>({
  min,
  max,
  ...props
}: PickerProps<Values> & { min?: Day; max?: Day }): ReactElement {
  const { value, onChange, error } = useField<Day, Values>(props);
  return (
    <PickerBox
      icon="calendar-outline"
      {...props}
      text={value && formatDay(value)}
      error={error}
      onClear={() => onChange(null)}
      sheet={(sheet) => (
        <DateSheet {...sheet} value={value} min={min} max={max} onChange={onChange} />
      )}
    />
  );
}

export function MonthField<Values extends FieldValues>({
  min,
  max,
  ...props
}: PickerProps<Values> & { min?: Month; max?: Month }): ReactElement {
  const { value, onChange, error } = useField<Month, Values>(props);
  return (
    <PickerBox
      icon="calendar-number-outline"
      {...props}
      text={value && formatMonth(value)}
      error={error}
      onClear={() => onChange(null)}
      sheet={(sheet) => (
        <MonthSheet {...sheet} value={value} min={min} max={max} onChange={onChange} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    paddingRight: 10,
  },
  text: { flex: 1, fontSize: 16 },
});
