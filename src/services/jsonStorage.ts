import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageError } from './errors';

/** Null deletes the key. Rejects with a `StorageError`. */
export async function writeJson(key: string, value: object | null): Promise<void> {
  try {
    await (value ? AsyncStorage.setItem(key, JSON.stringify(value)) : AsyncStorage.removeItem(key));
  } catch (error) {
    throw new StorageError({ cause: error });
  }
}
