import { z } from 'zod';
import { pageOf, pageQuery } from '@fees/core/api/common';
import {
  enrolment,
  planEdit,
  planImpact,
  priceChange,
  feePlan,
  listedPlan,
  newFeePlan,
  planOutline,
} from '@fees/core/api/plans';
import { slicePage } from '../db/paging';
import { notFound } from '../http/errors';
import { changeRoute, readRoute, type Route } from '../http/route';
import { createPlan } from './create';
import { deletePlan, editPlan } from './edit';
import { enrol, workOutEnrolment } from './enrol';
import { listPlans } from './list';
import { changePrice, workOutPrice } from './prices';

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
  readRoute({
    method: 'GET',
    path: '/fee-plans/:planId',
    summary: 'One fee plan, with its price history',
    need: 'payments',
    answer: listedPlan,
    handle: async (scope, { params }) => {
      const plan = (await listPlans(scope)).find(({ id }) => id === params.planId);
      if (!plan) throw notFound('fee plan');
      return plan;
    },
  }),
  changeRoute({
    method: 'PATCH',
    path: '/fee-plans/:planId',
    summary: 'Edit, retire or bring back a fee plan. Only upcoming dues follow',
    need: 'owner',
    body: planEdit,
    answer: feePlan,
    handle: (change, { params, body }) => editPlan(change, params.planId, body),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/fee-plans/:planId',
    summary: 'Delete a fee plan that no student has been on',
    need: 'owner',
    status: 204,
    handle: (change, { params }) => deletePlan(change, params.planId),
  }),
  readRoute({
    method: 'POST',
    path: '/fee-plans/:planId/prices/preview',
    summary: 'What a new price would change',
    need: 'owner',
    body: priceChange,
    answer: planImpact,
    handle: async (scope, { params, body }) =>
      (await workOutPrice(scope, params.planId, body)).impact,
  }),
  changeRoute({
    method: 'POST',
    path: '/fee-plans/:planId/prices',
    summary: 'Change the price from a month',
    need: 'owner',
    body: priceChange,
    answer: feePlan,
    status: 201,
    handle: (change, { params, body }) => changePrice(change, params.planId, body),
  }),
  readRoute({
    method: 'POST',
    path: '/fee-plans/:planId/students/preview',
    summary: 'What putting or moving students on this plan would change',
    need: 'owner',
    body: enrolment,
    answer: planImpact,
    handle: async (scope, { params, body }) =>
      (await workOutEnrolment(scope, params.planId, body)).impact,
  }),
  changeRoute({
    method: 'POST',
    path: '/fee-plans/:planId/students',
    summary: 'Put a batch or chosen students on this plan, or move them from another',
    need: 'owner',
    body: enrolment,
    answer: planImpact,
    handle: (change, { params, body }) => enrol(change, params.planId, body),
  }),
];
