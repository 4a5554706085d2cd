import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  getButton,
  getDevEvents,
  openApp,
  openItem,
  openSeededItem,
  openTab,
} from '../support/app';
import { exportPack } from '../support/exportPack';
import { expect, test } from './fixtures';

/** Longer than the app waits before a request. */
const IDLE_DURATION_MS = 10_000;

async function countRequestsAfterIdling(page: Page): Promise<number> {
  // Two steps, because the first may only start the timeout that the second one fires.
  await page.clock.fastForward(IDLE_DURATION_MS);
  await page.clock.fastForward(IDLE_DURATION_MS);
  return (await getDevEvents(page, 'ratingRequest')).length;
}

/** Restarts the app, with an empty event log, `elapsedDays` after a first request. */
async function restartAfterFirstRequest(page: Page, elapsedDays: number): Promise<void> {
  await exportPack(page);
  expect(await countRequestsAfterIdling(page)).toBe(1);
  await page.clock.setSystemTime(addDays(await page.evaluate(() => Date.now()), elapsedDays));
  await openApp(page);
  await openItem(page, 'Coat');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openSeededItem(page, { title: 'Coat', photoCount: 1 });
});

test('no rating request is made before a pack is exported', async ({ page }) => {
  await openTab(page, 'Export');
  expect(await countRequestsAfterIdling(page)).toBe(0);
});

test('the rating request waits until a dialog has closed', async ({ page }) => {
  // A tap would race the request, so the dialog opens at the moment that the request is due.
  await page.evaluate(() => {
    const { feedbackStore, ratingStore } = window.swingtagDev.stores;
    const unsubscribe = ratingStore.subscribe(() => {
      unsubscribe();
      void feedbackStore.getState().openDialog({ title: 'A dialog', confirmLabel: 'OK' });
    });
  });
  await exportPack(page);
  await getButton(page, 'OK').waitFor();
  expect(await countRequestsAfterIdling(page)).toBe(0);

  await getButton(page, 'OK').click();
  expect(await countRequestsAfterIdling(page)).toBe(1);
});

test('no rating request is made 119 days after the last one', async ({ page }) => {
  await restartAfterFirstRequest(page, 119);
  await exportPack(page);
  expect(await countRequestsAfterIdling(page)).toBe(0);
});

test('a rating request is made 120 days after the last one', async ({ page }) => {
  await restartAfterFirstRequest(page, 120);
  await exportPack(page);
  expect(await countRequestsAfterIdling(page)).toBe(1);
});
