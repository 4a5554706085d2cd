import type { Item } from '../../types/item';
import type { FilePath, FileStore } from '../interfaces';
import {
  DERIVED_DIRECTORY,
  getDerivedItemDirectory,
  STAGING_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '../paths';
import { discardPaths, listEntryNames, removeEntriesExcept } from '../temporaryFiles';
import { enqueueWork } from '../workQueue';
import { COMMIT_MARKERS_DIRECTORY } from './layout';

/** What the last run left behind. */
export interface StaleFiles {
  temporaryPaths: FilePath[];
  /** Whether it stopped during a change, which can orphan a photo's derived files. */
  wasInterrupted: boolean;
}

async function listPaths(fileStore: FileStore, directory: FilePath): Promise<FilePath[]> {
  const names = await listEntryNames(fileStore, directory);
  return names.map((name): FilePath => `${directory}/${name}`);
}

/** Must run before the journal is replayed and before this run creates temporary files. */
export async function findStaleFiles(fileStore: FileStore): Promise<StaleFiles> {
  const [stagingPaths, temporaryPaths, markerPaths] = await Promise.all([
    listPaths(fileStore, STAGING_DIRECTORY),
    listPaths(fileStore, TEMPORARY_DIRECTORY),
    listPaths(fileStore, COMMIT_MARKERS_DIRECTORY),
  ]);
  return {
    temporaryPaths: [...stagingPaths, ...temporaryPaths],
    wasInterrupted: stagingPaths.length > 0 || markerPaths.length > 0,
  };
}

export async function removeStaleFiles(
  fileStore: FileStore,
  { temporaryPaths, wasInterrupted }: StaleFiles,
  getItem: (itemId: string) => Item | undefined,
) {
  await discardPaths(fileStore, temporaryPaths);
  if (!wasInterrupted) {
    return;
  }
  for (const itemId of await listEntryNames(fileStore, DERIVED_DIRECTORY)) {
    // Queued, because an import writes its derived files before its photo is in the record.
    await enqueueWork(() => {
      const photoIds = getItem(itemId)?.photos.map((photo) => photo.id) ?? [];
      return removeEntriesExcept(fileStore, getDerivedItemDirectory(itemId), photoIds);
    });
  }
}
