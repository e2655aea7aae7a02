import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import type { CurriculumFact, CurriculumTopic } from './curriculumSchema';
import { CURRICULUM_TOPICS } from './curriculumTopics';
import { listAnswerWords, statesEvidence } from './evidence';
import { type Excerpt, type ExcerptIndex, indexExcerpts } from './excerpts';
import {
  createSearchableText,
  findPhrase,
  type SearchableText,
  splitPlainWords,
} from './phraseSearch';

const MIN_SUPPORT = 0.4;
/** The support that a fact needs when the material states no other fact of its topic. */
const MIN_LONE_SUPPORT = 0.65;
const MIN_TOPIC_FACT_COUNT = 2;
/** Two evidence groups often meet by chance in two sentences, so that match needs more support. */
const MIN_LOOSE_SUPPORT = 0.55;
/** Three evidence groups in one sentence seldom meet by chance, so that match needs less. */
const MIN_STRICT_SUPPORT = 0.25;
const MIN_CONTEXT_OCCURRENCE_COUNT = 2;
/** Of two excerpts with equal support, the shorter is cited. */
const WORD_COST = 0.004;
const MAX_TERM_WORD_COUNT = 1;
/** Comparing a word's end lets "oesophagus" match "esophagus". */
const COMPARED_LETTER_COUNT = 5;

export interface StatedFact {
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

function getMinSupport(excerpt: Excerpt, { evidence }: CurriculumFact): number {
  if (evidence.length === 2) return excerpt.isSentencePair ? MIN_LOOSE_SUPPORT : MIN_SUPPORT;
  return excerpt.isSentencePair ? MIN_SUPPORT : MIN_STRICT_SUPPORT;
}

function findBestStatement(
  topic: CurriculumTopic,
  fact: CurriculumFact,
  excerptIndex: ExcerptIndex,
): StatedFact | undefined {
  const mentions = listAnswerWords(fact.evidence).flatMap((word) => excerptIndex.get(word) ?? []);
  const excerpts = [...new Set(mentions)].filter(({ text }) => statesEvidence(text, fact.evidence));
  if (excerpts.length === 0) return undefined;

  const stems = getContentStems(`${fact.stem} ${fact.answer}`);
  const getRank = ({ support, excerpt }: StatedFact): number =>
    support - WORD_COST * excerpt.text.wordCount;
  return excerpts
    .map((excerpt) => ({
      topic,
      fact,
      excerpt,
      support: countShared(stems, excerpt.stems) / stems.size,
    }))
    .filter(
      ({ excerpt, support }) =>
        support >= getMinSupport(excerpt, fact) && showsAnswer(excerpt, fact),
    )
    .sort((left, right) => getRank(right) - getRank(left))[0];
}

function findTopicFacts(
  topic: CurriculumTopic,
  material: SearchableText,
  excerptIndex: ExcerptIndex,
): StatedFact[] {
  const contextOccurrences = topic.contextWords.flatMap((word) =>
    findPhrase(material, splitPlainWords(word)),
  );
  if (contextOccurrences.length < MIN_CONTEXT_OCCURRENCE_COUNT) return [];
  const statedFacts = topic.facts.flatMap(
    (fact) => findBestStatement(topic, fact, excerptIndex) ?? [],
  );
  const supportedFacts = statedFacts.filter(({ support }) => support >= MIN_SUPPORT);
  return statedFacts.filter(
    ({ support }) => support >= MIN_LONE_SUPPORT || supportedFacts.length >= MIN_TOPIC_FACT_COUNT,
  );
}

/** Returns each curriculum fact that the material itself states, best supported first. */
export function findStatedFacts(
  text: StudyText,
  topics: readonly CurriculumTopic[] = CURRICULUM_TOPICS,
): StatedFact[] {
  const material = createSearchableText(text.passages.map(({ block }) => block.text).join('\n'));
  const excerptIndex = indexExcerpts(text);
  return topics
    .flatMap((topic) => findTopicFacts(topic, material, excerptIndex))
    .sort((left, right) => right.support - left.support);
}
