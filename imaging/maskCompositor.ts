import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import type { Recipe, Stroke } from '../types/edit';
import type { Rect, Size } from '../types/geometry';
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
import { createRect, scaleToLongEdge } from './rects';
import { BlendMode, ClipOp } from './skiaEnums';
import { drawStroke, getStrokeBounds } from './strokes';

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

/** Keeps its surface between calls, so that adding or undoing a stroke repaints only that area. */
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

  function repaintArea(context: DrawContext, { maskPng, strokes }: MaskSource, area: Rect): void {
    const { canvas, track } = context;
    const baseMask = maskPng && track(decodeImage(skia, maskPng));
    const paint = baseMask
      ? createShaderPaint(context, createImageShader(context, baseMask, matrix))
      : createColorPaint(context, KEPT_HEX);
    paint.setBlendMode(BlendMode.Src);
    canvas.save();
    canvas.clipRect(area, ClipOp.Intersect, false);
    canvas.drawPaint(paint);
    paintStrokes(context, strokes);
    canvas.restore();
  }

  function paintChanges(context: DrawContext, source: MaskSource): void {
    if (!paintedSource || paintedSource.maskPng !== source.maskPng) {
      repaintArea(context, source, createRect(size));
      return;
    }
    const paintedStrokes = paintedSource.strokes;
    const changeIndex = paintedStrokes.findIndex((stroke, i) => stroke !== source.strokes[i]);
    if (changeIndex === -1) {
      paintStrokes(context, source.strokes.slice(paintedStrokes.length));
      return;
    }
    const changed = [...paintedStrokes.slice(changeIndex), ...source.strokes.slice(changeIndex)];
    repaintArea(context, source, getStrokeBounds(changed, matrix));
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
