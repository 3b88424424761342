import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import { chunk, compact, groupBy, map, zip } from 'lodash-es';
import { MINUTE_MS, addMs, type Instant } from '@fees/core/calendar';
import { changeInstitute } from '../institutes/change';
import type { Job } from '../jobs/runner';
import type { Services } from '../services';
import { isAutomatic } from './audience';
import { claimTexts, type Outgoing } from './claim';
import { recordResult } from './delivery';
import { hasStatus } from './queries';

/** Longer than any gateway call, so a text still `sending` by then lost its server. */
const ABANDONED_AFTER_MS = 3 * MINUTE_MS;
const ABANDONED = 'The server stopped while sending, so it is not known whether this went.';
const AFTER_FAILURE_MS = 5 * MINUTE_MS;
/** How long one reading of the queue is worked from, so that newcomers get their turn. */
const QUEUE_FRESH_MS = 2000;
/** Of those written to by hand, which wait for no gateway. */
const PHONES_AT_ONCE = 50;
const IS_SENDING = sql<SqlBool>`"texts"."status" = 'sending'`;

/** All that is due for one phone, or for all the phones that the owner writes to by hand. */
interface Turn {
  key: string;
  instituteId: string;
  dueIdsByPhone: string[][];
}

/** Institutes alternate, so that a large or slow one keeps no other waiting. */
async function readTurns(services: Services): Promise<Turn[]> {
  const { db, clock } = services;
  const rows = await db
    .selectFrom('reminders')
    .innerJoin('students', 'students.id', 'reminders.studentId')
    .innerJoin('institutes', 'institutes.id', 'reminders.instituteId')
    .leftJoin('payers', (join) =>
      join
        .onRef('payers.instituteId', '=', 'students.instituteId')
        .onRef('payers.phone', '=', 'students.payerPhone'),
    )
    .select(['reminders.instituteId', 'reminders.dueId', 'students.payerPhone', 'gatewayApproved'])
    .select((eb) => eb.fn.coalesce('payers.channel', 'reminderChannel').as('channel'))
    .where(hasStatus('queued'))
    .where('reminders.sendAt', '<=', clock.now())
    // After an outage the night comes first, or a text would leave out a late fee.
    .where('institutes.nextNightAt', '>', clock.now())
    .orderBy('reminders.sendAt')
    .execute();
  const keyOf = (row: (typeof rows)[number]): string =>
    `${row.instituteId} ${isAutomatic({ services, institute: row }, row.channel) ? row.payerPhone : 'by hand'}`;
  const turnsByInstitute = Object.entries(groupBy(rows, 'instituteId')).map(([instituteId, own]) =>
    Object.entries(groupBy(own, keyOf)).map(([key, ofTurn]): Turn => {
      const ofPhones = Object.values(groupBy(ofTurn, (row) => `to ${row.payerPhone}`));
      return { key, instituteId, dueIdsByPhone: ofPhones.map((ofPhone) => map(ofPhone, 'dueId')) };
    }),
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

async function claimAndSend(
  services: Services,
  instituteId: string,
  dueIdsByPhone: string[][],
): Promise<void> {
  const { db, clock, log } = services;
  const dueIds = dueIdsByPhone.flat();
  await yieldToRequests();
  try {
    const texts = await changeInstitute(services, instituteId, null, (change) =>
      claimTexts(change, dueIds),
    );
    await Promise.all(texts.map((text) => send(services, instituteId, text)));
  } catch (error) {
    if (dueIdsByPhone.length > 1) {
      // One at a time, so that the phone at fault holds up no other.
      for (const ofPhone of dueIdsByPhone) await claimAndSend(services, instituteId, [ofPhone]);
      return;
    }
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

async function takeTurn(services: Services, turn: Turn, signal: AbortSignal): Promise<void> {
  for (const some of chunk(turn.dueIdsByPhone, PHONES_AT_ONCE)) {
    if (!signal.aborted) await claimAndSend(services, turn.instituteId, some);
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
        const done = takeTurn(services, turn, signal).catch((fault: unknown) => faults.push(fault));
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
