import type { FileStore, PhotoLibrary } from '../../services/interfaces';
import { AppError } from '../../types/errors';
import { devSwitchStore } from '../devSwitches';
import { downloadFile } from './downloadFile';

function isPermissionGranted(): boolean {
  return devSwitchStore.getState().photoLibrary === 'granted';
}

export function createBrowserPhotoLibrary(fileStore: FileStore): PhotoLibrary {
  return {
    requestAddPermission: async () => isPermissionGranted(),

    async savePhoto(path) {
      if (!isPermissionGranted()) {
        throw new AppError('photoLibraryDenied');
      }
      await downloadFile(fileStore, path, 'photoLibrary');
    },
  };
}
