import { once } from 'lodash-es';
import type { Logger } from 'pino';
import { storeAlerts } from './alerts/notify';
import { buildApp } from './app';
import { systemClock } from './clock';
import type { Config } from './config';
import { connectGateway } from './gateways/connect';
import type { Route } from './http/route';
import { JOBS } from './jobs';
import { startJobs, type Job } from './jobs/runner';
import { backupJob } from './operator/backups';
import { openDatabase } from './operator/database';
import { ROUTES } from './routes';
import type { Services } from './services';

const IDLE_CHECK_MS = 100;
const SLOW_CLIENT_GRACE_MS = 20_000;

export async function listen(services: Services, routes: Route[], jobs: Job[]): Promise<void> {
  const { config, db, log } = services;
  const app = await buildApp(services, routes);
  await app.listen({ host: config.HOST, port: config.PORT }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}.`, { cause });
  });
  const stopJobs = startJobs(services, jobs);

  // Only once, because under npm a Ctrl-C arrives twice.
  const stop = once(async () => {
    log.info('Stopping, once what is under way is finished.');
    // A connection that was busy when closing began would otherwise be kept alive after its answer.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    setTimeout(() => app.server.closeAllConnections(), SLOW_CLIENT_GRACE_MS).unref();
    await Promise.all([app.close(), stopJobs()]);
    await db.destroy();
    log.info('Stopped.');
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

export async function realServices(config: Config, log: Logger): Promise<Services> {
  const senders = connectGateway(config, log);
  const db = await openDatabase(config, log);
  return {
    db,
    config,
    log,
    clock: systemClock,
    ...senders,
    notify: storeAlerts(db, systemClock),
    demo: false,
  };
}

export async function serve(config: Config, log: Logger): Promise<void> {
  const backups = config.NIGHTLY_BACKUPS && !config.DATABASE_URL ? [backupJob()] : [];
  await listen(await realServices(config, log), ROUTES, [...JOBS, ...backups]);
}
