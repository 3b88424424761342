import { newInvite, type SentInvite, type Teammate } from '@fees/core/api/team';
import { formatPhone } from '@fees/core/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useInviting } from '../../hooks/useTeam';
import { EmailField, FormSheet } from '../ui';
import { PermissionsField } from './PermissionsField';

interface Props {
  /** Someone who was revoked, and is being invited back. */
  former?: Teammate;
  onInvited: (invite: SentInvite) => void;
  onClose: () => void;
}

export function InviteSheet({ former, onInvited, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const invite = useInviting();
  const form = useSchemaForm({
    schema: newInvite,
    defaultValues: {
      contact: former ? formatPhone(former.inviteContact) : '',
      permissions: former?.permissions ?? ['attendance'],
    },
    onSubmit: (values) => invite(values).then(onInvited),
  });
  return (
    <FormSheet
      form={form}
      title={t('account.team.invite')}
      submitLabel={t('account.team.createInvite')}
      onClose={onClose}
    >
      <EmailField
        form={form}
        name="contact"
        icon="person-add-outline"
        autoComplete="off"
        label={t('account.team.contact')}
        hint={t('account.team.contactHint')}
      />
      <PermissionsField form={form} name="permissions" />
    </FormSheet>
  );
}
