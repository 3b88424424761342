import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Tone } from '../../theme';
import { FormSheet, SettingsRow, TextField, type IconName } from '../ui';

interface Props {
  title: string;
  icon: IconName;
  tone: Tone;
  value: string;
  rule: z.ZodString;
  /** Shown under the field, and on the row while there is no value. */
  hint?: string;
  /** For an address, which takes no capitals or corrections. */
  inputMode?: 'email';
  onChange: (value: string) => Promise<unknown>;
}

function TextSheet({
  title,
  value,
  rule,
  hint,
  inputMode,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: z.object({ text: rule }),
    defaultValues: { text: value },
    onSubmit: ({ text }) => onChange(text).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={title}
        hint={hint}
        autoFocus
        inputMode={inputMode}
        autoCapitalize={inputMode ? 'none' : 'words'}
        autoCorrect={!inputMode}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

/** A settings row for one line of text, which is edited in a sheet. */
export function TextSetting(props: Props): ReactElement {
  const { title, icon, tone, value, hint } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        title={title}
        icon={icon}
        tone={tone}
        hint={value || hint}
        onPress={() => setOpen(true)}
      />
      {open ? <TextSheet {...props} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
