import { type ImportRequest, stagePhoto } from '../services/import/stagePhoto';
import type { ImportServices } from '../services/import/workingCopy';
import { getDerivedPhotoDirectory } from '../services/paths';
import { discardPaths } from '../services/temporaryFiles';
import { enqueueWork } from '../services/workQueue';
import type { Item, Photo } from '../types/item';
import { addPhoto, removePhoto } from '../utils/itemPhotos';
import { throwIfCancelled } from '../utils/scheduling';
import type { ItemStore } from './itemStore';

interface ImportPhotoRequest extends ImportRequest {
  /** A photo to remove in the same commit, so that a failed retake keeps it. */
  replacedPhotoId?: string;
  /** Cancels the import at any time before its commit. */
  signal?: AbortSignal;
}

/** Adds one file to an item. A failure leaves the item and its files unchanged. */
export function importPhoto(
  services: ImportServices,
  itemStore: ItemStore,
  { replacedPhotoId, signal, ...request }: ImportPhotoRequest,
): Promise<Photo> {
  return enqueueWork(async () => {
    const { photo, stagedFiles } = await stagePhoto(services, request);
    const updateItem = (item: Item) =>
      addPhoto(replacedPhotoId ? removePhoto(item, replacedPhotoId) : item, photo);
    try {
      throwIfCancelled(signal);
      await itemStore.getState().commitItemChange(request.itemId, updateItem, stagedFiles);
    } catch (error) {
      await discardPaths(services.fileStore, [
        ...stagedFiles.map((file) => file.stagingPath),
        getDerivedPhotoDirectory(request.itemId, photo.id),
      ]);
      throw error;
    }
    return photo;
  }, signal);
}
