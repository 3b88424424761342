import { MINUTE_MS } from '@fees/core/calendar';
import type { Sharing } from './types';

export const share: Sharing = {
  async text(message) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(message);
      return 'copied';
    }
    await navigator.share({ text: message }).catch((error: Error) => {
      // Closing the share sheet is no failure.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
  async file({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
  // expo-print would print the app's own page.
  async pdf(html) {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.srcdoc = html;
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
};
