import type {
  SkCanvas,
  SkImage,
  SkPath,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';

import type { Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { yieldToEventLoop } from '../utils/scheduling';
import { type Track, withAsyncDisposal } from './disposal';
import { renderImage } from './images';
import { GUIDED_EDGE_SHADER, LOCAL_STATISTICS_SHADER, STATISTIC } from './maskRefinementShaders';
import {
  findOutlineRuns,
  findRuns,
  getRunValues,
  type MaskGrid,
  OPAQUE,
  type Run,
} from './maskRuns';
import { AlphaType, BlendMode, ColorType, FilterMode, MipmapMode, TileMode } from './skiaEnums';

/** The shaders run only within this many cells of the outline, a few percent of the frame. */
const EDGE_RADIUS = 2;

export interface RefinementInput {
  photo: SkImage;
  /** `photo` stretched to the size of the grids. */
  smallPhoto: SkImage;
  /** The model's soft output. */
  prediction: MaskGrid;
  /** The binary mask of the cells to keep. */
  selection: MaskGrid;
}

interface DrawingContext {
  skia: SkiaApi;
  track: Track;
}

function compileShader({ skia, track }: DrawingContext, source: string): SkRuntimeEffect {
  const effect = skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`RuntimeEffect.Make failed: source=${source}`);
  }
  return track(effect);
}

function createImageShader(
  { track }: DrawingContext,
  image: SkImage,
  filter: keyof typeof FilterMode,
): SkShader {
  return track(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode[filter], MipmapMode.None),
  );
}

function createRunsPath({ skia, track }: DrawingContext, runs: readonly Run[]): SkPath {
  const builder = track(skia.PathBuilder.Make());
  for (const { row, start, end } of runs) {
    builder.addRect({ x: start, y: row, width: end - start, height: 1 });
  }
  return track(builder.build());
}

function fillPath(
  { skia, track }: DrawingContext,
  canvas: SkCanvas,
  path: SkPath,
  shader?: SkShader,
): void {
  const paint = track(skia.Paint());
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setColor(skia.Color('white'));
  paint.setShader(shader ? track(shader) : null);
  canvas.drawPath(path, paint);
}

/** Binary, except beside the outline, where the prediction holds the edge's sub-cell position. */
function createMaskImage(
  { skia, track }: DrawingContext,
  { prediction, selection }: RefinementInput,
): SkImage {
  const { width, height } = selection;
  const mask = { width, height, values: selection.values.slice() };
  for (const run of findOutlineRuns(selection, 1)) {
    getRunValues(mask, run).set(getRunValues(prediction, run));
  }
  const info = { width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = skia.Image.MakeImage(info, track(skia.Data.fromBytes(mask.values)), width);
  if (!image) {
    throw new Error(`Image.MakeImage failed: width=${width} height=${height}`);
  }
  return track(image);
}

/** Returns one image for each STATISTIC, in the order that GUIDED_EDGE_SHADER declares them. */
async function renderLocalStatistics(
  context: DrawingContext,
  input: RefinementInput,
): Promise<SkImage[]> {
  const effect = compileShader(context, LOCAL_STATISTICS_SHADER);
  const children = [input.smallPhoto, createMaskImage(context, input)].map((image) =>
    createImageShader(context, image, 'Nearest'),
  );
  // Bilinear sampling reads one cell beyond EDGE_RADIUS.
  const path = createRunsPath(context, findOutlineRuns(input.selection, EDGE_RADIUS + 1));
  const images: SkImage[] = [];
  for (const statistic of Object.values(STATISTIC)) {
    const image = renderImage(context.skia, input.selection, (canvas) =>
      fillPath(context, canvas, path, effect.makeShaderWithChildren([statistic], children)),
    );
    images.push(context.track(image));
    await yieldToEventLoop();
  }
  return images;
}

/**
 * Upsamples the selection to a white image of `outputSize` whose alpha channel is the mask, with
 * an edge that follows the photo's own. The caller disposes the result.
 */
export function refineMask(
  skia: SkiaApi,
  input: RefinementInput,
  outputSize: Size,
): Promise<SkImage> {
  return withAsyncDisposal(async (track) => {
    const context = { skia, track };
    const { photo, selection } = input;
    const statistics = await renderLocalStatistics(context, input);
    const edgeShader = compileShader(context, GUIDED_EDGE_SHADER).makeShaderWithChildren(
      [photo.width() / selection.width, photo.height() / selection.height],
      [photo, ...statistics].map((image) => createImageShader(context, image, 'Linear')),
    );
    const selectionPath = createRunsPath(context, findRuns(selection, OPAQUE));
    const edgePath = createRunsPath(context, findOutlineRuns(selection, EDGE_RADIUS));

    return renderImage(skia, outputSize, (canvas) => {
      canvas.scale(outputSize.width / selection.width, outputSize.height / selection.height);
      fillPath(context, canvas, selectionPath);
      fillPath(context, canvas, edgePath, edgeShader);
    });
  });
}
