import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity } from '../../hooks/useActivity';
import { useCan } from '../../hooks/useMembership';
import { BlankSlate, Button, Column, QueryFallback } from '../ui';
import { LogLine } from './LogLine';
import { NoteSheet } from './NoteSheet';

export function StudentActivityTab({ student }: { student: { id: string } }): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const activity = useActivity(student.id);
  const [writing, setWriting] = useState(false);
  const entries = activity.data?.pages.flatMap(({ items }) => items);
  return (
    <Column>
      {can('students') ? (
        <Button
          variant="soft"
          icon="add"
          label={t('account.activity.addNote')}
          onPress={() => setWriting(true)}
        />
      ) : null}
      {entries?.map((entry) => <LogLine key={entry.id} entry={entry} />) ?? (
        <QueryFallback query={activity} />
      )}
      {entries?.length === 0 ? (
        <BlankSlate
          icon="time-outline"
          title={t('account.activity.emptyTitle')}
          message={t('account.activity.emptyStudent')}
        />
      ) : null}
      {activity.hasNextPage ? (
        <Button
          variant="text"
          label={t('common.showMore')}
          disabled={activity.isPaused}
          onPress={() => activity.fetchNextPage({ throwOnError: true })}
        />
      ) : null}
      {writing ? <NoteSheet studentId={student.id} onClose={() => setWriting(false)} /> : null}
    </Column>
  );
}
