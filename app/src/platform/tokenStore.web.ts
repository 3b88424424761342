import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../config/storageKeys';
import type { TokenStore } from './types';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(STORAGE_KEYS.token),
  write: (token) => AsyncStorage.setItem(STORAGE_KEYS.token, token),
  erase: () => AsyncStorage.removeItem(STORAGE_KEYS.token),
};
