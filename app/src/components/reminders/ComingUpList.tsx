import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComingTexts } from '../../hooks/useReminders';
import { useInstantFormat } from '../../hooks/useToday';
import { useGo } from '../../navigation/useGo';
import { AppText, Column, ListPage } from '../ui';
import { DraftCard } from './DraftCard';
import type { ListFrame } from './listFrame';

export function ComingUpList({ frame }: { frame: ListFrame }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const formatInstant = useInstantFormat();
  const query = useComingTexts();
  return (
    <ListPage
      {...frame}
      query={query}
      renderItem={(text, index, all) => (
        <Column>
          {all[index - 1]?.sendAt === text.sendAt ? null : (
            <AppText role="heading" aria-level={2} variant="overline">
              {formatInstant(text.sendAt)}
            </AppText>
          )}
          <DraftCard
            text={text}
            note={text.phoneValid ? null : t('reminders.reasons.invalid_phone')}
          />
        </Column>
      )}
      empty={{
        icon: 'time-outline',
        title: t('reminders.upcoming.emptyTitle'),
        message: t('reminders.upcoming.emptyMessage'),
        action: { label: t('reminders.seeDues'), onPress: () => go.to('Dues') },
      }}
    />
  );
}
