import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadyTexts } from '../../hooks/useReminders';
import { useGo } from '../../navigation/useGo';
import { Button, ListPage } from '../ui';
import { DraftCard } from './DraftCard';
import type { ListFrame } from './listFrame';

export function ReadyList({ frame }: { frame: ListFrame }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useReadyTexts();
  const count = query.data?.pages[0]?.count;
  return (
    <ListPage
      {...frame}
      query={query}
      renderItem={(text) => <DraftCard text={text} />}
      footer={
        count ? (
          <Button
            icon="paper-plane-outline"
            label={t('reminders.ready.start', { count })}
            onPress={() => go.to('ReadyToSend')}
          />
        ) : null
      }
      empty={{
        icon: 'paper-plane-outline',
        title: t('reminders.ready.emptyTitle'),
        message: t('reminders.ready.emptyMessage'),
        action: { label: t('reminders.seeDues'), onPress: () => go.to('Dues') },
      }}
    />
  );
}
