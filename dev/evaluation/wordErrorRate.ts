import { getSum } from '@pagesprout/functions/extraction/statistics';

export interface WordErrors {
  errorCount: number;
  expectedWordCount: number;
}

/** Splits `text` into lower-case words and operators, without punctuation or layout marks. */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[−–]/g, '-')
    .split(/[\s—]+/)
    .map((word) => word.replace(/^[|•_"'“”([]+|[|_"'“”)\].,;:!?]+$/g, ''))
    .filter((word) => word !== '');
}

/** Counts the word insertions, deletions and substitutions that turn `expected` into `actual`. */
export function countWordErrors(expected: string, actual: string): WordErrors {
  const expectedWords = tokenizeText(expected);
  const actualWords = tokenizeText(actual);
  let distances = Array.from({ length: actualWords.length + 1 }, (_, index) => index);
  for (const [rowIndex, expectedWord] of expectedWords.entries()) {
    const row = [rowIndex + 1];
    actualWords.forEach((actualWord, index) => {
      const substitution = (distances[index] ?? 0) + (actualWord === expectedWord ? 0 : 1);
      row.push(Math.min(substitution, (distances[index + 1] ?? 0) + 1, (row[index] ?? 0) + 1));
    });
    distances = row;
  }
  return { errorCount: distances.at(-1) ?? 0, expectedWordCount: expectedWords.length };
}

/** Returns the total errors of `samples` as a fraction of their expected words. */
export function getWordErrorRate(samples: readonly WordErrors[]): number {
  const errorCount = getSum(samples.map((sample) => sample.errorCount));
  return errorCount / getSum(samples.map((sample) => sample.expectedWordCount));
}
