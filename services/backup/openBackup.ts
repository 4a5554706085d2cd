import { BACKUP_LIMITS } from '../../constants/backupLimits';
import { UnreadableBackupError, type Manifest } from '../../types/backup';
import { visitArchiveEntries, type ArchiveEntry } from '../archive/readArchive';
import { createCheckpoint } from '../checkpoint';
import type { FileReadHandle, FileStore } from '../interfaces';
import { createTemporaryPath } from '../paths';
import { discardPaths } from '../temporaryFiles';
import { listBackupFiles, MANIFEST_NAME, type BackupFile } from './format';
import { mapArchiveError } from './mapArchiveError';
import { findMissingFiles } from './missingFiles';
import { readManifest } from './readManifest';

/** A pack's numbered photo, or a pack inside a batch's ZIP. */
const PACK_ENTRY_NAME = /(^|\/)\d\d_[^/]+\.(jpg|png)$|^[^/]+\.zip$/;

export type ArchivedFile = BackupFile & { entry: ArchiveEntry };

export interface OpenedBackup {
  manifest: Manifest;
  /** Every file that the manifest references and does not list as missing. */
  files: ArchivedFile[];
  /** The items that have a file in the backup which this phone lacks. */
  repairableItemIds: Set<string>;
  /** Releases the file handle and removes the app's copy of the ZIP. */
  close(): Promise<void>;
}

type EntriesByName = Map<string, ArchiveEntry>;

async function readEntries(handle: FileReadHandle, signal?: AbortSignal): Promise<EntriesByName> {
  const passCheckpoint = createCheckpoint({ signal });
  const entries: EntriesByName = new Map();
  await visitArchiveEntries(handle, async (entry) => {
    await passCheckpoint();
    if (!entry.name.startsWith('__MACOSX/')) {
      entries.set(entry.name, entry);
    }
    if (entries.size > BACKUP_LIMITS.fileCount) {
      throw new UnreadableBackupError('overLimit');
    }
  });
  return entries;
}

/** Zipping a backup again can wrap it in directories, so the manifest may be at any depth. */
function findManifestEntry(entries: EntriesByName): ArchiveEntry {
  const [manifestEntry] = [...entries.values()]
    .filter((entry) => `/${entry.name}`.endsWith(`/${MANIFEST_NAME}`))
    .sort((first, second) => first.name.length - second.name.length);
  if (!manifestEntry) {
    const isPack = [...entries.keys()].some((name) => PACK_ENTRY_NAME.test(name));
    throw new UnreadableBackupError(isPack ? 'listingPack' : 'notBackup');
  }
  return manifestEntry;
}

function findFiles(entries: EntriesByName, manifest: Manifest, prefix: string): ArchivedFile[] {
  const missingNames = new Set(manifest.missingFiles);
  return listBackupFiles(manifest.items)
    .filter((file) => !missingNames.has(file.entryName))
    .map((file) => {
      const entry = entries.get(prefix + file.entryName);
      if (!entry) {
        throw new UnreadableBackupError('incomplete');
      }
      if (entry.size > BACKUP_LIMITS.fileBytes) {
        throw new UnreadableBackupError('overLimit');
      }
      return { ...file, entry };
    });
}

/** Checks everything that can be checked without unpacking. The caller must close the result. */
export async function openBackup(
  fileStore: FileStore,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<OpenedBackup> {
  const path = createTemporaryPath();
  let openHandle: FileReadHandle | undefined;
  async function close() {
    await openHandle?.close();
    await discardPaths(fileStore, [path]);
  }

  try {
    // An Android document provider may not be seekable, so the ZIP is read from a local file.
    await fileStore.importFile(sourceUri, path);
    const handle = await fileStore.openReader(path);
    openHandle = handle;
    const entries = await mapArchiveError('notZip', () => readEntries(handle, signal));
    const manifestEntry = findManifestEntry(entries);
    const manifest = await readManifest(manifestEntry, signal);
    const files = findFiles(entries, manifest, manifestEntry.name.slice(0, -MANIFEST_NAME.length));
    const missingFiles = await findMissingFiles(fileStore, files, signal);
    const repairableItemIds = new Set(missingFiles.map((file) => file.itemId));
    return { manifest, files, repairableItemIds, close };
  } catch (error) {
    await close();
    throw error;
  }
}
