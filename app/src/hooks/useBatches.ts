import type { Batch, BatchEdit, NewBatch, Subject } from '@fees/core/api/batches';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  addSubject,
  createBatch,
  deleteBatch,
  deleteSubject,
  editBatch,
  joinBatch,
  leaveBatch,
  renameSubject,
} from '../services/batches';
import { readAllPages } from '../services/readAllPages';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';

type Write<Input, Answer = void> = UseMutationResult<Answer, Error, Input>;

/** All batches by name, archived ones last. */
export const useBatches = (staleMs?: number): UseQueryResult<Batch[]> =>
  useInstituteQuery(['batches'], (api) => readAllPages(api, '/batches'), {
    persist: true,
    staleMs,
  });

export const useBatch = (id: string | undefined): Batch | undefined =>
  useBatches().data?.find((batch) => batch.id === id);

export const useCreateBatch = (): Write<NewBatch, Batch> => useInstituteMutation(createBatch);
export const useEditBatch = (): Write<BatchEdit & { id: string }, Batch> =>
  useInstituteMutation((api, { id, ...edit }: BatchEdit & { id: string }) =>
    editBatch(api, id, edit),
  );
export const useDeleteBatch = (): Write<string> => useInstituteMutation(deleteBatch);
export const useJoinBatch = (id: string): Write<string[]> =>
  useInstituteMutation((api, studentIds: string[]) => joinBatch(api, id, studentIds));
export const useLeaveBatch = (id: string): Write<string> =>
  useInstituteMutation((api, studentId: string) => leaveBatch(api, id, studentId));

export const useSubjects = (): UseQueryResult<Subject[]> =>
  useInstituteQuery(['subjects'], (api) => readAllPages(api, '/subjects'), { persist: true });
export const useAddSubject = (): Write<Subject, Subject> => useInstituteMutation(addSubject);
export const useRenameSubject = (): Write<Subject, Subject> => useInstituteMutation(renameSubject);
export const useDeleteSubject = (): Write<string> => useInstituteMutation(deleteSubject);
