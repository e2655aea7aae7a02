import Fraction from 'fraction.js';

import { countUnknowns, listNodes } from '../expression';
import { formatSuperscript, formatValue } from '../formatNumber';
import type { Expression } from '../types';

/** Non-zero coefficients keyed by sorted variable letters: `3x²y + 1` is `{xxy: 3, '': 1}`. */
export type Polynomial = ReadonlyMap<string, Fraction>;

const MAX_EXPONENT = 15;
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

function subtractPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  return createPolynomial([...left, ...scalePolynomial(right, -1)]);
}

/** Returns the variable of `polynomial` if it has only one and its degree is `degree`, else null. */
export function findOnlyVariable(polynomial: Polynomial, degree: number): string | null {
  const keys = [...polynomial.keys()];
  const [name, otherName] = new Set(keys.join(''));
  return name && !otherName && Math.max(...keys.map(({ length }) => length)) === degree
    ? name
    : null;
}

/** Returns null unless `right` is one term that divides every term of `left`. */
function dividePolynomials(left: Polynomial, right: Polynomial): Polynomial | null {
  const [term, otherTerm] = right;
  if (!term || otherTerm) return null;
  const [divisorLetters, divisor] = term;
  const quotients = [...left].map(([letters, value]) => {
    const rest = [...divisorLetters].reduce(
      (result, letter) => result.replace(letter, ''),
      letters,
    );
    return rest.length + divisorLetters.length === letters.length
      ? ([rest, value.div(divisor)] as const)
      : null;
  });
  return quotients.every((quotient) => quotient !== null) ? createPolynomial(quotients) : null;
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

/** True when `expression` divides by an unknown, so that its expansion may be defined where it is not. */
export function dividesByUnknown(expression: Expression): boolean {
  return listNodes(expression).some(
    (node) =>
      node.kind === 'binary' && '÷/'.includes(node.operator) && countUnknowns(node.right) > 0,
  );
}

/** Returns `left − right`, or null unless both sides are polynomials for every value. */
export function expandDifference(left: Expression, right: Expression): Polynomial | null {
  if (dividesByUnknown(left) || dividesByUnknown(right)) return null;
  const [first, second] = [expandExpression(left), expandExpression(right)];
  return first && second && subtractPolynomials(first, second);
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
    if (expression.operator === '−') return subtractPolynomials(left, right);
    if (expression.operator === '×' || expression.operator === 'of')
      return multiplyPolynomials(left, right);
    return dividePolynomials(left, right);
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

export function formatTerm(letters: string, coefficient: Fraction): string {
  return formatPolynomial(createPolynomial([[letters, coefficient]]));
}

/** Returns `polynomial` with one sign or coefficient wrong, so never an equal polynomial. */
export function listSlips(polynomial: Polynomial): Polynomial[] {
  const terms = [...polynomial];
  const changeTerm = (index: number, change: (value: Fraction) => Fraction): Polynomial =>
    createPolynomial(
      terms.map(([letters, value], i) => [letters, i === index ? change(value) : value]),
    );
  const last = terms.length - 1;
  const [letters = '', coefficient = new Fraction(1)] = terms[0] ?? [];
  return [
    last > 0
      ? changeTerm(last, (value) => value.neg())
      : createPolynomial([[letters + letters.slice(-1), coefficient]]),
    changeTerm(Math.max(0, last - 1), (value) => value.add(1)),
    changeTerm(last, (value) => value.sub(value.equals(1) ? -2 : 1)),
  ];
}
