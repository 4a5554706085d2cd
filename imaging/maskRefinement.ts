import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { yieldToEventLoop } from '../utils/scheduling';
import { BLOCK_SIZE, computeEdgeGuide } from './edgeGuide';
import { renderEdge } from './edgeRenderer';
import {
  createMaskGrid,
  findOutlineRuns,
  findRuns,
  getRunValues,
  type MaskGrid,
  OPAQUE,
  type Run,
  scaleRuns,
  TRANSPARENT,
} from './maskRuns';

/** The shaders run only within this many cells of the outline, a few percent of the frame. */
const EDGE_RADIUS = 2;
/** A cell with a lower smoothed value is too far outside for the edge to move into it. */
const MIN_VISIBLE_VALUE = 16;

export interface RefinementInput {
  photo: SkImage;
  /** The RGBA pixels of `photo`, stretched to the size of the grids. */
  gridPixels: Uint8Array;
  /** The model's soft output. */
  prediction: MaskGrid;
  /** The binary mask of the cells to keep. */
  selection: MaskGrid;
}

/** Binary, except beside the outline, where the prediction holds the edge's sub-cell position. */
function softenOutline({ prediction, selection }: RefinementInput): MaskGrid {
  const mask = { ...selection, values: selection.values.slice() };
  for (const run of findOutlineRuns(selection, 1)) {
    getRunValues(mask, run).set(getRunValues(prediction, run));
  }
  return mask;
}

function findEdgeRegion(selection: MaskGrid, smoothedMask: MaskGrid): Run[] {
  const region = createMaskGrid(selection);
  const binarizeValue = (value: number) => (value < MIN_VISIBLE_VALUE ? TRANSPARENT : OPAQUE);
  for (const run of findOutlineRuns(selection, EDGE_RADIUS)) {
    getRunValues(region, run).set(getRunValues(smoothedMask, run).map(binarizeValue));
  }
  return findRuns(region, OPAQUE);
}

/** Nearest-neighbour resizing of a binary mask. */
function resizeSelection(selection: MaskGrid, size: Size): MaskGrid {
  const mask = createMaskGrid(size);
  for (const { x, y, width, height } of scaleRuns(findRuns(selection, OPAQUE), selection, size)) {
    for (let row = y; row < y + height; row++) {
      getRunValues(mask, { row, start: x, end: x + width }).fill(OPAQUE);
    }
  }
  return mask;
}

/** Upsamples the selection to `outputSize`, with an edge that follows the photo's own. */
export async function refineMask(
  skia: SkiaApi,
  input: RefinementInput,
  outputSize: Size,
): Promise<MaskGrid> {
  const { photo, gridPixels, selection } = input;
  // Bilinear sampling reads one block beyond EDGE_RADIUS.
  const guideRegion = findOutlineRuns(selection, EDGE_RADIUS + BLOCK_SIZE);
  const guide = computeEdgeGuide(gridPixels, softenOutline(input), guideRegion);
  await yieldToEventLoop();

  const region = findEdgeRegion(selection, guide.smoothedMask);
  const mask = resizeSelection(selection, outputSize);
  renderEdge(skia, { photo, guide, region }, mask);
  return mask;
}
