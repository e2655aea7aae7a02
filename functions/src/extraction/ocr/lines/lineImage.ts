import { getUnion } from '../../geometry';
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

/** Copies the ink of `glyphs` and the faint halo around them, leaving out all other ink. */
function cropGlyphs(
  ink: InkMap,
  glyphs: readonly Component[],
  left: number,
  top: number,
  crop: RawGreyImage,
  radius: number,
): void {
  for (const glyph of glyphs) {
    for (const run of glyph.runs) {
      const start = Math.max(0, left, run.start - radius);
      const end = Math.min(ink.width, left + crop.width, run.end + radius);
      const lastY = Math.min(ink.height - 1, top + crop.height - 1, run.y + radius);
      for (let y = Math.max(0, top, run.y - radius); y <= lastY; y++) {
        const offset = (y - top) * crop.width - left;
        for (let x = start; x < end; x++) crop.pixels[offset + x] = ink.pixels[y * ink.width + x]!;
      }
    }
  }
}

/** Draws `glyphs` black on white at the model's size, with widths multiplied by `widthScale`. */
export async function renderLineImage(
  ink: InkMap,
  glyphs: readonly Component[],
  { baseline, ascent }: LineMetrics,
  widthScale: number,
): Promise<RawGreyImage> {
  const box = getUnion(glyphs);
  const padding = Math.round(SIDE_PADDING * ascent);
  const left = box.left - padding;
  const top = Math.round(baseline - SPACE_ABOVE_BASELINE * ascent);
  const crop = createGreyImage(
    box.right + padding - left,
    Math.round(baseline + SPACE_BELOW_BASELINE * ascent) - top,
  );
  cropGlyphs(ink, glyphs, left, top, crop, Math.max(1, Math.round(HALO_RADIUS * ascent)));

  const width = Math.max(
    8,
    Math.round((crop.width * widthScale * LINE_IMAGE_HEIGHT) / crop.height),
  );
  const image = await toGreyImage(toSharp(crop).resize(width, LINE_IMAGE_HEIGHT, { fit: 'fill' }));
  const blackLevel = getLevelQuantile(image, 0.9, Math.round(ink.minInkLevel));
  const whiteLevel = 0.1 * blackLevel;
  const gain = 255 / (blackLevel - whiteLevel);
  image.pixels.forEach(
    (level, index, pixels) => (pixels[index] = clamp(gain * (blackLevel - level), 0, 255)),
  );
  return image;
}
