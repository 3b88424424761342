import { groupBy, sumBy } from 'lodash-es';
import { expect, it, vi } from 'vitest';
import { addDays } from '@fees/core/calendar';
import { dayAt, hourAt } from '@fees/core/zone';
import { sampleFamily, seededRandom } from '../demo/people';
import { rupees } from '../testing/client';
import { ist, useTestServer } from '../testing/server';

const server = useTestServer();
const ZONE = 'Asia/Kolkata';
const OFFSETS = [-3, 0, 3, 10];
// PostgreSQL's round trips make the full year slow, and it runs the same code.
const [STUDENTS, DAYS] = process.env.TEST_DATABASE_URL ? [30, 75] : [200, 365];

it('over a year of payments, outages and gateway errors, sends each reminder rightly', async () => {
  const random = seededRandom(2027);
  const { db } = server;
  const owner = await server.owner({ planTier: 'pro' });
  const plans = [];
  for (const dueDay of [5, 12, 28])
    plans.push(await owner.addPlan({ dueDay, reminderOffsets: [3, 0], followUpOffsets: [3, 10] }));
  for (let index = 0; index < STUDENTS; index++) {
    await owner.addStudent({
      ...sampleFamily(random, index % (STUDENTS * 0.9)),
      feePlanId: plans[index % 3].id,
    });
  }

  // The gateway checks each text against the ledger at the moment that it is handed over.
  const faults = [];
  const mayHaveGone = new Set();
  const tried = new Map();
  let lastFailure = '';
  vi.spyOn(server.gateway, 'send').mockImplementation(
    async (_channel, toPhone, body, { messageId }) => {
      const now = server.world.clock.now();
      const rows = await db
        .selectFrom('reminders')
        .selectAll()
        .where('textId', '=', messageId)
        .execute();
      const dues = await db
        .selectFrom('dues')
        .selectAll()
        .where(
          'studentId',
          'in',
          rows.map((row) => row.studentId),
        )
        .execute();
      const isMentioned = (due) => rows.some((row) => row.dueId === due.id);
      const quoted = sumBy(
        dues.filter((due) => isMentioned(due) || due.payBy < dayAt(now, ZONE)),
        'unsettled',
      );
      if (dues.some((due) => isMentioned(due) && due.unsettled === 0))
        faults.push(`settled: ${body}`);
      if (rupees(Number(/₹([\d,.]+)/.exec(body)[1].replaceAll(',', ''))) !== quoted)
        faults.push(`wrong amount: ${body}`);
      if (rows.some((row) => mayHaveGone.has(row.id))) faults.push(`twice: ${body}`);
      if (
        rows.some((row) => row.attempts === 1) &&
        (hourAt(now, ZONE) < 9 || hourAt(now, ZONE) >= 21)
      )
        faults.push(`out of hours at ${now}`);
      if (tried.get(toPhone) === now) faults.push(`two texts at once to ${toPhone}`);
      tried.set(toPhone, now);
      for (const row of rows) tried.set(row.dueId, now);

      const luck = seededRandom(Date.parse(now) + Number(toPhone))();
      if (luck < 0.1 || dayAt(now, ZONE) === lastFailure) return { error: 'Refused.' };
      for (const row of rows) mayHaveGone.add(row.id);
      return luck < 0.12
        ? { error: 'No answer.', outcomeUnknown: true }
        : { providerId: messageId };
    },
  );

  for (let day = '2027-03-01'; day < addDays('2027-03-01', DAYS); day = addDays(day, 1)) {
    if (random() < 0.04) {
      day = addDays(day, 1 + Math.floor(random() * 4));
      await server.moveTo(`${day} ${random() < 0.5 ? '06:00' : '22:30'}`, { outage: true });
      continue;
    }
    if (random() < 0.03) lastFailure = day;
    await server.moveTo(`${day} ${['08:30', '09:03', '15:00'][Math.floor(random() * 3)]}`);
    const open = await db
      .selectFrom('dues')
      .innerJoin('students', 'students.id', 'dues.studentId')
      .select(['studentId', 'unsettled', 'dues.id', 'payBy'])
      .where('unsettled', '>', 0)
      .where('payBy', '<=', addDays(day, 6))
      .orderBy('students.id')
      .execute();
    const payers = Object.entries(groupBy(open, 'studentId')).filter(() => random() < 0.13);
    for (const [id, dues] of payers)
      await owner.pay({ id }, random() < 0.15 ? 400 : sumBy(dues, 'unsettled') / 100);

    // By the end of a day without an outage, an unpaid due's latest reminder must have been tried.
    await server.moveTo(`${day} 23:00`);
    for (const due of open.filter(({ studentId }) => !payers.some(([id]) => id === studentId))) {
      const latest = OFFSETS.map((offset) => addDays(due.payBy, offset)).findLast(
        (on) => on <= day,
      );
      if (latest && !(tried.get(due.id) >= ist(`${latest} 09:00`)))
        faults.push(`missing on ${day}: ${due.id}`);
    }
  }
  expect(faults).toEqual([]);
  expect(mayHaveGone.size).toBeGreaterThan(STUDENTS * (DAYS / 31));
  vi.restoreAllMocks();
}, 900_000);
