import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton, type IconName } from '../Icon';
import { InputBox } from '../InputBox';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'value'> & { icon?: IconName };

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  secureTextEntry,
  onChangeText,
  ...input
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error, ...binding } = useField<string, Values>({ form, name });
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <InputBox
        aria-label={label}
        {...binding}
        {...input}
        value={value ?? ''}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        trailing={
          secureTextEntry ? (
            <IconButton
              plain
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          ) : null
        }
      />
    </FieldFrame>
  );
}

export function PhoneField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return <TextField icon="call-outline" inputMode="tel" autoComplete="off" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
