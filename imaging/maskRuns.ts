import type { Rect, Size } from '../types/geometry';

/** A mask with one byte per cell, in row-major order. */
export interface MaskGrid extends Size {
  values: Uint8Array;
}

/** Consecutive cells of one row, from column `start` up to but excluding column `end`. */
export interface Run {
  row: number;
  start: number;
  end: number;
}

export const TRANSPARENT = 0;
export const OPAQUE = 255;

export function createMaskGrid({ width, height }: Size): MaskGrid {
  return { width, height, values: new Uint8Array(width * height) };
}

/** Returns a writable view of the cells of `run`. */
export function getRunValues(grid: MaskGrid, { row, start, end }: Run): Uint8Array {
  return grid.values.subarray(row * grid.width + start, row * grid.width + end);
}

export function getRunsArea(runs: readonly Run[]): number {
  return runs.reduce((area, run) => area + run.end - run.start, 0);
}

/** Returns the runs of `value` in row-major order. `grid` holds only TRANSPARENT and OPAQUE. */
export function findRuns(grid: MaskGrid, value: typeof TRANSPARENT | typeof OPAQUE): Run[] {
  const runs: Run[] = [];
  for (let row = 0; row < grid.height; row++) {
    const rowValues = getRunValues(grid, { row, start: 0, end: grid.width });
    let start = rowValues.indexOf(value);
    while (start !== -1) {
      const oppositeIndex = rowValues.indexOf(OPAQUE - value, start);
      const end = oppositeIndex === -1 ? grid.width : oppositeIndex;
      runs.push({ row, start, end });
      start = rowValues.indexOf(value, end);
    }
  }
  return runs;
}

/** Maps `runs` to non-empty rectangles of whole pixels, which neither overlap nor leave gaps. */
export function scaleRuns(runs: readonly Run[], source: Size, target: Size): Rect[] {
  const scaleX = (x: number) => Math.round((x * target.width) / source.width);
  const scaleY = (y: number) => Math.round((y * target.height) / source.height);
  const rects = runs.map(({ row, start, end }) => ({
    x: scaleX(start),
    y: scaleY(row),
    width: scaleX(end) - scaleX(start),
    height: scaleY(row + 1) - scaleY(row),
  }));
  return rects.filter(({ width, height }) => width > 0 && height > 0);
}

/** Groups `runs` into 8-connected components. */
export function findComponents(runs: readonly Run[]): Run[][] {
  const unvisitedByRow = new Map<number, Set<Run>>();
  for (const run of runs) {
    unvisitedByRow.set(run.row, (unvisitedByRow.get(run.row) ?? new Set<Run>()).add(run));
  }

  function takeNeighbors(run: Run, row: number): Run[] {
    const unvisited = unvisitedByRow.get(row) ?? new Set<Run>();
    const neighbors = [...unvisited].filter(
      ({ start, end }) => start <= run.end && end >= run.start,
    );
    neighbors.forEach((neighbor) => unvisited.delete(neighbor));
    return neighbors;
  }

  const components: Run[][] = [];
  for (const seed of runs) {
    const wasUnvisited = unvisitedByRow.get(seed.row)?.delete(seed);
    if (wasUnvisited) {
      const component: Run[] = [];
      const stack = [seed];
      for (let run = stack.pop(); run; run = stack.pop()) {
        component.push(run);
        stack.push(...takeNeighbors(run, run.row - 1), ...takeNeighbors(run, run.row + 1));
      }
      components.push(component);
    }
  }
  return components;
}

/** Returns the cells of the binary `grid` within `radius` cells of one with the opposite value. */
export function findOutlineRuns(grid: MaskGrid, radius: number): Run[] {
  function dilateValue(value: typeof TRANSPARENT | typeof OPAQUE): MaskGrid {
    const dilated = createMaskGrid(grid);
    for (const run of findRuns(grid, value)) {
      const start = Math.max(0, run.start - radius);
      const end = Math.min(grid.width, run.end + radius);
      const lastRow = Math.min(grid.height - 1, run.row + radius);
      for (let row = Math.max(0, run.row - radius); row <= lastRow; row++) {
        dilated.values.fill(OPAQUE, row * grid.width + start, row * grid.width + end);
      }
    }
    return dilated;
  }

  const outline = dilateValue(OPAQUE);
  for (const interiorRun of findRuns(dilateValue(TRANSPARENT), TRANSPARENT)) {
    getRunValues(outline, interiorRun).fill(TRANSPARENT);
  }
  return findRuns(outline, OPAQUE);
}
