import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { trainWeights } from '../approval/trainWeights';
import { exitWithError, resolveArgumentPath } from '../evaluation/commandLine';
import { ROOT_DIRECTORY } from '../launcher/command';

const USAGE = 'Usage: npm run approval:train -- LABELLED_CANDIDATES_FILE';
const WEIGHTS_FILE = path.join(
  ROOT_DIRECTORY,
  'functions/src/generation/data/approvalWeights.json',
);

const examplesSchema = z
  .object({ features: z.string().array(), isApprovable: z.boolean() })
  .array();

async function runCommand(): Promise<void> {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error(USAGE);
  const examples = examplesSchema.parse(
    JSON.parse(await readFile(resolveArgumentPath(file), 'utf8')),
  );
  const weights = trainWeights(examples);
  await writeFile(WEIGHTS_FILE, `${JSON.stringify(Object.fromEntries(weights), null, 2)}\n`);
  console.log(`Fitted ${weights.size} weights to ${examples.length} examples`);
}

runCommand().catch(exitWithError);
