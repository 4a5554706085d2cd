import type { Item } from '../../types/item';
import { createCheckpoint } from '../checkpoint';
import type { FileStore } from '../interfaces';
import { getItemFilePath } from '../paths';
import { listBackupFiles, type BackupFile } from './format';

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

/** The ids of the `phoneItems` that reference one of `filesNotOnPhone`. */
export function findRepairableItemIds(
  phoneItems: ReadonlyMap<string, Item>,
  filesNotOnPhone: readonly BackupFile[],
): Set<string> {
  const entryNames = new Set(filesNotOnPhone.map((file) => file.entryName));
  const repairableFiles = listBackupFiles([...phoneItems.values()]).filter((file) =>
    entryNames.has(file.entryName),
  );
  return new Set(repairableFiles.map((file) => file.itemId));
}
