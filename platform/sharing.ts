import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePath, FileStore, OutputDirectory, Sharing } from '../services/interfaces';
import { createTemporaryPath } from '../services/paths';
import { mapWriteError } from '../services/storageErrors';
import { discardPaths } from '../services/temporaryFiles';
import { AppError } from '../types/errors';
import { getUniqueFileName } from '../utils/fileNames';

const IOS_PICKER_DISMISSED = 'ERR_FILE_PICKING_CANCELLED';
const ANDROID_PICKER_DISMISSED = 'ERR_PICKER_CANCELLED';
const ANDROID_NAME_CONFLICT = 'ERR_DESTINATION_ALREADY_EXISTS';

function hasNativeCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

function createOutputDirectory(fileStore: FileStore, directory: Directory): OutputDirectory {
  const existingNames = directory.list().map((entry) => entry.name);

  /** A copy into an Android document tree takes its source's name, so the source is renamed. */
  async function copyWithName(path: FilePath, fileName: string): Promise<void> {
    const temporaryDirectory = createTemporaryPath();
    const renamedPath: FilePath = `${temporaryDirectory}/${fileName}`;
    await fileStore.move(path, renamedPath);
    try {
      await new File(await fileStore.getUri(renamedPath)).copy(directory);
    } finally {
      await fileStore.move(renamedPath, path);
      await discardPaths(fileStore, [temporaryDirectory]);
    }
  }

  async function copyWithUniqueName(path: FilePath): Promise<void> {
    const fileName = getUniqueFileName(Paths.basename(path), existingNames);
    existingNames.push(fileName);
    try {
      await copyWithName(path, fileName);
    } catch (error) {
      if (!hasNativeCode(error, ANDROID_NAME_CONFLICT)) {
        throw error;
      }
      // `list` derives names from URIs, which are opaque for some Android document providers.
      await copyWithUniqueName(path);
    }
  }

  return { saveFile: (path) => mapWriteError(fileStore, () => copyWithUniqueName(path)) };
}

export function createNativeSharing(fileStore: FileStore): Sharing {
  return {
    async shareZip(path) {
      try {
        await shareAsync(await fileStore.getUri(path), { mimeType: 'application/zip' });
      } catch (cause) {
        throw new AppError('shareFailed', { cause });
      }
    },

    async pickDirectory() {
      try {
        return createOutputDirectory(fileStore, await Directory.pickDirectoryAsync());
      } catch (cause) {
        if (hasNativeCode(cause, IOS_PICKER_DISMISSED, ANDROID_PICKER_DISMISSED)) {
          return null;
        }
        throw new AppError('shareFailed', { cause });
      }
    },
  };
}
