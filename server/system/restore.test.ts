import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { booksOf, smallInstitute } from './support/books';
import { eventually, refusal, Site } from './support/site';

async function backedUp() {
  const site = new Site();
  const server = await site.serve();
  const { owner, students } = await smallInstitute(server.url);
  return { site, server, owner, students, backup: await site.command('backup') };
}

test("a running server's backup, restored elsewhere, leaves every total the same", async () => {
  const { owner, backup } = await backedUp();
  const elsewhere = new Site();
  await elsewhere.command('restore', backup);
  const restored = owner.at((await elsewhere.serve()).url);
  expect(await booksOf(restored)).toEqual(await booksOf(owner));
  expect(await elsewhere.command('verify')).toBe('Ledgers checked: 4. Differences: 0.');
});

test('the server backs up by itself each night', async () => {
  const site = new Site();
  await site.serve();
  const nights = () =>
    readdirSync(join(site.dataDir, 'backups')).flatMap(
      (name) => /^fees-(.{13}).*sqlite$/.exec(name)?.[1] ?? [],
    );
  await eventually(nights).toEqual(['2027-03-01T02']);
  await site.setClock('2027-03-02 02:30');
  await eventually(nights).toEqual(['2027-03-01T02', '2027-03-01T21']);
});

test('restore changes nothing unasked, under a running server, or from a bad file', async () => {
  const { site, server, owner, students, backup } = await backedUp();
  await owner.pay(students[0].id, 100, '2027-03-01');
  const books = await booksOf(owner);
  expect(await site.run(['restore', backup])).toEqual(refusal('add --overwrite'));
  expect(await site.run(['restore', backup, '--overwrite'])).toEqual(refusal('Stop it first'));
  await server.stop();

  const whole = readFileSync(backup);
  for (const bytes of ['', 'name,amount', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(join(site.folder, 'bad'), bytes);
    expect(await site.run(['restore', 'bad', '--overwrite'])).toEqual(
      refusal('not a sound backup'),
    );
  }
  expect(await booksOf(owner.at((await site.serve()).url))).toEqual(books);
});

test('restore keeps what it replaces, repeats no receipt number and no past reminder', async () => {
  const { site, server, owner, students, backup } = await backedUp();
  const lost = await owner.pay(students[0].id, 100, '2027-03-01');
  await server.stop('SIGKILL');
  await site.setClock('2027-03-02 10:00');

  const kept = /kept as (.*)\.$/.exec(await site.command('restore', backup, '--overwrite'))[1];
  const restored = owner.at((await site.serve()).url);
  const reminders = await restored.list(`/reminders`);
  const statusesOn = (day) =>
    reminders
      .filter(({ scheduledFor }) => scheduledFor.startsWith(day))
      .map(({ status }) => status);
  expect(new Set(statusesOn('2027-03-02'))).toEqual(new Set(['cancelled']));
  expect(statusesOn('2027-04-02')).toEqual(['queued', 'queued', 'queued']);
  const next = await restored.pay(students[0].id, 100, '2027-03-01');
  expect([lost.receiptNumber, next.receiptNumber]).toEqual(['4', expect.stringMatching(/^\w+-1$/)]);

  const undone = new Site();
  await undone.command('restore', kept);
  const payments = await owner.at((await undone.serve()).url).list('/payments?month=2027-03');
  expect(payments.map(({ id }) => id)).toContain(lost.id);
});

test('a damaged database can be replaced by its backup', async () => {
  const { site, server, owner, backup } = await backedUp();
  const books = await booksOf(owner);
  await server.stop();
  writeFileSync(join(site.dataDir, 'fees.sqlite'), 'scrambled'.repeat(1000));
  await site.command('restore', backup, '--overwrite');
  expect(await booksOf(owner.at((await site.serve()).url))).toEqual(books);
});

test('a command pointed at the wrong folder makes no database there', async () => {
  const site = new Site();
  for (const name of ['backup', 'verify']) {
    expect(await site.run([name])).toEqual(refusal('Check DATA_DIR'));
  }
  expect(existsSync(site.dataDir)).toBe(false);
});
