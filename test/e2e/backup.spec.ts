import type { Page } from '@playwright/test';

import { getItemFilePath } from '../../services/paths';
import { getItemFileNames } from '../../utils/itemFiles';
import {
  getButton,
  getDevEvents,
  getItems,
  openApp,
  openItem,
  openSeededItem,
  seedItems,
  setDevSwitches,
} from '../support/app';
import { downloadBackup, getOptionCard, openBackupScreen, pickBackup } from '../support/backup';
import { createPhonePage } from '../support/browser';
import { exportPack } from '../support/exportPack';
import { setSubscription } from '../support/subscription';
import { collectViolations, expect, test } from './fixtures';

/** The SHA-256 of every original, mask and stroke file. */
async function hashItemFiles(page: Page): Promise<string[]> {
  const paths = (await getItems(page)).flatMap((item) =>
    getItemFileNames(item).map((fileName) => getItemFilePath(item.id, fileName)),
  );
  return page.evaluate(
    (filePaths) =>
      Promise.all(
        filePaths.map(async (path) => {
          const bytes = await window.swingtagDev.services.fileStore.readBytes(path);
          return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())).join();
        }),
      ),
    paths,
  );
}

/** From the Rail, adds an item with a cut-out front photo and a skipped label, and opens it. */
async function addCutOutItem(page: Page, title: string): Promise<void> {
  await setDevSwitches(page, { segmenter: 'fixedMask' });
  await seedItems(page, [{ title, photoCount: 1, facts: { privateNotes: 'Paid 4' } }]);
  await openItem(page, title);
  await getButton(page, 'Skip Label').click();
  await getButton(page, 'Clean Up').click();
  await expect
    .poll(async () => (await getItems(page)).at(-1)?.photos[0]?.edit?.maskUri)
    .toBeTruthy();
}

async function deleteAllItems(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { items, deleteItem } = window.swingtagDev.stores.itemStore.getState();
    return Promise.all([...items.keys()].map(deleteItem));
  });
}

const goBack = (page: Page) => getButton(page, 'Back').click();

async function mergeBackup(page: Page): Promise<void> {
  await getButton(page, 'Merge Backup').click();
  await expect(page.getByRole('tab', { name: 'Active' })).toBeVisible();
}

test('acceptance 10: two deleted items return with their masks and checklists', async ({
  page,
}) => {
  const titles = ['Red shirt', 'Wool coat'];
  await openApp(page);
  for (const title of titles) {
    await addCutOutItem(page, title);
    await goBack(page);
  }
  const expectedItems = await getItems(page);
  const expectedHashes = await hashItemFiles(page);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await goBack(page);
  for (const title of titles) {
    await openItem(page, title);
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();
  }
  await expect(page.getByText('Your rail is empty')).toBeVisible();

  await openBackupScreen(page);
  await pickBackup(page, backup.bytes);
  await expect(page.getByText('2 items, 2 photos')).toBeVisible();
  await mergeBackup(page);

  await expect(page.getByText('2/6')).toHaveCount(2);
  await expect(page.getByTestId('thumbnail-ready')).toHaveCount(2);
  expect(await getItems(page)).toEqual(expectedItems);
  expect(await hashItemFiles(page)).toEqual(expectedHashes);
});

test('a fresh profile gets identical originals and exports', async ({ page, browser }) => {
  await openApp(page);
  await addCutOutItem(page, 'Red shirt');
  const expectedPack = await exportPack(page, { format: 'png', longEdge: 1080 });
  await goBack(page);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);

  const newPage = await createPhonePage(browser, page.url());
  const violations = await collectViolations(newPage.context());
  await openApp(newPage);
  await openBackupScreen(newPage);
  await pickBackup(newPage, backup.bytes);
  await mergeBackup(newPage);
  await openApp(newPage);
  await openItem(newPage, 'Red shirt');
  const pack = await exportPack(newPage, { format: 'png', longEdge: 1080 });

  expect(await hashItemFiles(newPage)).toEqual(await hashItemFiles(page));
  expect(pack.files.get('01_front.png')?.equals(expectedPack.files.get('01_front.png')!)).toBe(
    true,
  );
  expect(violations).toEqual([]);
  await newPage.context().close();
});

test('saving to a folder sets the date of the last backup', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ title: 'Red shirt' }]);
  await openBackupScreen(page);
  await expect(page.getByText('Never', { exact: true })).toBeVisible();

  await downloadBackup(page, 'Save Backup to Folder');

  expect(await getDevEvents(page, 'directory')).toHaveLength(1);
  await expect(page.getByText(/^\w+ \d+, \d{4}, \d+:\d\d [AP]M$/)).toBeVisible();
});

test('Replace asks first, then removes the items that the backup lacks', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ title: 'Backed up' }]);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await seedItems(page, [{ title: 'Added later' }]);

  await pickBackup(page, backup.bytes);
  await page.getByRole('radio', { name: 'Replace' }).click();
  await getButton(page, 'Replace All').click();
  await expect(page.getByRole('dialog')).toContainText("can't be undone");
  expect(await getItems(page)).toHaveLength(2);
  await getButton(page.getByRole('dialog'), 'Replace').click();

  await expect(page.getByText('1 of 3')).toBeVisible();
  expect((await getItems(page)).map((item) => item.title)).toEqual(['Backed up']);
});

test('the preview warns of the free cap until the subscription is back', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{}, {}, {}, {}, {}]);
  await openBackupScreen(page);
  const backup = await downloadBackup(page);
  await deleteAllItems(page);

  await pickBackup(page, backup.bytes);
  await expect(page.getByText('2 items will be archived')).toBeVisible();
  await expect(getButton(page, 'Restore Purchases')).toBeVisible();
  await setSubscription(page, 'yearly');
  await expect(page.getByText('2 items will be archived')).toBeHidden();
  await mergeBackup(page);

  expect((await getItems(page)).filter((item) => item.status === 'active')).toHaveLength(5);
});

test('a listing pack picked by mistake is refused with the cause', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });
  const pack = await exportPack(page, { longEdge: 1080 });
  await goBack(page);
  await openBackupScreen(page);

  await pickBackup(page, pack.bytes);

  await expect(page.getByRole('dialog')).toContainText("This backup can't be read");
  await expect(page.getByRole('dialog')).toContainText('It is a listing pack');
});

test('full storage stops a backup with an explanation', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ title: 'Red shirt' }]);
  await openBackupScreen(page);
  await setDevSwitches(page, { disk: 'full' });

  await getOptionCard(page, 'Create Backup').click();

  await expect(page.getByRole('dialog')).toContainText('storage is full');
  expect(await getDevEvents(page, 'shareSheet')).toEqual([]);
});

test('a dismissed share sheet does not count as a backup', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{}]);
  await openBackupScreen(page);

  await getOptionCard(page, 'Create Backup').click();
  await getButton(page, 'Not Yet').click();

  await expect(page.getByText('Never', { exact: true })).toBeVisible();
});
