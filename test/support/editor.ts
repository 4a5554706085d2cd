import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point, Rect } from '../../types/geometry';
import { getButton, openSeededItem, openTab, setDevSwitches } from './app';
import { chooseImportFiles } from './importFiles';

const TOUCH_STEP_COUNT = 6;

const cdpSessions = new WeakMap<Page, CDPSession>();

export function getEditorCanvas(page: Page): Locator {
  return page.getByRole('img', { name: 'Photo being edited' });
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export async function getBounds(locator: Locator): Promise<Rect> {
  return (await locator.boundingBox())!;
}

/** Waits until a committed edit has passed through React, the worklets and the canvas. */
export async function waitForEditorFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Opens a new item whose Front shot is the JPEG `buffer`, with the fixed-mask segmenter. */
export async function openItemWithPhoto(page: Page, buffer: Buffer): Promise<void> {
  await openSeededItem(page);
  await setDevSwitches(page, { segmenter: 'fixedMask' });
  await getButton(page, 'Import Front').click();
  await chooseImportFiles(page, [{ name: 'front.jpg', mimeType: 'image/jpeg', buffer }]);
  await getButton(page, 'Edit Front').waitFor();
}

/** From Item Detail, opens the Front shot. */
export async function openEditor(page: Page): Promise<void> {
  await openTab(page, 'Shots');
  await getButton(page, 'Edit Front').click();
  await getEditorCanvas(page).locator('canvas').waitFor();
  await waitForEditorFrame(page);
}

export async function saveEdit(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getEditorCanvas(page).waitFor({ state: 'detached' });
}

export async function runAutoCutout(page: Page): Promise<void> {
  await getButton(page, 'Auto Cutout').click();
  await page.getByText('Finding the garment').waitFor({ state: 'detached' });
  await waitForEditorFrame(page);
}

export async function toggleBrush(page: Page, name: 'Keep' | 'Remove'): Promise<void> {
  await page.getByRole('checkbox', { name }).click();
  await waitForEditorFrame(page);
}

/** Sends one touch event. `points` are in page coordinates, one for each finger that is down. */
export async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[],
): Promise<void> {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Puts one finger down for each line, one after another, then drags and lifts them together. */
export async function dragFingers(page: Page, ...lines: [Point, Point][]): Promise<void> {
  const getPointsAt = (fraction: number) =>
    lines.map(([start, end]) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  for (let fingerCount = 1; fingerCount <= lines.length; fingerCount++) {
    await dispatchTouch(page, 'touchStart', getPointsAt(0).slice(0, fingerCount));
  }
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    await dispatchTouch(page, 'touchMove', getPointsAt(step / TOUCH_STEP_COUNT));
  }
  await dispatchTouch(page, 'touchEnd', []);
  await waitForEditorFrame(page);
}

/** The point at the fractions `x` and `y` of `rect`. */
export function getPointIn(rect: Rect, x: number, y: number): Point {
  return { x: rect.x + rect.width * x, y: rect.y + rect.height * y };
}

/** Drags a slider from its middle to `fraction` of its width. */
export async function dragSlider(page: Page, name: string, fraction: number): Promise<void> {
  const bounds = await getBounds(getSlider(page, name));
  await dragFingers(page, [getPointIn(bounds, 0.5, 0.7), getPointIn(bounds, fraction, 0.7)]);
}
