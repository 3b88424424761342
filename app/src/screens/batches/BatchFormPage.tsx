import { batchFields, type Batch } from '@fees/core/api/batches';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectSheet } from '../../components/batches/SubjectSheet';
import { WithBatch } from '../../components/batches/WithBatch';
import { FeePlanPicker } from '../../components/plans/FeePlanPicker';
import { FormPage, MultiSelectField, showToast, TextField } from '../../components/ui';
import { useCreateBatch, useEditBatch, useSubjects } from '../../hooks/useBatches';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useGo, useParams } from '../../navigation/useGo';

function BatchEditor({ batch }: { batch?: Batch }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const create = useCreateBatch();
  const edit = useEditBatch();
  const subjects = useSubjects().data ?? [];
  const [addingSubject, setAddingSubject] = useState(false);
  const { name = '', subjectIds = [], schedule = '', defaultFeePlanId = null } = batch ?? {};
  const form = useSchemaForm({
    schema: batchFields,
    defaultValues: { name, subjectIds, schedule, defaultFeePlanId },
    onSubmit: async (values, id) => {
      await (batch
        ? edit.mutateAsync({ ...values, id: batch.id })
        : create.mutateAsync({ ...values, id }));
      showToast(t('common.saved'));
      if (batch) go.back();
      else go.replace('BatchDetail', { batchId: id });
    },
  });
  return (
    <FormPage
      form={form}
      title={t(batch ? 'batches.form.edit' : 'batches.add')}
      submitLabel={t('batches.form.save')}
    >
      <TextField
        form={form}
        name="name"
        label={t('batches.form.name')}
        placeholder={t('batches.form.namePlaceholder')}
        icon="albums-outline"
        autoCapitalize="words"
      />
      <MultiSelectField
        form={form}
        name="subjectIds"
        label={t('batches.subjects.title')}
        icon="book-outline"
        optional
        options={subjects.map((subject) => ({ value: subject.id, label: subject.name }))}
        action={{
          icon: 'add',
          label: t('batches.subjects.add'),
          onPress: () => setAddingSubject(true),
        }}
      />
      <TextField
        form={form}
        name="schedule"
        label={t('batches.form.schedule')}
        placeholder={t('batches.form.schedulePlaceholder')}
        icon="time-outline"
        optional
      />
      <FeePlanPicker
        form={form}
        name="defaultFeePlanId"
        label={t('batches.form.plan')}
        hint={t('batches.form.planHint')}
        optional
      />
      {addingSubject ? (
        <SubjectSheet
          onSaved={({ id }) =>
            form.setValue('subjectIds', [...(form.getValues('subjectIds') ?? []), id], {
              shouldDirty: true,
            })
          }
          onClose={() => setAddingSubject(false)}
        />
      ) : null}
    </FormPage>
  );
}

export function BatchFormPage(): ReactElement {
  const { batchId } = useParams('BatchForm');
  if (!batchId) return <BatchEditor />;
  return <WithBatch batchId={batchId}>{(batch) => <BatchEditor batch={batch} />}</WithBatch>;
}
