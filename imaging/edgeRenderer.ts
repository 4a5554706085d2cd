import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Rect, Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { withDisposal } from './disposal';
import { compileShader, createShaderPaint, type SkiaContext } from './drawing';
import type { EdgeGuide } from './edgeGuide';
import { createGreyscaleImage, createImage, readRgbaPixels, renderImage } from './images';
import { type MaskGrid, type Run, scaleRuns } from './maskRuns';
import { forEachPixel, scaleSize } from './rects';
import { AlphaType, BlendMode, ColorType, FilterMode, MipmapMode, TileMode } from './skiaEnums';

const SCORE_PIXELS_PER_CELL = 2;

/**
 * The score, in red, is above 0.5 inside the garment. It moves the smoothed outline, by up to about
 * one cell, to where the photo changes from the local garment colour to the local backdrop colour.
 */
const SCORE_SHADER = `
uniform shader photo;
uniform shader classifiers;
uniform shader confidences;
uniform shader smoothedMask;

const float COLOR_WEIGHT = 0.6;
// Inward bias of the score: x where colour cannot locate the edge, and y where it can.
const float2 INSET = float2(0.26, 0.06);

float4 main(float2 position) {
  float confidence = confidences.eval(position).r;
  float garmentFraction =
    dot(photo.eval(position).rgb1, classifiers.eval(position)) / max(confidence, 0.001);
  // The ramp is centred above 0.5, so that mixed pixels leave no rim of the old backdrop.
  float colorScore = smoothstep(0.3, 1.0, garmentFraction) - 0.5;
  float correction = mix(-INSET.x, COLOR_WEIGHT * colorScore - INSET.y, confidence);
  return float4(smoothedMask.eval(position).r + correction, 1, 0, 1);
}
`;

/** Thresholding after interpolation keeps the edge sharp at a higher resolution than the score's. */
const THRESHOLD_SHADER = `
uniform shader scores;

const float FEATHER = 0.14;

float4 main(float2 position) {
  float4 score = scores.eval(position);
  // Green is 1 wherever a score was rendered, so the division excludes all other pixels.
  return float4(smoothstep(0.5 - FEATHER, 0.5 + FEATHER, score.r / score.g));
}
`;

export interface EdgeInput {
  photo: SkImage;
  guide: EdgeGuide;
  /** The cells to render. */
  region: readonly Run[];
}

function stretchImage({ skia, track }: SkiaContext, image: SkImage, size: Size): SkShader {
  const matrix = track(skia.Matrix());
  matrix.scale(size.width / image.width(), size.height / image.height());
  const { Clamp } = TileMode;
  return track(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix));
}

/** In the order of SCORE_SHADER's uniforms. */
function createGuideImages({ skia, track }: SkiaContext, guide: EdgeGuide): SkImage[] {
  const { width, height } = guide.confidences;
  // Skia passes premultiplied pixels to a shader unchanged.
  const info = { width, height, colorType: ColorType.RGBA_F32, alphaType: AlphaType.Premul };
  return [
    track(createImage(skia, info, new Uint8Array(guide.classifiers.buffer))),
    track(createGreyscaleImage(skia, guide.confidences)),
    track(createGreyscaleImage(skia, guide.smoothedMask)),
  ];
}

function copyAlpha(image: SkImage, rect: Rect, mask: MaskGrid): void {
  const pixels = readRgbaPixels(image, rect);
  forEachPixel(rect, (x, y) => {
    const index = (y - rect.y) * rect.width + (x - rect.x);
    mask.values[y * mask.width + x] = pixels[4 * index + 3] ?? 0;
  });
}

/** Overwrites the pixels of `mask` that lie in the region. */
export function renderEdge(
  skia: SkiaApi,
  { photo, guide, region }: EdgeInput,
  mask: MaskGrid,
): void {
  withDisposal((track) => {
    const context = { skia, track };

    function renderPass(source: string, inputs: SkImage[], size: Size): SkImage {
      const children = inputs.map((image) => stretchImage(context, image, size));
      const shader = track(compileShader(context, source).makeShaderWithChildren([], children));
      const builder = track(skia.PathBuilder.Make());
      scaleRuns(region, guide.smoothedMask, size).forEach((rect) => builder.addRect(rect));
      const image = renderImage(skia, size, (canvas) => {
        const paint = createShaderPaint({ ...context, canvas }, shader);
        paint.setAntiAlias(false);
        paint.setBlendMode(BlendMode.Src);
        canvas.drawPath(track(builder.build()), paint);
      });
      return track(image);
    }

    const scoreInputs = [photo, ...createGuideImages(context, guide)];
    const scoreSize = scaleSize(guide.smoothedMask, SCORE_PIXELS_PER_CELL);
    const scores = renderPass(SCORE_SHADER, scoreInputs, scoreSize);
    const edge = renderPass(THRESHOLD_SHADER, [scores], mask);
    for (const rect of scaleRuns(region, guide.smoothedMask, mask)) {
      copyAlpha(edge, rect, mask);
    }
  });
}
