import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../hooks/useOutbox';
import { joinFacts } from '../../i18n/joinFacts';
import { useGo } from '../../navigation/useGo';
import { Notice } from '../ui/Notice';

/** Says that the page's figures leave out what is still on this device. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const entries = useOutbox();
  if (entries.length === 0) return null;
  const refused = entries.filter(({ refusal }) => refusal !== null).length;
  const waiting = entries.length - refused;
  const counts = [
    refused > 0 && t('outbox.refusedCount', { count: refused }),
    waiting > 0 && t('outbox.waitingCount', { count: waiting }),
  ];
  return (
    <Notice
      tone={refused > 0 ? 'danger' : 'info'}
      icon="cloud-upload-outline"
      title={joinFacts(counts)}
      message={t('outbox.notCounted')}
      action={{ label: t('outbox.review'), onPress: () => go.to('Outbox') }}
    />
  );
}
