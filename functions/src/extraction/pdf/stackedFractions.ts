import { getCentreX, getCentreY, getOverlapX, getUnion, getWidth, touchesAny } from '../geometry';
import { ANSWER_LINE } from '../layout/textPatterns';
import { getMedian, sortBy } from '../sequences';
import type { Box, PageGraphics, PositionedWord } from '../types';
import { buildWords } from './buildWords';
import type { Glyph } from './readGlyphs';

/** Distances are multiples of the font size. */
const MAX_BAR_WIDTH = 10;
const MAX_BAR_OVERHANG = 1.6;
const MAX_CENTRE_OFFSET = 0.4;
/** The bar lies this far above the baseline of the surrounding text. */
const BAR_HEIGHT = 0.28;

export interface FractionSplit {
  fractions: PositionedWord[];
  /** The glyphs and rules that are not part of a fraction. */
  glyphs: Glyph[];
  horizontalRules: Box[];
}

/** Returns the distance from `bar` down to the baseline of `glyph`, in font sizes. */
function getDrop(glyph: Glyph, bar: Box): number {
  return (glyph.baseline - getCentreY(bar)) / glyph.fontSize;
}

function isWithinBar(glyph: Glyph, bar: Box): boolean {
  return getCentreX(glyph) > bar.left && getCentreX(glyph) < bar.right;
}

function selectTerm(glyphs: Glyph[], bar: Box, minDrop: number, maxDrop: number): Glyph[] {
  const term = glyphs.filter((glyph) => {
    const drop = getDrop(glyph, bar);
    return isWithinBar(glyph, bar) && drop > minDrop && drop < maxDrop;
  });
  return sortBy(term, (glyph) => glyph.left);
}

function formatTerm(term: Glyph[]): string {
  const text = buildWords(term)
    .map((word) => word.text)
    .join(' ');
  if (text === '') return ANSWER_LINE;
  return /.[\s+−×÷-]/.test(text) ? `(${text})` : text;
}

function isCentredTerm(term: Glyph[], bar: Box, nearbyGlyphs: Glyph[]): boolean {
  const [first] = term;
  if (!first) return false;
  const box = getUnion(term);
  const text = term.map((glyph) => glyph.text).join('');
  const continuesPastBar = nearbyGlyphs.some(
    (glyph) =>
      !isWithinBar(glyph, bar) &&
      Math.abs(glyph.baseline - first.baseline) < 0.1 * first.fontSize &&
      getOverlapX(glyph, box) > -0.35 * first.fontSize &&
      /\p{L}/u.test(glyph.text),
  );
  return (
    !continuesPastBar &&
    !/\p{L}{3}|^[+×x÷=].|=/u.test(text) &&
    /[\p{L}\p{N}?]/u.test(text) &&
    Math.abs(getCentreX(box) - getCentreX(bar)) <= MAX_CENTRE_OFFSET * first.fontSize
  );
}

/** The line under a column subtraction also has a number above and below it. */
function isColumnSumLine(numerator: Glyph[], bar: Box, nearbyGlyphs: Glyph[]): boolean {
  const digitsAbove = selectTerm(nearbyGlyphs, bar, -2, -1.1).some((glyph) =>
    /\d/.test(glyph.text),
  );
  const hasOperator = nearbyGlyphs.some(
    (glyph) =>
      /[+−–×x-]/.test(glyph.text) &&
      Math.abs(glyph.baseline - (numerator[0]?.baseline ?? 0)) < 0.1 * glyph.fontSize,
  );
  return digitsAbove && hasOperator;
}

/** Returns the glyphs above and below `bar` when it is a fraction bar. One side may be left blank. */
function findTerms(bar: Box, nearbyGlyphs: Glyph[]): [Glyph[], Glyph[]] | null {
  const numerator = selectTerm(nearbyGlyphs, bar, -0.95, 0.05);
  const denominator = selectTerm(nearbyGlyphs, bar, 0.55, 1.5);
  const terms = [numerator, denominator].filter((term) => term.length > 0);
  if (terms.length === 0 || !terms.every((term) => isCentredTerm(term, bar, nearbyGlyphs)))
    return null;
  const glyphs = terms.flat();
  const overhang =
    (getWidth(bar) - getWidth(getUnion(glyphs))) / getMedian(glyphs.map((glyph) => glyph.fontSize));
  if (overhang > MAX_BAR_OVERHANG || isColumnSumLine(numerator, bar, nearbyGlyphs)) return null;
  const isBesideEquals = nearbyGlyphs.some(
    (glyph) => glyph.text === '=' && Math.abs(getDrop(glyph, bar) - BAR_HEIGHT) < 0.15,
  );
  return terms.length === 2 || isBesideEquals ? [numerator, denominator] : null;
}

/** Turns each numerator, bar and denominator into one word such as "3/4". */
export function extractStackedFractions(glyphs: Glyph[], graphics: PageGraphics): FractionSplit {
  const bodySize = getMedian(glyphs.map((glyph) => glyph.fontSize));
  const usedGlyphs = new Set<Glyph>();
  const fractions: PositionedWord[] = [];

  const horizontalRules = graphics.horizontalRules.filter((bar) => {
    if (getWidth(bar) > MAX_BAR_WIDTH * bodySize || touchesAny(bar, graphics.verticalRules))
      return true;
    const nearbyGlyphs = glyphs.filter(
      (glyph) =>
        Math.abs(getDrop(glyph, bar)) < 2 &&
        getOverlapX(glyph, bar) > -1.5 * glyph.fontSize &&
        !usedGlyphs.has(glyph),
    );
    const terms = findTerms(bar, nearbyGlyphs);
    if (!terms) return true;
    const termGlyphs = terms.flat();
    for (const glyph of termGlyphs) usedGlyphs.add(glyph);
    const fontSize = Math.max(bodySize, getMedian(termGlyphs.map((glyph) => glyph.fontSize)));
    fractions.push({
      ...getUnion([bar, ...termGlyphs]),
      text: terms.map(formatTerm).join('/'),
      baseline: getCentreY(bar) + BAR_HEIGHT * fontSize,
      fontSize,
      isBold: false,
    });
    return false;
  });
  return { fractions, horizontalRules, glyphs: glyphs.filter((glyph) => !usedGlyphs.has(glyph)) };
}
