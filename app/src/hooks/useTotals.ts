import type { DueList, PaymentFilter, PaymentList } from '@fees/core/api/dueList';
import type {
  Dashboard,
  DefaulterList,
  Forecast,
  MonthSummary,
  Revenue,
  RevenueQuery,
} from '@fees/core/api/totals';
import type { Month } from '@fees/core/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { instituteApi } from '../services/http';
import {
  getDashboard,
  getForecast,
  getMonthSummary,
  getRevenue,
  listCollected,
  listDefaulters,
  listDues,
  shareCsv,
  type CsvRequest,
  type SortedDueFilter,
} from '../services/totals';
import { useInstituteQuery } from './useInstituteData';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useCan, useMembership } from './useMembership';

// No query here uses `keepPrevious`: one month's figures must never stand under another's name.

export const useDashboard = (month: Month): UseQueryResult<Dashboard> =>
  useInstituteQuery(['dashboard', month], (api) => getDashboard(api, month), { persist: true });

export function useDueList(filter: SortedDueFilter, enabled: boolean): PagedQuery<DueList> {
  const { search, ...unsearched } = filter;
  return usePagedQuery(['dueList', unsearched], (api, cursor) => listDues(api, filter, cursor), {
    enabled,
    search,
    persist: true,
  });
}

export function useCollected(filter: PaymentFilter, enabled: boolean): PagedQuery<PaymentList> {
  const { search, ...unsearched } = filter;
  return usePagedQuery(
    ['collected', unsearched],
    (api, cursor) => listCollected(api, filter, cursor),
    { enabled, search, persist: true },
  );
}

export const useMonthSummary = (month: Month): UseQueryResult<MonthSummary> =>
  useInstituteQuery(['monthSummary', month], (api) => getMonthSummary(api, month), {
    persist: true,
  });

export const useForecast = (): UseQueryResult<Forecast> =>
  useInstituteQuery(['forecast'], getForecast, { persist: true });

export const useRevenue = (query: RevenueQuery): UseQueryResult<Revenue> =>
  useInstituteQuery(['revenue', query], (api) => getRevenue(api, query), { persist: true });

export const useDefaulters = (): PagedQuery<DefaulterList> =>
  usePagedQuery(['defaulters'], listDefaulters, { persist: true });

export const useCanReport = (): boolean => useCan()(['reports', 'payments']);

export function useCsvExport(): (request: CsvRequest) => Promise<void> {
  const { instituteId } = useMembership();
  return (request) => shareCsv(instituteApi(instituteId), request);
}
