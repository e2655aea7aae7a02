import { getUnion } from '../../geometry';
import { splitIntoRuns } from '../../sequences';
import type { Box } from '../../types';
import type { InkMap } from '../image/inkMap';
import { getSum } from '../statistics';
import type { TesseractPool } from '../tesseractPool';
import { renderLineImage } from './lineImage';
import { isPrintedGlyph, type Glyph, type LineMetrics, type TextLine } from './textLines';
import { alignWords } from './wordAlignment';

/** Stands for text that is on the page but could not be read with certainty. */
export const UNREADABLE_TEXT = '\uFFFD';

const E = (k: string, d: number): number => Number(process.env[k] ?? d);
/** Recognition time is proportional to the width of the line image. */
const CONDENSED_WIDTH_SCALE = E('WS', 1);
const RETRY_WIDTH_SCALE = E('RS', 1.15);
const DOUBTFUL_CONFIDENCE = E('DC', 80);
/** A line below this confidence is not text, or is upside down. */
const MIN_RETRY_CONFIDENCE = 35;

export interface LineWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** From left to right; never empty. */
  glyphs: Glyph[];
}

export interface ReadOptions {
  widthScale?: number;
  allowedCharacters?: string;
}

/** Reads `glyphs`, which lie in one line from left to right, and shares them out among the words. */
export type GlyphReader = (
  glyphs: readonly Glyph[],
  metrics: LineMetrics,
  options?: ReadOptions,
) => Promise<LineWord[]>;

export function createWord(text: string, confidence: number, glyphs: Glyph[]): LineWord {
  return { ...getUnion(glyphs), text, confidence, glyphs };
}

/** Creates a word that was identified or verified by its shape. */
export function createCertainWord(text: string, glyphs: Glyph[]): LineWord {
  return createWord(text, 95, glyphs);
}

/** The returned reader rejects with the reason of `signal` once that is aborted. */
export function createGlyphReader(
  pool: TesseractPool,
  ink: InkMap,
  signal: AbortSignal,
): GlyphReader {
  return async (glyphs, metrics, { widthScale = 1, allowedCharacters } = {}) => {
    signal.throwIfAborted();
    if (glyphs.length === 0) return [];
    const image = await renderLineImage(ink, glyphs, metrics, widthScale);
    const words = await pool.recognizeLine(image, allowedCharacters);
    const groups = alignWords(
      words.map(({ text }) => text),
      glyphs,
      metrics.ascent,
    );
    if (groups)
      return words.map((word, index) => createWord(word.text, word.confidence, groups[index]!));
    return [createWord(words.map(({ text }) => text).join('') || UNREADABLE_TEXT, 0, [...glyphs])];
  };
}

/** Returns the mean confidence of the characters of `words`. */
export function getMeanConfidence(words: readonly LineWord[]): number {
  const characterCount = getSum(words.map(({ text }) => text.length));
  return (
    getSum(words.map(({ text, confidence }) => text.length * confidence)) /
    Math.max(1, characterCount)
  );
}

/** Reads the printed glyphs of `line` condensed, for speed, and again wider if a word is doubtful. */
export async function readLine(line: TextLine, readGlyphs: GlyphReader): Promise<LineWord[]> {
  const glyphs = line.glyphs.filter(isPrintedGlyph);
  const words = await readGlyphs(glyphs, line, { widthScale: CONDENSED_WIDTH_SCALE });
  if (getMeanConfidence(words) < MIN_RETRY_CONFIDENCE) return words;

  // Each doubtful word is read again with its neighbours, which give the model its context.
  const isNearDoubt = (index: number): boolean =>
    words
      .slice(Math.max(0, index - 1), index + 2)
      .some((word) => word.confidence < DOUBTFUL_CONFIDENCE);
  const result: LineWord[] = [];
  for (const span of splitIntoRuns(
    words,
    (_word, _span, index) => isNearDoubt(index) !== isNearDoubt(index - 1),
  )) {
    const isDoubtful = span.some((word) => word.confidence < DOUBTFUL_CONFIDENCE);
    const retried = isDoubtful
      ? await readGlyphs(
          span.flatMap((word) => word.glyphs),
          line,
          { widthScale: RETRY_WIDTH_SCALE },
        )
      : span;
    result.push(...(getMeanConfidence(retried) > getMeanConfidence(span) ? retried : span));
  }
  return result;
}
