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

function writeCandidates(input: GenerationInput): Candidate[] {
  const isEnglish = !isForeignLanguage(input.pages);
  const isExpository = isEnglish && !isNarrative(input.pages);
  return [
    ...writeMathsCandidates(input),
    ...writeWordListCandidates(input),
    ...(isEnglish ? writeStoryCandidates(input) : []),
    ...(isExpository ? writeExpositoryCandidates(analyzeText(input)) : []),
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
