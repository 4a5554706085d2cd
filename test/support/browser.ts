import { type Browser, chromium, type LaunchOptions, type Page } from '@playwright/test';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { runExpoTool } from '../../scripts/runExpoTool';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
/** Replaces Playwright's own list, because Chromium reads only the last `--disable-features`. */
const DISABLED_FEATURES = [
  // These load pages of their own in every context, which costs about a second per test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These make background network requests.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // This drops input that arrives before a page's first paint.
  'PaintHolding',
];
const CHROMIUM_ARGS = [
  '--use-fake-device-for-media-stream',
  // Without a GPU, SwiftShader provides WebGL for Skia's canvas, but is slow at compositing.
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-quic',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
};

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return chromiumPath;
}

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGS, ...extraArgs],
  };
}

function launchBrowser(extraArgs: string[] = []): Promise<Browser> {
  return chromium.launch(getLaunchOptions(extraArgs));
}

/** Opens a page in a fresh profile. `openApp` then loads the app from `url`. */
export async function createPhonePage(browser: Browser, url: string): Promise<Page> {
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, baseURL: url });
  // tsx wraps named functions in a `__name` helper, also in those sent to `page.evaluate`.
  await context.addInitScript('globalThis.__name = (value) => value;');
  return context.newPage();
}

/** Builds the dev entry and serves it on loopback, unless SWINGTAG_URL names a running server. */
export async function startAppServer(): Promise<AppServer> {
  if (process.env.SWINGTAG_URL) {
    return { url: process.env.SWINGTAG_URL, close: async () => undefined };
  }

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'swingtag-web-'));
  runExpoTool('dev', 'cli', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}

/** Runs `task` with a served app and a browser, and closes both afterwards. */
export async function withBrowserApp<Result>(
  task: (browser: Browser, url: string) => Promise<Result>,
  extraArgs: string[] = [],
): Promise<Result> {
  const browser = await launchBrowser(extraArgs);
  try {
    const server = await startAppServer();
    return await task(browser, server.url).finally(server.close);
  } finally {
    await browser.close();
  }
}
