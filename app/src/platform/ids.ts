import { getRandomBytes } from 'expo-crypto';
import { newId as idFrom } from '@fees/core/ids';

/** Hermes has no global `crypto`, so uuid is handed its bytes. */
export const newId = (): string => idFrom({ random: getRandomBytes(16) });
