import type { Page } from '@playwright/test';

import {
  getButton,
  getField,
  getItems,
  openSeededItem,
  openTab,
  setDevSwitches,
} from '../support/app';
import { dragSlider, openEditor, saveEdit } from '../support/editor';
import { expect, test } from './fixtures';

async function getEdits(page: Page) {
  const [item] = await getItems(page);
  return item.photos.map((photo) => photo.edit);
}

test('Clean Up cuts out Front and Back with the real model while facts are typed', async ({
  page,
}) => {
  await openSeededItem(page, { photoCount: 3 });

  await getButton(page, 'Clean Up').click();
  await openTab(page, 'Facts');
  await getField(page, 'Brand').pressSequentially('Harbour Row');
  await openTab(page, 'Shots');
  await expect(page.getByText('After', { exact: true })).toHaveCount(2);

  const cutout = expect.objectContaining({
    maskUri: expect.any(String),
    background: { type: 'color', hex: '#FFFFFF' },
    padding: 0.06,
  });
  expect(await getEdits(page)).toEqual([cutout, cutout, undefined]);
  expect((await getItems(page))[0].facts.brand).toBe('Harbour Row');
});

test('Revert removes the cutout of one photo', async ({ page }) => {
  await openSeededItem(page, { photoCount: 2 });
  await setDevSwitches(page, { segmenter: 'fixedMask' });
  await getButton(page, 'Clean Up').click();

  await getButton(page, 'Revert Back').click();

  await expect.poll(() => getEdits(page)).toEqual([expect.anything(), undefined]);
});

test('a failed cutout is reported and changes nothing', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });
  await setDevSwitches(page, { segmenter: 'throwing' });

  await getButton(page, 'Clean Up').click();

  await expect(page.getByText("Cutout couldn't find the garment")).toBeVisible();
  expect(await getEdits(page)).toEqual([undefined]);
});

test('an edit made during Clean Up keeps the cutout', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });
  await getButton(page, 'Clean Up').click();

  await openEditor(page);
  await openTab(page, 'Tone');
  await dragSlider(page, 'Exposure', 0.8);
  await saveEdit(page);

  expect(await getEdits(page)).toMatchObject([{ maskUri: expect.any(String) }]);
});
