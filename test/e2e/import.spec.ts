import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { getButton, getItems, openSeededItem } from '../support/app';
import { exportPack } from '../support/exportPack';
import { chooseImportFiles, type ChosenFile } from '../support/importFiles';
import {
  createQuadrantPhoto,
  measureQuadrantError,
  QUADRANT_HEIC_PATH,
} from '../support/quadrantPhotos';
import { expect, test } from './fixtures';

const createFile = (name: string, buffer: Buffer): ChosenFile => ({
  name,
  buffer,
  mimeType: 'image/jpeg',
});

async function getPhotos(page: Page) {
  return (await getItems(page))[0]!.photos;
}

async function importAndExport(page: Page, buffer: Buffer): Promise<Buffer> {
  await getButton(page, 'Import Front').click();
  await chooseImportFiles(page, [createFile('photo.jpg', buffer)]);
  await expect.poll(() => getPhotos(page), { timeout: 60_000 }).toHaveLength(1);
  const pack = await exportPack(page, { ratio: '3:4', format: 'png', longEdge: 2048 });
  return pack.files.get('01_front.png')!;
}

test.beforeEach(({ page }) => openSeededItem(page));

test('library photos with spaces, emoji, # and % in their names fill slots in order', async ({
  page,
}) => {
  const names = ['front view 👕.jpg', 'back #2.jpg', '100% wool.jpg'];
  const files = await Promise.all(
    names.map(async (name, index) =>
      createFile(
        name,
        await createQuadrantPhoto(100 + index)
          .jpeg()
          .toBuffer(),
      ),
    ),
  );

  await getButton(page, 'Import Photos').click();
  await chooseImportFiles(page, files, 'Photo Library');

  const { slots } = (await getItems(page))[0]!;
  await expect
    .poll(() => getPhotos(page))
    .toMatchObject(names.map((_, index) => ({ slotId: slots[index]!.id, width: 100 + index })));
});

test('bad files are named with their causes, and the good one is imported', async ({ page }) => {
  const jpeg = await createQuadrantPhoto().jpeg().toBuffer();

  await getButton(page, 'Import Photos').click();
  await chooseImportFiles(page, [
    createFile('really-webp.jpg', await createQuadrantPhoto().webp().toBuffer()),
    createFile('empty.jpg', Buffer.alloc(0)),
    createFile('good.jpg', jpeg),
    createFile('partial.jpg', jpeg.subarray(0, -50)),
  ]);

  const alert = page.getByRole('dialog', { name: "3 files weren't imported" });
  await expect(alert).toContainText('really-webp.jpg: Unsupported format');
  await expect(alert).toContainText('empty.jpg: This file is empty');
  await expect(alert).toContainText('partial.jpg: This photo is damaged');
  expect(await getPhotos(page)).toHaveLength(1);
});

test('a sideways Display P3 HEIC named .jpg exports upright and in sRGB', async ({ page }) => {
  const exportedPhoto = await importAndExport(page, await readFile(QUADRANT_HEIC_PATH));

  expect(await getPhotos(page)).toMatchObject([
    { originalFormat: 'heic', width: 96, height: 128, hasLocation: true },
  ]);
  expect(await measureQuadrantError(exportedPhoto)).toBeLessThan(8);
});

test('stripes too fine for the export come out as an even tone, without moiré', async ({
  page,
}) => {
  const [width, height] = [3024, 4032];
  const row = Uint8Array.from({ length: width }, (_, x) => (x % 2) * 255);
  const stripes = sharp(Buffer.alloc(width * height, row), { raw: { width, height, channels: 1 } });

  const exportedPhoto = await importAndExport(page, await stripes.jpeg().toBuffer());

  const { channels } = await sharp(exportedPhoto).stats();
  expect(channels[0]!.stdev).toBeLessThan(8);
});

test('Cancel stops an import and keeps the photos imported so far', async ({ page }) => {
  const file = createFile('photo.jpg', await createQuadrantPhoto(3000, 4000).jpeg().toBuffer());
  await getButton(page, 'Import Photos').click();
  await chooseImportFiles(page, Array<ChosenFile>(40).fill(file));
  await expect(page.getByText(/Importing photo ([2-9]|\d\d) of 40/)).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(page.getByText(/Importing photo/)).toBeHidden();
  const countAtCancel = (await getPhotos(page)).length;
  // An export waits in the same queue, so any import that was still running would get ahead.
  await exportPack(page, { longEdge: 1080 });
  expect(countAtCancel).toBeGreaterThan(0);
  expect((await getPhotos(page)).length).toBeLessThanOrEqual(countAtCancel + 1);
});
