import Fraction from 'fraction.js';

import { listMisplacedPoints } from '../arithmetic/decimalMethods';
import { getTerms } from '../arithmetic/fractionMethods';
import {
  countDecimalPlaces,
  formatDecimal,
  formatFraction,
  formatMeasure,
  formatMixedNumber,
  formatValue,
  hasAtMostPlaces,
  isInteger,
} from '../formatNumber';
import { parseFractionParts } from '../reading/numberLiteral';
import { selectDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem } from '../types';

const MAX_PLACES = 4;
const EQUIVALENCE_TAGS = {
  concept: 'Fractions, decimals and percentages',
  topic: 'Fractions, decimals and percentages',
};
const MIXED_NUMBER_TAGS = {
  concept: 'Mixed numbers and improper fractions',
  topic: 'Equivalent fractions',
};

function formatProperValue(value: Fraction): string | null {
  return isInteger(value) || value.lte(0) ? null : formatFraction(value);
}

function listNeighbours({ n, d }: Fraction): Fraction[] {
  return [
    new Fraction(n, d + 1n),
    new Fraction(n + 1n, d),
    new Fraction(n, d * 2n),
    new Fraction(n + 1n, d + 1n),
    new Fraction(n, d + 2n),
  ];
}

function isShortDecimal(value: Fraction): boolean {
  return hasAtMostPlaces(value, MAX_PLACES);
}

export function simplifyFraction(number: NumberLiteral): Problem | null {
  const { value, text } = number;
  const [numerator, denominator] = getTerms(number);
  const factor = denominator / value.d;
  if (number.notation !== 'fraction' || factor === 1n || isInteger(value) || text.includes(' '))
    return null;
  const form = value.gt(1) ? 'as an improper fraction in' : 'in';
  return {
    stem: `What is ${text} ${form} its simplest form?`,
    answer: formatFraction(value),
    distractors: selectDistractors(value, listNeighbours(value), formatProperValue),
    explanation: `The highest common factor of ${numerator} and ${denominator} is ${factor}. Divide both by it: ${numerator} ÷ ${factor} = ${value.n} and ${denominator} ÷ ${factor} = ${value.d}, which gives ${formatFraction(value)}.`,
    concept: 'Simplifying fractions',
    topic: 'Equivalent fractions',
  };
}

export function convertToMixedNumber(number: NumberLiteral): Problem | null {
  const { value, text } = number;
  if (parseFractionParts(text)?.whole !== 0n || value.lt(1) || isInteger(value)) return null;
  const [numerator, denominator] = getTerms(number);
  const mistakes = [
    value.add(1),
    value.add(1n, denominator),
    value.sub(1),
    value.sub(1n, denominator),
    value.add(2),
  ];
  return {
    stem: `What is ${text} as a mixed number?`,
    answer: formatMixedNumber(value),
    distractors: selectDistractors(value, mistakes, (option) =>
      option.gt(1) && !isInteger(option) ? formatMixedNumber(option) : null,
    ),
    explanation: `${numerator} ÷ ${denominator} = ${numerator / denominator} remainder ${numerator % denominator}. The remainder stays over ${denominator}, so ${text} = ${formatMixedNumber(value)}.`,
    ...MIXED_NUMBER_TAGS,
  };
}

export function convertToImproperFraction(number: NumberLiteral): Problem | null {
  const parts = parseFractionParts(number.text);
  if (!parts || parts.whole === 0n || parts.numerator >= parts.denominator) return null;
  const { whole, numerator, denominator } = parts;
  const total = whole * denominator + numerator;
  const mistakes = [
    whole + numerator,
    whole * numerator + denominator,
    total - numerator,
    total + denominator,
    total + 1n,
  ];
  const format = (option: Fraction): string => `${option.mul(denominator).n}/${denominator}`;
  return {
    stem: `What is ${number.text} as an improper fraction?`,
    answer: format(number.value),
    distractors: selectDistractors(
      number.value,
      mistakes.map((top) => new Fraction(top, denominator)),
      format,
    ),
    explanation: `Multiply the whole number by the denominator and add the numerator: ${whole} × ${denominator} + ${numerator} = ${total}. The denominator stays ${denominator}.`,
    ...MIXED_NUMBER_TAGS,
  };
}

/** Returns the value that a child gets by copying the terms of a fraction: 3/4 gives 0.34. */
function joinTerms(number: NumberLiteral): Fraction | null {
  const [numerator, denominator] = getTerms(number);
  if (number.notation !== 'fraction' || denominator >= 10n) return null;
  const joined = new Fraction(`0.${numerator}${denominator}`);
  // 0.38 is 3/8 rounded, which is not clearly wrong.
  return joined.sub(number.value).abs().gt('0.01') ? joined : null;
}

export function convertToDecimal(number: NumberLiteral): Problem | null {
  const { value, text, notation } = number;
  if ((notation !== 'fraction' && notation !== 'percentage') || !isShortDecimal(value)) return null;
  const division =
    notation === 'fraction' ? getTerms(number).join(' ÷ ') : `${text.replace('%', '')} ÷ 100`;
  const rule =
    notation === 'fraction'
      ? 'Divide the numerator by the denominator'
      : 'Per cent means out of 100';
  return {
    stem: `What is ${text} as a decimal?`,
    answer: formatValue(value),
    distractors: selectDistractors(
      value,
      [joinTerms(number), ...listMisplacedPoints(value)],
      formatDecimal,
    ),
    explanation: `${rule}: ${division} = ${formatValue(value)}.`,
    ...EQUIVALENCE_TAGS,
  };
}

export function convertToPercentage(number: NumberLiteral): Problem | null {
  const { value, text, notation } = number;
  if ((notation !== 'fraction' && notation !== 'decimal') || !isShortDecimal(value)) return null;
  const format = (option: Fraction): string | null => formatMeasure(option.mul(100), '%');
  const division =
    notation === 'fraction' ? `${getTerms(number).join(' ÷ ')} = ${formatValue(value)}, and ` : '';
  const complement = notation === 'fraction' ? value.neg().add(1) : null;
  return {
    stem: `What is ${text} as a percentage?`,
    answer: format(value) ?? '',
    distractors: selectDistractors(
      value,
      [joinTerms(number), complement, value.div(10), value.mul(10), value.div(100)],
      format,
    ),
    explanation: `Per cent means out of 100: ${division}${formatValue(value)} × 100 = ${formatValue(value.mul(100))}, so ${text} = ${format(value)}.`,
    ...EQUIVALENCE_TAGS,
  };
}

export function convertToFraction({ value, text, notation }: NumberLiteral): Problem | null {
  if (
    (notation !== 'decimal' && notation !== 'percentage') ||
    !isShortDecimal(value) ||
    isInteger(value)
  )
    return null;
  const denominator =
    10n ** BigInt(Math.max(countDecimalPlaces(value) ?? 0, notation === 'percentage' ? 2 : 0));
  const numerator = value.mul(denominator).n;
  const answer = formatFraction(value);
  const simplifying =
    value.d === denominator
      ? ', which cannot be simplified'
      : `. Dividing both numbers by ${denominator / value.d} gives ${answer}`;
  return {
    stem: `What is ${text} as a fraction in its simplest form?`,
    answer,
    distractors: selectDistractors(
      value,
      [new Fraction(1n, numerator), value.div(10), value.neg().add(1), ...listNeighbours(value)],
      formatProperValue,
    ),
    explanation: `${text} means ${numerator} out of ${denominator}, or ${numerator}/${denominator}${simplifying}.`,
    ...EQUIVALENCE_TAGS,
  };
}
