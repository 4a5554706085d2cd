import type { Point, Rect } from '../types/geometry';
import type { ExportSettings } from '../types/preferences';
import { getCropWindow, getRotatedSpaceMatrix, type PhotoGeometry } from './crop';
import { createRectMapping, getMappedBounds, type Matrix, multiplyMatrices } from './matrix';
import { fitRect, getCorners, insetRect } from './rects';

export type FitMode = ExportSettings['fitMode'];

export interface ContentGeometry extends PhotoGeometry {
  /** Normalised points that enclose what the mask keeps. Empty without a mask. */
  outline: Point[];
}

export interface PhotoLayout {
  /** Maps the upright photo's normalised coordinates to the output. */
  matrix: Matrix;
  /** The part of the output that the photo may cover. */
  clip: Rect;
}

function isAutoFramed({ adjustments, isCutout, outline }: ContentGeometry): boolean {
  'worklet';
  return isCutout && adjustments.crop === null && outline.length > 0;
}

/** The part of rotated space to show: the garment of an uncropped cutout, or the crop window. */
export function getContentWindow(geometry: ContentGeometry): Rect {
  'worklet';
  return isAutoFramed(geometry)
    ? getMappedBounds(getRotatedSpaceMatrix(geometry), geometry.outline)
    : getCropWindow(geometry);
}

/** Maps `source`, a rectangle in rotated space, onto `target`. */
export function createLayout(geometry: PhotoGeometry, source: Rect, target: Rect): PhotoLayout {
  'worklet';
  const mapping = createRectMapping(source, target);
  return { matrix: multiplyMatrices(mapping, getRotatedSpaceMatrix(geometry)), clip: target };
}

/** Centres the content inside the padding of `frame`. Fill never applies to an uncropped cutout. */
export function computeLayout(
  geometry: ContentGeometry,
  frame: Rect,
  fitMode: FitMode,
): PhotoLayout {
  'worklet';
  const margin = geometry.adjustments.padding * Math.min(frame.width, frame.height);
  const bounds = insetRect(frame, margin);
  const content = getContentWindow(geometry);
  if (isAutoFramed(geometry)) {
    // Faint edges and loose threads lie outside the outline, so they may extend into the margin.
    return { ...createLayout(geometry, content, fitRect(content, bounds)), clip: frame };
  }
  return fitMode === 'fill'
    ? createLayout(geometry, fitRect(bounds, content), bounds)
    : createLayout(geometry, content, fitRect(content, bounds));
}

/** `matrix` must not rotate. */
export function transformLayout(layout: PhotoLayout, matrix: Matrix): PhotoLayout {
  'worklet';
  return {
    matrix: multiplyMatrices(matrix, layout.matrix),
    clip: getMappedBounds(matrix, getCorners(layout.clip)),
  };
}

/** Moves the edges to whole pixels, so that no edge pixel blends the photo with the backdrop. */
export function snapLayout(layout: PhotoLayout): PhotoLayout {
  'worklet';
  const { clip } = layout;
  const [x, y] = [Math.round(clip.x), Math.round(clip.y)];
  const width = Math.max(1, Math.round(clip.x + clip.width) - x);
  const height = Math.max(1, Math.round(clip.y + clip.height) - y);
  return transformLayout(layout, createRectMapping(clip, { x, y, width, height }));
}
