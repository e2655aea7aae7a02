import { getHeight, getWidth } from '../../geometry';
import type { Box, PageGraphics } from '../../types';
import {
  connectRuns,
  findComponents,
  getCoverage,
  sortRuns,
  type Component,
  type PixelRun,
} from '../image/components';
import { createGreyImage } from '../image/greyImage';
import { getSum } from '../../statistics';

export interface SeparatedInk {
  /** Components that may be text, including letters that were cut free from a rule. */
  pieces: Component[];
  /** Horizontal rules that belong to no table or frame: underlines and answer lines. */
  freeRules: Component[];
  /** The rules of tables and frames. */
  horizontalRules: Box[];
  verticalRules: Box[];
  frames: Component[];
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
  return findComponents(mask, 1).map((piece) => ({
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

/** The strokes of a large heading are long too, but its letters are compact and dense. */
function isLargeLettering(component: Component, letterHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  if (
    height > MAX_LETTER_HEIGHT * letterHeight ||
    width < 0.4 * letterHeight ||
    height < 2 * letterHeight
  )
    return false;
  return getCoverage(component) > (width < 1.5 * height ? 0.22 : 0.35);
}

function separateComponent(component: Component, letterHeight: number): Partial<SeparatedInk> {
  const [width, height] = [getWidth(component), getHeight(component)];
  if (
    Math.max(width, height) < MIN_RULE_LENGTH * letterHeight ||
    isLargeLettering(component, letterHeight)
  )
    return { pieces: [component] };
  if (height < 0.7 * letterHeight && component.area / width <= MAX_RULE_THICKNESS * letterHeight)
    return { freeRules: [component] };

  const isStraight = (run: PixelRun): boolean => getLength(run) >= MIN_STRAIGHT_RUN * letterHeight;
  const rowRuns = component.runs.filter(isStraight);
  // A bracket that touches a table is straight too, but shorter than its rules.
  const minColumnLength = Math.min(MIN_RULE_LENGTH * letterHeight, 0.6 * height);
  const columnRuns = transposeRuns(component.runs, component).filter(
    (run) => isStraight(run) && getLength(run) >= minColumnLength,
  );
  if (getSum([...rowRuns, ...columnRuns].map(getLength)) < MIN_STRAIGHT_SHARE * component.area) {
    return height <= MAX_LETTER_HEIGHT * letterHeight ? { pieces: [component] } : {};
  }

  const pieces = subtractRules(component, rowRuns, columnRuns).filter(
    (piece) =>
      getHeight(piece) >= 0.6 * letterHeight &&
      getHeight(piece) <= 2.5 * letterHeight &&
      getWidth(piece) >= 0.25 * letterHeight,
  );
  const connectRules = (runs: readonly PixelRun[]): Component[] =>
    connectRuns(sortRuns(runs)).filter((rule) => getHeight(rule) < letterHeight);
  if (columnRuns.length === 0) return { pieces, freeRules: connectRules(rowRuns) };
  const horizontalRules = connectRules(rowRuns);
  const verticalRules = connectRules(columnRuns).map(({ left, top, right, bottom }) => ({
    left: top,
    top: left,
    right: bottom,
    bottom: right,
  }));
  const isFrame = horizontalRules.length === 2 && verticalRules.length === 2;
  return { pieces, horizontalRules, verticalRules, frames: isFrame ? [component] : [] };
}

/** Separates table grids, frames and underlines from the `components` of a level page, and drops pictures. */
export function separateRules(
  components: readonly Component[],
  letterHeight: number,
): SeparatedInk {
  const parts = components.map((component) => separateComponent(component, letterHeight));
  return {
    pieces: parts.flatMap((part) => part.pieces ?? []),
    freeRules: parts.flatMap((part) => part.freeRules ?? []),
    horizontalRules: parts.flatMap((part) => part.horizontalRules ?? []),
    verticalRules: parts.flatMap((part) => part.verticalRules ?? []),
    frames: parts.flatMap((part) => part.frames ?? []),
  };
}

/** Returns the drawn lines of a page, which help layout analysis to find tables and sidebars. */
export function getPageGraphics({
  horizontalRules,
  verticalRules,
  frames,
}: SeparatedInk): PageGraphics {
  const toBoxes = (boxes: readonly Box[]): Box[] =>
    boxes.map(({ left, top, right, bottom }) => ({ left, top, right, bottom }));
  return {
    horizontalRules: toBoxes(horizontalRules),
    verticalRules: toBoxes(verticalRules),
    panels: toBoxes(frames),
    images: [],
  };
}
