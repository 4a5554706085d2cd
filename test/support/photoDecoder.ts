import sharp from 'sharp';

import { type PhotoDecoder, WORKING_COPY_JPEG_QUALITY } from '../../services/import/PhotoDecoder';
import type { FileStore } from '../../services/interfaces';

/**
 * Like the phone's decoder, it leaves pixels in their own colour space and embeds the profile.
 * Like an old Android version, it cannot decode HEIC.
 */
export function createNodePhotoDecoder(fileStore: FileStore): PhotoDecoder {
  return {
    async createUprightCopy({ sourcePath, outputFormat, maxLongEdge }) {
      const image = sharp(await fileStore.readBytes(sourcePath))
        .autoOrient()
        .keepIccProfile()
        .resize(maxLongEdge, maxLongEdge, {
          fit: 'inside',
          withoutEnlargement: true,
          fastShrinkOnLoad: false,
        });
      return outputFormat === 'png'
        ? image.png().toBuffer()
        : image.jpeg({ quality: WORKING_COPY_JPEG_QUALITY * 100 }).toBuffer();
    },
  };
}
