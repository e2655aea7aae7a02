import { getHeight, getUnion, getWidth } from '../../geometry';
import type { Box } from '../../types';
import type { Component } from '../image/components';
import { getLevelQuantile } from '../image/filters';
import { createGreyImage, toGreyImage, toSharp, type RawGreyImage } from '../image/greyImage';
import type { InkMap } from '../image/inkMap';
import type { LineMetrics } from './glyphs';
import { clamp } from '../../statistics';

/** The input height of Tesseract's English model, which avoids a second resampling. */
const LINE_IMAGE_HEIGHT = 36;
/** Lengths in ascents. */
const SPACE_ABOVE_BASELINE = 1.25;
const SPACE_BELOW_BASELINE = 0.45;
const SIDE_PADDING = 0.15;
const HALO_RADIUS = 0.1;

/** Copies the ink of `glyphs` within `box` and the halo of `radius` around it, and no other ink. */
export function cropGlyphs(
  ink: RawGreyImage,
  glyphs: readonly Component[],
  box: Box,
  radius: number,
): RawGreyImage {
  const crop = createGreyImage(getWidth(box), getHeight(box));
  const [source, target] = [ink.pixels, crop.pixels];
  for (const glyph of glyphs) {
    for (const run of glyph.runs) {
      const start = Math.max(0, box.left, run.start - radius);
      const end = Math.min(ink.width, box.right, run.end + radius);
      const lastY = Math.min(ink.height - 1, box.bottom - 1, run.y + radius);
      for (let y = Math.max(0, box.top, run.y - radius); y <= lastY; y++) {
        const sourceOffset = y * ink.width;
        const targetOffset = (y - box.top) * crop.width - box.left;
        for (let x = start; x < end; x++) target[targetOffset + x] = source[sourceOffset + x]!;
      }
    }
  }
  return crop;
}

/** Draws `glyphs` black on white at the model's size, with widths multiplied by `widthScale`. */
export async function renderLineImage(
  ink: InkMap,
  glyphs: readonly Component[],
  { baseline, ascent }: LineMetrics,
  widthScale: number,
): Promise<RawGreyImage> {
  const { left, right } = getUnion(glyphs);
  const padding = Math.round(SIDE_PADDING * ascent);
  const box = {
    left: left - padding,
    top: Math.round(baseline - SPACE_ABOVE_BASELINE * ascent),
    right: right + padding,
    bottom: Math.round(baseline + SPACE_BELOW_BASELINE * ascent),
  };
  const crop = cropGlyphs(ink, glyphs, box, Math.max(1, Math.round(HALO_RADIUS * ascent)));

  const width = Math.max(
    8,
    Math.round((crop.width * widthScale * LINE_IMAGE_HEIGHT) / crop.height),
  );
  const image = await toGreyImage(toSharp(crop).resize(width, LINE_IMAGE_HEIGHT, { fit: 'fill' }));
  const blackLevel = getLevelQuantile(image, 0.9, Math.round(ink.minInkLevel));
  const whiteLevel = 0.1 * blackLevel;
  const gain = 255 / (blackLevel - whiteLevel);
  const { pixels } = image;
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = clamp(gain * (blackLevel - pixels[index]!), 0, 255);
  return image;
}
