import { partitionNumber } from '../arithmetic/wholeNumberMethods';
import { formatNumberWords, parseNumberWords } from '../reading/numberWords';
import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { readIntegers, removeAnswer } from './readTask';

const MIN_VALUE = 13;
const MAX_VALUE = 999_999_999;
const WORDS_TASK = /(?<!(?:notation|expressions?) )(?:in|into|to|as|using) (?:words|word form)/i;
const DIGITS_TASK =
  /(?:in|into|to|as|using) (?:an? )?(?:digits|figures|numerals?|numbers?|standard form)\b/i;
const EXPANDED_TASK = /(?:in|into|to|using) expanded (?:form|notation)|^partition/i;
const TAGS = { concept: 'Reading and writing numbers', topic: 'Place value' };

function formatDigits(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns integers with two digits of `value` swapped, or with a zero added or dropped. */
function listMisreadings(value: number): number[] {
  const digits = String(value);
  const swaps = [...digits.slice(1)].map(
    (digit, index) => digits.slice(0, index) + digit + digits[index] + digits.slice(index + 2),
  );
  const withZero = `${digits.slice(0, -1)}0${digits.slice(-1)}`;
  return [
    ...swaps.toReversed().slice(0, 2),
    digits.replace('0', ''),
    withZero,
    ...swaps,
    `${value + 10}`,
  ]
    .filter((text) => !text.startsWith('0'))
    .map(Number);
}

function formatExpansion(value: number): string {
  return partitionNumber(value).map(formatDigits).join(' + ');
}

function createProblem(stem: string, value: number, format: (value: number) => string): Problem[] {
  if (value < MIN_VALUE || value > MAX_VALUE) return [];
  const answer = format(value);
  const expansion = partitionNumber(value).length > 1 ? `${formatExpansion(value)}, or ` : '';
  return [
    {
      stem,
      answer,
      distractors: selectTextDistractors(answer, listMisreadings(value).map(format)),
      explanation: `Take the digits from the largest place value to the smallest: ${formatDigits(value)} is ${expansion}“${formatNumberWords(value)}”.`,
      ...TAGS,
    },
  ];
}

export function solveDigitsToWords(item: SheetItem): Problem[] {
  return readIntegers(item, WORDS_TASK).flatMap((value) =>
    createProblem(`How is ${formatDigits(value)} written in words?`, value, formatNumberWords),
  );
}

export function solveWordsToDigits({ text, instruction }: SheetItem): Problem[] {
  if (!DIGITS_TASK.test(text) && !DIGITS_TASK.test(instruction)) return [];
  const words = removeAnswer(text)
    .replace(DIGITS_TASK, '')
    .replace(/^write(?: the number)?/i, '');
  const value = /\d/.test(words) ? null : parseNumberWords(words);
  if (value === null) return [];
  return createProblem(
    `How is “${formatNumberWords(value)}” written in digits?`,
    value,
    formatDigits,
  );
}

export function solveExpandedForm(item: SheetItem): Problem[] {
  return readIntegers(item, EXPANDED_TASK)
    .filter((value) => partitionNumber(value).length > 1)
    .flatMap((value) =>
      createProblem(`What is ${formatDigits(value)} in expanded form?`, value, formatExpansion),
    );
}
