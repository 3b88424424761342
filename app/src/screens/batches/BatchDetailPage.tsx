import type { Batch } from '@fees/core/api/batches';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BatchPlanSheet } from '../../components/batches/BatchPlanSheet';
import { useBatchActions } from '../../components/batches/useBatchActions';
import { WithBatch } from '../../components/batches/WithBatch';
import { BatchChargeSheet } from '../../components/fees/BatchChargeSheet';
import { StudentLine } from '../../components/students/StudentLine';
import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import {
  Button,
  Card,
  IconButton,
  KeyValue,
  ListPage,
  Notice,
  SectionHeading,
  type MenuAction,
} from '../../components/ui';
import { useFeePlans } from '../../hooks/useFeePlans';
import { useCan } from '../../hooks/useMembership';
import { useStudents } from '../../hooks/useStudents';
import { useGo, useParams } from '../../navigation/useGo';

function BatchFacts({ batch }: { batch: Batch }): ReactElement | null {
  const { t } = useTranslation();
  const plan = useFeePlans().data?.find(({ id }) => id === batch.defaultFeePlanId);
  const facts = [
    { label: t('batches.subjects.title'), value: batch.subjectNames.join(', ') },
    { label: t('batches.form.schedule'), value: batch.schedule },
    { label: t('batches.form.plan'), value: plan?.name ?? '' },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;
  return (
    <Card>
      {facts.map((fact) => (
        <KeyValue key={fact.label} {...fact} />
      ))}
    </Card>
  );
}

function BatchStudents({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const { id: batchId, archived } = batch;
  const students = useStudents({ batchId });
  const { archive, restore, remove, assign, takeOut } = useBatchActions(batch);
  const [sheet, setSheet] = useState<'assign' | 'charge' | 'plan' | null>(null);
  const close = (): void => setSheet(null);
  const canAdd = can('students') && !archived;
  const add = {
    icon: 'person-add-outline',
    label: t('batches.detail.newStudent'),
    onPress: () => go.to('StudentForm', { batchId }),
  } as const;
  const pick = {
    icon: 'people-outline',
    label: t('batches.detail.assign'),
    onPress: () => setSheet('assign'),
  } as const;
  const ownerMenu: (MenuAction | false)[] = [
    {
      icon: 'create-outline',
      label: t('batches.form.edit'),
      onPress: () => go.to('BatchForm', { batchId }),
    },
    !archived && {
      icon: 'receipt-outline',
      label: t('batches.detail.charge'),
      hint: t('batches.detail.chargeHint'),
      onPress: () => setSheet('charge'),
    },
    !archived && {
      icon: 'pricetags-outline',
      label: t('batches.detail.enrol'),
      onPress: () => setSheet('plan'),
    },
    archived
      ? { icon: 'arrow-undo-outline', label: t('students.detail.restore'), onPress: restore }
      : { icon: 'archive-outline', label: t('students.detail.archive'), onPress: archive },
    { icon: 'trash-outline', label: t('common.delete'), tone: 'danger', onPress: remove },
  ];

  return (
    <>
      <ListPage
        title={batch.name}
        actions={[canAdd && add]}
        menu={can('owner') ? ownerMenu : undefined}
        query={students}
        listHeader={
          <>
            {archived ? (
              <Notice tone="neutral" message={t('batches.detail.archivedNotice')} />
            ) : null}
            <BatchFacts batch={batch} />
            {can('attendance') ? (
              <Button
                icon="checkmark-done"
                variant={batch.studentCount > 0 ? 'solid' : 'soft'}
                label={t('batches.attendance.title')}
                onPress={() => go.to('Attendance', { batchId })}
              />
            ) : null}
            {batch.studentCount > 0 ? (
              <SectionHeading
                title={t('batches.students', { count: batch.studentCount })}
                icon="people-outline"
                action={canAdd ? pick : undefined}
              />
            ) : null}
          </>
        }
        renderItem={(student) => (
          <StudentLine
            student={student}
            trailing={
              can('students') ? (
                <IconButton
                  plain
                  icon="remove-circle-outline"
                  label={t('batches.detail.remove', { name: student.name })}
                  onPress={() => takeOut(student)}
                />
              ) : null
            }
          />
        )}
        empty={{
          icon: 'people-outline',
          title: t('batches.detail.emptyTitle'),
          message: t(canAdd ? 'batches.detail.emptyMessage' : 'students.emptyForStaff'),
          ...(canAdd && { action: add, secondAction: pick }),
        }}
      />
      {sheet === 'assign' ? (
        <StudentPickerSheet
          title={pick.label}
          outsideBatchId={batchId}
          onPick={assign}
          onClose={close}
        />
      ) : null}
      {sheet === 'plan' ? <BatchPlanSheet batch={batch} onClose={close} /> : null}
      {sheet === 'charge' ? <BatchChargeSheet batch={batch} onClose={close} /> : null}
    </>
  );
}

export function BatchDetailPage(): ReactElement {
  const { batchId } = useParams('BatchDetail');
  return <WithBatch batchId={batchId}>{(batch) => <BatchStudents batch={batch} />}</WithBatch>;
}
