import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../launcher/command';

/** Prints the deployment parameters that the entry point in the working directory declares. */
const LIST_PARAMETERS_SCRIPT = `
  import { declaredParams } from 'firebase-functions/params';
  import './index.js';
  console.log(JSON.stringify(declaredParams.map((parameter) => parameter.toSpec())));
`;

/** Returns each package in the lockfile of `directory`, as "name@version". */
async function readLockedPackages(directory: string): Promise<string[]> {
  const lockfile: { packages: Record<string, { version: string }> } = JSON.parse(
    await readFile(path.join(directory, 'package-lock.json'), 'utf8'),
  );
  return Object.entries(lockfile.packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

/** The emulator prompts for a setting that has no local value, or asks Secret Manager for it. */
async function writePlaceholderSettings(directory: string): Promise<void> {
  const nodeArguments = ['--input-type=module', '--eval', LIST_PARAMETERS_SCRIPT];
  const parameters: { name: string; type: string }[] = JSON.parse(
    execFileSync(process.execPath, nodeArguments, { cwd: directory, encoding: 'utf8' }),
  );
  const formatLines = (isSecret: boolean): string[] =>
    parameters
      .filter(({ type }) => (type === 'secret') === isSecret)
      .map(({ name }) => `${name}=placeholder\n`);
  await writeFile(path.join(directory, '.env'), formatLines(false));
  await writeFile(path.join(directory, '.secret.local'), formatLines(true));
}

/** Copies dist/functions to `directory` and installs it from its lockfile, as a deployment does. */
export async function installFunctions(directory: string): Promise<void> {
  await cp(path.join(ROOT_DIRECTORY, 'dist/functions'), directory, { recursive: true });
  const { engines } = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  assert(
    process.versions.node.startsWith(`${engines.node}.`),
    `The functions deploy on Node ${engines.node}: run this on it, not on ${process.version}`,
  );

  const testedPackages = await readLockedPackages(ROOT_DIRECTORY);
  const deployedPackages = await readLockedPackages(directory);
  assert.deepEqual(
    deployedPackages.filter((item) => !testedPackages.includes(item)),
    [],
  );

  execSync('npm ci --prefer-offline --no-audit --no-fund', { cwd: directory, stdio: 'inherit' });
  await writePlaceholderSettings(directory);
}
