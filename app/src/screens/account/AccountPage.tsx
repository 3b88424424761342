import { profileEdit } from '@fees/core/api/account';
import { formatPhone } from '@fees/core/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordSheet } from '../../components/account/PasswordSheet';
import { TextSetting } from '../../components/settings/TextSetting';
import { Page, SettingsGroup, SettingsRow } from '../../components/ui';
import { useAccountDeletion, useProfileChange } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useMe';
import { signOutWithWarning } from '../../hooks/useOutbox';
import { useGo } from '../../navigation/useGo';

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { user, memberships } = useMe();
  const saveProfile = useProfileChange();
  const deleteAccount = useAccountDeletion();
  const [editingPassword, setEditingPassword] = useState(false);
  const passwordTitle = t(
    user.hasPassword ? 'account.profile.changePassword' : 'account.profile.addPassword',
  );
  return (
    <Page title={t('more.Account.title')} subtitle={t('more.Account.hint')}>
      <SettingsGroup title={t('more.groups.you')}>
        <TextSetting
          title={t('auth.name')}
          hint={t('account.profile.nameHint')}
          icon="person-outline"
          tone="violet"
          rule={profileEdit.shape.name}
          value={user.name}
          onChange={(name) => saveProfile({ name })}
        />
        {user.phone ? (
          <SettingsRow
            title={t('auth.phone')}
            hint={formatPhone(user.phone)}
            icon="call-outline"
            tone="info"
          />
        ) : null}
        {user.email ? (
          <SettingsRow title={t('auth.email')} hint={user.email} icon="mail-outline" tone="info" />
        ) : null}
        <SettingsRow
          title={passwordTitle}
          hint={user.hasPassword ? undefined : t('account.profile.addPasswordHint')}
          icon="lock-closed-outline"
          tone="warning"
          onPress={() => setEditingPassword(true)}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          title={t('more.Help.title')}
          icon="help-circle-outline"
          tone="success"
          onPress={() => go.to('Help')}
        />
        <SettingsRow
          title={t('common.signOut')}
          icon="log-out-outline"
          onPress={signOutWithWarning}
        />
        {memberships.some(({ role }) => role === 'owner') ? null : (
          <SettingsRow
            title={t('account.profile.delete')}
            icon="trash-outline"
            tone="danger"
            onPress={deleteAccount}
          />
        )}
      </SettingsGroup>
      {editingPassword ? (
        <PasswordSheet title={passwordTitle} onClose={() => setEditingPassword(false)} />
      ) : null}
    </Page>
  );
}
