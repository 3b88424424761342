import { DueDetailPage } from '../../screens/fees/DueDetailPage';
import type { ScreenTable } from '../screenTable';

export type FeesParams = {
  DueDetail: { dueId: string };
};

export const feesScreens: ScreenTable<FeesParams> = {
  DueDetail: { component: DueDetailPage, path: 'dues/:dueId', need: 'payments' },
};
