import { ensureWorkingCopy } from '../../services/import/workingCopy';
import { createRecordStores } from '../../stores/createRecordStores';
import { importPhoto } from '../../stores/importPhoto';
import type { Photo } from '../../types/item';
import { getDefaultTemplate } from '../../utils/defaultPreferences';
import { createItem } from '../../utils/item';
import { createMemoryFileStore, createMemoryKeyValueStore } from './memoryStorage';
import { createNodePhotoDecoder } from './photoDecoder';
import { loadSkia } from './skia';

export function createDataUri(bytes: Uint8Array): string {
  return `data:application/octet-stream;base64,${Buffer.from(bytes).toString('base64')}`;
}

/** One empty item in memory, with the real stores, Skia and a real decoder. */
export async function createImportContext() {
  const fileStore = createMemoryFileStore();
  const services = {
    skia: await loadSkia(),
    fileStore,
    keyValueStore: createMemoryKeyValueStore(),
    photoDecoder: createNodePhotoDecoder(fileStore),
  };
  const { itemStore } = createRecordStores(services, 'cm');
  await itemStore.getState().load();
  await itemStore.getState().waitUntilLoaded();
  const item = createItem(getDefaultTemplate(), 'cm');
  await itemStore.getState().addItem(item);

  return {
    services,
    fileStore,
    itemStore,
    itemId: item.id,
    getItem: () => itemStore.getState().items.get(item.id)!,
    importBytes: (bytes: Uint8Array, replacedPhotoId?: string) =>
      importPhoto(services, itemStore, {
        itemId: item.id,
        slotId: item.slots[0]!.id,
        sourceUri: createDataUri(bytes),
        replacedPhotoId,
      }),
    readWorkingCopy: async (photo: Photo, minLongEdge = 2048) =>
      fileStore.readBytes(await ensureWorkingCopy(services, item.id, photo, minLongEdge)),
  };
}

export type ImportContext = Awaited<ReturnType<typeof createImportContext>>;
