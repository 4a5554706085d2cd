import { type BrowserContext, test as baseTest, expect } from '@playwright/test';

const LOCAL_URL_PATTERN = /^(data:|blob:|http:\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Returns a live list of the context's console errors, uncaught errors and external requests. */
export async function collectViolations(context: BrowserContext): Promise<string[]> {
  const violations: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') {
      violations.push(`console.error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => violations.push(`uncaught: ${webError.error().stack}`));
  await context.route(
    (url) => !LOCAL_URL_PATTERN.test(url.href),
    (route) => {
      violations.push(`external request: ${route.request().url()}`);
      return route.abort();
    },
  );
  // Against a running dev server, fast refresh must not reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  return violations;
}

export const test = baseTest.extend<{ violations: string[] }>({
  violations: [
    async ({ context }, runTest) => {
      const violations = await collectViolations(context);
      await runTest(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
