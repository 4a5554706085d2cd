import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createReader, errors } from 'exifreader/core';
import { heic, jpeg, png } from 'exifreader/formats';
import { gps, xmp } from 'exifreader/groups';

import { AppError } from '../../types/errors';
import type { Size } from '../../types/geometry';
import { type PhotoFormat, photoFormatSchema } from '../../types/item';

/** `width` and `height` are as stored, before any orientation is applied. */
export interface PhotoHeader extends Size {
  format: PhotoFormat;
  hasLocation: boolean;
}

const metadataReader = createReader({
  formats: [jpeg, heic, png],
  groups: [gps, xmp],
  // XMP is XML, and Hermes has no DOMParser.
  domParser: new DOMParser({ onError: onErrorStopParsing }),
});

/** Rejects with the `AppError` code `unsupportedFormat` or `damagedPhoto`. Decodes no pixels. */
export async function readPhotoHeader(bytes: Uint8Array): Promise<PhotoHeader> {
  const tags = await metadataReader.load(bytes).catch((cause: unknown) => {
    const isUnsupported = cause instanceof errors.UnsupportedFormatError;
    throw new AppError(isUnsupported ? 'unsupportedFormat' : 'damagedPhoto', { cause });
  });

  const format = photoFormatSchema.parse(tags.file?.FileType?.value);
  const sizeTags = format === 'png' ? tags.png : tags.file;
  const width = sizeTags?.['Image Width']?.value;
  const height = sizeTags?.['Image Height']?.value;
  if (!width || !height) {
    throw new AppError('damagedPhoto');
  }

  // Android's picker redacts a location by zeroing its values, which then read as 0 or NaN.
  const hasExifLocation = Boolean(tags.gps?.Latitude || tags.gps?.Longitude);
  return { format, width, height, hasLocation: hasExifLocation || Boolean(tags.xmp?.GPSLatitude) };
}
