import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../redux/store';
import { SignInPage } from '../screens/auth/SignInPage';
import { colors } from '../theme';
import { useAppFonts } from '../theme/useAppFonts';

type SignedInChunk = typeof import('./SignedInApp');

/**
 * The app's one split: Metro loads whatever two lazy chunks share before the first screen.
 * With `lazy`, React would hold its fallback on screen for 300 ms.
 */
function useSignedInChunk(isWanted: boolean): SignedInChunk | undefined {
  const [loaded, setLoaded] = useState<{ chunk?: SignedInChunk; failure?: unknown }>({});
  useEffect(() => {
    if (!isWanted) return;
    import('./SignedInApp').then(
      (chunk) => setLoaded({ chunk }),
      (failure: unknown) => setLoaded({ failure }),
    );
  }, [isWanted]);
  if (loaded.failure) throw loaded.failure;
  return loaded.chunk;
}

/** The fonts, the session, the kept answers and the screens all load side by side. */
export function SessionSwitch(): ReactElement {
  const { t } = useTranslation();
  const hasFonts = useAppFonts();
  const { restored, token } = useClientState((state) => state.session);
  const restoringCache = useIsRestoring();
  const chunk = useSignedInChunk(token !== null);

  if (hasFonts && restored && !restoringCache) {
    if (!token) return <SignInPage />;
    if (chunk) return <chunk.SignedInApp key={token} />;
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}
