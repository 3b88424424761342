import type {
  DueFilter,
  DueList,
  DueSort,
  PaymentFilter,
  PaymentList,
} from '@fees/core/api/dueList';
import type {
  Dashboard,
  DefaulterList,
  Forecast,
  MonthSummary,
  Revenue,
  RevenueQuery,
} from '@fees/core/api/totals';
import type { Month } from '@fees/core/calendar';
import { share } from '../platform/share';
import type { Api } from './http';

export type SortedDueFilter = DueFilter & { sort: DueSort };

export const getDashboard = (api: Api, month: Month): Promise<Dashboard> =>
  api.get('/dashboard', { month });

export const listDues = (api: Api, filter: SortedDueFilter, cursor?: string): Promise<DueList> =>
  api.get('/dues', { ...filter, cursor });

export const listCollected = (
  api: Api,
  filter: PaymentFilter,
  cursor?: string,
): Promise<PaymentList> => api.get('/payments', { ...filter, cursor });

export const getMonthSummary = (api: Api, month: Month): Promise<MonthSummary> =>
  api.get('/reports/month', { month });

export const getForecast = (api: Api): Promise<Forecast> => api.get('/reports/forecast');

export const getRevenue = (api: Api, query: RevenueQuery): Promise<Revenue> =>
  api.get('/reports/revenue', query);

export const listDefaulters = (api: Api, cursor?: string): Promise<DefaulterList> =>
  api.get('/reports/defaulters', { cursor });

export interface CsvRequest {
  report: 'payments' | 'dues' | 'statement' | 'revenue' | 'defaulters';
  /** Ends the file's name. */
  suffix: string;
  query?: object;
}

export async function shareCsv(api: Api, { report, suffix, query }: CsvRequest): Promise<void> {
  const text = await api.get<string>(`/reports/${report}.csv`, query, { responseType: 'text' });
  // Decoding drops the byte order mark, which Excel needs to read Hindi.
  const content = text.replace(/^\uFEFF?/, '\uFEFF');
  await share.file({ name: `${report}-${suffix}.csv`, mimeType: 'text/csv', content });
}
