import { setTimeout as sleep } from 'node:timers/promises';
import { countBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { createOwner } from '../../scripts/api-client';
import { addStudents, phoneOf } from './support/books';
import { Cashier } from './support/cashier';
import { addProvider } from './support/provider';
import { eventually, Site } from './support/site';

const ROUNDS = 30;
const TEXTS_A_ROUND = 12;

const dayOf = (round: number) => new Date(Date.UTC(2027, 2, 2 + round)).toISOString().slice(0, 10);

test('30 rounds of kill -9 lose no acknowledged payment and send no text twice', async () => {
  const site = new Site({ REQUESTS_PER_MINUTE: '1000000' });
  const provider = await addProvider(site, 30);
  let server = await site.serve();
  const owner = await createOwner(server.url, { planTier: 'pro', reminderChannel: 'sms' });
  // Each round is a day, on which a group of its own gets its only reminder.
  const students = [];
  for (let round = 0; round < ROUNDS; round++) {
    const plan = await owner.addPlan({
      name: `Course ${round}`,
      frequency: 'one_time',
      amount: 10_000_000,
      dueDay: 2,
      reminderOffsets: round === 0 ? [0] : [],
      followUpOffsets: round === 0 ? [] : [round],
    });
    students.push(...(await addStudents(owner, plan.id, TEXTS_A_ROUND, students.length)));
  }
  const cashier = new Cashier(students);

  for (let round = 0; round < ROUNDS; round++) {
    await cashier.payDuring(Array(3).fill(owner.at(server.url)), async () => {
      // The kill moves through the send: while texts leave, while answers come, and after.
      const wanted = phoneOf(round * TEXTS_A_ROUND + ((round * 5) % TEXTS_A_ROUND));
      const sending = provider.nextTextTo(wanted);
      await site.setClock(`${dayOf(round)} 09:00`);
      await sending;
      await sleep((round % 5) * 15);
      await server.stop('SIGKILL');
    });
    server = await site.serve();
  }

  const survivor = owner.at(server.url);
  await site.setClock(`${dayOf(ROUNDS)} 12:00`);
  const statuses = async () =>
    Object.keys(countBy(await survivor.list('/reminders'), 'status')).sort();
  await eventually(statuses).toEqual(['failed', 'sent']);
  await cashier.expectEachPaymentOnce(survivor);
  expect(cashier.acknowledged.size).toBeGreaterThan(ROUNDS);
  await site.command('verify');

  const received = countBy(provider.texts, 'to');
  expect(Object.entries(received).filter(([, times]) => times > 1)).toEqual([]);
  const phones = new Map(students.map(({ id, payerPhone }) => [id, payerPhone]));
  const reminders = await survivor.list('/reminders');
  expect(reminders).toHaveLength(students.length);
  const calledSent = reminders.filter(({ status }) => status === 'sent');
  expect(calledSent.filter(({ studentId }) => !received[phones.get(studentId)])).toEqual([]);
});
