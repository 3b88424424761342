import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Invitation } from '../../components/team/Invitation';
import { BlankSlate, Page } from '../../components/ui';
import { refreshMe, useMe } from '../../hooks/useMe';
import { signOutWithWarning } from '../../hooks/useOutbox';

export function AcceptInvitePage(): ReactElement {
  const { t } = useTranslation();
  const { invites, memberships } = useMe();
  return (
    <Page
      title={t('account.invites.title')}
      subtitle={invites.length > 0 ? t('account.invites.subtitle') : undefined}
      actions={[
        memberships.length === 0 && {
          icon: 'log-out-outline',
          label: t('common.signOut'),
          onPress: signOutWithWarning,
        },
      ]}
    >
      {invites.map((invite) => (
        <Invitation key={invite.id} invite={invite} />
      ))}
      {invites.length === 0 ? (
        <BlankSlate
          icon="mail-open-outline"
          title={t('account.invites.emptyTitle')}
          message={t('account.invites.empty')}
          action={{ label: t('auth.institute.checkInvites'), onPress: refreshMe }}
        />
      ) : null}
    </Page>
  );
}
