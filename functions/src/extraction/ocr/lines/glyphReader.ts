import { getUnion } from '../../geometry';
import type { Box } from '../../types';
import type { InkMap } from '../image/inkMap';
import { getSum } from '../statistics';
import type { TesseractPool } from '../tesseractPool';
import { renderLineImage } from './lineImage';
import type { Glyph, LineMetrics } from './textLines';
import { alignWords } from './wordAlignment';

/** Stands for text that is on the page but could not be read with certainty. */
export const UNREADABLE_TEXT = '\uFFFD';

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
