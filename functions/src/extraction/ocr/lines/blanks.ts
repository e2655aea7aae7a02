import { getCentreY, getHeight, getOverlapX, getWidth } from '../../geometry';
import { getLast, splitIntoRuns } from '../../sequences';
import type { Box } from '../../types';
import { getCoverage, mergeComponents, type Component } from '../image/components';
import type { Glyph, LineMetrics } from './textLines';

const MIN_LEADER_DOT_COUNT = 5;

/** Tells an answer line from an underline or a divider, which has letters standing on it. */
export function isAnswerLine(rule: Box, letters: readonly Box[], letterHeight: number): boolean {
  return !letters.some(
    (letter) =>
      getOverlapX(rule, letter) > 0.8 * getWidth(letter) &&
      Math.abs(getCentreY(rule) - letter.bottom) < 0.7 * letterHeight,
  );
}

/** Matches an empty rectangle. Four straight, unbroken sides tell it from "0", "D", "n" and "u". */
function isEmptyBox(glyph: Component, { ascent }: LineMetrics): boolean {
  const [width, height] = [getWidth(glyph), getHeight(glyph)];
  if (height < 0.6 * ascent || width < 0.8 * height) return false;
  const { left, top, right, bottom } = glyph;
  const inset = 0.24 * height;
  const interior = {
    left: left + inset,
    top: top + inset,
    right: right - inset,
    bottom: bottom - inset,
  };
  if (getCoverage(glyph, interior) > 0.02) return false;

  const side = Math.max(2, 0.1 * height);
  const fractions = [0, 0.25, 0.5, 0.75, 1];
  return fractions.every((fractionX) =>
    fractions.every((fractionY) => {
      const isOnBorder = fractionX % 1 === 0 || fractionY % 1 === 0;
      const [x, y] = [left + fractionX * (width - side), top + fractionY * (height - side)];
      return (
        !isOnBorder ||
        getCoverage(glyph, { left: x, top: y, right: x + side, bottom: y + side }) >= 0.22
      );
    }),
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
      : !first.fraction && isEmptyBox(first, metrics);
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
