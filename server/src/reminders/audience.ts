import { groupBy, keyBy, uniq } from 'lodash-es';
import type { Channel } from '@fees/core/api/institutes';
import type { DraftText } from '@fees/core/api/reminders';
import type { Day } from '@fees/core/calendar';
import { reasonToStop } from '@fees/core/reminders/plan';
import type { ReminderReason } from '@fees/core/reminders/types';
import {
  DEFAULT_WORDING,
  fillWording,
  prepareText,
  writeText,
  type Variables,
  type WordingKey,
} from '@fees/core/reminders/wording';
import { isAmong } from '../db/dialect';
import { prepared, type Slot } from '../db/prepared';
import { rowsWith } from '../db/rows';
import type { DueRow, InstituteRow, PayerRow, StudentRow } from '../db/schema';
import { namesOfSeveralFees, type FeeNames } from '../fees/names';
import type { Scope } from '../institutes/scope';
import { IS_OPEN } from '../ledger/queries';
import type { Services } from '../services';

export type PayerChoices = Pick<PayerRow, 'language' | 'channel' | 'optedOut'>;
export const DEFAULT_PAYER: PayerChoices = { language: 'en', channel: null, optedOut: 0 };

/** Whether texts on this channel leave by themselves, rather than by the owner's tap. */
export const isAutomatic = (
  { services, institute }: { services: Services; institute: Pick<InstituteRow, 'gatewayApproved'> },
  channel: Channel,
): boolean => institute.gatewayApproved === 1 && services.gateway.supports(channel);

const payersWith = prepared((db, instituteId: Slot, phones: Slot<readonly string[]>) =>
  db
    .selectFrom('payers')
    .selectAll()
    .where('instituteId', '=', instituteId)
    .where(isAmong(db, 'phone', phones)),
);

const openDuesOf = prepared((db, studentIds: Slot<string[]>) =>
  db
    .selectFrom('dues')
    .selectAll()
    .where(isAmong(db, 'studentId', studentIds))
    .where(IS_OPEN),
);

export async function loadPayers(
  scope: Scope,
  phones: readonly string[],
): Promise<(phone: string) => PayerChoices> {
  const rows = await payersWith(scope.db, scope.institute.id, phones);
  const byPhone = new Map(rows.map((row) => [row.phone, row]));
  return (phone) => byPhone.get(phone) ?? DEFAULT_PAYER;
}

export async function loadWordings(scope: Scope): Promise<Record<WordingKey, string>> {
  const rows = await rowsWith(scope.db, 'wordings', 'instituteId', [scope.institute.id]);
  return {
    ...DEFAULT_WORDING,
    ...Object.fromEntries(rows.map(({ key, wording }) => [key, wording])),
  };
}

export interface Rendered {
  body: string;
  templateId: string;
  variables: Variables;
}

/** A gateway's registered wording wins, so that the log holds what was really sent. */
export function render(
  scope: Scope,
  channel: Channel,
  key: WordingKey,
  wording: string,
  variables: Variables,
): Rendered {
  const registered = isAutomatic(scope, channel)
    ? scope.services.gateway.registeredTemplate(channel, key)
    : undefined;
  if (!registered) return { body: writeText(wording, variables), templateId: key, variables };
  // A registered template takes no empty variable.
  const filled = { ...variables, upi: variables.upi || '-' };
  return {
    body: fillWording(registered.wording, filled),
    templateId: registered.id,
    variables: filled,
  };
}

interface Mention {
  id: string;
  studentId: string;
  dueId: string;
}

export type Draft = DraftText & Rendered;

/** Some students as they stand now, with all that it takes to write to their payers. */
export class Audience {
  private constructor(
    private readonly scope: Scope,
    private readonly students: Record<string, StudentRow>,
    private readonly openDues: Record<string, DueRow[]>,
    private readonly feeNames: FeeNames,
    private readonly payerOf: (phone: string) => PayerChoices,
    private readonly wordings: Record<WordingKey, string>,
  ) {}

  static async of(scope: Scope, studentIds: readonly string[]): Promise<Audience> {
    const students = await scope.findAll('students', uniq(studentIds));
    const ids = students.map(({ id }) => id);
    const dues = await openDuesOf(scope.db, ids);
    const payerOf = await loadPayers(
      scope,
      students.map(({ payerPhone }) => payerPhone),
    );
    return new Audience(
      scope,
      keyBy(students, 'id'),
      groupBy(dues, 'studentId'),
      await namesOfSeveralFees(scope.db, ids),
      payerOf,
      await loadWordings(scope),
    );
  }

  student(studentId: string): StudentRow {
    return this.students[studentId] as StudentRow;
  }

  duesOf(studentId: string): DueRow[] {
    return this.openDues[studentId] ?? [];
  }

  reasonToStop({ studentId, dueId }: Mention): ReminderReason | null {
    const student = this.student(studentId);
    const due = this.duesOf(studentId).find(({ id }) => id === dueId);
    if (!due) return 'paid';
    const optedOut = this.payerOf(student.payerPhone).optedOut === 1;
    return reasonToStop(due, {
      archived: student.status === 'archived',
      optedOut,
      phoneValid: student.phoneValid === 1,
    });
  }

  /** One text for reminders that share a phone: their dues, and those students' other overdue ones. */
  draft(
    mentions: readonly Mention[],
    { on = this.scope.today, channel }: { on?: Day; channel?: Channel } = {},
  ): Draft {
    const { institute } = this.scope;
    const students = uniq(mentions.map(({ studentId }) => studentId)).map((id) => this.student(id));
    const { payerName, payerPhone } = students[0] as StudentRow;
    const payer = this.payerOf(payerPhone);
    const dues = students
      .flatMap(({ id }) => this.duesOf(id))
      .filter((due) => due.payBy < on || mentions.some(({ dueId }) => dueId === due.id))
      .map((due) => ({
        studentName: this.student(due.studentId).name,
        feeName: this.feeNames.get(due.feeId),
        ...due,
      }))
      .sort(
        (a, b) => a.dueDate.localeCompare(b.dueDate) || a.studentName.localeCompare(b.studentName),
      );
    const by = channel ?? payer.channel ?? institute.reminderChannel;
    const { key, variables, amount } = prepareText({
      dues,
      today: on,
      language: payer.language,
      channel: by,
      payerName,
      institute,
    });
    return {
      reminderIds: mentions.map(({ id }) => id),
      students,
      payerName,
      toPhone: payerPhone,
      channel: by,
      amount,
      ...render(this.scope, by, key, this.wordings[key], variables),
    };
  }
}
