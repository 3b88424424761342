import { MINUTE_MS } from '@fees/core/calendar';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { OFFLINE_RECHECK_MS } from '../config/network';
import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  watch(healthUrl) {
    // Our own server is what counts: it may be on a network with no internet.
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'GET',
      reachabilityShortTimeout: OFFLINE_RECHECK_MS,
      reachabilityLongTimeout: 5 * MINUTE_MS,
      useNativeReachability: false,
    });
    onlineManager.setEventListener((setOnline) =>
      NetInfo.addEventListener((state) => setOnline(state.isInternetReachable !== false)),
    );
  },
  recheck: () => void NetInfo.refresh(),
};
