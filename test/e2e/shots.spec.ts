import type { Page } from '@playwright/test';

import { getButton, getItems, openSeededItem } from '../support/app';
import { expect, test } from './fixtures';

const getSlotRow = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('acceptance 4: a thirteenth photo is refused with the limit message', async ({ page }) => {
  await openSeededItem(page, { photoCount: 13 });

  await page.getByRole('checkbox', { checked: false }).click();

  await expect(page.getByText('Up to 12 photos per item.')).toBeVisible();
  const [item] = await getItems(page);
  expect(item.selectedPhotoIds).toHaveLength(12);
});

test('dragging a photo reorders the selection', async ({ page }) => {
  await openSeededItem(page, { photoCount: 3 });
  const target = getButton(page, 'Photo 1: Front');
  const source = getButton(page, 'Photo 3: Label');
  await source.hover();
  const sourceBox = (await source.boundingBox())!;
  const targetBox = (await target.boundingBox())!;

  await page.mouse.down();
  // The photo grows when the long press has picked it up.
  await expect
    .poll(async () => (await source.boundingBox())!.width)
    .toBeGreaterThan(sourceBox.width + 4);
  await page.mouse.move(targetBox.x + 20, targetBox.y + 50, { steps: 12 });
  await expect.poll(async () => (await target.boundingBox())!.x).toBeGreaterThan(targetBox.x + 20);
  await page.mouse.up();

  await expect(getButton(page, 'Photo 1: Label')).toBeVisible();
});

test('a photo can be reordered without dragging', async ({ page }) => {
  await openSeededItem(page, { photoCount: 2 });

  await getButton(page, 'Options for Back').click();
  await getButton(page, 'Move Earlier').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Photo 1: Back')).toBeVisible();
});

test('a photo can be moved to another slot', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });

  await getButton(page, 'Options for Front').click();
  await page.getByRole('checkbox', { name: 'Wear', exact: true }).click();
  await getButton(page, 'Close').click();

  await expect(getSlotRow(page, 'Front')).toContainText('Pending');
  await expect(getSlotRow(page, 'Wear')).toContainText('Captured');
});

test('deleting the only photo of a slot makes the slot pending', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });

  await getButton(page, 'Options for Front').click();
  await getButton(page, 'Delete Photo').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getSlotRow(page, 'Front')).toContainText('Pending');
});
