import { setTimeout as sleep } from 'node:timers/promises';
import { countBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { ApiClient, createOwner } from '../../scripts/api-client';
import { addStudents, phoneOf } from './support/books';
import { Cashier } from './support/cashier';
import { addProvider } from './support/provider';
import { durableCluster, eventually, Site } from './support/site';

const STUDENTS = 120;

test('three servers raise each due once, send each text once, and outlive a database restart', async () => {
  const cluster = await durableCluster();
  const site = new Site({ DATABASE_URL: cluster.url, REQUESTS_PER_MINUTE: '1000000' });
  const provider = await addProvider(site, 200);
  // Started together, so that they also race to create the tables.
  const servers = await Promise.all([site.serve(), site.serve(), site.serve()]);
  const owner = await createOwner(servers[0].url, { planTier: 'pro', reminderChannel: 'sms' });
  const everywhere = servers.map(({ url }) => owner.at(url));
  const plan = await owner.addPlan({ amount: 10_000_000, followUpOffsets: [] });
  const students = await addStudents(owner, plan.id, STUDENTS);
  const cashier = new Cashier(students);
  const sent = async () => countBy(await owner.list('/reminders'), 'status').sent;
  const timesEach = (times) =>
    Object.fromEntries(students.map((_, index) => [phoneOf(index), times]));

  await cashier.payDuring(everywhere, async () => {
    await site.setClock('2027-03-02 09:00');
    await eventually(sent).toBe(STUDENTS);
  });
  expect(countBy(provider.texts, 'to')).toEqual(timesEach(1));

  // The database crashes under payments, as the night's work begins.
  await cashier.payDuring(everywhere, async () => {
    await site.setClock('2027-04-02 00:00');
    await sleep(500);
    await cluster.restart('immediate');
    await site.setClock('2027-04-02 09:00');
    await eventually(sent).toBe(2 * STUDENTS);
  });
  expect(countBy(provider.texts, 'to')).toEqual(timesEach(2));

  await cashier.expectEachPaymentOnce(owner);
  for (const [index, { id }] of students.entries()) {
    const read = () => everywhere[index % 3].list(`/students/${id}/dues`);
    await eventually(async () =>
      (await read()).map((due) => `${due.dueDate} ${due.lateFeeApplied}`).sort(),
    ).toEqual(['2027-03-05 10000', '2027-04-05 0', '2027-05-05 0']);
  }
  await site.command('verify');
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0, 0]);
});

test('servers share their sign-in limits', async () => {
  const site = new Site({ DATABASE_URL: (await durableCluster()).url });
  const servers = await Promise.all([site.serve(), site.serve()]);
  const answers = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      new ApiClient(servers[index % 2].url).fetch('POST', '/api/auth/code', { phone: phoneOf(1) }),
    ),
  );
  expect(countBy(answers, 'status')).toEqual({ 204: 5, 429: 3 });
});
