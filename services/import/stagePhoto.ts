import type { Size } from '../../types/geometry';
import type { Photo } from '../../types/item';
import { createId } from '../../utils/createId';
import { createStagingPath, getDerivedPhotoDirectory } from '../paths';
import type { StagedFile } from '../records/StagedFile';
import { discardPaths } from '../temporaryFiles';
import { readPhotoHeader } from './photoHeader';
import { validatePhoto } from './validatePhoto';
import {
  ensureWorkingCopy,
  type ImportServices,
  WORKING_COPY_LEVELS,
  writeWorkingCopy,
} from './workingCopy';

export interface ImportRequest {
  itemId: string;
  /** A picker or camera result. */
  sourceUri: string;
  slotId: string | undefined;
}

export interface StagedPhoto {
  photo: Photo;
  stagedFiles: StagedFile[];
}

/** Swaps the edges of `storedSize` when the decoder turned the photo by a quarter. */
function getUprightSize(storedSize: Size, uprightCopySize: Size): Size {
  const longEdge = Math.max(storedSize.width, storedSize.height);
  const shortEdge = Math.min(storedSize.width, storedSize.height);
  return uprightCopySize.width >= uprightCopySize.height
    ? { width: longEdge, height: shortEdge }
    : { width: shortEdge, height: longEdge };
}

/**
 * Copies the file into staging byte for byte, validates it, and builds its medium and small
 * working copies. Does not enqueue. On failure it removes everything that it wrote.
 */
export async function stagePhoto(
  services: ImportServices,
  { itemId, sourceUri, slotId }: ImportRequest,
): Promise<StagedPhoto> {
  const { fileStore } = services;
  const photoId = createId();
  const stagingPath = createStagingPath();
  try {
    await fileStore.importFile(sourceUri, stagingPath);
    const { format, ...header } = await validatePhoto(fileStore, stagingPath);
    const photo: Photo = {
      ...header,
      id: photoId,
      slotId,
      originalUri: `${photoId}.${format}`,
      originalFormat: format,
      createdAt: new Date().toISOString(),
    };

    const { medium, small } = WORKING_COPY_LEVELS;
    const source = { sourcePath: stagingPath, sourceFormat: format };
    const uprightCopy = await writeWorkingCopy(services, itemId, photo, medium, source);
    await ensureWorkingCopy(services, itemId, photo, small);

    return {
      photo: { ...photo, ...getUprightSize(header, await readPhotoHeader(uprightCopy)) },
      stagedFiles: [{ stagingPath, fileName: photo.originalUri }],
    };
  } catch (error) {
    await discardPaths(fileStore, [stagingPath, getDerivedPhotoDirectory(itemId, photoId)]);
    throw error;
  }
}
