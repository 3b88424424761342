import { newNote } from '@fees/core/api/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteWriting } from '../../hooks/useActivity';
import { useCan } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet, SwitchField, TextField } from '../ui';

interface Props {
  studentId: string;
  onClose: () => void;
}

export function NoteSheet({ studentId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const addNote = useNoteWriting(studentId);
  const form = useSchemaForm({
    schema: newNote,
    defaultValues: { text: '', forAllStaff: false },
    onSubmit: (note) => addNote(note).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('account.activity.addNote')} onClose={onClose}>
      <TextField form={form} name="text" label={t('account.activity.note')} multiline autoFocus />
      {can('payments') ? (
        <SwitchField
          form={form}
          name="forAllStaff"
          label={t('account.activity.forAllStaff')}
          hint={t('account.activity.forAllStaffHint')}
        />
      ) : null}
    </FormSheet>
  );
}
