import { WHITE_BACKDROP_HEX } from '../../constants/backdrops';
import {
  type DecodeRequest,
  type PhotoDecoder,
  WORKING_COPY_JPEG_QUALITY,
} from '../../services/import/PhotoDecoder';
import type { FileStore } from '../../services/interfaces';
import { decodeHeic } from './decodeHeic';

function drawDownscaled(bitmap: ImageBitmap, request: DecodeRequest): OffscreenCanvas {
  const scale = Math.min(1, request.maxLongEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  // A software canvas has no texture size limit.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`getContext failed: width=${width} height=${height}`);
  }
  if (request.outputFormat === 'jpeg') {
    context.fillStyle = WHITE_BACKDROP_HEX;
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas;
}

/** The browser applies the orientation while decoding, and converts to sRGB while drawing. */
export function createBrowserPhotoDecoder(fileStore: FileStore): PhotoDecoder {
  return {
    async createUprightCopy(request) {
      const bytes = new Uint8Array(await fileStore.readBytes(request.sourcePath));
      const source = request.sourceFormat === 'heic' ? await decodeHeic(bytes) : new Blob([bytes]);
      const bitmap = await createImageBitmap(source);
      try {
        const blob = await drawDownscaled(bitmap, request).convertToBlob({
          type: `image/${request.outputFormat}`,
          quality: WORKING_COPY_JPEG_QUALITY,
        });
        return new Uint8Array(await blob.arrayBuffer());
      } finally {
        bitmap.close();
      }
    },
  };
}
