import { useIsRestoring } from '@tanstack/react-query';
import { lazy, Suspense, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../redux/store';
import { SignInPage } from '../screens/auth/SignInPage';
import { colors } from '../theme';

// One split only: Metro loads whatever two lazy chunks share before the first screen.
const SignedInApp = lazy(async () => ({ default: (await import('./SignedInApp')).SignedInApp }));

export function SessionSwitch(): ReactElement {
  const { t } = useTranslation();
  const { restored, token } = useClientState((state) => state.session);
  const restoringCache = useIsRestoring();
  const waiting = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );

  if (!restored || restoringCache) return waiting;
  if (!token) return <SignInPage />;
  return (
    <Suspense fallback={waiting}>
      <SignedInApp key={token} />
    </Suspense>
  );
}
