import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenName, ScreenParams } from './screens';
import { isTab } from './tabs';

type Move = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
) => void;

export interface Go {
  /** Opens any screen or tab from anywhere. */
  to: Move;
  /** Opens a screen in place of this one, as a form does once it has saved. */
  replace: Move;
  back: () => void;
  /** Changes this screen's params, and with them its link. */
  setParams: (params: object) => void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const to = (name: ScreenName, params?: object): void =>
      navigation.dispatch(
        isTab(name)
          ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );
    return {
      to,
      replace: (name: ScreenName, params?: object) =>
        isTab(name) ? to(name, params) : navigation.dispatch(StackActions.replace(name, params)),
      back: () => (navigation.canGoBack() ? navigation.goBack() : to('More')),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    } as Go;
  }, [navigation]);
}

/** The open screen's params. `_name` only picks their type. */
export function useParams<Name extends ScreenName>(_name: Name): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
