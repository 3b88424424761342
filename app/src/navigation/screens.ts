import { accountScreens, type AccountParams } from './areas/account';
import { batchesScreens, type BatchesParams } from './areas/batches';
import { dashboardScreens, type DashboardParams } from './areas/dashboard';
import { demoScreens, type DemoParams } from './areas/demo';
import { feesScreens, type FeesParams } from './areas/fees';
import { importsScreens, type ImportsParams } from './areas/imports';
import { moreScreens, type MoreParams } from './areas/more';
import { paymentsScreens, type PaymentsParams } from './areas/payments';
import { plansScreens, type PlansParams } from './areas/plans';
import { remindersScreens, type RemindersParams } from './areas/reminders';
import { studentsScreens, type StudentsParams } from './areas/students';
import type { ScreenTable } from './screenTable';

export type ScreenParams = AccountParams &
  BatchesParams &
  DashboardParams &
  DemoParams &
  FeesParams &
  ImportsParams &
  MoreParams &
  PaymentsParams &
  PlansParams &
  RemindersParams &
  StudentsParams;
export type ScreenName = keyof ScreenParams;

export const SCREENS: ScreenTable<ScreenParams> = {
  ...accountScreens,
  ...batchesScreens,
  ...dashboardScreens,
  ...demoScreens,
  ...feesScreens,
  ...importsScreens,
  ...moreScreens,
  ...paymentsScreens,
  ...plansScreens,
  ...remindersScreens,
  ...studentsScreens,
};
