import type { DeviceAlerts } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

/** A phone's browser shows no notification for a page, nor does any browser over plain HTTP. */
const available =
  'Notification' in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

export const deviceAlerts: DeviceAlerts = {
  permission: async () => (available ? PERMISSIONS[Notification.permission] : 'unavailable'),
  ask: async () => void (await Notification.requestPermission()),
  openSettings: null,
  show: async (title, body) => void new Notification(title, { body }),
};
