import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';

// iOS may launch the app while the phone is locked. A backup must not carry the token elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlasts an uninstall and AsyncStorage does not, so each item has a marker. */
const getMarkerKey = (key: string) => `secureItem:${key}`;

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key)))
      return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'stored');
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
