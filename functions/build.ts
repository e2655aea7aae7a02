import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions, writeBundleManifest } from './bundle';

const DEPLOYED_NODE_VERSION = '24';
const outputDirectory = path.join(import.meta.dirname, '../dist/functions');

await rm(outputDirectory, { recursive: true, force: true });
await build(getBundleOptions(path.join(import.meta.dirname, 'src/index.ts'), outputDirectory));
await writeBundleManifest(outputDirectory, DEPLOYED_NODE_VERSION);
console.log(`Built the functions in ${outputDirectory}`);
