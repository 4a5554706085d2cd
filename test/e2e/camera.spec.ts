import type { Page } from '@playwright/test';

import { getSlotState } from '../../utils/checklist';
import {
  getButton,
  getDevEvents,
  getHeading,
  getItems,
  openApp,
  openItem,
  openSeededItem,
  seedItems,
} from '../support/app';
import { takePhoto, waitForCameraFrame } from '../support/camera';
import { chooseImportFiles } from '../support/importFiles';
import { createQuadrantPhoto } from '../support/quadrantPhotos';
import { expect, test } from './fixtures';

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });
const getShotsTab = (page: Page) => page.getByRole('tab', { name: 'Shots' });
const getOverlay = (page: Page, caption: string) =>
  page.getByRole('img', { name: `Overlay: ${caption}` });

async function getNewestItem(page: Page) {
  return (await getItems(page)).at(-1)!;
}

async function getSlotStates(page: Page) {
  const item = await getNewestItem(page);
  return item.slots.map((slot) => getSlotState(item, slot));
}

async function openSecondItem(page: Page): Promise<void> {
  await openApp(page);
  await seedItems(page, [{ title: 'First', photoCount: 2 }, { title: 'Second' }]);
  await openItem(page, 'Second');
}

test('acceptance 3: skipping Label and capturing Front reads 2/6', async ({ page }) => {
  await openSeededItem(page);

  await getButton(page, 'Skip Label').click();
  await getButton(page, 'Shoot Front').click();
  await takePhoto(page);

  await expect(getShotsTab(page)).toBeVisible();
  await expect(page.getByText('2/6').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Skipped', { exact: true })).toBeVisible();
  expect((await getSlotStates(page)).slice(0, 3)).toEqual(['captured', 'pending', 'skipped']);
});

test('a double tap takes one photo', async ({ page }) => {
  await openSeededItem(page);
  await getButton(page, 'Shoot All').click();
  await waitForCameraFrame(page);

  await getButton(page, 'Take Photo').dblclick({ delay: 60 });

  await expect(getButton(page, 'Retake')).toBeEnabled();
  expect((await getNewestItem(page)).photos).toHaveLength(1);
});

test.describe('timer', () => {
  test.beforeEach(async ({ page }) => {
    await openSeededItem(page);
    await getButton(page, 'Shoot Front').click();
    await getButton(page, 'Timer, off').click();
  });

  test('counts down before it takes the photo', async ({ page }) => {
    await takePhoto(page);

    await expect(page.getByRole('timer')).toBeVisible();
    expect((await getNewestItem(page)).photos).toHaveLength(0);
    await expect(getShotsTab(page)).toBeVisible();
    expect((await getNewestItem(page)).photos).toHaveLength(1);
  });

  test('takes no photo once it is cancelled', async ({ page }) => {
    await takePhoto(page);

    await getButton(page, 'Cancel Timer').click();

    await page.waitForTimeout(4000);
    await expect(getButton(page, 'Take Photo')).toBeEnabled();
    expect((await getNewestItem(page)).photos).toHaveLength(0);
  });
});

test('grid, timer, overlay photo and opacity are remembered after a restart', async ({ page }) => {
  await openSecondItem(page);
  await getButton(page, 'Shoot Front').click();
  await getSwitch(page, 'Grid').uncheck();
  await getButton(page, 'Timer, off').click();
  await getButton(page, 'Timer, 3 seconds').click();
  await getSwitch(page, 'Overlay').check();
  await getButton(page, 'Choose Overlay Photo').click();
  await getButton(page, 'Back, First').click();
  await page.getByRole('slider', { name: 'Opacity' }).click({ position: { x: 2, y: 30 } });
  await expect(getOverlay(page, 'Back, First')).toHaveCSS('opacity', '0.2');
  await getButton(page, 'Close').click();
  await expect(getShotsTab(page)).toBeVisible();

  await openApp(page);
  await openItem(page, 'Second');
  await getButton(page, 'Shoot Label').click();

  await expect(getOverlay(page, 'Back, First')).toHaveCSS('opacity', '0.2');
  await expect(getButton(page, 'Timer, 10 seconds')).toBeVisible();
  await expect(page.getByTestId('thirds-grid')).toBeHidden();
});

test('the overlay covers exactly the 3:4 preview', async ({ page }) => {
  await openSecondItem(page);
  await getButton(page, 'Shoot Front').click();

  await getSwitch(page, 'Overlay').check();

  const overlayBox = (await getOverlay(page, 'Front, First').boundingBox())!;
  expect(overlayBox).toEqual(await page.locator('video').boundingBox());
  expect(overlayBox.width / overlayBox.height).toBeCloseTo(3 / 4);
});

test('a turned landscape overlay still fills the preview', async ({ page }) => {
  await openSeededItem(page);
  await getButton(page, 'Shoot All').click();
  await takePhoto(page);
  await getSwitch(page, 'Overlay').click();
  await getButton(page, 'Front, Red shirt').click();

  await getButton(page, 'Turn Overlay').click();

  const overlayBox = (await getOverlay(page, 'Front, Red shirt').boundingBox())!;
  const previewBox = (await page.locator('video').boundingBox())!;
  expect(overlayBox.width).toBeCloseTo(previewBox.width, 0);
  expect(overlayBox.height).toBeCloseTo(previewBox.height, 0);
});

test('a camera that fails to start shows an error', async ({ page }) => {
  await openSeededItem(page);
  await getButton(page, 'Shoot All').click();
  await takePhoto(page);
  await expect(getHeading(page, 'Back')).toBeVisible();
  for (let slotIndex = 1; slotIndex < 6; slotIndex++) {
    await getButton(page, 'Skip').click();
  }
  // A browser also requests the permission through this call, so it can only fail from here on.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device in use'));
  });

  await getButton(page, 'Retake Front').click();

  await expect(page.getByRole('alert')).toContainText("The camera didn't start");
  await expect(getButton(page, 'Take Photo')).toBeDisabled();
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test.beforeEach(async ({ page }) => {
    await openSeededItem(page);
    await getButton(page, 'Shoot Back').click();
    await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  });

  test('Open Settings opens the system settings', async ({ page }) => {
    await getButton(page, 'Open Settings').click();
    await expect.poll(() => getDevEvents(page, 'openAppSettings')).toHaveLength(1);
  });

  test('Import fills the slot and returns to Shots', async ({ page }) => {
    const buffer = await createQuadrantPhoto().jpeg().toBuffer();

    await getButton(page, 'Import').click();
    await chooseImportFiles(page, [{ name: 'back.jpg', mimeType: 'image/jpeg', buffer }]);

    await expect(getShotsTab(page)).toBeVisible();
    expect((await getSlotStates(page)).slice(0, 2)).toEqual(['pending', 'captured']);
  });
});

test.describe('Shoot All', () => {
  test('steps through the pending slots with one tap each, and ends with Done', async ({
    page,
  }) => {
    await openSeededItem(page, { photoCount: 3 });
    await getButton(page, 'Shoot All').click();

    await expect(getHeading(page, 'Care label')).toBeVisible();
    await takePhoto(page);
    await expect(getHeading(page, 'Detail')).toBeVisible();
    await getButton(page, 'Skip').click();
    await expect(getHeading(page, 'Wear')).toBeVisible();
    await takePhoto(page);
    await getButton(page, 'Done').click();

    await expect(getShotsTab(page)).toBeVisible();
    expect((await getSlotStates(page)).slice(3)).toEqual(['captured', 'skipped', 'captured']);
  });

  test('Retake replaces the last photo and then continues', async ({ page }) => {
    await openSeededItem(page);
    await getButton(page, 'Shoot All').click();
    await takePhoto(page);

    await getButton(page, 'Retake').click();
    await expect(getHeading(page, 'Front')).toBeVisible();
    const firstPhoto = (await getNewestItem(page)).photos[0]!;
    await takePhoto(page);

    await expect(getButton(page, 'Retake')).toBeEnabled();
    await expect(getHeading(page, 'Back')).toBeVisible();
    const { photos } = await getNewestItem(page);
    expect(photos).toMatchObject([{ slotId: firstPhoto.slotId }]);
    expect(photos[0]!.id).not.toBe(firstPhoto.id);
  });

  test("overlays the previous item's photo of each slot", async ({ page }) => {
    await openSecondItem(page);
    await getButton(page, 'Shoot All').click();
    await getSwitch(page, 'Overlay').check();
    await expect(getOverlay(page, 'Front, First')).toBeVisible();

    await takePhoto(page);

    await expect(getOverlay(page, 'Back, First')).toBeVisible();
  });

  test('Next Item continues with the first slot of a new item', async ({ page }) => {
    await openSeededItem(page, { photoCount: 5 });
    await getButton(page, 'Shoot All').click();
    await getButton(page, 'Skip').click();

    await getButton(page, 'Next Item').click();
    await expect(getHeading(page, 'Front')).toBeVisible();
    await takePhoto(page);

    await expect(getButton(page, 'Retake')).toBeEnabled();
    expect((await getItems(page)).map((item) => item.photos.length)).toEqual([5, 1]);
  });
});
