import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { EmailSignIn } from '../../components/auth/EmailSignIn';
import { PhoneSignIn } from '../../components/auth/PhoneSignIn';
import { ServerAddressSheet } from '../../components/auth/ServerAddressSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { SegmentedSwitch } from '../../components/ui/SegmentedSwitch';
import { useSampleSignIn, useServerInfo } from '../../hooks/useSignIn';
import { addressBar } from '../../platform/addressBar';
import { useClientState } from '../../redux/store';
import { radius, space } from '../../theme';

type Method = 'phone' | 'email';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const serverUrl = useClientState((state) => state.session.serverUrl);
  const { data: server, isError, isPaused, refetch } = useServerInfo();
  const signInToSample = useSampleSignIn();
  const [chosen, setChosen] = useState<Method>();
  const [editingServer, setEditingServer] = useState(false);
  const method = chosen ?? (server?.codeDelivery === 'console' ? 'email' : 'phone');
  const editServer = { label: t('auth.server.title'), onPress: () => setEditingServer(true) };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { marginTop: top, marginBottom: bottom }]}
    >
      <StatusBar style="dark" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap={6} style={styles.brand}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <AppText role="heading" variant="hero">
            {t('common.appName')}
          </AppText>
          <AppText tone="muted" align="center">
            {t('auth.tagline')}
          </AppText>
        </Column>
        {serverUrl === '' ? (
          <Notice message={t('auth.server.missing')} action={editServer} />
        ) : null}
        {!server && (isError || isPaused) ? (
          <Notice
            tone="warning"
            message={t('auth.server.unreachable', { address: serverUrl })}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        ) : null}
        {server ? (
          <>
            <SegmentedSwitch<Method>
              label={t('auth.method')}
              value={method}
              onChange={setChosen}
              options={[
                { value: 'phone', label: t('auth.byPhone') },
                { value: 'email', label: t('auth.byEmail') },
              ]}
            />
            <Card gap={space.gutter} style={styles.card}>
              {method === 'phone' ? (
                <PhoneSignIn delivery={server.codeDelivery} />
              ) : (
                <EmailSignIn signUpOpen={server.signUpOpen} />
              )}
            </Card>
          </>
        ) : null}
        {server?.demo ? (
          <Button
            variant="soft"
            icon="sparkles-outline"
            label={t('auth.openSample')}
            onPress={signInToSample}
          />
        ) : null}
        {addressBar.origin === null && serverUrl !== '' ? (
          <Button {...editServer} small variant="text" tone="neutral" icon="server-outline" />
        ) : null}
      </ScrollView>
      {editingServer ? (
        <ServerAddressSheet current={serverUrl} onClose={() => setEditingServer(false)} />
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.gutter, padding: space.lg, paddingTop: 56 },
  brand: { alignItems: 'center', marginBottom: space.sm },
  logo: { width: 84, height: 84, marginBottom: space.sm },
  card: { padding: space.lg, borderRadius: radius.panel },
});
