import type { AddressBar } from './types';

export const addressBar: AddressBar = { origin: null, clear: () => undefined };
