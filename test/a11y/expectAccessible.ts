import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { MIN_TOUCH_TARGET } from '../../constants/theme';
import { applyLargeText } from './largeText';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Waits until a change of theme or size is painted and finite animations have ended. */
async function waitForStableFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap((violation) =>
    violation.nodes.map(
      (node) => `${violation.id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

/** Finds undersized controls, and controls or text that cross a side of the screen. */
function findLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const controlSelector =
      'button, input, textarea, a, [role=button], [role=link], [role=tab], [role=radio], ' +
      '[role=switch], [role=checkbox], [role=slider]';
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));

    const violations: string[] = [];
    for (const element of document.querySelectorAll(`${controlSelector}, [dir=auto]`)) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) {
        continue;
      }
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      if (element.matches(controlSelector) && Math.round(Math.min(width, height)) < minTargetSize) {
        violations.push(`target "${name}" is ${width}x${height}`);
      }
      const isOffScreen = left < -1 || right > window.innerWidth + 1;
      if (isOffScreen && !isInHorizontalScroller(element.parentElement)) {
        violations.push(`"${name}" spans x=${left}..${right}`);
      }
    }
    return violations;
  }, MIN_TOUCH_TARGET);
}

async function expectValidLayout(page: Page, name: string): Promise<void> {
  await expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => findLayoutViolations(page), `layout: ${name}`)
    .toEqual([]);
}

async function writeContactSheet(screenshots: Buffer[], outputPath: string): Promise<void> {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp(screenshots, { join: { across: screenshots.length, shim: 12, background: 'gray' } })
    .png()
    .toFile(outputPath);
}

/**
 * Checks the current screen with axe in light and dark, and its layout at 320×568 with normal and
 * large text. With SCREENSHOT_DIRECTORY set, it also writes a contact sheet of each variant there.
 */
export async function expectAccessible(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize()!;
  const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
  const screenshots: Buffer[] = [];
  const applyColorScheme = async (colorScheme: 'light' | 'dark') => {
    await page.emulateMedia({ colorScheme });
    await waitForStableFrame(page);
    if (screenshotDirectory) {
      screenshots.push(await page.screenshot());
    }
  };

  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(colorScheme);
    expect.soft(await findAxeViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }

  await page.setViewportSize(SMALL_VIEWPORT);
  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(colorScheme);
  }
  await expectValidLayout(page, name);

  const restoreTextSize = await applyLargeText(page);
  await applyColorScheme('light');
  await expectValidLayout(page, `${name}, large text`);
  await restoreTextSize();

  if (screenshotDirectory) {
    await writeContactSheet(screenshots, path.join(screenshotDirectory, `${name}.png`));
  }
  await page.setViewportSize(originalViewport);
  await waitForStableFrame(page);
}
