import { getItemFilePath } from '../../services/paths';
import { expect, test } from '../e2e/fixtures';
import { getButton, getItems, openSeededItem, openTab, setDevSwitches } from '../support/app';
import {
  getEditorCanvas,
  openEditor,
  runAutoCutout,
  saveEdit,
  toggleBrush,
} from '../support/editor';
import { expectAccessible } from './expectAccessible';

test.beforeEach(async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });
  await setDevSwitches(page, { segmenter: 'fixedMask' });
  await openEditor(page);
  await runAutoCutout(page);
});

test('Editor in each mode', async ({ page }) => {
  await toggleBrush(page, 'Remove');
  await expectAccessible(page, 'editor-cutout');

  await openTab(page, 'Background');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expectAccessible(page, 'editor-background');

  await openTab(page, 'Crop');
  await expectAccessible(page, 'editor-crop');

  await openTab(page, 'Tone');
  await expectAccessible(page, 'editor-tone');
});

test('Editor recovering from a lost mask file', async ({ page }) => {
  await saveEdit(page);
  const [item] = await getItems(page);
  const maskPath = getItemFilePath(item!.id, item!.photos[0]!.edit!.maskUri!);
  await page.evaluate((path) => window.swingtagDev.services.fileStore.remove(path), maskPath);
  await getButton(page, 'Edit Front').click();
  await page.getByText("This photo can't be opened").waitFor();
  await expectAccessible(page, 'editor-error');

  await getButton(page, 'Start from the Original').click();
  await getButton(page, 'Reset').click();
  await expect(getEditorCanvas(page)).toBeVisible();
});
