import type { AddressBar } from './types';

export const addressBar: AddressBar = {
  origin: window.location.origin,
  clear: () => window.history.replaceState(null, '', '/'),
};
