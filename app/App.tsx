import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './src/components/CrashGuard';
import { Overlays } from './src/components/ui/Overlays';
import './src/i18n';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import { store } from './src/redux/store';
import { distrustStoredCache, persistOptions } from './src/services/deviceCache';
import { queryClient } from './src/services/queryClient';
import { restoreSession } from './src/services/session';
import { colors, sizes } from './src/theme';

void preventAutoHideAsync();
void restoreSession();

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={distrustStoredCache}
      >
        <SafeAreaProvider style={styles.window}>
          <View style={styles.column}>
            <CrashGuard>
              <SessionSwitch />
            </CrashGuard>
            <Overlays />
          </View>
        </SafeAreaProvider>
      </PersistQueryClientProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
});
