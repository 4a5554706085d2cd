import { PLAY_LISTING_URL } from '../../constants/storeUrls';
import { getButton, getDevEvents, openApp } from '../support/app';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
});

test('changed defaults are still set after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Centimetres' }).click();
  await page.getByRole('radio', { name: 'Grey' }).click();
  await getButton(page, 'Export Defaults').click();
  await page.getByRole('radio', { name: '4:5' }).click();

  await openApp(page);
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Centimetres' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Grey' })).toBeChecked();
  await getButton(page, 'Export Defaults').click();
  await expect(page.getByRole('radio', { name: '4:5' })).toBeChecked();
});

test('Rate the App opens the store page from Settings and from Help', async ({ page }) => {
  await getButton(page, 'Rate the App').click();
  await getButton(page, 'Help').click();
  await getButton(page, 'Rate the App').click();

  const events = await getDevEvents(page, 'openUrl');
  expect(events.map(({ detail }) => detail)).toEqual([PLAY_LISTING_URL, PLAY_LISTING_URL]);
});
