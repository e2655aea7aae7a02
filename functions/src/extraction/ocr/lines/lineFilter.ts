import { getHeight, getWidth } from '../../geometry';
import { getMedian, getQuantile } from '../../sequences';
import type { StraightPage } from '../geometry/straightenPage';
import { getPeakLevel } from '../image/components';
import { sampleImage, type RawGreyImage } from '../image/greyImage';
import { getSum } from '../statistics';
import { isPrintedGlyph, type TextLine } from './glyphs';

/** Lines fainter than this fraction of the page's text are show-through or the grain of a table. */
const MIN_RELATIVE_CONTRAST = 0.42;
const MAX_SURROUND_FRACTION = 0.13;
/** In ascents. */
const MIN_LONG_LINE_WIDTH = 7;

/** Returns the width, in ascents, of the letters that stand on the baseline of `line`. Texture has few. */
export function getStandingWidth({ glyphs, baseline, ascent }: TextLine): number {
  const standing = glyphs.filter(
    (glyph) =>
      glyph.bottom > baseline - 0.1 * ascent &&
      glyph.bottom < baseline + 0.35 * ascent &&
      getHeight(glyph) > 0.5 * ascent &&
      getWidth(glyph) < 6 * ascent,
  );
  return getSum(standing.map(getWidth)) / ascent;
}

/** Returns whether `line` is surely text by its shape, whether or not it can be read. */
export function isLongTextLine(line: TextLine): boolean {
  const width = getStandingWidth(line);
  return (
    width >= MIN_LONG_LINE_WIDTH &&
    width * line.ascent >= 0.8 * getSum(line.glyphs.filter(isPrintedGlyph).map(getWidth))
  );
}

/** Returns the ink level between and around the letters of `line`, which is near 0 on paper but not on cloth, wood or a picture. */
function getSurroundLevel(line: TextLine, ink: RawGreyImage): number {
  const margin = 1.5 * line.ascent;
  const step = Math.max(2, line.ascent / 3);
  const levels: number[] = [];
  for (let y = line.top - margin; y < line.bottom + margin; y += step) {
    for (let x = line.left - margin; x < line.right + margin; x += step)
      levels.push(sampleImage(ink, x, y));
  }
  return getQuantile(levels, 0.3);
}

/** Leaves out the `lines` that are too faint or too shapeless to be worth reading. */
export function selectPlausibleLines(
  lines: readonly TextLine[],
  { ink }: StraightPage,
): TextLine[] {
  const contrasts = new Map(
    lines.map((line) => [
      line,
      getQuantile(
        line.glyphs.map((glyph) => getPeakLevel(ink, glyph)),
        0.7,
      ),
    ]),
  );
  const textContrast = getMedian(lines.filter(isLongTextLine).map((line) => contrasts.get(line)!));
  return lines.filter((line) => {
    const hasLetterShape = line.glyphs.some(
      (glyph) =>
        !glyph.symbol &&
        getHeight(glyph) > 0.5 * line.ascent &&
        getWidth(glyph) < 6 * getHeight(glyph),
    );
    const contrast = contrasts.get(line)!;
    if (!hasLetterShape || contrast < MIN_RELATIVE_CONTRAST * textContrast) return false;
    return isLongTextLine(line) || getSurroundLevel(line, ink) <= MAX_SURROUND_FRACTION * contrast;
  });
}
