import type { Locator, Page } from '@playwright/test';

import '../../dev/devApi';
import type { DevEvent } from '../../dev/devLog';
import type { DevSwitches } from '../../dev/devSwitches';
import type { ItemSeed } from '../../dev/samples/seedItems';
import type { Item } from '../../types/item';

/** Loads or reloads the app and waits until the Rail shows and every record is read. */
export async function openApp(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Active' }).waitFor({ timeout: 90_000 });
  await page.evaluate(() => window.swingtagDev.stores.itemStore.getState().waitUntilLoaded());
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function seedItems(page: Page, seeds: ItemSeed[]): Promise<string[]> {
  return page.evaluate((itemSeeds) => window.swingtagDev.seedItems(itemSeeds), seeds);
}

export async function setDevSwitches(page: Page, switches: Partial<DevSwitches>): Promise<void> {
  await page.evaluate((patch) => window.swingtagDev.devSwitchStore.setState(patch), switches);
}

export async function getDevEvents(page: Page, kind: string): Promise<DevEvent[]> {
  const events = await page.evaluate(() => window.swingtagDev.devLogStore.getState().events);
  return events.filter((event) => event.kind === kind);
}

/** The items in memory, oldest first. */
export async function getItems(page: Page): Promise<Item[]> {
  const items = await page.evaluate(() => [
    ...window.swingtagDev.stores.itemStore.getState().items.values(),
  ]);
  return items.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

/** Opens Item Detail from the Rail. */
export async function openItem(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: `${title}, ` }).click();
  await page.getByRole('tab', { name: 'Shots' }).waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the app with one seeded item, on that item's detail screen. */
export async function openSeededItem(page: Page, seed: ItemSeed = {}): Promise<void> {
  const title = seed.title ?? 'Red shirt';
  await openApp(page);
  await seedItems(page, [{ ...seed, title }]);
  await openItem(page, title);
}
