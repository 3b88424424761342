import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export const REPORTS_PATH = '/api/delivery-reports';

export const signMessage = (secret: string, messageId: string): string =>
  createHmac('sha256', secret).update(messageId).digest('hex').slice(0, 32);

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const isSameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(digest(given), digest(expected));
