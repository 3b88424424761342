import type { StudentFilter } from '@fees/core/api/students';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentFilters } from '../../components/students/StudentFilters';
import { StudentLine } from '../../components/students/StudentLine';
import { ListPage, SearchBox, type BlankSlateProps } from '../../components/ui';
import { useBatch } from '../../hooks/useBatches';
import { useCan } from '../../hooks/useMembership';
import { useStudents } from '../../hooks/useStudents';
import { useGo } from '../../navigation/useGo';

export function StudentsPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const [search, setSearch] = useState('');
  const [chosen, setFilter] = useState<StudentFilter>({});
  // The batch may have been deleted since it was chosen.
  const batchId = useBatch(chosen.batchId)?.id;
  const filter = useMemo(() => ({ ...chosen, batchId }), [chosen, batchId]);
  const students = useStudents({ ...filter, search: search || undefined });
  const isFiltered = Object.values(filter).some(Boolean);

  const add = {
    icon: 'add',
    label: t('students.add'),
    onPress: () => go.to('StudentForm', { batchId }),
  } as const;
  const bringIn = {
    icon: 'document-text-outline',
    label: t('students.import'),
    onPress: () => go.to('StudentImport'),
  } as const;
  const noMatch: BlankSlateProps = {
    icon: 'search-outline',
    title: t('students.noMatchTitle'),
    message: t('students.noMatchMessage'),
    action: isFiltered
      ? { label: t('students.filter.clear'), onPress: () => setFilter({}) }
      : undefined,
  };
  const nobody: BlankSlateProps = {
    icon: 'people-outline',
    title: t('students.emptyTitle'),
    message: t(can('students') ? 'students.emptyMessage' : 'students.emptyForStaff'),
    action: can('students') ? add : undefined,
    secondAction: can('owner') ? bringIn : undefined,
  };

  return (
    <ListPage
      title={t('students.title')}
      actions={[can('owner') && bringIn, can('students') && add]}
      headerContent={<SearchBox label={t('students.search')} onSearch={setSearch} />}
      listHeader={<StudentFilters filter={filter} onChange={setFilter} />}
      query={students}
      renderItem={(student) => <StudentLine student={student} />}
      empty={search || isFiltered ? noMatch : nobody}
    />
  );
}
