import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs one of Expo's command-line tools offline, and returns its standard output. */
export function runExpoTool(
  projectDirectory: string,
  tool: 'cli' | 'autolinking',
  args: string[],
): string {
  const toolPath = path.join(__dirname, '../node_modules/expo/bin', tool);
  return execFileSync(process.execPath, [toolPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
