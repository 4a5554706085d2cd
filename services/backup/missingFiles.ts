import { createCheckpoint } from '../checkpoint';
import type { FileStore } from '../interfaces';
import { getItemFilePath } from '../paths';
import type { BackupFile } from './format';

/** Returns those of `files` that this phone does not have. */
export async function findMissingFiles(
  fileStore: FileStore,
  files: readonly BackupFile[],
  signal?: AbortSignal,
): Promise<BackupFile[]> {
  const passCheckpoint = createCheckpoint({ signal });
  const missingFiles: BackupFile[] = [];
  for (const file of files) {
    await passCheckpoint();
    if (!(await fileStore.exists(getItemFilePath(file.itemId, file.fileName)))) {
      missingFiles.push(file);
    }
  }
  return missingFiles;
}
