import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@vanity/app/device';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

function getMarkerKey(key: string): string {
  return `secure-storage:${key}`;
}

/**
 * The iOS keychain persists after an uninstall, and AsyncStorage does not. A keychain value without
 * a marker in AsyncStorage belongs to a previous installation and is ignored.
 */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const hasMarker = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return hasMarker ? getItemAsync(key) : null;
  },

  async setItem(key, value) {
    await setItemAsync(key, value);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: deleteItemAsync,
};
