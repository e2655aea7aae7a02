import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { withTimeout } from '../../src/lib/withTimeout';
import { getConfiguredPorts, LOOPBACK_HOST } from '../environment';
import { startEmulators } from '../launcher/emulators';
import { assertEmulatorPrerequisites, assertPortsAreFree } from '../launcher/prerequisites';
import { configureEmulatorEnvironment } from '../testing/emulatorEnvironment';
import { runDeployedScenarios } from './deployedScenarios';
import { installFunctions } from './installFunctions';
import { createTemporaryDirectory } from './temporaryDirectory';

const SCENARIO_TIMEOUT_MS = 240_000;

/** Runs dist/functions, installed outside the checkout, on the emulators with no fake. */
export async function checkDeployedFunctions(): Promise<void> {
  const ports = getConfiguredPorts();
  assertEmulatorPrerequisites();
  await assertPortsAreFree(LOOPBACK_HOST, ports);
  configureEmulatorEnvironment();

  const directory = await createTemporaryDirectory();
  await installFunctions(path.join(directory, 'functions'));
  try {
    await startEmulators(directory, LOOPBACK_HOST, ports);
    await withTimeout(runDeployedScenarios(), SCENARIO_TIMEOUT_MS);
  } catch (error) {
    // The log is removed with its directory when the command exits.
    console.error(await readFile(path.join(directory, 'emulators.log'), 'utf8'));
    throw error;
  }
}
