import type { Page } from '@fees/core/api/common';
import type {
  NewStudent,
  RosterEntry,
  Student,
  StudentEdit,
  StudentFilter,
} from '@fees/core/api/students';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { studentMatcher } from '@fees/core/search';
import { useCallback } from 'react';
import {
  addStudent,
  deleteStudent,
  editStudent,
  getStudent,
  listStudents,
  setStudentArchived,
} from '../services/students';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';
import { usePagedQuery, type Listing } from './usePagedQuery';
import { useRoster } from './useRoster';

/** Offline, only what the roster holds is known. */
export type ListedStudent = RosterEntry & Partial<Student>;

/** The server's list, or the same list from the device while the server is out of reach. */
export function useStudents(filter: StudentFilter = {}): Listing<Page<ListedStudent>> {
  const { search = '', batchId, feeStatus, status = 'active' } = filter;
  const served = usePagedQuery(
    ['students', filter],
    (api, cursor) => listStudents(api, filter, cursor),
    { keepPrevious: true },
  );
  const isOutOfReach = served.isPaused || (served.isError && !served.data);
  const pick = useCallback(
    (everyone: RosterEntry[]): ListedStudent[] => {
      if (!isOutOfReach) return [];
      return everyone
        .filter((one) => one.status === status && (!batchId || one.batchIds.includes(batchId)))
        .filter(studentMatcher(search))
        .filter((one) => !feeStatus || one.feeStatus === feeStatus);
    },
    [isOutOfReach, search, batchId, feeStatus, status],
  );
  const kept = useRoster(pick);
  if (!isOutOfReach || !kept.data) return served;
  const { data, dataUpdatedAt } = kept;
  return { ...served, data, dataUpdatedAt, hasNextPage: false };
}

export const useStudent = (id: string): UseQueryResult<Student> =>
  useInstituteQuery(['student', id], (api) => getStudent(api, id));

export const useAddStudent = (): UseMutationResult<Student, Error, NewStudent> =>
  useInstituteMutation(addStudent);
export const useEditStudent = (id: string): UseMutationResult<Student, Error, StudentEdit> =>
  useInstituteMutation((api, edit: StudentEdit) => editStudent(api, id, edit));
export const useSetArchived = (id: string): UseMutationResult<Student, Error, boolean> =>
  useInstituteMutation((api, archived: boolean) => setStudentArchived(api, id, archived));
export const useDeleteStudent = (): UseMutationResult<void, Error, string> =>
  useInstituteMutation(deleteStudent);
