import {
  containsCentre,
  getCentreX,
  getCentreY,
  getHeight,
  getOverlapX,
  getWidth,
} from '../../geometry';
import { getLast, splitIntoRuns } from '../../sequences';
import type { Box } from '../../types';
import { getCoverage, mergeComponents, type Component, type PixelRun } from '../image/components';
import { isPrintedGlyph, type Glyph, type LineMetrics } from './glyphs';
import type { SeparatedInk } from './rules';
import { findMinimum } from '../../statistics';

const MIN_LEADER_DOT_COUNT = 5;
/** In ascents. */
const MIN_BOX_SPACING = 0.22;
/** In letter heights. */
const MIN_DIVIDER_LENGTH = 12;
const MAX_DIVIDER_TEXT_DISTANCE = 5;
const MIN_GUTTER_WIDTH = 1;

/** Matches a rule that spans its column, with text above and below and a gutter or margin at each end. */
function isDivider(rule: Box, letters: readonly Box[], letterHeight: number): boolean {
  if (getWidth(rule) < MIN_DIVIDER_LENGTH * letterHeight) return false;
  const gutterWidth = MIN_GUTTER_WIDTH * letterHeight;
  const nearbyLetters = letters.filter(
    (letter) =>
      getOverlapX(rule, letter) > -gutterWidth &&
      Math.abs(getCentreY(letter) - getCentreY(rule)) < MAX_DIVIDER_TEXT_DISTANCE * letterHeight,
  );
  return (
    nearbyLetters.every((letter) => getOverlapX(rule, letter) > 0) &&
    nearbyLetters.some(({ bottom }) => bottom < rule.top) &&
    nearbyLetters.some(({ top }) => top > rule.bottom)
  );
}

/** Matches a rule that has letters standing on it. */
function isUnderline(rule: Box, letters: readonly Box[], letterHeight: number): boolean {
  return letters.some(
    (letter) =>
      getOverlapX(rule, letter) > 0.8 * getWidth(letter) &&
      Math.abs(getCentreY(rule) - letter.bottom) < 0.7 * letterHeight,
  );
}

export function isAnswerLine(rule: Box, letters: readonly Box[], letterHeight: number): boolean {
  return !isUnderline(rule, letters, letterHeight) && !isDivider(rule, letters, letterHeight);
}

/** Returns the city-block distance from each corner of the box of `glyph` to its nearest pixel. */
function getCornerDistances({ left, top, right, bottom, runs }: Component): number[] {
  const getDistance = (measure: (run: PixelRun) => number): number =>
    measure(findMinimum(runs, measure)!);
  return [
    getDistance(({ y, start }) => start - left + (y - top)),
    getDistance(({ y, end }) => right - end + (y - top)),
    getDistance(({ y, start }) => start - left + (bottom - 1 - y)),
    getDistance(({ y, end }) => right - end + (bottom - 1 - y)),
  ];
}

/** Matches a hollow rectangle. Square corners and four unbroken sides tell it from "o", "D", "n" and "u". */
function isHollowBox(glyph: Component): boolean {
  const [width, height] = [getWidth(glyph), getHeight(glyph)];
  if (width < 0.8 * height || height < 8) return false;
  const { left, top, right, bottom } = glyph;
  const inset = 0.24 * height;
  const inner = {
    left: left + inset,
    top: top + inset,
    right: right - inset,
    bottom: bottom - inset,
  };
  if (getCoverage(glyph, inner) > 0.02 || Math.max(...getCornerDistances(glyph)) > 0.16 * height)
    return false;
  const [x, y] = [Math.floor(getCentreX(glyph)), Math.floor(getCentreY(glyph))];
  const sides = [
    { left: x, right: x + 1, top, bottom: inner.top },
    { left: x, right: x + 1, top: inner.bottom, bottom },
    { top: y, bottom: y + 1, left, right: inner.left },
    { top: y, bottom: y + 1, left: inner.right, right },
  ];
  return sides.every((side) => getCoverage(glyph, side) > 0);
}

/** Returns the empty answer boxes of a page that are too large to be linked as letters. */
export function findAnswerBoxes(
  { pieces, frames }: SeparatedInk,
  letterHeight: number,
): Component[] {
  return [...pieces, ...frames].filter((box) => {
    const isSized =
      getHeight(box) > 1.7 * letterHeight &&
      getHeight(box) < 6 * letterHeight &&
      getWidth(box) < 14 * letterHeight;
    return (
      isSized &&
      isHollowBox(box) &&
      !pieces.some(
        (piece) =>
          piece !== box && getHeight(piece) > 0.5 * letterHeight && containsCentre(box, piece),
      )
    );
  });
}

/** A small "o" can be as square as a box, but it stands closer to the letters beside it. */
function isInlineBox(glyph: Glyph, glyphs: readonly Glyph[], { ascent }: LineMetrics): boolean {
  if (!isPrintedGlyph(glyph) || getHeight(glyph) < 0.6 * ascent || !isHollowBox(glyph))
    return false;
  return !glyphs.some(
    (other) =>
      other !== glyph &&
      getHeight(other) > 0.6 * ascent &&
      -getOverlapX(glyph, other) < MIN_BOX_SPACING * ascent,
  );
}

function isOnBaseline(glyph: Box, { baseline, ascent }: LineMetrics): boolean {
  return glyph.top > baseline - 0.22 * ascent && getHeight(glyph) < 0.3 * ascent;
}

/** Marks empty boxes, underscores and dotted leaders among the `glyphs` of a line as blanks. */
export function extractBlanks(glyphs: readonly Glyph[], metrics: LineMetrics): Glyph[] {
  // A full stop beside an answer line stays apart from it.
  const isDash = (glyph: Box): boolean => getWidth(glyph) > 1.8 * getHeight(glyph);
  const groups = splitIntoRuns(glyphs, (next, run) => {
    const previous = getLast(run);
    return (
      isDash(previous) !== isDash(next) ||
      !isOnBaseline(previous, metrics) ||
      !isOnBaseline(next, metrics) ||
      next.left - previous.right > 0.7 * metrics.ascent
    );
  });
  return groups.flatMap((group) => {
    const first = group[0];
    const isBlank = isOnBaseline(first, metrics)
      ? group.length >= MIN_LEADER_DOT_COUNT ||
        group.some((glyph) => getWidth(glyph) > 0.8 * metrics.ascent)
      : isInlineBox(first, glyphs, metrics);
    return isBlank ? { ...mergeComponents(group), symbol: '____' as const } : group;
  });
}

/** Matches a line that starts with a solid disc or square, set apart at mid-height. */
export function isBullet(
  [first, second]: readonly Glyph[],
  { baseline, ascent }: LineMetrics,
): boolean {
  if (!first || !second || second.left - first.right < 0.25 * ascent) return false;
  const aspectRatio = getWidth(first) / getHeight(first);
  const elevation = (baseline - getCentreY(first)) / ascent;
  const isSized = getHeight(first) > 0.17 * ascent && getHeight(first) < 0.75 * ascent;
  return (
    isSized &&
    aspectRatio > 0.7 &&
    aspectRatio < 1.4 &&
    elevation > 0.2 &&
    elevation < 0.7 &&
    getCoverage(first) > 0.68
  );
}
