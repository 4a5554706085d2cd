import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sortBy, uniqBy } from 'es-toolkit/array';

import type { LicenseNotice } from '../types/licenses';
import bundledComponents from './licenses/bundledComponents.json';

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

/** A model, font or native library that has no npm package to carry its license. */
type BundledComponent = (typeof bundledComponents)[number];

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Production dependencies that run only at build time or on the web, with their own dependencies. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!dom-webview$)/,
  /^@(jest|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|jest-|metro(?!-runtime$)|react-native-skia-)/,
  /^(expo-modules-autolinking|hermes-compiler|react-devtools-core)$/,
  /^(commander|find-up|picocolors|plist|tinyglobby|ws|xcode|xml2js|yargs)$/,
  /^(barcode-detector|canvaskit-wasm)$/,
];

function readText(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  readText('package-lock.json'),
).packages;

/** Node's resolution, on the lockfile: the nearest enclosing node_modules that has `name`. */
function resolvePackagePath(parentPath: string, name: string): string {
  const candidatePath = path.posix.join(parentPath, 'node_modules', name);
  return candidatePath in lockedPackages || parentPath === '.'
    ? candidatePath
    : resolvePackagePath(path.posix.dirname(parentPath), name);
}

function collectShippedPackages(parentPath = '', packagePaths = new Set<string>()): Set<string> {
  for (const name of Object.keys(lockedPackages[parentPath]?.dependencies ?? {})) {
    const packagePath = resolvePackagePath(parentPath, name);
    const isShipped = !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name));
    if (isShipped && !packagePaths.has(packagePath)) {
      collectShippedPackages(packagePath, packagePaths.add(packagePath));
    }
  }
  return packagePaths;
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageNotice(packagePath: string): LicenseNotice {
  const { name } = JSON.parse(readText(`${packagePath}/package.json`));
  const license = lockedPackages[packagePath]?.license;
  if (!license) {
    throw new Error(`package-lock.json names no license for packagePath=${packagePath}`);
  }
  const licenseTexts = readdirSync(path.join(PROJECT_DIRECTORY, packagePath))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapLines(readText(`${packagePath}/${fileName}`)));
  const sourceLine = `Source: https://www.npmjs.com/package/${name}`;
  return { name, license, text: [...licenseTexts, sourceLine].join('\n\n') };
}

function readComponentNotice({ name, license, credit }: BundledComponent): LicenseNotice {
  const terms = unwrapLines(readText(`scripts/licenses/${license}.txt`));
  return { name, license, text: `${credit}\n\n${terms}` };
}

const packageNotices = uniqBy(
  [...collectShippedPackages()].map(readPackageNotice),
  ({ name }) => name,
);
const notices = [
  ...bundledComponents.map(readComponentNotice),
  ...sortBy(packageNotices, ['name']),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${path.relative(PROJECT_DIRECTORY, OUTPUT_PATH)}`);
