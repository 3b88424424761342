import { AcceptInvitePage } from '../../screens/account/AcceptInvitePage';
import { AccountPage } from '../../screens/account/AccountPage';
import { ActivityPage } from '../../screens/account/ActivityPage';
import { HelpPage } from '../../screens/account/HelpPage';
import { SettingsPage } from '../../screens/account/SettingsPage';
import { TeamPage } from '../../screens/account/TeamPage';
import type { ScreenTable } from '../screenTable';

export type AccountParams = {
  AcceptInvite: undefined;
  Team: undefined;
  Settings: undefined;
  Account: undefined;
  Help: undefined;
  Activity: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  AcceptInvite: { component: AcceptInvitePage, path: 'invites', need: 'member' },
  Team: { component: TeamPage, path: 'team', need: 'owner' },
  Settings: { component: SettingsPage, path: 'settings', need: 'owner' },
  Account: { component: AccountPage, path: 'account', need: 'member' },
  Help: { component: HelpPage, path: 'help', need: 'member' },
  Activity: { component: ActivityPage, path: 'activity', need: 'owner' },
};
