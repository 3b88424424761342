import { ReminderSettingsPage } from '../../screens/reminders/ReminderSettingsPage';
import { RemindersPage } from '../../screens/reminders/RemindersPage';
import type { ScreenTable } from '../screenTable';

export type RemindersParams = {
  Reminders: { view?: string } | undefined;
  ReminderSettings: undefined;
};

export const remindersScreens: ScreenTable<RemindersParams> = {
  Reminders: { component: RemindersPage, path: 'reminders', need: 'payments' },
  ReminderSettings: { component: ReminderSettingsPage, path: 'reminder-settings', need: 'owner' },
};
