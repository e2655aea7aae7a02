import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { getUnion, getWidth } from '../../geometry';
import type { Box } from '../../types';
import type { InkMap } from '../image/inkMap';
import type { TesseractPool } from '../tesseractPool';
import type { Glyph, LineMetrics, TextLine } from './glyphs';
import { renderLineImage } from './lineImage';
import { alignWords } from './wordAlignment';
import { getSum } from '../../statistics';

/** The confidence of a symbol that its shape identifies. */
export const SHAPE_CONFIDENCE = 95;

export interface LineWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** From left to right; never empty. */
  glyphs: Glyph[];
}

export interface ReadLine extends TextLine {
  words: LineWord[];
}

export interface ReadOptions {
  widthScale?: number;
  allowedCharacters?: string;
}

/** Reads `glyphs`, which lie in one line from left to right, and assigns them to the words. */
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
  return createWord(text, SHAPE_CONFIDENCE, glyphs);
}

/** The returned reader rejects with the reason of `signal` once that is aborted. */
export function createGlyphReader(
  pool: TesseractPool,
  ink: InkMap,
  signal: AbortSignal,
): GlyphReader {
  return async (glyphs, metrics, { widthScale = 1, allowedCharacters } = {}) => {
    if (glyphs.length === 0) return [];
    const image = await renderLineImage(ink, glyphs, metrics, widthScale);
    const words = await pool.recognizeLine(image, allowedCharacters);
    signal.throwIfAborted();
    const groups = alignWords(
      words.map(({ text }) => text),
      glyphs,
      metrics.ascent,
    );
    if (groups)
      return words.map((word, index) => createWord(word.text, word.confidence, groups[index]!));
    return [createWord(words.map(({ text }) => text).join('') || UNREADABLE_MARK, 0, [...glyphs])];
  };
}

/** Returns the mean confidence of `words`, weighted by their width. */
export function getMeanConfidence(words: readonly LineWord[]): number {
  return (
    getSum(words.map((word) => getWidth(word) * word.confidence)) /
    Math.max(1, getSum(words.map(getWidth)))
  );
}

/** Returns the words of `lines` apart from blanks and bullets. */
export function getPrintedWords(lines: readonly ReadLine[]): LineWord[] {
  return lines
    .flatMap((line) => line.words)
    .filter((word) => word.glyphs.some((glyph) => !glyph.symbol));
}
