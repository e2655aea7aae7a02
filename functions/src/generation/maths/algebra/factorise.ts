import Fraction from 'fraction.js';

import { formatExpression } from '../expression';
import { formatValue } from '../formatNumber';
import { selectTextDistractors } from '../selectDistractors';
import type { Expression, Problem } from '../types';
import {
  createPolynomial,
  findOnlyVariable,
  formatPolynomial,
  formatTerm,
  getCoefficient,
  listSlips,
  type Polynomial,
  scalePolynomial,
} from './polynomial';

type Factorisation = Pick<Problem, 'answer' | 'distractors' | 'explanation'>;

const MAX_CONSTANT_TERM = 1000;

/** Returns the integers `a` and `b` for which `polynomial` is `(name + a)(name + b)`, else null. */
export function findQuadraticFactors(
  polynomial: Polynomial,
): { name: string; constants: [number, number] } | null {
  const name = findOnlyVariable(polynomial, 2);
  if (!name || !getCoefficient(polynomial, name + name).equals(1)) return null;
  const [sum, product] = [
    getCoefficient(polynomial, name).valueOf(),
    getCoefficient(polynomial, '').valueOf(),
  ];
  const first = (sum - Math.sqrt(sum ** 2 - 4 * product)) / 2;
  const isIntegral =
    Number.isInteger(first) && Number.isInteger(sum) && first * (sum - first) === product;
  return isIntegral && Math.abs(product) <= MAX_CONSTANT_TERM
    ? { name, constants: [first, sum - first] }
    : null;
}

export function formatFactors(name: string, constants: readonly number[]): string {
  const brackets = constants
    .filter((constant) => constant !== 0)
    .toSorted((a, b) => a - b)
    .map((constant) => `(${name} ${constant < 0 ? '−' : '+'} ${Math.abs(constant)})`);
  return (constants.includes(0) ? name : '') + brackets.join('');
}

function factoriseQuadratic(polynomial: Polynomial): Factorisation | null {
  const factors = findQuadraticFactors(polynomial);
  if (!factors || factors.constants.includes(0)) return null;
  const { name, constants } = factors;
  const [first, second] = constants;
  const [sum, product] = [first + second, first * second];
  const answer = formatFactors(name, constants);
  const mistakes = [
    [-first, -second],
    [1, product],
    [-first, second],
    [sum, product],
  ];
  const [productText, sumText, firstText, secondText] = [product, sum, first, second].map((value) =>
    formatValue(new Fraction(value)),
  );
  return {
    answer,
    distractors: selectTextDistractors(
      answer,
      mistakes.map((mistake) => formatFactors(name, mistake)),
    ),
    explanation: `Find two numbers that multiply to ${productText} and add to ${sumText}. They are ${firstText} and ${secondText}.`,
  };
}

function extractCommonFactor(polynomial: Polynomial): Factorisation | null {
  const terms = [...polynomial];
  if (terms.length !== 2 || terms.some(([letters]) => letters.length > 3)) return null;
  const coefficient = terms.map(([, value]) => value.abs()).reduce((a, b) => a.gcd(b));
  let [firstLetters = '', secondLetters = ''] = terms.map(([letters]) => letters);
  let commonLetters = '';
  for (const letter of firstLetters) {
    if (!secondLetters.includes(letter)) continue;
    commonLetters += letter;
    [firstLetters, secondLetters] = [
      firstLetters.replace(letter, ''),
      secondLetters.replace(letter, ''),
    ];
  }
  const factor = formatTerm(commonLetters, coefficient);
  const remainder = createPolynomial(
    terms.map(([, value], index) => [index === 0 ? firstLetters : secondLetters, value]),
  );
  const inner = scalePolynomial(remainder, coefficient.inverse());
  // A remainder with a square may factorise further, as a difference of two squares does.
  if (factor === '1' || [...inner.keys()].some(({ length }) => length > 1)) return null;
  const formatProduct = (terms: Polynomial): string => `${factor}(${formatPolynomial(terms)})`;
  const answer = formatProduct(inner);
  return {
    answer,
    distractors: selectTextDistractors(
      answer,
      listSlips(inner)
        .filter(({ size }) => size === 2)
        .map(formatProduct),
    ),
    explanation: `The highest common factor of the terms is ${factor}. Divide each term by it to get ${formatPolynomial(inner)} inside the bracket.`,
  };
}

export function factoriseExpression(
  expression: Expression,
  polynomial: Polynomial,
): Problem | null {
  const text = formatExpression(expression);
  const solution = text.includes('(')
    ? null
    : (factoriseQuadratic(polynomial) ?? extractCommonFactor(polynomial));
  return (
    solution && {
      ...solution,
      stem: `Factorise ${text} fully.`,
      concept: 'Factorising',
      topic: 'Algebraic expressions',
    }
  );
}
