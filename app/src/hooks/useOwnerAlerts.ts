import type { OwnerAlert } from '@fees/core/api/reminders';
import { MINUTE_MS } from '@fees/core/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { STORAGE_KEYS } from '../config/storageKeys';
import { deviceAlerts } from '../platform/deviceAlerts';
import { listAlerts } from '../services/reminders';
import { useInstituteQuery } from './useInstituteData';
import { useCan } from './useMembership';
import { useRefetchEvery } from './useRefetchEvery';

/** Today's alerts that are not yet dismissed, newest first. Staff get none. */
export function useOwnerAlerts({ watch = false } = {}): OwnerAlert[] | undefined {
  const enabled = useCan()('owner');
  const { data, refetch } = useInstituteQuery(['alerts'], listAlerts, { enabled });
  useRefetchEvery(refetch, enabled && watch && MINUTE_MS);
  return data?.items;
}

async function announce(alerts: OwnerAlert[]): Promise<void> {
  if ((await deviceAlerts.permission()) !== 'granted') return;
  const shownUntil = (await AsyncStorage.getItem(STORAGE_KEYS.alertsShownUntil)) ?? '';
  for (const { title, body, at } of alerts.filter((alert) => alert.at > shownUntil).reverse()) {
    await AsyncStorage.setItem(STORAGE_KEYS.alertsShownUntil, at);
    await deviceAlerts.show(title, body);
  }
}

/** Repeats each new alert, once, as a notification of the device. */
export function useDeviceNotifications(): void {
  const alerts = useOwnerAlerts({ watch: true });
  useEffect(() => {
    if (alerts?.length) void announce(alerts);
  }, [alerts]);
}
