import { getArea, getBoundingBox, getCentreY, getHeight, getWidth } from '../geometry';
import { getAdjacentPairs, sortBy, splitIntoRuns } from '../sequences';
import type { Box, PageGraphics } from '../types';
import { getLuma, type PageObject, type PathObject, type Vertex } from './readPageObjects';

const MAX_RULE_THICKNESS = 2.5;
const MIN_RULE_LENGTH = 3;
const MAX_RULE_SLOPE_OFFSET = 0.8;
/** Table borders are drawn cell by cell, and dashed lines dash by dash. */
const MAX_RULE_GAP = 3;
const MIN_PANEL_SIDE = 9;
const MAX_PANEL_VERTEX_COUNT = 40;
const WHITE_LUMA = 252;
/** Layout compares every line with these, so only the largest of each kind are kept. */
const MAX_SHAPE_COUNT = 600;

function getThickness(box: Box): number {
  return Math.min(getWidth(box), getHeight(box));
}

function transposeBox({ left, right, top, bottom }: Box): Box {
  return { left: top, right: bottom, top: left, bottom: right };
}

function selectLargest(boxes: Box[], getSize: (box: Box) => number): Box[] {
  return sortBy(boxes, (box) => -getSize(box)).slice(0, MAX_SHAPE_COUNT);
}

function getStraightEdges(outline: Vertex[]): Box[] {
  return getAdjacentPairs(outline)
    .filter(([, end]) => end.segment === 'line')
    .map(getBoundingBox)
    .filter(
      (edge) => getThickness(edge) <= MAX_RULE_SLOPE_OFFSET && getWidth(edge) + getHeight(edge) > 1,
    );
}

function mergeCollinearRules(horizontalRules: Box[]): Box[] {
  const levels = splitIntoRuns(
    sortBy(horizontalRules, getCentreY),
    (rule, level) => getCentreY(rule) - getCentreY(level[0]) > 1.2,
  );
  const merged = levels.flatMap((level) => {
    const rules: Box[] = [];
    for (const rule of sortBy(level, (box) => box.left)) {
      const previous = rules.at(-1);
      if (previous && rule.left - previous.right <= MAX_RULE_GAP) {
        previous.right = Math.max(previous.right, rule.right);
      } else {
        rules.push({ left: rule.left, right: rule.right, top: rule.top, bottom: rule.bottom });
      }
    }
    return rules;
  });
  return selectLargest(
    merged.filter((rule) => getWidth(rule) >= MIN_RULE_LENGTH),
    getWidth,
  );
}

function collectPath(path: PathObject, rules: Box[], panels: Box[]): void {
  const isVisible = path.isStroked || (path.fill !== null && getLuma(path.fill) < WHITE_LUMA);
  if (!isVisible && !path.fill) return;
  for (const outline of splitIntoRuns(path.vertices, (vertex) => vertex.segment === 'move')) {
    const box = getBoundingBox(outline);
    if (getThickness(box) <= MAX_RULE_THICKNESS) {
      if (isVisible) rules.push(box);
    } else if (isVisible && outline.length <= MAX_PANEL_VERTEX_COUNT) {
      const edges = getStraightEdges(outline);
      rules.push(...edges);
      if (edges.length >= 2 && getThickness(box) >= MIN_PANEL_SIDE) panels.push(box);
    }
  }
}

/** Returns the rules, panels and images among `objects`. */
export function collectGraphics(objects: readonly PageObject[]): PageGraphics {
  const rules: Box[] = [];
  const panels: Box[] = [];
  const images: Box[] = [];
  for (const object of objects) {
    if (object.type === 'path') collectPath(object, rules, panels);
    else if (object.type === 'shading') panels.push(object);
    else if (object.type === 'image' && getThickness(object) > 0) {
      // TeX draws fraction bars and table rules as one-pixel images.
      (getThickness(object) <= MAX_RULE_THICKNESS ? rules : images).push(object);
    }
  }
  const verticalRules = rules.filter((rule) => getHeight(rule) > getWidth(rule));
  return {
    horizontalRules: mergeCollinearRules(rules.filter((rule) => getWidth(rule) > getHeight(rule))),
    verticalRules: mergeCollinearRules(verticalRules.map(transposeBox)).map(transposeBox),
    panels: selectLargest(panels, getArea),
    images: selectLargest(images, getArea),
  };
}
