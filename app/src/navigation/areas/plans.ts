import { FeePlanDetailPage } from '../../screens/plans/FeePlanDetailPage';
import { FeePlanFormPage } from '../../screens/plans/FeePlanFormPage';
import { FeePlansPage } from '../../screens/plans/FeePlansPage';
import { PlanStudentsPage } from '../../screens/plans/PlanStudentsPage';
import type { ScreenTable } from '../screenTable';

export type PlansParams = {
  FeePlans: undefined;
  FeePlanForm: { planId?: string; copyOf?: string } | undefined;
  FeePlanDetail: { planId: string };
  PlanStudents: { planId: string; batchId?: string };
};

export const plansScreens: ScreenTable<PlansParams> = {
  FeePlans: { component: FeePlansPage, path: 'fee-plans', need: 'payments' },
  FeePlanForm: { component: FeePlanFormPage, path: 'fee-plan-form', need: 'owner' },
  FeePlanDetail: { component: FeePlanDetailPage, path: 'fee-plans/:planId', need: 'payments' },
  PlanStudents: { component: PlanStudentsPage, path: 'fee-plans/:planId/students', need: 'owner' },
};
