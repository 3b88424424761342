import { Linking } from 'react-native';
import type { OtherApps } from './types';

export const otherApps: OtherApps = {
  prepare: () => ({ open: (link) => Linking.openURL(link), abandon: () => undefined }),
  call: (phone) => Linking.openURL(`tel:${phone}`),
};
