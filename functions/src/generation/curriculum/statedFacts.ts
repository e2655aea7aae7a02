import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import type { CurriculumFact, CurriculumTopic } from './curriculumSchema';
import { listAnswerWords, measureEvidenceSpan } from './evidence';
import { type Excerpt, type ExcerptIndex, indexExcerpts } from './excerpts';
import { splitPlainWords } from './phraseSearch';

/** The support that an excerpt needs. Evidence in two sentences more often meets by chance. */
const MIN_SUPPORTS = {
  sentence: 0.15,
  entry: 0.15,
  linked_pair: 0.3,
  adjacent_pair: 0.45,
} as const;
/** One sentence is cited in preference to two. */
const PAIR_COST = 0.15;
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
  /** The number of words from the first piece of evidence to the last. */
  spanWordCount: number;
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

function getRank({ support, excerpt }: StatedFact): number {
  const pairCost = excerpt.kind === 'adjacent_pair' ? PAIR_COST : 0;
  return support - WORD_COST * excerpt.text.wordCount - pairCost;
}

function findBestStatement(
  topic: CurriculumTopic,
  fact: CurriculumFact,
  excerptIndex: ExcerptIndex,
): StatedFact | undefined {
  const mentions = listAnswerWords(fact.evidence).flatMap((word) => excerptIndex.get(word) ?? []);
  return [...new Set(mentions)]
    .flatMap((excerpt) => {
      const spanWordCount = measureEvidenceSpan(excerpt.text, fact.evidence);
      if (spanWordCount === null) return [];
      const stems = getContentStems(`${fact.stem} ${fact.answer}`);
      const support = countShared(stems, excerpt.stems) / stems.size;
      return { topic, fact, excerpt, support, spanWordCount };
    })
    .filter(({ excerpt, support }) => support >= MIN_SUPPORTS[excerpt.kind])
    .filter(({ excerpt }) => showsAnswer(excerpt, fact))
    .sort((left, right) => getRank(right) - getRank(left))[0];
}

/** Returns each fact of the material's topics that it seems to state, best supported first. */
export function findStatedFacts(text: StudyText): StatedFact[] {
  const excerptIndex = indexExcerpts(text);
  return text.curriculumTopics
    .flatMap((topic) =>
      topic.facts.flatMap((fact) => findBestStatement(topic, fact, excerptIndex) ?? []),
    )
    .sort((left, right) => getRank(right) - getRank(left));
}
