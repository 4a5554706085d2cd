import type { Photo } from '../../types/item';
import { ensureWorkingCopy, type ImportServices, WORKING_COPY_LEVELS } from '../import/workingCopy';
import type { Services } from '../interfaces';

/** Returns the garment's mask as a PNG, or rejects with `cutoutFailed`. Does not enqueue. */
export async function segmentPhoto(
  services: ImportServices & Pick<Services, 'segmenter'>,
  itemId: string,
  photo: Photo,
): Promise<Uint8Array> {
  const path = await ensureWorkingCopy(services, itemId, photo, WORKING_COPY_LEVELS.medium);
  return services.segmenter.segment(await services.fileStore.getUri(path));
}
