import type { ExtractedPage } from '../extraction/types';
import { getSeededIndex } from './language/seededRandom';
import { groupConcepts } from './selection/groupConcepts';
import { getFailCode, isAdministrativePage } from './selection/refusals';
import { selectCandidates } from './selection/selectCandidates';
import { getExcerpt, validateCandidate } from './selection/validateCandidate';
import type { Candidate, GeneratedQuestion, GenerationInput, GenerationResult } from './types';
import { writeCandidates } from './writeCandidates';

function toQuestion(
  candidate: Candidate,
  concept: string,
  pages: readonly ExtractedPage[],
): GeneratedQuestion {
  const { stem, answer, distractors, explanation, source } = candidate;
  const correctIndex = getSeededIndex(`${stem}\n${answer}`, distractors.length + 1);
  return {
    stem,
    options: distractors.toSpliced(correctIndex, 0, answer),
    correctIndex,
    explanation,
    concept,
    sourcePage: source.pageNumber,
    sourceExcerpt: getExcerpt(source, pages),
    source,
  };
}

/** Returns the questions for one material, or why it has none. Equal inputs give equal results. */
export function generateQuestions(input: GenerationInput): GenerationResult {
  const pages = input.pages.filter((page) => !isAdministrativePage(page));
  const candidates = selectCandidates(
    writeCandidates({ ...input, pages }).flatMap(
      (candidate) => validateCandidate(candidate, pages) ?? [],
    ),
  );
  if (candidates.length === 0) return { status: 'failed', failCode: getFailCode(input.pages) };
  const concepts = groupConcepts(candidates, input.existingConcepts);
  return {
    status: 'review_ready',
    questions: candidates.map((candidate, index) =>
      toQuestion(candidate, concepts[index] ?? candidate.concept, pages),
    ),
  };
}
