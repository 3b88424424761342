import { sql, type SqlBool } from 'kysely';
import { CHANNELS } from '@fees/core/api/institutes';
import type { PageQuery } from '@fees/core/api/common';
import {
  ATTENTION_REASONS,
  type AttentionReason,
  type NeedsYouList,
  type ReminderSummary,
} from '@fees/core/api/reminders';
import { standingOf } from '@fees/core/ledger/status';
import { isAmong } from '../db/dialect';
import { slicePage } from '../db/paging';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import { Audience, isAutomatic } from './audience';
import { standingFailures } from './retry';
import { countReady } from './waiting';

const NOTHING_LEFT_TO_SEND = sql<SqlBool>`not exists (
  select 1 from "reminders"
  where "reminders"."dueId" = "dues"."id" and "reminders"."status" in ('queued', 'sending', 'ready'))`;

interface Attention {
  /** The students whom no message can move, the most pressing reason first. */
  cases: { studentId: string; reasons: AttentionReason[] }[];
  failures: { id: string; studentId: string; textId: string | null }[];
  heldStudents: number;
}

export async function findAttention(scope: Scope): Promise<Attention> {
  const { db, today } = scope;
  // Every query here has a full order, since the list is paged by position.
  const failures = await standingFailures(scope).orderBy('reminders.id').execute();
  const unusual = await scope
    .from('students')
    .select(['id', 'status', 'phoneValid', 'promisedOn', 'remindersHeld'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'archived'),
        eb('phoneValid', '=', 0),
        eb('remindersHeld', '=', 1),
        eb('promisedOn', 'is not', null),
      ]),
    )
    .orderBy('id')
    .execute();
  const active = unusual.filter(({ status }) => status === 'active');
  const promisers = active.filter(({ promisedOn }) => promisedOn !== null && promisedOn < today);
  const broken = await db
    .selectFrom('dues')
    .innerJoin('students', 'students.id', 'dues.studentId')
    .select('dues.studentId')
    .where(
      isAmong(
        db,
        'dues.studentId',
        promisers.map(({ id }) => id),
      ),
    )
    .where(IS_OPEN)
    .whereRef('dues.dueDate', '<=', 'students.promisedOn')
    .orderBy('dues.studentId')
    .execute();
  const unpaid = await scope
    .from('dues')
    .select('dues.studentId')
    .where(IS_OPEN)
    .where('payBy', '<', today)
    .where(NOTHING_LEFT_TO_SEND)
    .orderBy('payBy')
    .orderBy('dues.studentId')
    .execute();

  const archived = new Set(
    unusual.filter(({ status }) => status === 'archived').map(({ id }) => id),
  );
  const leftAlone = new Set(
    active
      .filter((row) => row.remindersHeld || (row.promisedOn ?? '') >= today)
      .map(({ id }) => id),
  );
  const idsOf = (rows: { studentId: string }[]): Set<string> =>
    new Set(
      rows
        .map(({ studentId }) => studentId)
        .filter((id) => !archived.has(id) && !leftAlone.has(id)),
    );
  const byReason: Record<AttentionReason, Set<string>> = {
    failed: idsOf(failures),
    invalid_phone: new Set(active.filter(({ phoneValid }) => !phoneValid).map(({ id }) => id)),
    broken_promise: idsOf(broken),
    unpaid: idsOf(unpaid),
  };
  const everyone = new Set(ATTENTION_REASONS.flatMap((reason) => [...byReason[reason]]));
  const cases = [...everyone].map((studentId) => ({
    studentId,
    reasons: ATTENTION_REASONS.filter((reason) => byReason[reason].has(studentId)),
  }));
  return {
    cases,
    failures,
    heldStudents: active.filter(({ remindersHeld }) => remindersHeld).length,
  };
}

export async function listNeedsYou(scope: Scope, query: PageQuery): Promise<NeedsYouList> {
  const { cases, failures } = await findAttention(scope);
  const page = slicePage(cases, query);
  const audience = await Audience.of(
    scope,
    page.items.map(({ studentId }) => studentId),
  );
  const shown = failures.filter((failure) =>
    page.items.some(({ studentId }) => studentId === failure.studentId),
  );
  const texts = await scope.findAll(
    'texts',
    shown.flatMap(({ textId }) => textId ?? []),
  );
  const items = page.items.map(({ studentId, reasons }) => {
    const student = audience.student(studentId);
    const dues = audience.duesOf(studentId);
    const failed = shown.filter((failure) => failure.studentId === studentId);
    return {
      studentId,
      studentName: student.name,
      payerName: student.payerName,
      payerPhone: student.payerPhone,
      promisedOn: student.promisedOn,
      phoneValid: student.phoneValid === 1,
      reasons,
      balance: standingOf(dues, scope.today).balance,
      overdueSince:
        dues
          .map(({ payBy }) => payBy)
          .sort()
          .find((payBy) => payBy < scope.today) ?? null,
      failedReminderIds: failed.map(({ id }) => id),
      error: texts.find(({ id }) => id === failed[0]?.textId)?.error ?? null,
    };
  });
  return { ...page, items, count: cases.length };
}

export async function summariseReminders(scope: Scope): Promise<ReminderSummary> {
  const { cases, failures, heldStudents } = await findAttention(scope);
  return {
    needsYou: cases.length,
    ready: await countReady(scope),
    retryable: failures.length,
    paused: scope.institute.remindersPausedAt !== null,
    heldStudents,
    automaticChannels: CHANNELS.filter((channel) => isAutomatic(scope, channel)),
    reminderChannel: scope.institute.reminderChannel,
  };
}
