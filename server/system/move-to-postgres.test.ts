import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { findPostgres } from '../../scripts/programs';
import { booksOf, smallInstitute } from './support/books';
import { durableCluster, eventually, Site } from './support/site';

async function asAdministrator(url, ...statements) {
  const client = await new pg.Client(url).connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

test('moving from SQLite leaves every total the same, and happens once', async () => {
  const { url: DATABASE_URL } = await durableCluster();
  const site = new Site();
  const old = await site.serve();
  const { owner, students } = await smallInstitute(old.url);
  await site.setClock('2027-03-10 12:00');
  await eventually(() => owner.get('/dashboard')).toMatchObject({ overdue: 219_950 });
  const books = await booksOf(owner);
  const move = async () => (await site.run(['move-to-postgres'], { DATABASE_URL })).output;
  expect(await move()).toContain('Stop it first');
  await old.stop();

  expect(await move()).toMatch(/^Copied \d+ rows/);
  expect(await move()).toContain('already holds accounts');
  const moved = owner.at((await site.serve({ DATABASE_URL })).url);
  expect(await booksOf(moved)).toEqual(books);
  expect(await moved.pay(students[0].id, 100, '2027-03-10')).toMatchObject({ receiptNumber: '4' });
  expect(await site.run(['verify'], { DATABASE_URL })).toMatchObject({ status: 0 });
});

test('pg_dump, pg_restore and after-restore bring back every total', async () => {
  const { url } = await durableCluster();
  const site = new Site({ DATABASE_URL: url });
  const { owner, students } = await smallInstitute((await site.serve()).url);
  const dump = join(site.folder, 'fees.dump');
  const copy = new Site({ DATABASE_URL: url.replace(/postgres$/, 'copy') });

  execFileSync(findPostgres('pg_dump'), ['--format=custom', `--file=${dump}`, url]);
  await asAdministrator(url, 'create database copy');
  execFileSync(findPostgres('pg_restore'), ['--no-owner', '-d', copy.env.DATABASE_URL, dump]);
  await copy.command('after-restore');

  const restored = owner.at((await copy.serve()).url);
  expect(await booksOf(restored)).toEqual(await booksOf(owner));
  expect((await restored.pay(students[0].id, 100, '2027-03-01')).receiptNumber).toMatch(/^\w+-1$/);
});

test('a PostgreSQL that is read-only, then down, gives a clear error each time', async () => {
  const cluster = await durableCluster();
  const site = new Site({ DATABASE_URL: cluster.url });
  const { owner, students } = await smallInstitute((await site.serve()).url);
  const payment = { studentId: students[0].id, amount: 100, paidOn: '2027-03-01', method: 'cash' };
  const outcome = async () => {
    const answer = await owner.fetch('PUT', '/payments/queued', payment);
    return answer.ok ? 'saved' : `${answer.status} ${(await answer.json()).error.code}`;
  };

  await asAdministrator(cluster.url, 'alter system set default_transaction_read_only = on');
  await cluster.restart();
  await eventually(outcome).toBe('503 database_read_only');
  expect(await owner.get('/dashboard')).toMatchObject({ collected: 750_050 });

  await asAdministrator(cluster.url, 'alter system reset default_transaction_read_only');
  await cluster.stop();
  expect(await outcome()).toBe('503 database_unavailable');
  await cluster.start();
  await eventually(outcome).toBe('saved');
  expect(await owner.get('/dashboard')).toMatchObject({ collected: 750_150 });
});
