import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Page, RowCard } from '../../components/ui';
import { useBatches } from '../../hooks/useBatches';
import { useCan } from '../../hooks/useMembership';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';

export function BatchesPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const isOwner = useCan()('owner');
  const add = { icon: 'add', label: t('batches.add'), onPress: () => go.to('BatchForm') } as const;
  return (
    <Page
      title={t('batches.title')}
      actions={[
        isOwner && {
          icon: 'book-outline',
          label: t('batches.subjects.title'),
          onPress: () => go.to('Subjects'),
        },
        isOwner && add,
      ]}
      query={useBatches()}
    >
      {(batches) =>
        batches.length === 0 ? (
          <BlankSlate
            icon="albums-outline"
            title={t('batches.emptyTitle')}
            message={t('batches.emptyMessage')}
            action={isOwner ? add : undefined}
          />
        ) : (
          batches.map(({ id, name, subjectNames, schedule, archived, studentCount }) => (
            <RowCard
              key={id}
              icon="albums-outline"
              tone={archived ? 'neutral' : 'violet'}
              title={name}
              subtitle={joinFacts([subjectNames.join(', '), schedule])}
              badge={
                archived
                  ? { label: t('students.archived'), tone: 'neutral' }
                  : { label: t('batches.students', { count: studentCount }), tone: 'primary' }
              }
              onPress={() => go.to('BatchDetail', { batchId: id })}
            />
          ))
        )
      }
    </Page>
  );
}
