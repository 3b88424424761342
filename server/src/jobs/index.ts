import { nightlyJob } from '../ledger/nightly';
import type { Job } from './runner';

/** In the order they run when several are due at once: dues come before their reminders. */
export const JOBS: Job[] = [nightlyJob];
