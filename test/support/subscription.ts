import { expect, type Locator, type Page } from '@playwright/test';

import type { DevSwitches } from '../../dev/devSwitches';
import { getButton, getField, getHeading, openApp, openTab, setDevSwitches } from './app';

export function getPaywall(page: Page): Locator {
  return getHeading(page, 'Swingtag Pro');
}

export function readIsPro(page: Page): Promise<boolean> {
  return page.evaluate(
    () => window.swingtagDev.stores.entitlementStore.getState().entitlement.isPro,
  );
}

/** Changes the subscription at the store stand-in, and waits until the app has read it. */
export async function setSubscription(
  page: Page,
  subscription: DevSwitches['subscription'],
): Promise<void> {
  await setDevSwitches(page, { subscription });
  await expect.poll(() => readIsPro(page)).toBe(['monthly', 'yearly'].includes(subscription));
}

export async function openTemplatesAsSubscriber(page: Page): Promise<void> {
  await openApp(page);
  await setSubscription(page, 'monthly');
  await getButton(page, 'Templates').click();
}

/** From Templates & Presets, saves a template that has the default shots. */
export async function createTemplate(page: Page, name: string): Promise<void> {
  await getButton(page, 'New Template').click();
  await getField(page, 'Template name').fill(name);
  await getButton(page, 'Save').click();
}

/** From Templates & Presets, saves a preset. `fields` maps a field's label to its text. */
export async function createPreset(page: Page, fields: Record<string, string>): Promise<void> {
  await openTab(page, 'Brand Presets');
  await getButton(page, 'New Preset').click();
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
  await getButton(page, 'Save').click();
}
