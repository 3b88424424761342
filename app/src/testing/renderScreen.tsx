import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Overlays } from '../components/ui/Overlays';
import { MeContext } from '../hooks/useMe';
import { MembershipContext } from '../hooks/useMembership';
import { outboxRead } from '../redux/outbox';
import { sessionChanged } from '../redux/session';
import { store } from '../redux/store';
import { toastHidden } from '../redux/toast';
import { queryClient } from '../services/queryClient';
import { serverClock } from '../services/serverClock';
import { fakeServer } from './fakeServer';

export { page, refusal } from './fakeServer';

const Stack = createNativeStackNavigator();
const Blank = () => null;

queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

/** An owner, or with `permissions` a staff member. */
export function sampleMe(permissions?) {
  const institute = {
    id: 'institute-1',
    name: 'Sample Classes',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
  };
  return {
    user: {
      id: 'user-1',
      name: 'Sample Owner',
      phone: null,
      email: 'owner@example.com',
      hasPassword: true,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
    memberships: [
      {
        id: 'membership-1',
        instituteId: institute.id,
        role: permissions ? 'staff' : 'owner',
        permissions: permissions ?? [],
        status: 'active',
        institute,
      },
    ],
    invites: [],
  };
}

/** Draws anything inside the app's providers, with no navigation. */
export async function renderInApp(
  element,
  { routes = {}, now = '2027-03-01T04:30:00.000Z', token = 'token' } = {},
) {
  queryClient.clear();
  await AsyncStorage.clear();
  store.dispatch(outboxRead([]));
  onlineManager.setOnline(true);
  serverClock.set(now);
  store.dispatch(toastHidden());
  store.dispatch(
    sessionChanged({ restored: true, token, serverUrl: 'http://server.test', instituteId: null }),
  );
  const server = fakeServer(routes, now);
  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        {element}
        <Overlays />
      </QueryClientProvider>
    </Provider>,
  );
  await act(async () => undefined);
  return server;
}

/** Draws one screen, opened from another, for a signed-in member. */
export async function renderScreen(
  Screen,
  { params, permissions, me = sampleMe(permissions), routes, now } = {},
) {
  const navigation = createNavigationContainerRef();
  const moves = [];
  const server = await renderInApp(
    <MeContext value={me}>
      <MembershipContext value={me.memberships[0] ?? null}>
        <NavigationContainer
          ref={navigation}
          initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
          onUnhandledAction={({ payload }) =>
            moves.push(
              payload.name === 'Tabs'
                ? [payload.params.screen, payload.params.params]
                : [payload.name, payload.params],
            )
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={Blank} />
            <Stack.Screen name="Tested" component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>
      </MembershipContext>
    </MeContext>,
    { routes: { 'GET /api/me': me, ...routes }, now },
  );
  return { ...server, moves, wentBack: () => navigation.getCurrentRoute().name === 'Previous' };
}
