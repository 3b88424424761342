import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { openPostgres, openSqlite } from '../db/connect';
import { migrate } from '../db/migrate';
import { demoRoutes } from '../demo/routes';
import { DemoWorld } from '../demo/world';
import { ROUTES } from '../routes';
import { Client, Member } from './client';

/** An instant from a wall-clock time in India, such as `2027-03-05 23:59`. */
export const ist = (time) => new Date(`${time.replace(' ', 'T')}:00+05:30`).toISOString();

export const START = ist('2027-03-01 08:00');

/** A migrated, empty database of the kind that this test project runs on. */
export async function openTestDatabase() {
  const url = process.env.TEST_DATABASE_URL;
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const db = url
    ? openPostgres(`${url}?options=-c%20search_path%3D${schema}`, console.error)
    : openSqlite(':memory:');
  if (url) await sql`create schema ${sql.id(schema)}`.execute(db);
  await migrate(db);
  return db;
}

export class TestServer {
  world: DemoWorld;
  app;

  get db() {
    return this.world.services.db;
  }
  get services() {
    return this.world.services;
  }
  get gateway() {
    return this.world.gateway;
  }
  get stranger() {
    return new Client(this.app);
  }

  async start(env = {}) {
    this.world = new DemoWorld(await openTestDatabase(), readConfig(env), pino({ level: 'error' }));
    this.app = await buildApp(this.services, [...ROUTES, ...demoRoutes(this.world)]);
    return this;
  }

  async stop() {
    await this.app.close();
    await this.db.destroy();
  }

  /** Empties everything, and holds the clock at a time in India. */
  reset(time) {
    return this.world.reset(ist(time));
  }

  /** Moves the clock to a time in India, running the jobs on the way. */
  moveTo(time, { outage = false } = {}) {
    return this.world.moveTo(ist(time), outage);
  }

  async signIn(phone) {
    await this.stranger.post('/api/auth/code', { phone });
    const { token } = await this.stranger.post('/api/auth/verify', { phone, code: '123456' });
    return new Client(this.app, token);
  }

  private people = 0;
  private newPhone() {
    return `+9190000${String(++this.people).padStart(5, '0')}`;
  }

  /** A new user with a new institute. */
  async owner(settings = {}) {
    const user = await this.signIn(this.newPhone());
    const { id } = await user.post('/api/institutes', {
      name: 'Sample Classes',
      currency: 'INR',
      senderName: 'Sample Classes',
      timeZone: 'Asia/Kolkata',
      ...settings,
    });
    return new Member(this, user.token, id);
  }

  async staff(owner, permissions, status = 'active') {
    const phone = this.newPhone();
    const user = await this.signIn(phone);
    const me = await user.get('/api/me');
    const place = {
      id: randomUUID(),
      instituteId: owner.instituteId,
      userId: me.user.id,
      inviteContact: phone,
    };
    await this.db
      .insertInto('memberships')
      .values({
        ...place,
        role: 'staff',
        permissions: JSON.stringify(permissions),
        status,
        createdAt: START,
      })
      .execute();
    return new Member(this, user.token, owner.instituteId);
  }
}

/** One server for a test file, emptied before each test, at 08:00 on 1 March 2027 in India. */
export function useTestServer(env = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(env).then(() => undefined));
  beforeEach(() => server.world.reset(START));
  afterAll(() => server.stop());
  return server;
}
