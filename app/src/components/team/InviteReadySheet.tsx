import type { SentInvite } from '@fees/core/api/team';
import { formatPhone } from '@fees/core/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { share } from '../../platform/share';
import { useClientState } from '../../redux/store';
import { AppText, Button, Column, Sheet, showToast } from '../ui';

interface Props {
  invite: SentInvite;
  onClose: () => void;
}

/** The server sends no invite, so the owner passes it on. */
export function InviteReadySheet({ invite, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const institute = useMembership().institute.name;
  const address = useClientState((state) => state.session.serverUrl);
  const contact = formatPhone(invite.inviteContact);
  const code = invite.code?.replace(/^\d{4}/, '$& ');

  async function passOn(): Promise<void> {
    const message = code
      ? t('account.team.messageEmail', { institute, address, contact, code })
      : t('account.team.messagePhone', { institute, address, contact });
    if ((await share.text(message)) === 'copied') showToast(t('common.copied'));
  }

  return (
    <Sheet
      visible
      title={t('account.team.readyTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-social-outline"
            label={t('account.team.shareInvite')}
            onPress={passOn}
          />
          <Button variant="text" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <AppText tone="muted">
        {t(code ? 'account.team.readyEmail' : 'account.team.readyPhone', { contact })}
      </AppText>
      {code ? (
        <Column gap={2}>
          <AppText variant="overline" align="center">
            {t('account.team.code')}
          </AppText>
          <AppText selectable variant="figure" tone="primary" align="center">
            {code}
          </AppText>
        </Column>
      ) : null}
    </Sheet>
  );
}
