import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

// Unlike `useIsFocused`, these do not render the screen again, and they work outside any screen.

export function useInSight(): () => boolean {
  const navigation = use(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}

export function useOnSight(onSight: () => void): void {
  const navigation = use(NavigationContext);
  const call = useEffectEvent(onSight);
  useEffect(() => navigation?.addListener('focus', () => call()), [navigation]);
}
