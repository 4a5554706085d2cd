import type { Rect, Size } from '../types/geometry';
import { constrainCropWindow, getCropWindow, getRotatedBounds } from './crop';
import {
  computeLayout,
  type ContentGeometry,
  createLayout,
  type FitMode,
  getContentWindow,
  type PhotoLayout,
  transformLayout,
} from './layout';
import { createRectMapping, getMappedBounds } from './matrix';
import { createRect, fitRect, getCorners, insetRect } from './rects';
import { getViewportMatrix, type Viewport } from './viewport';

/**
 * `result` is the export. `brush` does not follow the garment's extent, so that it stays still
 * between strokes and shows what was removed. `crop` shows the whole photo around the crop window.
 */
export type EditorView = 'result' | 'brush' | 'crop';

/** In points. Crop handles need room, and must stay clear of the system's edge gestures. */
const CANVAS_MARGINS: Record<EditorView, number> = { result: 12, brush: 12, crop: 24 };

/** Everything that decides where the photo is on the editor's canvas. */
export interface EditorScene extends ContentGeometry {
  view: EditorView;
  canvasSize: Size;
  viewport: Viewport;
  /** The export's width-to-height ratio. */
  frameRatio: number;
  fitMode: FitMode;
}

export interface SceneLayout extends PhotoLayout {
  /** The area that the backdrop fills. */
  frame: Rect;
}

function getUnzoomedLayout(scene: EditorScene): SceneLayout {
  'worklet';
  const bounds = insetRect(createRect(scene.canvasSize), CANVAS_MARGINS[scene.view]);
  if (scene.view === 'result') {
    const frame = fitRect({ width: scene.frameRatio, height: 1 }, bounds);
    return { ...computeLayout(scene, frame, scene.fitMode), frame };
  }
  const isCropped = scene.view === 'brush' && scene.adjustments.crop !== null;
  const source = isCropped ? getCropWindow({ ...scene, isCutout: true }) : getRotatedBounds(scene);
  const layout = createLayout(scene, source, fitRect(source, bounds));
  return { ...layout, frame: layout.clip };
}

/** In the canvas's points, with the zoom applied. */
export function getSceneLayout(scene: EditorScene): SceneLayout {
  'worklet';
  const layout = getUnzoomedLayout(scene);
  const matrix = getViewportMatrix(scene.viewport);
  const frame = getMappedBounds(matrix, getCorners(layout.frame));
  return { ...transformLayout(layout, matrix), frame };
}

/** The window that the crop handles start from, in rotated space. */
export function getEditableCropWindow(geometry: ContentGeometry): Rect {
  'worklet';
  return constrainCropWindow(geometry, getContentWindow(geometry));
}

/** Where the crop view shows `getEditableCropWindow`, in the canvas's points. */
export function getScreenCropWindow(scene: EditorScene): Rect {
  'worklet';
  const mapping = createRectMapping(getRotatedBounds(scene), getSceneLayout(scene).frame);
  return getMappedBounds(mapping, getCorners(getEditableCropWindow(scene)));
}
