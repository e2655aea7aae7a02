import type Fraction from 'fraction.js';

import { countDecimalPlaces, getPowerOfTen, type NumberFormatter } from './formatNumber';

const DISTRACTOR_COUNT = 3;
const NEAR_MISS_STEPS = [
  [1, -1, 2, -2, 3],
  [-1, -2, 1, 2, 3],
  [1, 2, -1, 3, -2],
] as const;

/** Returns values a few units of the last significant digit away from `answer`. */
function listNearMisses(answer: Fraction): Fraction[] {
  const trailingZeroCount = answer.n > 100n ? (/0*$/.exec(String(answer.n))?.[0].length ?? 0) : 0;
  const places = countDecimalPlaces(answer);
  const unit = getPowerOfTen(places === 0 ? trailingZeroCount : -(places ?? 0));
  // The direction varies with the answer, so that the answer is not always the median option.
  const steps = NEAR_MISS_STEPS[Number(answer.n % 3n)] ?? [];
  return steps.map((step) => answer.add(unit.mul(step)));
}

/**
 * Formats the first three of `mistakes` that differ in value from `answer` and from each other,
 * filling up with near misses. A negative option is offered only when `allowsNegative` is true.
 */
export function selectDistractors(
  answer: Fraction,
  mistakes: readonly (Fraction | null)[],
  format: NumberFormatter,
  allowsNegative = answer.lt(0),
): string[] {
  const texts = [...mistakes, ...listNearMisses(answer)].flatMap((value) => {
    if (value === null || value.equals(answer) || (value.lt(0) && !allowsNegative)) return [];
    return format(value) ?? [];
  });
  return selectTextDistractors(format(answer) ?? '', texts);
}

/** Returns the first three distinct `mistakes`, each of which must be a wrong answer or `answer`. */
export function selectTextDistractors(answer: string, mistakes: readonly string[]): string[] {
  return [...new Set(mistakes)].filter((text) => text !== answer).slice(0, DISTRACTOR_COUNT);
}
