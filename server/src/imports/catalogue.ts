import { v7 as newId } from 'uuid';
import type { ImportChoices } from '@fees/core/api/imports';
import { termsOf, type FeePlan, type NewFeePlan } from '@fees/core/api/plans';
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

/** The institute's batches and fee plans, and those that the rows read so far would add. */
export class Catalogue {
  readonly newPlans: NewFeePlan[] = [];
  readonly newBatches: KnownBatch[] = [];
  private readonly batchesByName: Map<string, KnownBatch>;
  private readonly plansByName: Map<string, FeePlan>;
  private readonly offered: FeePlan[];

  private constructor(
    private readonly scope: Scope,
    private readonly choices: ImportChoices,
    readonly plans: Map<string, FeePlan>,
    batches: readonly KnownBatch[],
  ) {
    this.offered = [...plans.values()].filter(({ retired }) => !retired);
    this.plansByName = new Map(this.offered.map((plan) => [nameKey(plan.name), plan]));
    this.batchesByName = new Map(batches.map((batch) => [nameKey(batch.name), batch]));
  }

  static async load(scope: Scope, choices: ImportChoices): Promise<Catalogue> {
    if (choices.feePlanId && (await scope.find('feePlans', choices.feePlanId)).retired) {
      throw invalid('feePlanId', 'This fee plan is retired. Choose another.');
    }
    const batches = await scope.from('batches').selectAll().execute();
    return new Catalogue(scope, choices, await loadPlanBook(scope), batches);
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
    const [match, ...others] = this.offered.filter(
      (plan) => plan.frequency === 'monthly' && plan.amount === fee,
    );
    return match && others.length === 0 ? match : this.pricedPlan('Monthly', fee);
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
    const plan = this.pricedPlan(name, fee);
    if (this.offered.includes(named)) {
      warn(
        entry,
        'monthlyFee',
        `${named.name} is ${this.scope.money(named.amount)}, so this student goes on ${plan.name}.`,
      );
    }
    return plan;
  }

  private pricedPlan(name: string, amount: Money): FeePlan {
    const priced = `${name} ${this.scope.money(amount)}`;
    const plan = this.plansByName.get(nameKey(priced));
    const fits = plan?.amount === amount && plan.frequency === 'monthly';
    return fits ? plan : this.addPlan(priced, amount);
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
      reminderOffsets: [3, 0],
      followUpOffsets: [3, 10],
    };
    const plan = { ...termsOf(fields), id, name, amount, prices: [], retired: false };
    this.newPlans.push(fields);
    this.plans.set(id, plan);
    this.plansByName.set(nameKey(name), plan);
    return plan;
  }
}
