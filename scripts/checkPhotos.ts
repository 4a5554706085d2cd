import type { Page } from '@playwright/test';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getButton, openApp } from '../test/support/app';
import { createPhonePage, withBrowserApp } from '../test/support/browser';
import { exportPack } from '../test/support/exportPack';
import { chooseImportFiles } from '../test/support/importFiles';

const USAGE = `Usage: npm run check:photos -- INPUT_DIRECTORY OUTPUT_DIRECTORY

Takes each file through the app as the one photo of an item. Writes <file>.zip (1:1, JPEG, 1080),
or <file>.txt with the message that the app showed.`;

const STEP_TIMEOUT_MS = 180_000;

type CheckResult = { extension: 'zip'; content: Buffer } | { extension: 'txt'; content: string };

async function checkPhoto(page: Page, inputPath: string): Promise<CheckResult> {
  await getButton(page, 'New Item').last().click();
  await getButton(page, 'Import Front').click();
  await chooseImportFiles(page, [inputPath]);

  const failureAlert = page.getByRole('dialog');
  await failureAlert
    .or(page.getByText('1/6').filter({ visible: true }))
    .first()
    .waitFor();
  if (await failureAlert.isVisible()) {
    const message = await failureAlert.innerText();
    await getButton(failureAlert, 'OK').click();
    return { extension: 'txt', content: message };
  }
  const pack = await exportPack(page, { ratio: '1:1', format: 'jpeg', longEdge: 1080 });
  return { extension: 'zip', content: pack.bytes };
}

async function deleteOpenItem(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
}

async function checkPhotos(inputDirectory: string, outputDirectory: string): Promise<void> {
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  await mkdir(outputDirectory, { recursive: true });
  await withBrowserApp(async (browser, url) => {
    const page = await createPhonePage(browser, url);
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await openApp(page);

    for (const { name } of entries.filter((entry) => !entry.isDirectory())) {
      const outputStem = path.join(outputDirectory, name);
      await rm(`${outputStem}.zip`, { force: true });
      await rm(`${outputStem}.txt`, { force: true });

      const result = await checkPhoto(page, path.join(inputDirectory, name));
      await deleteOpenItem(page);
      await writeFile(`${outputStem}.${result.extension}`, result.content);
      console.log(`${name}: ${result.extension === 'zip' ? 'exported' : 'refused'}`);
    }
  });
}

const [inputDirectory, outputDirectory] = process.argv.slice(2);
if (inputDirectory && outputDirectory) {
  void checkPhotos(inputDirectory, outputDirectory);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
