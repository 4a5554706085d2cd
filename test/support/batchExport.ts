import type { Page } from '@playwright/test';

import type { ItemSeed } from '../../dev/samples/seedItems';
import type { ExportSettings } from '../../types/preferences';
import { getButton, openApp, seedItems } from './app';
import { setExportOptions } from './exportPack';
import { setSubscription } from './subscription';

/** Opens Batch Export as a subscriber. It lists `seeds` in reverse, newest first. */
export async function openBatchExport(page: Page, seeds: ItemSeed[]): Promise<void> {
  await openApp(page);
  await setSubscription(page, 'monthly');
  await seedItems(page, seeds);
  await getButton(page, 'Batch').click();
}

/** Selects every item and starts the batch, at the smallest size unless `options` name one. */
export async function startBatch(
  page: Page,
  buttonName: 'Export ZIPs' | 'Save to Photos',
  options: Partial<ExportSettings> = {},
): Promise<void> {
  await getButton(page, 'Select All').click();
  await page.getByRole('button', { name: 'Export options' }).click();
  await setExportOptions(page, { longEdge: 1080, ...options });
  await getButton(page, buttonName).click();
}
