import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { exitWithError, resolveArgumentPath } from '../evaluation/commandLine';
import { evaluateDocuments } from '../evaluation/evaluateDocuments';
import { evaluatePhotos } from '../evaluation/evaluatePhotos';
import { readManifest } from '../evaluation/manifest';

const USAGE = 'Usage: npm run evaluate:materials -- DIRECTORY [--filter TEXT] [--output FILE]';

function filterEntries<Entry extends { file: string }>(entries: Entry[], filter: string): Entry[] {
  const matches = entries.filter((entry) => entry.file.includes(filter));
  if (matches.length === 0) throw new Error(`No file in the manifest matches --filter "${filter}"`);
  return matches;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { filter: { type: 'string', default: '' }, output: { type: 'string' } },
  });
  const [directoryArgument] = positionals;
  if (!directoryArgument || positionals.length > 1) throw new Error(USAGE);

  const directory = resolveArgumentPath(directoryArgument);
  const manifest = await readManifest(directory);
  const results =
    manifest.type === 'documents'
      ? await evaluateDocuments(directory, filterEntries(manifest.entries, values.filter))
      : await evaluatePhotos(directory, filterEntries(manifest.entries, values.filter));
  if (values.output)
    await writeFile(resolveArgumentPath(values.output), JSON.stringify(results, null, 2));
}

runCommand().catch(exitWithError);
