import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, QueryFallback } from '../components/ui';
import { MeContext, useMeQuery } from '../hooks/useMe';
import { MembershipContext } from '../hooks/useMembership';
import { signOutWithWarning } from '../hooks/useOutbox';
import { useOutboxSync } from '../hooks/useOutboxSync';
import { useClientState } from '../redux/store';
import { space } from '../theme';
import { InstituteUpkeep } from './InstituteUpkeep';
import { InstituteStack, WelcomeStack } from './Stacks';

export function SignedInApp(): ReactElement {
  const { t } = useTranslation();
  const me = useMeQuery();
  const chosenId = useClientState((state) => state.session.instituteId);
  useOutboxSync(me.data?.user.id);

  if (!me.data) {
    return (
      <SafeAreaView style={styles.waiting}>
        <QueryFallback query={me} />
        {me.isFetching ? null : (
          <Button variant="text" label={t('common.signOut')} onPress={signOutWithWarning} />
        )}
      </SafeAreaView>
    );
  }

  const active = me.data.memberships.filter(({ status }) => status === 'active');
  const membership = active.find(({ instituteId }) => instituteId === chosenId) ?? active[0];
  return (
    <MeContext value={me.data}>
      <StatusBar style="light" />
      {membership ? (
        <MembershipContext key={membership.instituteId} value={membership}>
          <InstituteStack />
          <InstituteUpkeep />
        </MembershipContext>
      ) : (
        <WelcomeStack />
      )}
    </MeContext>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, padding: space.gutter } });
