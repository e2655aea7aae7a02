import type { Point } from '../../types';
import type { Component } from '../image/components';
import { sampleImage, type RawGreyImage } from '../image/greyImage';
import type { LineMetrics } from './glyphs';
import { cropGlyphs } from './lineImage';

/** The grey levels of one glyph, cut out for comparison with other glyphs of the page. */
export interface GlyphPatch extends RawGreyImage {
  /** The centre of mass. Aligning on it cancels the sub-pixel offset between two glyphs. */
  centre: Point;
  /** The height of `centre` above the baseline, which tells a comma from an apostrophe. */
  elevation: number;
  peakLevel: number;
}

/** Lengths in pixels. */
const HALO_RADIUS = 2;
const PADDING = 3;
const MAX_SIZE_DIFFERENCE = 2;
const MAX_ELEVATION_DIFFERENCE = 3;

export function createGlyphPatch(
  ink: RawGreyImage,
  glyph: Component,
  { baseline }: LineMetrics,
): GlyphPatch {
  const box = {
    left: glyph.left - PADDING,
    top: glyph.top - PADDING,
    right: glyph.right + PADDING,
    bottom: glyph.bottom + PADDING,
  };
  const { pixels, width, height } = cropGlyphs(ink, [glyph], box, HALO_RADIUS);
  let [mass, momentX, momentY, peakLevel] = [0, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const level = pixels[y * width + x]!;
      mass += level;
      momentX += level * x;
      momentY += level * y;
      peakLevel = Math.max(peakLevel, level);
    }
  }
  const centre = { x: momentX / mass, y: momentY / mass };
  return { pixels, width, height, centre, elevation: baseline - box.top - centre.y, peakLevel };
}

/**
 * Returns whether no pixel of the two patches differs by more than `maxDifference` of the peak
 * level. A mean difference would miss the hairline that tells "e" from "c".
 */
export function arePatchesAlike(
  first: GlyphPatch,
  second: GlyphPatch,
  maxDifference: number,
): boolean {
  if (
    Math.abs(first.width - second.width) > MAX_SIZE_DIFFERENCE ||
    Math.abs(first.height - second.height) > MAX_SIZE_DIFFERENCE ||
    Math.abs(first.elevation - second.elevation) > MAX_ELEVATION_DIFFERENCE
  )
    return false;
  const offsetX = second.centre.x - first.centre.x + 0.5;
  const offsetY = second.centre.y - first.centre.y + 0.5;
  const gain = first.peakLevel / second.peakLevel;
  const maxLevelDifference = maxDifference * first.peakLevel;
  for (let y = 0; y < first.height; y++) {
    for (let x = 0; x < first.width; x++) {
      const level = gain * sampleImage(second, x + offsetX, y + offsetY);
      if (Math.abs(level - first.pixels[y * first.width + x]!) > maxLevelDifference) return false;
    }
  }
  return true;
}
