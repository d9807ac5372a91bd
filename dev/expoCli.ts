import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Keeps the Expo CLI from contacting Expo's servers, prompting, or opening a browser. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export function exportBundles(args: string[], stdout: 'inherit' | 'ignore' = 'inherit'): void {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--max-workers', String(availableParallelism()), ...args],
    {
      env: EXPO_ENVIRONMENT,
      stdio: ['inherit', stdout, 'inherit'],
    },
  );
}
