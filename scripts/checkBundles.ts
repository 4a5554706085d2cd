// Exports the iOS and Android bundles, and fails if either contains non-app code.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';

const PLATFORMS = ['ios', 'android'];
const NON_APP_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;
/** Its presence proves that the source map's paths have the form that the pattern expects. */
const APP_SOURCE_PATH = '/App.tsx';

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sourcePaths = readSourcePaths(outputDirectory, platform);
  if (!sourcePaths.includes(APP_SOURCE_PATH)) {
    throw new Error(`platform=${platform}: the source map does not list ${APP_SOURCE_PATH}`);
  }
  const nonAppPaths = sourcePaths.filter((sourcePath) => NON_APP_SOURCE_PATTERN.test(sourcePath));
  if (nonAppPaths.length > 0) {
    throw new Error(`platform=${platform}: the bundle contains ${nonAppPaths.join(', ')}`);
  }
  console.log(
    `${platform}: ${sourcePaths.length} modules, none from dev/, test/, bench/ or scripts/`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'swingtag-bundles-'));
// The Hermes compiler has no Linux Arm build.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoTool('.', 'cli', [
    'export',
    ...platformArgs,
    ...bytecodeArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
