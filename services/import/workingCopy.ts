import { isSrgb, parseColorProfile } from '../../imaging/colorProfile';
import { AppError } from '../../types/errors';
import type { Photo } from '../../types/item';
import type { FilePath, FileStore, Services } from '../interfaces';
import { createTemporaryPath, getDerivedPhotoDirectory, getItemFilePath } from '../paths';
import { discardPaths } from '../temporaryFiles';
import { extractJpegProfile } from './containers/jpeg';
import { createSrgbCopy } from './createSrgbCopy';
import type { DecodeRequest, WorkingCopyFormat } from './PhotoDecoder';

export type ImportServices = Pick<Services, 'skia' | 'fileStore' | 'photoDecoder'>;
type WorkingCopySource = Pick<DecodeRequest, 'sourcePath' | 'sourceFormat'>;

/** Long edges in pixels: for thumbnails, for exports, and for crops and cutouts that zoom in. */
export const WORKING_COPY_LEVELS = { small: 512, medium: 2048, large: 4096 } as const;

const pendingBuilds = new Map<FilePath, Promise<void>>();

/** Returns the smallest level that covers `minLongEdge` or the whole original. */
function selectLevel(photo: Photo, minLongEdge: number): number {
  const requiredLongEdge = Math.min(minLongEdge, Math.max(photo.width, photo.height));
  const levels = Object.values(WORKING_COPY_LEVELS);
  return levels.find((level) => level >= requiredLongEdge) ?? WORKING_COPY_LEVELS.large;
}

/** A PNG original may have an alpha channel, which JPEG cannot hold. */
function getWorkingCopyFormat(photo: Photo): WorkingCopyFormat {
  return photo.originalFormat === 'png' ? 'png' : 'jpeg';
}

export function getWorkingCopyPath(itemId: string, photo: Photo, minLongEdge: number): FilePath {
  const fileName = `working-${selectLevel(photo, minLongEdge)}.${getWorkingCopyFormat(photo)}`;
  return `${getDerivedPhotoDirectory(itemId, photo.id)}/${fileName}`;
}

/** Writes through a temporary file, because a partial file at `path` would never be rebuilt. */
export async function writeDerivedFile(
  fileStore: FileStore,
  path: FilePath,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = createTemporaryPath();
  try {
    await fileStore.writeBytes(temporaryPath, bytes);
    await fileStore.move(temporaryPath, path);
  } catch (error) {
    await discardPaths(fileStore, [temporaryPath]);
    throw error;
  }
}

/** Writes the level for `minLongEdge` from `source`, and returns its bytes. */
export async function writeWorkingCopy(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  minLongEdge: number,
  source: WorkingCopySource,
): Promise<Uint8Array> {
  const bytes = await createSrgbCopy(services, {
    ...source,
    outputFormat: getWorkingCopyFormat(photo),
    maxLongEdge: selectLevel(photo, minLongEdge),
  });
  await writeDerivedFile(services.fileStore, getWorkingCopyPath(itemId, photo, minLongEdge), bytes);
  return bytes;
}

async function resolveOriginalPath(
  fileStore: FileStore,
  itemId: string,
  photo: Photo,
): Promise<FilePath> {
  const path = getItemFilePath(itemId, photo.originalUri);
  if (!(await fileStore.exists(path))) {
    throw new AppError('photoMissing');
  }
  return path;
}

/** Whether a large copy would hold the same pixels as the original. */
async function isOriginalSufficient(
  fileStore: FileStore,
  itemId: string,
  photo: Photo,
): Promise<boolean> {
  const longEdge = Math.max(photo.width, photo.height);
  if (photo.originalFormat !== 'jpeg' || longEdge > WORKING_COPY_LEVELS.large) {
    return false;
  }
  const bytes = await fileStore.readBytes(await resolveOriginalPath(fileStore, itemId, photo));
  const extraction = extractJpegProfile(bytes);
  if (!extraction) {
    return true;
  }
  const profile = parseColorProfile(extraction.iccProfile);
  return profile !== undefined && isSrgb(profile);
}

/** The small level is derived from the medium one, which avoids decoding the original twice. */
async function resolveSource(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  minLongEdge: number,
): Promise<WorkingCopySource> {
  if (selectLevel(photo, minLongEdge) < selectLevel(photo, WORKING_COPY_LEVELS.medium)) {
    const sourcePath = await ensureWorkingCopy(services, itemId, photo, WORKING_COPY_LEVELS.medium);
    return { sourcePath, sourceFormat: getWorkingCopyFormat(photo) };
  }
  const sourcePath = await resolveOriginalPath(services.fileStore, itemId, photo);
  return { sourcePath, sourceFormat: photo.originalFormat };
}

/**
 * Returns the path of the smallest upright sRGB copy that covers `minLongEdge`, and builds it when
 * it is absent. Does not enqueue. Rejects with `photoMissing` when it cannot be rebuilt.
 *
 * The large level may be the original itself, whose EXIF orientation Skia applies while decoding.
 */
export async function ensureWorkingCopy(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  minLongEdge: number,
): Promise<FilePath> {
  const isLarge = selectLevel(photo, minLongEdge) === WORKING_COPY_LEVELS.large;
  if (isLarge && (await isOriginalSufficient(services.fileStore, itemId, photo))) {
    return getItemFilePath(itemId, photo.originalUri);
  }

  const path = getWorkingCopyPath(itemId, photo, minLongEdge);

  async function buildIfAbsent(): Promise<void> {
    if (!(await services.fileStore.exists(path))) {
      const source = await resolveSource(services, itemId, photo, minLongEdge);
      await writeWorkingCopy(services, itemId, photo, minLongEdge, source);
    }
  }

  const build =
    pendingBuilds.get(path) ?? buildIfAbsent().finally(() => pendingBuilds.delete(path));
  pendingBuilds.set(path, build);
  await build;
  return path;
}
