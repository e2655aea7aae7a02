import { formatDecimal, formatList, formatValue, getPowerOfTen } from '../formatNumber';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import { arePlainNumbers, readTask } from './readTask';

const COLUMN_NAMES = [
  'thousandths',
  'hundredths',
  'tenths',
  'ones',
  'tens',
  'hundreds',
  'thousands',
  'ten thousands',
  'hundred thousands',
  'millions',
];
const ONES_INDEX = COLUMN_NAMES.indexOf('ones');
const DIGIT_TASK =
  /(?:value of (?:the )?(?:digit )?|what (?:is|does) the (?:digit )?)(?<digit>[1-9])(?: digit| worth| represent| stand for)? in\b/i;
const COLUMN_TASK = new RegExp(
  `(?:what|which) digit is in the (?<column>${COLUMN_NAMES.join('|')}) (?:place|column)(?: in| of)?`,
  'i',
);
const TAGS = { concept: 'Place value', topic: 'Place value' };

function findDigitValue({ text, notation }: NumberLiteral, digit: string): Problem | null {
  const [whole = '', decimals = ''] = text.replace(/[^\d.]/g, '').split('.');
  const digits = whole + decimals;
  const exponent = whole.length - digits.indexOf(digit) - 1;
  const columnName = COLUMN_NAMES[ONES_INDEX + exponent];
  const isUnique = digits.split(digit).length === 2 && digits.length > 1;
  if (!isUnique || !columnName || !/^\d/.test(text) || !['integer', 'decimal'].includes(notation))
    return null;
  const value = getPowerOfTen(exponent).mul(digit);
  const mistakes = [-1, 1, -2, 2, 3]
    .filter((shift) => decimals !== '' || exponent + shift >= 0)
    .map((shift) => value.mul(getPowerOfTen(shift)));
  return {
    stem: `What is the value of the digit ${digit} in ${text}?`,
    answer: formatValue(value),
    distractors: selectDistractors(value, mistakes, formatDecimal),
    explanation: `In ${text} the ${digit} is in the ${columnName} column, so it is worth ${digit} × ${formatValue(getPowerOfTen(exponent))} = ${formatValue(value)}.`,
    ...TAGS,
  };
}

export function solveDigitValue(item: SheetItem): Problem[] {
  const task = readTask(item, DIGIT_TASK);
  const digit = task?.match.groups?.digit ?? '';
  return task?.numbers.flatMap((number) => findDigitValue(number, digit) ?? []) ?? [];
}

function findDigitInColumn({ text }: NumberLiteral, columnName: string): Problem[] {
  const [whole = '', decimals = ''] = text.replace(/[^\d.]/g, '').split('.');
  const digits = [...(whole + decimals)];
  const getColumnName = (index: number): string | undefined =>
    COLUMN_NAMES[ONES_INDEX + whole.length - index - 1];
  const answer = digits.find((_, index) => getColumnName(index) === columnName);
  if (!answer || !digits.every((_, index) => getColumnName(index))) return [];
  const columns = digits.map((digit, index) => `${digit} in the ${getColumnName(index)}`);
  return [
    {
      stem: `Which digit is in the ${columnName} column of ${text}?`,
      answer,
      distractors: selectTextDistractors(answer, digits),
      explanation: `From the left, ${text} has ${formatList(columns)}.`,
      ...TAGS,
    },
  ];
}

export function solveDigitInColumn(item: SheetItem): Problem[] {
  const task = readTask(item, COLUMN_TASK);
  const columnName = task?.match.groups?.column?.toLowerCase() ?? '';
  return task && arePlainNumbers(task.numbers)
    ? task.numbers.flatMap((number) => findDigitInColumn(number, columnName))
    : [];
}
