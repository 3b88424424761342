import type { Month } from '@fees/core/calendar';
import type { DuesParams } from '../../hooks/useDuesChoices';
import { DuesPage } from '../../screens/dashboard/DuesPage';
import { HomePage } from '../../screens/dashboard/HomePage';
import { MonthSummaryPage } from '../../screens/dashboard/MonthSummaryPage';
import { ReportsPage } from '../../screens/dashboard/ReportsPage';
import type { ScreenTable } from '../screenTable';

export type DashboardParams = {
  Home: undefined;
  MonthSummary: { month: Month };
  Dues: DuesParams | undefined;
  Reports: undefined;
};

export const dashboardScreens: ScreenTable<DashboardParams> = {
  Home: { component: HomePage, path: '', need: 'payments' },
  MonthSummary: {
    component: MonthSummaryPage,
    path: 'months/:month',
    need: ['reports', 'payments'],
  },
  Dues: { component: DuesPage, path: 'dues', need: 'payments' },
  Reports: { component: ReportsPage, path: 'reports', need: ['reports', 'payments'] },
};
