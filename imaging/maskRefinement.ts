import type { SkCanvas, SkImage, SkPath, SkShader } from '@shopify/react-native-skia';

import type { Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { yieldToEventLoop } from '../utils/scheduling';
import { withAsyncDisposal } from './disposal';
import { compileShader, type SkiaContext } from './drawing';
import { renderImage } from './images';
import {
  GUIDED_EDGE_SHADER,
  LOCAL_COLOR_SHADER,
  SMOOTHED_MASK_SHADER,
} from './maskRefinementShaders';
import {
  findOutlineRuns,
  findRuns,
  getRunValues,
  type MaskGrid,
  OPAQUE,
  type Run,
} from './maskRuns';
import { scaleSize } from './rects';
import { AlphaType, BlendMode, ColorType, FilterMode, MipmapMode, TileMode } from './skiaEnums';

/** The shaders run only within this many cells of the outline, a few percent of the frame. */
const EDGE_RADIUS = 2;
const CELLS_PER_COLOR_PIXEL = 2;
const GARMENT_SIDE = 1;
const BACKDROP_SIDE = 0;

export interface RefinementInput {
  photo: SkImage;
  /** `photo` stretched to the size of the grids. */
  smallPhoto: SkImage;
  /** The model's soft output. */
  prediction: MaskGrid;
  /** The binary mask of the cells to keep. */
  selection: MaskGrid;
}

/** Stretches `image` over `grid`, so that every shader works in cell coordinates. */
function createCellShader(
  { skia, track }: SkiaContext,
  image: SkImage,
  grid: Size,
  filter: keyof typeof FilterMode,
): SkShader {
  const matrix = track(skia.Matrix());
  matrix.scale(grid.width / image.width(), grid.height / image.height());
  const { Clamp } = TileMode;
  return track(image.makeShaderOptions(Clamp, Clamp, FilterMode[filter], MipmapMode.None, matrix));
}

function createRunsPath({ skia, track }: SkiaContext, runs: readonly Run[]): SkPath {
  const builder = track(skia.PathBuilder.Make());
  for (const { row, start, end } of runs) {
    builder.addRect({ x: start, y: row, width: end - start, height: 1 });
  }
  return track(builder.build());
}

function fillPath(
  { skia, track }: SkiaContext,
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
  { skia, track }: SkiaContext,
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

/** Renders `shader` along the outline, at one pixel for each `cellsPerPixel` cells. */
function rasterizeAlongOutline(
  context: SkiaContext,
  selection: MaskGrid,
  shader: SkShader,
  cellsPerPixel: number,
): SkShader {
  // Bilinear sampling reads one pixel beyond EDGE_RADIUS.
  const path = createRunsPath(context, findOutlineRuns(selection, EDGE_RADIUS + cellsPerPixel));
  const image = renderImage(context.skia, scaleSize(selection, 1 / cellsPerPixel), (canvas) => {
    canvas.scale(1 / cellsPerPixel, 1 / cellsPerPixel);
    fillPath(context, canvas, path, shader);
  });
  return createCellShader(context, context.track(image), selection, 'Linear');
}

async function createEdgeShader(context: SkiaContext, input: RefinementInput): Promise<SkShader> {
  const { selection } = input;
  const photo = createCellShader(context, input.photo, selection, 'Linear');
  const smallPhoto = createCellShader(context, input.smallPhoto, selection, 'Nearest');
  const maskImage = createMaskImage(context, input);
  const nearestMask = createCellShader(context, maskImage, selection, 'Nearest');
  const linearMask = createCellShader(context, maskImage, selection, 'Linear');

  const colorEffect = compileShader(context, LOCAL_COLOR_SHADER);
  const localColors: SkShader[] = [];
  for (const side of [GARMENT_SIDE, BACKDROP_SIDE]) {
    const shader = colorEffect.makeShaderWithChildren([side], [smallPhoto, nearestMask]);
    localColors.push(rasterizeAlongOutline(context, selection, shader, CELLS_PER_COLOR_PIXEL));
    await yieldToEventLoop();
  }

  const blurEffect = compileShader(context, SMOOTHED_MASK_SHADER);
  const blur = blurEffect.makeShaderWithChildren([], [linearMask]);
  const children = [photo, ...localColors, rasterizeAlongOutline(context, selection, blur, 1)];
  return compileShader(context, GUIDED_EDGE_SHADER).makeShaderWithChildren([], children);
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
    const { selection } = input;
    const edgeShader = await createEdgeShader(context, input);
    const selectionPath = createRunsPath(context, findRuns(selection, OPAQUE));
    const edgePath = createRunsPath(context, findOutlineRuns(selection, EDGE_RADIUS));

    return renderImage(skia, outputSize, (canvas) => {
      canvas.scale(outputSize.width / selection.width, outputSize.height / selection.height);
      fillPath(context, canvas, selectionPath);
      fillPath(context, canvas, edgePath, edgeShader);
    });
  });
}
