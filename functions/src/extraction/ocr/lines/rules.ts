import { getHeight, getWidth } from '../../geometry';
import { connectRuns, findComponents, type Component, type PixelRun } from '../image/components';
import { createGreyImage } from '../image/greyImage';
import { getSum } from '../statistics';

export interface SeparatedInk {
  /** Components that may be text, including letters that were cut free from a rule. */
  pieces: Component[];
  /** Horizontal rules that belong to no table or frame: underlines and answer lines. */
  freeRules: Component[];
}

/** Lengths in letter heights. */
const MIN_RULE_LENGTH = 3.5;
const MIN_STRAIGHT_RUN = 2;
const MAX_RULE_THICKNESS = 0.45;
const MAX_LETTER_HEIGHT = 7;
/** A large component is a grid, frame or underline when straight runs make up this share of it. */
const MIN_STRAIGHT_SHARE = 0.3;

const getLength = (run: PixelRun): number => run.end - run.start;

function transposeRuns(runs: readonly PixelRun[], box: Component): PixelRun[] {
  const starts = new Int32Array(getWidth(box));
  const ends = new Int32Array(getWidth(box)).fill(-1);
  const columns: PixelRun[] = [];
  const closeColumn = (index: number): void => {
    if (ends[index]! >= 0)
      columns.push({ y: index + box.left, start: starts[index]!, end: ends[index]! });
  };
  for (const { y, start, end } of runs) {
    for (let index = start - box.left; index < end - box.left; index++) {
      if (ends[index] !== y) {
        closeColumn(index);
        starts[index] = y;
      }
      ends[index] = y + 1;
    }
  }
  starts.forEach((_, index) => closeColumn(index));
  return columns;
}

/** Returns what remains of `component` without the straight runs and the pixels beside them. */
function subtractRules(
  component: Component,
  rows: readonly PixelRun[],
  columns: readonly PixelRun[],
): Component[] {
  const { left, top } = component;
  const mask = createGreyImage(getWidth(component), getHeight(component));
  const fillRow = (y: number, start: number, end: number, value: number): void => {
    const offset = (y - top) * mask.width - left;
    if (y >= top)
      mask.pixels.fill(
        value,
        offset + Math.max(left, start),
        offset + Math.min(component.right, end),
      );
  };
  for (const { y, start, end } of component.runs) fillRow(y, start, end, 1);
  for (const { y, start, end } of rows)
    for (const row of [y - 1, y, y + 1]) fillRow(row, start, end, 0);
  for (const { y: x, start, end } of columns)
    for (let y = start; y < end; y++) fillRow(y, x - 1, x + 2, 0);
  return findComponents(mask).map((piece) => ({
    left: piece.left + left,
    right: piece.right + left,
    top: piece.top + top,
    bottom: piece.bottom + top,
    area: piece.area,
    runs: piece.runs.map(({ y, start, end }) => ({
      y: y + top,
      start: start + left,
      end: end + left,
    })),
  }));
}

function separateComponent(component: Component, letterHeight: number): SeparatedInk {
  const [width, height] = [getWidth(component), getHeight(component)];
  const intact = {
    pieces: height <= MAX_LETTER_HEIGHT * letterHeight ? [component] : [],
    freeRules: [],
  };
  if (Math.max(width, height) < MIN_RULE_LENGTH * letterHeight) return intact;
  if (height < 0.7 * letterHeight && component.area / width <= MAX_RULE_THICKNESS * letterHeight) {
    return { pieces: [], freeRules: [component] };
  }

  const isStraight = (run: PixelRun): boolean => getLength(run) >= MIN_STRAIGHT_RUN * letterHeight;
  const rows = component.runs.filter(isStraight);
  const columns = transposeRuns(component.runs, component).filter(isStraight);
  const straightArea = getSum([...rows, ...columns].map(getLength));
  // The strokes of a large heading are long too, but thick in proportion to the letter.
  const isThin =
    component.area / (width + height) < Math.max(0.06 * Math.min(width, height), letterHeight);
  const isLargeLetter =
    width < 1.5 * height &&
    height <= MAX_LETTER_HEIGHT * letterHeight &&
    component.area > 0.22 * width * height &&
    width > 0.4 * letterHeight;
  if (isLargeLetter || straightArea < MIN_STRAIGHT_SHARE * component.area) return intact;
  if (
    !isThin &&
    height <= MAX_LETTER_HEIGHT * letterHeight &&
    component.area > 0.3 * width * height
  )
    return intact;

  const isLetterLike = (piece: Component): boolean =>
    getHeight(piece) >= 0.6 * letterHeight &&
    getHeight(piece) <= 2.5 * letterHeight &&
    getWidth(piece) >= 0.25 * letterHeight;
  return {
    pieces: subtractRules(component, rows, columns).filter(isLetterLike),
    freeRules: columns.length === 0 ? connectRuns(rows) : [],
  };
}

/** Removes table grids, frames, underlines and pictures from the `components` of a level page. */
export function separateRules(
  components: readonly Component[],
  letterHeight: number,
): SeparatedInk {
  const parts = components.map((component) => separateComponent(component, letterHeight));
  return {
    pieces: parts.flatMap((part) => part.pieces),
    freeRules: parts.flatMap((part) => part.freeRules),
  };
}
