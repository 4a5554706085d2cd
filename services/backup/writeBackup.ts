import { BACKUP_LIMITS } from '../../constants/backupLimits';
import { BACKUP_FORMAT, BACKUP_VERSION, type Manifest } from '../../types/backup';
import { AppError } from '../../types/errors';
import type { Item } from '../../types/item';
import type { Preferences } from '../../types/preferences';
import { writeArchive } from '../archive/writeArchive';
import { createCheckpoint } from '../checkpoint';
import type { FilePath, FileStore } from '../interfaces';
import type { TaskOptions } from '../TaskOptions';
import { getItemDirectory, getItemFilePath } from '../paths';
import { listBackupFiles, MANIFEST_NAME } from './format';
import { findMissingFiles } from './missingFiles';

export interface BackupSnapshot {
  createdAt: string;
  items: Item[];
  preferences: Preferences;
}

/** Each directory's record copy stands for that item's share of the manifest. */
export async function estimateBackupBytes(
  fileStore: FileStore,
  itemIds: Iterable<string>,
  signal?: AbortSignal,
): Promise<number> {
  const passCheckpoint = createCheckpoint({ signal });
  let totalBytes = 0;
  for (const itemId of itemIds) {
    await passCheckpoint();
    totalBytes += await fileStore.getSize(getItemDirectory(itemId));
  }
  return totalBytes;
}

/** Writes `snapshot` and its files. A missing file is listed in the returned manifest. */
export async function writeBackup(
  fileStore: FileStore,
  targetPath: FilePath,
  { createdAt, items, preferences }: BackupSnapshot,
  options: TaskOptions = {},
): Promise<Manifest> {
  const files = listBackupFiles(items);
  const missingFiles = new Set(await findMissingFiles(fileStore, files, options.signal));
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    items,
    ...preferences,
    missingFiles: [...missingFiles].map((file) => file.entryName),
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  if (
    items.length > BACKUP_LIMITS.itemCount ||
    files.length >= BACKUP_LIMITS.fileCount ||
    manifestBytes.length > BACKUP_LIMITS.manifestBytes
  ) {
    throw new AppError('backupTooLarge');
  }

  const fileSources = files
    .filter((file) => !missingFiles.has(file))
    .map((file) => ({ name: file.entryName, path: getItemFilePath(file.itemId, file.fileName) }));
  const sources = [{ name: MANIFEST_NAME, bytes: manifestBytes }, ...fileSources];
  await writeArchive(fileStore, targetPath, sources, options);
  return manifest;
}
