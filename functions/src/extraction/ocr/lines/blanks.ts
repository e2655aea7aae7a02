import { getCentreY, getHeight, getOverlapX, getWidth } from '../../geometry';
import { getLast, splitIntoRuns } from '../../sequences';
import type { Box } from '../../types';
import { getCoverage, mergeComponents, type Component } from '../image/components';
import { getSum } from '../statistics';
import type { Glyph, LineMetrics } from './textLines';

const MIN_LEADER_DOT_COUNT = 5;

/** Tells an answer line from an underline, which has letters standing on it. */
export function isAnswerLine(rule: Box, letters: readonly Box[], letterHeight: number): boolean {
  const standing = letters.filter(
    (letter) =>
      getOverlapX(rule, letter) > 0 &&
      Math.abs(letter.bottom - getCentreY(rule)) < 0.6 * letterHeight,
  );
  return getSum(standing.map(getWidth)) < 0.15 * getWidth(rule);
}

/** Matches an empty rectangle. Its inked corners tell it from "0", "O" and "D". */
function isEmptyBox(glyph: Component, { ascent }: LineMetrics): boolean {
  const [width, height] = [getWidth(glyph), getHeight(glyph)];
  if (height < 0.6 * ascent || width < 0.8 * height || glyph.area > 0.55 * width * height)
    return false;
  const inset = 0.24 * height;
  const { left, top, right, bottom } = glyph;
  const interior = {
    left: left + inset,
    top: top + inset,
    right: right - inset,
    bottom: bottom - inset,
  };
  if (getCoverage(glyph, interior) > 0.02) return false;
  const side = Math.max(2, 0.12 * height);
  return [left, right - side].every((x) =>
    [top, bottom - side].every(
      (y) => getCoverage(glyph, { left: x, top: y, right: x + side, bottom: y + side }) >= 0.4,
    ),
  );
}

function isOnBaseline(glyph: Box, { baseline, ascent }: LineMetrics): boolean {
  return glyph.top > baseline - 0.22 * ascent && getHeight(glyph) < 0.3 * ascent;
}

/** Marks empty boxes, underscores and dotted leaders among the `glyphs` of a line as blanks. */
export function extractBlanks(glyphs: readonly Glyph[], metrics: LineMetrics): Glyph[] {
  const groups = splitIntoRuns(glyphs, (next, run) => {
    const previous = getLast(run);
    return (
      previous.symbol !== next.symbol ||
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
