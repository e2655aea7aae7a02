import { getBoundingBox } from '../../geometry';
import type { Box, Point } from '../../types';
import { createGreyImage, sampleImage, type RawGreyImage } from '../image/greyImage';
import type { InkMap } from '../image/inkMap';

type Corners = [topLeft: Point, topRight: Point, bottomLeft: Point, bottomRight: Point];

/** The mapping is computed at the corners of tiles of this size and interpolated within them. */
const TILE_SIZE = 16;
/** Below this fraction of `minInkLevel`, not even sharpening turns a pixel into ink. */
const MAX_PAPER_FRACTION = 0.7;

/** Returns whether `box`, with the pixel around it that interpolation reads, holds only paper. */
function isBlank({ pixels, width, height, minInkLevel }: InkMap, box: Box): boolean {
  const maxLevel = Math.floor(MAX_PAPER_FRACTION * minInkLevel);
  const left = Math.max(0, Math.floor(box.left) - 1);
  const right = Math.min(width, Math.ceil(box.right) + 1);
  const bottom = Math.min(height, Math.ceil(box.bottom) + 1);
  for (let y = Math.max(0, Math.floor(box.top) - 1); y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      if (pixels[index]! > maxLevel) return false;
    }
  }
  return true;
}

/** Fills the tile of `target` that starts at `startIndex` from the quadrilateral `corners` of `source`. */
function resampleTile(
  source: RawGreyImage,
  [topLeft, topRight, bottomLeft, bottomRight]: Corners,
  { pixels, width }: RawGreyImage,
  startIndex: number,
): void {
  for (let row = 0; row < TILE_SIZE; row++) {
    const fraction = (row + 0.5) / TILE_SIZE;
    const x = topLeft.x + (bottomLeft.x - topLeft.x) * fraction;
    const y = topLeft.y + (bottomLeft.y - topLeft.y) * fraction;
    const stepX = (topRight.x + (bottomRight.x - topRight.x) * fraction - x) / TILE_SIZE;
    const stepY = (topRight.y + (bottomRight.y - topRight.y) * fraction - y) / TILE_SIZE;
    let index = startIndex + row * width;
    for (let offset = 0.5; offset < TILE_SIZE; offset++)
      pixels[index++] = sampleImage(source, x + offset * stepX, y + offset * stepY);
  }
}

/** Returns the image whose points `toSource` maps onto `ink`. Tiles of blank paper are left at 0. */
export function resampleInk(
  ink: InkMap,
  width: number,
  height: number,
  toSource: (point: Point) => Point,
): RawGreyImage {
  const [columnCount, rowCount] = [Math.ceil(width / TILE_SIZE), Math.ceil(height / TILE_SIZE)];
  const target = createGreyImage(columnCount * TILE_SIZE, rowCount * TILE_SIZE);
  const mapCorners = (row: number): Point[] =>
    Array.from({ length: columnCount + 1 }, (_, column) =>
      toSource({ x: column * TILE_SIZE, y: row * TILE_SIZE }),
    );

  let upper = mapCorners(0);
  for (let row = 0; row < rowCount; row++) {
    const lower = mapCorners(row + 1);
    for (let column = 0; column < columnCount; column++) {
      const corners: Corners = [
        upper[column]!,
        upper[column + 1]!,
        lower[column]!,
        lower[column + 1]!,
      ];
      if (!isBlank(ink, getBoundingBox(corners)))
        resampleTile(ink, corners, target, (row * target.width + column) * TILE_SIZE);
    }
    upper = lower;
  }
  return target;
}
