import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { readIntegers, removeAnswer } from './readTask';

const SYMBOLS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});
const MAX_VALUE = 3999;
const TASK = /(?:(?:in|to|into|as|using) )?roman numerals?/i;
const TAGS = { concept: 'Roman numerals', topic: 'Roman numerals' };

function splitIntoSymbols(value: number): [symbol: string, value: number][] {
  const symbol = SYMBOLS.find(([, size]) => size <= value);
  return symbol ? [symbol, ...splitIntoSymbols(value - symbol[1])] : [];
}

function formatNumeral(value: number): string {
  return splitIntoSymbols(value)
    .map(([symbol]) => symbol)
    .join('');
}

/** Returns null unless `text` is a numeral in its standard form. */
function parseNumeral(text: string): number | null {
  const symbols = text.match(/CM|CD|XC|XL|IX|IV|[MDCLXVI]/g) ?? [];
  const value = symbols.reduce(
    (sum, symbol) => sum + (SYMBOLS.find(([other]) => other === symbol)?.[1] ?? 0),
    0,
  );
  return value > 0 && value <= MAX_VALUE && formatNumeral(value) === text ? value : null;
}

function createProblem(value: number, asksForNumeral: boolean): Problem {
  const numeral = formatNumeral(value);
  const step = value < 20 ? 5 : 10;
  // Reading IV as VI, or XL as LX, is the usual mistake.
  const swapped =
    parseNumeral(numeral.replace(/(I)([VX])|(X)([LC])|(C)([DM])/, '$2$1$4$3$6$5')) ?? value + 1;
  const mistakes = [swapped, value - step, value + step, value - 1, value + 2].filter(
    (other) => other > 0 && other <= MAX_VALUE,
  );
  const format = asksForNumeral ? formatNumeral : String;
  const parts = splitIntoSymbols(value);
  return {
    stem: asksForNumeral
      ? `How is ${value} written in Roman numerals?`
      : `Which number is ${numeral} in Roman numerals?`,
    answer: format(value),
    distractors: selectTextDistractors(
      format(value),
      mistakes.map((other) => format(other)),
    ),
    explanation: `${numeral} is ${parts.map(([symbol]) => symbol).join(' + ')}, or ${parts.map(([, size]) => size).join(' + ')} = ${value}. A smaller letter before a larger one is subtracted from it.`,
    ...TAGS,
  };
}

export function solveRomanNumerals(item: SheetItem): Problem[] {
  const numeralValue = TASK.test(item.instruction + item.title)
    ? parseNumeral(removeAnswer(item.text))
    : null;
  if (numeralValue !== null)
    return item.text.length > 1 ? [createProblem(numeralValue, false)] : [];
  return readIntegers(item, TASK)
    .filter((value) => value > 1 && value <= MAX_VALUE)
    .map((value) => createProblem(value, true));
}
