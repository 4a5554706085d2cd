import { test } from '../e2e/fixtures';
import { getButton, getField, openApp, openTab, seedItems, setDevSwitches } from '../support/app';
import { createPreset, createTemplate, openTemplatesAsSubscriber } from '../support/subscription';
import { expectAccessible } from './expectAccessible';

test('the Paywall is accessible in each state', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{}, {}, {}]);
  await setDevSwitches(page, { store: 'offline' });
  await getButton(page, 'New Item').click();
  await getButton(page, 'Try Again').waitFor();
  await expectAccessible(page, 'paywall-offline');

  await setDevSwitches(page, { store: 'online' });
  await getButton(page, 'Try Again').click();
  await getButton(page, 'Subscribe').waitFor();
  await expectAccessible(page, 'paywall');

  await setDevSwitches(page, { store: 'pending' });
  await getButton(page, 'Subscribe').click();
  await page.getByText('Purchase pending').waitFor();
  await expectAccessible(page, 'paywall-pending');
});

test('the template screens are accessible', async ({ page }) => {
  await openTemplatesAsSubscriber(page);
  await createTemplate(page, 'Jeans');
  await createTemplate(page, 'jeans');
  await expectAccessible(page, 'template-editor');

  await getField(page, 'Template name').fill('Vintage coats, jackets and heavy knits');
  await getButton(page, 'Save').click();
  await expectAccessible(page, 'templates');

  await getButton(page, 'Back').click();
  await getButton(page, 'New Item').click();
  await page.getByText('What are you shooting?').waitFor();
  await expectAccessible(page, 'template-picker');
});

test('the preset screens are accessible', async ({ page }) => {
  await openTemplatesAsSubscriber(page);
  await createPreset(page, { Brand: 'Acme', Material: 'Denim', Inseam: '32' });
  await createPreset(page, {});
  await getButton(page, 'OK').click();
  await getField(page, 'Brand').fill('The Northern Knitwear Company');
  await expectAccessible(page, 'preset-editor');

  await getButton(page, 'Save').click();
  await expectAccessible(page, 'presets');

  await getButton(page, 'Back').click();
  await getButton(page, 'New Item').click();
  await openTab(page, 'Facts');
  await expectAccessible(page, 'preset-picker');
});

test('Settings and its screens are accessible', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await expectAccessible(page, 'settings');

  await getButton(page, 'Export Defaults').click();
  await expectAccessible(page, 'export-defaults');

  await getButton(page, 'Back').click();
  await getButton(page, 'Help').click();
  await getButton(page, 'When a cutout fails').click();
  await expectAccessible(page, 'help');

  await getButton(page, 'Back').click();
  await getButton(page, 'Licences').click();
  await page.getByRole('button', { name: 'Cutout training photos' }).click();
  await expectAccessible(page, 'licenses');
});
