import { formatInteger, formatList, formatValue, isInteger } from '../formatNumber';
import { selectDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { arePlainNumbers, readTask } from './readTask';

const MAX_FACTOR_OPERAND = 1000;
const COMMON_FACTOR_TASK =
  /(?<factor>(?:highest|greatest) common (?:factor|divisor)s?|\b(?:HCF|GCF)\b)|(?:lowest|least) common multiples?|\bLCM\b/i;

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
      stem: `What is the ${name} of ${formatList(values.map(formatValue))}?`,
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
      stem: `What is the lowest common denominator of ${formatList(numbers.map(({ text }) => text))}?`,
      concept: 'Common denominators',
      topic: 'Equivalent fractions',
    }),
  );
}
