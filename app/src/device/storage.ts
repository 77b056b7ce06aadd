import AsyncStorage from '@react-native-async-storage/async-storage';
import { onStorageChange } from './tabs';

export const storage = {
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  set: (entries: [string, string][]): Promise<void> => AsyncStorage.multiSet(entries),
  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  onChange: onStorageChange,
};
