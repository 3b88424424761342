export const STORAGE_KEYS = {
  token: 'fees.token',
  server: 'fees.server',
  institute: 'fees.institute',
  clockSkew: 'fees.clockSkew',
  cache: 'fees.cache',
  outbox: 'fees.outbox',
  alertsShownUntil: 'fees.alertsShownUntil',
} as const;
