import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from '@/platform/native/nativeSecureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

it('returns a stored item', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(await nativeSecureStorage.getItem('session')).toBe('token');
});

it('returns no item that an earlier installation left in the keychain', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});
