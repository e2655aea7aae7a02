import { getOverlapY, getUnion } from '../geometry';
import { getAdjacentPairs, sortBy } from '../sequences';
import type { Box } from '../types';
import { getFontSize, type Line } from './line';
import { getMedian } from '../statistics';

/** Distances are multiples of the font size. */
const MIN_GUTTER_WIDTH = 0.3;
const SECTION_GAP = 3.2;
const PARAGRAPH_GAP = 1.4;

export interface Interval {
  left: number;
  right: number;
}

/** Lines that overlap, directly or through each other, along one axis. */
export interface Strip extends Box {
  lines: Line[];
}

/** A range of bands, with `end` exclusive, that a vertical gutter divides. */
export interface DividedSection {
  start: number;
  end: number;
}

function splitIntoStrips(
  lines: readonly Line[],
  start: 'top' | 'left',
  end: 'bottom' | 'right',
  minGap: number,
): Strip[] {
  const groups: Line[][] = [];
  let edge = -Infinity;
  for (const line of sortBy(lines, (item) => item[start])) {
    if (line[start] - edge > minGap) groups.push([]);
    groups.at(-1)?.push(line);
    edge = Math.max(edge, line[end]);
  }
  return groups.map((group) => ({ lines: group, ...getUnion(group) }));
}

/** Splits `lines` at every horizontal strip of white space, top to bottom. */
export function splitIntoBands(lines: readonly Line[]): Strip[] {
  return splitIntoStrips(lines, 'top', 'bottom', 0);
}

/** Splits `lines` at every vertical strip of white space, left to right. */
export function splitIntoColumns(lines: readonly Line[], fontSize: number): Strip[] {
  return splitIntoStrips(lines, 'left', 'right', MIN_GUTTER_WIDTH * fontSize);
}

export function getGutter(leftColumn: Box, rightColumn: Box): Interval {
  return { left: leftColumn.right, right: rightColumn.left };
}

function findRulesInGutter(verticalRules: readonly Box[], gutter: Interval): Box[] {
  return verticalRules.filter((rule) => rule.left >= gutter.left && rule.right <= gutter.right);
}

/** Returns the widest part of `gutter` that the lines of `band` leave free. */
function narrowGutter(gutter: Interval, band: Strip): Interval {
  let widest = { left: gutter.left, right: gutter.left };
  let left = gutter.left;
  for (const line of [
    ...sortBy(band.lines, (item) => item.left),
    { left: gutter.right, right: gutter.right },
  ]) {
    const right = Math.min(line.left, gutter.right);
    if (right - left > widest.right - widest.left) widest = { left, right };
    left = Math.max(left, line.right);
  }
  return widest;
}

interface Search {
  bands: Strip[];
  fontSize: number;
  maxBandGap: number;
  verticalRules: readonly Box[];
}

function isBridged({ verticalRules }: Search, gutter: Interval, first: Box, second: Box): boolean {
  return findRulesInGutter(verticalRules, gutter).some(
    (rule) => getOverlapY(rule, first) > 0 && getOverlapY(rule, second) > 0,
  );
}

/** Follows `gutter` from band `index` in `direction`, and returns the last band that it passes. */
function followGutter(
  search: Search,
  gutter: Interval,
  index: number,
  direction: 1 | -1,
): [Interval, number] {
  for (let current = index; ; current += direction) {
    const band = search.bands[current];
    const next = search.bands[current + direction];
    if (!band || !next) return [gutter, current];
    const narrowed = narrowGutter(gutter, next);
    if (narrowed.right - narrowed.left <= MIN_GUTTER_WIDTH * search.fontSize)
      return [gutter, current];
    const isSectionBreak =
      -getOverlapY(band, next) > search.maxBandGap && !isBridged(search, narrowed, band, next);
    if (isSectionBreak) return [gutter, current];
    gutter = narrowed;
  }
}

/** Returns `section` without the one-sided bands that a paragraph gap sets apart at either end. */
function trimSection(
  search: Search,
  { start, end }: DividedSection,
  gutter: Interval,
  shared: Box,
): DividedSection {
  const trimmed = { start, end };
  getAdjacentPairs(search.bands.slice(start, end)).forEach(([upper, lower], offset) => {
    if (
      lower.top - upper.bottom <= PARAGRAPH_GAP * search.fontSize ||
      isBridged(search, gutter, upper, lower)
    )
      return;
    if (upper.bottom < shared.top) trimmed.start = start + offset + 1;
    if (lower.top > shared.bottom) trimmed.end = Math.min(trimmed.end, start + offset + 1);
  });
  return trimmed;
}

/** Returns the vertical extent that has text on both sides of `gutter`. */
function getSharedExtent(bands: Strip[], gutter: Interval): Box {
  const lines = bands.flatMap((band) => band.lines);
  const leftSide = getUnion(lines.filter((line) => line.right <= gutter.left));
  const rightSide = getUnion(lines.filter((line) => line.right > gutter.left));
  return {
    ...gutter,
    top: Math.max(leftSide.top, rightSide.top),
    bottom: Math.min(leftSide.bottom, rightSide.bottom),
  };
}

/** Returns the bands along the tallest gutter, or null when `bands` form a single column. */
export function findDividedSection(
  bands: Strip[],
  verticalRules: readonly Box[],
): DividedSection | null {
  const fontSize = getFontSize(bands.flatMap((band) => band.lines));
  const medianGap = getMedian(
    getAdjacentPairs(bands).map(([upper, lower]) => lower.top - upper.bottom),
  );
  const search = {
    bands,
    fontSize,
    verticalRules,
    maxBandGap: Math.max(SECTION_GAP * fontSize, 1.5 * medianGap),
  };
  const followed: (DividedSection & Interval)[] = [];
  let best: { section: DividedSection; height: number } | null = null;

  for (const [index, band] of bands.entries()) {
    // The lines of two columns may alternate instead of sharing a band.
    const seedLines =
      band.lines.length > 1 ? band.lines : [...band.lines, ...(bands[index + 1]?.lines ?? [])];
    for (const [leftColumn, rightColumn] of getAdjacentPairs(
      splitIntoColumns(seedLines, fontSize),
    )) {
      const seed = getGutter(leftColumn, rightColumn);
      if (
        followed.some(
          (other) => index < other.end && seed.left <= other.left && seed.right >= other.right,
        )
      )
        continue;
      const [lowerGutter, lastIndex] = followGutter(search, seed, index, 1);
      const [gutter, start] = followGutter(search, lowerGutter, index, -1);
      const section = { start, end: lastIndex + 1 };
      followed.push({ ...section, ...gutter });
      const shared = getSharedExtent(bands.slice(start, section.end), gutter);
      const height = shared.bottom - shared.top;
      if (height > (best?.height ?? 0))
        best = { section: trimSection(search, section, gutter, shared), height };
    }
  }
  return best?.section ?? null;
}
