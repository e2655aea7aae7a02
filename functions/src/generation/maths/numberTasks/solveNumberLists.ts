import Fraction from 'fraction.js';

import {
  countDecimalPlaces,
  formatDecimal,
  formatInteger,
  formatValue,
  isInteger,
} from '../formatNumber';
import { parseNumberList } from '../reading/numberLiteral';
import { selectDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import { readTask } from './readTask';

const MAX_LIST_LENGTH = 12;
const MAX_FACTOR_OPERAND = 1000;
const COMMON_FACTOR_TASK =
  /(?<factor>(?:highest|greatest) common (?:factor|divisor)s?|\b(?:HCF|GCF)\b)|(?:lowest|least) common multiples?|\bLCM\b/i;
const AVERAGES = ['mean', 'median', 'mode', 'range'] as const;

function arePlainNumbers(numbers: readonly NumberLiteral[]): boolean {
  const arePlain = numbers.every(
    ({ notation, unit }) => !unit && (notation === 'integer' || notation === 'decimal'),
  );
  return arePlain && numbers.length <= MAX_LIST_LENGTH;
}

function joinValues(values: readonly Fraction[]): string {
  return values.map(formatValue).join(', ');
}

export function solveCommonFactors(item: SheetItem): Problem[] {
  const task = readTask(item, COMMON_FACTOR_TASK);
  const values = task?.numbers.map(({ value }) => value) ?? [];
  const [first, second] = values;
  if (!task || !first || !second || values.length > 3 || !arePlainNumbers(task.numbers)) return [];
  if (!values.every((value) => isInteger(value) && value.gt(1) && value.lte(MAX_FACTOR_OPERAND)))
    return [];

  const factor = values.reduce((a, b) => a.gcd(b));
  const multiple = values.reduce((a, b) => a.lcm(b));
  const isFactor = task.match.groups?.factor !== undefined;
  const result = isFactor ? factor : multiple;
  const name = isFactor ? 'highest common factor' : 'lowest common multiple';
  const checks = values.map((value) => {
    const [larger, smaller] = isFactor ? [value, factor] : [multiple, value];
    return `${formatValue(larger)} = ${formatValue(smaller)} × ${formatValue(larger.div(smaller))}`;
  });
  const mistakes = isFactor
    ? [factor.div(2), factor.div(3), multiple, first, factor.mul(2)]
    : [first.mul(second), factor, multiple.mul(2), first.add(second)];
  return [
    {
      stem: `What is the ${name} of ${joinValues(values).replace(/, (?!.*, )/, ' and ')}?`,
      answer: formatValue(result),
      distractors: selectDistractors(result, mistakes, formatInteger),
      explanation: `${checks.join(' and ')}. No ${isFactor ? 'larger number divides into' : 'smaller number is a multiple of'} each of them, so the ${name} is ${formatValue(result)}.`,
      concept: 'Factors and multiples',
      topic: 'Factors and multiples',
    },
  ];
}

export function solveCommonDenominator(item: SheetItem): Problem[] {
  const numbers = readTask(item, /(?:lowest|least) common denominators?/i)?.numbers ?? [];
  if (numbers.length < 2 || numbers.some(({ notation }) => notation !== 'fraction')) return [];
  const denominators = numbers.map(({ value }) => value.d).join(', ');
  const isReduced = numbers.every(({ text, value }) => text.endsWith(`/${value.d}`));
  return (isReduced ? solveCommonFactors({ ...item, text: `LCM of ${denominators}` }) : []).map(
    (problem) => ({
      ...problem,
      stem: `What is the lowest common denominator of ${numbers
        .map(({ text }) => text)
        .join(', ')
        .replace(/, (?!.*, )/, ' and ')}?`,
      concept: 'Common denominators',
      topic: 'Equivalent fractions',
    }),
  );
}

/** Returns each average with its working. The mode is null unless one value is the most frequent. */
function computeAverages(
  values: readonly Fraction[],
): Record<(typeof AVERAGES)[number], [Fraction, string] | null> {
  const sorted = values.toSorted((a, b) => a.compare(b));
  const getSorted = (index: number): Fraction => sorted.at(index) ?? new Fraction(0);
  const total = values.reduce((a, b) => a.add(b));
  const median = getSorted(Math.floor((values.length - 1) / 2))
    .add(getSorted(Math.floor(values.length / 2)))
    .div(2);
  const counts = values.map((value) => values.filter((other) => other.equals(value)).length);
  const maxCount = Math.max(...counts);
  const mode = values[counts.indexOf(maxCount)];
  const hasOneMode =
    mode && maxCount > 1 && counts.filter((count) => count === maxCount).length === maxCount;
  const middle =
    values.length % 2 === 1 ? 'the middle number' : 'halfway between the two middle numbers';
  return {
    mean: [
      total.div(values.length),
      `Add the numbers and divide by how many there are: ${formatValue(total)} ÷ ${values.length}.`,
    ],
    median: [median, `In order, the numbers are ${joinValues(sorted)}. The median is ${middle}.`],
    mode: hasOneMode
      ? [mode, `The mode is the number that appears most often: ${maxCount} times here.`]
      : null,
    range: [
      getSorted(-1).sub(getSorted(0)),
      `Subtract the smallest number, ${formatValue(getSorted(0))}, from the largest, ${formatValue(getSorted(-1))}.`,
    ],
  };
}

export function solveAverages(item: SheetItem): Problem[] {
  return AVERAGES.flatMap((name) => {
    const pattern = new RegExp(
      `^(?:find|calculate|work out|what is) the (?:\\w+,? (?:and )?){0,3}${name}\\b`,
      'i',
    );
    const numbers = readTask(item, pattern)?.numbers ?? [];
    if (numbers.length < 3 || !arePlainNumbers(numbers)) return [];
    const values = numbers.map(({ value }) => value);
    const averages = computeAverages(values);
    const [result, working] = averages[name] ?? [];
    if (!result || (countDecimalPlaces(result) ?? Infinity) > 2) return [];
    const mistakes = Object.values(averages).map((average) => average?.[0] ?? null);
    return {
      stem: `What is the ${name} of ${joinValues(values)}?`,
      answer: formatValue(result),
      distractors: selectDistractors(
        result,
        mistakes,
        isInteger(result) ? formatInteger : formatDecimal,
      ),
      explanation: `${working} So the ${name} is ${formatValue(result)}.`,
      concept: 'Averages and range',
      topic: 'Averages and range',
    };
  });
}

/** Finds the first missing term of a sequence with a constant difference and three known terms. */
export function solveSequence({ text, instruction }: SheetItem): Problem[] {
  const isContinued = /\b(?:next|continue)\b/i.test(instruction) && !text.includes('□');
  const cells = (isContinued ? `${text}, □` : text).split(/,? /);
  const terms = cells.map((cell) => parseNumberList(cell)[0]);
  const known = terms.flatMap((term, index) => (term ? [{ ...term, index }] : []));
  const [first, second] = known;
  const blankIndex = cells.indexOf('□');
  const isSequence = cells.every((cell, index) => terms[index] ?? /^□\.?$/.test(cell));
  if (
    !isSequence ||
    !first ||
    !second ||
    known.length < 3 ||
    blankIndex < 0 ||
    !arePlainNumbers(known)
  )
    return [];

  const step = second.value.sub(first.value).div(second.index - first.index);
  const getTerm = (index: number): Fraction => first.value.add(step.mul(index - first.index));
  const isConstant = known.every(({ value, index }) => value.equals(getTerm(index)));
  if (!isConstant || step.equals(0) || countDecimalPlaces(step) === null) return [];
  const result = getTerm(blankIndex);
  const startIndex = Math.max(0, blankIndex - 4);
  const shown = Array.from({ length: Math.max(blankIndex + 1, 4) - startIndex }, (_, offset) =>
    startIndex + offset === blankIndex ? '□' : formatValue(getTerm(startIndex + offset)),
  ).join(', ');
  return [
    {
      stem: `What is the missing number in the sequence ${shown}?`,
      answer: formatValue(result),
      distractors: selectDistractors(
        result,
        [result.add(step.div(2).round(countDecimalPlaces(step) ?? 0))],
        formatDecimal,
      ),
      explanation: `The numbers go ${step.gt(0) ? 'up' : 'down'} by ${formatValue(step.abs())} each time: ${shown.replace('□', formatValue(result))}.`,
      concept: 'Number sequences',
      topic: 'Number sequences',
    },
  ];
}
