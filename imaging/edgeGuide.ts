import type { Point, Size } from '../types/geometry';
import {
  type ColorClassifier,
  fitColorClassifier,
  type Rgb,
  type WeightedColor,
} from './colorClassifier';
import {
  createMaskGrid,
  type MaskGrid,
  OPAQUE,
  type Run,
  scaleRuns,
  TRANSPARENT,
} from './maskRuns';
import { clamp, forEachPixel, getCenter, scaleSize } from './rects';

/** One colour classifier serves a square block with this many cells on each side. */
export const BLOCK_SIZE = 2;
/** A sample's weight falls as its mask value moves this far from opaque or transparent. */
const SAMPLE_TOLERANCE = 26;
/** Uncertain cells still count where there are no others, as on a thin strap. */
const MIN_SAMPLE_WEIGHT = 0.1;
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

/** The low-resolution inputs of the edge shader. */
export interface EdgeGuide {
  smoothedMask: MaskGrid;
  /** The confidence of each block's classifier. */
  confidences: MaskGrid;
  /**
   * The three weights and the bias of each block's classifier. They are multiplied by its
   * confidence, so that an unreliable classifier does not dominate an interpolation.
   */
  classifiers: Float32Array;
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
    const uncertainty = Math.min(value, OPAQUE - value);
    const weight = Math.max(SAMPLE_TOLERANCE - uncertainty, MIN_SAMPLE_WEIGHT);
    const samples = value > OPAQUE / 2 ? garmentSamples : backdropSamples;
    samples.push({ color: readColor(rgba, index), weight });
  }
  return fitColorClassifier(garmentSamples, backdropSamples);
}

function blurHorizontally({ width, values }: MaskGrid, x: number, y: number): number {
  const index = y * width + x;
  const left = values[x > 0 ? index - 1 : index] ?? 0;
  const right = values[x < width - 1 ? index + 1 : index] ?? 0;
  return (left + 2 * (values[index] ?? 0) + right) / 4;
}

/** A 3 x 3 binomial blur, which turns a stepped edge into a ramp. */
function blurCell(mask: MaskGrid, x: number, y: number): number {
  const above = blurHorizontally(mask, x, Math.max(y - 1, 0));
  const below = blurHorizontally(mask, x, Math.min(y + 1, mask.height - 1));
  return (above + 2 * blurHorizontally(mask, x, y) + below) / 4;
}

/**
 * Fills the guide within `region` only. `rgba` is the photo at the size of `mask`, whose sides must
 * be multiples of BLOCK_SIZE.
 */
export function computeEdgeGuide(
  rgba: Uint8Array,
  mask: MaskGrid,
  region: readonly Run[],
): EdgeGuide {
  const smoothedMask = createMaskGrid(mask);
  const confidences = createMaskGrid(scaleSize(mask, 1 / BLOCK_SIZE));
  const classifiers = new Float32Array(4 * confidences.values.length);

  function writeClassifier(index: number, { weights, bias, confidence }: ColorClassifier): void {
    const confidenceByte = Math.round(255 * confidence);
    confidences.values[index] = confidenceByte;
    const coefficients = [...weights, bias].map((value) => (value * confidenceByte) / 255);
    classifiers.set(coefficients, 4 * index);
  }

  function writeBlock(column: number, row: number): void {
    const block = {
      x: column * BLOCK_SIZE,
      y: row * BLOCK_SIZE,
      width: BLOCK_SIZE,
      height: BLOCK_SIZE,
    };
    forEachPixel(block, (x, y) => {
      smoothedMask.values[y * mask.width + x] = blurCell(mask, x, y);
    });
    const classifier = fitClassifierAt(rgba, mask, getCenter(block));
    if (classifier) {
      writeClassifier(row * confidences.width + column, classifier);
    }
  }

  for (const rect of scaleRuns(region, mask, confidences)) {
    forEachPixel(rect, writeBlock);
  }
  return { smoothedMask, confidences, classifiers };
}
