import type { RosterEntry, Student } from '@fees/core/api/students';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentActivityTab } from '../../components/activity/StudentActivityTab';
import { AttendanceTab } from '../../components/attendance/AttendanceTab';
import { DuesTab } from '../../components/fees/DuesTab';
import { PaymentsTab } from '../../components/payments/PaymentsTab';
import { StudentReminderCard } from '../../components/reminders/StudentReminderCard';
import { StudentSummary } from '../../components/students/StudentSummary';
import { useStudentActions } from '../../components/students/useStudentActions';
import { Button, Notice, Page, QueryFallback, SegmentedSwitch } from '../../components/ui';
import { useCan } from '../../hooks/useMembership';
import { useRoster } from '../../hooks/useRoster';
import { useStudent, type ListedStudent } from '../../hooks/useStudents';
import { useGo, useParams } from '../../navigation/useGo';

const TABS = {
  dues: DuesTab,
  payments: PaymentsTab,
  attendance: AttendanceTab,
  activity: StudentActivityTab,
};
type Tab = keyof typeof TABS;

function Records({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const offered: Tab[] = useCan()('payments')
    ? ['dues', 'payments', 'attendance', 'activity']
    : ['attendance', 'activity'];
  const [wanted, setWanted] = useState(useParams('StudentDetail').tab);
  const tab = offered.find((one) => one === wanted) ?? offered[0] ?? 'attendance';
  const Content = TABS[tab];
  return (
    <>
      <SegmentedSwitch
        label={t('students.detail.tabs')}
        options={offered.map((value) => ({ value, label: t(`students.detail.${value}`) }))}
        value={tab}
        onChange={setWanted}
      />
      <Content student={student} />
      {tab === 'dues' && student.status === 'active' ? (
        <StudentReminderCard student={student} />
      ) : null}
    </>
  );
}

function Detail({
  student,
  query,
}: {
  student: ListedStudent;
  query: UseQueryResult<Student>;
}): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const { archive, restore, remove, limitOffer } = useStudentActions(student);
  const studentId = student.id;
  const isArchived = student.status === 'archived';
  const restoring = {
    icon: 'arrow-undo-outline',
    label: t('students.detail.restore'),
    onPress: restore,
  } as const;
  return (
    <Page
      title={student.name}
      query={query.data ? query : undefined}
      actions={[
        can('students') && {
          icon: 'create-outline',
          label: t('students.form.edit'),
          onPress: () => go.to('StudentForm', { studentId }),
        },
      ]}
      menu={
        can('students')
          ? [
              isArchived
                ? restoring
                : {
                    icon: 'archive-outline',
                    label: t('students.detail.archive'),
                    onPress: archive,
                  },
              { icon: 'trash-outline', label: t('common.delete'), tone: 'danger', onPress: remove },
            ]
          : undefined
      }
    >
      {isArchived ? (
        <Notice
          tone="neutral"
          message={t('students.detail.archivedNotice')}
          action={can('students') ? restoring : undefined}
        />
      ) : null}
      {limitOffer ? <Button variant="soft" {...limitOffer} /> : null}
      <StudentSummary student={student} />
      {can('payments') && !query.data && (query.isPaused || query.isError) ? (
        <Button
          icon="cash-outline"
          label={t('students.detail.recordPayment')}
          onPress={() => go.to('RecordPayment', { studentId })}
        />
      ) : null}
      {query.data ? <Records student={query.data} /> : <QueryFallback query={query} />}
    </Page>
  );
}

export function StudentDetailPage(): ReactElement {
  const { t } = useTranslation();
  const { studentId } = useParams('StudentDetail');
  const query = useStudent(studentId);
  const kept = useRoster(
    useCallback(
      (everyone: RosterEntry[]) => everyone.filter(({ id }) => id === studentId),
      [studentId],
    ),
  );
  const student = query.data ?? kept.data?.pages[0]?.items[0];
  if (student) return <Detail key={studentId} student={student} query={query} />;
  return <Page title={t('students.detail.title')} query={query} />;
}
