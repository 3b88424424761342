import type { Invite } from '@fees/core/api/auth';
import { inviteClaim } from '@fees/core/api/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useInviteAnswers } from '../../hooks/useTeam';
import {
  AppText,
  Button,
  Card,
  confirm,
  SettingsRow,
  showToast,
  SubmitButton,
  TextField,
} from '../ui';
import { PERMISSION_ICONS } from './PermissionsField';

export function Invitation({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { accept, decline } = useInviteAnswers(invite);
  const name = invite.instituteName;
  const form = useSchemaForm({
    schema: inviteClaim,
    defaultValues: { code: '' },
    onSubmit: async (claim) => {
      await accept(claim);
      showToast(t('account.invites.joined', { name }));
    },
  });

  async function askToDecline(): Promise<void> {
    const agreed = await confirm({
      title: t('account.invites.declineQuestion', { name }),
      message: t('account.invites.declineMessage'),
      confirmLabel: t('account.invites.decline'),
      danger: true,
    });
    if (agreed) await decline();
  }

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="title">
        {name}
      </AppText>
      <View>
        <AppText variant="overline">{t('account.invites.granted')}</AppText>
        <SettingsRow icon="eye-outline" title={t('account.invites.view')} />
        {invite.permissions.map((permission) => (
          <SettingsRow
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            title={t(`account.permissions.${permission}.title`)}
            hint={t(`account.permissions.${permission}.hint`)}
          />
        ))}
      </View>
      {invite.needsCode ? (
        <TextField
          form={form}
          name="code"
          label={t('account.team.code')}
          hint={t('account.invites.codeHint')}
          icon="keypad-outline"
          inputMode="numeric"
          onSubmitEditing={form.submit}
        />
      ) : null}
      <SubmitButton form={form} submitLabel={t('account.invites.accept')} />
      <Button
        variant="text"
        tone="danger"
        label={t('account.invites.decline')}
        onPress={askToDecline}
      />
    </Card>
  );
}
