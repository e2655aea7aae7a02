import { isEnglishWord, toBareWord } from '../dictionary';
import { getCentreY, getOverlapX, getUnion } from '../geometry';
import { sortBy } from '../sequences';
import type { PositionedWord } from '../types';
import { isOperator } from './textPatterns';

const MIN_DROP_CAPITAL_SIZE = 1.7;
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

/** Rewrites each column sum, a number right-aligned above "+ 123", as one word such as "345 + 123". */
export function joinColumnSums(words: readonly PositionedWord[]): PositionedWord[] {
  const numbers = words.filter((word) => NUMBER.test(word.text));
  const operators = words.filter((word) => isOperator(word.text));
  const replacements: Replacements = new Map();

  for (const lower of words.filter(
    (word) => NUMBER.test(word.text) || SIGNED_NUMBER.test(word.text),
  )) {
    const sign = NUMBER.test(lower.text) ? findLeftNeighbour(lower, operators, 3) : lower;
    const [, operator, operand] =
      SIGNED_NUMBER.exec(sign === lower ? lower.text : `${sign?.text}${lower.text}`) ?? [];
    if (!sign || !operator || (sign !== lower && findLeftNeighbour(lower, words, 3) !== sign))
      continue;
    const upper = findNumberAbove(lower, numbers);
    // A minus sign that touches its number is a negative number, and a sum on one line has a left operand.
    if (!upper || (sign === lower && /[-−–]/.test(operator)) || findLeftNeighbour(sign, words, 0.8))
      continue;
    if (
      findLeftNeighbour(upper, operators, 3) ||
      [upper, sign, lower].some((word) => replacements.has(word))
    )
      continue;

    const operands = [upper];
    for (
      let above = findNumberAbove(upper, numbers);
      above && !replacements.has(above) && operator === '+';
      above = findNumberAbove(above, numbers)
    ) {
      operands.unshift(above);
    }
    const [top = upper] = operands;
    const text = [...operands.map((word) => word.text), operand].join(` ${operator} `);
    for (const word of [...operands, sign, lower]) replacements.set(word, null);
    replacements.set(top, { ...top, ...getUnion([...operands, lower]), text });
  }
  return applyReplacements(words, replacements);
}
