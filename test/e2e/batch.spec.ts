import type { Download } from '@playwright/test';

import { getButton, getItems } from '../support/app';
import { openBatchExport, startBatch } from '../support/batchExport';
import {
  listDeliveredFiles,
  listTemporaryEntries,
  readDownloadedPack,
  readZip,
} from '../support/exportPack';
import { chooseImportFiles } from '../support/importFiles';
import { drawScene } from '../support/cutoutScenes';
import { expect, test } from './fixtures';

const COAT = { title: 'Coat', photoCount: 2 };
const SCARF = { title: 'Scarf', photoCount: 0 };
const TEE = { title: 'Tee', photoCount: 1 };

test('acceptance 12: a batch of 3 items, one without photos, gives 2 ZIPs and 1 failure', async ({
  page,
}) => {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await openBatchExport(page, [COAT, SCARF, TEE]);
  await startBatch(page, 'Export ZIPs', { format: 'png', includeDetails: false });

  await expect(page.getByText('2 ZIPs ready')).toBeVisible();
  await expect(page.getByText('1 failed')).toBeVisible();
  await expect(getButton(page, 'Scarf, No photos are selected.')).toBeVisible();

  await getButton(page, 'Save to Folder').click();
  await expect.poll(() => downloads.length).toBe(2);
  const packs = await Promise.all(downloads.map(readDownloadedPack));
  expect(packs.map((pack) => [pack.fileName, ...pack.files.keys()])).toEqual([
    ['tee.zip', '01_front.png'],
    ['coat.zip', '01_front.png', '02_back.png'],
  ]);
});

test('Share All opens one share sheet with every pack inside', async ({ page }) => {
  await openBatchExport(page, [TEE, TEE]);
  await startBatch(page, 'Export ZIPs');
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Share All').click();

  const { files } = await readDownloadedPack(await pendingDownload);
  expect([...files.keys()]).toEqual(['tee.zip', 'tee-2.zip']);
  expect((await readZip(files.get('tee-2.zip')!)).has('01_front.jpg')).toBe(true);
  expect(await listDeliveredFiles(page, 'shareSheet')).toHaveLength(1);
});

test('Retry Failed exports an item that was fixed from its result card', async ({ page }) => {
  await openBatchExport(page, [SCARF, TEE]);
  await startBatch(page, 'Export ZIPs');
  await getButton(page, 'Scarf, No photos are selected.').click();
  await getButton(page, 'Import Photos').click();
  await chooseImportFiles(page, [
    { name: 'scarf.jpg', mimeType: 'image/jpeg', buffer: await drawScene(null, 300) },
  ]);
  await expect.poll(async () => (await getItems(page))[0]!.photos.length).toBe(1);
  await getButton(page, 'Back').click();

  await getButton(page, 'Retry Failed').click();

  await expect(page.getByText('2 ZIPs ready')).toBeVisible();
  await expect(getButton(page, 'Retry Failed')).toBeHidden();
});

test('Cancel keeps the finished packs', async ({ page }) => {
  await openBatchExport(page, [{ ...COAT, photoCount: 6 }, TEE]);
  await startBatch(page, 'Export ZIPs', { format: 'png', longEdge: 2048 });
  await page.getByText('tee.zip').waitFor();
  // A normal click waits for several idle frames, by which time the batch could be over.
  await getButton(page, 'Cancel').dispatchEvent('click');

  await expect(page.getByText('1 not exported')).toBeVisible();
  await getButton(page, 'Save to Folder').click();
  await expect.poll(() => listDeliveredFiles(page, 'directory')).toEqual(['tee.zip']);
});

test('leaving with unsaved packs asks first, then removes them', async ({ page }) => {
  await openBatchExport(page, [SCARF, TEE]);
  await startBatch(page, 'Export ZIPs');
  await page.getByText('1 ZIP ready').waitFor();
  await getButton(page, 'Back').click();
  expect(await listTemporaryEntries(page)).toHaveLength(1);

  await getButton(page, 'Leave').click();

  await expect.poll(() => listTemporaryEntries(page)).toEqual([]);
});

test('Save to Photos saves a batch item by item, in buyer order', async ({ page }) => {
  await openBatchExport(page, [TEE, COAT]);
  await startBatch(page, 'Save to Photos');

  await expect(page.getByText('2 items saved to Photos')).toBeVisible();
  expect(await listDeliveredFiles(page, 'photoLibrary')).toEqual([
    '01_front.jpg',
    '02_back.jpg',
    '01_front.jpg',
  ]);
});

test('a batch takes 2 to 100 items', async ({ page }) => {
  await openBatchExport(
    page,
    Array.from({ length: 101 }, (_, index) => ({ title: `Item ${index}` })),
  );
  await page.getByRole('checkbox').first().click();
  await expect(getButton(page, 'Export ZIPs')).toBeDisabled();

  await getButton(page, 'Select All').click();

  await expect(page.getByText('Up to 100 items per batch.')).toBeVisible();
  await expect(page.getByText('100 selected')).toBeVisible();
  await expect(getButton(page, 'Export ZIPs')).toBeEnabled();
});

test('the screen stays awake until the batch ends', async ({ page }) => {
  const wakeLockCalls: string[] = [];
  page.on('console', (message) => {
    if (message.text().startsWith('wakeLock.')) {
      wakeLockCalls.push(message.text());
    }
  });
  await openBatchExport(page, [SCARF, TEE]);
  await page.evaluate(() => {
    navigator.wakeLock.request = async () => {
      console.info('wakeLock.request');
      return { release: async () => console.info('wakeLock.release') } as WakeLockSentinel;
    };
  });

  await startBatch(page, 'Export ZIPs');

  await expect.poll(() => wakeLockCalls).toEqual(['wakeLock.request', 'wakeLock.release']);
  await expect(page.getByText('1 ZIP ready')).toBeVisible();
});
