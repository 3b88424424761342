import AsyncStorage from '@react-native-async-storage/async-storage';
import { splitStorage } from './splitStorage';

test('a long value is kept in rows that Android can read, and leaves nothing behind', async () => {
  const long = `${'क'.repeat(499_999)}😀${'ख'.repeat(700_000)}`;
  await splitStorage.setItem('sample', long);
  for (const [, row] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
    expect(decodeURI(encodeURI(row)).length * 3).toBeLessThan(2_000_000);
  expect((await splitStorage.getItem('sample')) === long).toBe(true);
  await splitStorage.setItem('sample', 'short');
  expect(await splitStorage.getItem('sample')).toBe('short');
  await splitStorage.removeItem('sample');
  expect(await splitStorage.getItem('sample')).toBeNull();
});
