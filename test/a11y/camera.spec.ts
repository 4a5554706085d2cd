import { expect, test } from '../e2e/fixtures';
import { getButton, openSeededItem } from '../support/app';
import { takePhoto } from '../support/camera';
import { chooseImportFiles } from '../support/importFiles';
import { expectAccessible } from './expectAccessible';

test('Shoot All, its overlay picker and its summary', async ({ page }) => {
  await openSeededItem(page, { photoCount: 4 });
  await getButton(page, 'Shoot All').click();
  await takePhoto(page);

  await page.getByRole('switch', { name: 'Overlay' }).click();
  await expect(getButton(page, 'Detail, Red shirt')).toBeVisible();
  await expectAccessible(page, 'camera-overlay-picker');

  await getButton(page, 'Front, Red shirt').click();
  await expectAccessible(page, 'camera');

  await takePhoto(page);
  await expect(getButton(page, 'Done')).toBeEnabled();
  await expectAccessible(page, 'camera-summary');
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('the explanation, the import sheet and an import failure', async ({ page }) => {
    await openSeededItem(page);
    await getButton(page, 'Shoot Front').click();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expectAccessible(page, 'camera-permission');

    await getButton(page, 'Import').click();
    await expectAccessible(page, 'import-source');

    const buffer = Buffer.from('Not a photo');
    await chooseImportFiles(page, [{ name: 'notes.txt', mimeType: 'text/plain', buffer }]);
    await expect(page.getByText('Unsupported format')).toBeVisible();
    await expectAccessible(page, 'import-failure');
  });
});
