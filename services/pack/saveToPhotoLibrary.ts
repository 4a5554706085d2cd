import { AppError } from '../../types/errors';
import type { ExportSettings } from '../../types/preferences';
import { throwIfCancelled } from '../../utils/scheduling';
import type { FilePath, Services } from '../interfaces';
import { createTemporaryPath } from '../paths';
import type { TaskOptions } from '../TaskOptions';
import { discardPaths } from '../temporaryFiles';
import { encodePackImage, listPackImages, type PackServices } from './packImages';
import type { PackSource } from './packSource';

export type PhotoSavingServices = PackServices & Pick<Services, 'photoLibrary'>;

/**
 * Adds an item's images to the photo library, one at a time in buyer order. Add-only access cannot
 * take a photo back, so each saved image is added to `savedImageIds`, and a retry skips those.
 */
export async function saveToPhotoLibrary(
  services: PhotoSavingServices,
  source: PackSource,
  settings: ExportSettings,
  savedImageIds: Set<string>,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const { fileStore, photoLibrary } = services;
  const images = listPackImages(services, source, settings);
  if (images.length === 0) {
    throw new AppError('noPhotosSelected');
  }
  const unsavedImages = images.filter((image) => !savedImageIds.has(image.id));
  const temporaryDirectory = createTemporaryPath();
  try {
    for (const [index, image] of unsavedImages.entries()) {
      const path: FilePath = `${temporaryDirectory}/${image.fileName}`;
      await fileStore.writeBytes(path, await encodePackImage(image, settings, signal));
      throwIfCancelled(signal);
      await photoLibrary.savePhoto(path);
      savedImageIds.add(image.id);
      onProgress?.((index + 1) / unsavedImages.length);
    }
  } finally {
    await discardPaths(fileStore, [temporaryDirectory]);
  }
}
