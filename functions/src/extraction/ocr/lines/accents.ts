import { getCentreX, getCentreY, getHeight, getOverlapY, getUnion, getWidth } from '../../geometry';
import { sortBy } from '../../sequences';
import {
  connectRuns,
  getCoverage,
  mergeComponents,
  sortRuns,
  type Component,
} from '../image/components';
import type { GlyphReader, LineWord } from './glyphReader';
import type { Glyph, LineMetrics } from './glyphs';
import { getSum } from '../../statistics';

const COMBINING_MARKS = {
  acute: '\u0301',
  grave: '\u0300',
  circumflex: '\u0302',
  tilde: '\u0303',
  macron: '\u0304',
  diaeresis: '\u0308',
} as const;

type Accent = keyof typeof COMBINING_MARKS;

/** Lengths in ascents. Anything narrower is the dot of an "i" or a speck. */
const MIN_ACCENT_WIDTH = 0.17;
const MIN_WIDE_ACCENT_WIDTH = 0.34;
const MAX_ACCENT_HEIGHT = 0.36;
/** The correlation of x and y over the pixels of an acute or grave accent. */
const MIN_SLANT = 0.38;

/** Returns the correlation of x and y over the pixels of `mark`: negative when it rises to the right. */
function measureSlant({ runs, area }: Component): number {
  const pixels = runs.flatMap(({ y, start, end }) =>
    Array.from({ length: end - start }, (_, offset) => ({ x: start + offset, y })),
  );
  const [meanX, meanY] = [
    getSum(pixels.map(({ x }) => x)) / area,
    getSum(pixels.map(({ y }) => y)) / area,
  ];
  const covariance = getSum(pixels.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const variances =
    getSum(pixels.map(({ x }) => (x - meanX) ** 2)) *
    getSum(pixels.map(({ y }) => (y - meanY) ** 2));
  return covariance / Math.sqrt(Math.max(1, variances));
}

function isCircumflex(mark: Component): boolean {
  const quarter = getWidth(mark) / 4;
  const upperHalf = { ...mark, bottom: getCentreY(mark) };
  const sideCoverage = Math.max(
    getCoverage(mark, { ...upperHalf, right: mark.left + quarter }),
    getCoverage(mark, { ...upperHalf, left: mark.right - quarter }),
  );
  const underside = {
    left: getCentreX(mark) - 1,
    right: getCentreX(mark) + 1,
    top: mark.bottom - 1,
    bottom: mark.bottom,
  };
  return sideCoverage < 0.35 && getCoverage(mark, underside) < 0.5;
}

/** Splits `glyph` into a letter and the marks above it. Returns undefined when it has no mark wider than a dot. */
function splitAccentedGlyph(
  glyph: Glyph,
  { baseline, ascent }: LineMetrics,
): { body: Component; marks: Component[] } | undefined {
  const parts = sortBy(connectRuns(sortRuns(glyph.runs)), ({ area }) => -area);
  const body = parts[0]!;
  const marks = parts.filter(
    (part) =>
      part.bottom <= body.top &&
      getHeight(part) < MAX_ACCENT_HEIGHT * ascent &&
      part.area >= 0.008 * ascent ** 2,
  );
  const isAccented =
    marks.length > 0 &&
    baseline - body.top >= 0.5 * ascent &&
    getWidth(getUnion(marks)) >= MIN_ACCENT_WIDTH * ascent;
  return isAccented ? { body, marks } : undefined;
}

/** Returns the accent of `glyph`, which Tesseract read as the lower-case `letter`. */
function findAccent(letter: string, glyph: Glyph, metrics: LineMetrics): Accent | undefined {
  const parts = splitAccentedGlyph(glyph, metrics);
  if (!parts) return undefined;
  const { body, marks } = parts;
  const mark = mergeComponents(marks);
  if (letter === 'n') return getWidth(mark) > 0.6 * getWidth(body) ? 'tilde' : undefined;
  if (marks.length > 1)
    return marks.length === 2 && getOverlapY(marks[0]!, marks[1]!) > 0 ? 'diaeresis' : undefined;
  if (getWidth(mark) > 2.4 * getHeight(mark) && getCoverage(mark) > 0.75) return 'macron';
  const slant = measureSlant(mark);
  if (Math.abs(slant) >= MIN_SLANT) return slant < 0 ? 'acute' : 'grave';
  // Blur fills in a circumflex, which Tesseract then reads as an acute accent.
  const isBlurredCircumflex =
    letter === 'é' &&
    getWidth(mark) > MIN_WIDE_ACCENT_WIDTH * metrics.ascent &&
    Math.abs(slant) < MIN_SLANT / 2;
  return isBlurredCircumflex || isCircumflex(mark) ? 'circumflex' : undefined;
}

/** Reads `word` again without its wide accents, since "ñ" reads as "fi" and "ü" as "ti". */
async function readBaseLetters(
  word: LineWord,
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
): Promise<string> {
  if (word.text.length <= word.glyphs.length) return word.text;
  const baseGlyphs = word.glyphs.map((glyph) => {
    const parts = splitAccentedGlyph(glyph, metrics);
    return parts && getWidth(getUnion(parts.marks)) > MIN_WIDE_ACCENT_WIDTH * metrics.ascent
      ? parts.body
      : glyph;
  });
  if (baseGlyphs.every((glyph, index) => glyph === word.glyphs[index])) return word.text;
  const text = (await readGlyphs(baseGlyphs, metrics)).map((part) => part.text).join('');
  return text.length === word.glyphs.length ? text : word.text;
}

/**
 * Adds the accents that stand above the letters of `word`. Tesseract's English model knows only "é".
 * A word whose letters touch is returned as it is.
 */
export async function restoreAccents(
  word: LineWord,
  metrics: LineMetrics,
  readGlyphs: GlyphReader,
): Promise<LineWord> {
  const characters = [...(await readBaseLetters(word, metrics, readGlyphs))];
  if (characters.length !== word.glyphs.length) return word;
  const accented = characters.map((character, index) => {
    const letter = character.replace('é', 'e');
    const accent = /[aeioun]/i.test(letter)
      ? findAccent(character.toLowerCase(), word.glyphs[index]!, metrics)
      : undefined;
    return accent ? (letter + COMBINING_MARKS[accent]).normalize('NFC') : character;
  });
  return { ...word, text: accented.join('') };
}
