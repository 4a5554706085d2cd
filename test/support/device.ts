import { hash } from 'node:crypto';

import { openBackup } from '../../services/backup/openBackup';
import type { TaskOptions } from '../../services/TaskOptions';
import { createStagingPath, createTemporaryPath, DERIVED_DIRECTORY } from '../../services/paths';
import type { RecordStorage } from '../../services/records/layout';
import { createRecordStores, type RecordStores } from '../../stores/createRecordStores';
import type { RestoreMode } from '../../types/backup';
import type { Item, Photo } from '../../types/item';
import { createId } from '../../utils/createId';
import { addPhoto } from '../../utils/itemPhotos';
import type { RestorePlan } from '../../utils/restorePlan';
import { buildItem, buildPhoto } from './buildItem';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  type MemoryFileStore,
  type MemoryKeyValueStore,
} from './memoryStorage';

/** A phone's persistent state. */
export interface Device {
  fileStore: MemoryFileStore;
  keyValueStore: MemoryKeyValueStore;
}

/** One run of the app's stores on `Storage`. */
export type RunningApp<Storage extends RecordStorage = RecordStorage> = Storage & RecordStores;

/** Returns an empty device, or a copy of `source` as it is now. */
export function createDevice(source?: Device): Device {
  return {
    fileStore: createMemoryFileStore(source?.fileStore.files),
    keyValueStore: createMemoryKeyValueStore(source?.keyValueStore.values),
  };
}

export async function startApp<Storage extends RecordStorage>(
  storage: Storage,
): Promise<RunningApp<Storage>> {
  const stores = createRecordStores(storage, 'cm');
  await stores.itemStore.getState().loadItems();
  return { ...storage, ...stores };
}

/** Starts on a copy of the device, so that nothing pending in the old run reaches the new one. */
export function restartApp(device: Device): Promise<RunningApp<Device>> {
  return startApp(createDevice(device));
}

/** The items in memory, ordered by id. */
export function listItems({ itemStore }: RecordStores): Item[] {
  return [...itemStore.getState().items.values()].sort((left, right) =>
    left.id.localeCompare(right.id),
  );
}

/** Commits a photo whose original is `bytes`, without decoding it. */
export async function addTestPhoto(
  app: RunningApp,
  itemId: string,
  bytes: Uint8Array = Buffer.from(`original ${createId()}`),
): Promise<Photo> {
  const photo = buildPhoto();
  const stagedFile = { stagingPath: createStagingPath(), fileName: photo.originalUri };
  await app.fileStore.writeBytes(stagedFile.stagingPath, bytes);
  await app.itemStore
    .getState()
    .commitItemChange(itemId, (item) => addPhoto(item, photo), [stagedFile]);
  return photo;
}

/** Stores an item with one photo. */
export async function addTestItem(app: RunningApp, overrides: Partial<Item> = {}) {
  const item = buildItem(overrides);
  await app.itemStore.getState().addItem(item);
  return { itemId: item.id, photo: await addTestPhoto(app, item.id) };
}

export async function renameItem(app: RunningApp, itemId: string, title: string): Promise<void> {
  app.itemStore.getState().updateItem(itemId, (item) => ({ ...item, title }));
  await app.saveStore.getState().flush();
}

export async function createBackupBytes(app: RunningApp, options?: TaskOptions) {
  const path = createTemporaryPath();
  await app.backupStore.getState().createBackup(path, options);
  const bytes = await app.fileStore.readBytes(path);
  await app.fileStore.remove(path);
  return bytes;
}

export function createDataUri(bytes: Uint8Array): string {
  return `data:application/octet-stream;base64,${Buffer.from(bytes).toString('base64')}`;
}

interface RestoreOptions extends TaskOptions {
  mode?: RestoreMode;
  isPro?: boolean;
}

export async function restoreFromUri(
  app: RunningApp,
  sourceUri: string,
  { mode = 'merge', isPro = true, ...options }: RestoreOptions = {},
): Promise<RestorePlan> {
  const backup = await openBackup(app.fileStore, sourceUri);
  try {
    return await app.backupStore.getState().restoreBackup({ backup, mode, isPro }, options);
  } finally {
    await backup.close();
  }
}

export function restoreFromBytes(app: RunningApp, bytes: Uint8Array, options?: RestoreOptions) {
  return restoreFromUri(app, createDataUri(bytes), options);
}

/**
 * Everything that the seller made, in memory and on the device, with every file outside the
 * derived cache. Two equal states therefore differ by no stray file.
 */
export function getAppState(app: RunningApp<Device>) {
  const files = [...app.fileStore.files].filter(([path]) => !path.startsWith(DERIVED_DIRECTORY));
  const records = [...app.keyValueStore.values].filter(([key]) => !key.startsWith('value.'));
  return {
    items: listItems(app),
    preferences: app.preferencesStore.getState().preferences,
    records: Object.fromEntries(records),
    fileHashes: Object.fromEntries(files.map(([path, bytes]) => [path, hash('sha256', bytes)])),
  };
}
