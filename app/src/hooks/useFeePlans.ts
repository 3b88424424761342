import type {
  Enrolment,
  FeePlan,
  ListedPlan,
  NewFeePlan,
  PlanEdit,
  PlanImpact,
  PlanOutline,
  PriceChange,
} from '@fees/core/api/plans';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  addPlan,
  changePrice,
  deletePlan,
  editPlan,
  enrol,
  getPlan,
  previewEnrolment,
  previewPrice,
} from '../services/plans';
import { readAllPages } from '../services/readAllPages';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';

/** All plans, retired ones last. `hasAmounts` tells whether this member was sent their terms. */
export const useFeePlans = (): UseQueryResult<(ListedPlan | PlanOutline)[]> =>
  useInstituteQuery(['feePlans'], (api) => readAllPages(api, '/fee-plans'), { persist: true });

export const useFeePlan = (id: string, enabled = true): UseQueryResult<ListedPlan> =>
  useInstituteQuery(['feePlan', id], (api) => getPlan(api, id), { enabled, persist: true });

export const useAddPlan = (): UseMutationResult<FeePlan, Error, NewFeePlan> =>
  useInstituteMutation(addPlan);

export const useEditPlan = (id: string): UseMutationResult<FeePlan, Error, PlanEdit> =>
  useInstituteMutation((api, edit: PlanEdit) => editPlan(api, id, edit));

export const useDeletePlan = (id: string): UseMutationResult<void, Error, void> =>
  useInstituteMutation((api) => deletePlan(api, id));

export const useChangePrice = (id: string): UseMutationResult<FeePlan, Error, PriceChange> =>
  useInstituteMutation((api, price: PriceChange) => changePrice(api, id, price));

export const useEnrol = (id: string): UseMutationResult<PlanImpact, Error, Enrolment> =>
  useInstituteMutation((api, who: Enrolment) => enrol(api, id, who));

export const usePriceImpact = (id: string, price: PriceChange): UseQueryResult<PlanImpact> =>
  useInstituteQuery(['priceImpact', id, price], (api) => previewPrice(api, id, price));

export const useEnrolmentImpact = (id: string, who: Enrolment): UseQueryResult<PlanImpact> =>
  useInstituteQuery(['enrolmentImpact', id, who], (api) => previewEnrolment(api, id, who));
