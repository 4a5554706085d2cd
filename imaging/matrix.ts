import type { Point, Rect } from '../types/geometry';

/**
 * An affine transform: x' = scaleX * x + skewX * y + x0, y' = skewY * x + scaleY * y + y0.
 * It is plain data, unlike `SkMatrix`, so it needs no disposal and keeps double precision.
 */
export type Matrix = readonly [
  scaleX: number,
  skewX: number,
  x0: number,
  skewY: number,
  scaleY: number,
  y0: number,
];

export function createTranslation(x: number, y: number): Matrix {
  'worklet';
  return [1, 0, x, 0, 1, y];
}

export function createScale(scaleX: number, scaleY: number): Matrix {
  'worklet';
  return [scaleX, 0, 0, 0, scaleY, 0];
}

/** Clockwise on screen, about the origin. */
export function createRotation(degrees: number): Matrix {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), -Math.sin(radians), 0, Math.sin(radians), Math.cos(radians), 0];
}

/** The scale and translation that map `source` onto `target`. */
export function createRectMapping(source: Rect, target: Rect): Matrix {
  'worklet';
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return [scaleX, 0, target.x - source.x * scaleX, 0, scaleY, target.y - source.y * scaleY];
}

/** The result applies `inner` first. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  'worklet';
  return [
    outer[0] * inner[0] + outer[1] * inner[3],
    outer[0] * inner[1] + outer[1] * inner[4],
    outer[0] * inner[2] + outer[1] * inner[5] + outer[2],
    outer[3] * inner[0] + outer[4] * inner[3],
    outer[3] * inner[1] + outer[4] * inner[4],
    outer[3] * inner[2] + outer[4] * inner[5] + outer[5],
  ];
}

export function invertMatrix([scaleX, skewX, x0, skewY, scaleY, y0]: Matrix): Matrix {
  'worklet';
  const factor = 1 / (scaleX * scaleY - skewX * skewY);
  return multiplyMatrices(
    [scaleY * factor, -skewX * factor, 0, -skewY * factor, scaleX * factor, 0],
    createTranslation(-x0, -y0),
  );
}

export function mapPoint(matrix: Matrix, { x, y }: Point): Point {
  'worklet';
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2],
    y: matrix[3] * x + matrix[4] * y + matrix[5],
  };
}

/** The bounding box of `points` after `matrix`. `points` must not be empty. */
export function getMappedBounds(matrix: Matrix, points: Point[]): Rect {
  'worklet';
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = mapPoint(matrix, point);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The length of the unit square's longer side after `matrix`. */
export function getMappedLongEdge(matrix: Matrix): number {
  'worklet';
  return Math.max(Math.hypot(matrix[0], matrix[3]), Math.hypot(matrix[1], matrix[4]));
}

/** The row-major form that Skia takes. */
export function toMatrix3x3(matrix: Matrix): number[] {
  'worklet';
  return [...matrix, 0, 0, 1];
}
