import { chunk } from 'lodash-es';
import type { NewStudent } from '@fees/core/api/students';
import { newId } from '@fees/core/ids';
import { addFee, addOpeningBalance } from '@fees/core/ledger/entries';
import type { Currency } from '@fees/core/money';
import { normalisePhone } from '@fees/core/phone';
import { insertRows } from '../db/rows';
import { toFlag, type StudentRow } from '../db/schema';
import { checkNewFee } from '../fees/check';
import type { Change } from '../institutes/change';
import { commitReworks, rework } from '../ledger/change';
import { blankLedger } from '../ledger/load';
import { loadPlanBook } from '../plans/book';
import { checkRoomFor } from './limit';

const STUDENTS_AT_ONCE = 100;

type Contact = Pick<StudentRow, 'name' | 'payerName' | 'payerPhone'>;

/** The columns that follow from a student's name, payer and phone as typed. */
export function contactColumns(
  { name, payerName, payerPhone }: Contact,
  currency: Currency,
): Contact & Pick<StudentRow, 'sortName' | 'searchText' | 'phoneValid'> {
  const phone = normalisePhone(payerPhone, currency);
  return {
    name,
    payerName,
    payerPhone: phone ?? payerPhone,
    phoneValid: toFlag(phone !== null),
    sortName: name.toLowerCase(),
    searchText: `${name}\n${payerName}\n${phone ?? payerPhone}`.toLowerCase(),
  };
}

function studentRow(change: Change, input: NewStudent, remindersHeld: boolean): StudentRow {
  const { name, payerName = '', payerPhone = '' } = input;
  return {
    id: input.id ?? newId(),
    instituteId: change.institute.id,
    ...contactColumns({ name, payerName, payerPhone }, change.institute.currency),
    payerEmail: input.payerEmail || null,
    notes: input.notes ?? '',
    status: 'active',
    promisedOn: null,
    remindersHeld: toFlag(remindersHeld),
    credit: 0,
    lastSeq: 0,
    nextRaiseOn: null,
    nextLateFeeOn: null,
    createdAt: change.now,
  };
}

/** Adds students with their first fee, dues and reminders. Returns their ids in order. */
export async function createStudents(
  change: Change,
  inputs: readonly NewStudent[],
  { remindersHeld = false } = {},
): Promise<string[]> {
  const { db, today } = change;
  const instituteId = change.institute.id;
  const plans = await loadPlanBook(change);
  for (const input of inputs) checkNewFee(input, plans, today);
  const batchesOf = ({ batchIds = [], batchId }: NewStudent): string[] => [
    ...new Set(batchId ? [batchId, ...batchIds] : batchIds),
  ];
  const batches = await change.findAll('batches', [...new Set(inputs.flatMap(batchesOf))]);
  await checkRoomFor(change, inputs.length);

  const newcomers = inputs.map((input) => ({
    input,
    row: studentRow(change, input, remindersHeld),
  }));
  for (const some of chunk(newcomers, STUDENTS_AT_ONCE)) {
    await insertRows(
      db,
      'students',
      some.map(({ row }) => row),
    );
    await insertRows(
      db,
      'batchStudents',
      some.flatMap(({ input, row }) =>
        batchesOf(input).map((batchId) => ({ instituteId, studentId: row.id, batchId })),
      ),
    );
    const reworks = some.map(({ input, row }) => {
      change.log({
        action: 'student.created',
        detail: `Added ${row.name}.`,
        need: 'member',
        studentId: row.id,
      });
      // A fee counts towards the batch that was named, else the one whose plan it is, else the first.
      const own = batchesOf(input);
      const ofPlan = batches.find(
        ({ id, defaultFeePlanId }) => own.includes(id) && defaultFeePlanId === input.feePlanId,
      );
      const batchId = input.batchId ?? ofPlan?.id ?? own[0];
      return rework(change, plans, blankLedger(row), (ledger) => {
        if (input.openingBalance) addOpeningBalance(ledger, newId(), input.openingBalance, today);
        addFee(ledger, { ...input, id: newId(), batchId }, today);
      });
    });
    await commitReworks(change, plans, reworks);
  }
  return newcomers.map(({ row }) => row.id);
}
