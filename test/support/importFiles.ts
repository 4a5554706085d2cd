import type { Page } from '@playwright/test';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Answers the open "Import from" sheet and the picker behind it. Does not wait for the import. */
export async function chooseImportFiles(
  page: Page,
  files: ChosenFile[] | string[],
  source: 'Photo Library' | 'Files' = 'Files',
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${source}.` })
    .click();
  await (await fileChooserPromise).setFiles(files);
}
