import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxCard } from '../../components/outbox/OutboxCard';
import { AppText, BlankSlate, Page } from '../../components/ui';
import { useOutbox } from '../../hooks/useOutbox';
import { useGo } from '../../navigation/useGo';

export function OutboxPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const entries = useOutbox();
  return (
    <Page title={t('outbox.title')}>
      {entries.length === 0 ? (
        <BlankSlate
          icon="cloud-done-outline"
          tone="success"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
          action={{ label: t('common.done'), onPress: go.back }}
        />
      ) : (
        <AppText variant="hint">{t('outbox.explanation')}</AppText>
      )}
      {entries.map((entry) => (
        <OutboxCard key={entry.id} entry={entry} />
      ))}
    </Page>
  );
}
