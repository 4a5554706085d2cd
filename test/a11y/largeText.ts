import type { Page } from '@playwright/test';

/** Above every `maxFontSizeMultiplier` in the app, like the largest accessibility sizes. */
const SYSTEM_FONT_SCALE = 3;

/**
 * Emulates the phone's largest text size, which react-native-web ignores, by scaling each text up
 * to its own `maxFontSizeMultiplier`. Returns a function that restores the normal size.
 */
export async function applyLargeText(page: Page): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle((systemFontScale) => {
    const getFontScale = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return Math.min(maxFontSizeMultiplier, systemFontScale);
        }
      }
      return systemFontScale;
    };

    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea');
    return [...elements].map((element) => {
      const { cssText } = element.style;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fontScale = getFontScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
      }
      return { element, cssText };
    });
  }, SYSTEM_FONT_SCALE);

  return () =>
    originalStyles.evaluate((entries) => {
      for (const { element, cssText } of entries) {
        element.style.cssText = cssText;
      }
    });
}
