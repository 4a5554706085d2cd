import type { Point, Rect, Size } from '../types/geometry';

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  'worklet';
  return { width: width * scale, height: height * scale };
}

/** Returns whole pixels, at least 1 on each side. */
export function scaleToLongEdge(size: Size, longEdge: number): Size {
  const { width, height } = scaleSize(size, longEdge / Math.max(size.width, size.height));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export function createRect({ width, height }: Size): Rect {
  'worklet';
  return { x: 0, y: 0, width, height };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function getCorners({ x, y, width, height }: Rect): Point[] {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** A negative `inset` enlarges the rectangle. */
export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  'worklet';
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** The largest rectangle with the aspect ratio of `size` that is centred inside `bounds`. */
export function fitRect(size: Size, bounds: Rect): Rect {
  'worklet';
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return createCenteredRect(getCenter(bounds), scaleSize(size, scale));
}

/** `rect` must have whole coordinates. */
export function forEachPixel(rect: Rect, visit: (x: number, y: number) => void): void {
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    for (let x = rect.x; x < rect.x + rect.width; x++) {
      visit(x, y);
    }
  }
}
