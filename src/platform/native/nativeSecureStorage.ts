import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';

export const nativeSecureStorage: SecureStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};
