import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogLine } from '../../components/activity/LogLine';
import { ListPage } from '../../components/ui';
import { useActivity } from '../../hooks/useActivity';
import { useGo } from '../../navigation/useGo';

export function ActivityPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ListPage
      title={t('more.Activity.title')}
      subtitle={t('more.Activity.hint')}
      query={useActivity()}
      renderItem={(entry) => {
        const id = entry.studentName === null ? null : entry.studentId;
        return (
          <LogLine
            entry={entry}
            onPress={id ? () => go.to('StudentDetail', { studentId: id }) : undefined}
          />
        );
      }}
      empty={{
        icon: 'time-outline',
        title: t('account.activity.emptyTitle'),
        message: t('account.activity.empty'),
        action: { label: t('account.activity.addStudent'), onPress: () => go.to('StudentForm') },
      }}
    />
  );
}
