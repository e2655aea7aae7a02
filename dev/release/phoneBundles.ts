import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../environment';
import { ROOT_DIRECTORY } from '../launcher/command';

export const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/app');

export const MAX_BUNDLE_BYTES = 7_000_000;

const FONT_FILES = [
  'Ionicons.ttf',
  'Lexend_400Regular.ttf',
  'Lexend_500Medium.ttf',
  'Lexend_600SemiBold.ttf',
  'Lexend_700Bold.ttf',
];

const DEV_SOURCE = /^\/(dev|e2e|functions|rules)\/|^\/(src|domain)\/.*__tests__/;
const DEV_TEXTS = [PROJECT_ID, 'canned:', 'fakeBilling', 'sprout-test-password'];

function getBundlePath(platform: Platform): string {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

export function getBundleBytes(platform: Platform): number {
  return statSync(getBundlePath(platform)).size;
}

/** Checks the size, fonts and sources of the bundle that `npm run build:app` exported. */
export function checkPhoneBundle(platform: Platform): void {
  const bundlePath = getBundlePath(platform);
  const bytecode = readFileSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${platform}: ${bytecode.length} bytes of Hermes bytecode`);

  assert(bytecode.length <= MAX_BUNDLE_BYTES, `The bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert(sources.includes('/src/App.tsx'), 'The source map has no path that starts at the root');
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
  );
  assert.deepEqual(
    DEV_TEXTS.filter((text) => bytecode.includes(text)),
    [],
  );
  assert.deepEqual(
    sources
      .filter((source) => /\.[ot]tf$/.test(source))
      .map((source) => path.basename(source))
      .sort(),
    FONT_FILES,
  );
}
