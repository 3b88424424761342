import { passwordChange } from '@fees/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasswordChange } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { EmailField, FormSheet, showToast, TextField } from '../ui';

const SECRET = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
} as const;

export function PasswordSheet({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useMe().user;
  const savePassword = usePasswordChange();
  const form = useSchemaForm({
    schema: passwordChange,
    defaultValues: { password: '', ...(hasPassword ? { currentPassword: '' } : { email: '' }) },
    onSubmit: async (values) => {
      await savePassword(values);
      onClose();
      showToast(t('account.profile.passwordSaved'));
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      {hasPassword ? (
        <TextField
          {...SECRET}
          form={form}
          name="currentPassword"
          label={t('account.profile.currentPassword')}
          autoComplete="current-password"
        />
      ) : (
        <EmailField form={form} name="email" label={t('auth.email')} autoComplete="email" />
      )}
      <TextField
        {...SECRET}
        form={form}
        name="password"
        label={t('account.profile.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
