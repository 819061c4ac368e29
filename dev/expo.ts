import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_APP = fileURLToPath(new URL('app', import.meta.url));

/** Runs Expo's command line in the dev app, kept off the network. */
export function runExpo(...args: string[]): ChildProcess {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_APP,
    env,
    stdio: ['ignore', process.stderr, 'inherit'],
  });
}

/** Builds the dev app for browsers in production mode, and gives the folder that it is in. */
export async function exportWeb(): Promise<string> {
  const expo = runExpo('export', '--platform', 'web');
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('The web export failed');
  return `${DEV_APP}/dist`;
}
