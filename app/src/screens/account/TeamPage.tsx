import type { SentInvite, Teammate } from '@fees/core/api/team';
import { formatPhone } from '@fees/core/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteReadySheet } from '../../components/team/InviteReadySheet';
import { InviteSheet } from '../../components/team/InviteSheet';
import { TeammateSheet } from '../../components/team/TeammateSheet';
import { ListPage, RowCard } from '../../components/ui';
import { useTeam } from '../../hooks/useTeam';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<Teammate['status'], Tone> = {
  active: 'success',
  invited: 'warning',
  revoked: 'neutral',
};

type OpenSheet =
  | { kind: 'invite'; former?: Teammate }
  | { kind: 'member'; member: Teammate }
  | { kind: 'ready'; invite: SentInvite };

export function TeamPage(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const invite = { label: t('account.team.invite'), onPress: () => setSheet({ kind: 'invite' }) };
  const sheetProps = {
    onClose: () => setSheet(null),
    onInvited: (sent: SentInvite) => setSheet({ kind: 'ready', invite: sent }),
  };

  function renderMember(member: Teammate): ReactElement {
    const { name, status, permissions } = member;
    const contact = formatPhone(member.inviteContact);
    const access =
      permissions.map((each) => t(`account.permissions.${each}.title`)).join(', ') ||
      t('account.team.viewOnly');
    const isRevoked = status === 'revoked';
    return (
      <RowCard
        title={name || contact}
        subtitle={[name && contact, isRevoked ? t('account.team.inviteAgain') : access]
          .filter(Boolean)
          .join('\n')}
        {...(name ? { initials: name } : { icon: 'person-outline' })}
        badge={{ label: t(`account.team.status.${status}`), tone: STATUS_TONES[status] }}
        onPress={() =>
          setSheet(isRevoked ? { kind: 'invite', former: member } : { kind: 'member', member })
        }
      />
    );
  }

  return (
    <>
      <ListPage
        title={t('more.Team.title')}
        subtitle={t('more.Team.hint')}
        actions={[{ icon: 'add', ...invite }]}
        query={team}
        renderItem={renderMember}
        empty={{
          icon: 'people-outline',
          title: t('account.team.emptyTitle'),
          message: t('account.team.empty'),
          action: { icon: 'add', ...invite },
        }}
      />
      {sheet?.kind === 'invite' ? <InviteSheet former={sheet.former} {...sheetProps} /> : null}
      {sheet?.kind === 'member' ? <TeammateSheet member={sheet.member} {...sheetProps} /> : null}
      {sheet?.kind === 'ready' ? (
        <InviteReadySheet invite={sheet.invite} onClose={sheetProps.onClose} />
      ) : null}
    </>
  );
}
