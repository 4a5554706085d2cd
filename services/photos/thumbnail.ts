import { getCropWindow } from '../../imaging/crop';
import { withDisposal } from '../../imaging/disposal';
import { createRect, fitRect, scaleToLongEdge } from '../../imaging/rects';
import { ImageFormat } from '../../imaging/skiaEnums';
import type { Edit } from '../../types/edit';
import type { Photo } from '../../types/item';
import { hasVisibleCutout } from '../../utils/edit';
import {
  ensureWorkingCopy,
  getWorkingCopyPath,
  type ImportServices,
  WORKING_COPY_LEVELS,
  writeDerivedFile,
} from '../import/workingCopy';
import type { FilePath, FileStore } from '../interfaces';
import { getDerivedPhotoDirectory } from '../paths';
import { discardPaths, listEntryNames } from '../temporaryFiles';
import { enqueueWork } from '../workQueue';
import { renderPhoto, type RenderOptions } from './renderPhoto';

const THUMBNAIL_LONG_EDGE = WORKING_COPY_LEVELS.small;
const THUMBNAIL_JPEG_QUALITY = 88;
const THUMBNAIL_PREFIX = 'thumbnail-';
const NARROWEST_TILE = { width: 4, height: 5 };

/** An unedited photo's thumbnail is its smallest working copy. */
export function getThumbnailPath(itemId: string, photo: Photo): FilePath {
  return photo.edit
    ? `${getDerivedPhotoDirectory(itemId, photo.id)}/${THUMBNAIL_PREFIX}${photo.edit.revision}.jpeg`
    : getWorkingCopyPath(itemId, photo, THUMBNAIL_LONG_EDGE);
}

/** A cutout is fitted to the part of a square that every tile shows. */
function getThumbnailFraming(
  photo: Photo,
  edit: Edit,
): Pick<RenderOptions, 'width' | 'height' | 'frame'> {
  if (hasVisibleCutout(edit)) {
    const square = { width: THUMBNAIL_LONG_EDGE, height: THUMBNAIL_LONG_EDGE };
    return { ...square, frame: fitRect(NARROWEST_TILE, createRect(square)) };
  }
  const cropWindow = getCropWindow({ photoSize: photo, adjustments: edit, isCutout: false });
  return scaleToLongEdge(cropWindow, THUMBNAIL_LONG_EDGE);
}

async function removeThumbnails(fileStore: FileStore, directory: FilePath): Promise<void> {
  const paths = (await listEntryNames(fileStore, directory))
    .filter((name) => name.startsWith(THUMBNAIL_PREFIX))
    .map((name): FilePath => `${directory}/${name}`);
  await discardPaths(fileStore, paths);
}

async function buildThumbnail(services: ImportServices, itemId: string, photo: Photo) {
  const { fileStore } = services;
  const path = getThumbnailPath(itemId, photo);
  if (!photo.edit) {
    await ensureWorkingCopy(services, itemId, photo, THUMBNAIL_LONG_EDGE);
  } else if (!(await fileStore.exists(path))) {
    const image = await renderPhoto(services, itemId, photo, {
      ...getThumbnailFraming(photo, photo.edit),
      fitMode: 'fit',
      transparent: false,
      originalBackground: false,
    });
    const bytes = withDisposal((track) =>
      track(image).encodeToBytes(ImageFormat.JPEG, THUMBNAIL_JPEG_QUALITY),
    );
    await removeThumbnails(fileStore, getDerivedPhotoDirectory(itemId, photo.id));
    await writeDerivedFile(fileStore, path, bytes);
  }
}

/** Enqueues a build when the thumbnail is absent, so it must not run inside `enqueueWork`. */
export async function ensureThumbnail(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  signal?: AbortSignal,
): Promise<FilePath> {
  const path = getThumbnailPath(itemId, photo);
  if (!(await services.fileStore.exists(path))) {
    await enqueueWork(() => buildThumbnail(services, itemId, photo), signal);
  }
  return path;
}
