import type { BrushMode, Crop, Stroke } from '../types/edit';
import type { Point, Rect } from '../types/geometry';
import { createCrop } from './crop';
import { type CropHandle, dragCropWindow, findCropHandle } from './cropHandles';
import {
  type EditorScene,
  getEditableCropWindow,
  getSceneLayout,
  getScreenCropWindow,
} from './editorScene';
import { getMappedLongEdge, invertMatrix, mapPoint, type Matrix } from './matrix';

// Every `Point` in this file is in the canvas's points.

const HANDLE_HIT_RADIUS = 28;
const MIN_STROKE_POINT_DISTANCE = 1;

export interface StrokeDrag {
  stroke: Stroke;
  lastPoint: Point;
  screenToPhoto: Matrix;
}

export interface CropDrag {
  handle: CropHandle;
  startPoint: Point;
  /** In rotated space. */
  startWindow: Rect;
  pixelsPerPoint: number;
}

/** Five decimals resolve a twentieth of a pixel at 4096, and keep the stroke file small. */
function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 1e5) / 1e5;
}

function toStrokePoint(screenToPhoto: Matrix, point: Point): Stroke['points'][number] {
  'worklet';
  const { x, y } = mapPoint(screenToPhoto, point);
  return [roundCoordinate(x), roundCoordinate(y)];
}

/** `diameter` is in points, so zooming in gives a finer brush. */
export function startStrokeDrag(
  scene: EditorScene,
  mode: BrushMode,
  diameter: number,
  point: Point,
): StrokeDrag {
  'worklet';
  const { matrix } = getSceneLayout(scene);
  const screenToPhoto = invertMatrix(matrix);
  const size = roundCoordinate(diameter / getMappedLongEdge(matrix));
  const stroke = { mode, size, points: [toStrokePoint(screenToPhoto, point)] };
  return { stroke, lastPoint: point, screenToPhoto };
}

export function extendStrokeDrag(drag: StrokeDrag, point: Point): StrokeDrag {
  'worklet';
  const { stroke, lastPoint, screenToPhoto } = drag;
  if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_STROKE_POINT_DISTANCE) {
    return drag;
  }
  const points = [...stroke.points, toStrokePoint(screenToPhoto, point)];
  return { stroke: { ...stroke, points }, lastPoint: point, screenToPhoto };
}

/** False for a stroke that stays in the margin around the photo. */
export function isStrokeOnPhoto({ points, size }: Stroke): boolean {
  'worklet';
  return points.some((point) => point.every((value) => value > -size && value < 1 + size));
}

export function startCropDrag(scene: EditorScene, point: Point): CropDrag {
  'worklet';
  const startWindow = getEditableCropWindow(scene);
  const screenWindow = getScreenCropWindow(scene);
  return {
    handle: findCropHandle(screenWindow, point, HANDLE_HIT_RADIUS),
    startPoint: point,
    startWindow,
    pixelsPerPoint: startWindow.width / screenWindow.width,
  };
}

export function getDraggedCrop(scene: EditorScene, drag: CropDrag, point: Point): Crop {
  'worklet';
  const { handle, startPoint, startWindow, pixelsPerPoint } = drag;
  const offset = {
    x: (point.x - startPoint.x) * pixelsPerPoint,
    y: (point.y - startPoint.y) * pixelsPerPoint,
  };
  const cropWindow = dragCropWindow(scene, startWindow, handle, offset);
  return createCrop(scene, cropWindow, scene.adjustments.crop?.ratio ?? null);
}
