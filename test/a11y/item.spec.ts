import { SAMPLE_ITEMS } from '../../dev/samples/sampleItems';
import { test } from '../e2e/fixtures';
import {
  getButton,
  getField,
  openApp,
  openSeededItem,
  openTab,
  seedItems,
  setDevSwitches,
} from '../support/app';
import { expectAccessible } from './expectAccessible';

const LONG_TITLE = 'Vintage hand-knitted Fair Isle lambswool cardigan with horn buttons, '
  .repeat(2)
  .slice(0, 120);
const LONG_TITLE_ITEM = { ...SAMPLE_ITEMS[0], title: LONG_TITLE };

test('the Rail is accessible', async ({ page }) => {
  await openApp(page);
  await expectAccessible(page, 'rail-empty');

  await seedItems(page, [{}, {}, SAMPLE_ITEMS[1], { ...LONG_TITLE_ITEM, photoCount: 1 }]);
  await expectAccessible(page, 'rail');
});

test('the Shots tab and its dialogs are accessible', async ({ page }) => {
  await openSeededItem(page, LONG_TITLE_ITEM);
  await getButton(page, 'Skip Wear').click();
  await expectAccessible(page, 'shots');

  await setDevSwitches(page, { segmenter: 'fixedMask' });
  await getButton(page, 'Clean Up').click();
  await getButton(page, 'Done').waitFor();
  await expectAccessible(page, 'clean-up');

  await getButton(page, 'Options for Back').click();
  await expectAccessible(page, 'photo-options');

  await getButton(page, 'Close').click();
  await getButton(page, 'Delete').click();
  await expectAccessible(page, 'delete-item');
});

test('the Facts and Text tabs are accessible', async ({ page }) => {
  await openSeededItem(page, { ...LONG_TITLE_ITEM, photoCount: 0 });
  await openTab(page, 'Facts');
  await getField(page, 'Waist').fill('28-32');
  await getField(page, 'Length').fill('70 cm');
  await expectAccessible(page, 'facts');

  await openTab(page, 'Text');
  await expectAccessible(page, 'text');
});
