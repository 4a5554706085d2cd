import type { Page } from '@playwright/test';

import { getButton, getField, openSeededItem, openTab } from '../support/app';
import { expect, test } from './fixtures';

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test.beforeEach(async ({ page }) => {
  await openSeededItem(page, { title: 'Wool coat 🧥', facts: { brand: 'H&M', size: '00' } });
  await openTab(page, 'Text');
});

test('the title, the text and each fact copy with one tap', async ({ page }) => {
  const expectedTextByButton = {
    'Copy Title': 'Wool coat 🧥',
    'Copy Text': 'Brand: H&M\nSize: 00',
    'Copy Size: 00': '00',
  };

  for (const [buttonName, expectedText] of Object.entries(expectedTextByButton)) {
    await getButton(page, buttonName).click();
    await expect.poll(() => readClipboard(page)).toBe(expectedText);
  }
});

test('the title and the text show character counts', async ({ page }) => {
  await expect(page.getByText(/\d+ characters/)).toHaveText(['11 characters', '19 characters']);
});

test('Regenerate replaces edited text only after confirmation', async ({ page }) => {
  const editor = getField(page, 'Listing text');
  await editor.fill('My own words');

  await getButton(page, 'Regenerate').click();
  await getButton(page, 'Cancel').click();
  await expect(editor).toHaveValue('My own words');

  await getButton(page, 'Regenerate').click();
  await getButton(page, 'Replace').click();
  await expect(editor).toHaveValue('Brand: H&M\nSize: 00');
});

test('edited text gets a notice when the facts change', async ({ page }) => {
  await getField(page, 'Listing text').fill('My own words');

  await openTab(page, 'Facts');
  await getField(page, 'Size').fill('2');
  await openTab(page, 'Text');

  await expect(page.getByText('The facts have changed')).toBeVisible();
  await expect(getField(page, 'Listing text')).toHaveValue('My own words');
});
