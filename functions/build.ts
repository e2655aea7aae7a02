import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions, writeBundleManifest } from './bundle';

const DEPLOYED_NODE_VERSION = '24';
const outputDirectory = path.join(import.meta.dirname, '../dist/functions');
const settingsFile = path.join(import.meta.dirname, '.env');

await rm(outputDirectory, { recursive: true, force: true });
await build(getBundleOptions(path.join(import.meta.dirname, 'src/index.ts'), outputDirectory));
await writeBundleManifest(outputDirectory, DEPLOYED_NODE_VERSION);
// The Firebase CLI reads the deployment's settings from the source directory.
if (existsSync(settingsFile)) await copyFile(settingsFile, path.join(outputDirectory, '.env'));
console.log(`Built the functions in ${outputDirectory}`);
