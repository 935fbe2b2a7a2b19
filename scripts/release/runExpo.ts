import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from '../projectPaths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs one of the `expo` package's commands offline and returns its standard output. */
export function runExpo(command: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}
