import { createServer } from 'node:net';

import which from 'which';

import type { Ports } from '../environment';
import { CommandError } from './command';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorPrerequisites(): void {
  if (!which.sync('java', { nothrow: true })) {
    throw new CommandError('java is not on PATH: install Java 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError('firebase is not on PATH: run `npm install -g firebase-tools@14`.');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new CommandError('chromium is not on PATH: install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsAreFree(host: string, ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new CommandError(
        `Port ${port} (${name}) is in use: stop its process or set PAGESPROUT_BASE_PORT.`,
      );
    }
  }
}
