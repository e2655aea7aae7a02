import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from '../launcher/command';

/** Returns a new directory outside the checkout, which is removed when the command exits. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pagesprout-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
