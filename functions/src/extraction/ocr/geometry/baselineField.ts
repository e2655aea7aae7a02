import { getCentreX, getCentreY, getHeight } from '../../geometry';
import type { Box } from '../../types';
import { clamp } from '../../statistics';

/** Two letters of equal height in one line, which would be level on a flat page. */
export interface LevelPair {
  startX: number;
  endX: number;
  y: number;
  rise: number;
}

/** Returns how far the text line that crosses the middle of the page at `lineY` has dropped at `x`. */
export type BaselineField = (x: number, lineY: number) => number;

/** A linear combination of the grid's node values. */
type Terms = [nodeIndex: number, coefficient: number][];

const COLUMN_COUNT = 17;
const ROW_COUNT = 7;
const NODE_COUNT = COLUMN_COUNT * ROW_COUNT;
const PAIR_OFFSETS = [2, 3, 5, 8, 13, 21];
const MAX_PAIR_COUNT = 4000;
const SMOOTHNESS_WEIGHT = 0.25;
/** The outlier scale of each reweighting round, in letter heights. */
const OUTLIER_SCALES = [2, 0.5, 0.2, 0.1, 0.07];

export function findLevelPairs(chains: readonly Box[][]): LevelPair[] {
  const pairs: LevelPair[] = [];
  for (const chain of chains) {
    chain.forEach((start, index) => {
      for (const offset of PAIR_OFFSETS) {
        const end = chain[index + offset];
        if (!end || Math.abs(getHeight(end) - getHeight(start)) > 0.12 * getHeight(start)) continue;
        const [startY, endY] = [getCentreY(start), getCentreY(end)];
        pairs.push({
          startX: getCentreX(start),
          endX: getCentreX(end),
          y: (startY + endY) / 2,
          rise: endY - startY,
        });
      }
    });
  }
  const stride = Math.ceil(pairs.length / MAX_PAIR_COUNT);
  return pairs.filter((pair, index) => index % stride === 0 && pair.endX > pair.startX);
}

/** Returns the bilinear interpolation at (`x`, `y`), which extrapolates outside `extent`. */
function getInterpolationTerms(extent: Box, x: number, y: number, sign = 1): Terms {
  const gridX = ((x - extent.left) / (extent.right - extent.left)) * (COLUMN_COUNT - 1);
  const gridY = ((y - extent.top) / getHeight(extent)) * (ROW_COUNT - 1);
  const column = clamp(Math.floor(gridX), 0, COLUMN_COUNT - 2);
  const row = clamp(Math.floor(gridY), 0, ROW_COUNT - 2);
  const [fractionX, fractionY, node] = [gridX - column, gridY - row, row * COLUMN_COUNT + column];
  return [
    [node, sign * (1 - fractionX) * (1 - fractionY)],
    [node + 1, sign * fractionX * (1 - fractionY)],
    [node + COLUMN_COUNT, sign * (1 - fractionX) * fractionY],
    [node + COLUMN_COUNT + 1, sign * fractionX * fractionY],
  ];
}

function evaluateTerms(terms: Terms, nodes: Float64Array): number {
  return terms.reduce((sum, term) => sum + nodes[term[0]]! * term[1], 0);
}

/** Adds `terms` = `target` to normal equations whose last column is the right-hand side. */
function addEquation(matrix: Float64Array[], terms: Terms, target: number, weight: number): void {
  for (const term of terms) {
    const row = matrix[term[0]]!;
    const scaled = weight * term[1];
    for (const other of terms) row[other[0]]! += scaled * other[1];
    row[NODE_COUNT]! += scaled * target;
  }
}

/** Penalises curvature and pins the middle column. Skew and perspective have almost no penalty. */
function createSmoothnessEquations(): Float64Array[] {
  const matrix = Array.from({ length: NODE_COUNT }, () => new Float64Array(NODE_COUNT + 1));
  const addCurvature = (node: number, step: number): void =>
    addEquation(
      matrix,
      [
        [node - step, 1],
        [node, -2],
        [node + step, 1],
      ],
      0,
      SMOOTHNESS_WEIGHT,
    );
  for (let node = 0; node < NODE_COUNT; node++) {
    const [row, column] = [Math.floor(node / COLUMN_COUNT), node % COLUMN_COUNT];
    if (column > 0 && column < COLUMN_COUNT - 1) addCurvature(node, 1);
    if (row > 0 && row < ROW_COUNT - 1) addCurvature(node, COLUMN_COUNT);
    addEquation(matrix, [[node, 1]], 0, column === (COLUMN_COUNT - 1) / 2 ? 1000 : 1e-5);
  }
  return matrix;
}

/** Gaussian elimination, in place. The matrix is positive definite, so it needs no pivoting. */
function solveEquations(matrix: Float64Array[]): Float64Array {
  matrix.forEach((pivotRow, pivot) => {
    for (const row of matrix) {
      if (row === pivotRow || row[pivot] === 0) continue;
      const factor = row[pivot]! / pivotRow[pivot]!;
      for (let column = pivot; column <= NODE_COUNT; column++)
        row[column]! -= factor * pivotRow[column]!;
    }
  });
  return Float64Array.from(matrix, (row, index) => row[NODE_COUNT]! / row[index]!);
}

/** Fits a smooth surface over `extent` that makes `pairs` level, by reweighted least squares. */
export function fitBaselineField(
  pairs: readonly LevelPair[],
  extent: Box,
  letterHeight: number,
): BaselineField {
  let nodes: Float64Array = new Float64Array(NODE_COUNT);
  const getDrop: BaselineField = (x, lineY) =>
    evaluateTerms(getInterpolationTerms(extent, x, lineY), nodes);
  for (const outlierScale of OUTLIER_SCALES) {
    const matrix = createSmoothnessEquations();
    for (const { startX, endX, y, rise } of pairs) {
      const lineY = findLineY(getDrop, (startX + endX) / 2, y);
      const terms = getInterpolationTerms(extent, endX, lineY).concat(
        getInterpolationTerms(extent, startX, lineY, -1),
      );
      const residual = (rise - evaluateTerms(terms, nodes)) / (outlierScale * letterHeight);
      addEquation(matrix, terms, rise, 1 / (1 + residual * residual));
    }
    nodes = solveEquations(matrix);
  }
  return getDrop;
}

/** Inverts `field`: returns the `lineY` of the text line that passes through (`x`, `y`). */
export function findLineY(field: BaselineField, x: number, y: number): number {
  return y - field(x, y - field(x, y));
}
