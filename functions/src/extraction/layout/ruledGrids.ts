import { containsCentre, getArea, getCentreX, getCentreY, getUnion, touchesAny } from '../geometry';
import { sortBy } from '../sequences';
import type { Box, PageGraphics } from '../types';
import type { Line } from './line';
import { getShare } from '../statistics';

const MIN_CELL_COUNT = 3;
const MIN_ENCLOSED_SHARE = 0.7;

/** Horizontal and vertical rules that are connected to each other. */
export interface Grid extends Box {
  horizontalRules: Box[];
  verticalRules: Box[];
}

export interface Cell extends Box {
  lines: Line[];
}

/** Moves the rules that touch `rule` out of `remaining`, and returns them. */
function takeTouchingRules(rule: Box, remaining: Set<Box>): Box[] {
  const touching = [...remaining].filter((other) => touchesAny(rule, [other]));
  for (const other of touching) remaining.delete(other);
  return touching;
}

/** Returns the grids of a page from the smallest up, so that a nested table precedes its frame. */
export function findGrids(graphics: PageGraphics): Grid[] {
  const remainingHorizontal = new Set(graphics.horizontalRules);
  const remainingVertical = new Set(graphics.verticalRules);
  const grids: Grid[] = [];
  for (const firstRule of remainingVertical) {
    remainingVertical.delete(firstRule);
    const horizontalRules: Box[] = [];
    const verticalRules = [firstRule];
    for (const verticalRule of verticalRules) {
      for (const horizontalRule of takeTouchingRules(verticalRule, remainingHorizontal)) {
        horizontalRules.push(horizontalRule);
        verticalRules.push(...takeTouchingRules(horizontalRule, remainingVertical));
      }
    }
    if (horizontalRules.length >= 2 && verticalRules.length >= 3) {
      grids.push({
        horizontalRules,
        verticalRules,
        ...getUnion([...horizontalRules, ...verticalRules]),
      });
    }
  }
  return sortBy(grids, getArea);
}

/** Returns the nearest rules around the centre of `line`. A side with no rule is infinite. */
function findEnclosure(grid: Grid, line: Line): Box {
  const [x, y] = [getCentreX(line), getCentreY(line)];
  const xs = grid.verticalRules.filter((rule) => rule.top <= y && rule.bottom >= y).map(getCentreX);
  const ys = grid.horizontalRules
    .filter((rule) => rule.left <= x && rule.right >= x)
    .map(getCentreY);
  return {
    left: Math.max(...xs.filter((ruleX) => ruleX <= x)),
    right: Math.min(...xs.filter((ruleX) => ruleX > x)),
    top: Math.max(...ys.filter((ruleY) => ruleY <= line.top + 1)),
    bottom: Math.min(
      ...ys.filter(
        (ruleY) => ruleY > line.baseline + 0.25 * line.fontSize || ruleY === Math.max(...ys),
      ),
    ),
  };
}

/** Returns the cells of `grid` that hold some of `lines`, or null when the rules form no table. */
export function fillCells(grid: Grid, lines: readonly Line[]): Cell[] | null {
  const enclosures = lines
    .filter((line) => containsCentre(grid, line))
    .map((line) => ({ line, box: findEnclosure(grid, line) }));
  if (getShare(enclosures, ({ box }) => Number.isFinite(getArea(box))) < MIN_ENCLOSED_SHARE)
    return null;

  const cells: Cell[] = [];
  for (const { line, box } of sortBy(enclosures, (enclosure) => enclosure.line.baseline)) {
    const cell = cells.find((other) => containsCentre(other, line));
    if (cell) {
      cell.lines.push(line);
    } else {
      const [left, right] = [Math.max(box.left, grid.left), Math.min(box.right, grid.right)];
      const [top, bottom] = [Math.max(box.top, grid.top), Math.min(box.bottom, grid.bottom)];
      cells.push({ left, right, top, bottom, lines: [line] });
    }
  }
  return cells.length >= MIN_CELL_COUNT ? cells : null;
}
