import { teammateEdit, type SentInvite, type Teammate } from '@fees/core/api/team';
import { formatPhone } from '@fees/core/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccessChange, useInviting, useRevoking } from '../../hooks/useTeam';
import { Button, confirm, FormSheet, showToast } from '../ui';
import { PermissionsField } from './PermissionsField';

interface Props {
  member: Teammate;
  onInvited: (invite: SentInvite) => void;
  onClose: () => void;
}

export function TeammateSheet({ member, onInvited, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const changeAccess = useAccessChange();
  const revokeAccess = useRevoking();
  const invite = useInviting();
  const { id, inviteContact: contact } = member;
  const name = member.name || formatPhone(contact);
  const stage = member.status === 'invited' ? 'invited' : 'active';
  const form = useSchemaForm({
    schema: teammateEdit,
    defaultValues: { permissions: member.permissions },
    onSubmit: async ({ permissions }) => {
      await changeAccess({ id, permissions });
      onClose();
      showToast(t('common.saved'));
    },
  });

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: t(`account.team.revoke.${stage}Question`, { name }),
      message: t(`account.team.revoke.${stage}Message`),
      confirmLabel: t(`account.team.revoke.${stage}`),
      cancelLabel: t('account.team.revoke.keep'),
      danger: true,
    });
    if (agreed) await revokeAccess(id).then(onClose);
  }

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <PermissionsField form={form} name="permissions" />
      {stage === 'invited' ? (
        <Button
          variant="soft"
          label={t(contact.includes('@') ? 'account.team.newCode' : 'account.team.shareInvite')}
          onPress={() => invite({ contact, ...form.getValues() }).then(onInvited)}
        />
      ) : null}
      <Button
        variant="soft"
        tone="danger"
        label={t(`account.team.revoke.${stage}`)}
        onPress={revoke}
      />
    </FormSheet>
  );
}
