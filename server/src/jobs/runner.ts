import { setTimeout as sleep } from 'node:timers/promises';
import type { Instant } from '@fees/core/calendar';
import type { Services } from '../services';

/** A job keeps its times in the database and is safe to run twice, late, or on two servers. */
export interface Job {
  name: string;
  /** When it next has work, or null. After `run`, this must lie in the future. */
  nextAt(services: Services): Promise<Instant | null>;
  /** Does all that is due by now, or stops early once `signal` is aborted. */
  run(services: Services, signal: AbortSignal): Promise<void>;
}

const POLL_MS = 1000;
const AFTER_FAILURE_MS = 5000;
const NEVER_ABORTED = new AbortController().signal;

async function runIfDue(services: Services, job: Job, signal: AbortSignal): Promise<void> {
  const at = await job.nextAt(services);
  if (at !== null && at <= services.clock.now()) await job.run(services, signal);
}

/** Runs what is due now, in the order given. */
export async function runDueJobs(services: Services, jobs: readonly Job[]): Promise<void> {
  for (const job of jobs) await runIfDue(services, job, NEVER_ABORTED);
}

/** Keeps each job going by itself, so that a slow one holds up no other. Returns how to stop. */
export function startJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      let pause = POLL_MS;
      try {
        await runIfDue(services, job, signal);
      } catch (error) {
        services.log.error({ err: error, job: job.name }, 'A job failed, and will be tried again.');
        pause = AFTER_FAILURE_MS;
      }
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
