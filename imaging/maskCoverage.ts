import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Rect, Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { withDisposal } from './disposal';
import { createImageShader, createShaderPaint } from './drawing';
import { getImageSize, readRgbaPixels, renderImage } from './images';
import { createScale } from './matrix';
import { getCorners, scaleToLongEdge } from './rects';

/** The mask is analysed on a grid of averaged cells, with this many along its long edge. */
export const COVERAGE_GRID_LONG_EDGE = 256;
/** Fainter cells do not count towards the garment's extent. */
const MIN_OUTLINE_ALPHA = 32;

/** All in the photo's normalised coordinates, and accurate to one grid cell. */
export interface MaskCoverage {
  /** Where the mask keeps anything. */
  keptRects: Rect[];
  /** Where the mask removes anything. */
  removedRects: Rect[];
  /** Points that enclose the garment. Empty when the mask removes everything. */
  outline: Point[];
}

/** Returns, for each row of the grid, its runs of cells that satisfy `predicate`. */
function findRowRects(
  pixels: Uint8Array,
  grid: Size,
  predicate: (alpha: number) => boolean,
): Rect[][] {
  return Array.from({ length: grid.height }, (_, row) => {
    const runs: Rect[] = [];
    let runLength = 0;
    for (let column = 0; column <= grid.width; column += 1) {
      if (column < grid.width && predicate(pixels[(row * grid.width + column) * 4 + 3] ?? 0)) {
        runLength += 1;
      } else if (runLength > 0) {
        runs.push({
          x: (column - runLength) / grid.width,
          y: row / grid.height,
          width: runLength / grid.width,
          height: 1 / grid.height,
        });
        runLength = 0;
      }
    }
    return runs;
  });
}

function getRowCorners(runs: Rect[]): Point[] {
  const [first, last] = [runs.at(0), runs.at(-1)];
  return first && last ? getCorners({ ...first, width: last.x + last.width - first.x }) : [];
}

export function measureCoverage(skia: SkiaApi, mask: SkImage): MaskCoverage {
  const grid = scaleToLongEdge(getImageSize(mask), COVERAGE_GRID_LONG_EDGE);
  const gridImage = renderImage(skia, grid, (canvas, track) => {
    const context = { skia, canvas, track };
    const shader = createImageShader(context, mask, createScale(grid.width, grid.height));
    canvas.drawPaint(createShaderPaint(context, shader));
  });
  const pixels = withDisposal((track) => readRgbaPixels(track(gridImage)));
  return {
    keptRects: findRowRects(pixels, grid, (alpha) => alpha > 0).flat(),
    removedRects: findRowRects(pixels, grid, (alpha) => alpha < 255).flat(),
    outline: findRowRects(pixels, grid, (alpha) => alpha >= MIN_OUTLINE_ALPHA).flatMap(
      getRowCorners,
    ),
  };
}
