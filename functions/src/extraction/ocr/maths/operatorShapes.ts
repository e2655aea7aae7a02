import { getCentreX, getCentreY, getHeight, getWidth } from '../../geometry';
import type { Box, Point } from '../../types';
import { sampleImage, type RawGreyImage } from '../image/greyImage';
import { findMinimum, getMean, getMedian, getSum } from '../../statistics';

export type Operator = '+' | '-' | '×' | '÷' | '=';

/** `ambiguous` is a mark that may be an operator, such as a cross too blurred to tell "+" from "÷". */
export type OperatorShape = Operator | 'ambiguous';

/** Returns the ink level at an offset from a centre, in units of half the glyph's width. */
type Sampler = (x: number, y: number) => number;

const SIDES = [-1, 1];
/** The stem of "+" is as dark as its bar at the same distance. That of "÷" fades between bar and dot. */
const MIN_PLUS_STEM_RATIO = 0.86;
const MAX_DIVISION_STEM_RATIO = 0.7;
const MAX_PLUS_DIP = 0.18;
const MIN_DIVISION_DIP = 0.25;
const MIN_SPREAD_STEM_RATIO = 0.72;
const MAX_SPREAD_STEM_DIP = 0.33;
/** Ink above and below the middle of a bar, as a fraction of the bar's level. */
const MAX_MINUS_STEM_LEVEL = 0.2;
const MIN_STEM_LEVEL = 0.3;

function getEvenlySpacedValues(first: number, last: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );
}

function createSampler(ink: RawGreyImage, glyph: Box, centreX: number, centreY: number): Sampler {
  const radius = getWidth(glyph) / 2;
  return (x, y) => sampleImage(ink, centreX + x * radius, centreY + y * radius);
}

/** Returns the point where the darkest row of `glyph` meets the darkest column near its middle. */
function findCrossing(ink: RawGreyImage, glyph: Box): Point {
  const rowY = findMinimum(getEvenlySpacedValues(glyph.top, glyph.bottom, 33), (y) => {
    const sample = createSampler(ink, glyph, getCentreX(glyph), y);
    return -getSum([-0.7, -0.5, 0.5, 0.7].flatMap((x) => [sample(x, -0.08), sample(x, 0.08)]));
  })!;
  const columnX = findMinimum(
    getEvenlySpacedValues(-0.12, 0.12, 13).map(
      (offset) => getCentreX(glyph) + offset * getWidth(glyph),
    ),
    (x) => {
      const sample = createSampler(ink, glyph, x, rowY);
      return -getSum([-0.7, -0.5, 0.5, 0.7].flatMap((y) => [sample(-0.08, y), sample(0.08, y)]));
    },
  )!;
  return { x: columnX, y: rowY };
}

function isEqualsSign(ink: RawGreyImage, glyph: Box): boolean {
  if (getWidth(glyph) < 0.9 * getHeight(glyph)) return false;
  return [0.2, 0.5, 0.8].every((fraction) => {
    const getLevels = (first: number, last: number): number[] =>
      getEvenlySpacedValues(first, last, 4).map((y) =>
        sampleImage(ink, glyph.left + fraction * getWidth(glyph), glyph.top + y * getHeight(glyph)),
      );
    const barLevel = Math.min(
      Math.max(...getLevels(0.05, 0.28)),
      Math.max(...getLevels(0.72, 0.95)),
    );
    return Math.min(...getLevels(0.42, 0.58)) < 0.9 * barLevel;
  });
}

function isMultiplicationSign(ink: RawGreyImage, glyph: Box): boolean {
  const aspectRatio = getHeight(glyph) / getWidth(glyph);
  if (aspectRatio < 0.7 || aspectRatio > 1.4) return false;
  const sample = createSampler(ink, glyph, getCentreX(glyph), getCentreY(glyph));
  const corners = SIDES.flatMap((x) => SIDES.map((y) => sample(0.64 * x, 0.64 * y * aspectRatio)));
  const edges = SIDES.flatMap((side) => [
    sample(0.9 * side, 0),
    sample(0, 0.9 * side * aspectRatio),
  ]);
  const centre = sample(0, 0);
  return (
    getMean(edges) < 0.85 * getMean(corners) &&
    Math.min(...corners) > 0.3 * centre &&
    centre > 0.8 * Math.max(...corners)
  );
}

/** Returns the least ratio of the stem's ink to the bar's at each of `distances` from the centre, summed over `offsets` across each. */
function measureStemRatio(sample: Sampler, distances: number[], offsets: number[]): number {
  const sumArms = (getLevel: Sampler, distance: number): number =>
    getSum(SIDES.flatMap((side) => offsets.map((offset) => getLevel(side * distance, offset))));
  return Math.min(
    ...distances.map(
      (distance) => sumArms((y, x) => sample(x, y), distance) / sumArms(sample, distance),
    ),
  );
}

/** A thin stem that straddles two pixel columns is pale, but across its whole width it holds the bar's ink. */
function hasSpreadStem(sample: Sampler, stemDip: number): boolean {
  const [distances, offsets] = [
    getEvenlySpacedValues(0.45, 0.65, 5),
    getEvenlySpacedValues(-0.36, 0.36, 7),
  ];
  return (
    stemDip < MAX_SPREAD_STEM_DIP &&
    measureStemRatio(sample, distances, offsets) > MIN_SPREAD_STEM_RATIO
  );
}

/** Returns the depth of the deepest dip along the stem, as a fraction of the lower peak beside it. */
function measureStemDip(sample: Sampler): number {
  const levels = getEvenlySpacedValues(0.1, 0.95, 18).map((distance) =>
    getMean(SIDES.map((side) => sample(0, side * distance))),
  );
  return Math.max(
    ...levels.map(
      (level, index) =>
        1 -
        level /
          Math.max(
            1,
            Math.min(Math.max(...levels.slice(0, index + 1)), Math.max(...levels.slice(index))),
          ),
    ),
  );
}

/** Tells "+" from "÷". A pale stem alone does not decide, since a condensed "+" has one too. */
function classifyCross(sample: Sampler, glyph: Box, centre: Point): OperatorShape | undefined {
  const stemRatio = measureStemRatio(
    sample,
    getEvenlySpacedValues(0.25, 0.65, 7),
    [-0.12, 0, 0.12],
  );
  const stemDip = measureStemDip(sample);
  const aspectRatio = getHeight(glyph) / getWidth(glyph);
  const isCondensedPlus = aspectRatio >= 1.1 && stemDip < MAX_PLUS_DIP && stemRatio > 0.66;
  if (stemRatio >= MIN_PLUS_STEM_RATIO || isCondensedPlus) {
    // A thin "4" is a cross as well, but its bar is low.
    const isCentred =
      Math.abs(centre.y - getCentreY(glyph)) <= Math.max(1, 0.09 * getHeight(glyph));
    return isCentred ? '+' : undefined;
  }
  // Blur can fill the dips of a small "÷", which is then no taller than it is wide.
  const hasDots = stemDip >= MIN_DIVISION_DIP || aspectRatio <= 1;
  const isDivision =
    hasDots && stemRatio <= MAX_DIVISION_STEM_RATIO && !hasSpreadStem(sample, stemDip);
  return isDivision ? '÷' : 'ambiguous';
}

/** Tells "-", "+" and "÷" apart. It looks outside the box, since a faint dot may have been lost. */
function classifyBar(ink: RawGreyImage, glyph: Box): OperatorShape | undefined {
  const centre = findCrossing(ink, glyph);
  const sample = createSampler(ink, glyph, centre.x, centre.y);
  const barLevels = getEvenlySpacedValues(-0.45, 0.45, 7).map((x) => sample(x, 0));
  const barLevel = getMedian(barLevels);
  if (Math.min(...barLevels) < 0.55 * barLevel) return undefined;

  const stemLevels = SIDES.map((side) => {
    const getExcess = (y: number): number =>
      sample(0, side * y) - getMean(SIDES.map((x) => sample(0.6 * x, side * y)));
    return Math.max(...getEvenlySpacedValues(0.45, 1.2, 9).map(getExcess)) / barLevel;
  });
  const isFlat = getWidth(glyph) > 1.25 * getHeight(glyph);
  if (
    isFlat &&
    Math.min(...stemLevels) < MAX_MINUS_STEM_LEVEL &&
    Math.max(...stemLevels) < MIN_STEM_LEVEL
  )
    return '-';
  const corners = SIDES.flatMap((x) => SIDES.map((y) => sample(0.72 * x, 0.72 * y)));
  if (Math.max(...corners) > 0.5 * barLevel || getHeight(glyph) > 1.6 * getWidth(glyph))
    return undefined;
  if (Math.min(...stemLevels) < MIN_STEM_LEVEL) return isFlat ? 'ambiguous' : undefined;

  return classifyCross(sample, glyph, centre);
}

/** Identifies an operator from its grey levels, which survive blur better than its outline does. */
export function matchOperatorShape(ink: RawGreyImage, glyph: Box): OperatorShape | undefined {
  if (isEqualsSign(ink, glyph)) return '=';
  return isMultiplicationSign(ink, glyph) ? '×' : classifyBar(ink, glyph);
}
