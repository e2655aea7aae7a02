import { getComparisonKey, normalizeText } from '@pagesprout/domain/text';
import { getSum } from '@pagesprout/functions/extraction/statistics';

import type { ReportedQuestion, Verdict } from './processFile';

export function isExcerptOnPage(question: ReportedQuestion, pages: Verdict['pages']): boolean {
  const page = pages.find(({ pageNumber }) => pageNumber === question.sourcePage);
  const excerpt = normalizeText(question.sourceExcerpt);
  return excerpt !== '' && normalizeText(page?.text ?? '').includes(excerpt);
}

/** Returns the chance that a child who picks a longest option answers `question` correctly. */
export function getLongestOptionScore({ options, correctIndex }: ReportedQuestion): number {
  const maxLength = Math.max(...options.map((option) => option.length));
  const longestCount = options.filter((option) => option.length === maxLength).length;
  return options[correctIndex]?.length === maxLength ? 1 / longestCount : 0;
}

/** Returns how often `index` is the correct index, and how often it would be by chance. */
export function countCorrectIndex(
  questions: readonly ReportedQuestion[],
  index: number,
): { actual: number; expected: number } {
  const eligible = questions.filter((question) => index < question.options.length);
  return {
    actual: eligible.filter((question) => question.correctIndex === index).length,
    expected: getSum(eligible.map((question) => 1 / question.options.length)),
  };
}

/** Returns the number of questions in each concept of one material. */
export function getConceptSizes(questions: readonly ReportedQuestion[]): number[] {
  const sizes = new Map<string, number>();
  for (const { concept } of questions) {
    const key = getComparisonKey(concept);
    sizes.set(key, (sizes.get(key) ?? 0) + 1);
  }
  return [...sizes.values()];
}
