import {
  asciiDigits,
  currencySymbol,
  parseAmount,
  plainAmount,
  type ParsedAmount,
} from '@fees/core/money';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { useMembership } from '../../../hooks/useMembership';
import { AppText } from '../AppText';
import { InputBox } from '../InputBox';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

interface Props<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'editable' | 'onSubmitEditing'> {
  /** A unit after the number, such as "days". */
  suffix?: string;
  /** What an empty box means. By default the value is left out. */
  emptyValue?: number;
}

interface Notation {
  parse: (text: string) => ParsedAmount;
  format: (value: number) => string;
  inputMode: 'decimal' | 'numeric';
  prefix?: string;
}

/** Keeps the text as it was typed, while the form holds the number: NaN if it cannot be read. */
function TypedNumber<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  suffix,
  emptyValue,
  parse,
  format,
  ...input
}: Props<Values> & Notation): ReactElement {
  const { value = null, onChange, error, ...binding } = useField<number, Values>({ form, name });
  const [typed, setTyped] = useState<{ text: string; value: number | null; problem?: string }>();
  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  const isBlank = value === null || value === emptyValue || Number.isNaN(value);

  function type(text: string): void {
    const parsed = text.trim() === '' ? { amount: emptyValue ?? null } : parse(text);
    const next =
      'problem' in parsed ? { value: NaN, problem: parsed.problem } : { value: parsed.amount };
    setTyped({ text, ...next });
    onChange(next.value);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      optional={optional}
      error={error && (current?.problem ?? error)}
    >
      <InputBox
        aria-label={label}
        {...binding}
        {...input}
        selectTextOnFocus
        value={current?.text ?? (isBlank ? '' : format(value))}
        onChangeText={type}
        invalid={Boolean(error)}
        trailing={
          suffix ? (
            <AppText tone="muted" style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null
        }
      />
    </FieldFrame>
  );
}

/** The form's value is in minor units. */
export function AmountField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { currency } = useMembership().institute;
  return (
    <TypedNumber
      {...props}
      inputMode="decimal"
      prefix={currencySymbol(currency)}
      parse={parseAmount}
      format={plainAmount}
    />
  );
}

export function NumberField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  function parse(text: string): ParsedAmount {
    const digits = asciiDigits(text).trim();
    return /^\d+$/.test(digits)
      ? { amount: Number(digits) }
      : { problem: t('common.form.wholeNumber') };
  }
  return <TypedNumber {...props} inputMode="numeric" parse={parse} format={String} />;
}

const styles = StyleSheet.create({ suffix: { marginRight: 10 } });
