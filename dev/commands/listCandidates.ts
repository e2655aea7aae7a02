import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { extractPages } from '@pagesprout/functions/extraction/extractPages';
import { analyzeText } from '@pagesprout/functions/generation/analysis/studyText';
import { writeLessonCandidates } from '@pagesprout/functions/generation/curriculum/writeLessonCandidates';
import { getExcerpt } from '@pagesprout/functions/generation/selection/validateCandidate';

import { exitWithError, resolveArgumentPath } from '../evaluation/commandLine';
import { readManifest } from '../evaluation/manifest';

const USAGE = 'Usage: npm run -s approval:candidates -- DOCUMENT_DIRECTORY';

async function listCandidates(filePath: string, schoolYear: number | null): Promise<object[]> {
  const { pages } = await extractPages([await readFile(filePath)]);
  const text = analyzeText({ pages, schoolYear, subjectName: null, existingConcepts: [] });
  return writeLessonCandidates(text).map((candidate) => ({
    file: path.basename(filePath),
    ...candidate,
    excerpt: getExcerpt(candidate.source, pages),
  }));
}

async function runCommand(): Promise<void> {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new Error(USAGE);
  const directory = resolveArgumentPath(directoryArgument);
  const manifest = await readManifest(directory);
  if (manifest.type !== 'documents') throw new Error(`${directory} holds photos, not documents`);
  const candidates: object[] = [];
  for (const { file, schoolYear } of manifest.entries) {
    candidates.push(...(await listCandidates(path.join(directory, file), schoolYear ?? null)));
  }
  console.log(JSON.stringify(candidates, null, 2));
}

runCommand().catch(exitWithError);
