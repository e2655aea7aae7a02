import type { ExtractedPage } from '../extraction/types';
import { analyzeText } from './analysis/studyText';
import { getSeededIndex } from './language/seededRandom';
import { writeMathsCandidates } from './maths/writeMathsCandidates';
import { writeExpositoryCandidates } from './questions/writeExpositoryCandidates';
import { groupConcepts } from './selection/groupConcepts';
import { getFailCode, isAdministrativePage, isForeignLanguage } from './selection/refusals';
import { selectCandidates } from './selection/selectCandidates';
import { getExcerpt, validateCandidate } from './selection/validateCandidate';
import type { Candidate, GeneratedQuestion, GenerationInput, GenerationResult } from './types';
import { isNarrative } from './stories/isNarrative';
import { writeStoryCandidates } from './stories/writeStoryCandidates';
import { writeWordListCandidates } from './wordLists/writeWordListCandidates';

const HIGH_CONFIDENCE = 0.85;
const MIN_LESSON_FACT_COUNT = 3;

function writeProseCandidates(input: GenerationInput): Candidate[] {
  if (isForeignLanguage(input.pages)) return [];
  const expository = writeExpositoryCandidates(analyzeText(input));
  const certainFactKeys = new Set(
    expository
      .filter(({ confidence }) => confidence >= HIGH_CONFIDENCE)
      .map(({ factKey }) => factKey),
  );
  // A lesson can hold a story, but a story holds no facts to learn.
  if (certainFactKeys.size >= MIN_LESSON_FACT_COUNT) return expository;
  return [...writeStoryCandidates(input), ...(isNarrative(input.pages) ? [] : expository)];
}

function writeCandidates(input: GenerationInput): Candidate[] {
  return [
    ...writeMathsCandidates(input),
    ...writeWordListCandidates(input),
    ...writeProseCandidates(input),
  ];
}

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
