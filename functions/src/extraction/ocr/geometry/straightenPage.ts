import { getHeight, getWidth } from '../../geometry';
import type { Component } from '../image/components';
import { findInkComponents, measureEdgeWidth, sharpenInk, type InkMap } from '../image/inkMap';
import type { PageGeometry } from './pageGeometry';
import { resampleInk } from './resampleInk';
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
  const resampled = resampleInk(ink, getWidth(extent) * scale, getHeight(extent) * scale, toImage);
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
