import { getHeight, getWidth } from '../../geometry';
import type { Component } from '../image/components';
import { createGreyImage, sampleImage, type RawGreyImage } from '../image/greyImage';
import { findInkComponents, measureEdgeWidth, sharpenInk, type InkMap } from '../image/inkMap';
import type { PageGeometry } from './pageGeometry';
import type { Point } from '../../types';

/** An ink map whose text lines are level, with its connected components. */
export interface StraightPage {
  ink: InkMap;
  components: Component[];
  letterHeight: number;
  /** Maps a pixel of `ink` to a pixel of the source image. */
  toImage(point: Point): Point;
}

/** Smaller text is enlarged to this median letter height, which separates touching letters. */
const TARGET_LETTER_HEIGHT = 22;
/** Text that is this tall and whose edges are this narrow, in letter heights, needs no enlarging or sharpening. */
const MIN_CRISP_LETTER_HEIGHT = 14;
const MAX_CRISP_EDGE_WIDTH = 0.11;
/** In letter heights. */
const SHARPENING_SIGMA = 0.09;
const MAX_PIXEL_COUNT = 12e6;
/** The mapping is computed at the corners of tiles of this size and interpolated within them. */
const TILE_SIZE = 16;

function resampleImage(
  source: RawGreyImage,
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
    for (let line = 0; line < TILE_SIZE; line++) {
      const fraction = (line + 0.5) / TILE_SIZE;
      const getX = (column: number): number =>
        upper[column]!.x + (lower[column]!.x - upper[column]!.x) * fraction;
      const getY = (column: number): number =>
        upper[column]!.y + (lower[column]!.y - upper[column]!.y) * fraction;
      let index = (row * TILE_SIZE + line) * target.width;
      for (let column = 0; column < columnCount; column++) {
        const x = getX(column);
        const y = getY(column);
        const stepX = (getX(column + 1) - x) / TILE_SIZE;
        const stepY = (getY(column + 1) - y) / TILE_SIZE;
        for (let offset = 0.5; offset < TILE_SIZE; offset++) {
          target.pixels[index++] = sampleImage(source, x + offset * stepX, y + offset * stepY);
        }
      }
    }
    upper = lower;
  }
  return target;
}

/** Resamples `ink` through `geometry`. A crisp, level page keeps `ink` and its `components`. */
export async function straightenPage(
  ink: InkMap,
  components: Component[],
  geometry: PageGeometry,
): Promise<StraightPage> {
  const { extent, letterHeight } = geometry;
  const isCrisp =
    letterHeight >= MIN_CRISP_LETTER_HEIGHT &&
    measureEdgeWidth(ink, components) <= MAX_CRISP_EDGE_WIDTH * letterHeight;
  if (geometry.isLevel && isCrisp) {
    return { ink, components, letterHeight, toImage: geometry.toImage };
  }
  const scale = Math.min(
    isCrisp ? 1 : Math.max(1, TARGET_LETTER_HEIGHT / letterHeight),
    Math.sqrt(MAX_PIXEL_COUNT / (getWidth(extent) * getHeight(extent))),
  );
  const toImage = ({ x, y }: Point): Point =>
    geometry.toImage({ x: extent.left + x / scale, y: extent.top + y / scale });
  const resampled = resampleImage(
    ink,
    getWidth(extent) * scale,
    getHeight(extent) * scale,
    toImage,
  );
  const resampledInk = { ...ink, ...resampled };
  const straightInk = isCrisp
    ? resampledInk
    : await sharpenInk(resampledInk, SHARPENING_SIGMA * letterHeight * scale);
  return {
    ink: straightInk,
    components: findInkComponents(straightInk),
    letterHeight: letterHeight * scale,
    toImage,
  };
}
