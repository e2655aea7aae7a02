import { getCentreX, getCentreY, getHeight, getOverlapX, getUnion, getWidth } from '../../geometry';
import { mergeComponents, type Component } from '../image/components';
import type { Glyph } from '../lines/glyphs';

/** Lengths in letter heights. */
const MIN_DIGIT_HEIGHT = 0.55;
const MAX_BAR_DISTANCE = 0.75;

function isBar(piece: Component, letterHeight: number): boolean {
  return (
    getWidth(piece) >= 0.45 * letterHeight &&
    getWidth(piece) >= 2.5 * getHeight(piece) &&
    getHeight(piece) < 0.3 * letterHeight
  );
}

/** Requires `part` to be centred on `bar` and to have no neighbour, as a word of a text line would. */
function isFractionPart(
  part: readonly Component[],
  row: readonly Component[],
  bar: Component,
  letterHeight: number,
): boolean {
  if (part.length === 0) return false;
  const box = getUnion(part);
  const isCentred = Math.abs(getCentreX(box) - getCentreX(bar)) < 0.25 * letterHeight;
  const fitsBar =
    getWidth(box) <= getWidth(bar) + 0.2 * letterHeight &&
    getWidth(bar) < getWidth(box) + 2.6 * letterHeight;
  const hasNeighbour = row.some(
    (other) => !part.includes(other) && -getOverlapX(box, other) < 0.25 * letterHeight,
  );
  return isCentred && fitsBar && !hasNeighbour;
}

/** Replaces each bar that has digits just above and below it, and those digits, with one glyph. */
export function extractFractions(pieces: readonly Component[], letterHeight: number): Glyph[] {
  const digits = pieces.filter((piece) => getHeight(piece) >= MIN_DIGIT_HEIGHT * letterHeight);
  const consumed = new Set<Component>();
  const fractions: Glyph[] = [];
  for (const bar of pieces.filter((piece) => isBar(piece, letterHeight))) {
    const isNear = (gap: number): boolean => gap >= 0 && gap <= MAX_BAR_DISTANCE * letterHeight;
    const isOverBar = (digit: Component): boolean =>
      !consumed.has(digit) && getOverlapX(bar, digit) > 0.5 * getWidth(digit);
    const rowAbove = digits.filter((digit) => isNear(bar.top - digit.bottom));
    const rowBelow = digits.filter((digit) => isNear(digit.top - bar.bottom));
    const [numerator, denominator] = [rowAbove.filter(isOverBar), rowBelow.filter(isOverBar)];
    if (
      !isFractionPart(numerator, rowAbove, bar, letterHeight) ||
      !isFractionPart(denominator, rowBelow, bar, letterHeight)
    )
      continue;

    const parts = [...numerator, bar, ...denominator];
    for (const part of parts) consumed.add(part);
    // The glyph takes the extent of a digit beside the bar, so that it joins that digit's line.
    const digitHeight = Math.max(letterHeight, getHeight(getUnion(numerator)));
    fractions.push({
      ...mergeComponents(parts),
      top: Math.round(getCentreY(bar) - 0.6 * digitHeight),
      bottom: Math.round(getCentreY(bar) + 0.4 * digitHeight),
      fraction: { numerator, denominator },
    });
  }
  return [...pieces.filter((piece) => !consumed.has(piece)), ...fractions];
}
