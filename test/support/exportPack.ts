import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';
import JSZip from 'jszip';

import type { DownloadDestination } from '../../dev/adapters/downloadFile';
import type { DirectoryEntry, FilePath } from '../../services/interfaces';
import { TEMPORARY_DIRECTORY } from '../../services/paths';
import type { ExportSettings } from '../../types/preferences';
import { getDevEvents } from './app';

export interface ExportedPack {
  fileName: string;
  bytes: Buffer;
  /** In the order of the archive. */
  files: Map<string, Buffer>;
}

/** In an order where each switch is on screen by its turn. */
const SWITCH_LABELS = [
  ['originalBackgrounds', 'Original backgrounds'],
  ['transparent', 'Transparent background'],
  ['includeText', 'Listing text'],
  ['includeDetails', 'Public details'],
  ['promoCard', 'Promo card'],
] as const;

export async function readZip(bytes: Uint8Array): Promise<Map<string, Buffer>> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files = new Map<string, Buffer>();
  for (const entry of Object.values(zip.files)) {
    files.set(entry.name, await entry.async('nodebuffer'));
  }
  return files;
}

export async function readDownloadedPack(download: Download): Promise<ExportedPack> {
  const bytes = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), bytes, files: await readZip(bytes) };
}

/** Sets the given options on the export options that are on screen, and leaves the others. */
export async function setExportOptions(page: Page, options: Partial<ExportSettings>) {
  for (const value of [options.ratio, options.format, options.longEdge, options.fitMode]) {
    if (value !== undefined) {
      await page.getByRole('radio', { name: new RegExp(`^${value}$`, 'i') }).click();
    }
  }
  for (const [key, name] of SWITCH_LABELS) {
    const isChecked = options[key];
    const toggle = page.getByRole('switch', { name });
    // A switch that is not offered is already off.
    if (isChecked || (isChecked === false && (await toggle.isVisible()))) {
      await toggle.setChecked(isChecked);
    }
  }
}

/** From Item Detail, exports the item through the Export tab and opens the downloaded ZIP. */
export async function exportPack(
  page: Page,
  options: Partial<ExportSettings> = {},
): Promise<ExportedPack> {
  await page.getByRole('tab', { name: 'Export' }).click();
  const exportButton = page.getByRole('button', { name: 'Export ZIP' });
  await exportButton.waitFor();
  await setExportOptions(page, options);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    exportButton.click(),
  ]);
  await page.getByRole('progressbar', { name: 'Building your pack' }).waitFor({ state: 'hidden' });
  return readDownloadedPack(download);
}

/** The names of the files that the app handed to `destination`, oldest first. */
export async function listDeliveredFiles(page: Page, destination: DownloadDestination) {
  return (await getDevEvents(page, destination)).map((event) => event.detail);
}

export function listTemporaryEntries(page: Page): Promise<DirectoryEntry[]> {
  return page.evaluate(
    (directory) => window.swingtagDev.services.fileStore.listDirectory(directory),
    TEMPORARY_DIRECTORY as FilePath,
  );
}
