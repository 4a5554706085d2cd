import { AppError } from '../../types/errors';
import type { FilePath, FileStore } from '../interfaces';
import { isHeicComplete } from './containers/heic';
import { isJpegComplete } from './containers/jpeg';
import { isPngComplete } from './containers/png';
import { type PhotoHeader, readPhotoHeader } from './photoHeader';

export const MAX_PHOTO_MEGAPIXELS = 250;
export const MAX_PHOTO_MEGABYTES = 150;

/** Decoders accept a truncated file and fill the rest with grey, so its structure is checked. */
const COMPLETENESS_CHECKS = { jpeg: isJpegComplete, heic: isHeicComplete, png: isPngComplete };

export function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new AppError('fileTooLarge', { params: { maxMegabytes: MAX_PHOTO_MEGABYTES } });
  }
}

/** Returns the header of an importable photo, or rejects with an `AppError` for the cause. */
export async function validatePhoto(fileStore: FileStore, path: FilePath): Promise<PhotoHeader> {
  const byteCount = await fileStore.getSize(path);
  if (byteCount === 0) {
    throw new AppError('emptyFile');
  }
  assertWithinSizeLimit(byteCount);

  const bytes = await fileStore.readBytes(path);
  const header = await readPhotoHeader(bytes);
  const megapixels = Math.ceil((header.width * header.height) / 1e6);
  if (megapixels > MAX_PHOTO_MEGAPIXELS) {
    const params = { megapixels, maxMegapixels: MAX_PHOTO_MEGAPIXELS };
    throw new AppError('photoTooLarge', { params });
  }
  if (!COMPLETENESS_CHECKS[header.format](bytes)) {
    throw new AppError('damagedPhoto');
  }
  return header;
}
