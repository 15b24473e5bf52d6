import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('token-1'));

test('a stored token is returned', async () => {
  expect(await tokenStore.getToken()).toBe('token-1');
});

test('a token from an earlier installation is deleted', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.getToken()).toBeNull();
  expect(await SecureStore.getItemAsync('shiftmark.token')).toBeNull();
});

test('a token that cannot be decrypted counts as absent', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await tokenStore.getToken()).toBeNull();
});
