import type { Size } from '../types/geometry';
import { scaleSize, scaleToLongEdge } from './rects';

/** Bounds an intermediate bitmap to 64 MB. */
const MAX_SUPERSAMPLED_LONG_EDGE = 4096;

export function getSupersamplingFactor(maxLongEdge: number): 1 | 2 {
  return 2 * maxLongEdge <= MAX_SUPERSAMPLED_LONG_EDGE ? 2 : 1;
}

/**
 * Returns the sizes that a bilinear resizer passes through to fit `size` within `maxLongEdge`. One
 * bilinear step turns fine stripes into moiré; an exact halving averages them, so it comes last.
 */
export function planDownscaleSteps(size: Size, maxLongEdge: number): Size[] {
  if (Math.max(size.width, size.height) <= maxLongEdge) {
    return [];
  }
  const finalSize = scaleToLongEdge(size, maxLongEdge);
  const factor = getSupersamplingFactor(maxLongEdge);
  return factor > 1 ? [scaleSize(finalSize, factor), finalSize] : [finalSize];
}
