import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { space } from '../../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

interface FieldWords {
  label: string;
  hint?: string;
  /** Says so beside the label. The schema decides what may be left empty. */
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldWords {
  form: SchemaForm<Values>;
  name: Path<NoInfer<Values>>;
}

interface BoundField<Value> extends Pick<ControllerRenderProps, 'onBlur' | 'ref'> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

/** Binds a control to the form, which then knows that it can show this field's error. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): BoundField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shown } = form;
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  // A list's error may sit on one of its items.
  const error = fieldState.error?.message ?? [fieldState.error].flat().find(Boolean)?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    error,
  };
}

export function FieldFrame({
  label,
  hint,
  optional,
  error,
  children,
}: FieldWords & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <Row spread gap={space.sm}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {optional ? <AppText variant="hint">{t('common.form.optional')}</AppText> : null}
      </Row>
      {children}
      {error ? (
        <AppText role="alert" variant="hint" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="hint">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
