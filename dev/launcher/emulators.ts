import { openSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, type Ports, PROJECT_ID } from '../environment';
import { CommandError, ROOT_DIRECTORY } from './command';
import { startProcess, waitUntilReady } from './processes';

async function writeEmulatorConfig(directory: string, host: string, ports: Ports): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use a second project, in which no trigger fires.
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
}

/** Writes a signed-out Firebase CLI configuration that needs no request for the daily message. */
async function writeCliConfig(directory: string): Promise<void> {
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
}

/** Starts the Auth, Firestore and Functions emulators on the bundle in `directory`/functions. */
export async function startEmulators(directory: string, host: string, ports: Ports): Promise<void> {
  await writeEmulatorConfig(directory, host, ports);
  await writeCliConfig(directory);

  const logPath = path.join(directory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'w');
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: directory,
      // A process group of its own keeps Ctrl-C from interrupting the CLI's clean shutdown.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: directory,
        TMPDIR: directory,
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );

  const readLog = (): Promise<string> => readFile(logPath, 'utf8');
  await waitUntilReady(
    emulators,
    async () => (await readLog()).includes('All emulators ready'),
    `The emulators did not start: see ${logPath}`,
  );
  if ((await readLog()).includes('Failed to load function definition')) {
    throw new CommandError(`The functions did not load: see ${logPath}`);
  }
}
