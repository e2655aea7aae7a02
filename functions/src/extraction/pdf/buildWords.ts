import { getUnion } from '../geometry';
import { getLast, getShare, splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { PositionedWord } from '../types';
import type { Glyph } from './readGlyphs';

function startsWord(glyph: Glyph, word: NonEmptyArray<Glyph>): boolean {
  const previous = getLast(word);
  const gap = (glyph.left - previous.right) / previous.fontSize;
  const shift = Math.abs(glyph.baseline - previous.baseline) / previous.fontSize;
  return glyph.precedingSpace !== 'none' || gap > 0.4 || gap < -1 || shift > 0.2;
}

export function buildWords(glyphs: readonly Glyph[]): PositionedWord[] {
  return splitIntoRuns(glyphs, startsWord).map((word) => ({
    ...getUnion(word),
    text: word.map((glyph) => glyph.text).join(''),
    baseline: word[0].baseline,
    fontSize: word[0].fontSize,
    isBold: getShare(word, (glyph) => glyph.isBold) >= 0.5,
  }));
}
