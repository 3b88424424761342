import { compact, groupBy, uniq } from 'lodash-es';
import { isBlocked } from '@fees/core/api/imports';
import type { NewStudent } from '@fees/core/api/students';
import { newId } from '@fees/core/ids';
import { addFee } from '@fees/core/ledger/entries';
import { createBatch } from '../batches/service';
import { invalid } from '../http/errors';
import type { Change } from '../institutes/change';
import { changeLedgers } from '../ledger/change';
import { createPlan } from '../plans/create';
import { createStudents } from '../students/create';
import { openingBalanceOf, type Draft, type Newcomer } from './draft';

const LONGEST_NOTES = 2000;

function refuseIfBlocked({ preview }: Draft): void {
  const row = preview.rows.find(isBlocked);
  const problem = (row ?? preview).problems.find(({ blocks }) => blocks);
  if (!problem) return;
  throw invalid(
    'file',
    `Nothing was imported. ${row ? `Line ${row.line}: ` : ''}${problem.message}`,
  );
}

/** Each detail comes from the first of the student's rows that has it. */
function studentOf(newcomer: Newcomer): NewStudent {
  const [{ entry, fee }] = newcomer;
  const rows = newcomer.map((each) => each.entry.student);
  return {
    name: entry.student.name,
    payerName: rows.find((row) => row.payerName)?.payerName,
    payerPhone: (rows.find((row) => row.phoneValid) ?? entry.student).payerPhone,
    payerEmail: rows.find((row) => row.payerEmail)?.payerEmail,
    notes: uniq(compact(rows.map((row) => row.notes)))
      .join('\n')
      .slice(0, LONGEST_NOTES),
    batchIds: compact(newcomer.map((each) => each.fee.batchId)),
    openingBalance: openingBalanceOf(newcomer),
    ...fee,
  };
}

async function createBatches(change: Change, { catalogue, newcomers }: Draft): Promise<void> {
  const feesIn = groupBy(newcomers.flat(), ({ fee }) => fee.batchId);
  for (const { id, name } of catalogue.newBatches) {
    const planIds = uniq(feesIn[id]?.map(({ fee }) => fee.feePlanId));
    await createBatch(change, {
      id,
      name,
      defaultFeePlanId: planIds.length === 1 ? planIds[0] : null,
    });
  }
}

export async function saveImport(change: Change, draft: Draft): Promise<void> {
  refuseIfBlocked(draft);
  const { newcomers, catalogue } = draft;
  if (newcomers.length === 0) return;
  for (const plan of catalogue.newPlans) await createPlan(change, plan);
  await createBatches(change, draft);
  const ids = await createStudents(change, newcomers.map(studentOf), { remindersHeld: true });

  const laterFees = new Map(ids.map((id, index) => [id, newcomers[index]?.slice(1) ?? []]));
  const withMore = await change.findAll(
    'students',
    ids.filter((id) => laterFees.get(id)?.length),
  );
  await changeLedgers(change, withMore, (ledger) => {
    for (const { fee } of laterFees.get(ledger.student.id) ?? []) {
      addFee(ledger, { ...fee, id: newId() }, change.today);
    }
  });
  change.log({
    action: 'import.created',
    detail: `Imported ${ids.length} ${ids.length === 1 ? 'student' : 'students'} from a spreadsheet.`,
    need: 'owner',
  });
}
