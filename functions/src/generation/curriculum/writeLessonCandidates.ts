import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { findMostFrequent } from '../language/mostFrequent';
import { memoize } from '../language/memoize';
import { findUnrelatedTopic } from '../questions/topics';
import { writeExpositoryCandidates } from '../questions/writeExpositoryCandidates';
import type { Candidate, SourceSpan } from '../types';
import type { CurriculumTopic } from './curriculumSchema';
import { containsEvidence, findAnswer } from './evidence';
import { createSearchableText } from './phraseSearch';
import { findStatedFacts, type StatedFact } from './statedFacts';

const BASE_CONFIDENCE = 0.85;
const SUPPORT_CONFIDENCE = 0.15;

function toCandidate(
  { topic, fact, excerpt, support }: StatedFact,
  mainConcept: string,
): Candidate {
  const { stem, answer, distractors, explanation } = fact;
  const isMainTopic = countShared(getContentStems(topic.concept), getContentStems(mainConcept)) > 0;
  return {
    stem,
    answer,
    distractors,
    explanation,
    concept: isMainTopic ? mainConcept : topic.concept,
    broaderConcepts: isMainTopic ? [] : [mainConcept],
    source: excerpt.source,
    factKey: `curriculum:${stem}`,
    confidence: BASE_CONFIDENCE + SUPPORT_CONFIDENCE * support,
    form: 'curriculum',
  };
}

function isOverlapping(first: SourceSpan, second: SourceSpan): boolean {
  const isSameBlock =
    first.pageNumber === second.pageNumber && first.blockIndex === second.blockIndex;
  return isSameBlock && first.start < second.end && second.start < first.end;
}

/** Returns whether `question` states one of `facts`, or has its answer and cites the same text. */
function repeatsFact(
  question: Pick<Candidate, 'stem' | 'answer' | 'source'>,
  facts: readonly StatedFact[],
): boolean {
  const wording = createSearchableText(`${question.stem} ${question.answer}`);
  const answer = createSearchableText(question.answer);
  return facts.some(
    ({ fact: { evidence }, excerpt }) =>
      containsEvidence(wording, evidence) ||
      (isOverlapping(question.source, excerpt.source) && findAnswer(answer, evidence).length > 0),
  );
}

/** Returns whether `candidate` asks for a term that one of `facts` already asks to identify. */
function repeatsTerm({ form, answer }: Candidate, facts: readonly StatedFact[]): boolean {
  return (
    form === 'term_from_meaning' &&
    facts.some(({ fact }) => getTermKey(fact.answer) === getTermKey(answer))
  );
}

/** Returns whether the same words of one excerpt are the evidence for both facts' answers. */
function hasSameAnswerWords(first: StatedFact, second: StatedFact): boolean {
  if (first.excerpt !== second.excerpt) return false;
  const { text } = first.excerpt;
  const starts = findAnswer(text, first.fact.evidence).map(({ start }) => start);
  return findAnswer(text, second.fact.evidence).some(({ start }) => starts.includes(start));
}

/** Two topics can hold the same fact in different words. */
function removeRepeatedFacts(statedFacts: readonly StatedFact[]): StatedFact[] {
  const distinctFacts: StatedFact[] = [];
  for (const statedFact of statedFacts) {
    const question = { ...statedFact.fact, source: statedFact.excerpt.source };
    const otherTopicFacts = distinctFacts.filter(({ topic }) => topic !== statedFact.topic);
    const isRepeated =
      repeatsFact(question, otherTopicFacts) ||
      distinctFacts.some((other) => hasSameAnswerWords(statedFact, other));
    if (!isRepeated) distinctFacts.push(statedFact);
  }
  return distinctFacts;
}

/**
 * Returns the question of each curriculum fact that the material states, and the questions written
 * from its own sentences about anything else.
 */
export function writeLessonCandidates(
  text: StudyText,
  topics?: readonly CurriculumTopic[],
): Candidate[] {
  const expository = writeExpositoryCandidates(text);
  const facts = removeRepeatedFacts(findStatedFacts(text, topics));
  const mainConcept =
    findMostFrequent(expository.map((item) => item.broaderConcepts?.at(-1) ?? item.concept)) ??
    findMostFrequent(facts.map(({ topic }) => topic.concept));
  if (mainConcept === undefined) return [];
  const findSectionConcept = memoize(
    (heading) => findUnrelatedTopic(heading, mainConcept, text) ?? mainConcept,
  );
  return [
    ...facts.map((fact) =>
      toCandidate(fact, findSectionConcept(fact.excerpt.passage.headings[0] ?? '')),
    ),
    ...expository.filter(
      (candidate) => !repeatsFact(candidate, facts) && !repeatsTerm(candidate, facts),
    ),
  ];
}
