import { feePlan, newFeePlan } from '@fees/core/api/plans';
import { changeRoute, type Route } from '../http/route';
import { createPlan } from './create';

export const planRoutes: Route[] = [
  changeRoute({
    method: 'POST',
    path: '/fee-plans',
    summary: 'Create a fee plan',
    need: 'owner',
    body: newFeePlan,
    answer: feePlan,
    status: 201,
    handle: (change, { body }) => createPlan(change, body),
  }),
];
