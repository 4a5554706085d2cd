import type { FileStore, Sharing } from '../../services/interfaces';
import { downloadFile } from './downloadFile';

export function createBrowserSharing(fileStore: FileStore): Sharing {
  return {
    shareZip: (path) => downloadFile(fileStore, path, 'shareSheet'),
    pickDirectory: async () => ({ saveFile: (path) => downloadFile(fileStore, path, 'directory') }),
  };
}
