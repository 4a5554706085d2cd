import { ensureWorkingCopy } from '../../services/import/workingCopy';
import { importPhoto } from '../../stores/importPhoto';
import type { Photo } from '../../types/item';
import { buildItem } from './buildItem';
import { createDataUri, createDevice, startApp } from './device';
import { createNodePhotoDecoder } from './photoDecoder';
import { loadSkia } from './skia';

/** One empty item in memory, with the real stores, Skia and a real decoder. */
export async function createImportContext() {
  const { fileStore, itemStore } = await startApp(createDevice());
  const photoDecoder = createNodePhotoDecoder(fileStore);
  const services = { skia: await loadSkia(), fileStore, photoDecoder };
  const item = buildItem();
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
