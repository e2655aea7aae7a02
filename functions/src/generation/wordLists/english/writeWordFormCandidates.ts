import type { Candidate } from '../../types';
import { type ListLine, sliceSpan } from '../reading/readListLines';
import { MIN_PAIR_COUNT } from './limits';
import { type FormQuestion, writeContraction, writeFormQuestion } from './wordFormQuestions';

const MAX_CANDIDATE_COUNT = 200;
const MIN_PAIRED_SHARE = 0.3;
const CONFIDENCE = 0.92;
/** A word that is not the added part of a word sum such as "hope + ing = hoping". */
const WORD = /(?<!\+ ?-?|\p{L})\p{L}+(?:['’]\p{L}+)?/gu;
/** Five words in a row without a separator are running text. */
const RUNNING_TEXT = /\p{L}(?: \p{L}+){4}/u;

interface FormMatch {
  question: FormQuestion;
  answer: string;
  wordCount: number;
}

/** Returns the question about the two or three `words` that start with a base and its form. */
function matchForm(
  [first = '', second = '', third = '']: readonly string[],
  titles: string,
): FormMatch | null {
  if (second === '') return null;
  const attempts: [FormQuestion | null, string, number][] = [
    [writeFormQuestion(first, second, titles), second, 2],
    [writeContraction(`${first} ${second}`, third), third, 3],
    [writeContraction(`${second} ${third}`, first), first, 3],
    [writeContraction(first, second), second, 2],
  ];
  const [question, answer = '', wordCount = 0] = attempts.find(([attempt]) => attempt) ?? [];
  return question && question.distractors.length >= 2 ? { question, answer, wordCount } : null;
}

function writeLineCandidates({ text, cells, source }: ListLine, titles: string): Candidate[] {
  if (/[.?!]$/.test(text) || cells.some((cell) => RUNNING_TEXT.test(cell.text))) return [];
  const matches = [...text.matchAll(WORD)].filter(([word]) => word !== 'to');
  const words = matches.map(([word]) => word.toLowerCase().replace(/^i\b/, 'I'));
  const candidates = matches.flatMap(({ index: offset }, index) => {
    const match = matchForm(words.slice(index, index + 3), titles);
    const last = match && matches[index + match.wordCount - 1];
    if (!match || !last) return [];
    // A participle is cited with the base form that precedes its past tense.
    const start = match.question.stem.includes('participle')
      ? (matches[index - 1]?.index ?? offset)
      : offset;
    return {
      ...match.question,
      answer: match.answer.replace("'", '’'),
      source: sliceSpan(source, start, last.index + last[0].length - start),
      factKey: `form:${match.question.stem}`,
      confidence: CONFIDENCE,
    };
  });
  return candidates.length * 2 >= words.length * MIN_PAIRED_SHARE ? candidates : [];
}

/** Asks for past tenses, plurals, affixes and contractions that are printed beside their base. */
export function writeWordFormCandidates(lines: readonly ListLine[], titles: string): Candidate[] {
  const candidates = lines
    .flatMap((line) => writeLineCandidates(line, titles))
    .slice(0, MAX_CANDIDATE_COUNT);
  return candidates.filter(
    ({ concept }) =>
      candidates.filter((other) => other.concept === concept).length >= MIN_PAIR_COUNT,
  );
}
