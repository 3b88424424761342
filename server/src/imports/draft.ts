import { isMatch, pick } from 'lodash-es';
import { MAX_BACK_BILLED_MONTHS, type FeeFields } from '@fees/core/api/fees';
import { isBlocked, type ImportChoices, type ImportPreview } from '@fees/core/api/imports';
import { addDays, addMonths, formatDay, monthOf, type Month } from '@fees/core/calendar';
import { addFee, emptyLedger } from '@fees/core/ledger/entries';
import { raiseDues } from '@fees/core/ledger/schedule';
import { sumOf, type Money } from '@fees/core/money';
import { smallestTierFor, STUDENT_LIMITS } from '@fees/core/tiers';
import { invalid } from '../http/errors';
import type { Scope } from '../institutes/scope';
import { countActiveStudents } from '../students/limit';
import { Catalogue, MAX_NEW_RECORDS, nameKey } from './catalogue';
import { block, readEntries, warn, type Entry } from './entries';
import { loadEnrolled, People } from './people';
import type { Table } from './table';

const MAX_FEES_EACH = 20;
const FAR_START_DAYS = 180;

export interface FeeEntry {
  entry: Entry;
  fee: FeeFields;
}

/** A student's rows, one for each fee. */
export type Newcomer = [FeeEntry, ...FeeEntry[]];

/** All that an import would do. The preview shows it, and confirming saves it. */
export interface Draft {
  preview: ImportPreview;
  newcomers: Newcomer[];
  catalogue: Catalogue;
}

export const openingBalanceOf = (newcomer: Newcomer): Money =>
  sumOf(newcomer, ({ entry }) => entry.student.openingBalance);

function feeOf(
  scope: Scope,
  catalogue: Catalogue,
  entry: Entry,
  billFrom: Month,
): FeeFields | null {
  const { student } = entry;
  const batch = catalogue.batchFor(entry);
  const plan = catalogue.planFor(entry, batch);
  if (!plan) return null;
  Object.assign(student, { feePlan: plan.name, fee: plan.amount, batch: batch?.name ?? '' });
  const { startDate, discount, discountPercent } = student;
  if (discount > plan.amount)
    warn(entry, 'discount', 'The discount is more than the fee, so nothing is billed.');
  if (startDate === null) return null;
  if (startDate > addDays(scope.today, FAR_START_DAYS)) {
    warn(entry, 'startDate', `Nothing is billed until the start date, ${formatDay(startDate)}.`);
  }
  return { feePlanId: plan.id, batchId: batch?.id, startDate, discount, discountPercent, billFrom };
}

function skip(entry: Entry, message: string): void {
  Object.assign(entry, { outcome: 'skipped', problems: [] });
  warn(entry, 'name', message);
}

/** A later row of the same student is a repeat, or a second fee. */
function joinRows(newcomer: Newcomer, { entry, fee }: FeeEntry): void {
  const twin = newcomer.find(
    (other) =>
      isMatch(other.fee, pick(fee, 'feePlanId', 'batchId')) &&
      nameKey(other.entry.subject) === nameKey(entry.subject),
  )?.entry;
  const terms = pick(entry.student, 'startDate', 'discount', 'discountPercent', 'openingBalance');
  if (twin && isMatch(twin.student, terms)) {
    skip(entry, `This repeats line ${twin.line}, and is left out.`);
  } else if (twin) {
    block(
      entry,
      'name',
      `Line ${twin.line} has the same student and fee, with another start date, discount or balance. Keep one of the two.`,
    );
  } else if (newcomer.length === MAX_FEES_EACH) {
    block(entry, 'name', `A student can have at most ${MAX_FEES_EACH} rows.`);
  } else {
    const addsUp = entry.student.openingBalance > 0 && openingBalanceOf(newcomer) > 0;
    warn(
      entry,
      'name',
      `The same student as line ${newcomer[0].entry.line}, who gets this fee too.${addsUp ? ' The balances are added together.' : ''}`,
    );
    entry.outcome = 'extraFee';
    newcomer.push({ entry, fee });
  }
}

async function gatherNewcomers(
  scope: Scope,
  catalogue: Catalogue,
  entries: readonly Entry[],
  billFrom: Month,
): Promise<Newcomer[]> {
  const enrolled = await loadEnrolled(scope);
  const seen = new People<Newcomer>();
  const newcomers: Newcomer[] = [];
  for (const entry of entries) {
    const { student } = entry;
    const status = enrolled.find(entry);
    if (status) {
      skip(
        entry,
        `Already one of your ${status === 'archived' ? 'archived ' : ''}students, so this row changes nothing.`,
      );
      continue;
    }
    const fee = feeOf(scope, catalogue, entry, billFrom);
    if (!fee || isBlocked(entry)) continue;
    const earlier = seen.find(entry);
    if (earlier) {
      joinRows(earlier, { entry, fee });
      continue;
    }
    if (enrolled.hasName(student.name)) {
      warn(
        entry,
        'name',
        'You have a student of this name with other details. This row adds a second one.',
      );
    }
    const newcomer: Newcomer = [{ entry, fee }];
    seen.add(student, [student.batch], newcomer);
    newcomers.push(newcomer);
  }
  return newcomers;
}

function raisedOnSaving({ today }: Scope, { plans }: Catalogue, newcomer: Newcomer): Money {
  const ledger = emptyLedger();
  for (const { entry, fee } of newcomer) addFee(ledger, { ...fee, id: String(entry.line) }, today);
  return sumOf(raiseDues(ledger, plans, today), (due) => due.amount);
}

async function overLimit(scope: Scope, newcomers: number): Promise<ImportPreview['overLimit']> {
  const limit = STUDENT_LIMITS[scope.institute.planTier];
  const needed = (await countActiveStudents(scope)) + newcomers;
  if (limit === null || newcomers === 0 || needed <= limit) return null;
  return { limit, needed, fittingTier: smallestTierFor(needed) };
}

export async function draftImport(
  scope: Scope,
  table: Table,
  choices: ImportChoices,
): Promise<Draft> {
  const { billFrom = monthOf(scope.today), dueDay } = choices;
  if (billFrom < addMonths(monthOf(scope.today), -MAX_BACK_BILLED_MONTHS)) {
    throw invalid('billFrom', `Billing can go back ${MAX_BACK_BILLED_MONTHS} months at most.`);
  }
  const hasNames = table.columns.some(({ field }) => field === 'name');
  const rows = hasNames ? readEntries(table, scope.institute.currency, billFrom) : [];
  const catalogue = await Catalogue.load(scope, choices, rows);
  const newcomers = await gatherNewcomers(scope, catalogue, rows, billFrom);

  const file: Pick<ImportPreview, 'problems'> = { problems: [] };
  if (!hasNames)
    block(
      file,
      'name',
      "No column of students' names was found. Choose it under Columns, or head it Student Name.",
    );
  else if (rows.length === 0) block(file, 'name', 'There are no students under the headings.');
  if (Math.max(catalogue.newBatches.length, catalogue.newPlans.length) > MAX_NEW_RECORDS) {
    block(
      file,
      'batch',
      `This would create over ${MAX_NEW_RECORDS} batches or fee plans. Check which columns hold the batch and the fee.`,
    );
  }

  const students = rows.filter(({ outcome }) => outcome === 'new').length;
  const over = await overLimit(scope, students);
  const preview: ImportPreview = {
    ...table,
    ...file,
    rows,
    billFrom,
    dueDay,
    newBatches: catalogue.newBatches.map(({ name }) => name),
    newPlans: catalogue.newPlans,
    summary: {
      students,
      skipped: rows.filter(({ outcome }) => outcome === 'skipped').length,
      feesRaised: sumOf(newcomers, (newcomer) => raisedOnSaving(scope, catalogue, newcomer)),
      openingBalances: sumOf(newcomers, openingBalanceOf),
    },
    overLimit: over,
    canImport: students > 0 && !over && ![file, ...rows].some(isBlocked),
  };
  return { preview, newcomers, catalogue };
}
