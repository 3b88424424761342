import { sweepJob } from '../auth/sweep';
import { deletionJob } from '../institutes/deletion';
import { nightlyJob } from '../ledger/nightly';
import type { Job } from './runner';

/** In the order they run when several are due at once: dues come before their reminders. */
export const JOBS: Job[] = [nightlyJob, deletionJob, sweepJob];
