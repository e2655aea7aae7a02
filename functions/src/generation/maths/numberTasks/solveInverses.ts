import type Fraction from 'fraction.js';

import { getTerms } from '../arithmetic/fractionMethods';
import { formatFraction, formatValue } from '../formatNumber';
import { parseNumberList } from '../reading/numberLiteral';
import { selectDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import { readTask, removeAnswer } from './readTask';

const RECIPROCAL_TASK = /\b(?:reciprocal|multiplicative inverse)s?\b/i;
const OPPOSITE_TASK = /\badditive inverses?\b|^(?:find|write|what is) the opposites?\b/i;
const ABSOLUTE_VALUE_TASK = /\babsolute values?\b/i;
const SIGN_TAGS = { concept: 'Opposites and absolute value', topic: 'Negative numbers' };

function findReciprocal(number: NumberLiteral): Problem[] {
  const { value, text } = number;
  const result = value.inverse();
  const answer = formatFraction(result);
  const fraction = getTerms(number).join('/').replace('-', '−');
  const rewriting =
    fraction === text ? 'Turn the fraction' : `Write ${text} as ${fraction} and turn it`;
  return [
    {
      stem: `What is the reciprocal of ${text}?`,
      answer,
      distractors: selectDistractors(
        result,
        [value.neg(), result.neg(), value],
        formatFraction,
        true,
      ),
      explanation: `A number times its reciprocal is 1. ${rewriting} upside down, keeping its sign, to get ${answer}.`,
      concept: 'Reciprocals',
      topic: 'Calculating with fractions',
    },
  ];
}

function createSignProblem(
  { value, notation }: NumberLiteral,
  stem: string,
  result: Fraction,
  rule: string,
): Problem[] {
  const format = notation === 'fraction' ? formatFraction : formatValue;
  const mistakes = [result.neg(), value.inverse(), value.sub(value)];
  return [
    {
      stem,
      answer: format(result),
      distractors: selectDistractors(
        result,
        mistakes,
        (option) => (option.abs().equals(value.abs()) ? format : formatFraction)(option),
        true,
      ),
      explanation: `${rule}, so the answer is ${format(result)}.`,
      ...SIGN_TAGS,
    },
  ];
}

function findOpposite(number: NumberLiteral): Problem[] {
  const rule = 'The opposite is the same distance from 0, on the other side of the number line';
  return createSignProblem(
    number,
    `What is the opposite of ${number.text}?`,
    number.value.neg(),
    rule,
  );
}

function findAbsoluteValue(number: NumberLiteral): Problem[] {
  const rule = 'The absolute value is the distance from 0, which is never negative';
  return createSignProblem(
    number,
    `What is the absolute value of ${number.text}?`,
    number.value.abs(),
    rule,
  );
}

/** Finds reciprocals, opposites and absolute values. */
export function solveInverses(item: SheetItem): Problem[] {
  const readNumbers = (pattern: RegExp): NumberLiteral[] => readTask(item, pattern)?.numbers ?? [];
  const barred = parseNumberList(/^\| ?([^|]+?) ?\|$/.exec(removeAnswer(item.text))?.[1] ?? '');
  const tasks = [
    [readNumbers(RECIPROCAL_TASK), findReciprocal],
    [readNumbers(OPPOSITE_TASK), findOpposite],
    [[...barred, ...readNumbers(ABSOLUTE_VALUE_TASK)], findAbsoluteValue],
  ] as const;
  return tasks.flatMap(([numbers, solve]) =>
    numbers
      .filter(
        ({ value, unit, notation }) =>
          !unit && notation !== 'percentage' && !value.equals(0) && !value.abs().equals(1),
      )
      .flatMap(solve),
  );
}
