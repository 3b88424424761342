import { groupBy, mapValues, uniqBy } from 'lodash-es';
import type { ImportChoices } from '@fees/core/api/imports';
import { termsOf, USUAL_REMINDERS, type FeePlan, type NewFeePlan } from '@fees/core/api/plans';
import { newId } from '@fees/core/ids';
import type { Money } from '@fees/core/money';
import type { BatchRow } from '../db/schema';
import { invalid } from '../http/errors';
import type { Scope } from '../institutes/scope';
import { loadPlanBook } from '../plans/book';
import { block, warn, type Entry } from './entries';

export type KnownBatch = Pick<BatchRow, 'id' | 'name' | 'defaultFeePlanId' | 'archived'>;

/** More than this many new batches or fee plans means that a column was mistaken. */
export const MAX_NEW_RECORDS = 500;
const NOT_MONTHLY =
  /quarter|qtr|year|annual|semester|\bterm\b|week|one.?time|lump|instal|\d ?months/i;

/** Names match whatever their case and spacing. */
export const nameKey = (name: string): string =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s.'’]+/g, '');

const isMonthlyAt = (plan: FeePlan, amount: Money): boolean =>
  plan.frequency === 'monthly' && plan.amount === amount;

/** What the rows of one price have in common, to name their fee plan by: a price would go stale. */
function topicOf(rows: readonly Entry[]): string {
  const shared = [rows.map((row) => row.subject), rows.map((row) => row.student.batch)]
    .map((names) => uniqBy(names, nameKey))
    .find((names) => names.length === 1 && names[0] !== '');
  return shared?.[0] ?? 'Monthly';
}

/** The institute's batches and fee plans, and those that the rows read so far would add. */
export class Catalogue {
  readonly newPlans: NewFeePlan[] = [];
  readonly newBatches: KnownBatch[] = [];
  private readonly batchesByName: Map<string, KnownBatch>;
  private readonly plansByName: Map<string, FeePlan>;
  private readonly offered: FeePlan[];
  private readonly topicsByFee: Record<Money, string>;
  /** By name without its number, then by price. */
  private readonly numbered = new Map<string, Map<Money, FeePlan>>();

  private constructor(
    private readonly scope: Scope,
    private readonly choices: ImportChoices,
    readonly plans: Map<string, FeePlan>,
    batches: readonly KnownBatch[],
    rows: readonly Entry[],
  ) {
    const planless = rows.filter(({ student }) => student.feePlan === '');
    this.topicsByFee = mapValues(groupBy(planless, 'student.fee'), topicOf);
    this.offered = [...plans.values()].filter(({ retired }) => !retired);
    this.plansByName = new Map(this.offered.map((plan) => [nameKey(plan.name), plan]));
    this.batchesByName = new Map(batches.map((batch) => [nameKey(batch.name), batch]));
  }

  static async load(
    scope: Scope,
    choices: ImportChoices,
    rows: readonly Entry[],
  ): Promise<Catalogue> {
    if (choices.feePlanId && (await scope.find('feePlans', choices.feePlanId)).retired) {
      throw invalid('feePlanId', 'This fee plan is retired. Choose another.');
    }
    const batches = await scope.from('batches').selectAll().execute();
    return new Catalogue(scope, choices, await loadPlanBook(scope), batches, rows);
  }

  batchFor(entry: Entry): KnownBatch | undefined {
    const name = entry.student.batch;
    if (name === '') return undefined;
    let batch = this.batchesByName.get(nameKey(name));
    if (!batch) {
      batch = { id: newId(), name, defaultFeePlanId: null, archived: 0 };
      this.batchesByName.set(nameKey(name), batch);
      this.newBatches.push(batch);
    }
    if (batch.archived) warn(entry, 'batch', `The batch ${batch.name} is archived.`);
    return batch;
  }

  /** The row's fee plan. With none, the row has a problem that says why. */
  planFor(entry: Entry, batch: KnownBatch | undefined): FeePlan | void {
    const { feePlan: name, fee } = entry.student;
    if (entry.problems.some(({ field }) => field === 'monthlyFee')) return;
    if (fee === 0) {
      return block(
        entry,
        'monthlyFee',
        'The fee is 0. For a free place, give the usual fee and a discount of 100%.',
      );
    }
    const named = this.plansByName.get(nameKey(name));
    if (named && (fee === null || fee === named.amount)) return named;
    if (name !== '') return this.planLike(entry, named);

    const ofBatch = this.offered.find(({ id }) => id === batch?.defaultFeePlanId);
    if (fee === null) {
      return (
        ofBatch ??
        this.plans.get(this.choices.feePlanId ?? '') ??
        block(
          entry,
          'monthlyFee',
          'There is no fee. Add one, or choose a fee plan for rows without a fee.',
        )
      );
    }
    if (ofBatch?.amount === fee) return ofBatch;
    const [match, ...others] = this.offered.filter((plan) => isMonthlyAt(plan, fee));
    return match && others.length === 0
      ? match
      : this.planAbout(this.topicsByFee[fee] as string, fee);
  }

  /** For a row that names a fee plan which does not exist, or not at the row's price. */
  private planLike(entry: Entry, named: FeePlan | undefined): FeePlan | void {
    const { feePlan: name, fee } = entry.student;
    if (fee === null) {
      return block(
        entry,
        'feePlan',
        `You have no fee plan named ${name}. Create it first, or give its monthly fee.`,
      );
    }
    if (named ? named.frequency !== 'monthly' : NOT_MONTHLY.test(name)) {
      return block(
        entry,
        'feePlan',
        `An import creates only monthly fee plans. Create ${name} at ${this.scope.money(fee)} under Fee plans first.`,
      );
    }
    if (!named) return this.addPlan(name, fee);
    const plan = this.planAbout(name, fee);
    if (this.offered.includes(named)) {
      warn(
        entry,
        'monthlyFee',
        `${named.name} is ${this.scope.money(named.amount)}, so this student goes on ${plan.name}.`,
      );
    }
    return plan;
  }

  /** "Maths fee", and for each further price "Maths fee 2" and so on. */
  private planAbout(topic: string, amount: Money): FeePlan {
    const stem = `${topic.replace(/ fees?$/i, '')} fee`;
    const key = nameKey(stem);
    const byPrice = this.numbered.get(key) ?? new Map<Money, FeePlan>();
    const known =
      byPrice.get(amount) ??
      this.offered.find((plan) => isMonthlyAt(plan, amount) && nameKey(plan.name).startsWith(key));
    if (known) return known;

    const nameAt = (number: number): string => (number === 1 ? stem : `${stem} ${number}`);
    let number = byPrice.size + (this.plansByName.has(nameKey(topic)) ? 2 : 1);
    while (this.plansByName.has(nameKey(nameAt(number)))) number++;
    const plan = this.addPlan(nameAt(number), amount);
    this.numbered.set(key, byPrice.set(amount, plan));
    return plan;
  }

  private addPlan(name: string, amount: Money): FeePlan {
    const id = newId();
    const fields: NewFeePlan = {
      id,
      name,
      amount,
      frequency: 'monthly',
      dueDay: this.choices.dueDay,
      lateFee: 0,
      ...USUAL_REMINDERS,
    };
    const plan = { ...termsOf(fields), id, name, amount, prices: [], retired: false };
    this.newPlans.push(fields);
    this.plans.set(id, plan);
    this.plansByName.set(nameKey(name), plan);
    return plan;
  }
}
