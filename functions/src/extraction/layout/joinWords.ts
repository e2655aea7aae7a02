import { isEnglishWord, toBareWord } from '../dictionary';
import { getCentreY, getOverlapX, getUnion } from '../geometry';
import { sortBy } from '../sequences';
import type { PositionedWord } from '../types';
import { isOperator } from './textPatterns';

const MIN_DROP_CAPITAL_SIZE = 1.7;
/** Gaps within a number, in font sizes. */
const MAX_DIGIT_GAP = 1.6;
const MAX_GROUP_GAP = 0.45;
const MAX_SIGN_GAP = 4;
const NUMBER = /^[£$€]?\d[\d,.]*$/;
const SIGNED_NUMBER = /^([-+−–×x]) ?([£$€]?\d[\d,.]*)$/;

type Replacements = Map<PositionedWord, PositionedWord | null>;

function applyReplacements(
  words: readonly PositionedWord[],
  replacements: Replacements,
): PositionedWord[] {
  return words.flatMap((word) => (replacements.has(word) ? (replacements.get(word) ?? []) : word));
}

function findWordAfterCapital(
  capital: PositionedWord,
  words: readonly PositionedWord[],
): PositionedWord | undefined {
  const neighbours = words.filter(
    (word) =>
      capital.fontSize >= MIN_DROP_CAPITAL_SIZE * word.fontSize &&
      word.left > capital.left &&
      word.left - capital.right < 1.2 * word.fontSize &&
      getCentreY(word) > capital.baseline - 0.75 * capital.fontSize &&
      word.baseline < capital.baseline + 0.3 * word.fontSize,
  );
  const [first] = sortBy(neighbours, (word) => word.baseline + word.left);
  return first && /^(\p{Ll}|\p{Lu}+\P{Ll}*$)/u.test(first.text) ? first : undefined;
}

/** Joins each drop capital to the rest of its word on the first line beside it. */
export function joinDropCapitals(words: readonly PositionedWord[]): PositionedWord[] {
  const replacements: Replacements = new Map();
  for (const capital of words.filter((word) => /^["'‘“]?\p{Lu}$/u.test(word.text))) {
    const rest = findWordAfterCapital(capital, words);
    if (!rest || replacements.has(rest) || replacements.has(capital)) continue;
    const isOwnWord =
      /[AI]$/.test(capital.text) &&
      !isEnglishWord(toBareWord(capital.text + rest.text)) &&
      toBareWord(rest.text).length > 2 &&
      isEnglishWord(toBareWord(rest.text));
    replacements.set(capital, null);
    replacements.set(rest, {
      ...rest,
      left: capital.left,
      text: capital.text + (isOwnWord ? ' ' : '') + rest.text,
    });
  }
  return applyReplacements(words, replacements);
}

function findLeftNeighbour(
  word: PositionedWord,
  words: readonly PositionedWord[],
  maxGap: number,
): PositionedWord | undefined {
  const neighbours = words.filter(
    (other) =>
      other.left < word.left &&
      word.left - other.right < maxGap * word.fontSize &&
      Math.abs(other.baseline - word.baseline) < 0.3 * word.fontSize,
  );
  return sortBy(neighbours, (other) => -other.right)[0];
}

function findNumberAbove(
  word: PositionedWord,
  numbers: readonly PositionedWord[],
): PositionedWord | undefined {
  return numbers.find((other) => {
    const rise = (word.baseline - other.baseline) / word.fontSize;
    return (
      rise > 0.8 &&
      rise < 1.9 &&
      getOverlapX(other, word) > 0 &&
      Math.abs(other.right - word.right) < 0.35 * word.fontSize
    );
  });
}

/**
 * Returns the number that starts with `first` and continues to its right in evenly spaced digits
 * ("6 6 2", one to a grid square) or in groups of three ("2 568").
 */
function findSpacedNumber(
  first: PositionedWord,
  groups: readonly PositionedWord[],
): PositionedWord[] {
  const next = groups.find(
    (other) =>
      other.left > first.left &&
      other.left - first.right <
        (other.text.length === 1 ? MAX_DIGIT_GAP : MAX_GROUP_GAP) * first.fontSize &&
      Math.abs(other.baseline - first.baseline) < 0.3 * first.fontSize &&
      (other.text.length === 3 || other.text.length + first.text.length === 2),
  );
  return next ? [first, ...findSpacedNumber(next, groups)] : [first];
}

/** Maps each number of `words`, joined if it is printed in pieces, to those pieces. */
function findNumbers(words: readonly PositionedWord[]): Map<PositionedWord, PositionedWord[]> {
  const numbers = sortBy(
    words.filter((word) => NUMBER.test(word.text) || SIGNED_NUMBER.test(word.text)),
    (word) => word.left,
  );
  const groups = numbers.filter((word) => /^\d{1,3}$/.test(word.text));
  const usedWords = new Set<PositionedWord>();
  const piecesByNumber = new Map<PositionedWord, PositionedWord[]>();
  for (const first of numbers) {
    if (usedWords.has(first)) continue;
    const pieces = groups.includes(first) ? findSpacedNumber(first, groups) : [first];
    for (const piece of pieces) usedWords.add(piece);
    const text = pieces.map((piece) => piece.text).join('');
    piecesByNumber.set({ ...first, ...getUnion(pieces), text }, pieces);
  }
  return piecesByNumber;
}

/** Rewrites each column sum, a number right-aligned above "+ 123", as one word such as "345 + 123". */
export function joinColumnSums(words: readonly PositionedWord[]): PositionedWord[] {
  const operators = words.filter((word) => isOperator(word.text));
  if (operators.length === 0 && !words.some((word) => SIGNED_NUMBER.test(word.text)))
    return [...words];
  const piecesByNumber = findNumbers(words);
  const numbers = [...piecesByNumber.keys()].filter((word) => NUMBER.test(word.text));
  const getPieces = (word: PositionedWord): PositionedWord[] => piecesByNumber.get(word) ?? [word];
  const replacements: Replacements = new Map();
  const isReplaced = (word: PositionedWord): boolean =>
    getPieces(word).some((piece) => replacements.has(piece));

  for (const lower of piecesByNumber.keys()) {
    const sign = NUMBER.test(lower.text)
      ? findLeftNeighbour(lower, operators, MAX_SIGN_GAP)
      : lower;
    const [, operator, operand] =
      SIGNED_NUMBER.exec(sign === lower ? lower.text : `${sign?.text}${lower.text}`) ?? [];
    if (
      !sign ||
      !operator ||
      (sign !== lower && findLeftNeighbour(lower, words, MAX_SIGN_GAP) !== sign)
    )
      continue;
    const upper = findNumberAbove(lower, numbers);
    // A minus sign that touches its number is a negative number, and a sum on one line has a left operand.
    if (!upper || (sign === lower && /[-−–]/.test(operator)) || findLeftNeighbour(sign, words, 0.8))
      continue;
    if (findLeftNeighbour(upper, operators, 3) || [upper, sign, lower].some(isReplaced)) continue;

    const operands = [upper];
    for (
      let above = findNumberAbove(upper, numbers);
      above && !isReplaced(above) && operator === '+';
      above = findNumberAbove(above, numbers)
    ) {
      operands.unshift(above);
    }
    const [top = upper] = operands.flatMap(getPieces);
    const text = [...operands.map((word) => word.text), operand].join(` ${operator} `);
    for (const word of [...operands, sign, lower].flatMap(getPieces)) replacements.set(word, null);
    replacements.set(top, { ...top, ...getUnion([...operands, lower]), text });
  }
  return applyReplacements(words, replacements);
}
