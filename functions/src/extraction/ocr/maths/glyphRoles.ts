import { getWidth } from '../../geometry';
import { getPeakLevel } from '../image/components';
import type { RawGreyImage } from '../image/greyImage';
import type { Glyph, LineMetrics } from '../lines/glyphs';
import { matchOperatorShape, type OperatorShape } from './operatorShapes';
import { getMedian } from '../../statistics';

/** What a glyph's size, position and shape say about it, before Tesseract has read it. */
export type GlyphRole = OperatorShape | 'character' | 'separator' | 'exponent' | 'speck';

/** Returns the role of `glyph`. `inkLevel` is the typical darkest level of the glyphs of its line. */
function getGlyphRole(
  ink: RawGreyImage,
  glyph: Glyph,
  { baseline, ascent }: LineMetrics,
  inkLevel: number,
): GlyphRole {
  // Heights are in ascents above the baseline.
  const top = (baseline - glyph.top) / ascent;
  const bottom = (baseline - glyph.bottom) / ascent;
  const [height, width, centre] = [top - bottom, getWidth(glyph) / ascent, (top + bottom) / 2];

  const isDot = height < 0.26 && width < 0.26 && width < 1.4 * height;
  const isFaint = isDot && getPeakLevel(ink, glyph) < 0.45 * inkLevel;
  if (isFaint || (isDot && (top < -0.05 || bottom > 0.95))) return 'speck';
  // A raised dot is a decimal point in some schools and a multiplication sign in others.
  if (isDot && centre > 0.3 && centre < 0.66) return 'ambiguous';
  // A serif that has broken off its digit is flatter and thinner than a point.
  if (top < 0.33 && bottom < 0.12 && width < 0.36)
    return height > 0.085 && width < 1.7 * height && width > 0.085 ? 'separator' : 'character';
  if (bottom > 0.24 && top > 0.88 && height > 0.44) {
    const isDegreeSign = width > 0.88 * height && height < 0.56;
    return isDegreeSign ? 'character' : 'exponent';
  }
  if (bottom > 0.6 && width > 0.2 && width > 1.5 * height) return 'exponent';
  if (centre < 0.22 || centre > 0.66 || top > 0.96 || height > 0.92 || width < 0.22)
    return 'character';

  const shape = matchOperatorShape(ink, glyph);
  const isLetterX = shape === '×' && bottom < 0.06;
  const isTouchingLetters = shape === '-' || shape === '=' ? bottom < 0.08 : width > 1.05;
  return !shape || isLetterX || isTouchingLetters ? 'character' : shape;
}

export function getGlyphRoles(
  ink: RawGreyImage,
  glyphs: readonly Glyph[],
  metrics: LineMetrics,
): Map<Glyph, GlyphRole> {
  const inkLevel = getMedian(glyphs.map((glyph) => getPeakLevel(ink, glyph)));
  return new Map(
    glyphs.map((glyph, index) => {
      const role = getGlyphRole(ink, glyph, metrics, inkLevel);
      const next = glyphs[index + 1];
      const isRingOfPercentSign =
        role === 'exponent' &&
        next &&
        next.left < glyph.right &&
        next.bottom > glyph.bottom + 0.2 * metrics.ascent;
      return [glyph, isRingOfPercentSign ? 'character' : role];
    }),
  );
}
