import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../system';
import { crashReporter } from './crashReporter';

const TOKEN_KEY = 'shiftmark.token';
/** The iOS keychain survives a reinstallation and AsyncStorage does not. */
const INSTALLATION_MARKER_KEY = 'shiftmark.device.isInstalled';

export const tokenStore: TokenStore = {
  async getToken() {
    try {
      if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
        return await SecureStore.getItemAsync(TOKEN_KEY);
      }
      await SecureStore.deleteItemAsync(TOKEN_KEY);
    } catch (error) {
      // A token that cannot be decrypted is replaced by signing in again.
      crashReporter.recordError(error);
    }
    return null;
  },
  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
