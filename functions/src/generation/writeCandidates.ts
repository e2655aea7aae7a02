import { analyzeText } from './analysis/studyText';
import { classifyArticle } from './articles/classifyArticle';
import { writeArticleCandidates } from './articles/writeArticleCandidates';
import { writeMathsCandidates } from './maths/writeMathsCandidates';
import { isForeignLanguage } from './selection/refusals';
import { MIN_CONFIDENCE, selectCandidates } from './selection/selectCandidates';
import { isNarrative } from './stories/isNarrative';
import { writeStoryCandidates } from './stories/writeStoryCandidates';
import type { Candidate, GenerationInput } from './types';
import { isTranslationCandidate } from './wordLists/translations/writeTranslationCandidates';
import { writeWordListCandidates } from './wordLists/writeWordListCandidates';
import { writeLessonCandidates } from './writeLessonCandidates';

const HIGH_CONFIDENCE = 0.85;
const ERA_DATE = /\d ?(BCE?|CE)\b|\bAD ?\d/;
const MIN_ERA_DATE_COUNT = 2;
const MIN_PRACTICE_COUNT = 3;
const MIN_LESSON_FACT_COUNTS = { story: 4, other: 2 } as const;
/** With more lesson facts than this, a text is a lesson even if it reads like an article. */
const MAX_ARTICLE_FACT_COUNTS = { news: 6, history: 4 } as const;

function countFacts(candidates: readonly Candidate[], minConfidence: number): number {
  return selectCandidates(candidates.filter(({ confidence }) => confidence >= minConfidence))
    .length;
}

function writeProseCandidates(input: GenerationInput): Candidate[] {
  if (isForeignLanguage(input.pages)) return [];
  const text = analyzeText(input);
  const lesson = writeLessonCandidates(text);
  const articleKind = classifyArticle(input.pages, text);
  if (articleKind && countFacts(lesson, MIN_CONFIDENCE) <= MAX_ARTICLE_FACT_COUNTS[articleKind]) {
    const article = writeArticleCandidates(input, text, articleKind);
    const concept = article[0]?.concept;
    const toArticleConcept = (candidate: Candidate): Candidate =>
      concept ? { ...candidate, concept, broaderConcepts: [] } : candidate;
    return [...article, ...lesson.map(toArticleConcept)];
  }
  // A lesson can hold a story, so narrative text counts as a lesson if it has enough high-confidence facts.
  const isStory = isNarrative(input.pages);
  const isLesson =
    countFacts(lesson, isStory ? HIGH_CONFIDENCE : MIN_CONFIDENCE) >=
    MIN_LESSON_FACT_COUNTS[isStory ? 'story' : 'other'];
  const isHistory =
    input.pages.flatMap(({ blocks }) => blocks).filter((block) => ERA_DATE.test(block.text))
      .length >= MIN_ERA_DATE_COUNT;
  if (isLesson || isHistory) return lesson;
  return [...writeStoryCandidates(input), ...(isStory ? [] : lesson)];
}

function isOnPageOf(
  { source: { pageNumber } }: Candidate,
  practice: readonly Candidate[],
): boolean {
  return (
    practice.filter(({ source }) => source.pageNumber === pageNumber).length >= MIN_PRACTICE_COUNT
  );
}

/** Returns the candidates of every writer that suits the material. */
export function writeCandidates(input: GenerationInput): Candidate[] {
  const practice = [...writeMathsCandidates(input), ...writeWordListCandidates(input)];
  const translations = practice.filter(isTranslationCandidate);
  // The sentences and tables on a page of sums or words belong to its problems, not to a lesson.
  // The lesson writer would read a foreign-language list as a glossary, with high confidence.
  const prose = writeProseCandidates(input).filter(
    (candidate) =>
      !isOnPageOf(candidate, candidate.confidence >= HIGH_CONFIDENCE ? translations : practice),
  );
  return [...practice, ...prose];
}
