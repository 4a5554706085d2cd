import type { Adjustments, Crop } from '../types/edit';
import type { Rect, Size } from '../types/geometry';
import {
  createRectMapping,
  createRotation,
  getMappedBounds,
  invertMatrix,
  mapPoint,
  type Matrix,
  multiplyMatrices,
} from './matrix';
import { clamp, createCenteredRect, getCenter, getCorners, scaleSize, UNIT_RECT } from './rects';

// Rotated space has the photo's centre as its origin and the original's pixel as its unit, with
// the quarter turns and the straightening applied. A crop window is axis-aligned in it.

export interface PhotoGeometry {
  photoSize: Size;
  adjustments: Adjustments;
  /** A cutout's crop window may include empty corners, because they show the backdrop. */
  isCutout: boolean;
}

const ORIGIN = { x: 0, y: 0 };

function getTotalRotationDeg({ quarterTurns, rotationDeg }: Adjustments): number {
  'worklet';
  return 90 * quarterTurns + rotationDeg;
}

function applyQuarterTurns(size: Size, { quarterTurns }: Adjustments): Size {
  'worklet';
  return quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
}

/** Maps the upright photo's normalised coordinates to rotated space. */
export function getRotatedSpaceMatrix({ photoSize, adjustments }: PhotoGeometry): Matrix {
  'worklet';
  return multiplyMatrices(
    createRotation(getTotalRotationDeg(adjustments)),
    createRectMapping(UNIT_RECT, createCenteredRect(ORIGIN, photoSize)),
  );
}

/** The bounding box of the whole photo in rotated space. */
export function getRotatedBounds(geometry: PhotoGeometry): Rect {
  'worklet';
  return getMappedBounds(getRotatedSpaceMatrix(geometry), getCorners(UNIT_RECT));
}

/** Shrinks and moves `cropWindow` as little as possible to bring it inside the photo. */
export function constrainCropWindow(geometry: PhotoGeometry, cropWindow: Rect): Rect {
  'worklet';
  const limit = geometry.isCutout ? getRotatedBounds(geometry) : geometry.photoSize;
  const limitRotationDeg = geometry.isCutout ? 0 : getTotalRotationDeg(geometry.adjustments);
  const extent = getMappedBounds(createRotation(-limitRotationDeg), getCorners(cropWindow));
  const scale = Math.min(1, limit.width / extent.width, limit.height / extent.height);
  const maxX = (limit.width - extent.width * scale) / 2;
  const maxY = (limit.height - extent.height * scale) / 2;
  const { x, y } = getCenter(extent);
  const center = { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  return createCenteredRect(
    mapPoint(createRotation(limitRotationDeg), center),
    scaleSize(cropWindow, scale),
  );
}

/** The window of the stored crop, or of the whole photo when there is none. */
export function getCropWindow(geometry: PhotoGeometry): Rect {
  'worklet';
  const { photoSize, adjustments } = geometry;
  const { x, y, w, h } = adjustments.crop ?? { x: 0, y: 0, w: 1, h: 1 };
  const center = mapPoint(getRotatedSpaceMatrix(geometry), { x: x + w / 2, y: y + h / 2 });
  const size = { width: w * photoSize.width, height: h * photoSize.height };
  const cropWindow = createCenteredRect(center, applyQuarterTurns(size, adjustments));
  return constrainCropWindow(geometry, cropWindow);
}

/** The inverse of `getCropWindow`. */
export function createCrop(geometry: PhotoGeometry, cropWindow: Rect, ratio: number | null): Crop {
  'worklet';
  const center = mapPoint(invertMatrix(getRotatedSpaceMatrix(geometry)), getCenter(cropWindow));
  const size = applyQuarterTurns(cropWindow, geometry.adjustments);
  const w = size.width / geometry.photoSize.width;
  const h = size.height / geometry.photoSize.height;
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, ratio };
}

/** The smallest crop of `ratio` around `cropWindow`, as far as the photo allows. */
export function createRatioCrop(geometry: PhotoGeometry, cropWindow: Rect, ratio: number): Crop {
  const width = Math.max(cropWindow.width, cropWindow.height * ratio);
  const ratioWindow = createCenteredRect(getCenter(cropWindow), { width, height: width / ratio });
  return createCrop(geometry, constrainCropWindow(geometry, ratioWindow), ratio);
}
