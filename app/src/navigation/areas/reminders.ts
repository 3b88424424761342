import type { Language, Stage } from '@fees/core/reminders/wording';
import { ReadyToSendPage } from '../../screens/reminders/ReadyToSendPage';
import { ReminderSettingsPage } from '../../screens/reminders/ReminderSettingsPage';
import { RemindersPage } from '../../screens/reminders/RemindersPage';
import { ReminderWordingPage } from '../../screens/reminders/ReminderWordingPage';
import type { ScreenTable } from '../screenTable';

export type RemindersParams = {
  Reminders: { view?: string } | undefined;
  ReadyToSend: undefined;
  ReminderSettings: undefined;
  ReminderWording: { stage: Stage; language: Language };
};

export const remindersScreens: ScreenTable<RemindersParams> = {
  Reminders: { component: RemindersPage, path: 'reminders', need: 'payments' },
  ReminderSettings: { component: ReminderSettingsPage, path: 'reminder-settings', need: 'owner' },
  ReminderWording: {
    component: ReminderWordingPage,
    path: 'reminder-wording/:stage/:language',
    need: 'owner',
  },
  ReadyToSend: { component: ReadyToSendPage, path: 'ready-to-send', need: 'payments' },
};
