import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { getOverlapX } from '../../geometry';
import { splitIntoRuns } from '../../sequences';
import type { RawGreyImage } from '../image/greyImage';
import {
  createWord,
  getMeanConfidence,
  SHAPE_CONFIDENCE,
  type GlyphReader,
  type LineWord,
} from '../lines/glyphReader';
import { getGaps, type LineMetrics } from '../lines/glyphs';
import { getGlyphRoles, type GlyphRole } from './glyphRoles';
import { getMinSpaceWidth, readJoinedWords, type ReadToken, type TokenReader } from './joinedWords';
import { readExponent, readOperand, type Reading } from './operands';
import { SPACED_ROLES, splitIntoTokens, type GlyphRoles, type Token } from './tokens';

/** A digit, an operator, or Tesseract's misreading of the exponent of a variable or a unit. */
const POSSIBLE_MATHS = /[\d=+]|^[^\p{L}]$|^\(?[a-z]{1,2}[?°*®%>]/iu;

function hasRole(word: LineWord, roles: GlyphRoles, expected: readonly GlyphRole[]): boolean {
  return word.glyphs.some((glyph) => expected.includes(roles.get(glyph)!));
}

function isOperatorWord(word: LineWord, roles: GlyphRoles): boolean {
  const isProse = /\p{L}{2}/u.test(word.text);
  return /^([-–—+*=]|[xX]+)$/.test(word.text) || (!isProse && hasRole(word, roles, SPACED_ROLES));
}

function isNumericWord(word: LineWord, roles: GlyphRoles): boolean {
  const isUnitPower =
    /^\(?[a-z]{1,2}[^a-z'’‘"“”]+$/i.test(word.text) && hasRole(word, roles, ['exponent']);
  const isCompoundWord =
    /\p{L}{4}/u.test(word.text) && !hasRole(word, roles, ['+', '×', '÷', '=', 'exponent']);
  return (/\d/.test(word.text) && !isCompoundWord) || isUnitPower;
}

/** Returns, for each of `words`, whether it may be part of an expression. */
function findExpressionWords(
  words: readonly LineWord[],
  roles: GlyphRoles,
  { ascent }: LineMetrics,
): boolean[] {
  const isCore = (word: LineWord): boolean =>
    isNumericWord(word, roles) || isOperatorWord(word, roles);
  return words.map((word, index) => {
    const neighbours = [words[index - 1], words[index + 1]].filter((other) => other !== undefined);
    const isVariable =
      word.text.length === 1 && neighbours.some((other) => isOperatorWord(other, roles));
    // A word that holds a space, or has none beside it, may have been given a glyph of the expression.
    const innerGap = Math.max(0, ...getGaps(word.glyphs));
    const isMisaligned = neighbours.filter(isCore).some((other) => {
      const outerGap = -getOverlapX(word, other);
      const hasSpareGlyph = word.glyphs.length > word.text.length && innerGap > 0.15 * ascent;
      return hasSpareGlyph || outerGap < 0.2 * ascent || innerGap > 0.7 * outerGap;
    });
    const isUnknownOperator =
      word.glyphs.length === 1 &&
      !/^[aAI&]$/.test(word.text) &&
      neighbours.filter(isCore).length === 2;
    return isCore(word) || isVariable || isMisaligned || isUnknownOperator;
  });
}

/** Plain whole numbers and dates in prose need no check. */
function needsVerification(words: readonly LineWord[], roles: GlyphRoles): boolean {
  const text = words.map((word) => word.text).join(' ');
  if (
    !words.some((word) => isNumericWord(word, roles) || hasRole(word, roles, ['=', '÷', '×', '+']))
  )
    return false;
  const hasInnerSeparator = words.some((word) =>
    word.glyphs.slice(0, -1).some((glyph) => roles.get(glyph) === 'separator'),
  );
  const hasMissedDash = words.some(
    (word) => hasRole(word, roles, ['-']) && !/[-–—]/.test(word.text),
  );
  const hasOperator =
    /[+*=«»~%^]|\d ?[-–—xX] ?\d/.test(text) ||
    words.some((word) => hasRole(word, roles, [...SPACED_ROLES, 'exponent']));
  return hasInnerSeparator || hasMissedDash || hasOperator;
}

/** Rebuilds an expression from its glyphs. If any token is uncertain, the whole is unreadable. */
async function readExpression(
  words: readonly LineWord[],
  roles: GlyphRoles,
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
): Promise<LineWord[]> {
  const glyphs = words
    .flatMap((word) => word.glyphs)
    .filter((glyph) => roles.get(glyph) !== 'speck');
  const lineText = words.map((word) => word.text).join(' ');
  async function getReading({ role, glyphs: tokenGlyphs }: Token): Promise<Reading | undefined> {
    if (role === 'ambiguous') return undefined;
    if (role === 'character') {
      const separators = new Set(tokenGlyphs.filter((glyph) => roles.get(glyph) === 'separator'));
      return readOperand({ glyphs: tokenGlyphs, separators }, metrics, readGlyphs, lineText);
    }
    const text = role === 'exponent' ? await readExponent(tokenGlyphs, readGlyphs) : role;
    return text === undefined ? undefined : { text, confidence: SHAPE_CONFIDENCE };
  }

  const readToken: TokenReader = async (token) => {
    const reading = await getReading(token);
    return reading && { ...token, ...reading };
  };

  const tokens = splitIntoTokens(glyphs, roles, metrics.ascent);
  const minSpaceWidth = getMinSpaceWidth(tokens, metrics.ascent);
  const readTokens: ReadToken[] = [];
  for (const token of tokens) {
    const parts = await readJoinedWords(token, minSpaceWidth, readToken);
    if (!parts) return [createWord(UNREADABLE_MARK, getMeanConfidence(words), glyphs)];
    readTokens.push(...parts);
  }
  return splitIntoRuns(readTokens, (token) => token.isAfterSpace).map((run) =>
    createWord(
      run.map(({ text }) => text).join(''),
      Math.min(SHAPE_CONFIDENCE, ...run.map(({ confidence }) => confidence)),
      run.flatMap((token) => token.glyphs),
    ),
  );
}

/**
 * Checks the operators, decimal points and exponents among the `words` of a line against the shapes
 * on the page. Tesseract's English model has no "÷", "×" or superscripts and often drops a point.
 */
export async function verifyExpressions(
  words: readonly LineWord[],
  metrics: LineMetrics,
  ink: RawGreyImage,
  readGlyphs: GlyphReader,
): Promise<LineWord[]> {
  if (!words.some(({ text }) => POSSIBLE_MATHS.test(text))) return [...words];
  const roles = getGlyphRoles(
    ink,
    words.flatMap((word) => word.glyphs),
    metrics,
  );
  const isInExpression = findExpressionWords(words, roles, metrics);

  const result: LineWord[] = [];
  for (const run of splitIntoRuns(
    words,
    (_word, _run, index) => !isInExpression[index] || !isInExpression[index - 1],
  )) {
    const isExpression = isInExpression[words.indexOf(run[0])] && needsVerification(run, roles);
    result.push(...(isExpression ? await readExpression(run, roles, metrics, readGlyphs) : run));
  }
  return result;
}

/** Writes "×" for an "x" that stands alone between numbers or blanks. In many fonts they look alike. */
export function markMultiplications(words: readonly LineWord[]): LineWord[] {
  return words.map((word, index) => {
    const isBetweenNumbers =
      /[\d_]$/.test(words[index - 1]?.text ?? '') && /^[\d_]/.test(words[index + 1]?.text ?? '');
    return isBetweenNumbers && word.glyphs.length === 1 && /^x+$/i.test(word.text)
      ? { ...word, text: '×' }
      : word;
  });
}
