import path from 'node:path';

import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { getMedian, getSum } from '@pagesprout/functions/extraction/statistics';

import type { DocumentEntry } from './manifest';
import { processFile, type Verdict } from './processFile';
import {
  countCorrectIndex,
  getConceptSizes,
  getLongestOptionScore,
  isExcerptOnPage,
} from './questionChecks';
import { formatPercentage, printTable, timeOperation } from './report';
import { estimateMasteredCount, SIMULATED_ACCURACY } from './simulateMastery';

export type DocumentResult = DocumentEntry & Verdict & { seconds: number };

function printDocuments(results: DocumentResult[]): void {
  printTable(
    ['File', 'Genre', 'Pages', 'Questions', 'Concepts', 'Seconds', 'Failure'],
    results.map(({ file, genre, pages, questions, seconds, failReason }) => [
      file,
      genre,
      pages.length,
      questions.length,
      getConceptSizes(questions).length,
      seconds.toFixed(2),
      failReason?.split(';')[0] ?? '',
    ]),
  );
}

function printGenres(results: DocumentResult[]): void {
  const genres = [...new Set(results.map((result) => result.genre))].sort();
  printTable(
    ['Genre', 'Documents', 'With questions', 'Questions', 'Median'],
    genres.map((genre) => {
      const counts = results
        .filter((result) => result.genre === genre)
        .map((result) => result.questions.length);
      return [
        genre,
        counts.length,
        counts.filter((count) => count > 0).length,
        getSum(counts),
        getMedian(counts),
      ];
    }),
  );
}

function printChecks(results: DocumentResult[]): void {
  const questions = results.flatMap((result) => result.questions);
  const conceptSizes = results.flatMap((result) => getConceptSizes(result.questions));
  const formatShare = (values: number[]): string =>
    formatPercentage(getSum(values) / questions.length);
  const groundedCounts = results.map(
    (result) =>
      result.questions.filter((question) => isExcerptOnPage(question, result.pages)).length,
  );
  const indexRows = Array.from({ length: QUESTION_LIMITS.maxOptionCount }, (_, index) => {
    const { actual, expected } = countCorrectIndex(questions, index);
    return [
      `Correct index is ${index}`,
      formatShare([actual]),
      `${formatShare([expected])} by chance`,
    ];
  });
  printTable(
    [`Check on ${questions.length} questions`, 'Result', 'Target'],
    [
      ['Excerpt is on its cited page', formatShare(groundedCounts), '100%'],
      [
        'Correct option is the longest',
        formatShare(questions.map(getLongestOptionScore)),
        `at most ${formatShare(questions.map((question) => 1 / question.options.length))}`,
      ],
      ...indexRows,
      ['Shares its concept', formatShare(conceptSizes.filter((size) => size >= 2)), 'at least 90%'],
      [
        'In a concept of 5 or more',
        formatShare(conceptSizes.filter((size) => size >= 5)),
        'at least 70%',
      ],
      [
        `Concepts mastered at ${formatPercentage(SIMULATED_ACCURACY)} accuracy`,
        `${estimateMasteredCount(conceptSizes).toFixed(1)} of ${conceptSizes.length}`,
        '',
      ],
    ],
  );
}

/** Generates questions for each of `entries`, prints yield and checks, and returns the questions. */
export async function evaluateDocuments(
  directory: string,
  entries: DocumentEntry[],
): Promise<DocumentResult[]> {
  const results: DocumentResult[] = [];
  for (const entry of entries) {
    const [verdict, seconds] = await timeOperation(() =>
      processFile(path.join(directory, entry.file), entry.schoolYear ?? null),
    );
    results.push({ ...entry, ...verdict, seconds });
  }
  printDocuments(results);
  printGenres(results);
  printChecks(results);
  return results;
}
