import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { getHeight, getUnion, getWidth } from '../../geometry';
import {
  createCertainWord,
  getMeanConfidence,
  SHAPE_CONFIDENCE,
  type GlyphReader,
  type LineWord,
} from '../lines/glyphReader';
import {
  measureLine,
  stackGlyphs,
  type Glyph,
  type LineMetrics,
  type StackedFraction,
} from '../lines/glyphs';
import { getSum } from '../../statistics';

/** The glyphs of a number, a variable or a word that stand between operators and spaces. */
export interface Operand {
  glyphs: Glyph[];
  /** The decimal points and commas among `glyphs`. */
  separators: ReadonlySet<Glyph>;
}

const NUMBER_CHARACTERS = '0123456789.,';
const MAX_GLYPH_COUNT = 40;
const PERCENT_RING_COUNT = 2;
/** A reading is accepted at once at this confidence, and otherwise when another reading repeats it. */
const CERTAIN_CONFIDENCE = 88;
const MIN_CONFIDENCE = 45;
const WIDTH_SCALES = [1, 1.25, 0.85, 1.5];
/** A glyph wider than this many ascents may be several characters that touch. */
const MAX_DIGIT_WIDTH = 0.85;
const MIN_JOINED_WIDTH = 0.95;
const MAX_ONE_WIDTH = 0.8;
/** Tesseract's common misreadings of digits that have no context. */
const DIGIT_LOOKALIKES = /^[\d.,OoIl|SsZzTBg]+$/;
const SHORT_LETTERS = /^[aemnru]+$/;
const OPERAND_PATTERN = /^[\p{L}\d.,:;!?()[\]{}/%£$€°'’‘"“”<>]+$/u;

function getSeparatorText(separator: Glyph, { baseline, ascent }: LineMetrics): string {
  const hasTail =
    separator.bottom > baseline + 0.1 * ascent && getHeight(separator) > 1.25 * getWidth(separator);
  return hasTail ? ',' : '.';
}

/** Returns how many characters `glyphs` can be, given that letters may break apart or touch. */
function getCharacterCountRange(
  glyphs: readonly Glyph[],
  ascent: number,
): { minimum: number; maximum: number } {
  const isFragment = (glyph: Glyph): boolean => getHeight(glyph) < 0.6 * ascent;
  const widths = glyphs.map((glyph) => getWidth(glyph) / ascent);
  return {
    minimum: glyphs.filter((glyph) => !isFragment(glyph)).length,
    maximum: getSum(widths.map((width) => (width > MAX_DIGIT_WIDTH ? Math.ceil(width / 0.55) : 1))),
  };
}

/** Returns `text` with the separators that the page shows, or undefined when it contradicts the glyphs. */
function reconcileText(
  text: string,
  { glyphs, separators }: Operand,
  metrics: LineMetrics,
): string | undefined {
  if (!OPERAND_PATTERN.test(text)) return undefined;
  if (!/\d/.test(text)) {
    // Digits that touch can read as a short letter, such as "111" as "m".
    const isTall = metrics.baseline - getUnion(glyphs).top > 0.92 * metrics.ascent;
    return isTall && SHORT_LETTERS.test(text) ? undefined : text;
  }
  const characters = [...text.replace(/[.,]/g, '')];
  const characterGlyphs = glyphs.filter((glyph) => !separators.has(glyph));
  const readSeparatorCount = text.length - characters.length;

  const hasRaisedGlyph = characterGlyphs.some(
    (glyph) => glyph.bottom < metrics.baseline - 0.3 * metrics.ascent,
  );
  const isPlainNumber = /^[\d.,]+$/.test(text);
  if (isPlainNumber && characters.length === characterGlyphs.length) {
    // A digit that floats is a small exponent. One that is too wide has a point or a second digit joined to it.
    const hasWideGlyph = characterGlyphs.some(
      (glyph, index) =>
        getWidth(glyph) >
        (characters[index] === '1' ? MAX_ONE_WIDTH : MIN_JOINED_WIDTH) * metrics.ascent,
    );
    if (hasRaisedGlyph || (hasWideGlyph && readSeparatorCount <= separators.size)) return undefined;
  }
  if (characters.length === characterGlyphs.length && readSeparatorCount < separators.size) {
    return glyphs
      .map((glyph) =>
        separators.has(glyph) ? getSeparatorText(glyph, metrics) : characters.shift(),
      )
      .join('');
  }
  const { minimum, maximum } = getCharacterCountRange(characterGlyphs, metrics.ascent);
  const isCountPlausible =
    characters.length >= minimum - (text.includes('%') ? PERCENT_RING_COUNT : 0) &&
    characters.length <= maximum;
  return isCountPlausible && readSeparatorCount >= separators.size ? text : undefined;
}

export interface Reading {
  text: string;
  confidence: number;
}

/** Reads `glyphs` as one word, restricted to digits if the free reading looks like misread digits. */
async function readWord(
  glyphs: readonly Glyph[],
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
  widthScale: number,
): Promise<Reading> {
  const joinTexts = (words: readonly LineWord[]): string => words.map(({ text }) => text).join('');
  const words = await readGlyphs(glyphs, metrics, { widthScale });
  const text = joinTexts(words);
  const isTall = glyphs.every(
    (glyph) => getHeight(glyph) > 0.8 * metrics.ascent || getHeight(glyph) < 0.35 * metrics.ascent,
  );
  if (!isTall || !DIGIT_LOOKALIKES.test(text) || !/[^\d.,]/.test(text))
    return { text, confidence: getMeanConfidence(words) };
  const digitWords = await readGlyphs(glyphs, metrics, {
    widthScale,
    allowedCharacters: NUMBER_CHARACTERS,
  });
  return { text: joinTexts(digitWords), confidence: MIN_CONFIDENCE };
}

/** Yields readings of `operand` at several widths, and then glyph by glyph, which keeps "11" from becoming "1". */
async function* generateReadings(
  { glyphs, separators }: Operand,
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
): AsyncGenerator<Reading> {
  for (const widthScale of WIDTH_SCALES)
    yield await readWord(glyphs, metrics, readGlyphs, widthScale);
  if (glyphs.length === 1) return;
  for (const widthScale of WIDTH_SCALES.slice(0, 2)) {
    const parts = await Promise.all(
      glyphs
        .filter((glyph) => !separators.has(glyph))
        .map((glyph) => readWord([glyph], metrics, readGlyphs, widthScale)),
    );
    const text = parts.map((part) => part.text).join('');
    if (/^\d+$/.test(text))
      yield { text, confidence: Math.min(...parts.map((part) => part.confidence)) };
  }
}

/**
 * Reads `operand` apart from its expression until a reading fits the glyphs and is certain or
 * repeated. `lineText`, the reading of the whole expression, counts as one reading.
 */
export async function readOperand(
  operand: Operand,
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
  lineText = '',
): Promise<Reading | undefined> {
  const { glyphs, separators } = operand;
  if (separators.size === glyphs.length)
    return {
      text: glyphs.map((glyph) => getSeparatorText(glyph, metrics)).join(''),
      confidence: SHAPE_CONFIDENCE,
    };
  if (glyphs.length > MAX_GLYPH_COUNT) return undefined;

  const earlierTexts = new Set<string>(lineText.match(/\d+(?:[.,/]\d+)*/g));
  for await (const reading of generateReadings(operand, metrics, readGlyphs)) {
    const text = reconcileText(reading.text, operand, metrics);
    if (text === undefined || reading.confidence < MIN_CONFIDENCE) continue;
    if (reading.confidence >= CERTAIN_CONFIDENCE || earlierTexts.has(text))
      return { text, confidence: reading.confidence };
    earlierTexts.add(text);
  }
  return undefined;
}

/** Reads an exponent, numerator or denominator, which has its own size and baseline. */
async function readSmallOperand(
  pieces: readonly Glyph[],
  readGlyphs: GlyphReader,
): Promise<string | undefined> {
  const glyphs = stackGlyphs(pieces);
  return (await readOperand({ glyphs, separators: new Set() }, measureLine(glyphs), readGlyphs))
    ?.text;
}

export async function readFraction(
  glyph: Glyph,
  { numerator, denominator }: StackedFraction,
  readGlyphs: GlyphReader,
): Promise<LineWord> {
  const text = `${await readSmallOperand(numerator, readGlyphs)}/${await readSmallOperand(denominator, readGlyphs)}`;
  return createCertainWord(/^\d+\/\d+$/.test(text) ? text : UNREADABLE_MARK, [glyph]);
}

/** Returns the superscript text of `glyphs`, or the plain text of an ordinal's suffix. */
export async function readExponent(
  glyphs: readonly Glyph[],
  readGlyphs: GlyphReader,
): Promise<string | undefined> {
  const isNegative = getWidth(glyphs[0]!) > 1.5 * getHeight(glyphs[0]!) && glyphs.length > 1;
  const text = await readSmallOperand(isNegative ? glyphs.slice(1) : glyphs, readGlyphs);
  if (text === undefined) return undefined;
  if (/^(st|nd|rd|th)$/.test(text)) return text;
  return /^\d+$/.test(text) ? toSuperscript(isNegative ? `-${text}` : text) : undefined;
}

function toSuperscript(text: string): string {
  return text.replace('-', '⁻').replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]!);
}
