import AsyncStorage from '@react-native-async-storage/async-storage';
import sortBy from 'lodash/sortBy';
import { STORAGE_KEYS } from '../config/storageKeys';
import type { OutboxEntry } from '../redux/outbox';

const FORMAT_VERSION = 1;

interface Stored {
  version: number;
  /** The device's clock orders entries: the server's, as the device knows it, can step back. */
  order: number;
  entry: OutboxEntry;
}

// A key for each entry, so that two browser tabs never overwrite each other's.
const prefixOf = (userId: string): string => `${STORAGE_KEYS.outbox}.${userId}.`;
const keyOf = ({ userId, id }: OutboxEntry): string => prefixOf(userId) + id;

/** What this version of the app cannot read stays in storage, and holds up nothing. */
function parse(text: string | null): Stored[] {
  try {
    const stored = JSON.parse(text ?? '') as Stored;
    return stored.version === FORMAT_VERSION ? [stored] : [];
  } catch {
    return [];
  }
}

let lastOrder = 0;

export const outboxStorage = {
  async read(userId: string): Promise<OutboxEntry[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(prefixOf(userId)),
    );
    const pairs = keys.length === 0 ? [] : await AsyncStorage.multiGet(keys);
    const stored = pairs.flatMap(([, text]) => parse(text));
    return sortBy(stored, 'order').map(({ entry }) => entry);
  },

  add(entry: OutboxEntry): Promise<void> {
    lastOrder = Math.max(lastOrder + 1, Date.now());
    const stored: Stored = { version: FORMAT_VERSION, order: lastOrder, entry };
    return AsyncStorage.setItem(keyOf(entry), JSON.stringify(stored));
  },

  /** Does not bring back an entry that has been removed meanwhile. */
  async update(entry: OutboxEntry): Promise<void> {
    const [stored] = parse(await AsyncStorage.getItem(keyOf(entry)));
    if (stored) await AsyncStorage.setItem(keyOf(entry), JSON.stringify({ ...stored, entry }));
  },

  async has(entry: OutboxEntry): Promise<boolean> {
    return (await AsyncStorage.getItem(keyOf(entry))) !== null;
  },

  remove: (entry: OutboxEntry): Promise<void> => AsyncStorage.removeItem(keyOf(entry)),
};
