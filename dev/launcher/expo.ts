import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';

import { getConfiguredPorts, getPreviewUrl } from '../environment';
import { getRuntimeDirectory } from './backend';
import { ROOT_DIRECTORY } from './command';
import { startProcess, waitUntilReady } from './processes';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function getStartArguments(hostType: 'lan' | 'localhost'): string[] {
  return [EXPO_CLI_PATH, 'start', `--${hostType}`, '--port', `${getConfiguredPorts().expo}`];
}

/** Starts Expo on the dev entry point, attached to the terminal. */
export function startInteractiveExpo(hostType: 'lan' | 'localhost'): ChildProcess {
  return startProcess(process.execPath, getStartArguments(hostType), {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

async function fetchPreviewBundle(): Promise<boolean> {
  const page = await fetch(getPreviewUrl()).catch(() => null);
  const bundlePath = (await page?.text())?.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath) return false;
  const bundle = await fetch(getPreviewUrl() + bundlePath);
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The preview bundle did not build: ${body.slice(0, 2000)}`);
  return true;
}

/** Starts Expo with no reloading, and waits until it has built the browser preview. */
export async function startPreview(): Promise<void> {
  const logPath = path.join(getRuntimeDirectory(), 'expo.log');
  const logDescriptor = openSync(logPath, 'w');
  const expo = startProcess(process.execPath, getStartArguments('localhost'), {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: 'true', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  await waitUntilReady(expo, fetchPreviewBundle, `Expo did not start: see ${logPath}`);
}
