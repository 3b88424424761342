import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useMe } from '../hooks/useMe';
import { useCan, useMembership } from '../hooks/useMembership';
import { CreateInstitutePage } from '../screens/auth/CreateInstitutePage';
import { refreshStale } from '../services/queryClient';
import { colors } from '../theme';
import { PillTabBar } from './PillTabBar';
import { SCREENS, type ScreenName } from './screens';
import { isTab, PlacementContext, TAB_NAMES, TAB_UNDER_MORE } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
const STACK_NAMES = (Object.keys(SCREENS) as ScreenName[]).filter((name) => !isTab(name));

const pathsOf = (names: readonly ScreenName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

const LINKING: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['coachingfees://'],
  config: {
    // A screen opened by its link has the tabs beneath it, so Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_NAMES) }, ...pathsOf(STACK_NAMES) },
  },
};

function TabScreens(): ReactElement {
  const can = useCan();
  const underMore = TAB_UNDER_MORE[useMembership().role];
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={NO_HEADER}
      tabBar={(props) => <PillTabBar {...props} underMore={underMore} />}
      screenLayout={({ route, children }) => (
        <PlacementContext value={route.name === underMore ? 'underMore' : 'tab'}>
          {children}
        </PlacementContext>
      )}
    >
      {TAB_NAMES.filter((name) => can(SCREENS[name].need)).map((name) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name].component} />
      ))}
    </Tabs.Navigator>
  );
}

export function InstituteStack(): ReactElement {
  const can = useCan();
  return (
    <NavigationContainer theme={THEME} linking={LINKING} onStateChange={refreshStale}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        {STACK_NAMES.filter((name) => can(SCREENS[name].need)).map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name].component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** For someone who belongs to no institute yet. */
export function WelcomeStack(): ReactElement {
  const { invites } = useMe();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {invites.length > 0 ? (
          <Stack.Screen name="AcceptInvite" component={SCREENS.AcceptInvite.component} />
        ) : (
          <Stack.Screen name="CreateInstitute" component={CreateInstitutePage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
