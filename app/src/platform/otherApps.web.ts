import type { OtherApps } from './types';

/** The browser hands an `sms:` or `tel:` link to another app, and keeps this page. */
async function follow(link: string): Promise<void> {
  window.location.assign(link);
}

export const otherApps: OtherApps = {
  prepare(channel) {
    if (channel === 'sms') return { open: follow, abandon: () => undefined };
    const tab = window.open('', '_blank');
    if (!tab) return null;
    tab.opener = null;
    return { open: async (link) => tab.location.replace(link), abandon: () => tab.close() };
  },
  call: (phone) => follow(`tel:${phone}`),
};
