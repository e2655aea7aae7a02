import { getHeight, getOverlapX, getOverlapY, getUnion, getWidth } from '../../geometry';
import type { StraightPage } from '../geometry/straightenPage';
import { getPeakLevel, type Component } from '../image/components';
import { isPrintedGlyph, type TextLine } from './glyphs';
import { getQuantile, getShare, getSum } from '../../statistics';

/** The least darkness of a line as a fraction of the body text's, within and outside the text area. */
const MIN_CONTRAST = 0.38;
const MIN_OUTLYING_CONTRAST = 0.72;
const MAX_SMUDGE_CONTRAST = 0.6;
/** In letter heights. */
const TEXT_AREA_MARGIN = 3;
/** In ascents. */
const MIN_LONG_LINE_WIDTH = 7;

/** Returns the width, in ascents, of the letters that stand on the baseline of `line`. Texture has few. */
export function getBaselineLetterWidth({ glyphs, baseline, ascent }: TextLine): number {
  const baselineLetters = glyphs.filter(
    (glyph) =>
      glyph.bottom > baseline - 0.1 * ascent &&
      glyph.bottom < baseline + 0.35 * ascent &&
      getHeight(glyph) > 0.5 * ascent &&
      getWidth(glyph) < 6 * ascent,
  );
  return getSum(baselineLetters.map(getWidth)) / ascent;
}

/** Returns whether `line` is certainly text by its shape, whether or not it can be read. */
export function isLongTextLine(line: TextLine): boolean {
  const width = getBaselineLetterWidth(line);
  return (
    width >= MIN_LONG_LINE_WIDTH &&
    width * line.ascent >= 0.8 * getSum(line.glyphs.filter(isPrintedGlyph).map(getWidth))
  );
}

function hasLetterShape({ glyphs, ascent }: TextLine): boolean {
  return glyphs.some(
    (glyph) =>
      !glyph.symbol && getHeight(glyph) > 0.5 * ascent && getWidth(glyph) < 6 * getHeight(glyph),
  );
}

/** Most letters of a text line end exactly on its baseline. The speckles of a worktop do not. */
function isRegular({ glyphs, baseline, ascent }: TextLine): boolean {
  const letters = glyphs.filter(
    (glyph) =>
      isPrintedGlyph(glyph) &&
      getHeight(glyph) > 0.6 * ascent &&
      getWidth(glyph) > 0.4 * getHeight(glyph),
  );
  return (
    letters.length < 4 ||
    getShare(letters, (letter) => Math.abs(letter.bottom - baseline) <= 0.13 * ascent) >= 0.45
  );
}

/** Leaves out the `lines` that are not worth reading: show-through, and the grain of the table. */
export function selectPlausibleLines(
  lines: readonly TextLine[],
  { ink, letterHeight }: StraightPage,
): TextLine[] {
  const shaped = lines.filter((line) => hasLetterShape(line) && isRegular(line));
  const levels = new Map(
    shaped.map((line) => [
      line,
      getQuantile(
        line.glyphs.map((glyph) => getPeakLevel(ink, glyph)),
        0.7,
      ),
    ]),
  );
  const textLevel = getQuantile(
    shaped.filter(isLongTextLine).map((line) => levels.get(line)!),
    0.7,
  );
  const getContrast = (line: TextLine): number => levels.get(line)! / textLevel;
  const textArea = getUnion(
    shaped.filter((line) => line.glyphs.length >= 3 && getContrast(line) >= MIN_OUTLYING_CONTRAST),
  );

  return shaped.filter((line) => {
    const isInTextArea =
      getOverlapX(line, textArea) > -TEXT_AREA_MARGIN * letterHeight &&
      getOverlapY(line, textArea) > -2 * TEXT_AREA_MARGIN * letterHeight;
    const isCertainlyText = isInTextArea || (isLongTextLine(line) && getContrast(line) > 0.5);
    return getContrast(line) >= (isCertainlyText ? MIN_CONTRAST : MIN_OUTLYING_CONTRAST);
  });
}

/** Leaves out the wide, faint `pieces` that wood grain and creases leave, before they can join a line. */
export function removeSmudges(
  pieces: readonly Component[],
  { ink, letterHeight }: StraightPage,
): Component[] {
  const letters = pieces.filter(
    (piece) => Math.abs(getHeight(piece) - letterHeight) < 0.5 * letterHeight,
  );
  const textLevel = getQuantile(
    letters.map((letter) => getPeakLevel(ink, letter)),
    0.8,
  );
  return pieces.filter((piece) => {
    const isWide =
      getHeight(piece) > 0.6 * letterHeight &&
      getWidth(piece) > Math.max(2.5 * letterHeight, 1.5 * getHeight(piece));
    return !isWide || getPeakLevel(ink, piece) > MAX_SMUDGE_CONTRAST * textLevel;
  });
}
