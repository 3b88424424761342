import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { buildApp } from './app';
import { consoleCodes } from './auth/codes';
import { systemClock } from './clock';
import type { Config } from './config';
import { openPostgres, openSqlite } from './db/connect';
import { migrate } from './db/migrate';
import { demoRoutes } from './demo/routes';
import { DemoWorld } from './demo/world';
import { noGateway } from './gateways/gateway';
import type { Route } from './http/route';
import { JOBS } from './jobs';
import { startJobs, type Job } from './jobs/runner';
import { ROUTES } from './routes';
import type { Services } from './services';

async function listen(services: Services, routes: Route[], jobs: Job[]): Promise<void> {
  const app = await buildApp(services, routes);
  await app.listen({ host: services.config.HOST, port: services.config.PORT });
  const stopJobs = startJobs(services, jobs);
  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), stopJobs()]);
    await services.db.destroy();
  };
  process.once('SIGTERM', () => void stop()).once('SIGINT', () => void stop());
}

export async function serve(config: Config): Promise<void> {
  const log = pino({ level: config.LOG_LEVEL });
  if (!config.DATABASE_URL) mkdirSync(config.DATA_DIR, { recursive: true });
  const db = config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, (error) =>
        log.error({ err: error }, 'A database connection was lost.'),
      )
    : openSqlite(join(config.DATA_DIR, 'fees.sqlite'));
  await migrate(db);
  await listen(
    { db, config, log, clock: systemClock, gateway: noGateway, codes: consoleCodes, demo: false },
    ROUTES,
    JOBS,
  );
}

export async function serveDemo(config: Config): Promise<void> {
  const db = openSqlite(':memory:');
  await migrate(db);
  const world = new DemoWorld(db, config, pino({ level: config.LOG_LEVEL }));
  await listen(world.services, [...ROUTES, ...demoRoutes(world)], world.jobs);
}
