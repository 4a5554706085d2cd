import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { FileStore, PhotoLibrary } from '../services/interfaces';
import { mapWriteError } from '../services/storageErrors';

const WRITE_ONLY = true;

export function createNativePhotoLibrary(fileStore: FileStore): PhotoLibrary {
  return {
    async requestAddPermission() {
      const { granted } = await requestPermissionsAsync(WRITE_ONLY);
      return granted;
    },

    async savePhoto(path) {
      // No album is passed, because albums need full library access on iOS.
      await mapWriteError(fileStore, async () => Asset.create(await fileStore.getUri(path)));
    },
  };
}
