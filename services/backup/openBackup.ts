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

interface EntrySummary {
  entryIndex: number;
  size: number;
}

export type ArchivedFile = BackupFile & EntrySummary;

export interface OpenedBackup {
  handle: FileReadHandle;
  manifest: Manifest;
  /** Every file that the manifest references and does not list as missing. */
  files: ArchivedFile[];
  /** Those of `files` that this phone does not have. */
  filesNotOnPhone: BackupFile[];
  /** Closes `handle` and removes the app's copy of the ZIP. */
  close(): Promise<void>;
}

interface ArchiveListing {
  summaries: Map<string, EntrySummary>;
  manifestEntry: ArchiveEntry;
}

async function listArchive(handle: FileReadHandle, signal?: AbortSignal): Promise<ArchiveListing> {
  const passCheckpoint = createCheckpoint({ signal });
  const summaries = new Map<string, EntrySummary>();
  let manifestEntry: ArchiveEntry | undefined;

  await visitArchiveEntries(handle, async (entry, entryIndex) => {
    await passCheckpoint();
    if (!entry.name.startsWith('__MACOSX/')) {
      summaries.set(entry.name, { entryIndex, size: entry.size });
    }
    if (summaries.size > BACKUP_LIMITS.fileCount) {
      throw new UnreadableBackupError('overLimit');
    }
    // Zipping a backup again can wrap it in directories, so the outermost manifest is the one.
    const isManifest = `/${entry.name}`.endsWith(`/${MANIFEST_NAME}`);
    if (isManifest && entry.name.length < (manifestEntry?.name.length ?? Infinity)) {
      manifestEntry = entry;
    }
  });

  if (!manifestEntry) {
    const isPack = [...summaries.keys()].some((name) => PACK_ENTRY_NAME.test(name));
    throw new UnreadableBackupError(isPack ? 'listingPack' : 'notBackup');
  }
  return { summaries, manifestEntry };
}

function findFiles(
  { summaries, manifestEntry }: ArchiveListing,
  manifest: Manifest,
): ArchivedFile[] {
  const prefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const missingNames = new Set(manifest.missingFiles);
  return listBackupFiles(manifest.items)
    .filter((file) => !missingNames.has(file.entryName))
    .map((file) => {
      const summary = summaries.get(prefix + file.entryName);
      if (!summary) {
        throw new UnreadableBackupError('incomplete');
      }
      if (summary.size > BACKUP_LIMITS.fileBytes) {
        throw new UnreadableBackupError('overLimit');
      }
      return { ...file, ...summary };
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
    const listing = await mapArchiveError('notZip', () => listArchive(handle, signal));
    const manifest = await readManifest(listing.manifestEntry, signal);
    const files = findFiles(listing, manifest);
    const filesNotOnPhone = await findMissingFiles(fileStore, files, signal);
    return { handle, manifest, files, filesNotOnPhone, close };
  } catch (error) {
    await close();
    throw error;
  }
}
