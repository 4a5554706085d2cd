import { WHITE_BACKDROP_HEX } from '../../constants/backdrops';
import { planDownscaleSteps } from '../../imaging/downscaleSteps';
import {
  type DecodeRequest,
  type PhotoDecoder,
  WORKING_COPY_JPEG_QUALITY,
} from '../../services/import/PhotoDecoder';
import type { FileStore } from '../../services/interfaces';
import type { Size } from '../../types/geometry';
import { decodeHeic } from './decodeHeic';

function drawResized(source: CanvasImageSource, { width, height }: Size, flattenOnWhite: boolean) {
  const canvas = new OffscreenCanvas(width, height);
  // This option selects a software canvas, which has no texture size limit.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`getContext failed: width=${width} height=${height}`);
  }
  if (flattenOnWhite) {
    context.fillStyle = WHITE_BACKDROP_HEX;
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

function drawDownscaled(bitmap: ImageBitmap, request: DecodeRequest): OffscreenCanvas {
  const [firstSize = bitmap, ...laterSizes] = planDownscaleSteps(bitmap, request.maxLongEdge);
  let canvas = drawResized(bitmap, firstSize, request.outputFormat === 'jpeg');
  for (const size of laterSizes) {
    canvas = drawResized(canvas, size, false);
  }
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
