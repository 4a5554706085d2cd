import { getButton, getField, getHeading, getItems, openTab } from '../support/app';
import {
  createPreset,
  createTemplate,
  getPaywall,
  openTemplatesAsSubscriber,
  setSubscription,
} from '../support/subscription';
import { expect, test } from './fixtures';

test.beforeEach(({ page }) => openTemplatesAsSubscriber(page));

test('a new item gets the shots of the template that is picked', async ({ page }) => {
  await createTemplate(page, 'Jeans');
  await getButton(page, 'Edit Jeans').click();
  await getButton(page, 'Delete Shot 4').click();
  await getButton(page, 'Add Shot').click();
  await getField(page, 'Shot 6').fill('Folded');
  await page.getByRole('group', { name: 'Shot 6' }).getByRole('switch').check();
  await getButton(page, 'Move Shot 6 up').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'New Item').click();
  await page.getByRole('button', { name: 'Jeans.' }).click();
  await getButton(page, 'Shoot Folded').waitFor();
  const [item] = await getItems(page);
  expect(item?.slots.map(({ name, isWholeGarment }) => [name, isWholeGarment])).toEqual([
    ['Front', true],
    ['Back', true],
    ['Label', false],
    ['Detail', false],
    ['Folded', true],
    ['Wear', false],
  ]);
});

test('the Template Picker follows reordering', async ({ page }) => {
  for (const name of ['Shoes', 'Bags']) {
    await createTemplate(page, name);
  }
  await getButton(page, 'Move Bags up').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'New Item').click();
  await expect(page.getByRole('button', { name: 'Front, Back' })).toContainText([
    'Standard',
    'Bags',
    'Shoes',
  ]);
});

test('a template can be deleted', async ({ page }) => {
  await createTemplate(page, 'Jeans');
  await getButton(page, 'Delete Jeans').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Edit Jeans')).toBeHidden();
});

test('a preset fills blanks, and overwrites only after asking', async ({ page }) => {
  await createPreset(page, { Brand: 'Acme', Material: 'Denim' });
  await getButton(page, 'Back').click();
  await getButton(page, 'New Item').click();
  await openTab(page, 'Facts');
  await getField(page, 'Material').fill('Wool');

  await getButton(page, 'Apply preset Acme').click();
  await expect(page.getByText('Material: Wool → Denim')).toBeVisible();
  await getButton(page, 'Keep Mine').click();
  await expect(getField(page, 'Brand')).toHaveValue('Acme');
  await expect(getField(page, 'Material')).toHaveValue('Wool');

  await getButton(page, 'Apply preset Acme').click();
  await getButton(page, 'Replace').click();
  await expect(getField(page, 'Material')).toHaveValue('Denim');
});

test('a preset can be edited', async ({ page }) => {
  await createPreset(page, { Brand: 'Acme' });
  await getButton(page, 'Edit Acme').click();
  await getField(page, 'Size').fill('W32 L30');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Size: W32 L30')).toBeVisible();
});

test('a preset can be deleted', async ({ page }) => {
  await createPreset(page, { Brand: 'Acme' });
  await getButton(page, 'Delete Acme').click();
  await getButton(page, 'Delete').click();
  await expect(getHeading(page, 'No presets yet')).toBeVisible();
});

test('after a lapse a preset is kept, and applying it shows the Paywall first', async ({
  page,
}) => {
  await createPreset(page, { Brand: 'Acme' });
  await getButton(page, 'Back').click();
  await setSubscription(page, 'lapsed');
  await getButton(page, 'New Item').click();
  await openTab(page, 'Facts');

  await getButton(page, 'Apply preset Acme').click();
  await expect(getPaywall(page)).toBeVisible();
  await getButton(page, 'Subscribe').click();
  await expect(getField(page, 'Brand')).toHaveValue('Acme');
});
