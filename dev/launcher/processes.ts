import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError, registerCleanup, ROOT_DIRECTORY } from './command';

const STOP_TIMEOUT_MS = 20_000;
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await Promise.race([exit, sleep(STOP_TIMEOUT_MS)]);
  if (isRunning(child)) child.kill('SIGKILL');
}

/** Starts a process that is stopped when the command exits. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, ...options });
  registerCleanup(() => stopProcess(child));
  return child;
}

/** Runs a process on the command's terminal and returns whether it succeeded. */
export async function runProcess(command: string, args: string[]): Promise<boolean> {
  const [exitCode] = await once(startProcess(command, args, { stdio: 'inherit' }), 'exit');
  return exitCode === 0;
}

/** Waits until `isReady` holds. Throws `failureMessage` if `child` exits or the wait times out. */
export async function waitUntilReady(
  child: ChildProcess,
  isReady: () => Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!isRunning(child) || Date.now() > deadline) throw new CommandError(failureMessage);
    await sleep(POLL_INTERVAL_MS);
  }
}
