import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionCancel, useSettings } from '../../hooks/useSettings';
import { useInstantFormat } from '../../hooks/useToday';
import { Notice, showToast } from '../ui';

/** Draws nothing unless the owner has a request pending. */
export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const deletion = useSettings().data?.deletion;
  const cancel = useDeletionCancel();
  const formatInstant = useInstantFormat();
  if (!deletion) return null;
  return (
    <Notice
      tone="danger"
      title={t('account.deletion.pendingTitle')}
      message={t('account.deletion.pending', { when: formatInstant(deletion.deletesAt) })}
      action={{
        label: t('account.deletion.cancel'),
        onPress: () => cancel().then(() => showToast(t('account.deletion.cancelled'))),
      }}
    />
  );
}
