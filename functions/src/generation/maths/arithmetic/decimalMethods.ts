import Fraction from 'fraction.js';

import { applyOperator } from '../expression';
import {
  countDecimalPlaces,
  formatCount,
  formatDecimal,
  formatValue,
  getPowerOfTen,
} from '../formatNumber';
import type { Method, Operation } from './types';
import { combineColumns } from './wholeNumberMethods';

const TOPIC = 'Calculating with decimals';

function countPlaces(value: Fraction): number {
  return countDecimalPlaces(value) ?? 0;
}

function removePoint(value: Fraction): Fraction {
  return value.mul(getPowerOfTen(countPlaces(value)));
}

export function listMisplacedPoints(value: Fraction): Fraction[] {
  return [value.mul(10), value.div(10), value.n % 2n === 0n ? value.mul(100) : value.div(100)];
}

/** Returns the method for multiplying or dividing by 10, 100 or 1,000, else null. */
export function getPlaceShiftMethod({ operator, left, right, result }: Operation): Method | null {
  const shift = [1, 2, 3].find((exponent) => right.value.equals(getPowerOfTen(exponent)));
  if (shift === undefined || operator === '+' || operator === '−') return null;
  const isTableFact =
    shift === 1 && [left.value, result].some((value) => value.d === 1n && value.lte(12));
  if (isTableFact && left.value.d === 1n && result.d === 1n) return null;
  const [verb, direction] = operator === '×' ? ['Multiplying', 'left'] : ['Dividing', 'right'];
  return {
    working: `${verb} by ${formatValue(right.value)} moves every digit ${formatCount(shift, 'place')} to the ${direction}.`,
    mistakes: [...listMisplacedPoints(result), result.mul(100), result.mul(1000)],
    concept: 'Multiplying and dividing by 10, 100 and 1,000',
    topic: 'Multiplication and division',
  };
}

function getColumnMethod({ operator, left, right, result }: Operation): Method {
  const places = Math.max(countPlaces(left.value), countPlaces(right.value));
  const scale = getPowerOfTen(places);
  const misaligned = applyOperator(operator, removePoint(left.value), removePoint(right.value));
  const withoutCarry = combineColumns(
    left.value.mul(scale).valueOf(),
    right.value.mul(scale).valueOf(),
    (a, b) => (operator === '+' ? a + b : Math.abs(a - b)),
  );
  const [leftText, rightText] = [left, right].map(({ value }) => formatDecimal(value, places));
  const [leftCount, rightCount, resultCount] = [left.value, right.value, result].map((value) =>
    formatValue(value.mul(scale)),
  );
  const placeName = ['ones', 'tenths', 'hundredths', 'thousandths'][places];
  const counting = placeName
    ? ` In ${placeName}, that is ${leftCount} ${operator} ${rightCount} = ${resultCount}.`
    : '';
  return {
    working: `Line up the decimal points: ${leftText} ${operator} ${rightText}.${counting}`,
    mistakes: [
      new Fraction(withoutCarry).div(scale),
      misaligned?.div(scale) ?? null,
      result.add('0.1'),
      result.sub(1),
    ],
    concept: 'Adding and subtracting decimals',
    topic: TOPIC,
  };
}

function describeProduct({ left, right }: Operation): string {
  const [first, second] = [removePoint(left.value), removePoint(right.value)];
  const places = countPlaces(left.value) + countPlaces(right.value);
  const product = `${formatValue(first)} × ${formatValue(second)} = ${formatValue(first.mul(second))}`;
  return `Multiply without the decimal points: ${product}. Then put back ${formatCount(places, 'decimal place')}.`;
}

function describeQuotient({ left, right, result }: Operation): string {
  const scale = getPowerOfTen(countPlaces(right.value));
  if (scale.equals(1)) {
    return `Division undoes multiplication, and ${formatValue(right.value)} × ${formatValue(result)} = ${formatValue(left.value)}.`;
  }
  return `Multiply both numbers by ${formatValue(scale)} so that you divide by a whole number: ${formatValue(left.value.mul(scale))} ÷ ${formatValue(right.value.mul(scale))}.`;
}

/** Both operands and the result must be non-negative terminating decimals. */
export function getDecimalMethod(operation: Operation): Method {
  const { operator, left, right, result } = operation;
  if (operator === '+' || operator === '−') return getColumnMethod(operation);
  const isWholeDivision = left.notation === 'integer' && right.notation === 'integer';
  return {
    working: operator === '×' ? describeProduct(operation) : describeQuotient(operation),
    mistakes: isWholeDivision
      ? [result.add(1), result.sub('0.2'), result.sub(1)]
      : listMisplacedPoints(result).slice(0, 2),
    concept: isWholeDivision ? 'Dividing larger numbers' : 'Multiplying and dividing decimals',
    topic: isWholeDivision ? 'Multiplication and division' : TOPIC,
  };
}
