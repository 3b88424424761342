import type {
  DeleteQueryBuilder,
  DeleteResult,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Day, Instant } from '@fees/core/calendar';
import { formatMoney, type Money } from '@fees/core/money';
import { allows, type Grant, type Need } from '@fees/core/permissions';
import { dayAt } from '@fees/core/zone';
import { rowsWith } from '../db/rows';
import type { Db, InstituteRow, InstituteTable, RecordTable, Tables } from '../db/schema';
import { idTaken, notFound } from '../http/errors';
import type { Services } from '../services';

export interface Actor extends Grant {
  userId: string;
}

const RECORD_NAMES: Partial<Record<RecordTable, string>> = {
  students: 'student',
  feePlans: 'fee plan',
  fees: 'fee',
  dues: 'due',
  payments: 'payment',
  refunds: 'refund',
  batches: 'batch',
  subjects: 'subject',
  reminders: 'reminder',
  memberships: 'team member',
};

/** One institute's data at one moment. Its query builders see no other institute's rows. */
export class Scope {
  readonly now: Instant;
  readonly today: Day;

  constructor(
    readonly services: Services,
    readonly db: Db,
    readonly institute: InstituteRow,
    /** Null when a job or the operator is at work. */
    readonly actor: Actor | null,
  ) {
    this.now = services.clock.now();
    this.today = dayAt(this.now, institute.timeZone);
  }

  can(need: Need): boolean {
    return this.actor === null || allows(this.actor, need);
  }

  /** Who records something. Only a signed-in member can. */
  get userId(): string {
    if (!this.actor) throw new Error('This needs a signed-in member.');
    return this.actor.userId;
  }

  money(amount: Money): string {
    return formatMoney(amount, this.institute.currency);
  }

  // Kysely cannot type a query whose table is a type parameter, hence the casts below.

  from<Name extends InstituteTable>(table: Name): SelectQueryBuilder<Tables, Name, object> {
    const name = table as 'students';
    return this.db.selectFrom(name).where(`${name}.instituteId`, '=', this.institute.id) as never;
  }

  update<Name extends InstituteTable>(
    table: Name,
  ): UpdateQueryBuilder<Tables, Name, Name, UpdateResult> {
    return this.db
      .updateTable(table as 'students')
      .where('instituteId', '=', this.institute.id) as never;
  }

  delete<Name extends InstituteTable>(table: Name): DeleteQueryBuilder<Tables, Name, DeleteResult> {
    return this.db
      .deleteFrom(table as 'students')
      .where('instituteId', '=', this.institute.id) as never;
  }

  /** A 404 if any is missing or another institute's. The order is not that of `ids`. */
  async findAll<Name extends RecordTable>(
    table: Name,
    ids: readonly string[],
  ): Promise<Tables[Name][]> {
    const rows = ids.length === 0 ? [] : await rowsWith(this.db, table, 'id', ids);
    const own = rows.filter((row) => row.instituteId === this.institute.id);
    if (own.length < new Set(ids).size) throw notFound(RECORD_NAMES[table] ?? 'record');
    return own;
  }

  async find<Name extends RecordTable>(table: Name, id: string): Promise<Tables[Name]> {
    const [row] = await this.findAll(table, [id]);
    return row as Tables[Name];
  }

  /** The record that an earlier create with this client id made, if this one is a repeat. */
  async repeatOf<Name extends RecordTable>(
    table: Name,
    id: string | undefined,
  ): Promise<Tables[Name] | undefined> {
    const [row] = id === undefined ? [] : await rowsWith(this.db, table, 'id', [id]);
    if (row && row.instituteId !== this.institute.id) throw idTaken();
    return row;
  }
}
