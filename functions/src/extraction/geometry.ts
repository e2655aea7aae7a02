import type { Box, Point } from './types';

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

export function getCentreX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCentreY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Returns the shared width of two boxes, or minus the horizontal gap between them. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the shared height of two boxes, or minus the vertical gap between them. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function getOverlapArea(first: Box, second: Box): number {
  return Math.max(0, getOverlapX(first, second)) * Math.max(0, getOverlapY(first, second));
}

export function containsCentre(outer: Box, inner: Box): boolean {
  const x = getCentreX(inner);
  const y = getCentreY(inner);
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

export function getUnion(boxes: readonly Box[]): Box {
  const union = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    union.left = Math.min(union.left, box.left);
    union.right = Math.max(union.right, box.right);
    union.top = Math.min(union.top, box.top);
    union.bottom = Math.max(union.bottom, box.bottom);
  }
  return union;
}

export function getBoundingBox(points: readonly Point[]): Box {
  return getUnion(points.map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y })));
}

const TOUCH_TOLERANCE = 1.5;

export function touchesAny(box: Box, others: readonly Box[]): boolean {
  return others.some(
    (other) =>
      getOverlapX(box, other) > -TOUCH_TOLERANCE && getOverlapY(box, other) > -TOUCH_TOLERANCE,
  );
}
