import type { DueStory, NamedDue } from '@fees/core/api/dues';
import type { BatchCharged, FeeEdit, NewCharge, StudentFees } from '@fees/core/api/fees';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  addToStudent,
  chargeBatch,
  editFee,
  getDue,
  getStudentFees,
  removeCharge,
  removeFee,
  takeDueStep,
  takeFeeStep,
  type Addition,
  type DueStep,
  type FeeStep,
} from '../services/fees';
import { readAllPages } from '../services/readAllPages';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';

type Saving<Input, Answer = void> = UseMutationResult<Answer, Error, Input>;

export interface FeesAndDues extends Omit<StudentFees, 'items' | 'nextCursor'> {
  fees: StudentFees['items'];
  dues: NamedDue[];
}

export const useFeesAndDues = (studentId: string): UseQueryResult<FeesAndDues> =>
  useInstituteQuery(
    ['feesAndDues', studentId],
    async (api) => {
      const [{ items, paidThrough, nextToPay }, dues] = await Promise.all([
        getStudentFees(api, studentId),
        readAllPages<NamedDue>(api, `/students/${studentId}/dues`),
      ]);
      return { fees: items, dues, paidThrough, nextToPay };
    },
    { persist: true },
  );

export const useDueStory = (dueId: string): UseQueryResult<DueStory> =>
  useInstituteQuery(['due', dueId], (api) => getDue(api, dueId));

export const useAddition = (studentId: string): Saving<Addition> =>
  useInstituteMutation((api, addition: Addition) => addToStudent(api, studentId, addition));

export const useBatchCharge = (batchId: string): Saving<NewCharge, BatchCharged> =>
  useInstituteMutation((api, charge: NewCharge) => chargeBatch(api, batchId, charge));

export const useFeeEdit = (feeId: string): Saving<FeeEdit> =>
  useInstituteMutation((api, edit: FeeEdit) => editFee(api, feeId, edit));

export const useFeeStep = (feeId: string): Saving<FeeStep> =>
  useInstituteMutation((api, step: FeeStep) => takeFeeStep(api, feeId, step));

export const useFeeRemoval = (feeId: string): Saving<void> =>
  useInstituteMutation((api) => removeFee(api, feeId));

export const useDueStep = (dueId: string): Saving<DueStep> =>
  useInstituteMutation((api, step: DueStep) => takeDueStep(api, dueId, step));

export const useChargeRemoval = (dueId: string): Saving<{ wholeBatch: boolean }> =>
  useInstituteMutation((api, { wholeBatch }: { wholeBatch: boolean }) =>
    removeCharge(api, dueId, wholeBatch),
  );
