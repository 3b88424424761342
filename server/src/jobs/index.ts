import { digestJob } from '../alerts/digest';
import { sweepJob } from '../auth/sweep';
import { deletionJob } from '../institutes/deletion';
import { nightlyJob } from '../ledger/nightly';
import { senderJob } from '../reminders/sender';
import type { Job } from './runner';

/** In the order they run when several are due at once: dues come before their reminders. */
export const JOBS: Job[] = [nightlyJob, deletionJob, senderJob, digestJob, sweepJob];
