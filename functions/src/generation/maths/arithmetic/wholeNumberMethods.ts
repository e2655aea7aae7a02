import Fraction from 'fraction.js';

import { formatValue } from '../formatNumber';
import type { Method, Operation } from './types';

const MAX_TABLE_FACTOR = 12;

function format(value: number): string {
  return formatValue(new Fraction(value));
}

/** Returns the non-zero place values of `value`, largest first: 305 gives 300 and 5. */
export function partitionNumber(value: number): number[] {
  const digits = [...String(value)];
  return digits
    .map((digit, index) => Number(digit) * 10 ** (digits.length - index - 1))
    .filter((part) => part > 0);
}

/** Combines each column's digits on their own, as a child does who never carries or exchanges. */
export function combineColumns(
  left: number,
  right: number,
  combineDigits: (leftDigit: number, rightDigit: number) => number,
): number {
  let total = 0;
  for (let placeValue = 1; placeValue <= Math.max(left, right); placeValue *= 10) {
    const digit = combineDigits(
      Math.floor(left / placeValue) % 10,
      Math.floor(right / placeValue) % 10,
    );
    total += (digit % 10) * placeValue;
  }
  return total;
}

function describeCounting(start: number, step: number, count: number): string {
  return Array.from({ length: count }, (_, index) => format(start + step * (index + 1))).join(', ');
}

function describeJumps(start: number, amount: number, sign: 1 | -1): string {
  const symbol = sign === 1 ? '+' : '−';
  if (amount === 0) return `${sign === 1 ? 'Adding' : 'Taking away'} 0 leaves a number unchanged.`;
  if (amount === 10)
    return `${sign === 1 ? 'Add' : 'Take away'} one ten. The ones digit stays the same.`;
  if (amount < 10) {
    const direction = sign === 1 ? 'on' : 'back';
    return `Start at ${format(start)} and count ${direction} ${amount}: ${describeCounting(start, sign, amount)}.`;
  }
  const parts = partitionNumber(amount);
  if (parts.length === 1 || parts.length > 5) {
    const result = format(start + sign * amount);
    return `Line up the digits by place value and work from the ones. Check with the inverse: ${result} ${sign === 1 ? '−' : '+'} ${format(amount)} = ${format(start)}.`;
  }
  let total = start;
  const steps = parts.map((part) => {
    total += sign * part;
    return `${format(total - sign * part)} ${symbol} ${format(part)} = ${format(total)}`;
  });
  return `${sign === 1 ? 'Add' : 'Take away'} ${format(amount)} in parts: ${steps.join(', then ')}.`;
}

type IntegerMethod = Omit<Method, 'mistakes'> & { mistakes: number[] };

function listColumnSlips(result: number): number[] {
  if (result <= 20) return [];
  const step = result % 2 === 0 ? 10 : -10;
  return result < 200 ? [result + step] : [result + step, result - step * 10, result + step * 10];
}

function getAdditionMethod(left: number, right: number): IntegerMethod {
  const sum = left + right;
  const withoutCarry = combineColumns(left, right, (a, b) => a + b);
  return {
    working: describeJumps(Math.max(left, right), Math.min(left, right), 1),
    mistakes: [sum > 20 && withoutCarry > sum / 2 ? withoutCarry : sum, ...listColumnSlips(sum)],
    concept: 'Addition',
    topic: 'Addition and subtraction',
  };
}

function getSubtractionMethod(left: number, right: number): IntegerMethod {
  const smallerFromLarger = combineColumns(left, right, (a, b) => Math.abs(a - b));
  return {
    working: describeJumps(left, right, -1),
    mistakes: [smallerFromLarger, ...listColumnSlips(left - right), left + right],
    concept: 'Subtraction',
    topic: 'Addition and subtraction',
  };
}

function describeProduct(larger: number, smaller: number): string {
  if (smaller === 0) return 'Any number multiplied by 0 is 0.';
  if (smaller === 1) return 'Multiplying by 1 leaves a number unchanged.';
  if (larger <= MAX_TABLE_FACTOR) {
    return `That is ${smaller} groups of ${larger}. Count in ${larger}s: ${describeCounting(0, larger, smaller)}.`;
  }
  const [whole, split] =
    partitionNumber(smaller).length > 1 && smaller > MAX_TABLE_FACTOR
      ? [larger, smaller]
      : [smaller, larger];
  const parts = partitionNumber(split);
  if (parts.length === 1) {
    const leadingDigit = Number(String(split).charAt(0));
    return `First work out ${format(whole)} × ${leadingDigit} = ${format(whole * leadingDigit)}, then multiply by ${format(split / leadingDigit)}.`;
  }
  const products = parts.map(
    (part) => `${format(whole)} × ${format(part)} = ${format(whole * part)}`,
  );
  return `Split ${format(split)} into ${parts.map(format).join(' + ')}: ${products.join(' and ')}. Add the parts.`;
}

function getMultiplicationMethod(left: number, right: number): IntegerMethod {
  const [larger, smaller] = [Math.max(left, right), Math.min(left, right)];
  const product = left * right;
  const isTableFact = larger <= MAX_TABLE_FACTOR;
  const sign = product % 3 === 0 ? 1 : -1;
  const neighbours = [product + sign * larger, product - sign * smaller, product + sign * smaller];
  // The tens row of a long multiplication is written without its placeholder zero.
  const withoutPlaceholder = larger * (Math.floor(smaller / 10) + (smaller % 10));
  return {
    working: describeProduct(larger, smaller),
    mistakes: isTableFact
      ? [...neighbours.slice(0, 2), product <= 30 ? left + right : product, ...neighbours]
      : [
          smaller % 10 === 0 ? product / 10 : withoutPlaceholder,
          product + sign * larger,
          ...listColumnSlips(product),
        ],
    concept: isTableFact ? 'Times tables' : 'Multiplying larger numbers',
    topic: 'Multiplication and division',
  };
}

function getDivisionMethod(dividend: number, divisor: number): IntegerMethod {
  const quotient = dividend / divisor;
  const isTableFact = quotient <= MAX_TABLE_FACTOR && divisor <= MAX_TABLE_FACTOR;
  const parts = partitionNumber(quotient);
  const chunks = parts.map(
    (part) => `${format(part * divisor)} ÷ ${format(divisor)} = ${format(part)}`,
  );
  return {
    working:
      isTableFact || parts.length < 2
        ? `Division undoes multiplication, and ${format(divisor)} × ${format(quotient)} = ${format(dividend)}.`
        : `Split ${format(dividend)} into parts that divide easily: ${chunks.join(' and ')}. Add the results.`,
    mistakes: quotient === 1 ? [dividend, 0] : listColumnSlips(quotient),
    concept: isTableFact ? 'Division facts' : 'Dividing larger numbers',
    topic: 'Multiplication and division',
  };
}

/** Both operands and the result must be non-negative safe integers. */
export function getWholeNumberMethod({ operator, left, right }: Operation): Method {
  const operands = [left.value.valueOf(), right.value.valueOf()] as const;
  let method: IntegerMethod;
  if (operator === '+') method = getAdditionMethod(...operands);
  else if (operator === '−') method = getSubtractionMethod(...operands);
  else if (operator === '×') method = getMultiplicationMethod(...operands);
  else method = getDivisionMethod(...operands);
  return { ...method, mistakes: method.mistakes.map((value) => new Fraction(value)) };
}
