import type { SkImage } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { withDisposal } from '../../imaging/disposal';
import { drawPhoto, drawPhotoByCoverage } from '../../imaging/drawPhoto';
import type { EditorScene } from '../../imaging/editorScene';
import { decodeImage, getImageSize, readRgbaPixels, renderImage } from '../../imaging/images';
import { computeLayout } from '../../imaging/layout';
import { createMaskCompositor } from '../../imaging/maskCompositor';
import { recordEditorFrame } from '../../imaging/recordEditorFrame';
import { createRect } from '../../imaging/rects';
import { INITIAL_VIEWPORT } from '../../imaging/viewport';
import type { Stroke } from '../../types/edit';
import { DEFAULT_ADJUSTMENTS } from '../../utils/edit';
import { adjustmentsArbitrary, strokeArbitrary } from '../support/editArbitraries';
import { comparePixels, type Pixels } from '../support/pixels';
import { createQuadrantPhoto } from '../support/quadrantPhotos';
import { loadSkia } from '../support/skia';
import { trackSkiaObjects } from '../support/trackSkiaObjects';

/** Narrow, which keeps the 2048-pixel masks small. */
const PHOTO_SIZE = { width: 100, height: 400 };
const OUTPUT_SIZE = { width: 200, height: 300 };
/** Each run rasterises masks, which makes shrinking a counterexample take minutes. */
const RUN_OPTIONS = { numRuns: 8, endOnFailure: true };

const skia = await loadSkia();
const photoBytes = await createQuadrantPhoto(PHOTO_SIZE.width, PHOTO_SIZE.height).png().toBuffer();
const image = decodeImage(skia, photoBytes);
const strokesArbitrary = fc.array(strokeArbitrary, { minLength: 1, maxLength: 3 });

function consumePixels(source: SkImage): Pixels {
  return withDisposal((track) => ({
    ...getImageSize(track(source)),
    data: readRgbaPixels(source),
  }));
}

/** Renders each list of strokes in turn on one compositor, and returns the last mask. */
function renderMasks(...strokeLists: Stroke[][]) {
  return withDisposal((track) => {
    const compositor = track(createMaskCompositor(skia, PHOTO_SIZE));
    const masks = strokeLists.map((strokes) => compositor.renderMask({ strokes })!);
    masks.slice(0, -1).forEach((mask) => track(mask.image));
    return masks.at(-1)!;
  });
}

test('adding strokes to a cached mask equals drawing them all at once', () => {
  fc.assert(
    fc.property(strokesArbitrary, strokesArbitrary, (strokes, addedStrokes) => {
      const allStrokes = [...strokes, ...addedStrokes];
      const actual = consumePixels(renderMasks(strokes, allStrokes).image);
      expect(comparePixels(actual, consumePixels(renderMasks(allStrokes).image)).max).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test('undoing strokes restores every pixel of the mask', () => {
  fc.assert(
    fc.property(strokesArbitrary, strokesArbitrary, (strokes, undoneStrokes) => {
      const actual = consumePixels(renderMasks([...strokes, ...undoneStrokes], strokes).image);
      expect(comparePixels(actual, consumePixels(renderMasks(strokes).image)).max).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test('drawing by coverage equals drawing the whole masked photo', () => {
  fc.assert(
    fc.property(strokesArbitrary, adjustmentsArbitrary, (strokes, adjustments) => {
      const mask = renderMasks(strokes);
      const geometry = {
        photoSize: PHOTO_SIZE,
        adjustments,
        isCutout: true,
        outline: mask.outline,
      };
      const layout = computeLayout(geometry, createRect(OUTPUT_SIZE), 'fit');
      const layer = { image, layout, tone: adjustments, mask: mask.image };
      const renderWith = (draw: typeof drawPhotoByCoverage) =>
        consumePixels(
          renderImage(skia, OUTPUT_SIZE, (canvas, track) => {
            canvas.clear(skia.Color('white'));
            draw({ skia, canvas, track }, layer, mask);
          }),
        );
      const { max } = comparePixels(renderWith(drawPhotoByCoverage), renderWith(drawPhoto));
      mask.image.dispose();
      // A clip slightly changes the anti-aliasing of the photo's own edge.
      expect(max).toBeLessThanOrEqual(24);
    }),
    RUN_OPTIONS,
  );
});

test.each(['result', 'brush', 'crop'] as const)(
  'a frame of the %s view disposes every Skia object but its picture',
  (view) => {
    const liveStrokes: Stroke[] = [{ mode: 'remove', size: 0.1, points: [[0.5, 0.5]] }];
    const mask = renderMasks(liveStrokes);
    const scene: EditorScene = {
      photoSize: PHOTO_SIZE,
      adjustments: { ...DEFAULT_ADJUSTMENTS, exposure: 0.5 },
      isCutout: true,
      outline: mask.outline,
      view,
      canvasSize: OUTPUT_SIZE,
      viewport: INITIAL_VIEWPORT,
      frameRatio: 1,
      fitMode: 'fit',
    };
    const tracker = trackSkiaObjects(skia);
    recordEditorFrame(tracker.skia, { scene, image, mask: mask.image, liveStrokes, pixelRatio: 1 });
    expect(tracker.listUndisposedTypes()).toEqual(['Picture']);
  },
);
