import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const { '@pagesprout/domain': _inlinedWorkspace, ...externalDependencies } = manifest.dependencies;

export const WORKSPACE_LOCKFILE = path.join(import.meta.dirname, '../package-lock.json');

/**
 * Returns the esbuild options that bundle `entryFile` and the processing worker, with the domain
 * workspace inlined. Code behind a dynamic import stays in a chunk of its own.
 */
export function getBundleOptions(entryFile: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: {
      index: entryFile,
      processingWorker: path.join(import.meta.dirname, 'src/materials/processingWorker.ts'),
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(externalDependencies),
  };
}

/** Returns the exact version of each external dependency that the workspace has installed. */
async function readLockedVersions(): Promise<Record<string, string>> {
  const { packages } = JSON.parse(await readFile(WORKSPACE_LOCKFILE, 'utf8'));
  return Object.fromEntries(
    Object.keys(externalDependencies).map((name) => [
      name,
      (packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version,
    ]),
  );
}

/** Writes the package.json that makes `outputDirectory` a Cloud Functions source directory. */
export async function writeBundleManifest(
  outputDirectory: string,
  nodeVersion: string,
): Promise<void> {
  const bundleManifest = {
    name: 'pagesprout-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: nodeVersion },
    dependencies: await readLockedVersions(),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(bundleManifest, null, 2),
  );
}
