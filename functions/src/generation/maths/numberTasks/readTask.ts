import { parseNumberList, parseNumberLiteral, SIGNED_NUMBER } from '../reading/numberLiteral';
import type { NumberLiteral, SheetItem } from '../types';

const MAX_LIST_LENGTH = 12;
const WRITTEN_ANSWER = / ?(?:[=≈→⇒]|\bis\b).*$| □$/;
/** "0.5 1/4" is one number to some books and two to others. */
const DECIMAL_WITH_FRACTION = /\d\.\d+ \d+\/\d/;
const LONE_NUMBER = new RegExp(
  `^\\D*? (?<!(?:question|activity|task|page|year|part) )(${SIGNED_NUMBER})(?: [a-z ]*)?[.?]?$`,
  'i',
);

export interface Task {
  match: RegExpExecArray;
  /** The numbers that the task applies to. */
  numbers: NumberLiteral[];
}

function readNumbers(text: string): NumberLiteral[] {
  if (DECIMAL_WITH_FRACTION.test(text)) return [];
  const numbers = parseNumberList(text.replace(/^\D*?(?=−?[£$€]?\d)/, ''));
  const [, loneNumber] = LONE_NUMBER.exec(` ${text}`) ?? [];
  return numbers.length === 0 && loneNumber ? [parseNumberLiteral(loneNumber)] : numbers;
}

/** Returns `text` without the answer or the answer line that follows the problem. */
export function removeAnswer(text: string): string {
  return text.replace(WRITTEN_ANSWER, '');
}

/**
 * Returns the task when `pattern` matches the item ("Round 47 to the nearest 10"), or when the item
 * is only numbers and `pattern` matches its instruction.
 */
export function readTask({ text, instruction, isListed }: SheetItem, pattern: RegExp): Task | null {
  const ownMatch = pattern.exec(text);
  if (ownMatch) {
    const before = text.slice(0, ownMatch.index).replace(/[ (]+$/, '');
    const after = text
      .slice(ownMatch.index + ownMatch[0].length)
      .replace(/(?<=\d)(?: ?=| is| □).*$/, '');
    return { match: ownMatch, numbers: readNumbers(/\d/.test(before) ? before : after) };
  }
  const match = pattern.exec(instruction);
  const numbers = match ? parseNumberList(removeAnswer(text)) : [];
  const mayBeLabel = !isListed && /^\d{1,2}$/.test(text);
  return match && !mayBeLabel ? { match, numbers } : null;
}

/** Returns the positive integers without a unit that the task matching `pattern` applies to. */
export function readIntegers(item: SheetItem, pattern: RegExp): number[] {
  return (readTask(item, pattern)?.numbers ?? [])
    .filter(({ notation, unit, value }) => notation === 'integer' && !unit && value.gt(0))
    .map(({ value }) => value.valueOf());
}

export function arePlainNumbers(numbers: readonly NumberLiteral[]): boolean {
  const arePlain = numbers.every(
    ({ notation, unit }) => !unit && (notation === 'integer' || notation === 'decimal'),
  );
  return arePlain && numbers.length <= MAX_LIST_LENGTH;
}
