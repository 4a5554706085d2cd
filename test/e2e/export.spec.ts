import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  getButton,
  getDevEvents,
  getItems,
  openSeededItem,
  openTab,
  setDevSwitches,
} from '../support/app';
import {
  exportPack,
  listDeliveredFiles,
  listTemporaryEntries,
  readDownloadedPack,
  setExportOptions,
} from '../support/exportPack';
import { chooseImportFiles, type ChosenFile } from '../support/importFiles';
import { decodePixels, getPixel } from '../support/pixels';
import { expect, test } from './fixtures';

const PRIVATE_NOTES = 'Bin 14, bought for 3 at the car boot sale';
const CAMERA_MAKE = 'ExampleCamera';
const CHANNEL_NAMES = ['red', 'green', 'blue'];

async function createGeotaggedPhoto(color: string): Promise<ChosenFile> {
  const buffer = await sharp({
    create: { width: 1536, height: 2048, channels: 3, background: color },
  })
    .withExif({
      IFD0: { Make: CAMERA_MAKE },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
  return { name: `${color}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function readRgb(image: Buffer | undefined, x: number, y: number): Promise<number[]> {
  return getPixel(await decodePixels(image!), { x, y }).slice(0, 3);
}

async function openExportTab(page: Page, photoCount: number): Promise<void> {
  await openSeededItem(page, { title: 'Red shirt', photoCount });
  await openTab(page, 'Export');
  await setExportOptions(page, { longEdge: 1080 });
}

test('acceptance 7: a 4:5 JPEG pack at 2048 has ordered photos, no location and no notes', async ({
  page,
}) => {
  await openSeededItem(page, {
    title: 'Wool coat',
    facts: { brand: 'Arket', privateNotes: PRIVATE_NOTES },
  });
  await getButton(page, 'Import Photos').click();
  await chooseImportFiles(page, await Promise.all(CHANNEL_NAMES.map(createGeotaggedPhoto)));
  await expect
    .poll(async () => (await getItems(page))[0]!.photos.map((photo) => photo.hasLocation))
    .toEqual([true, true, true]);
  await page.evaluate(() => {
    const { items, updateItem } = window.swingtagDev.stores.itemStore.getState();
    updateItem([...items.keys()][0]!, (item) => ({
      ...item,
      selectedPhotoIds: item.selectedPhotoIds.toReversed(),
    }));
  });

  const { fileName, files } = await exportPack(page, {
    ratio: '4:5',
    format: 'jpeg',
    longEdge: 2048,
    promoCard: true,
  });

  const expectedColors = { '01_label.jpg': 'blue', '02_back.jpg': 'green', '03_front.jpg': 'red' };
  expect(fileName).toBe('wool-coat.zip');
  expect([...files.keys()]).toEqual([
    ...Object.keys(expectedColors),
    'promo.jpg',
    'listing.txt',
    'details.txt',
  ]);
  for (const [name, expectedColor] of Object.entries(expectedColors)) {
    const { format, width, height, exif, xmp, iptc } = await sharp(files.get(name)).metadata();
    expect({ format, width, height }).toEqual({ format: 'jpeg', width: 1638, height: 2048 });
    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
    const pixel = await readRgb(files.get(name), 819, 1024);
    expect(CHANNEL_NAMES[pixel.indexOf(Math.max(...pixel))]).toBe(expectedColor);
  }
  for (const [name, bytes] of files) {
    expect(bytes.includes(PRIVATE_NOTES), name).toBe(false);
    expect(bytes.includes(CAMERA_MAKE), name).toBe(false);
  }
});

test('previews follow the options, which outlast a visit to another tab', async ({ page }) => {
  await openExportTab(page, 1);
  await setExportOptions(page, { ratio: '3:4', format: 'png', promoCard: true });
  await openTab(page, 'Text');
  await openTab(page, 'Export');

  const preview = page.getByRole('img', { name: 'Preview of 01_front.png' });
  await expect
    .poll(() =>
      preview.evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight),
    )
    .toBe(3 / 4);
  await expect(page.getByRole('img', { name: 'Preview of promo.png' })).toBeVisible();
});

test('the ZIP can go to a directory instead of the share sheet', async ({ page }) => {
  await openExportTab(page, 1);
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save ZIP to Folder' }).click();

  const { files } = await readDownloadedPack(await pendingDownload);
  expect([...files.keys()]).toEqual(['01_front.jpg', 'details.txt']);
  expect(await listDeliveredFiles(page, 'directory')).toEqual(['red-shirt.zip']);
  expect(await listDeliveredFiles(page, 'shareSheet')).toEqual([]);
});

test('Cancel stops an export and leaves nothing behind', async ({ page }) => {
  await openExportTab(page, 6);
  await setExportOptions(page, { format: 'png', longEdge: 2048 });
  await getButton(page, 'Export ZIP').click();
  // A normal click waits for several idle frames, by which time the export could be over.
  await getButton(page, 'Cancel').dispatchEvent('click');

  await expect(page.getByText('Building your pack')).toBeHidden();
  expect(await listDeliveredFiles(page, 'shareSheet')).toEqual([]);
  expect(await listTemporaryEntries(page)).toEqual([]);
});

test('a full disk aborts the export, cleans up and explains', async ({ page }) => {
  await openExportTab(page, 1);
  await setDevSwitches(page, { disk: 'full' });
  await getButton(page, 'Export ZIP').click();

  await expect(page.getByRole('dialog')).toContainText("Your phone's storage is full.");
  expect(await listTemporaryEntries(page)).toEqual([]);
});

test('Save to Photos takes one tap and saves in buyer order', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSeededItem(page, { photoCount: 3 });
  await openTab(page, 'Export');
  await expect(getButton(page, 'Save to Photos')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save to Photos').click();

  await expect(page.getByText('Saved 3 photos to Photos')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listDeliveredFiles(page, 'photoLibrary')).toEqual([
    '01_front.jpg',
    '02_back.jpg',
    '03_label.jpg',
  ]);
});

test('Save to Photos leads to the system settings when access is refused', async ({ page }) => {
  await openExportTab(page, 1);
  await setDevSwitches(page, { photoLibrary: 'denied' });
  await getButton(page, 'Save to Photos').click();

  await expect(page.getByRole('dialog')).toContainText('or export a ZIP instead');
  await getButton(page, 'Open Settings').click();
  await expect.poll(() => getDevEvents(page, 'openAppSettings')).toHaveLength(1);
  expect(await listDeliveredFiles(page, 'photoLibrary')).toEqual([]);
});

test('Original backgrounds exports a cut-out photo as it was shot', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });
  await setDevSwitches(page, { segmenter: 'fixedMask' });
  const uneditedPack = await exportPack(page, { ratio: '3:4', format: 'png', longEdge: 1080 });
  await openTab(page, 'Shots');
  await page.getByRole('button', { name: 'Clean Up' }).click();
  const cutoutPack = await exportPack(page);

  const { files } = await exportPack(page, { originalBackgrounds: true });

  const expectedImage = uneditedPack.files.get('01_front.png')!;
  expect(await readRgb(cutoutPack.files.get('01_front.png'), 0, 0)).toEqual([255, 255, 255]);
  expect(await readRgb(expectedImage, 0, 0)).not.toEqual([255, 255, 255]);
  expect(files.get('01_front.png')!.equals(expectedImage)).toBe(true);
});

test('going back during an export asks first', async ({ page }) => {
  await openExportTab(page, 1);
  await page.evaluate(() => {
    window.swingtagDev.services.photoLibrary.savePhoto = () => new Promise(() => undefined);
  });
  await getButton(page, 'Save to Photos').click();
  await page.getByRole('progressbar', { name: 'Saving to Photos' }).waitFor();

  // Like the system's back gesture, this event passes under the progress overlay.
  await getButton(page, 'Back').dispatchEvent('click');

  await expect(page.getByRole('dialog')).toContainText('Stop and leave?');
});
