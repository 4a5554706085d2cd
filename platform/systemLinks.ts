import * as Linking from 'expo-linking';

import type { SystemLinks } from '../services/interfaces';

export function createNativeSystemLinks(): SystemLinks {
  return {
    openAppSettings: () => Linking.openSettings(),
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
  };
}
