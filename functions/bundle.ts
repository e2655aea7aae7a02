import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const { '@pagesprout/domain': _inlinedWorkspace, ...externalDependencies } = manifest.dependencies;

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
    dependencies: externalDependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(bundleManifest, null, 2),
  );
}
