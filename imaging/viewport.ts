import type { Point, Size } from '../types/geometry';
import type { Matrix } from './matrix';
import { clamp } from './rects';

export const MAX_ZOOM = 10;

/** The editor's zoom and pan: screen = zoom * unzoomed + (x, y). */
export interface Viewport extends Point {
  zoom: number;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

export function getViewportMatrix({ zoom, x, y }: Viewport): Matrix {
  'worklet';
  return [zoom, 0, x, 0, zoom, y];
}

/** The zoomed content always covers the canvas, so the photo cannot be panned out of reach. */
export function panViewport({ zoom, x, y }: Viewport, offset: Point, canvasSize: Size): Viewport {
  'worklet';
  return {
    zoom,
    x: clamp(x + offset.x, canvasSize.width * (1 - zoom), 0),
    y: clamp(y + offset.y, canvasSize.height * (1 - zoom), 0),
  };
}

/** Multiplies the zoom by `factor`, and keeps the content under `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  canvasSize: Size,
): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  const offset = { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth };
  return panViewport({ ...viewport, zoom }, offset, canvasSize);
}
