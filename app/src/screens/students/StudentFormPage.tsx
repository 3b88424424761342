import type { Batch } from '@fees/core/api/batches';
import { newStudent, studentFields, type Student } from '@fees/core/api/students';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeTermsFields } from '../../components/fees/FeeTermsFields';
import { useLimitOffer } from '../../components/students/limitOffer';
import { StudentInputs } from '../../components/students/StudentInputs';
import { AppText, Button, FormPage, Page, showToast } from '../../components/ui';
import { useBatches } from '../../hooks/useBatches';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAddStudent, useEditStudent, useStudent } from '../../hooks/useStudents';
import { useToday } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';

interface NewProps {
  batchId: string | undefined;
  batches: Batch[];
  openPlanIds: string[];
}

function NewStudentForm({ batchId, batches, openPlanIds }: NewProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const add = useAddStudent();
  const offer = useLimitOffer(add.error);
  const planOf = (batchIds: string[]): string | undefined =>
    batchIds
      .map((id) => batches.find((batch) => batch.id === id)?.defaultFeePlanId ?? '')
      .find((planId) => openPlanIds.includes(planId));
  const firstBatches = batches
    .filter(({ id, archived }) => id === batchId && !archived)
    .map(({ id }) => id);
  const onlyPlan = openPlanIds.length === 1 ? openPlanIds[0] : undefined;
  const [suggested, setSuggested] = useState(planOf(firstBatches) ?? onlyPlan ?? '');
  const form = useSchemaForm({
    schema: newStudent,
    defaultValues: {
      name: '',
      payerName: '',
      payerPhone: '',
      payerEmail: '',
      notes: '',
      batchIds: firstBatches,
      feePlanId: suggested,
      startDate: useToday(),
    },
    onSubmit: async (values, id) => {
      const student = await add.mutateAsync({ ...values, id });
      showToast(t('students.form.added', { name: student.name }));
      go.replace('StudentDetail', { studentId: student.id });
    },
  });

  function suggestPlan(batchIds: string[]): void {
    const planId = planOf(batchIds);
    // A plan that was chosen by hand stays.
    if (!planId || form.getValues('feePlanId') !== suggested) return;
    setSuggested(planId);
    form.setValue('feePlanId', planId, { shouldValidate: true });
  }

  return (
    <FormPage
      form={form}
      title={t('students.add')}
      submitLabel={t('students.form.save')}
      footer={offer ? <Button variant="soft" {...offer} /> : null}
    >
      <StudentInputs form={form} onBatchesPicked={suggestPlan}>
        <FeeTermsFields form={form} />
      </StudentInputs>
    </FormPage>
  );
}

function NewStudent({ batchId }: { batchId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const batches = useBatches();
  const plans = useFeePlans();
  if (!batches.data) return <Page title={t('students.add')} query={batches} />;
  if (!plans.data) return <Page title={t('students.add')} query={plans} />;
  const openPlanIds = plans.data.filter(({ retired }) => !retired).map(({ id }) => id);
  return <NewStudentForm batchId={batchId} batches={batches.data} openPlanIds={openPlanIds} />;
}

function EditStudentForm({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const edit = useEditStudent(student.id);
  const { name, payerName, payerPhone, payerEmail, notes, batchIds } = student;
  const [opened] = useState({
    name,
    payerName,
    payerPhone,
    payerEmail: payerEmail ?? '',
    notes,
    batchIds,
  });
  const form = useSchemaForm({
    schema: studentFields,
    defaultValues: opened,
    onSubmit: async (values) => {
      // Only what was changed here, so that a colleague's edit to another field stands.
      await edit.mutateAsync(
        pickBy(values, (value, field) => !isEqual(value, opened[field as keyof typeof opened])),
      );
      showToast(t('common.saved'));
      go.back();
    },
  });
  return (
    <FormPage form={form} title={t('students.form.edit')} submitLabel={t('students.form.save')}>
      <StudentInputs form={form}>
        {student.balance === undefined ? null : (
          <AppText variant="hint">{t('students.form.feesElsewhere')}</AppText>
        )}
      </StudentInputs>
    </FormPage>
  );
}

function EditStudent({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const student = useStudent(studentId);
  if (student.data) return <EditStudentForm student={student.data} />;
  return <Page title={t('students.form.edit')} query={student} />;
}

export function StudentFormPage(): ReactElement {
  const { studentId, batchId } = useParams('StudentForm');
  return studentId ? <EditStudent studentId={studentId} /> : <NewStudent batchId={batchId} />;
}
