import type { Point, Size } from '../types/geometry';
import {
  type ColorClassifier,
  fitColorClassifier,
  type Rgb,
  type WeightedColor,
} from './colorClassifier';
import { type MaskGrid, OPAQUE, type Run, scaleRuns, TRANSPARENT } from './maskRuns';
import { clamp, forEachPixel, getCenter, scaleSize } from './rects';

/** One colour classifier serves a square block with this many cells on each side. */
export const BLOCK_SIZE = 2;
/** A cell is a sample of garment or backdrop when its mask value is this close to that extreme. */
const SAMPLE_TOLERANCE = 26;
/** Three rings of four cells, relative to the centre of a block. */
const SAMPLE_OFFSETS: Point[] = [
  { x: 0.5, y: 0.5 },
  { x: 2.5, y: 1.5 },
  { x: 4.5, y: -0.5 },
].flatMap(({ x, y }) => [
  { x, y },
  { x: -y, y: x },
  { x: -x, y: -y },
  { x: y, y: -x },
]);

/** RGBA pixels in row-major order. */
export interface Texture extends Size {
  pixels: Uint8Array | Float32Array;
}

/** The low-resolution inputs of the edge shader. */
export interface EdgeGuide {
  /** For each block: the classifier's weights in RGB and its bias in alpha. */
  classifiers: Texture;
  /** For each cell: the smoothed mask in red and the classifier's confidence in green. */
  cells: Texture;
}

function getClampedIndex({ width, height }: Size, x: number, y: number): number {
  return clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1);
}

function readColor(rgba: Uint8Array, index: number): Rgb {
  const offset = 4 * index;
  return [(rgba[offset] ?? 0) / 255, (rgba[offset + 1] ?? 0) / 255, (rgba[offset + 2] ?? 0) / 255];
}

function fitClassifierAt(rgba: Uint8Array, mask: MaskGrid, center: Point): ColorClassifier | null {
  const garmentSamples: WeightedColor[] = [];
  const backdropSamples: WeightedColor[] = [];
  for (const { x, y } of SAMPLE_OFFSETS) {
    const index = getClampedIndex(mask, Math.floor(center.x + x), Math.floor(center.y + y));
    const value = mask.values[index] ?? TRANSPARENT;
    const weight = SAMPLE_TOLERANCE - Math.min(value, OPAQUE - value);
    if (weight > 0) {
      const samples = value > OPAQUE / 2 ? garmentSamples : backdropSamples;
      samples.push({ color: readColor(rgba, index), weight });
    }
  }
  return fitColorClassifier(garmentSamples, backdropSamples);
}

function blurHorizontally(values: Uint8Array, index: number): number {
  return ((values[index - 1] ?? 0) + 2 * (values[index] ?? 0) + (values[index + 1] ?? 0)) / 4;
}

/**
 * A 3 x 3 binomial blur, which turns a stepped edge into a ramp. A cell on the grid's border takes
 * the value of its inner neighbour.
 */
function blurCell({ width, height, values }: MaskGrid, x: number, y: number): number {
  const index = clamp(y, 1, height - 2) * width + clamp(x, 1, width - 2);
  const above = blurHorizontally(values, index - width);
  const below = blurHorizontally(values, index + width);
  return (above + 2 * blurHorizontally(values, index) + below) / 4;
}

/** Fills the guide within `region` only. `rgba` is the photo at the size of `mask`. */
export function computeEdgeGuide(
  rgba: Uint8Array,
  mask: MaskGrid,
  region: readonly Run[],
): EdgeGuide {
  const { width, height } = mask;
  const blockGrid = scaleSize(mask, 1 / BLOCK_SIZE);
  const classifierPixels = new Float32Array(4 * blockGrid.width * blockGrid.height);
  const cellPixels = new Uint8Array(4 * width * height);

  function writeBlock(column: number, row: number): void {
    const block = {
      x: column * BLOCK_SIZE,
      y: row * BLOCK_SIZE,
      width: BLOCK_SIZE,
      height: BLOCK_SIZE,
    };
    const classifier = fitClassifierAt(rgba, mask, getCenter(block));
    if (classifier) {
      const offset = 4 * (row * blockGrid.width + column);
      classifierPixels.set(classifier.weights, offset);
      classifierPixels[offset + 3] = classifier.bias;
    }
    forEachPixel(block, (x, y) => {
      const offset = 4 * (y * width + x);
      cellPixels[offset] = blurCell(mask, x, y);
      cellPixels[offset + 1] = OPAQUE * (classifier?.confidence ?? 0);
      cellPixels[offset + 3] = OPAQUE;
    });
  }

  for (const rect of scaleRuns(region, mask, blockGrid)) {
    forEachPixel(rect, writeBlock);
  }
  return {
    classifiers: { ...blockGrid, pixels: classifierPixels },
    cells: { width, height, pixels: cellPixels },
  };
}
