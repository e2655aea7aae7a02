import { classifyBlocks, type Passage } from '../blocks/classifyBlocks';
import type { CurriculumTopic } from '../curriculum/curriculumSchema';
import { CURRICULUM_TOPICS } from '../curriculum/curriculumTopics';
import { selectMaterialTopics } from '../curriculum/materialTopics';
import { getContentStems, getTermKey } from '../language/contentWords';
import { countOccurrences } from '../language/occurrences';
import { findNames, type Name } from '../terms/names';
import type { GenerationInput } from '../types';
import { type Clause, readClauses } from './clauses';
import { deriveClauses } from './derivedClauses';
import { findProperWords, readSentences, type Sentence } from './sentences';

/** The material after block classification and parsing: what every fact extractor reads. */
export interface StudyText {
  passages: Passage[];
  sentences: Sentence[];
  clauses: Clause[];
  names: Name[];
  properWords: ReadonlySet<string>;
  stems: ReadonlySet<string>;
  /** The number of sentences that use each stem. */
  stemCounts: ReadonlyMap<string, number>;
  /** Occurrences of each phrase of up to four words, by term key. */
  phraseCounts: ReadonlyMap<string, number>;
  /** The term keys of the bold phrases in running text. */
  boldKeys: ReadonlySet<string>;
  /** The curriculum topics that the material may be about. */
  curriculumTopics: CurriculumTopic[];
  schoolYear: number | null;
  subjectName: string | null;
}

const MAX_PHRASE_WORD_COUNT = 4;

function countPhrases(passages: readonly Passage[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { block } of passages) {
    const words = getTermKey(block.text).split(' ');
    for (let start = 0; start < words.length; start += 1) {
      const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
      for (let end = start + 1; end <= lastEnd; end += 1) {
        const phrase = words.slice(start, end).join(' ');
        counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
      }
    }
  }
  return counts;
}

export function analyzeText({ pages, schoolYear, subjectName }: GenerationInput): StudyText {
  const passages = classifyBlocks(pages);
  const contentPassages = passages.filter(({ role }) => role !== 'administration');
  const content = contentPassages.map(({ block }) => block.text).join(' ');
  const properWords = findProperWords(contentPassages);
  const sentences = readSentences(passages, properWords);
  const names = findNames(sentences);
  const boldPhrases = passages
    .filter(({ role }) => role === 'exposition' || role === 'glossary')
    .flatMap(({ block }) => block.boldRanges.map(({ start, end }) => block.text.slice(start, end)));
  return {
    passages,
    sentences,
    clauses: readClauses(sentences, names).flatMap((clause) => [clause, ...deriveClauses(clause)]),
    names,
    properWords,
    stems: getContentStems(content),
    stemCounts: countOccurrences(sentences.flatMap(({ stems }) => [...stems])),
    phraseCounts: countPhrases(contentPassages),
    boldKeys: new Set(boldPhrases.map(getTermKey)),
    curriculumTopics: selectMaterialTopics(content, CURRICULUM_TOPICS),
    schoolYear,
    subjectName,
  };
}
