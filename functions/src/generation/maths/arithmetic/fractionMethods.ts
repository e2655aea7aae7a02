import Fraction from 'fraction.js';

import { applyOperator } from '../expression';
import { formatFraction, formatValue } from '../formatNumber';
import { parseFractionParts } from '../reading/numberLiteral';
import type { NumberLiteral } from '../types';
import type { Method, Operation } from './types';

const TOPIC = 'Calculating with fractions';

/** Returns the numerator and denominator as printed, with any whole part folded in. */
export function getTerms({ text, value }: NumberLiteral): [bigint, bigint] {
  const denominator = parseFractionParts(text)?.denominator ?? value.d;
  return [(value.s * value.n * denominator) / value.d, denominator];
}

function divideTerms(numerator: bigint, denominator: bigint): Fraction | null {
  return denominator === 0n || numerator === 0n ? null : new Fraction(numerator, denominator);
}

function getSumMethod({ operator, left, right, result }: Operation): Method {
  const [[a, b], [c, d]] = [getTerms(left), getTerms(right)];
  const sign = operator === '+' ? 1n : -1n;
  const common = new Fraction(b).lcm(d).n;
  const [first, second] = [(a * common) / b, (c * common) / d];
  const total = first + sign * second;
  const sum = `${first}/${common} ${operator} ${second}/${common} = ${total}/${common}`;
  return {
    working:
      b === d
        ? `Keep the denominator and ${operator === '+' ? 'add' : 'subtract'} the numerators: ${sum}.`
        : `Give both fractions the denominator ${common} first: ${sum}.`,
    mistakes: [
      divideTerms(a + sign * c, b === d ? b + d : b + sign * d)?.abs() ?? null,
      divideTerms(a + sign * c, common),
      ...[1n, -1n, 2n].map((offset) => divideTerms(total + offset, common)),
      result.mul(2),
    ],
    concept: 'Adding and subtracting fractions',
    topic: TOPIC,
  };
}

function getProductMethod({ operator, left, right, result }: Operation): Method {
  const [[a, b], [c, d]] = [getTerms(left), getTerms(right)];
  const isProduct = operator === '×';
  return {
    working: isProduct
      ? `Multiply the numerators, then the denominators: ${a}/${b} × ${c}/${d} = ${a * c}/${b * d}.`
      : `Turn the second number upside down and multiply: ${a}/${b} × ${d}/${c} = ${a * d}/${b * c}.`,
    mistakes: [
      applyOperator(isProduct ? '÷' : '×', left.value, right.value),
      isProduct ? divideTerms(a + c, b + d) : applyOperator('÷', right.value, left.value),
      result.gt(1) ? result.add(1) : divideTerms(a * c, b + d),
      divideTerms(result.n + 1n, result.d),
      divideTerms(result.n, result.d + 1n),
    ],
    concept: 'Multiplying and dividing fractions',
    topic: TOPIC,
  };
}

/** Both operands must be non-negative. */
export function getFractionMethod(operation: Operation): Method {
  const isSum = operation.operator === '+' || operation.operator === '−';
  return isSum ? getSumMethod(operation) : getProductMethod(operation);
}

function describeShare(amount: Fraction, numerator: bigint, denominator: bigint): string {
  const share = amount.div(denominator);
  const division = `${formatValue(amount)} ÷ ${denominator} = ${formatValue(share)}`;
  if (numerator === 1n) return division;
  return `${division}, then ${formatValue(share)} × ${numerator} = ${formatValue(share.mul(numerator))}`;
}

/** Returns the method for a fraction or a percentage (`left`) of an amount (`right`). */
export function getPortionMethod({ left, right, result }: Operation): Method {
  const amount = right.value;
  const topic = 'Fractions and percentages of amounts';
  if (left.notation === 'fraction') {
    const [numerator, denominator] = getTerms(left);
    const share = amount.div(denominator);
    const rule = numerator === 1n ? '' : ' and multiply by the numerator';
    return {
      working: `Divide by the denominator${rule}: ${describeShare(amount, numerator, denominator)}.`,
      mistakes: [
        share,
        amount.sub(result),
        result.add(share),
        amount.sub(denominator),
        new Fraction(denominator),
      ],
      concept: 'Fractions of amounts',
      topic,
    };
  }
  const percentage = left.value.mul(100);
  const isSimple = left.value.d <= 20n;
  const equivalent = isSimple
    ? formatFraction(left.value)
    : `${formatValue(percentage)} hundredths`;
  const working = isSimple
    ? describeShare(amount, left.value.n, left.value.d)
    : `1% is ${formatValue(amount.div(100))}, and ${formatValue(amount.div(100))} × ${formatValue(percentage)} = ${formatValue(result)}`;
  return {
    working: `${left.text} is the same as ${equivalent}: ${working}.`,
    mistakes: [amount.sub(result), amount.div(10), result.mul(2), result.div(2), percentage],
    concept: 'Percentages of amounts',
    topic,
  };
}
