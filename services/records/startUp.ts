import type { Item } from '../../types/item';
import { yieldToEventLoop } from '../../utils/scheduling';
import { ITEMS_DIRECTORY } from '../paths';
import { finishCommit } from './commitRecord';
import { finishDelete } from './deleteRecord';
import {
  COMMIT_MARKERS_DIRECTORY,
  DELETE_MARKERS_DIRECTORY,
  getItemLocation,
  parseItemId,
  type RecordStorage,
} from './layout';
import { listLocations } from './markers';
import { readRecord, type RecordResult } from './readRecord';
import { applyRestoreJournal } from './restoreJournal';

const READ_BATCH_SIZE = 24;

export type ItemResult = RecordResult<Item> & { itemId: string };

/**
 * Finishes or rolls back the operations that the last run left incomplete. Returns the ids of the
 * items that had a delete marker, which must not be loaded even if their removal failed again.
 */
export async function replayJournal(storage: RecordStorage): Promise<string[]> {
  await applyRestoreJournal(storage);
  const deletedLocations = await listLocations(storage.fileStore, DELETE_MARKERS_DIRECTORY);
  await Promise.allSettled(deletedLocations.map((location) => finishDelete(storage, location)));
  for (const location of await listLocations(storage.fileStore, COMMIT_MARKERS_DIRECTORY)) {
    await finishCommit(storage, location);
  }
  return deletedLocations.flatMap(({ key }) => parseItemId(key) ?? []);
}

/** The ids of the items that have a key, newest first. */
export async function listKeyedItemIds({ keyValueStore }: RecordStorage): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .flatMap((key) => parseItemId(key) ?? [])
    .sort()
    .reverse();
}

/** The ids of the items that have a directory, which outlasts a reset of AsyncStorage. */
export async function listDirectoryItemIds({ fileStore }: RecordStorage): Promise<string[]> {
  const entries = await fileStore.listDirectory(ITEMS_DIRECTORY);
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
}

/** Reads in batches, and yields to the event loop between them. */
export async function readItems(storage: RecordStorage, itemIds: string[]): Promise<ItemResult[]> {
  const readItem = async (itemId: string) => ({
    ...(await readRecord(storage, getItemLocation(itemId))),
    itemId,
  });
  const results: ItemResult[] = [];
  for (let index = 0; index < itemIds.length; index += READ_BATCH_SIZE) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    const batch = itemIds.slice(index, index + READ_BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(readItem))));
  }
  return results;
}
