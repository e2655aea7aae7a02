import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { extractPages } from '@pagesprout/functions/extraction/extractPages';
import { analyzeText } from '@pagesprout/functions/generation/analysis/studyText';
import { getExcerpt } from '@pagesprout/functions/generation/selection/validateCandidate';
import { rateStoryQuestions } from '@pagesprout/functions/generation/stories/writeStoryCandidates';
import { writeLessonCandidates } from '@pagesprout/functions/generation/writeLessonCandidates';

import { exitWithError, resolveArgumentPath } from '../evaluation/commandLine';
import { readManifest } from '../evaluation/manifest';

const USAGE = 'Usage: npm run -s approval:candidates -- DOCUMENT_DIRECTORY';

/** Returns the lesson and story candidates of one document, including those rated too low to keep. */
async function listCandidates(filePath: string, schoolYear: number | null): Promise<object[]> {
  const { pages } = await extractPages([await readFile(filePath)]);
  const input = { pages, schoolYear, subjectName: null, existingConcepts: [] };
  const candidates = [
    ...writeLessonCandidates(analyzeText(input)),
    ...rateStoryQuestions(input).map(({ candidate }) => candidate),
  ];
  return candidates.map((candidate) => ({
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
