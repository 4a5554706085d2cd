import type { SkImage } from '@shopify/react-native-skia';

import { withAsyncDisposal } from '../../imaging/disposal';
import { getImageSize, readRgbaPixels, renderImage } from '../../imaging/images';
import { encodeMaskPng } from '../../imaging/maskPng';
import { refineMask } from '../../imaging/maskRefinement';
import { scaleToLongEdge } from '../../imaging/rects';
import { FilterMode, MipmapMode } from '../../imaging/skiaEnums';
import { AppError } from '../../types/errors';
import type { SkiaApi } from '../../types/skia';
import { yieldToEventLoop } from '../../utils/scheduling';
import type { ModelRuntime, Segmenter } from '../interfaces';
import { GRID_SIZE, MODEL_SIZE } from './model';
import { predictMask } from './predictMask';
import { selectGarment } from './selectGarment';

/** The largest export size. */
const MASK_LONG_EDGE = 2048;

interface SegmenterDependencies {
  skia: SkiaApi;
  modelRuntime: ModelRuntime;
}

/** The caller disposes the result. */
export function loadImage(skia: SkiaApi, imageUri: string): Promise<SkImage> {
  return withAsyncDisposal(async (track) => {
    const image = skia.Image.MakeImageFromEncoded(track(await skia.Data.fromURI(imageUri)));
    if (!image) {
      throw new AppError('damagedPhoto');
    }
    return image;
  });
}

function resizeToGrid(skia: SkiaApi, photo: SkImage): SkImage {
  return renderImage(skia, GRID_SIZE, (canvas) => {
    // The model ignores alpha, so a transparent photo is flattened onto white.
    canvas.clear(skia.Color('white'));
    canvas.scale(MODEL_SIZE / photo.width(), MODEL_SIZE / photo.height());
    canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/** The model runs off the JavaScript thread, and the steps around it yield to the UI. */
export function createSegmenter({ skia, modelRuntime }: SegmenterDependencies): Segmenter {
  return {
    segment: (imageUri) =>
      withAsyncDisposal(async (track) => {
        const photo = track(await loadImage(skia, imageUri));
        await yieldToEventLoop();
        const gridPixels = readRgbaPixels(track(resizeToGrid(skia, photo)));
        const prediction = await predictMask(modelRuntime, gridPixels);
        const selection = selectGarment(prediction);
        if (!selection) {
          throw new AppError('cutoutFailed');
        }
        await yieldToEventLoop();
        const input = { photo, gridPixels, prediction, selection };
        const maskSize = scaleToLongEdge(getImageSize(photo), MASK_LONG_EDGE);
        const mask = await refineMask(skia, input, maskSize);
        await yieldToEventLoop();
        return encodeMaskPng(skia, mask);
      }),
  };
}
