import { passwordSignIn, registration } from '@fees/core/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { usePasswordSignIn, useRegistration } from '../../hooks/useSignIn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/fields/SubmitButton';
import { EmailField, TextField } from '../ui/fields/TextField';

// One form serves both, so what was typed stays when a newcomer finds the right one.
const returning = passwordSignIn.extend({ name: z.string() });

export function EmailSignIn({ signUpOpen }: { signUpOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn();
  const createAccount = useRegistration();
  const [isNew, setIsNew] = useState(false);
  const form = useSchemaForm({
    schema: isNew ? registration : returning,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: ({ name, ...credentials }) =>
      isNew ? createAccount({ name, ...credentials }) : signIn(credentials),
  });

  // Invited staff can register even where sign-up is closed.
  const toRegister = t(signUpOpen ? 'auth.toRegister' : 'auth.toRegisterInvited');

  function switchForm(): void {
    form.clearProblems();
    setIsNew(!isNew);
  }

  return (
    <>
      {isNew ? (
        <TextField
          form={form}
          name="name"
          label={t('auth.name')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
      ) : null}
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        autoComplete="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint') : undefined}
        icon="lock-closed-outline"
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t(isNew ? 'auth.register' : 'auth.signIn')} />
      <Button
        small
        variant="text"
        label={isNew ? t('auth.toSignIn') : toRegister}
        onPress={switchForm}
      />
      {!isNew && form.problem ? (
        <AppText variant="hint" align="center">
          {t('auth.forgot')}
        </AppText>
      ) : null}
    </>
  );
}
