import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../config/storageKeys';
import { addressBar } from '../platform/addressBar';
import { connectivity } from '../platform/connectivity';
import { tokenStore } from '../platform/tokenStore';
import { sessionChanged } from '../redux/session';
import { store } from '../redux/store';
import { wipeCache } from './deviceCache';
import { rootApi } from './http';
import { serverClock } from './serverClock';

function pointAt(serverUrl: string): void {
  store.dispatch(sessionChanged({ serverUrl }));
  if (serverUrl) connectivity.watch(`${serverUrl}/api/health`);
}

export async function restoreSession(): Promise<void> {
  const [token, chosenServer, instituteId] = await Promise.all([
    // A keychain restored from another phone cannot be read: that is a sign-out, not a crash.
    tokenStore.read().catch(() => null),
    AsyncStorage.getItem(STORAGE_KEYS.server),
    AsyncStorage.getItem(STORAGE_KEYS.institute),
    serverClock.restore(),
  ]);
  pointAt(chosenServer ?? addressBar.origin ?? process.env.EXPO_PUBLIC_API_URL ?? '');
  store.dispatch(sessionChanged({ restored: true, token, instituteId }));
}

export async function chooseServer(serverUrl: string): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEYS.server, serverUrl);
  pointAt(serverUrl);
}

export async function startSession(token: string): Promise<void> {
  await tokenStore.write(token);
  await wipeCache();
  store.dispatch(sessionChanged({ token }));
}

/** Forgets the token and the cache. Changes that wait to sync stay on the device. */
export async function endSession(): Promise<void> {
  store.dispatch(sessionChanged({ token: null }));
  await Promise.all([tokenStore.erase(), wipeCache()]);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too; the token then lapses on the server by itself.
  rootApi.post('/auth/sign-out').catch(() => undefined);
  addressBar.clear();
  await endSession();
}

export async function switchInstitute(instituteId: string): Promise<void> {
  addressBar.clear();
  store.dispatch(sessionChanged({ instituteId }));
  await AsyncStorage.setItem(STORAGE_KEYS.institute, instituteId);
}
