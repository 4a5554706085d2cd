import type {
  SkCanvas,
  SkImage,
  SkPaint,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';

import type { SkiaApi } from '../types/skia';
import type { Track } from './disposal';
import { createScale, type Matrix, multiplyMatrices, toMatrix3x3 } from './matrix';
import { FilterMode, MipmapMode, TileMode } from './skiaEnums';

/** What a drawing function needs. It passes every Skia object that it creates to `track`. */
export interface DrawContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  track: Track;
}

export type SkiaContext = Omit<DrawContext, 'canvas'>;

export function compileShader({ skia, track }: SkiaContext, source: string): SkRuntimeEffect {
  const effect = skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`RuntimeEffect.Make failed: source=${source}`);
  }
  return track(effect);
}

export function createColorPaint({ skia, track }: DrawContext, hex: string, opacity = 1): SkPaint {
  'worklet';
  const paint = track(skia.Paint());
  paint.setColor(skia.Color(hex));
  paint.setAlphaf(opacity);
  return paint;
}

export function createShaderPaint({ skia, track }: DrawContext, shader: SkShader): SkPaint {
  'worklet';
  const paint = track(skia.Paint());
  paint.setShader(shader);
  return paint;
}

/** `matrix` maps the image's normalised coordinates to the canvas. */
export function createImageShader(
  { skia, track }: DrawContext,
  image: SkImage,
  matrix: Matrix,
): SkShader {
  'worklet';
  const pixelMatrix = multiplyMatrices(matrix, createScale(1 / image.width(), 1 / image.height()));
  return track(
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.Nearest,
      track(skia.Matrix(toMatrix3x3(pixelMatrix))),
    ),
  );
}
