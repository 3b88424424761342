import type {
  Enrolment,
  FeePlan,
  ListedPlan,
  NewFeePlan,
  PlanEdit,
  PlanImpact,
  PriceChange,
} from '@fees/core/api/plans';
import type { Api } from './http';

export const getPlan = (api: Api, id: string): Promise<ListedPlan> => api.get(`/fee-plans/${id}`);
export const addPlan = (api: Api, plan: NewFeePlan): Promise<FeePlan> =>
  api.post('/fee-plans', plan);
export const editPlan = (api: Api, id: string, edit: PlanEdit): Promise<FeePlan> =>
  api.patch(`/fee-plans/${id}`, edit);
export const deletePlan = (api: Api, id: string): Promise<void> => api.delete(`/fee-plans/${id}`);

export const previewPrice = (api: Api, id: string, price: PriceChange): Promise<PlanImpact> =>
  api.post(`/fee-plans/${id}/prices/preview`, price);
export const changePrice = (api: Api, id: string, price: PriceChange): Promise<FeePlan> =>
  api.post(`/fee-plans/${id}/prices`, price);

export const previewEnrolment = (api: Api, id: string, who: Enrolment): Promise<PlanImpact> =>
  api.post(`/fee-plans/${id}/students/preview`, who);
export const enrol = (api: Api, id: string, who: Enrolment): Promise<PlanImpact> =>
  api.post(`/fee-plans/${id}/students`, who);
