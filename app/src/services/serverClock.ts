import { MINUTE_MS, type Instant } from '@fees/core/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../config/storageKeys';

let skewMs = 0;
const listeners = new Set<() => void>();

/** The server's time, carried forward by the device's clock between answers. */
export const serverClock = {
  now: (): Instant => new Date(Date.now() + skewMs).toISOString(),

  set(serverTime: Instant): void {
    const skew = Date.parse(serverTime) - Date.now();
    if (Math.abs(skew - skewMs) > MINUTE_MS)
      void AsyncStorage.setItem(STORAGE_KEYS.clockSkew, String(skew));
    skewMs = skew;
    listeners.forEach((listener) => listener());
  },

  async restore(): Promise<void> {
    skewMs = Number(await AsyncStorage.getItem(STORAGE_KEYS.clockSkew));
  },

  /** Calls back after each answer and once a minute. */
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    const timer = setInterval(listener, MINUTE_MS);
    return () => {
      listeners.delete(listener);
      clearInterval(timer);
    };
  },
};
