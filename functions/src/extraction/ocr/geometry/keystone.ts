import type { Point } from '../../types';

/** The perspective that remains once lines are level, about the origin: margins lean or converge. */
export interface Keystone {
  /** The horizontal drift of a vertical line through the origin, per pixel downwards. */
  shear: number;
  /** The relative growth of the text, per pixel downwards. */
  convergence: number;
}

export const NO_KEYSTONE: Keystone = { shear: 0, convergence: 0 };

const MAX_SHEAR = 0.25;
const SHEAR_STEP = 0.005;
/** The largest relative change of scale between the top and the bottom of the text. */
const MAX_SCALE_CHANGE = 0.4;
const SCALE_CHANGE_STEP = 0.02;
/** A correction must align this much more than no correction does. */
const MIN_GAIN = 1.25;
const MIN_ALIGNMENT_SCORE = 6;

export function applyKeystone({ x, y }: Point, { shear, convergence }: Keystone): Point {
  const scale = 1 / (1 - convergence * y);
  return { x: (x + shear * y) * scale, y: y * scale };
}

export function removeKeystone({ x, y }: Point, { shear, convergence }: Keystone): Point {
  const scale = 1 + convergence * y;
  return { x: (x - shear * y) / scale, y: y / scale };
}

/** Counts the pairs of `points` that share a margin, with partial credit up to `tolerance`. */
function scoreAlignment(points: readonly Point[], keystone: Keystone, tolerance: number): number {
  const positions = new Float64Array(points.length);
  points.forEach((point, index) => (positions[index] = removeKeystone(point, keystone).x));
  positions.sort();
  let score = 0;
  for (let first = 0; first < positions.length; first++) {
    for (let second = first + 1; second < positions.length; second++) {
      const distance = positions[second]! - positions[first]!;
      if (distance >= tolerance) break;
      score += 1 - distance / tolerance;
    }
  }
  return score;
}

/** Searches for the keystone that best aligns `lineEnds` into vertical margins. */
export function fitKeystone(
  lineEnds: readonly Point[],
  textExtentHeight: number,
  letterHeight: number,
): Keystone {
  const tolerance = 0.5 * letterHeight;
  let best = NO_KEYSTONE;
  let bestScore = Math.max(
    MIN_ALIGNMENT_SCORE,
    MIN_GAIN * scoreAlignment(lineEnds, best, tolerance),
  );
  for (
    let scaleChange = -MAX_SCALE_CHANGE;
    scaleChange <= MAX_SCALE_CHANGE;
    scaleChange += SCALE_CHANGE_STEP
  ) {
    for (let shear = -MAX_SHEAR; shear <= MAX_SHEAR; shear += SHEAR_STEP) {
      const keystone = { shear, convergence: scaleChange / textExtentHeight };
      // A single margin fits many keystones equally well; the penalty selects the mildest.
      const penalty = 1 - 0.3 * Math.abs(scaleChange) - 0.3 * Math.abs(shear);
      const score = penalty * scoreAlignment(lineEnds, keystone, tolerance);
      if (score > bestScore) [best, bestScore] = [keystone, score];
    }
  }
  return best;
}
