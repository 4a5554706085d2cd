import { withAsyncDisposal } from '../../imaging/disposal';
import { getImageSize, renderImage } from '../../imaging/images';
import { ImageFormat } from '../../imaging/skiaEnums';
import { loadImage } from '../../services/cutout/createSegmenter';
import type { Segmenter } from '../../services/interfaces';
import { AppError } from '../../types/errors';
import type { Rect } from '../../types/geometry';
import type { SkiaApi } from '../../types/skia';

/** The area that the fixed mask keeps, in fractions of the photo's width and height. */
export const FIXED_MASK_RECT: Rect = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

export function createFixedMaskSegmenter(skia: SkiaApi): Segmenter {
  return {
    segment: (imageUri) =>
      withAsyncDisposal(async (track) => {
        const size = getImageSize(track(await loadImage(skia, imageUri)));
        const paint = track(skia.Paint());
        paint.setColor(skia.Color('white'));
        const mask = renderImage(skia, size, (canvas) => {
          canvas.scale(size.width, size.height);
          canvas.drawRect(FIXED_MASK_RECT, paint);
        });
        return track(mask).encodeToBytes(ImageFormat.PNG);
      }),
  };
}

export function createThrowingSegmenter(): Segmenter {
  return { segment: () => Promise.reject(new AppError('cutoutFailed')) };
}
