import fc from 'fast-check';
import { expect } from 'vitest';

import { solveSheet } from './solveSheet';

export const SEED = 4;

export function createPositiveInteger(max) {
  return fc.integer({ min: 1, max });
}

/** Evaluates an option in floating point, independently of the code under test. */
function parseOption(option) {
  const text = option.replace(/[,£]/g, '').replace('−', '-');
  const [, sign, whole = 0, numerator, denominator] =
    /^(-?)(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  return numerator ? (sign ? -1 : 1) * (Number(whole) + numerator / denominator) : parseFloat(text);
}

function isClose(first, second) {
  return Math.abs(first - second) <= 1e-11 * Math.max(1, Math.abs(second));
}

/** Asserts that the key is the only option for `text` that satisfies `isCorrect`. */
export function expectOnlyKeyToSatisfy(text, isCorrect) {
  const [candidate] = solveSheet([text], 8);
  fc.pre(candidate !== undefined && !candidate.answer.includes('remainder'));
  const options = [candidate.answer, ...candidate.distractors];
  expect(options.filter(isCorrect)).toEqual([candidate.answer]);
}

/** Asserts that the key is the only option for `text` with the value `expectedValue`. */
export function expectOnlyCorrectOption(text, expectedValue) {
  expectOnlyKeyToSatisfy(text, (option) => isClose(parseOption(option), expectedValue));
}
