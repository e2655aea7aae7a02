import { getWidth } from '../../geometry';
import { splitIntoRuns } from '../../sequences';
import type { RawGreyImage } from '../image/greyImage';
import {
  createCertainWord,
  createWord,
  getMeanConfidence,
  SHAPE_CONFIDENCE,
  UNREADABLE_TEXT,
  type GlyphReader,
  type LineWord,
} from '../lines/glyphReader';
import type { Glyph, LineMetrics } from '../lines/glyphs';
import { getGlyphRoles, type GlyphRole } from './glyphRoles';
import { readExponent, readOperand, type Reading } from './operands';

/** Consecutive glyphs that are read as one unit. */
interface Token {
  role: GlyphRole;
  glyphs: Glyph[];
  isAfterSpace: boolean;
}

type GlyphRoles = ReadonlyMap<Glyph, GlyphRole>;

/** Operators that are always a word of their own. A dash may be a hyphen or a sign. */
const SPACED_ROLES: readonly GlyphRole[] = ['+', '×', '÷', '=', 'ambiguous'];
/** A digit, an operator, or what Tesseract makes of the exponent of a variable or a unit. */
const POSSIBLE_MATHS = /[\d=+]|^[^\p{L}]$|^\(?[a-z]{1,2}[?°*®%>]/iu;
/** Lengths in ascents. */
const MIN_SPACE_WIDTH = 0.36;
const MIN_DIGIT_WIDTH = 0.58;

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
  return /\d/.test(word.text) || isUnitPower;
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

function isSpaceBefore(
  index: number,
  glyphs: readonly Glyph[],
  roles: GlyphRoles,
  ascent: number,
): boolean {
  // A narrow "1" is set in a cell as wide as any other digit's.
  const getBearing = (glyph: Glyph): number =>
    roles.get(glyph) === 'character'
      ? Math.max(0, MIN_DIGIT_WIDTH * ascent - getWidth(glyph)) / 2
      : 0;
  const getGapBefore = (glyphIndex: number): number => {
    const [previous, next] = [glyphs[glyphIndex - 1], glyphs[glyphIndex]!];
    return previous
      ? (next.left - previous.right - getBearing(previous) - getBearing(next)) / ascent
      : 0;
  };
  if (index === 0) return true;
  if (roles.get(glyphs[index]!) === 'separator') return getGapBefore(index) > 2 * MIN_SPACE_WIDTH;
  // A decimal point is centred between its digits; the point of "1. 5 + 3" is not.
  if (roles.get(glyphs[index - 1]!) === 'separator')
    return getGapBefore(index) > Math.max(0.3, getGapBefore(index - 1) + 0.22);
  return getGapBefore(index) > MIN_SPACE_WIDTH;
}

function splitIntoTokens(glyphs: readonly Glyph[], roles: GlyphRoles, ascent: number): Token[] {
  const tokens: Token[] = [];
  glyphs.forEach((glyph, index) => {
    const role = roles.get(glyph) === 'separator' ? 'character' : roles.get(glyph)!;
    const previous = tokens.at(-1);
    const isBesideOperator =
      SPACED_ROLES.includes(role) ||
      (previous !== undefined && SPACED_ROLES.includes(previous.role));
    const isAfterSpace = isBesideOperator || isSpaceBefore(index, glyphs, roles, ascent);
    const isContinued = !isAfterSpace && previous?.role === role && role !== '-';
    if (isContinued) previous.glyphs.push(glyph);
    else tokens.push({ role, glyphs: [glyph], isAfterSpace });
  });
  return tokens;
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
  async function readToken({ role, glyphs: tokenGlyphs }: Token): Promise<Reading | undefined> {
    if (role === 'ambiguous') return undefined;
    if (role === 'character') {
      const separators = new Set(tokenGlyphs.filter((glyph) => roles.get(glyph) === 'separator'));
      return readOperand({ glyphs: tokenGlyphs, separators }, metrics, readGlyphs, lineText);
    }
    const text = role === 'exponent' ? await readExponent(tokenGlyphs, readGlyphs) : role;
    return text === undefined ? undefined : { text, confidence: SHAPE_CONFIDENCE };
  }

  if (process.env.DBG)
    console.log('EXPR', lineText, glyphs.map((glyph) => roles.get(glyph)!.slice(0, 3)).join(' '));
  const result: LineWord[] = [];
  for (const tokens of splitIntoRuns(
    splitIntoTokens(glyphs, roles, metrics.ascent),
    (token) => token.isAfterSpace,
  )) {
    const word = createCertainWord(
      '',
      tokens.flatMap((token) => token.glyphs),
    );
    for (const token of tokens) {
      const reading = await readToken(token);
      if (!reading) return [createWord(UNREADABLE_TEXT, getMeanConfidence(words), glyphs)];
      word.text += reading.text;
      word.confidence = Math.min(word.confidence, reading.confidence);
    }
    result.push(word);
  }
  return result;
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
  const isInExpression = words.map((word, index) => {
    const isBesideOperator = [words[index - 1], words[index + 1]].some(
      (other) => other && isOperatorWord(other, roles),
    );
    return (
      isNumericWord(word, roles) ||
      isOperatorWord(word, roles) ||
      (isBesideOperator && word.text.length === 1)
    );
  });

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
