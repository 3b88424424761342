import { DAYS_TO_CANCEL_DELETION, deletionRequest } from '@fees/core/api/institutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDeletionRequest } from '../../hooks/useSettings';
import { AppText, FormSheet, Notice, TextField } from '../ui';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useMembership().institute;
  const requestDeletion = useDeletionRequest();
  const form = useSchemaForm({
    schema: deletionRequest,
    defaultValues: { name: '' },
    onSubmit: (typed) => requestDeletion(typed.name).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('account.deletion.title')}
      submitLabel={t('account.deletion.title')}
      submitTone="danger"
      onClose={onClose}
    >
      <Notice tone="danger" message={t('account.deletion.warning', { name })} />
      <AppText tone="muted">
        {t('account.deletion.terms', { days: DAYS_TO_CANCEL_DELETION })}
      </AppText>
      <TextField
        form={form}
        name="name"
        label={t('account.deletion.typeName')}
        icon="school-outline"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormSheet>
  );
}
