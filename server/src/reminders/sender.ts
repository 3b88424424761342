import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import { compact, groupBy, zip } from 'lodash-es';
import { MINUTE_MS, addMs, type Instant } from '@fees/core/calendar';
import { changeInstitute } from '../institutes/change';
import type { Job } from '../jobs/runner';
import type { Services } from '../services';
import { claimTexts, type Outgoing } from './claim';
import { recordResult } from './delivery';
import { hasStatus } from './queries';

/** Longer than any gateway call, so a text still `sending` by then lost its server. */
const ABANDONED_AFTER_MS = 3 * MINUTE_MS;
const ABANDONED = 'The server stopped while sending, so it is not known whether this went.';
const AFTER_FAILURE_MS = 5 * MINUTE_MS;
/** How long one reading of the queue is worked from, so that newcomers get their turn. */
const QUEUE_FRESH_MS = 2000;
const IS_SENDING = sql<SqlBool>`"texts"."status" = 'sending'`;

/** All that is due for one phone. */
interface Turn {
  key: string;
  instituteId: string;
  dueIds: string[];
}

/** Institutes alternate, so that a large or slow one keeps no other waiting. */
async function readTurns({ db, clock }: Services): Promise<Turn[]> {
  const rows = await db
    .selectFrom('reminders')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .innerJoin('institutes', 'institutes.id', 'reminders.instituteId')
    .select(['reminders.instituteId', 'reminders.dueId', 'students.payerPhone'])
    .where(hasStatus('queued'))
    .where('reminders.sendAt', '<=', clock.now())
    // After an outage the night comes first, or a text would leave out a late fee.
    .where('institutes.nextNightAt', '>', clock.now())
    .orderBy('reminders.sendAt')
    .execute();
  const turnsByInstitute = Object.entries(groupBy(rows, 'instituteId')).map(([instituteId, own]) =>
    Object.entries(groupBy(own, (row) => `${instituteId} ${row.payerPhone}`)).map(
      ([key, ofPhone]): Turn => ({ key, instituteId, dueIds: ofPhone.map(({ dueId }) => dueId) }),
    ),
  );
  return compact(zip(...turnsByInstitute).flat());
}

async function send(services: Services, instituteId: string, text: Outgoing): Promise<void> {
  const { textId, channel, toPhone, body, templateId, variables } = text;
  const result = await services.gateway.send(channel, toPhone, body, {
    messageId: textId,
    templateId,
    variables,
  });
  await recordResult(services, { id: textId, instituteId }, result);
}

async function takeTurn(services: Services, { instituteId, dueIds }: Turn): Promise<void> {
  const { db, clock, log } = services;
  await yieldToRequests();
  try {
    const texts = await changeInstitute(services, instituteId, null, (change) =>
      claimTexts(change, dueIds),
    );
    await Promise.all(texts.map((text) => send(services, instituteId, text)));
  } catch (error) {
    log.error(
      { err: error, instituteId },
      'A reminder could not be handled, and will be tried again.',
    );
    await db
      .updateTable('reminders')
      .set({ sendAt: addMs(clock.now(), AFTER_FAILURE_MS) })
      .where('dueId', 'in', dueIds)
      .where(hasStatus('queued'))
      .where('sendAt', '<=', clock.now())
      .execute();
  }
}

async function sendAllDue(services: Services, signal: AbortSignal): Promise<void> {
  const underWay = new Map<string, Promise<unknown>>();
  const faults: unknown[] = [];
  const mayGoOn = (): boolean => !signal.aborted && faults.length === 0;
  try {
    while (mayGoOn()) {
      const turns = (await readTurns(services)).filter(({ key }) => !underWay.has(key));
      if (turns.length === 0 && underWay.size === 0) break;
      const staleAt = performance.now() + QUEUE_FRESH_MS;
      if (turns.length === 0)
        await Promise.race([
          Promise.all(underWay.values()),
          sleep(QUEUE_FRESH_MS, null, { ref: false }),
        ]);
      for (const turn of turns) {
        while (underWay.size >= services.gateway.concurrency) await Promise.race(underWay.values());
        if (!mayGoOn() || performance.now() > staleAt) break;
        const done = takeTurn(services, turn).catch((fault: unknown) => faults.push(fault));
        underWay.set(
          turn.key,
          done.finally(() => underWay.delete(turn.key)),
        );
      }
    }
  } finally {
    await Promise.all(underWay.values());
  }
  if (faults.length > 0) throw faults[0];
}

async function failAbandoned(services: Services): Promise<void> {
  const { db, clock } = services;
  const cutOff = addMs(clock.now(), -ABANDONED_AFTER_MS);
  const texts = await db
    .selectFrom('texts')
    .select(['id', 'instituteId'])
    .where(IS_SENDING)
    .where('at', '<=', cutOff)
    .execute();
  for (const text of texts)
    await recordResult(services, text, { error: ABANDONED, outcomeUnknown: true });
}

export const senderJob: Job = {
  name: 'sender',

  async nextAt({ db }) {
    const queued = await db
      .selectFrom('reminders')
      .select('sendAt')
      .where(hasStatus('queued'))
      .orderBy('sendAt')
      .limit(1)
      .executeTakeFirst();
    const sending = await db
      .selectFrom('texts')
      .select('at')
      .where(IS_SENDING)
      .orderBy('at')
      .limit(1)
      .executeTakeFirst();
    const times: Instant[] = compact([
      queued?.sendAt,
      sending && addMs(sending.at, ABANDONED_AFTER_MS),
    ]);
    return times.sort()[0] ?? null;
  },

  async run(services, signal) {
    await failAbandoned(services);
    await sendAllDue(services, signal);
  },
};
