import { getBoundingBox } from '../../geometry';
import type { Box, Point } from '../../types';

/** Returns the bounding box of the corners of `box` after `mapPoint`. */
export function mapBox(box: Box, mapPoint: (point: Point) => Point): Box {
  const corners = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map((y) => mapPoint({ x, y })),
  );
  return getBoundingBox(corners);
}

/** Turns a point clockwise about the origin. */
export function rotatePoint({ x, y }: Point, radians: number): Point {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
