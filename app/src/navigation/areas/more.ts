import { MorePage } from '../../screens/more/MorePage';
import type { ScreenTable } from '../screenTable';

export type MoreParams = {
  More: undefined;
};

export const moreScreens: ScreenTable<MoreParams> = {
  More: { component: MorePage, path: 'more', need: 'member' },
};
