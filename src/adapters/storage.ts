import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/KeyValueStorage';

export const storage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  writeItems: (entries) => AsyncStorage.multiSet(entries),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),

  async readItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
  },
};
