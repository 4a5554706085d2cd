import { beforeEach, expect, test } from 'vitest';

import {
  getDerivedPhotoDirectory,
  getItemFilePath,
  TEMPORARY_DIRECTORY,
} from '../../services/paths';
import {
  type BatchDestination,
  type BatchExportStore,
  createBatchExportStore,
  listBatchPacks,
} from '../../stores/batchExportStore';
import type { Item } from '../../types/item';
import { deselectPhoto } from '../../utils/selection';
import { createMemoryFileStore, type MemoryFileStore } from '../support/memoryStorage';
import {
  createPackEnvironment,
  createSolidPhotoUri,
  type PackEnvironment,
  SMALL_EXPORT_SETTINGS,
} from '../support/packEnvironment';

let fileStore: MemoryFileStore;
let environment: PackEnvironment;

beforeEach(async () => {
  fileStore = createMemoryFileStore();
  environment = await createPackEnvironment(fileStore);
});

/** One item titled "Tee" for each photo count. */
async function createBatch(photoCounts: number[], destination: BatchDestination = 'zip') {
  const sourceUri = await createSolidPhotoUri();
  const items: Item[] = [];
  for (const photoCount of photoCounts) {
    items.push(
      await environment.addItem({ title: 'Tee' }, Array<string>(photoCount).fill(sourceUri)),
    );
  }
  const store = createBatchExportStore(environment.services, environment.findItem, {
    itemIds: items.map((item) => item.id),
    settings: SMALL_EXPORT_SETTINGS,
    destination,
  });
  return { items, store, ...store.getState() };
}

function getStatuses(store: BatchExportStore): string[] {
  return store.getState().entries.map((entry) => entry.status);
}

function listZipPaths(): string[] {
  return [...fileStore.files.keys()].filter((path) => path.endsWith('.zip'));
}

function runAfterFirstItem(store: BatchExportStore, action: () => void): void {
  const unsubscribe = store.subscribe(({ entries }) => {
    if (entries[1]?.status === 'running') {
      unsubscribe();
      action();
    }
  });
}

test('a failed item has its reason, and the batch continues', async () => {
  const { store, runEntries } = await createBatch([1, 0, 1]);
  await runEntries('waiting');
  expect(getStatuses(store)).toEqual(['done', 'failed', 'done']);
  expect(store.getState().entries[1]!.error).toMatchObject({ code: 'noPhotosSelected' });
});

test('items with the same title get different pack names', async () => {
  const { store, runEntries } = await createBatch([1, 1]);
  await runEntries('waiting');
  const names = listBatchPacks(store.getState().entries).map((pack) => pack.name);
  expect(names).toEqual(['tee.zip', 'tee-2.zip']);
});

test('cancelling keeps the finished packs', async () => {
  const { store, runEntries, cancelRun } = await createBatch([1, 1, 1]);
  runAfterFirstItem(store, cancelRun);
  await runEntries('waiting');
  expect(getStatuses(store)).toEqual(['done', 'stopped', 'stopped']);
  expect(listZipPaths()).toHaveLength(1);
});

test('a cancelled batch resumes without repeating a pack', async () => {
  const { store, runEntries, cancelRun } = await createBatch([1, 1, 1]);
  runAfterFirstItem(store, cancelRun);
  await runEntries('waiting');
  await runEntries('stopped');
  expect(getStatuses(store)).toEqual(['done', 'done', 'done']);
  expect(listZipPaths()).toHaveLength(3);
});

test('a full disk aborts the batch and removes only the partial pack', async () => {
  const { store, runEntries } = await createBatch([1, 1, 1]);
  runAfterFirstItem(store, () => (fileStore.capacityBytes = 0));
  await runEntries('waiting');
  expect(getStatuses(store)).toEqual(['done', 'failed', 'stopped']);
  expect(listZipPaths()).toHaveLength(1);
});

test('a retry exports the fixed item and saves no photo twice', async () => {
  const { items, store, runEntries } = await createBatch([3], 'photos');
  const { id: itemId, photos } = items[0]!;
  const missingPhoto = photos[1]!;
  await fileStore.remove(getItemFilePath(itemId, missingPhoto.originalUri));
  await fileStore.remove(getDerivedPhotoDirectory(itemId, missingPhoto.id));
  await runEntries('waiting');
  expect(getStatuses(store)).toEqual(['failed']);

  environment.itemStore
    .getState()
    .updateItem(itemId, (item) => deselectPhoto(item, missingPhoto.id));
  await runEntries('failed');
  expect(getStatuses(store)).toEqual(['done']);
  expect(environment.savedPhotoNames).toEqual(['01_front.jpg', '02_label.jpg']);
});

test('a retry drops an item that was deleted', async () => {
  const { items, store, runEntries } = await createBatch([1, 0]);
  await runEntries('waiting');
  await environment.itemStore.getState().deleteItem(items[1]!.id);
  await runEntries('failed');
  expect(getStatuses(store)).toEqual(['done']);
});

test('disposing during a run leaves no temporary file', async () => {
  const { store, runEntries, dispose } = await createBatch([1, 1, 1]);
  const disposal = new Promise<void>((resolve) =>
    runAfterFirstItem(store, () => resolve(dispose())),
  );
  await Promise.all([runEntries('waiting'), disposal]);
  expect(await fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
});
