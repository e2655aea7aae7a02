import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import type { CurriculumFact, CurriculumTopic } from './curriculumSchema';
import { CURRICULUM_TOPICS } from './curriculumTopics';
import { type EvidenceMatch, listAnswerWords, matchEvidence } from './evidence';
import { type Excerpt, type ExcerptIndex, indexExcerpts } from './excerpts';
import {
  createSearchableText,
  findPhrase,
  type SearchableText,
  splitPlainWords,
} from './phraseSearch';

const MIN_SUPPORT = 0.25;
/** Evidence that is incomplete, or spread over unlinked sentences, often meets by chance. */
const MIN_LOOSE_SUPPORT = 0.55;
/** A complete match in one sentence is cited in preference to a loose one. */
const LOOSENESS_COST = 0.25;
const MIN_CONTEXT_OCCURRENCE_COUNT = 2;
/** Of two excerpts with equal support, the shorter is cited. */
const WORD_COST = 0.004;
const MAX_TERM_WORD_COUNT = 1;
/** Comparing a word's end lets "oesophagus" match "esophagus". */
const COMPARED_LETTER_COUNT = 5;

export interface StatedFact extends EvidenceMatch {
  topic: CurriculumTopic;
  fact: CurriculumFact;
  excerpt: Excerpt;
  /** The share, from 0 to 1, of the question's and answer's content words that the excerpt has. */
  support: number;
}

/**
 * Returns whether a parent would see a short answer in `excerpt`, in any spelling. The evidence
 * also accepts synonyms, which suit only numbers and longer answers.
 */
function showsAnswer(excerpt: Excerpt, { answer, evidence }: CurriculumFact): boolean {
  const answerStems = [...getContentStems(splitPlainWords(answer).join(' '))];
  const isClause = /^(It|They) /.test(answer);
  if (answerStems.length > MAX_TERM_WORD_COUNT || isClause || /\d/.test(evidence[0] ?? ''))
    return true;
  const excerptWords = [...excerpt.text.indexesByLemma.keys()].join(' ');
  return (
    answerStems.length === 0 ||
    answerStems.some((stem) => excerptWords.includes(stem.slice(-COMPARED_LETTER_COUNT)))
  );
}

export function isLoose({ excerpt, missingGroups }: StatedFact): boolean {
  return excerpt.kind === 'adjacent_pair' || missingGroups.length > 0;
}

function getRank(statedFact: StatedFact): number {
  const { support, excerpt } = statedFact;
  return (
    support - WORD_COST * excerpt.text.wordCount - LOOSENESS_COST * Number(isLoose(statedFact))
  );
}

function findBestStatement(
  topic: CurriculumTopic,
  fact: CurriculumFact,
  excerptIndex: ExcerptIndex,
): StatedFact | undefined {
  const mentions = listAnswerWords(fact.evidence).flatMap((word) => excerptIndex.get(word) ?? []);
  if (mentions.length === 0) return undefined;
  const stems = getContentStems(`${fact.stem} ${fact.answer}`);
  return [...new Set(mentions)]
    .flatMap((excerpt) => {
      const support = countShared(stems, excerpt.stems) / stems.size;
      const match = support >= MIN_SUPPORT && matchEvidence(excerpt.text, fact.evidence);
      return match ? { ...match, topic, fact, excerpt, support } : [];
    })
    .filter((stated) => !isLoose(stated) || stated.support >= MIN_LOOSE_SUPPORT)
    .filter(({ excerpt, missingGroups }) => excerpt.kind !== 'adjacent_pair' || !missingGroups[0])
    .filter(({ excerpt }) => showsAnswer(excerpt, fact))
    .sort((left, right) => getRank(right) - getRank(left))[0];
}

function isAboutTopic({ contextWords }: CurriculumTopic, material: SearchableText): boolean {
  const occurrences = contextWords.flatMap((word) => findPhrase(material, splitPlainWords(word)));
  return occurrences.length >= MIN_CONTEXT_OCCURRENCE_COUNT;
}

/** Returns each curriculum fact that the material seems to state, best supported first. */
export function findStatedFacts(
  text: StudyText,
  topics: readonly CurriculumTopic[] = CURRICULUM_TOPICS,
): StatedFact[] {
  const material = createSearchableText(text.passages.map(({ block }) => block.text).join('\n'));
  const excerptIndex = indexExcerpts(text);
  return topics
    .filter((topic) => isAboutTopic(topic, material))
    .flatMap((topic) =>
      topic.facts.flatMap((fact) => findBestStatement(topic, fact, excerptIndex) ?? []),
    )
    .sort((left, right) => getRank(right) - getRank(left));
}
