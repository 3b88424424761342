import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '../i18n';
import type { DeviceAlerts } from './types';

const CHANNEL_ID = 'reminders';

// The open app has a banner of its own, so the alert only joins the phone's list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const deviceAlerts: DeviceAlerts = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Not by `status`, which on Android is "denied" before anyone was asked.
    return canAskAgain ? 'unasked' : 'denied';
  },
  async ask() {
    // Android asks the user only once a channel exists.
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async show(title, body) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
