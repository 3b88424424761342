import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { STORAGE_KEYS } from '../config/storageKeys';
import type { TokenStore } from './types';

export const tokenStore: TokenStore = {
  read: () => getItemAsync(STORAGE_KEYS.token),
  write: (token) => setItemAsync(STORAGE_KEYS.token, token),
  erase: () => deleteItemAsync(STORAGE_KEYS.token),
};
