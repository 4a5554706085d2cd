// Draws the README's picture by using the app with its sample items.
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { SAMPLE_ITEMS } from '../dev/samples/sampleItems';
import { getButton, openApp, openItem, openTab, seedItems } from '../test/support/app';
import { createPhonePage, withBrowserApp } from '../test/support/browser';
import { openEditor } from '../test/support/editor';

const OUTPUT_PATH = 'docs/screenshots.png';
const RENDER_DELAY_MS = 2500;

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  const titles = SAMPLE_ITEMS.flatMap((sample) => sample.title ?? []);
  await openApp(page);
  await seedItems(
    page,
    SAMPLE_ITEMS.toReversed().map((sample) => ({ ...sample, status: 'active' })),
  );
  for (const title of titles) {
    await openItem(page, title);
    await getButton(page, 'Clean Up').click();
    await getButton(page, 'Done').waitFor();
    await getButton(page, 'Back').click();
  }

  const railScreenshot = await captureScreen(page);
  await openItem(page, titles[0] ?? '');
  const shotsScreenshot = await captureScreen(page);
  await openEditor(page);
  const editorScreenshot = await captureScreen(page);
  await getButton(page, 'Close').click();
  await openTab(page, 'Export');
  return [railScreenshot, shotsScreenshot, editorScreenshot, await captureScreen(page)];
}

void withBrowserApp(async (browser, url) => {
  const screenshots = await captureScreens(await createPhonePage(browser, url));
  await sharp(screenshots, { join: { across: screenshots.length, shim: 8, background: 'silver' } })
    .png({ compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
});
