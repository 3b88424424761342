export const REQUEST_TIMEOUT_MS = 20_000;
/** How often a server that cannot be reached is tried again. */
export const OFFLINE_RECHECK_MS = 5_000;
/** How long a form waits for the server before its change is left to sync by itself. */
export const SAVE_PATIENCE_MS = 6_000;
export const OUTBOX_RETRY_MS = 15_000;
