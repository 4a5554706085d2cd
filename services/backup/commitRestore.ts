import { sumBy } from 'es-toolkit/math';

import { getItemFileNames } from '../../utils/itemFiles';
import type { PlannedItem, RestorePlan } from '../../utils/restorePlan';
import { throwIfCancelled } from '../../utils/scheduling';
import { visitArchiveEntries } from '../archive/readArchive';
import { createCheckpoint } from '../checkpoint';
import { withHandle } from '../fileHandles';
import type { FilePath, FileStore } from '../interfaces';
import type { TaskOptions } from '../TaskOptions';
import { createStagingPath, getItemFilePath } from '../paths';
import { getItemLocation, PREFERENCES_LOCATION, type RecordStorage } from '../records/layout';
import {
  commitRestoreJournal,
  getStagedDirectory,
  stageDelete,
  stageRecord,
} from '../records/restoreJournal';
import { assertFreeSpace } from '../storageErrors';
import { discardPaths } from '../temporaryFiles';
import { mapArchiveError } from './mapArchiveError';
import type { ArchivedFile, OpenedBackup } from './openBackup';

function getStagedPath(journal: FilePath, itemId: string, fileName: string): FilePath {
  return `${getStagedDirectory(journal, getItemLocation(itemId))}/${fileName}`;
}

function sumSizes(files: ArchivedFile[]): number {
  return sumBy(files, (file) => file.size);
}

/** Reads every file to check its CRC, and stages those that belong to a planned item. */
async function unpackFiles(
  fileStore: FileStore,
  journal: FilePath,
  { handle, files }: OpenedBackup,
  plan: RestorePlan,
  options: TaskOptions,
) {
  const targetIds = new Map(plan.items.map(({ backupItemId, item }) => [backupItemId, item.id]));
  await assertFreeSpace(fileStore, sumSizes(files.filter((file) => targetIds.has(file.itemId))));
  const passCheckpoint = createCheckpoint(options, sumSizes(files));
  const filesByEntryIndex = new Map(files.map((file) => [file.entryIndex, file]));

  await visitArchiveEntries(handle, async (entry, entryIndex) => {
    const file = filesByEntryIndex.get(entryIndex);
    if (!file) {
      return passCheckpoint();
    }
    const targetId = targetIds.get(file.itemId);
    if (targetId === undefined) {
      return entry.read((chunk) => passCheckpoint(chunk.length));
    }
    const targetPath = getStagedPath(journal, targetId, file.fileName);
    return withHandle(fileStore.openWriter(targetPath), (output) =>
      entry.read(async (chunk) => {
        await passCheckpoint(chunk.length);
        await output.write(chunk);
      }),
    );
  });
}

/** Stages the files that `item` references and that only the phone has. */
async function copyPhoneFiles(
  fileStore: FileStore,
  journal: FilePath,
  { item, phoneItemId }: PlannedItem,
) {
  if (phoneItemId === undefined) {
    return;
  }
  for (const fileName of getItemFileNames(item)) {
    const sourcePath = getItemFilePath(phoneItemId, fileName);
    const targetPath = getStagedPath(journal, item.id, fileName);
    if (!(await fileStore.exists(targetPath)) && (await fileStore.exists(sourcePath))) {
      await fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath));
    }
  }
}

/**
 * Stages all of `plan` and commits it with one rename, or rejects and changes nothing. The next
 * load of the records applies it.
 */
export async function commitRestore(
  storage: RecordStorage,
  backup: OpenedBackup,
  plan: RestorePlan,
  options: TaskOptions = {},
): Promise<void> {
  const { fileStore } = storage;
  const journal = createStagingPath();
  const passCheckpoint = createCheckpoint({ signal: options.signal });
  try {
    await mapArchiveError('damaged', () => unpackFiles(fileStore, journal, backup, plan, options));
    for (const plannedItem of plan.items) {
      await passCheckpoint();
      await copyPhoneFiles(fileStore, journal, plannedItem);
      await stageRecord(storage, journal, getItemLocation(plannedItem.item.id), plannedItem.item);
    }
    for (const itemId of plan.removedItemIds) {
      await passCheckpoint();
      await stageDelete(fileStore, journal, getItemLocation(itemId));
    }
    if (plan.preferences) {
      await stageRecord(storage, journal, PREFERENCES_LOCATION, plan.preferences);
    }
    throwIfCancelled(options.signal);
    options.onProgress?.(1);
    await commitRestoreJournal(storage, journal);
  } catch (error) {
    await discardPaths(fileStore, [journal]);
    throw error;
  }
}
