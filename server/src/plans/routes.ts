import { z } from 'zod';
import { pageOf, pageQuery } from '@fees/core/api/common';
import { feePlan, listedPlan, newFeePlan, planOutline } from '@fees/core/api/plans';
import { slicePage } from '../db/paging';
import { changeRoute, readRoute, type Route } from '../http/route';
import { createPlan } from './create';
import { listPlans } from './list';

export const planRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/fee-plans',
    summary: 'Fee plans by name, retired ones last. Amounts need the payments permission',
    need: 'member',
    query: pageQuery,
    answer: pageOf(z.union([listedPlan, planOutline])),
    handle: async (scope, { query }) => {
      const plans = await listPlans(scope);
      return slicePage(scope.can('payments') ? plans : planOutline.array().parse(plans), query);
    },
  }),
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
