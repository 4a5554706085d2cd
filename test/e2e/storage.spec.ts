import { getItemFilePath } from '../../services/paths';
import {
  getButton,
  getField,
  getItems,
  openApp,
  openSeededItem,
  openTab,
  seedItems,
  setDevSwitches,
} from '../support/app';
import { causeRenderError, downloadBackup, openBackupScreen } from '../support/backup';
import { expect, test } from './fixtures';

test('a change that could not be saved is shown, and Try Again saves it', async ({ page }) => {
  await openSeededItem(page);
  await openTab(page, 'Facts');
  await setDevSwitches(page, { disk: 'full' });
  await getField(page, 'Brand').fill('Harbour Row');
  await page.evaluate(() => window.swingtagDev.stores.saveStore.getState().flush());
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await setDevSwitches(page, { disk: 'normal' });
  await getButton(page, 'Try Again').click();
  await expect(page.getByRole('alert')).toBeHidden();

  await openApp(page);
  expect((await getItems(page))[0]?.facts.brand).toBe('Harbour Row');
});

test('items are recovered after AsyncStorage resets', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ title: 'Red shirt', photoCount: 1 }, { title: 'Wool coat' }]);
  const expectedItems = await getItems(page);

  await page.evaluate(() => localStorage.clear());
  await openApp(page);

  await expect(page.getByText('2 items were recovered')).toBeVisible();
  expect(await getItems(page)).toEqual(expectedItems);
});

test('a missing photo shows as missing and does not block a backup', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ photoCount: 1 }, { photoCount: 1 }]);
  const [item] = await getItems(page);
  await page.evaluate(
    async (path) => {
      await window.swingtagDev.services.fileStore.remove(path);
      await window.swingtagDev.services.fileStore.remove('cache/derived');
    },
    getItemFilePath(item!.id, item!.photos[0]!.originalUri),
  );

  await openApp(page);
  await expect(page.getByTestId('thumbnail-missing')).toHaveCount(1);
  await openBackupScreen(page);
  const backup = await downloadBackup(page, 'Save Backup to Folder');

  expect(backup.files.size).toBe(2);
  await expect(page.getByRole('dialog')).toContainText('1 photo or cutout file is missing');
});

test('a render error shows a screen that leads back to the Rail', async ({ page, violations }) => {
  await openSeededItem(page);
  await causeRenderError(page);

  await getButton(page, 'Back to the Rail').click();

  await expect(page.getByText('1 of 3')).toBeVisible();
  expect(violations.splice(0).join()).toContain('TypeError');
});

test('the Rail reminds of work with no backup until one is made', async ({ page }) => {
  const reminder = page.getByText("items aren't backed up");
  await openApp(page);
  await seedItems(page, Array(9).fill({ status: 'archived' }));
  await expect(reminder).toBeHidden();
  await seedItems(page, [{ title: 'Red shirt' }]);

  await getButton(page, 'Back Up').click();
  await downloadBackup(page);
  await getButton(page, 'Back').click();

  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(reminder).toBeHidden();
});
