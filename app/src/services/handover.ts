import type { Channel } from '@fees/core/api/institutes';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { otherApps } from '../platform/otherApps';
import { showToast } from './toast';

export interface OutgoingText {
  toPhone: string;
  body: string;
}

function messageLink(channel: Channel, { toPhone, body }: OutgoingText): string {
  const text = encodeURIComponent(body);
  if (channel === 'whatsapp') return `https://wa.me/${toPhone.replace(/\D/g, '')}?text=${text}`;
  const isApple = Platform.select({
    ios: true,
    web: /iPhone|iPad|Macintosh/.test(globalThis.navigator?.userAgent),
  });
  return `sms:${toPhone}${isApple ? '&' : '?'}body=${text}`;
}

/**
 * Opens the user's own WhatsApp or SMS app with the text that `write` gives, and says whether it
 * did. Call it straight from the tap.
 */
export async function openMessage(
  channel: Channel,
  write: () => Promise<OutgoingText | null>,
): Promise<boolean> {
  const handover = otherApps.prepare(channel);
  if (!handover) {
    showToast(i18n.t('reminders.ready.blocked'), 'danger');
    return false;
  }
  const text = await write().catch((error: unknown) => {
    handover.abandon();
    throw error;
  });
  if (!text) {
    handover.abandon();
    return false;
  }
  return handover.open(messageLink(channel, text)).then(
    () => true,
    () => {
      const name = i18n.t(`reminders.channels.${channel}`);
      showToast(i18n.t('reminders.ready.notOpened', { channel: name }), 'danger');
      return false;
    },
  );
}
