import { File } from 'expo-file-system';
import type { ReadPicked } from './types';

export const readPicked: ReadPicked = async ({ uri }) => {
  const copy = new File(uri);
  try {
    return await copy.arrayBuffer();
  } finally {
    // The picker's copy in the cache holds families' details.
    copy.delete();
  }
};
