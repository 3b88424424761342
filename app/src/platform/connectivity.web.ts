import { onlineManager } from '@tanstack/react-query';
import { OFFLINE_RECHECK_MS } from '../config/network';
import type { Connectivity } from './types';

let url = '';
let nextCheck: ReturnType<typeof setTimeout> | undefined;

// The browser's own flag is only a cue to ask: a server on this computer answers with Wi-Fi off.
async function check(): Promise<void> {
  const online = await fetch(url, { cache: 'no-store' }).then(
    (answer) => answer.ok,
    () => false,
  );
  onlineManager.setOnline(online);
  clearTimeout(nextCheck);
  if (!online) nextCheck = setTimeout(check, OFFLINE_RECHECK_MS);
}

export const connectivity: Connectivity = {
  watch(healthUrl) {
    url = healthUrl;
    onlineManager.setEventListener(() => {
      window.addEventListener('online', check);
      window.addEventListener('offline', check);
      return () => {
        window.removeEventListener('online', check);
        window.removeEventListener('offline', check);
      };
    });
  },
  recheck: () => void check(),
};
