import { test } from '../e2e/fixtures';
import { getButton, openSeededItem, openTab, setDevSwitches } from '../support/app';
import { openBatchExport, startBatch } from '../support/batchExport';
import { setExportOptions } from '../support/exportPack';
import { expectAccessible } from './expectAccessible';

const LONG_TITLE = 'Vintage double-breasted wool and cashmere overcoat '
  .repeat(3)
  .slice(0, 120)
  .trim();

/** Keeps a save pending, so that its busy state stays on screen. */
function stallPhotoLibrary(): void {
  window.swingtagDev.services.photoLibrary.savePhoto = () => new Promise(() => undefined);
}

test('Export tab without photos', async ({ page }) => {
  await openSeededItem(page);
  await openTab(page, 'Export');
  await expectAccessible(page, 'export-empty');
});

test('Export tab, its permission dialog and its progress', async ({ page }) => {
  await openSeededItem(page, { title: LONG_TITLE, photoCount: 1, facts: { brand: 'Arket' } });
  await openTab(page, 'Export');
  await page.getByRole('img', { name: 'Preview of 01_front.jpg' }).waitFor();
  await expectAccessible(page, 'export');

  await setDevSwitches(page, { photoLibrary: 'denied' });
  await setExportOptions(page, { longEdge: 1080, promoCard: true });
  await getButton(page, 'Save to Photos').click();
  await page.getByRole('dialog').waitFor();
  await expectAccessible(page, 'export-photos-denied');
  await getButton(page, 'Not Now').click();

  await setDevSwitches(page, { photoLibrary: 'granted' });
  await page.evaluate(stallPhotoLibrary);
  await getButton(page, 'Save to Photos').click();
  await expectAccessible(page, 'export-progress');
});

test('Batch Export without items', async ({ page }) => {
  await openBatchExport(page, []);
  await expectAccessible(page, 'batch-empty');
});

test('Batch Export selection and results', async ({ page }) => {
  await openBatchExport(page, [
    { title: 'Sold dress', status: 'archived' },
    { title: 'Scarf' },
    { title: LONG_TITLE, photoCount: 1 },
  ]);
  await expectAccessible(page, 'batch-selection');

  await startBatch(page, 'Export ZIPs');
  await page.getByText('1 ZIP ready').waitFor();
  await expectAccessible(page, 'batch-results');
});

test('Batch Export progress', async ({ page }) => {
  await openBatchExport(page, [
    { title: 'Coat' },
    { title: 'Tee', photoCount: 1 },
    { title: 'Scarf' },
  ]);
  await page.evaluate(stallPhotoLibrary);
  await startBatch(page, 'Save to Photos');
  await page.getByText('1 of 3 done').waitFor();
  await expectAccessible(page, 'batch-progress');
});
