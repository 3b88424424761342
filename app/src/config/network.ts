export const REQUEST_TIMEOUT_MS = 20_000;
/** How often a server that cannot be reached is tried again. */
export const OFFLINE_RECHECK_MS = 5_000;
