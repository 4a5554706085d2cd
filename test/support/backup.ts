import type { Page } from '@playwright/test';

import { getButton } from './app';
import { readDownloadedPack, type ExportedPack } from './exportPack';

/** An option card's accessible name is its title followed by its description. */
export function getOptionCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}\\. `) });
}

/** From the Rail. */
export async function openBackupScreen(page: Page): Promise<void> {
  await getButton(page, 'Backup').click();
}

/** From Backup & Restore, creates a backup and opens the downloaded ZIP. */
export async function downloadBackup(page: Page, option = 'Create Backup'): Promise<ExportedPack> {
  const downloadPromise = page.waitForEvent('download');
  await getOptionCard(page, option).click();
  const backup = await readDownloadedPack(await downloadPromise);
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  if (option === 'Create Backup') {
    await getButton(page, 'I Saved It').click();
  }
  return backup;
}

/** From Backup & Restore, picks `buffer` under a name that says nothing about its content. */
export async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getOptionCard(page, 'Restore').click();
  const file = { name: 'my stock #2 (100%)', mimeType: 'application/octet-stream', buffer };
  await (await fileChooserPromise).setFiles(file);
}

/** Corrupts the open item in memory, so that its Text tab throws while rendering. */
export async function causeRenderError(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const item of window.swingtagDev.stores.itemStore.getState().items.values()) {
      Object.assign(item, { listingText: null });
    }
  });
  await page.getByRole('tab', { name: 'Text' }).click();
}
