import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from '../runExpoTool';

const CHECKOUT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets/images',
  'constants/publisher.json',
  'modules',
  'package.json',
  'plugins',
];

interface AndroidAutolinking {
  configuration?: { buildFromSource?: string[] };
  modules: { projects?: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface AppleAutolinking {
  modules: { modules: { class: string }[] }[];
}

interface ReactNativeAutolinking {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Generates the native projects in `projectDirectory`, so that the checkout stays untouched. */
export function runPrebuild(projectDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(path.join(CHECKOUT_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(CHECKOUT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool(projectDirectory, 'cli', ['prebuild', '--no-install']);
}

export function resolveAutolinking(projectDirectory: string) {
  const runCommand = (command: string, platform: string) =>
    JSON.parse(
      runExpoTool(projectDirectory, 'autolinking', [command, '--platform', platform, '--json']),
    );
  return {
    android: runCommand('resolve', 'android') as AndroidAutolinking,
    apple: runCommand('resolve', 'apple') as AppleAutolinking,
    reactNative: runCommand('react-native-config', 'android') as ReactNativeAutolinking,
  };
}
