import type { Page } from '@playwright/test';

import {
  getButton,
  getField,
  getHeading,
  getItems,
  openApp,
  openItem,
  openTab,
  seedItems,
  setDevSwitches,
} from '../support/app';
import { exportPack } from '../support/exportPack';
import { getPaywall, readIsPro, setSubscription } from '../support/subscription';
import { expect, test } from './fixtures';

const FULL_RAIL = [{ title: 'Coat' }, { title: 'Dress' }, { title: 'Scarf' }];

async function openPaywallAtCap(page: Page): Promise<void> {
  await openApp(page);
  await seedItems(page, FULL_RAIL);
  await getButton(page, 'New Item').click();
  await getButton(page, 'Subscribe').waitFor();
}

async function expectFourthItemOpen(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Shots' })).toBeVisible();
  expect(await getItems(page)).toHaveLength(4);
}

test('acceptance 2: New Item shows the Paywall at 3 active items, until one is archived', async ({
  page,
}) => {
  await openPaywallAtCap(page);
  await expect(getPaywall(page)).toBeVisible();
  expect(await getItems(page)).toHaveLength(3);

  await getButton(page, 'Close').click();
  await openItem(page, 'Coat');
  await getButton(page, 'Archive').click();
  await getButton(page, 'New Item').click();
  await expectFourthItemOpen(page);
});

test('acceptance 11: after a lapse 5 items can be edited and exported, but New Item shows the Paywall', async ({
  page,
}) => {
  const titles = ['Coat', 'Dress', 'Scarf', 'Shirt', 'Skirt'];
  await openApp(page);
  await setSubscription(page, 'monthly');
  await seedItems(
    page,
    titles.map((title) => ({ title, photoCount: 1 })),
  );
  await setSubscription(page, 'lapsed');
  await expect(page.getByText('5 of 3')).toBeVisible();

  for (const title of titles) {
    await openItem(page, title);
    await openTab(page, 'Facts');
    await getField(page, 'Brand').fill(`${title} & Co`);
    const { files } = await exportPack(page, { longEdge: 1080 });
    expect(files.has('01_front.jpg')).toBe(true);
    expect(files.get('listing.txt')?.toString()).toContain(`${title} & Co`);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'New Item').click();
  await expect(getPaywall(page)).toBeVisible();
});

test('unarchiving at the cap shows the Paywall, and continues after subscribing', async ({
  page,
}) => {
  await openApp(page);
  await seedItems(page, [...FULL_RAIL, { title: 'Jeans', status: 'archived' }]);
  await openTab(page, 'Archived');
  await openItem(page, 'Jeans');
  await getButton(page, 'Unarchive').click();
  await expect(page.getByText('1 week free, then $39.99 a year.')).toBeVisible();

  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Archive')).toBeVisible();
});

test('a slow purchase can be cancelled, and is honoured when it completes', async ({ page }) => {
  await openPaywallAtCap(page);
  await setDevSwitches(page, { store: 'slow' });
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Waiting for the store')).toBeHidden();
  expect(await readIsPro(page)).toBe(false);

  await setDevSwitches(page, { store: 'online' });
  await expectFourthItemOpen(page);
});

test('an offline purchase shows the store message and changes nothing', async ({ page }) => {
  await openPaywallAtCap(page);
  await setDevSwitches(page, { store: 'offline' });
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Store unavailable, try later')).toBeVisible();
  expect(await readIsPro(page)).toBe(false);
});

test('a pending purchase grants nothing until the store approves it', async ({ page }) => {
  await openPaywallAtCap(page);
  await setDevSwitches(page, { store: 'pending' });
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Purchase pending')).toBeVisible();
  expect(await readIsPro(page)).toBe(false);

  await setDevSwitches(page, { store: 'online' });
  await expectFourthItemOpen(page);
});

test('a later subscription does not resume an abandoned New Item', async ({ page }) => {
  await openPaywallAtCap(page);
  await setDevSwitches(page, { store: 'cancelled' });
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Close').click();

  await setDevSwitches(page, { store: 'online' });
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Get Swingtag Pro' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Monthly')).toBeVisible();
  expect(await getItems(page)).toHaveLength(3);
});

test('Restore Purchases fails offline, and finds the subscription once online', async ({
  page,
}) => {
  await openPaywallAtCap(page);
  await setDevSwitches(page, { store: 'offline', subscription: 'yearly' });
  await getButton(page, 'Restore Purchases').click();
  await expect(page.getByText('Store unavailable, try later')).toBeVisible();
  await getButton(page, 'OK').click();

  await setDevSwitches(page, { store: 'online' });
  await getButton(page, 'Restore Purchases').click();
  await expectFourthItemOpen(page);
});
