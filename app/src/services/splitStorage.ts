import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android reads no row over about 2 MB, and a character of Hindi takes three bytes. */
const PART_LENGTH = 500_000;

const partKey = (key: string, index: number): string => (index === 0 ? key : `${key}#${index}`);

async function storedKeys(key: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((one) => one === key || one.startsWith(`${key}#`));
}

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half an emoji would not survive being stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** AsyncStorage for a value of any length, kept in several rows that are written together. A key has no `#`. */
export const splitStorage = {
  async keys(prefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix) && !key.includes('#'));
  },
  async getItem(key: string): Promise<string | null> {
    const keys = (await storedKeys(key)).map((_, index) => partKey(key, index));
    if (keys.length === 0) return null;
    return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join('') || null;
  },
  async setItem(key: string, text: string): Promise<void> {
    const parts = split(text);
    const length = Math.max(parts.length, (await storedKeys(key)).length);
    await AsyncStorage.multiSet(
      Array.from({ length }, (_, index) => [partKey(key, index), parts[index] ?? '']),
    );
  },
  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove([key, ...(await storedKeys(key))]);
  },
};
