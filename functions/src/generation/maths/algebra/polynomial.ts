import Fraction from 'fraction.js';

import { formatSuperscript, formatValue } from '../formatNumber';
import type { Expression } from '../types';

/** Non-zero coefficients keyed by sorted variable letters: `3x²y + 1` is `{xxy: 3, '': 1}`. */
export type Polynomial = ReadonlyMap<string, Fraction>;

const MAX_EXPONENT = 9;
const MAX_TERM_COUNT = 6;
const MAX_DEGREE = 20;

export function createPolynomial(terms: Iterable<readonly [string, Fraction]>): Polynomial {
  const sums = new Map<string, Fraction>();
  for (const [letters, coefficient] of terms)
    sums.set(letters, coefficient.add(sums.get(letters) ?? 0));
  return new Map([...sums].filter(([, coefficient]) => !coefficient.equals(0)));
}

export function getCoefficient(polynomial: Polynomial, letters: string): Fraction {
  return polynomial.get(letters) ?? new Fraction(0);
}

export function scalePolynomial(polynomial: Polynomial, factor: Fraction | number): Polynomial {
  return createPolynomial([...polynomial].map(([letters, value]) => [letters, value.mul(factor)]));
}

function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial | null {
  const product = createPolynomial(
    [...left].flatMap(([leftLetters, leftValue]) =>
      [...right].map(
        ([letters, value]) =>
          [[...leftLetters, ...letters].sort().join(''), leftValue.mul(value)] as const,
      ),
    ),
  );
  const isSmall =
    product.size <= MAX_TERM_COUNT &&
    [...product.keys()].every(({ length }) => length <= MAX_DEGREE);
  return isSmall ? product : null;
}

/** Returns null when `expression` is not a small polynomial. */
export function expandExpression(expression: Expression): Polynomial | null {
  if (expression.kind === 'number') {
    const isPlain = expression.unit === null && expression.notation !== 'percentage';
    return isPlain ? createPolynomial([['', expression.value]]) : null;
  }
  if (expression.kind === 'variable') return createPolynomial([[expression.name, new Fraction(1)]]);
  if (expression.kind === 'blank' || expression.kind === 'root') return null;
  if (expression.kind === 'binary') {
    const [left, right] = [expandExpression(expression.left), expandExpression(expression.right)];
    if (!left || !right) return null;
    if (expression.operator === '+') return createPolynomial([...left, ...right]);
    if (expression.operator === '−')
      return createPolynomial([...left, ...scalePolynomial(right, -1)]);
    if (expression.operator === '×' || expression.operator === 'of')
      return multiplyPolynomials(left, right);
    const divisor = right.size === 1 ? right.get('') : undefined;
    return divisor ? scalePolynomial(left, divisor.inverse()) : null;
  }
  const operand = expandExpression(expression.operand);
  if (!operand || expression.kind === 'group') return operand;
  if (expression.kind === 'negation') return scalePolynomial(operand, -1);
  if (expression.exponent < 1 || expression.exponent > MAX_EXPONENT) return null;
  return Array<Polynomial>(expression.exponent - 1)
    .fill(operand)
    .reduce<Polynomial | null>(
      (product, factor) => product && multiplyPolynomials(product, factor),
      operand,
    );
}

function formatLetters(letters: string): string {
  return letters.replace(
    /(.)\1+/g,
    (run, letter: string) => letter + formatSuperscript(run.length),
  );
}

/** Writes terms by descending degree, so equal polynomials have equal text. */
export function formatPolynomial(polynomial: Polynomial): string {
  const terms = [...polynomial]
    .sort(([a], [b]) => b.length - a.length || a.localeCompare(b))
    .map(([letters, value], index) => {
      const size = formatValue(value.abs()).replace(/.*\/.*/, letters ? '($&)' : '$&');
      const term = (size === '1' && letters ? '' : size) + formatLetters(letters);
      if (index === 0) return value.lt(0) ? `−${term}` : term;
      return `${value.lt(0) ? '−' : '+'} ${term}`;
    });
  return terms.join(' ') || '0';
}
