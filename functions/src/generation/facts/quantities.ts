import { parseNumber } from '../language/numbers';
import { findNounPhraseEnd } from '../language/phrases';
import { createWordSet, findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import type { Statement } from './types';

/** A number in a statement's subject or complement, with the unit or noun that it counts. */
export interface Quantity extends Statement {
  part: 'subject' | 'complement';
  /** The index of the first word, which may be a qualifier such as "about". */
  start: number;
  /** The index after the unit, or after the number when it counts a noun. */
  end: number;
  /** The number and its unit. */
  words: Token[];
  number: string;
  value: number;
  /** Empty for a count of things. */
  unit: string;
  isApproximate: boolean;
}

const UNITS = createWordSet(`mm cm m km millimetre centimetre metre kilometre millimeter centimeter
  meter kilometer mile foot inch yard g kg gram kilogram tonne ton pound ounce ml litre liter gallon
  second minute hour day week month year century degree percent acre hectare mph km/h m/s volt watt
  hertz hz joule newton calorie time`);
const UNIT_SUFFIX = /^(celsius|fahrenheit|c|f|(per|an?) (second|minute|hour|day|year))\b/;
const QUALIFIER =
  /(?:^| )(about|around|approximately|roughly|nearly|almost|(?:just )?over|more than|up to|at least|an average of|as (?:many|much) as|some)$/;

function findUnitEnd(tokens: readonly Token[], start: number): number {
  if (isWord(tokens[start], 'per') && isWord(tokens[start + 1], 'cent')) return start + 2;
  const unitIndex = isWord(tokens[start], 'square', 'cubic', 'light', 'earth') ? start + 1 : start;
  if (!UNITS.has(tokens[unitIndex]?.lemma ?? '')) return start;
  const suffix = UNIT_SUFFIX.exec(
    joinTokens(tokens.slice(unitIndex + 1, unitIndex + 3)).toLowerCase(),
  );
  return unitIndex + 1 + (suffix?.[0].split(' ').length ?? 0);
}

function readQuantity(statement: Statement, part: Quantity['part'], index: number): Quantity[] {
  const tokens = statement.clause[part];
  const numberEnd = findTokenIndex(tokens, ({ tag }) => tag !== 'number', index);
  const [, number = '', symbol = ''] =
    /^(.*?)(%|°[CF]?|(?<=\d)\p{L}+)?$/u.exec(joinTokens(tokens.slice(index, numberEnd))) ?? [];
  const value = parseNumber(number);
  const end = findUnitEnd(tokens, numberEnd);
  const unit = symbol + (end > numberEnd ? ` ${joinTokens(tokens.slice(numberEnd, end))}` : '');
  const counted = tokens[findNounPhraseEnd(tokens, numberEnd) - 1];
  const isCount = findNounPhraseEnd(tokens, numberEnd) > numberEnd && counted?.isPlural === true;
  const qualifier = QUALIFIER.exec(joinTokens(tokens.slice(0, index)))?.[1] ?? '';
  const start = index - (qualifier ? qualifier.split(' ').length : 0);
  const isPartOfRange =
    (isWord(tokens[end], 'to', 'and', 'or') && tokens[end + 1]?.tag === 'number') ||
    (isWord(tokens[index - 1], 'to', 'and', 'or', 'between') &&
      tokens[index - 2]?.tag === 'number');
  const isModified =
    ['determiner', 'proper', 'adjective', 'noun', 'possessive'].includes(
      tokens[start - 1]?.tag ?? '',
    ) || isWord(tokens[start - 1], 'than', 'under', 'below', 'above');
  const isUnitValid = symbol
    ? /^[%°]/.test(symbol) || UNITS.has(symbol.toLowerCase())
    : unit !== '' || isCount;
  if (value === null || !isUnitValid || isPartOfRange || isModified) return [];
  const words = tokens.slice(index, end);
  return [
    { ...statement, part, start, end, words, number, value, unit, isApproximate: qualifier !== '' },
  ];
}

/** Returns the measurements and counts that `statements` give. */
export function findQuantities(statements: readonly Statement[]): Quantity[] {
  return statements.flatMap((statement) =>
    (['subject', 'complement'] as const).flatMap((part) =>
      statement.clause[part].flatMap(({ tag, lower }, index, tokens) => {
        const startsNumber = tag === 'number' && tokens[index - 1]?.tag !== 'number';
        const isAloneOne = lower === 'one' && tokens[index + 1]?.tag !== 'number';
        return startsNumber && !isAloneOne ? readQuantity(statement, part, index) : [];
      }),
    ),
  );
}
