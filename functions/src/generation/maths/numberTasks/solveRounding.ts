import type Fraction from 'fraction.js';

import {
  formatCount,
  formatDecimal,
  formatMeasure,
  formatValue,
  getLeadingExponent,
  getPowerOfTen,
} from '../formatNumber';
import { selectDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import { readTask } from './readTask';

const PLACE_EXPONENTS: Record<string, number> = {
  'hundred thousand': 5,
  'ten thousand': 4,
  thousandth: -3,
  hundredth: -2,
  tenth: -1,
  million: 6,
  thousand: 3,
  hundred: 2,
  ten: 1,
  'whole number': 0,
  whole: 0,
  integer: 0,
  pound: 0,
};
const COUNT_WORDS = ['one', 'two', 'three', 'four'];
const PATTERN = new RegExp(
  String.raw`(?:to )?(?:the )?nearest (?:(?<name>${Object.keys(PLACE_EXPONENTS).join('|')})s?\b|(?<power>1(?:,?0){1,6})(?!,?\d))` +
    String.raw`|(?:to )?(?<![\d.])(?<count>[1-4]|${COUNT_WORDS.join('|')}) ?(?:(?<decimal>decimal places?|d\.?p\b\.?)|significant figures?|sig\.? ?figs?|s\.?f\b\.?)`,
  'i',
);

interface Precision {
  exponent: number;
  name: string;
  concept: string;
}

function getPrecision(match: RegExpExecArray, value: Fraction): Precision {
  const { name, power, count = '', decimal } = match.groups ?? {};
  if (name ?? power) {
    const exponent =
      PLACE_EXPONENTS[name?.toLowerCase() ?? ''] ?? (power ?? '').replaceAll(',', '').length - 1;
    const placeName =
      exponent > 0
        ? formatValue(getPowerOfTen(exponent))
        : name?.toLowerCase().replace(/whole$/, 'whole number');
    return {
      exponent,
      name: `the nearest ${placeName}`,
      concept: exponent > 0 ? 'Rounding whole numbers' : 'Rounding decimals',
    };
  }
  const digitCount = Number(count) || COUNT_WORDS.indexOf(count.toLowerCase()) + 1;
  if (decimal) {
    return {
      exponent: -digitCount,
      name: formatCount(digitCount, 'decimal place'),
      concept: 'Rounding decimals',
    };
  }
  const exponent = getLeadingExponent(value) - digitCount + 1;
  return {
    exponent,
    name: formatCount(digitCount, 'significant figure'),
    concept: 'Significant figures',
  };
}

function roundTo(value: Fraction, exponent: number): Fraction {
  const unit = getPowerOfTen(exponent);
  return value.div(unit).add(1, 2).floor().mul(unit);
}

function roundNumber(
  { value, text, unit, notation }: NumberLiteral,
  match: RegExpExecArray,
): Problem | null {
  if (value.lte(0) || notation === 'fraction' || notation === 'percentage') return null;
  const { exponent, name, concept } = getPrecision(match, value);
  const step = getPowerOfTen(exponent);
  const result = roundTo(value, exponent);
  // "0.96 to 1 significant figure" gains a digit, so its trailing zeros are a matter of convention.
  const gainsDigit =
    concept === 'Significant figures' &&
    exponent < 0 &&
    getLeadingExponent(result) > getLeadingExponent(value);
  if (result.equals(value) || result.equals(0) || gainsDigit || (exponent > 0 && value.lt(step)))
    return null;

  const format = (option: Fraction): string | null =>
    unit ? formatMeasure(option, unit) : formatDecimal(option, Math.max(0, -exponent));
  const lower = value.div(step).floor().mul(step);
  const upper = lower.add(step);
  const [finer, coarser] = [roundTo(value, exponent - 1), roundTo(value, exponent + 1)];
  const mistakes = [
    lower,
    upper,
    finer.equals(value) ? null : finer,
    coarser,
    upper.add(step),
    lower.sub(step),
  ];
  const nextDigit = value.div(getPowerOfTen(exponent - 1)).floor().n % 10n;
  const rule = nextDigit >= 5n ? '5 or more, so round up' : 'less than 5, so round down';
  const answer = format(result);
  if (answer === null) return null;
  return {
    stem: `What is ${text} rounded to ${name}?`,
    answer,
    distractors: selectDistractors(
      result,
      mistakes.filter((mistake) => mistake?.gt(0)),
      format,
    ),
    explanation: `${text} is between ${format(lower)} and ${format(upper)}. The deciding digit is ${nextDigit}, which is ${rule} to ${answer}.`,
    concept,
    topic: 'Rounding',
  };
}

export function solveRounding(item: SheetItem): Problem[] {
  const task = readTask(item, PATTERN);
  return task?.numbers.flatMap((number) => roundNumber(number, task.match) ?? []) ?? [];
}
