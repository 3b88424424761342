import { subjectFields, type Subject } from '@fees/core/api/batches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddSubject, useRenameSubject } from '../../hooks/useBatches';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet, TextField } from '../ui';

interface Props {
  /** The one to rename. Without it, a subject is added. */
  subject?: Subject;
  onSaved?: (subject: Subject) => void;
  onClose: () => void;
}

export function SubjectSheet({ subject, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddSubject();
  const rename = useRenameSubject();
  const form = useSchemaForm({
    schema: subjectFields,
    defaultValues: { name: subject?.name ?? '' },
    onSubmit: async ({ name }, id) => {
      const saved = await (subject ? rename : add).mutateAsync({ id: subject?.id ?? id, name });
      onSaved?.(saved);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(subject ? 'batches.subjects.rename' : 'batches.subjects.add')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('batches.subjects.name')}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
