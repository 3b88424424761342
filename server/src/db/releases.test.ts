import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { DemoWorld } from '../demo/world';
import { openDatabase } from '../operator/database';
import { sqliteFile } from '../operator/files';
import { verifyLedgers } from '../operator/verify';
import { ROUTES } from '../routes';
import { Client, Member, rupees } from '../testing/client';
import { ist } from '../testing/server';

const RELEASES = join(import.meta.dirname, 'releases');

/** The given release's database as this release opens it, or else a new one. */
async function open(release?: string) {
  const config = readConfig({ DATA_DIR: mkdtempSync(join(tmpdir(), 'fees-release-')) });
  if (release) copyFileSync(join(RELEASES, release), sqliteFile(config));
  const log = pino({ level: 'error' });
  const world = new DemoWorld(await openDatabase(config, log), config, log);
  world.clock.hold(ist('2027-03-20 12:00'));
  onTestFinished(async () => {
    await world.services.db.destroy();
    rmSync(config.DATA_DIR, { recursive: true });
  });
  return world;
}

async function schemaOf({ services }) {
  return (await sql`select name, sql from sqlite_master order by name`.execute(services.db)).rows;
}

test('this release has its database: npm run release-database', () => {
  expect(readdirSync(RELEASES)).toContain(`${version}.sqlite`);
});

describe.each(readdirSync(RELEASES))('the database of %s', (release) => {
  test('ends with the schema of a new one, so no released migration was edited', async () => {
    expect(await schemaOf(await open(release))).toEqual(await schemaOf(await open()));
  });

  test('keeps its sign-in and its totals, and goes on billing', async () => {
    const world = await open(release);
    const app = await buildApp(world.services, ROUTES);
    const account = { email: 'sample@example.com', password: 'a long sample password' };
    const { token } = await new Client(app).post('/api/auth/password', account);
    const { memberships } = await new Client(app, token).get('/api/me');
    const owner = new Member({ app, world }, token, memberships[0].instituteId);

    expect(await verifyLedgers(world.services)).toEqual({ students: 4, differences: [] });
    expect(await owner.get('/dashboard?month=2027-03')).toMatchObject({
      collected: rupees(1000.5 + 5000 + 12_000),
      refunded: rupees(500),
      pending: rupees(350),
      overdue: rupees(499.5 + 100),
      next7Days: rupees(350),
    });

    await world.moveTo(ist('2027-04-04 12:00'));
    expect(await owner.get('/dashboard?month=2027-04')).toMatchObject({
      collected: 0,
      pending: rupees(1500 + 1500 + 16_000),
      overdue: rupees(599.5 + 350),
    });
    expect(await verifyLedgers(world.services)).toEqual({ students: 4, differences: [] });
  });
});
