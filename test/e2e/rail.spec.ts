import {
  getButton,
  getField,
  openApp,
  openItem,
  openSeededItem,
  openTab,
  seedItems,
} from '../support/app';
import { expect, test } from './fixtures';

test('acceptance 1: a fresh install shows the empty Rail and "0 of 3"', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('Your rail is empty')).toBeVisible();
  await expect(page.getByText('0 of 3')).toBeVisible();
});

test('a new item is on the Rail after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New Item').click();
  await getField(page, 'Title').fill('Wool coat');
  await getButton(page, 'Back').click();

  await openApp(page);

  await expect(getButton(page, 'Wool coat, 0 of 6 shots done')).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('archiving moves an item to the Archived tab and decrements the active count', async ({
  page,
}) => {
  await openSeededItem(page, { title: 'Wool coat' });

  await getButton(page, 'Archive').click();

  await expect(page.getByText('0 of 3')).toBeVisible();
  await openTab(page, 'Archived');
  await openItem(page, 'Wool coat');
  await expect(getButton(page, 'Unarchive')).toBeVisible();
});

test('deleting an item removes its files', async ({ page }) => {
  await openSeededItem(page, { photoCount: 1 });

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('Your rail is empty')).toBeVisible();
  const remainingBytes = await page.evaluate(async () => {
    const { getSize } = window.swingtagDev.services.fileStore;
    return (await getSize('documents/items')) + (await getSize('cache/derived'));
  });
  expect(remainingBytes).toBe(0);
});

test('search filters the Rail, ignoring case and accents', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [
    { title: 'Scarf', facts: { brand: 'Hermès', privateNotes: 'Bin A4' } },
    { title: 'Jeans', facts: { privateNotes: 'Bin A4' } },
  ]);

  await getField(page, 'Search').pressSequentially('HERMES a4');

  await expect(page.getByRole('button', { name: 'shots done' })).toHaveText([/Scarf/]);
});

test('a search that matches only archived items leads to them', async ({ page }) => {
  await openApp(page);
  await seedItems(page, [{ title: 'Scarf', status: 'archived' }, { title: 'Jeans' }]);

  await getField(page, 'Search').fill('scarf');
  await getButton(page, 'Show 1 in Archived').click();

  await expect(page.getByRole('button', { name: 'Scarf, ' })).toBeVisible();
});

test('a tablet shows four items in a row', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openApp(page);
  await seedItems(page, [{}, {}, {}, {}]);

  const cards = page.getByRole('button', { name: 'shots done' });
  await expect(cards).toHaveCount(4);
  const countRows = () =>
    cards.evaluateAll(
      (elements) => new Set(elements.map((card) => card.getBoundingClientRect().top)).size,
    );
  await expect.poll(countRows).toBe(1);
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('the dev panel adds sample items to the framed app', async ({ page }) => {
    await page.goto('/');

    await getButton(page, 'Add sample items').click();

    await expect(page.frameLocator('iframe').getByText('2 of 3')).toBeVisible();
  });
});
