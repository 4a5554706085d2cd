import { test } from '../e2e/fixtures';
import { getButton, openApp, openSeededItem, seedItems, setDevSwitches } from '../support/app';
import {
  causeRenderError,
  downloadBackup,
  getOptionCard,
  openBackupScreen,
  pickBackup,
} from '../support/backup';
import { expectAccessible } from './expectAccessible';

test('Backup & Restore', async ({ page }) => {
  await openApp(page);
  const itemIds = await seedItems(page, [{ photoCount: 1 }, {}, {}, {}]);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await seedItems(page, [{}]);
  await page.evaluate(
    (itemId) => window.swingtagDev.stores.itemStore.getState().deleteItem(itemId),
    itemIds[1]!,
  );
  await expectAccessible(page, 'backup');

  await pickBackup(page, Buffer.from('not a backup'));
  await page.getByRole('dialog').waitFor();
  await expectAccessible(page, 'backup-unreadable');
  await getButton(page, 'OK').click();

  await pickBackup(page, backup.bytes);
  await page.getByRole('radio', { name: 'Replace' }).click();
  await expectAccessible(page, 'restore-preview');
  await getButton(page, 'Cancel').click();

  // The busy card stays for as long as the file chooser is unanswered.
  await Promise.all([page.waitForEvent('filechooser'), getOptionCard(page, 'Restore').click()]);
  await expectAccessible(page, 'backup-busy');
});

test('the recovery notice and the backup reminder', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [...Array(9).fill({ status: 'archived' }), { title: 'Red shirt' }]);
  await page.evaluate(() => localStorage.clear());
  await openApp(page);
  await getButton(page, 'Back Up').waitFor();
  await expectAccessible(page, 'rail-notices');
});

test('the unsaved-change banner', async ({ page }) => {
  await openSeededItem(page);
  await setDevSwitches(page, { disk: 'full' });
  await getButton(page, 'Skip Front').click();
  await getButton(page, 'Try Again').waitFor();
  await expectAccessible(page, 'storage-banner');
});

test('the error screen', async ({ page, violations }) => {
  await openSeededItem(page);
  await causeRenderError(page);
  await getButton(page, 'Back to the Rail').waitFor();
  await expectAccessible(page, 'render-error');
  violations.splice(0);
});
