import Fraction from 'fraction.js';

import { formatExpression } from '../expression';
import { formatValue } from '../formatNumber';
import { selectTextDistractors } from '../selectDistractors';
import type { Expression, Problem } from '../types';
import { findQuadraticFactors, formatFactors } from './factorise';
import { expandDifference } from './polynomial';

/** Returns null unless the equation is a quadratic with leading coefficient 1 and two integer roots. */
export function solveQuadratic(left: Expression, right: Expression): Problem | null {
  const difference = expandDifference(left, right);
  const factors = difference && findQuadraticFactors(difference);
  if (!factors) return null;
  const {
    name,
    constants: [a, b],
  } = factors;
  if (a === b) return null;
  const formatRoots = (...roots: number[]): string =>
    roots
      .toSorted((x, y) => x - y)
      .map((root) => `${name} = ${formatValue(new Fraction(root))}`)
      .join(' or ');
  const answer = formatRoots(-a, -b);
  const mistakes = [
    [a, b],
    [-a, b],
    [a, -b],
    [1 - a, 1 - b],
    [-2 * a, -2 * b],
  ].filter(([x, y]) => x !== y);
  return {
    stem: `Solve ${formatExpression(left)} = ${formatExpression(right)}.`,
    answer,
    distractors: selectTextDistractors(
      answer,
      mistakes.map((roots) => formatRoots(...roots)),
    ),
    explanation: `With 0 on one side, the equation is ${formatFactors(name, [a, b])} = 0. One of the factors must be 0, so ${answer}.`,
    concept: 'Solving quadratic equations',
    topic: 'Solving equations',
  };
}
