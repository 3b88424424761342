import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet, TextField } from '../ui';

interface Props {
  text: string;
  onPaste: (text: string) => void;
  onClose: () => void;
}

export function PasteSheet({ text, onPaste, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    // Not trimmed: a leading tab is an empty first cell.
    schema: z.object({ rows: z.string().regex(/\S/, t('imports.pasteMissing')) }),
    defaultValues: { rows: text },
    onSubmit: async ({ rows }) => onPaste(rows),
  });
  return (
    <FormSheet
      form={form}
      title={t('imports.paste')}
      submitLabel={t('imports.check')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="rows"
        label={t('imports.pasteLabel')}
        hint={t('imports.pasteHint')}
        multiline
        numberOfLines={8}
        autoCorrect={false}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
