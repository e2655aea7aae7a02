import { rm } from 'node:fs/promises';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { getBundleOptions, writeBundleManifest } from '../../functions/bundle';
import { getConfiguredPorts, LOOPBACK_HOST } from '../environment';
import { startFakeServer } from '../fakes/fakeServer';
import { configureEmulatorEnvironment } from '../testing/emulatorEnvironment';
import { registerCleanup, ROOT_DIRECTORY } from './command';
import { startEmulators } from './emulators';
import { assertEmulatorPrerequisites, assertPortsAreFree } from './prerequisites';

interface BackendOptions {
  host?: string;
  /** Whether a change to the functions' source rebuilds and reloads them. */
  shouldWatch?: boolean;
}

/** Returns the directory for the bundle and logs of the backend on the configured ports. */
export function getRuntimeDirectory(): string {
  return path.join(ROOT_DIRECTORY, '.runtime', `${getConfiguredPorts().expo}`);
}

async function bundleFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  const entryFile = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  const buildContext = await createBuildContext(getBundleOptions(entryFile, outputDirectory));
  registerCleanup(() => buildContext.dispose());
  await writeBundleManifest(outputDirectory, '20');
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
}

/** Starts the fakes and the emulators, with no data. They stop when the command exits. */
export async function startBackend({
  host = LOOPBACK_HOST,
  shouldWatch = false,
}: BackendOptions = {}): Promise<void> {
  const ports = getConfiguredPorts();
  assertEmulatorPrerequisites();
  await assertPortsAreFree(host, ports);
  configureEmulatorEnvironment();

  const directory = getRuntimeDirectory();
  await rm(directory, { recursive: true, force: true });
  await bundleFunctions(path.join(directory, 'functions'), shouldWatch);
  const fakeServer = await startFakeServer(host, ports.fakes);
  registerCleanup(() => fakeServer.close());
  await startEmulators(directory, host, ports);
}
