import Fraction from 'fraction.js';

import {
  formatDecimal,
  formatInteger,
  formatValue,
  hasAtMostPlaces,
  isInteger,
} from '../formatNumber';
import { selectDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { arePlainNumbers, readTask } from './readTask';

const AVERAGES = ['mean', 'median', 'mode', 'range'] as const;
const AVERAGE_TASKS = AVERAGES.map((name) => ({
  name,
  pattern: new RegExp(
    `\\b(?:find|identify|calculate|work out|what is) the (?:\\w+,? (?:and )?){0,3}${name}\\b`,
    'i',
  ),
}));

function joinValues(values: readonly Fraction[]): string {
  return values.map(formatValue).join(', ');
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
  return AVERAGE_TASKS.flatMap(({ name, pattern }) => {
    const numbers = readTask(item, pattern)?.numbers ?? [];
    if (numbers.length < 3 || !arePlainNumbers(numbers)) return [];
    const values = numbers.map(({ value }) => value);
    const averages = computeAverages(values);
    const [result, working] = averages[name] ?? [];
    if (!result || !hasAtMostPlaces(result, 2)) return [];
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
