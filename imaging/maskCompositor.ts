import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import type { Recipe, Stroke } from '../types/edit';
import type { Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { withDisposal } from './disposal';
import {
  createColorPaint,
  createImageShader,
  createShaderPaint,
  type DrawContext,
} from './drawing';
import { createSurface, decodeImage } from './images';
import { type MaskCoverage, measureCoverage } from './maskCoverage';
import { createScale } from './matrix';
import { scaleToLongEdge } from './rects';
import { BlendMode } from './skiaEnums';
import { drawStroke } from './strokes';

/** Strokes are rasterised at this size whatever the photo's, so their cost is constant. */
const MASK_LONG_EDGE = 2048;
/** Only a mask's alpha channel is read, so any opaque colour means "kept". */
const KEPT_HEX = '#FFFFFF';

type MaskSource = Pick<Recipe, 'maskPng' | 'strokes'>;

/** The base mask with the strokes applied. */
export interface Mask extends MaskCoverage {
  image: SkImage;
}

export interface MaskCompositor {
  /** Returns null when `source` has no base mask and no strokes. The caller disposes `image`. */
  renderMask(source: MaskSource): Mask | null;
  dispose(): void;
}

function isPrefix(prefix: MaskSource, source: MaskSource): boolean {
  return (
    prefix.maskPng === source.maskPng &&
    prefix.strokes.every((stroke, index) => stroke === source.strokes[index])
  );
}

/** Keeps its surface between calls, so that adding a stroke draws that stroke alone. */
export function createMaskCompositor(skia: SkiaApi, photoSize: Size): MaskCompositor {
  const size = scaleToLongEdge(photoSize, MASK_LONG_EDGE);
  const matrix = createScale(size.width, size.height);
  let surface: SkSurface | undefined;
  let paintedSource: MaskSource | undefined;

  function paintStrokes(context: DrawContext, strokes: Stroke[]): void {
    const paint = createColorPaint(context, KEPT_HEX);
    for (const stroke of strokes) {
      paint.setBlendMode(stroke.mode === 'keep' ? BlendMode.SrcOver : BlendMode.DstOut);
      drawStroke(context, stroke, matrix, paint);
    }
  }

  function paintBaseMask(context: DrawContext, maskPng: Uint8Array | undefined): void {
    const baseMask = maskPng && context.track(decodeImage(skia, maskPng));
    const paint = baseMask
      ? createShaderPaint(context, createImageShader(context, baseMask, matrix))
      : createColorPaint(context, KEPT_HEX);
    paint.setBlendMode(BlendMode.Src);
    context.canvas.drawPaint(paint);
  }

  function paintChanges(context: DrawContext, source: MaskSource): void {
    if (paintedSource && isPrefix(paintedSource, source)) {
      paintStrokes(context, source.strokes.slice(paintedSource.strokes.length));
    } else {
      paintBaseMask(context, source.maskPng);
      paintStrokes(context, source.strokes);
    }
  }

  function renderMaskImage(source: MaskSource): SkImage | undefined {
    if (source.strokes.length === 0) {
      return source.maskPng && decodeImage(skia, source.maskPng);
    }
    surface ??= createSurface(skia, size);
    const canvas = surface.getCanvas();
    withDisposal((track) => paintChanges({ skia, canvas, track }, source));
    paintedSource = source;
    return surface.makeImageSnapshot();
  }

  return {
    renderMask: (source) => {
      const image = renderMaskImage(source);
      return image ? { image, ...measureCoverage(skia, image) } : null;
    },
    dispose: () => {
      surface?.dispose();
      surface = undefined;
      paintedSource = undefined;
    },
  };
}
