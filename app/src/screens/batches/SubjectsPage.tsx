import type { Subject } from '@fees/core/api/batches';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectSheet } from '../../components/batches/SubjectSheet';
import { BlankSlate, confirm, IconButton, Page, RowCard } from '../../components/ui';
import { useBatches, useDeleteSubject, useSubjects } from '../../hooks/useBatches';

export function SubjectsPage(): ReactElement {
  const { t } = useTranslation();
  const subjects = useSubjects();
  const batches = useBatches().data;
  const deletion = useDeleteSubject();
  const [sheet, setSheet] = useState<{ subject?: Subject } | null>(null);
  const add = {
    icon: 'add',
    label: t('batches.subjects.add'),
    onPress: () => setSheet({}),
  } as const;

  const taughtIn = ({ id }: Subject): string | undefined =>
    batches &&
    (batches
      .filter(({ subjectIds }) => subjectIds.includes(id))
      .map(({ name }) => name)
      .join(', ') ||
      t('batches.subjects.unused'));

  async function remove({ id, name }: Subject): Promise<void> {
    const agreed = await confirm({
      title: t('students.detail.deleteTitle', { name }),
      message: t('batches.subjects.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await deletion.mutateAsync(id);
  }

  return (
    <>
      <Page title={t('batches.subjects.title')} actions={[add]} query={subjects}>
        {(all) =>
          all.length === 0 ? (
            <BlankSlate
              icon="book-outline"
              title={t('batches.subjects.emptyTitle')}
              message={t('batches.subjects.emptyMessage')}
              action={add}
            />
          ) : (
            all.map((subject) => (
              <RowCard
                key={subject.id}
                icon="book-outline"
                tone="pink"
                title={subject.name}
                subtitle={taughtIn(subject)}
                onPress={() => setSheet({ subject })}
                trailing={
                  <IconButton
                    plain
                    icon="trash-outline"
                    label={t('batches.subjects.delete', { name: subject.name })}
                    onPress={() => remove(subject)}
                  />
                }
              />
            ))
          )
        }
      </Page>
      {sheet ? <SubjectSheet {...sheet} onClose={() => setSheet(null)} /> : null}
    </>
  );
}
