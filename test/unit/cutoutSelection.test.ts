import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createMaskGrid,
  findComponents,
  findOutlineRuns,
  findRuns,
  getRunValues,
  type MaskGrid,
  OPAQUE,
  scaleRuns,
  TRANSPARENT,
} from '../../imaging/maskRuns';
import { forEachPixel } from '../../imaging/rects';
import { selectGarment } from '../../services/cutout/selectGarment';
import type { Rect } from '../../types/geometry';

const GRID_SIZE = { width: 50, height: 50 };
const GARMENT = { x: 5, y: 5, width: 20, height: 40, value: OPAQUE };
const HOLE = { x: 10, y: 10, width: 4, height: 4 };

function drawGrid(...rects: (Rect & { value: number })[]): MaskGrid {
  const grid = createMaskGrid(GRID_SIZE);
  for (const { x, y, width, height, value } of rects) {
    for (let row = y; row < y + height; row++) {
      getRunValues(grid, { row, start: x, end: x + width }).fill(value);
    }
  }
  return grid;
}

describe('selectGarment', () => {
  it('makes translucent fabric opaque', () => {
    expect(selectGarment(drawGrid({ ...GARMENT, value: 230 }))).toEqual(drawGrid(GARMENT));
  });

  it('removes a small separate object', () => {
    const clutter = { x: 40, y: 40, width: 4, height: 4, value: OPAQUE };

    expect(selectGarment(drawGrid(GARMENT, clutter))).toEqual(drawGrid(GARMENT));
  });

  it('keeps a second part of similar size', () => {
    const prediction = drawGrid(GARMENT, { ...GARMENT, x: 30, width: 12 });

    expect(selectGarment(prediction)).toEqual(prediction);
  });

  it('fills a hole that the model is uncertain about', () => {
    expect(selectGarment(drawGrid(GARMENT, { ...HOLE, value: 100 }))).toEqual(drawGrid(GARMENT));
  });

  it('keeps a hole that is certainly backdrop', () => {
    const prediction = drawGrid(GARMENT, { ...HOLE, value: TRANSPARENT });

    expect(selectGarment(prediction)).toEqual(prediction);
  });

  it.each([
    ['empty', drawGrid()],
    ['under 1% of the frame', drawGrid({ ...HOLE, value: OPAQUE })],
    ['the whole frame', drawGrid({ x: 0, y: 0, ...GRID_SIZE, value: OPAQUE })],
    ['mostly uncertain', drawGrid({ ...GARMENT, value: 150 })],
  ])('rejects a prediction that is %s', (_, prediction) => {
    expect(selectGarment(prediction)).toBeNull();
  });
});

describe('findComponents', () => {
  it('joins two columns that meet only in their last row', () => {
    const grid = drawGrid(GARMENT, { ...GARMENT, x: 30 }, { ...GARMENT, x: 20, y: 44, height: 1 });

    expect(findComponents(findRuns(grid, OPAQUE))).toHaveLength(1);
  });
});

describe('findOutlineRuns', () => {
  it('returns exactly the cells that have an opposite value within the radius', () => {
    const size = { width: 7, height: 6 };
    const getDistance = (first: number, second: number) =>
      Math.max(
        Math.abs((first % size.width) - (second % size.width)),
        Math.abs(Math.floor(first / size.width) - Math.floor(second / size.width)),
      );
    const indicesArbitrary = fc.array(fc.nat(size.width * size.height - 1), { maxLength: 100 });

    fc.assert(
      fc.property(indicesArbitrary, fc.integer({ min: 1, max: 3 }), (opaqueIndices, radius) => {
        const values = createMaskGrid(size).values.map((_, index) =>
          opaqueIndices.includes(index) ? OPAQUE : TRANSPARENT,
        );
        const expected = [...values].map((value, index) =>
          values.some(
            (other, otherIndex) => other !== value && getDistance(index, otherIndex) <= radius,
          ),
        );

        const outline = createMaskGrid(size);
        for (const run of findOutlineRuns({ ...size, values }, radius)) {
          getRunValues(outline, run).fill(OPAQUE);
        }

        expect([...outline.values].map(Boolean)).toEqual(expected);
      }),
    );
  });
});

describe('scaleRuns', () => {
  it('covers each target pixel exactly once with the runs of both values', () => {
    const grid = drawGrid(GARMENT, { ...HOLE, value: TRANSPARENT });
    const runs = [...findRuns(grid, OPAQUE), ...findRuns(grid, TRANSPARENT)];
    const sideArbitrary = fc.integer({ min: 1, max: 200 });

    fc.assert(
      fc.property(sideArbitrary, sideArbitrary, (width, height) => {
        const visitCounts = new Uint8Array(width * height);

        for (const rect of scaleRuns(runs, grid, { width, height })) {
          forEachPixel(rect, (x, y) => visitCounts[y * width + x]++);
        }

        expect(new Set(visitCounts)).toEqual(new Set([1]));
      }),
    );
  });
});
