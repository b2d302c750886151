import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored key and value, as one string. */
export async function dumpDeviceStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
