import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import { memoize } from '../language/memoize';
import { findMostFrequent } from '../language/mostFrequent';
import { findUnrelatedTopic } from '../questions/topics';
import { writeExpositoryCandidates } from '../questions/writeExpositoryCandidates';
import { estimateApproval } from '../ranking/approvalModel';
import { listFeatures } from '../ranking/candidateFeatures';
import type { Candidate, UnratedCandidate } from '../types';
import { listFactFeatures } from './factFeatures';
import { findStatedFacts, type StatedFact } from './statedFacts';

function toCandidate(
  { topic, fact, excerpt }: StatedFact,
  mainConcept: string,
  features: string[],
): UnratedCandidate {
  const { stem, answer, distractors, explanation, evidence } = fact;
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
    form: 'curriculum',
    evidence,
    features,
  };
}

/**
 * Returns the question of each curriculum fact that the material seems to state, and the questions
 * written from its own sentences, each rated by the approval model.
 */
export function writeLessonCandidates(text: StudyText): Candidate[] {
  const expository = writeExpositoryCandidates(text);
  const facts = findStatedFacts(text);
  const mainConcept =
    findMostFrequent(expository.map((item) => item.broaderConcepts?.at(-1) ?? item.concept)) ??
    findMostFrequent(facts.map(({ topic }) => topic.concept));
  if (mainConcept === undefined) return [];
  const findSectionConcept = memoize(
    (heading) => findUnrelatedTopic(heading, mainConcept, text) ?? mainConcept,
  );
  const curriculum = facts.map((fact) =>
    toCandidate(
      fact,
      findSectionConcept(fact.excerpt.passage.headings[0] ?? ''),
      listFactFeatures(fact, facts, text),
    ),
  );
  return [...curriculum, ...expository].map((candidate) => {
    const features = listFeatures(candidate, text);
    return { ...candidate, features, confidence: estimateApproval(features) };
  });
}
