import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { withDisposal } from '../../imaging/disposal';
import { ImageFormat } from '../../imaging/skiaEnums';
import { getItemFilePath, STAGING_DIRECTORY } from '../../services/paths';
import { loadRecipe } from '../../services/photos/loadPhoto';
import { type RenderOptions, renderPhoto } from '../../services/photos/renderPhoto';
import { stageEdit } from '../../services/photos/stageEdit';
import { ensureThumbnail } from '../../services/photos/thumbnail';
import type { Adjustments, Recipe, Stroke } from '../../types/edit';
import { addStroke, adjustRecipe, applyCutout, DEFAULT_RECIPE } from '../../utils/edit';
import { createDataUri } from '../support/device';
import { createMemoryFileStore } from '../support/memoryStorage';
import { createPackEnvironment } from '../support/packEnvironment';
import {
  comparePixels,
  decodePixels,
  findPixelBounds,
  getPixel,
  OPAQUE_WHITE,
  type Rgba,
} from '../support/pixels';
import { createQuadrantPhoto, QUADRANT_COLORS } from '../support/quadrantPhotos';
import { trackSkiaObjects } from '../support/trackSkiaObjects';

const OPTIONS: RenderOptions = {
  width: 150,
  height: 200,
  fitMode: 'fit',
  transparent: false,
  originalBackground: false,
};
const [RED, GREEN, BLUE] = QUADRANT_COLORS.map((color) => [...color, 255] as Rgba);
const CORNER = { x: 0, y: 0 };
const CENTER = { x: 75, y: 100 };
const CENTER_DOT: Stroke = { mode: 'remove', size: 0.1, points: [[0.5, 0.5]] };

/** An off-centre ellipse inside the red quadrant. */
const maskPng = await sharp(
  Buffer.from('<svg width="300" height="400"><ellipse cx="70" cy="110" rx="60" ry="70"/></svg>'),
)
  .png()
  .toBuffer();
const CUTOUT = adjustRecipe(applyCutout(DEFAULT_RECIPE, new Uint8Array(maskPng)), { padding: 0.1 });

const isGarment = ([, green]: Rgba) => green < 200;

async function createEditedPhoto(recipe: Recipe) {
  const fileStore = createMemoryFileStore();
  const { services, addItem, saveRecipe } = await createPackEnvironment(fileStore);
  const item = await addItem({}, [
    createDataUri(await createQuadrantPhoto(300, 400).png().toBuffer()),
  ]);
  const photo = (await saveRecipe(item.id, item.photos[0]!, recipe)).photos[0]!;
  return { services, fileStore, itemId: item.id, photo, saveRecipe };
}

async function renderRecipe(recipe: Recipe, options: Partial<RenderOptions> = {}) {
  const { services, itemId, photo } = await createEditedPhoto(recipe);
  const image = await renderPhoto(services, itemId, photo, { ...OPTIONS, ...options });
  return decodePixels(withDisposal((track) => track(image).encodeToBytes(ImageFormat.PNG)));
}

async function renderCorner(patch: Partial<Adjustments>, options: Partial<RenderOptions> = {}) {
  return getPixel(await renderRecipe(adjustRecipe(DEFAULT_RECIPE, patch), options), CORNER);
}

describe('geometry', () => {
  test('an unedited photo at its own size keeps every pixel', async () => {
    const pixels = await renderRecipe(DEFAULT_RECIPE, { width: 300, height: 400 });
    expect(comparePixels(pixels, await decodePixels(createQuadrantPhoto(300, 400))).max).toBe(0);
  });

  test('Fit centres the whole photo on white', async () => {
    const pixels = await renderRecipe(DEFAULT_RECIPE, { width: 200 });
    const bounds = findPixelBounds(pixels, (pixel) => pixel.some((value) => value < 255));
    expect(bounds).toEqual({ x: 25, y: 0, width: 150, height: 200 });
  });

  test('Fill covers the frame', async () => {
    expect(await renderCorner({}, { width: 200, fitMode: 'fill' })).toEqual(RED);
  });

  test('a quarter turn is clockwise', async () => {
    expect(await renderCorner({ quarterTurns: 1 }, { width: 200, height: 150 })).toEqual(BLUE);
  });

  test('a crop shows the same part of the photo after a half turn', async () => {
    const crop = { x: 0.6, y: 0.1, w: 0.3, h: 0.3, ratio: null };
    expect(await renderCorner({ crop, quarterTurns: 2 })).toEqual(GREEN);
  });

  test('padding has the backdrop colour', async () => {
    const background = { type: 'color', hex: '#102030' } as const;
    expect(await renderCorner({ background, padding: 0.1 })).toEqual([16, 32, 48, 255]);
  });
});

describe('tone', () => {
  test.each([
    ['exposure', [1, 1, 1]],
    ['contrast', [1, -1, -1]],
    ['warmth', [1, 0, -1]],
  ])('more %s changes the channels of red by the signs %j', async (key, expectedSigns) => {
    const pixel = await renderCorner({ [key]: 0.5 });
    const signs = pixel.slice(0, 3).map((value, index) => Math.sign(value - RED![index]!));
    expect(signs).toEqual(expectedSigns);
  });

  test('leaves the backdrop pure white', async () => {
    const recipe = adjustRecipe(CUTOUT, { exposure: -1, contrast: -1, warmth: 1 });
    expect(getPixel(await renderRecipe(recipe), { x: 25, y: 40 })).toEqual(OPAQUE_WHITE);
  });
});

describe('cutouts', () => {
  test.each([
    [200, 0, 'fit'],
    [160, 30, 'fit'],
    [150, 0, 'fill'],
  ] as const)(
    'are centred inside the padding at width=%i, rotationDeg=%i, fitMode=%s',
    async (width, rotationDeg, fitMode) => {
      const pixels = await renderRecipe(adjustRecipe(CUTOUT, { rotationDeg }), { width, fitMode });
      const bounds = findPixelBounds(pixels, isGarment);
      const errors = [
        bounds.x + bounds.width / 2 - width / 2,
        bounds.y + bounds.height / 2 - OPTIONS.height / 2,
        Math.min(bounds.x, bounds.y) - 0.1 * width,
      ];
      expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(2);
    },
  );

  test('keep the colour of the garment in translucent edge pixels', async () => {
    const pixels = await renderRecipe(CUTOUT, { transparent: true });
    const isEdge = ([, , , alpha]: Rgba) => alpha > 32 && alpha < 255;
    const hasRim = (pixel: Rgba) => isEdge(pixel) && Math.abs(pixel[0] - RED![0]) > 6;
    expect(findPixelBounds(pixels, isEdge).width).toBeGreaterThan(100);
    expect(findPixelBounds(pixels, hasRim).width).toBe(0);
  });

  test('equal the unedited photo with originalBackground', async () => {
    const recipe = adjustRecipe(CUTOUT, { background: { type: 'color', hex: '#FFC0CB' } });
    const pixels = await renderRecipe(recipe, { width: 200, originalBackground: true });
    expect(comparePixels(pixels, await renderRecipe(DEFAULT_RECIPE, { width: 200 })).max).toBe(0);
  });

  test('a photo without a mask stays opaque in a transparent export', async () => {
    expect(await renderCorner({}, { width: 200, transparent: true })).toEqual(OPAQUE_WHITE);
  });

  test('a cutout that is switched to Original stays opaque in a transparent export', async () => {
    const recipe = adjustRecipe(CUTOUT, { background: { type: 'original' } });
    const pixels = await renderRecipe(recipe, { transparent: true });
    expect(findPixelBounds(pixels, ([, , , alpha]) => alpha < 255).width).toBe(0);
  });

  test('a single Remove dot makes a hole in an otherwise kept photo', async () => {
    const pixels = await renderRecipe(addStroke(DEFAULT_RECIPE, CENTER_DOT), { transparent: true });
    const hole = findPixelBounds(pixels, ([, , , alpha]) => alpha < 128);
    expect(hole).toEqual({ x: 65, y: 90, width: 20, height: 20 });
  });

  test('a mask that removes everything gives the plain backdrop', async () => {
    const pixels = await renderRecipe(addStroke(DEFAULT_RECIPE, { ...CENTER_DOT, size: 2 }));
    expect(getPixel(pixels, CENTER)).toEqual(OPAQUE_WHITE);
  });

  test('rendering disposes every Skia object but its result', async () => {
    const recipe = adjustRecipe(addStroke(CUTOUT, CENTER_DOT), { exposure: 0.3 });
    const { services, itemId, photo } = await createEditedPhoto(recipe);
    const { skia, listUndisposedTypes } = trackSkiaObjects(services.skia);
    await renderPhoto({ ...services, skia }, itemId, photo, { ...OPTIONS, width: 60 });
    expect(listUndisposedTypes()).toEqual(['Image']);
  });
});

describe('saved edits', () => {
  test('load as the recipe that was saved', async () => {
    const recipe = addStroke(CUTOUT, CENTER_DOT);
    const { services, itemId, photo } = await createEditedPhoto(recipe);
    expect(await loadRecipe(services, itemId, photo)).toEqual(recipe);
  });

  test('reject with photoMissing when the mask file is gone', async () => {
    const { services, fileStore, itemId, photo } = await createEditedPhoto(CUTOUT);
    await fileStore.remove(getItemFilePath(itemId, photo.edit!.maskUri!));
    await expect(renderPhoto(services, itemId, photo, OPTIONS)).rejects.toMatchObject({
      code: 'photoMissing',
    });
  });

  test('leave no staged file when the disk fills', async () => {
    const { photo } = await createEditedPhoto(DEFAULT_RECIPE);
    const fileStore = createMemoryFileStore();
    fileStore.capacityBytes = maskPng.length + 1;
    const staging = stageEdit({ fileStore }, photo, addStroke(CUTOUT, CENTER_DOT));
    await expect(staging).rejects.toMatchObject({ code: 'storageFull' });
    expect(await fileStore.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  });
});

describe('thumbnails', () => {
  test('keep a cutout inside the part that a 4:5 tile shows', async () => {
    const recipe = adjustRecipe(CUTOUT, { quarterTurns: 1, padding: 0 });
    const { services, fileStore, itemId, photo } = await createEditedPhoto(recipe);
    const path = await ensureThumbnail(services, itemId, photo);
    const pixels = await decodePixels(await fileStore.readBytes(path));
    expect(findPixelBounds(pixels, isGarment).width / pixels.height).toBeCloseTo(0.79, 1);
  });

  test("replace the previous revision's file", async () => {
    const { services, fileStore, itemId, photo, saveRecipe } = await createEditedPhoto(CUTOUT);
    const oldPath = await ensureThumbnail(services, itemId, photo);
    const item = await saveRecipe(itemId, photo, adjustRecipe(CUTOUT, { exposure: 0.5 }));
    const newPath = await ensureThumbnail(services, itemId, item.photos[0]!);
    expect([await fileStore.exists(oldPath), await fileStore.exists(newPath)]).toEqual([
      false,
      true,
    ]);
  });
});
