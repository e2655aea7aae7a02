import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import {
  getCentreX,
  getCentreY,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
  touchesAny,
} from '../geometry';
import { ANSWER_LINE } from '../layout/textPatterns';
import { sortBy } from '../sequences';
import type { Box, PageGraphics, PositionedWord } from '../types';
import { buildWords, MAX_SCRIPT_SIZE } from './buildWords';
import type { Glyph } from './readGlyphs';
import { getMedian } from '../statistics';

/** Distances are multiples of the font size. */
const MAX_BAR_WIDTH = 10;
const MAX_BAR_OVERHANG = 1.6;
const MAX_BLANK_OVERHANG = 3;
const MAX_CENTRE_OFFSET = 0.4;
const MAX_EXPONENT_RISE = 0.6;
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

/** An exponent is too high, for its font size, to be selected by its distance from `bar`. */
function addExponents(term: Glyph[], glyphs: Glyph[], bar: Box): Glyph[] {
  const exponents = glyphs.filter(
    (glyph) =>
      isWithinBar(glyph, bar) &&
      !term.includes(glyph) &&
      term.some(
        ({ baseline, fontSize, left }) =>
          glyph.fontSize <= fontSize * MAX_SCRIPT_SIZE &&
          glyph.left > left &&
          glyph.baseline < baseline &&
          glyph.baseline > baseline - MAX_EXPONENT_RISE * fontSize,
      ),
  );
  return sortBy([...term, ...exponents], (glyph) => glyph.left);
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
    !/\p{L}{3}|^[+×÷].|^x\d{2}|=/u.test(text) &&
    /[\p{L}\p{N}?]/u.test(text) &&
    Math.abs(getCentreX(box) - getCentreX(bar)) <= MAX_CENTRE_OFFSET * first.fontSize
  );
}

/** The line under a column subtraction also has a number above and below it. */
function isColumnSumLine(numerator: Glyph[], bar: Box, nearbyGlyphs: Glyph[]): boolean {
  const digitsAbove = selectTerm(nearbyGlyphs, bar, -2, -1.1).some((glyph) =>
    /\d/.test(glyph.text),
  );
  const row = nearbyGlyphs.filter(
    (glyph) => Math.abs(glyph.baseline - (numerator[0]?.baseline ?? 0)) < 0.1 * glyph.fontSize,
  );
  const text = sortBy(row, (glyph) => glyph.left)
    .map((glyph) => glyph.text)
    .join('');
  return digitsAbove && /^[+−–×x-][\d,.]+$/.test(text);
}

/** Returns the glyphs above and below `bar` when it is a fraction bar. One side may be left blank. */
function findTerms(bar: Box, nearbyGlyphs: Glyph[], isBorder: boolean): [Glyph[], Glyph[]] | null {
  const numerator = addExponents(selectTerm(nearbyGlyphs, bar, -0.95, 0.05), nearbyGlyphs, bar);
  const denominator = selectTerm(nearbyGlyphs, bar, 0.55, 1.5);
  const terms = [numerator, denominator].filter((term) => term.length > 0);
  if (terms.length === 0 || !terms.every((term) => isCentredTerm(term, bar, nearbyGlyphs)))
    return null;
  const glyphs = terms.flat();
  const overhang =
    (getWidth(bar) - getWidth(getUnion(glyphs))) / getMedian(glyphs.map((glyph) => glyph.fontSize));
  if (terms.length === 2) {
    const isFraction =
      !isBorder && overhang <= MAX_BAR_OVERHANG && !isColumnSumLine(numerator, bar, nearbyGlyphs);
    return isFraction ? [numerator, denominator] : null;
  }
  // The bar of a blank term may also be the border of its answer box.
  const isBesideEquals = nearbyGlyphs.some(
    (glyph) => glyph.text === '=' && Math.abs(getDrop(glyph, bar) - BAR_HEIGHT) < 0.35,
  );
  return isBesideEquals && overhang <= MAX_BLANK_OVERHANG ? [numerator, denominator] : null;
}

function createFractionWord(
  text: string,
  bar: Box,
  parts: (Glyph | PositionedWord)[],
  bodySize: number,
): PositionedWord {
  const fontSize = Math.max(bodySize, getMedian(parts.map((part) => part.fontSize)));
  const baseline = getCentreY(bar) + BAR_HEIGHT * fontSize;
  return { ...getUnion([bar, ...parts]), text, baseline, fontSize, isBold: false };
}

/** Returns everything above and below `bar` when it divides another fraction, else nothing. */
function findComplexTerms(
  bar: Box,
  glyphs: Glyph[],
  fractions: PositionedWord[],
): (Glyph | PositionedWord)[] {
  const innerFractions = fractions.filter(
    (fraction) =>
      getOverlapX(fraction, bar) > 0.9 * getWidth(fraction) &&
      getOverlapY(fraction, bar) > -0.5 * fraction.fontSize,
  );
  const parts = [...innerFractions, ...selectTerm(glyphs, bar, -2.2, 2.4)];
  const isAbove = (part: Box): boolean => getCentreY(part) < getCentreY(bar);
  return innerFractions.length > 0 && parts.some(isAbove) && !parts.every(isAbove) ? parts : [];
}

/**
 * Turns each numerator, bar and denominator into one word such as "3/4". A fraction of fractions
 * becomes U+FFFD, because its parts would otherwise read as different sums.
 */
export function extractStackedFractions(glyphs: Glyph[], graphics: PageGraphics): FractionSplit {
  const bodySize = getMedian(glyphs.map((glyph) => glyph.fontSize));
  const usedParts = new Set<Box>();
  const isUnused = (part: Box): boolean => !usedParts.has(part);
  const fractions: PositionedWord[] = [];

  for (const bar of sortBy(graphics.horizontalRules, getWidth)) {
    if (getWidth(bar) > MAX_BAR_WIDTH * bodySize) continue;
    const isBorder = touchesAny(bar, graphics.verticalRules);
    const nearbyGlyphs = glyphs.filter(
      (glyph) =>
        Math.abs(getDrop(glyph, bar)) < 2.4 &&
        getOverlapX(glyph, bar) > -1.5 * glyph.fontSize &&
        isUnused(glyph),
    );
    const complexTerms = isBorder
      ? []
      : findComplexTerms(bar, nearbyGlyphs, fractions.filter(isUnused));
    const terms = complexTerms.length > 0 ? null : findTerms(bar, nearbyGlyphs, isBorder);
    const parts = terms?.flat() ?? complexTerms;
    if (parts.length === 0) continue;
    for (const part of [bar, ...parts]) usedParts.add(part);
    fractions.push(
      createFractionWord(terms?.map(formatTerm).join('/') ?? UNREADABLE_MARK, bar, parts, bodySize),
    );
  }
  return {
    fractions: fractions.filter(isUnused),
    glyphs: glyphs.filter(isUnused),
    horizontalRules: graphics.horizontalRules.filter(isUnused),
  };
}
