import { renderOnCheckerboard } from '../../imaging/checkerboard';
import { withAsyncDisposal } from '../../imaging/disposal';
import { ImageFormat } from '../../imaging/skiaEnums';
import type { SkiaApi } from '../../types/skia';
import { enqueueWork } from '../workQueue';
import { EXPORT_JPEG_QUALITY, type PackImage } from './packImages';

const PREVIEW_LONG_EDGE = 360;

/** Returns a data URI of `image` at a reduced size. */
export function renderPackPreview(
  skia: SkiaApi,
  image: PackImage,
  signal: AbortSignal,
): Promise<string> {
  const renderPreview = () =>
    withAsyncDisposal(async (track) => {
      const pixels = track(await image.render(PREVIEW_LONG_EDGE));
      const preview = track(renderOnCheckerboard(skia, pixels));
      return `data:image/jpeg;base64,${preview.encodeToBase64(ImageFormat.JPEG, EXPORT_JPEG_QUALITY)}`;
    });
  return enqueueWork(renderPreview, signal);
}
