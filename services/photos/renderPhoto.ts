import type { SkImage } from '@shopify/react-native-skia';

import { withAsyncDisposal, withDisposal } from '../../imaging/disposal';
import { drawPhoto, drawPhotoByCoverage } from '../../imaging/drawPhoto';
import { renderImage } from '../../imaging/images';
import {
  computeLayout,
  type ContentGeometry,
  type FitMode,
  snapLayout,
} from '../../imaging/layout';
import { createMaskCompositor } from '../../imaging/maskCompositor';
import { getMappedLongEdge } from '../../imaging/matrix';
import { createRect } from '../../imaging/rects';
import type { Rect, Size } from '../../types/geometry';
import type { Photo } from '../../types/item';
import { adjustRecipe, getBackdropHex, isCutoutVisible } from '../../utils/edit';
import { yieldToEventLoop } from '../../utils/scheduling';
import type { ImportServices } from '../import/workingCopy';
import { loadRecipe, loadWorkingImage } from './loadPhoto';

/** Enlarging a working copy by up to this factor is about as sharp as reducing the next level. */
const MAX_UPSCALE = 1.2;

export interface RenderOptions extends Size {
  fitMode: FitMode;
  /** Leaves out the backdrop of a cutout. Other photos stay opaque. */
  transparent: boolean;
  /** Ignores a cutout's mask, backdrop and padding. Overrides `transparent`. */
  originalBackground: boolean;
  /** The part of the image that the photo is laid out in. Defaults to all of it. */
  frame?: Rect;
}

/** Draws the finished photo on a CPU surface. Does not enqueue. The caller disposes the result. */
export async function renderPhoto(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  options: RenderOptions,
): Promise<SkImage> {
  const { skia } = services;
  const { fitMode, transparent, originalBackground, frame = createRect(options) } = options;
  const recipe = await loadRecipe(services, itemId, photo);
  const isCutoutHidden = originalBackground && isCutoutVisible(recipe);
  const { adjustments } = isCutoutHidden
    ? adjustRecipe(recipe, { background: { type: 'original' }, padding: 0 })
    : recipe;
  const isMasked = !originalBackground && isCutoutVisible(recipe);
  const mask = isMasked
    ? withDisposal((track) => track(createMaskCompositor(skia, photo)).renderMask(recipe))
    : null;

  return withAsyncDisposal(async (track) => {
    const maskImage = mask ? track(mask.image) : undefined;
    const geometry: ContentGeometry = {
      photoSize: photo,
      adjustments,
      isCutout: mask !== null,
      outline: mask?.outline ?? [],
    };
    const layout = snapLayout(computeLayout(geometry, frame, fitMode));
    const minLongEdge = getMappedLongEdge(layout.matrix) / MAX_UPSCALE;
    const image = track(await loadWorkingImage(services, itemId, photo, minLongEdge));
    const layer = { image, layout, tone: adjustments, mask: maskImage };
    await yieldToEventLoop();

    return renderImage(skia, options, (canvas) => {
      if (!(mask && transparent)) {
        canvas.clear(skia.Color(getBackdropHex(adjustments)));
      }
      if (mask) {
        drawPhotoByCoverage({ skia, canvas, track }, layer, mask);
      } else {
        drawPhoto({ skia, canvas, track }, layer);
      }
    });
  });
}
