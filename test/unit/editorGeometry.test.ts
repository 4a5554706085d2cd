import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRatioCrop, getCropWindow, getRotatedSpaceMatrix } from '../../imaging/crop';
import { getDraggedCrop, startCropDrag, startStrokeDrag } from '../../imaging/editorDrag';
import { type EditorScene, getSceneLayout, getScreenCropWindow } from '../../imaging/editorScene';
import { getMappedBounds, invertMatrix, mapPoint } from '../../imaging/matrix';
import { getCorners } from '../../imaging/rects';
import { INITIAL_VIEWPORT, MAX_ZOOM, zoomViewport } from '../../imaging/viewport';
import type { Crop } from '../../types/edit';
import type { Point, Rect } from '../../types/geometry';
import { DEFAULT_ADJUSTMENTS } from '../../utils/edit';
import { adjustmentsArbitrary, createRangeArbitrary } from '../support/editArbitraries';

const CANVAS_SIZE = { width: 390, height: 560 };
const TOLERANCE = 1e-4;

const CROP_SCENE: EditorScene = {
  photoSize: { width: 3000, height: 4000 },
  adjustments: DEFAULT_ADJUSTMENTS,
  isCutout: false,
  outline: getCorners({ x: 0.2, y: 0.1, width: 0.5, height: 0.7 }),
  view: 'crop',
  canvasSize: CANVAS_SIZE,
  viewport: INITIAL_VIEWPORT,
  frameRatio: 0.8,
  fitMode: 'fit',
};

const screenPointArbitrary = fc.record({
  x: createRangeArbitrary(0, CANVAS_SIZE.width),
  y: createRangeArbitrary(0, CANVAS_SIZE.height),
});
const edgeArbitrary = fc.integer({ min: 500, max: 8000 });
const zoomArbitrary = createRangeArbitrary(1, MAX_ZOOM);

const cropSceneArbitrary = fc
  .record({
    photoSize: fc.record({ width: edgeArbitrary, height: edgeArbitrary }),
    adjustments: adjustmentsArbitrary,
  })
  .map((patch): EditorScene => ({ ...CROP_SCENE, ...patch }));

const sceneArbitrary = fc
  .tuple(
    cropSceneArbitrary,
    fc.record({ isCutout: fc.boolean(), view: fc.constantFrom('result', 'brush', 'crop') }),
    zoomArbitrary,
    screenPointArbitrary,
  )
  .map(([scene, patch, zoom, focus]) => zoomScene({ ...scene, ...patch }, zoom, focus));

function zoomScene(scene: EditorScene, factor: number, focus: Point): EditorScene {
  return { ...scene, viewport: zoomViewport(scene.viewport, factor, focus, CANVAS_SIZE) };
}

function setCrop(scene: EditorScene, crop: Crop | null): EditorScene {
  return { ...scene, adjustments: { ...scene.adjustments, crop } };
}

function dragCrop(scene: EditorScene, start: Point, end: Point): EditorScene {
  return setCrop(scene, getDraggedCrop(scene, startCropDrag(scene, start), end));
}

function toPhotoPoint(scene: EditorScene, point: Point): Point {
  return mapPoint(invertMatrix(getSceneLayout(scene).matrix), point);
}

/** The part of the photo that the crop window spans, in normalised coordinates. */
function getCroppedExtent(scene: EditorScene): Rect {
  return getMappedBounds(
    invertMatrix(getRotatedSpaceMatrix(scene)),
    getCorners(getCropWindow(scene)),
  );
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('a stroke point maps from screen to photo and back under any crop, angle and zoom', () => {
  fc.assert(
    fc.property(sceneArbitrary, screenPointArbitrary, (scene, point) => {
      const [x, y] = startStrokeDrag(scene, 'remove', 32, point).stroke.points[0]!;
      const screenPoint = mapPoint(getSceneLayout(scene).matrix, { x, y });
      expect(getDistance(screenPoint, point)).toBeLessThan(1);
    }),
  );
});

test('zooming keeps the part of the photo under the focus in place', () => {
  fc.assert(
    fc.property(sceneArbitrary, zoomArbitrary, screenPointArbitrary, (scene, factor, focus) => {
      const zoomedPoint = toPhotoPoint(zoomScene(scene, factor, focus), focus);
      expect(getDistance(zoomedPoint, toPhotoPoint(scene, focus))).toBeLessThan(TOLERANCE);
    }),
  );
});

test('no crop or angle shows an empty corner with the original background', () => {
  fc.assert(
    fc.property(cropSceneArbitrary, (scene) => {
      const { x, y, width, height } = getCroppedExtent(scene);
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-TOLERANCE);
    }),
  );
});

test('straightening zooms no further than the edges of the photo require', () => {
  fc.assert(
    fc.property(cropSceneArbitrary, (scene) => {
      const { width, height } = getCroppedExtent(setCrop(scene, null));
      expect(Math.max(width, height)).toBeCloseTo(1);
    }),
  );
});

test('dragging a corner inwards puts it under the finger', () => {
  const [corner] = getCorners(getScreenCropWindow(CROP_SCENE));
  const end = { x: 120, y: 200 };
  const cropWindow = getScreenCropWindow(dragCrop(CROP_SCENE, corner!, end));
  expect(getDistance(cropWindow, end)).toBeLessThan(TOLERANCE);
});

test('dragging a corner anywhere leaves the opposite corner in place', () => {
  fc.assert(
    fc.property(cropSceneArbitrary, screenPointArbitrary, (scene, end) => {
      const [topLeft, , bottomRight] = getCorners(getScreenCropWindow(scene));
      const cropWindow = getScreenCropWindow(dragCrop(scene, bottomRight!, end));
      expect(getDistance(cropWindow, topLeft!)).toBeLessThan(0.01);
    }),
  );
});

test('any drag keeps the ratio of an aspect preset', () => {
  fc.assert(
    fc.property(
      cropSceneArbitrary,
      screenPointArbitrary,
      screenPointArbitrary,
      (scene, start, end) => {
        const presetScene = setCrop(scene, createRatioCrop(scene, getCropWindow(scene), 0.8));
        const { width, height } = getCropWindow(dragCrop(presetScene, start, end));
        expect(width / height).toBeCloseTo(0.8);
      },
    ),
  );
});
