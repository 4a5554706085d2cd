import type { SkImage, SkPaint, SkPath, SkShader } from '@shopify/react-native-skia';

import type { Tone } from '../types/edit';
import type { Rect } from '../types/geometry';
import { createImageShader, createShaderPaint, type DrawContext } from './drawing';
import type { PhotoLayout } from './layout';
import { COVERAGE_GRID_LONG_EDGE, type MaskCoverage } from './maskCoverage';
import {
  createTranslation,
  getMappedLongEdge,
  type Matrix,
  multiplyMatrices,
  toMatrix3x3,
} from './matrix';
import { insetRect, UNIT_RECT } from './rects';
import { BlendMode, ClipOp } from './skiaEnums';
import { getToneMatrix, isNeutralTone } from './tone';

/** Below this scale, one bilinear sample per pixel turns fine stripes into visible bands. */
const MIN_SINGLE_SAMPLE_SCALE = 0.87;
/** How far, in output pixels, filtering can spread the mask beyond its coverage. */
const FILTER_RADIUS_PIXELS = 2;
const PIXEL_TOLERANCE = 0.01;

export interface PhotoLayer {
  /** A working copy of any size. */
  image: SkImage;
  /** In device pixels. */
  layout: PhotoLayout;
  tone: Tone;
  mask?: SkImage;
}

/**
 * When minifying, averages two samples half an output pixel apart on each axis. That cancels the
 * frequency of the output grid, whose beat with a fine pattern is what shows as moiré.
 */
function createPhotoShader(context: DrawContext, image: SkImage, matrix: Matrix): SkShader {
  'worklet';
  const { skia, track } = context;
  const scale = getMappedLongEdge(matrix) / Math.max(image.width(), image.height());
  if (scale >= MIN_SINGLE_SAMPLE_SCALE) {
    return createImageShader(context, image, matrix);
  }
  const createSample = (offset: number) =>
    createImageShader(context, image, multiplyMatrices(createTranslation(offset, offset), matrix));
  const halfAlpha = track(skia.Shader.MakeColor(Float32Array.of(0, 0, 0, 0.5)));
  const halfSample = track(skia.Shader.MakeBlend(BlendMode.DstIn, createSample(0.25), halfAlpha));
  return track(skia.Shader.MakeBlend(BlendMode.SrcATop, createSample(-0.25), halfSample));
}

/** A paint that fills any shape with the toned and masked photo. */
export function createPhotoPaint(context: DrawContext, layer: PhotoLayer): SkPaint {
  'worklet';
  const { skia, track } = context;
  const { image, layout, tone, mask } = layer;
  let shader = createPhotoShader(context, image, layout.matrix);
  if (mask) {
    const maskShader = createImageShader(context, mask, layout.matrix);
    shader = track(skia.Shader.MakeBlend(BlendMode.DstIn, shader, maskShader));
  }
  const paint = createShaderPaint(context, shader);
  if (!isNeutralTone(tone)) {
    paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(getToneMatrix(tone))));
  }
  return paint;
}

function createRectsPath({ skia, track }: DrawContext, rects: Rect[], matrix: Matrix): SkPath {
  'worklet';
  const builder = track(skia.PathBuilder.Make());
  for (const rect of rects) {
    builder.addRect(rect);
  }
  builder.transform(track(skia.Matrix(toMatrix3x3(matrix))));
  return track(builder.detach());
}

/** Limits later drawing to the visible part of the photo. */
export function clipToPhoto(context: DrawContext, { matrix, clip }: PhotoLayout): void {
  'worklet';
  context.canvas.clipRect(clip, ClipOp.Intersect, false);
  context.canvas.clipPath(createRectsPath(context, [UNIT_RECT], matrix), ClipOp.Intersect, true);
}

/** Whether every image pixel lands unchanged on one output pixel. */
function isPixelCopy({ image, layout: { matrix }, tone, mask }: PhotoLayer): boolean {
  'worklet';
  const errors = [
    matrix[0] - image.width(),
    matrix[1],
    matrix[2] - Math.round(matrix[2]),
    matrix[3],
    matrix[4] - image.height(),
    matrix[5] - Math.round(matrix[5]),
  ];
  return !mask && isNeutralTone(tone) && Math.hypot(...errors) < PIXEL_TOLERANCE;
}

/** Draws the photo over the backdrop, for the editor, thumbnails, previews and exports alike. */
export function drawPhoto(context: DrawContext, layer: PhotoLayer): void {
  'worklet';
  const { canvas } = context;
  const { matrix, clip } = layer.layout;
  canvas.save();
  canvas.clipRect(clip, ClipOp.Intersect, false);
  if (isPixelCopy(layer)) {
    canvas.drawImage(layer.image, Math.round(matrix[2]), Math.round(matrix[5]));
  } else {
    const path = createRectsPath(context, [UNIT_RECT], matrix);
    canvas.drawPath(path, createPhotoPaint(context, layer));
  }
  canvas.restore();
}

/**
 * Gives the pixels of `drawPhoto` at a fraction of the cost on a CPU surface: it skips the removed
 * area, and samples the mask only along the garment's edge.
 */
export function drawPhotoByCoverage(
  context: DrawContext,
  layer: PhotoLayer,
  coverage: MaskCoverage,
): void {
  const { canvas } = context;
  const { matrix } = layer.layout;
  const margin = 0.5 / COVERAGE_GRID_LONG_EDGE + FILTER_RADIUS_PIXELS / getMappedLongEdge(matrix);
  const createRegion = (rects: Rect[]) =>
    createRectsPath(
      context,
      rects.map((rect) => insetRect(rect, -margin)),
      matrix,
    );
  const keptRegion = createRegion(coverage.keptRects);
  const removedRegion = createRegion(coverage.removedRects);
  const interiorPass = { clipOp: ClipOp.Difference, mask: undefined };
  const edgePass = { clipOp: ClipOp.Intersect, mask: layer.mask };

  for (const { clipOp, mask } of [interiorPass, edgePass]) {
    canvas.save();
    canvas.clipPath(keptRegion, ClipOp.Intersect, false);
    canvas.clipPath(removedRegion, clipOp, false);
    drawPhoto(context, { ...layer, mask });
    canvas.restore();
  }
}
