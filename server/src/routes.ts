import { accountRoutes } from './account/routes';
import { activityRoutes } from './activity/routes';
import { attendanceRoutes } from './attendance/routes';
import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { batchRoutes } from './batches/routes';
import { subjectRoutes } from './batches/subjects';
import { feeRoutes } from './fees/routes';
import { deliveryReportRoutes } from './gateways/routes';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';
import { instituteRoutes } from './institutes/routes';
import { paymentRoutes } from './payments/routes';
import { planRoutes } from './plans/routes';
import { reminderRoutes } from './reminders/routes';
import { reminderSettingRoutes } from './reminders/settingRoutes';
import { studentRoutes } from './students/routes';
import { teamRoutes } from './team/routes';
import { totalsRoutes } from './totals/routes';

export const ROUTES: Route[] = [
  // Accounts
  ...authRoutes,
  ...instituteRoutes,
  ...accountRoutes,
  ...teamRoutes,
  ...activityRoutes,
  // Students and classes
  ...studentRoutes,
  ...importRoutes,
  ...subjectRoutes,
  ...batchRoutes,
  ...attendanceRoutes,
  // Fees
  ...planRoutes,
  ...feeRoutes,
  // Payments
  ...paymentRoutes,
  // Totals
  ...totalsRoutes,
  // Reminders
  ...deliveryReportRoutes,
  ...reminderRoutes,
  ...reminderSettingRoutes,
  ...alertRoutes,
];
