import type { Page } from '@playwright/test';

import { getButton } from './app';

/** In a browser, expo-camera reports ready before its video element has a frame to capture. */
export async function waitForCameraFrame(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page): Promise<void> {
  await waitForCameraFrame(page);
  await getButton(page, 'Take Photo').click();
}
