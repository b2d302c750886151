import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** Returns the AsyncStorage key for `name`. Sign-out removes every such key of the account. */
export function getAccountKey(userId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:${name}`;
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

export async function removeOtherAccounts(userId: string): Promise<void> {
  const ownPrefix = getAccountKey(userId, '');
  const accountKeys = await listKeys(ACCOUNT_KEY_PREFIX);
  await AsyncStorage.multiRemove(accountKeys.filter((key) => !key.startsWith(ownPrefix)));
}
