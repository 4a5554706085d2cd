import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../services/interfaces';
import { devSwitchStore } from '../devSwitches';

export function createBrowserKeyValueStore(): KeyValueStore {
  return {
    ...AsyncStorage,
    async setItem(key, value) {
      if (devSwitchStore.getState().disk === 'full') {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      await AsyncStorage.setItem(key, value);
    },
  };
}
