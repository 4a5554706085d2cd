import type { Point, Rect } from '../types/geometry';
import { constrainCropWindow, type PhotoGeometry } from './crop';
import { createCenteredRect, getCenter } from './rects';

/** As a fraction of the photo's short edge. */
const MIN_CROP_EDGE = 0.1;
const BISECTION_STEP_COUNT = 16;
const TOLERANCE_PIXELS = 0.001;

/** The edge that a drag moves on each axis: -1, 1, or 0 for neither. Two zeros move the window. */
export type CropHandle = Point;

/** Returns the handle within `hitRadius` of `point`. All arguments are in screen coordinates. */
export function findCropHandle(cropWindow: Rect, point: Point, hitRadius: number): CropHandle {
  'worklet';
  const center = getCenter(cropWindow);
  const findEdge = (offset: number, length: number) =>
    Math.abs(offset) > Math.max(length / 2 - hitRadius, length / 4) ? Math.sign(offset) : 0;
  const isOutsideHitArea =
    Math.abs(point.x - center.x) > cropWindow.width / 2 + hitRadius ||
    Math.abs(point.y - center.y) > cropWindow.height / 2 + hitRadius;
  if (isOutsideHitArea) {
    return { x: 0, y: 0 };
  }
  return {
    x: findEdge(point.x - center.x, cropWindow.width),
    y: findEdge(point.y - center.y, cropWindow.height),
  };
}

function isInsidePhoto(geometry: PhotoGeometry, cropWindow: Rect): boolean {
  'worklet';
  const { x, y, width } = constrainCropWindow(geometry, cropWindow);
  const change = Math.hypot(x - cropWindow.x, y - cropWindow.y, width - cropWindow.width);
  return change < TOLERANCE_PIXELS;
}

/** Adds as much of `growth` to the size as the photo allows. The edges opposite `handle` stay. */
function growWindow(geometry: PhotoGeometry, start: Rect, handle: CropHandle, growth: Point): Rect {
  'worklet';
  const center = getCenter(start);
  const getWindowAt = (fraction: number) => {
    const [x, y] = [growth.x * fraction, growth.y * fraction];
    return createCenteredRect(
      { x: center.x + (handle.x * x) / 2, y: center.y + (handle.y * y) / 2 },
      { width: start.width + x, height: start.height + y },
    );
  };
  let fraction = 0;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT && fraction < 1; stepIndex += 1) {
    const candidate = fraction + 2 ** -stepIndex;
    if (isInsidePhoto(geometry, getWindowAt(candidate))) {
      fraction = candidate;
    }
  }
  return getWindowAt(fraction);
}

/** Returns `start` after dragging `handle` by `offset`, all in rotated space. */
export function dragCropWindow(
  geometry: PhotoGeometry,
  start: Rect,
  handle: CropHandle,
  offset: Point,
): Rect {
  'worklet';
  const movedAxisCount = Math.abs(handle.x) + Math.abs(handle.y);
  if (movedAxisCount === 0) {
    const movedWindow = { ...start, x: start.x + offset.x, y: start.y + offset.y };
    return constrainCropWindow(geometry, movedWindow);
  }
  const minEdge = MIN_CROP_EDGE * Math.min(geometry.photoSize.width, geometry.photoSize.height);
  const growth = { x: handle.x * offset.x, y: handle.y * offset.y };

  if (geometry.adjustments.crop?.ratio) {
    const relativeGrowth = Math.max(
      (growth.x / start.width + growth.y / start.height) / movedAxisCount,
      minEdge / Math.min(start.width, start.height) - 1,
    );
    const lockedGrowth = { x: start.width * relativeGrowth, y: start.height * relativeGrowth };
    return growWindow(geometry, start, handle, lockedGrowth);
  }
  // One axis at a time, so that a corner slides along the photo's edge instead of stopping at it.
  const widthGrowth = { x: Math.max(growth.x, minEdge - start.width), y: 0 };
  const heightGrowth = { x: 0, y: Math.max(growth.y, minEdge - start.height) };
  const widenedWindow = growWindow(geometry, start, handle, widthGrowth);
  return growWindow(geometry, widenedWindow, handle, heightGrowth);
}
