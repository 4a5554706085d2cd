import type { Page } from '@playwright/test';
import { hash } from 'node:crypto';
import sharp from 'sharp';

import { createRect, fitRect, insetRect } from '../../imaging/rects';
import { getItemFilePath } from '../../services/paths';
import type { Rect } from '../../types/geometry';
import { getButton, getItems, openTab, setDevSwitches } from '../support/app';
import { drawScene, GARMENT_OUTLINES } from '../support/cutoutScenes';
import {
  dispatchTouch,
  dragFingers,
  dragSlider,
  getBounds,
  getEditorCanvas,
  getPointIn,
  getSlider,
  openEditor,
  openItemWithPhoto,
  runAutoCutout,
  saveEdit,
  toggleBrush,
  waitForEditorFrame,
} from '../support/editor';
import { exportPack } from '../support/exportPack';
import {
  comparePixels,
  decodePixels,
  findPixelBounds,
  getPixel,
  type Pixels,
} from '../support/pixels';
import { expect, test } from './fixtures';

/** The photo is 810×1080, so this exports it without resampling. */
const LOSSLESS_EXPORT = { ratio: '3:4', format: 'png', longEdge: 1080 } as const;
const CANVAS_MARGIN = 12;

let original: Buffer;

test.beforeEach(async ({ page }) => {
  const decoration = '<circle cx="260" cy="330" r="36" fill="#C04030"/>';
  original = await drawScene(
    { outline: GARMENT_OUTLINES.shirt, color: '#1F3A70', decoration },
    810,
  );
  await openItemWithPhoto(page, original);
  await openEditor(page);
});

/** The square in the middle of the canvas, which is the preview at the default export ratio. */
async function getFrameBounds(page: Page): Promise<Rect> {
  const canvasBounds = await getBounds(getEditorCanvas(page));
  const frame = fitRect({ width: 1, height: 1 }, insetRect(canvasBounds, CANVAS_MARGIN));
  return { ...frame, y: Math.round(frame.y) };
}

async function captureFrame(page: Page): Promise<Pixels> {
  await waitForEditorFrame(page);
  const style = '[data-testid=brush-circle] { display: none; }';
  return decodePixels(await page.screenshot({ clip: await getFrameBounds(page), style }));
}

/** Draws a horizontal stroke at the fraction `y` of the frame's height. */
async function drawStroke(page: Page, y: number): Promise<void> {
  const frame = await getFrameBounds(page);
  await dragFingers(page, [getPointIn(frame, 0.4, y), getPointIn(frame, 0.6, y)]);
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Applies a mask, a stroke, a crop, a turn, an angle, a backdrop, padding and tone. */
async function applyEveryEdit(page: Page): Promise<void> {
  await runAutoCutout(page);
  await toggleBrush(page, 'Remove');
  await drawStroke(page, 0.6);
  await openTab(page, 'Crop');
  await getButton(page, 'Rotate').click();
  await dragSlider(page, 'Straighten', 0.65);
  await selectOption(page, '4:5');
  await openTab(page, 'Background');
  await selectOption(page, 'Light grey');
  await dragSlider(page, 'Frame padding', 0.4);
  await openTab(page, 'Tone');
  await dragSlider(page, 'Exposure', 0.75);
  await dragSlider(page, 'Contrast', 0.3);
  await dragSlider(page, 'Warmth', 0.9);
}

async function exportPhoto(page: Page, options: Parameters<typeof exportPack>[1]): Promise<Buffer> {
  return (await exportPack(page, options)).files.get('01_front.png')!;
}

async function hashStoredOriginal(page: Page): Promise<string> {
  const [item] = await getItems(page);
  const bytes = await page.evaluate(
    (path) => window.swingtagDev.services.fileStore.readBytes(path),
    getItemFilePath(item!.id, item!.photos[0]!.originalUri),
  );
  return hash('sha256', bytes);
}

test('acceptance 5: Undo after a Remove stroke restores the mask', async ({ page }) => {
  await runAutoCutout(page);
  await toggleBrush(page, 'Remove');
  const frameBeforeStroke = await captureFrame(page);

  await drawStroke(page, 0.6);
  const frameWithStroke = await captureFrame(page);
  expect(comparePixels(frameWithStroke, frameBeforeStroke).max).toBeGreaterThan(100);

  await getButton(page, 'Undo').click();
  expect(comparePixels(await captureFrame(page), frameBeforeStroke).max).toBe(0);

  await getButton(page, 'Redo').click();
  expect(comparePixels(await captureFrame(page), frameWithStroke).max).toBe(0);
});

test('acceptance 6: the export after Reset matches the untouched original', async ({ page }) => {
  await getButton(page, 'Close').click();
  const uneditedExport = await exportPhoto(page, LOSSLESS_EXPORT);
  await openEditor(page);
  await applyEveryEdit(page);
  await saveEdit(page);
  expect((await exportPhoto(page, LOSSLESS_EXPORT)).equals(uneditedExport)).toBe(false);

  await openEditor(page);
  await getButton(page, 'Reset').click();
  await saveEdit(page);

  const resetExport = await exportPhoto(page, LOSSLESS_EXPORT);
  expect(resetExport.equals(uneditedExport)).toBe(true);
  // The working copy is a JPEG, so it differs from the original by one generation of rounding.
  const difference = comparePixels(await decodePixels(resetExport), await decodePixels(original));
  expect(difference.mean).toBeLessThan(1);
  expect(await hashStoredOriginal(page)).toBe(hash('sha256', original));
});

test('acceptance 8: a cutout exports as a PNG with an alpha channel', async ({ page }) => {
  await runAutoCutout(page);
  await saveEdit(page);

  const png = await exportPhoto(page, { ...LOSSLESS_EXPORT, transparent: true });

  const pixels = await decodePixels(png);
  expect(getPixel(pixels, { x: 5, y: 5 })[3]).toBe(0);
  expect(getPixel(pixels, getPointIn(createRect(pixels), 0.5, 0.5))[3]).toBe(255);
});

test("the editor's picture equals the export", async ({ page }) => {
  await applyEveryEdit(page);
  const editorFrame = await captureFrame(page);
  await saveEdit(page);

  const png = await exportPhoto(page, { ...LOSSLESS_EXPORT, ratio: '1:1' });

  const exportFrame = await decodePixels(sharp(png).resize(editorFrame.width));
  expect(comparePixels(editorFrame, exportFrame).mean).toBeLessThan(1);
});

test('reopening restores every control and the picture', async ({ page }) => {
  const readControls = async () => {
    const values: (string | null)[] = [];
    for (const mode of ['Background', 'Crop', 'Tone']) {
      await openTab(page, mode);
      values.push(...(await page.getByRole('radio', { checked: true }).allTextContents()));
      values.push(...(await page.getByRole('slider').allTextContents()));
    }
    return values;
  };
  await applyEveryEdit(page);
  const expectedControls = await readControls();
  const expectedFrame = await captureFrame(page);
  await saveEdit(page);

  await openEditor(page);

  expect(expectedControls).toHaveLength(7);
  expect(await readControls()).toEqual(expectedControls);
  expect(comparePixels(await captureFrame(page), expectedFrame).max).toBe(0);
});

test('a saved stroke can be undone after reopening', async ({ page }) => {
  const uneditedFrame = await captureFrame(page);
  await toggleBrush(page, 'Remove');
  await drawStroke(page, 0.6);
  await saveEdit(page);
  await openEditor(page);

  await getButton(page, 'Undo').click();

  expect(comparePixels(await captureFrame(page), uneditedFrame).max).toBe(0);
});

test('two fingers zoom and leave no stroke', async ({ page }) => {
  await toggleBrush(page, 'Remove');
  const frame = await getFrameBounds(page);
  const measureCircle = async () =>
    findPixelBounds(await captureFrame(page), ([red, green]) => red > 2.5 * green).width;
  const initialWidth = await measureCircle();

  await dragFingers(
    page,
    [getPointIn(frame, 0.3, 0.4), getPointIn(frame, 0.1, 0.4)],
    [getPointIn(frame, 0.5, 0.4), getPointIn(frame, 0.7, 0.4)],
  );

  expect(await measureCircle()).toBeGreaterThan(1.5 * initialWidth);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tap paints under the finger on a cropped, turned and wheel-zoomed photo', async ({
  page,
}) => {
  await openTab(page, 'Crop');
  await getButton(page, 'Rotate').click();
  await dragSlider(page, 'Straighten', 0.7);
  await selectOption(page, '1:1');
  await openTab(page, 'Cutout');
  await toggleBrush(page, 'Remove');
  const frame = await getFrameBounds(page);
  await page.mouse.move(frame.x + 170, frame.y + 190);
  await page.mouse.wheel(0, -600);
  await waitForEditorFrame(page);

  await page.touchscreen.tap(frame.x + 100, frame.y + 250);

  // At this zoom the dark shirt fills the frame, so only the removed dot is light.
  const dot = findPixelBounds(await captureFrame(page), ([, green]) => green > 125);
  expect(dot).toEqual({ x: 84, y: 234, width: 32, height: 32 });
});

test('dragging a corner handle crops the photo', async ({ page }) => {
  await openTab(page, 'Crop');
  await waitForEditorFrame(page);
  const canvasBounds = await getBounds(getEditorCanvas(page));
  const photoBounds = fitRect({ width: 3, height: 4 }, insetRect(canvasBounds, 2 * CANVAS_MARGIN));

  await dragFingers(page, [getPointIn(photoBounds, 0, 0), getPointIn(photoBounds, 0.3, 0.2)]);
  await saveEdit(page);

  const { x, y, w, h } = (await getItems(page))[0]!.photos[0]!.edit!.crop!;
  expect([x, y, w, h]).toEqual([0.3, 0.2, 0.7, 0.8].map((value) => expect.closeTo(value)));
});

test('the colour picker sets the backdrop', async ({ page }) => {
  await runAutoCutout(page);
  await openTab(page, 'Background');
  await selectOption(page, 'Custom');
  const hue = await getBounds(getSlider(page, 'Hue'));
  const shade = await getBounds(getSlider(page, 'Shade'));

  await dragFingers(page, [getPointIn(hue, 0.5, 0.6), getPointIn(hue, 0.5, 0)]);
  await dragFingers(page, [getPointIn(shade, 0.5, 0.5), getPointIn(shade, 1, 0)]);

  expect(getPixel(await captureFrame(page), { x: 5, y: 5 })).toEqual([255, 0, 0, 255]);
});

test('holding Compare shows the original', async ({ page }) => {
  const originalFrame = await captureFrame(page);
  await runAutoCutout(page);

  await getButton(page, 'Hold to compare with the original').hover();
  await page.mouse.down();
  await expect.poll(async () => comparePixels(await captureFrame(page), originalFrame).max).toBe(0);

  await page.mouse.up();
  await expect
    .poll(async () => comparePixels(await captureFrame(page), originalFrame).mean)
    .toBeGreaterThan(10);
});

test('a slider drag changes the picture without rendering the screen', async ({ page }) => {
  await openTab(page, 'Tone');
  const initialFrame = await captureFrame(page);
  // React replaces this property of an element whenever it renders the element with new props.
  const getCanvasProps = () =>
    getEditorCanvas(page).evaluateHandle(
      (element) => Object.entries(element).find(([key]) => key.startsWith('__reactProps'))![1],
    );
  const initialProps = await getCanvasProps();
  const slider = await getBounds(getSlider(page, 'Exposure'));

  await dispatchTouch(page, 'touchStart', [getPointIn(slider, 0.5, 0.7)]);
  for (const x of [0.6, 0.7, 0.8]) {
    await dispatchTouch(page, 'touchMove', [getPointIn(slider, x, 0.7)]);
  }

  expect(comparePixels(await captureFrame(page), initialFrame).mean).toBeGreaterThan(5);
  const props = await getCanvasProps();
  expect(await props.evaluate((actual, expected) => actual === expected, initialProps)).toBe(true);
});

test('a failed cutout shows its message and changes nothing', async ({ page }) => {
  await setDevSwitches(page, { segmenter: 'throwing' });

  await getButton(page, 'Auto Cutout').click();

  await expect(page.getByText("Cutout couldn't find the garment — use the brushes")).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a failed save keeps the edit on screen', async ({ page }) => {
  await runAutoCutout(page);
  await setDevSwitches(page, { disk: 'full' });

  await getButton(page, 'Save').click();
  await expect(page.getByText("Your phone's storage is full")).toBeVisible();
  await getButton(page, 'OK').click();

  await expect(getButton(page, 'Undo')).toBeEnabled();
});

test('leaving with unsaved changes asks before discarding them', async ({ page }) => {
  await runAutoCutout(page);

  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: /^Discard/ }).click();

  await expect(getEditorCanvas(page)).toBeHidden();
  expect((await getItems(page))[0]!.photos[0]!.edit).toBeUndefined();
});
