import { month as monthSchema } from '@fees/core/api/common';
import {
  DUE_FILTERS,
  type DueFilterName,
  type DueSort,
  type PaymentFilter,
} from '@fees/core/api/dueList';
import { monthOf, type Day, type Month } from '@fees/core/calendar';
import type { PaymentMethod } from '@fees/core/ledger/types';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useGo, useParams } from '../navigation/useGo';
import type { SortedDueFilter } from '../services/totals';
import { useToday } from './useToday';

export type DuesView = DueFilterName | 'collected';

/** Kept in the route, so that a card opens its own list and a reload keeps it. */
export type DuesParams = {
  filter?: DuesView;
  month?: Month;
  datedIn?: Month;
  day?: Day;
  batchId?: string;
  feePlanId?: string;
  method?: PaymentMethod;
  sort?: DueSort;
  /** Set by the list's own chips. A card that opens the list sets none, which ends the search. */
  keepSearch?: boolean;
};

export interface DuesChoices {
  view: DuesView;
  /** Overdue and Next 7 days belong to no month, though one can narrow them. */
  asOfToday: boolean;
  dues: SortedDueFilter;
  payments: PaymentFilter;
  isNarrowed: boolean;
  choose: (params: DuesParams) => void;
  clear: () => void;
}

const WIDE_OPEN = {
  datedIn: undefined,
  day: undefined,
  batchId: undefined,
  feePlanId: undefined,
  method: undefined,
  keepSearch: undefined,
};

export function useDuesChoices(): DuesChoices {
  const { setParams } = useGo();
  const params = useParams('Dues');
  const today = useToday();
  const { datedIn, day, batchId, feePlanId, method, sort = 'date' } = params;
  const filter = DUE_FILTERS.find((name) => name === params.filter) ?? 'toCollect';
  const view = params.filter === 'collected' ? 'collected' : filter;
  const month = monthSchema.safeParse(params.month).data ?? monthOf(today);
  return useMemo(() => {
    const asOfToday = view === 'overdue' || view === 'next7Days';
    const dues = { filter, batchId, feePlanId, sort, ...(asOfToday ? { datedIn } : { month }) };
    const narrowing =
      view === 'collected' ? [day, method] : [batchId, feePlanId, asOfToday && datedIn];
    return {
      view,
      asOfToday,
      dues,
      payments: { month, day, method },
      isNarrowed: narrowing.some(Boolean),
      choose: (chosen) => setParams({ ...chosen, keepSearch: true }),
      clear: () => setParams(WIDE_OPEN),
    };
  }, [view, filter, month, datedIn, day, batchId, feePlanId, method, sort, setParams]);
}

/** Not in the route, where each letter would draw the navigators again. */
export function useDuesSearch(): [search: string | undefined, onSearch: (text: string) => void] {
  const params = useRoute().params as DuesParams | undefined;
  const [search, setSearch] = useState('');
  const [lastParams, setLastParams] = useState(params);
  if (params !== lastParams) {
    setLastParams(params);
    if (!params?.keepSearch) setSearch('');
  }
  return [search || undefined, setSearch];
}
