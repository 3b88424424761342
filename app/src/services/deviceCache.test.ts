import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { tokenStore } from '../platform/tokenStore';
import { sessionChanged } from '../redux/session';
import { store } from '../redux/store';
import { persistOptions, wipeCache } from './deviceCache';
import { KEPT_ON_DEVICE, queryClient } from './queryClient';

function signInAs(token) {
  jest.spyOn(tokenStore, 'read').mockResolvedValue(token);
  store.dispatch(sessionChanged({ restored: true, token }));
}

const keep = (name, answer) =>
  queryClient.fetchQuery({
    queryKey: [name],
    queryFn: () => answer,
    staleTime: 0,
    ...KEPT_ON_DEVICE,
  });
const save = () => persistQueryClientSave({ queryClient, ...persistOptions });

async function afterRestart(name) {
  const restarted = new QueryClient();
  await persistQueryClientRestore({ queryClient: restarted, ...persistOptions });
  const answer = restarted.getQueryData([name]);
  restarted.clear();
  return answer;
}

beforeEach(async () => {
  await wipeCache();
  signInAs('first-token');
  await keep('roster', ['Asha']);
  await keep('totals', { collected: 1 });
  await save();
});

test('a changed answer is stored without writing the others again', async () => {
  await keep('totals', { collected: 2 });
  AsyncStorage.multiSet.mockClear();
  await save();
  expect(JSON.stringify(AsyncStorage.multiSet.mock.calls)).not.toContain('Asha');
  expect(await afterRestart('totals')).toEqual({ collected: 2 });
  expect(await afterRestart('roster')).toEqual(['Asha']);
});

test('an answer that another browser tab removed is stored again', async () => {
  await AsyncStorage.clear();
  await save();
  expect(await afterRestart('roster')).toEqual(['Asha']);
});

test('another sign-in reads none of it', async () => {
  signInAs('other-account');
  expect(await afterRestart('roster')).toBeUndefined();
});

test('signing out leaves nothing behind', async () => {
  await wipeCache();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
