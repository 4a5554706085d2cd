import type { Page } from '@playwright/test';

import { getButton, getField, openApp, openSeededItem, openTab, seedItems } from '../support/app';
import { expect, test } from './fixtures';

async function openFactsTab(page: Page) {
  await openSeededItem(page, { facts: { unit: 'in' } });
  await openTab(page, 'Facts');
}

test('acceptance 9: with only Brand filled, the text mentions only the brand', async ({ page }) => {
  await openFactsTab(page);

  await getField(page, 'Brand').fill('Harbour Row');
  await openTab(page, 'Text');

  await expect(getField(page, 'Listing text')).toHaveValue('Brand: Harbour Row');
});

test('an ambiguous measurement keeps its text and names the cause', async ({ page }) => {
  await openFactsTab(page);

  await getField(page, 'Waist').pressSequentially('28-32');
  await openTab(page, 'Text');
  await expect(getField(page, 'Listing text')).toHaveValue('');
  await openTab(page, 'Facts');

  await expect(getField(page, 'Waist')).toHaveValue('28-32');
  await expect(page.getByRole('alert')).toContainText('more than one number');
});

test('a measurement typed in the other unit is converted visibly', async ({ page }) => {
  await openFactsTab(page);

  await getField(page, 'Length').pressSequentially('56 cm');
  await page.keyboard.press('Enter');

  await expect(page.getByText('56 cm is 22 in')).toBeVisible();
  await expect(getField(page, 'Length')).toHaveValue('22');
});

test('switching the unit and back restores the typed text', async ({ page }) => {
  await openFactsTab(page);
  await getField(page, 'Length').fill('21 3/8');

  await page.getByRole('radio', { name: 'Centimetres' }).click();
  await expect(getField(page, 'Length')).toHaveValue('54.3');
  await page.getByRole('radio', { name: 'Inches' }).click();

  await expect(getField(page, 'Length')).toHaveValue('21 3/8');
});

test('Next moves through the fields', async ({ page }) => {
  await openFactsTab(page);
  await getField(page, 'Brand').click();

  for (const name of [
    'Size',
    'Material',
    'Pit to pit',
    'Length',
    'Waist',
    'Inseam',
    'Sleeve',
    'Condition note',
  ]) {
    await page.keyboard.press('Enter');
    await expect(getField(page, name)).toBeFocused();
  }
});

test('a fraction key completes a length in inches', async ({ page }) => {
  await openFactsTab(page);

  await getField(page, 'Pit to pit').fill('21');
  await getButton(page, 'Half inch').click();

  await expect(getField(page, 'Pit to pit')).toHaveValue('21½');
});

test('a recent brand is offered, and filled in only when tapped', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ facts: { brand: 'Fernleigh' } }]);
  await getButton(page, 'New Item').click();
  await openTab(page, 'Facts');
  await expect(getField(page, 'Brand')).toHaveValue('');

  await getButton(page, 'Use Fernleigh').click();

  await expect(getField(page, 'Brand')).toHaveValue('Fernleigh');
});
