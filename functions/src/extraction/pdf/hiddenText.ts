import {
  containsCentre,
  getArea,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from '../geometry';
import { sortBy } from '../sequences';
import type { Box } from '../types';
import type { PdfPage } from './pdfFile';
import type { Glyph } from './readGlyphs';
import { getLuma, hideTextObject, type PageObject, type TextObject } from './readPageObjects';
import { renderPage, type Raster } from './renderPage';
import type { Viewport } from './viewport';

const MIN_FONT_SIZE = 1.5;
const MIN_LUMA_CONTRAST = 40;
const MIN_OPAQUE_ALPHA = 64;
const MIN_PIXEL_DIFFERENCE = 10;
const MAX_COVER_COUNT = 300;
/** An overprinted copy lies within this fraction of the font size. */
const MAX_OVERPRINT_OFFSET = 0.12;

interface Cover {
  object: PageObject;
  paintIndex: number;
}

function findCovers(objects: readonly PageObject[]): Cover[] {
  const covers = objects
    .map((object, paintIndex) => ({ object, paintIndex }))
    .filter(({ object }) => object.type !== 'text' && (object.type !== 'path' || object.fill))
    .filter(({ object }) => Math.min(getWidth(object), getHeight(object)) > MIN_FONT_SIZE);
  const largest = sortBy(covers, ({ object }) => -getArea(object)).slice(0, MAX_COVER_COUNT);
  return sortBy(largest, ({ paintIndex }) => paintIndex);
}

function overlapsText(box: Box, text: Box): boolean {
  return getOverlapX(box, text) > 1 && getOverlapY(box, text) > getHeight(text) / 2;
}

/** Returns whether `text` is clipped, painted over, transparent or coloured like its background. */
function mayBeHidden(text: TextObject, paintIndex: number, covers: Cover[]): boolean {
  const { clip, colour } = text;
  if (colour.alpha < MIN_OPAQUE_ALPHA) return true;
  if (clip && (!overlapsText(clip, text) || getOverlapX(clip, text) < getWidth(text) - 3))
    return true;
  const topCover = covers.findLast(({ object }) => overlapsText(object, text));
  if (topCover && topCover.paintIndex > paintIndex) return true;
  const background = topCover?.object;
  if (background && background.type !== 'path') return false;
  const backgroundLuma = background?.fill ? getLuma(background.fill) : 255;
  return Math.abs(getLuma(colour) - backgroundLuma) < MIN_LUMA_CONTRAST;
}

function differsWithin(first: Raster, second: Raster, box: Box): boolean {
  const left = Math.max(0, Math.floor(box.left));
  const right = Math.min(first.width, Math.ceil(box.right));
  const bottom = Math.min(first.height, Math.ceil(box.bottom));
  for (let y = Math.max(0, Math.floor(box.top)); y < bottom; y++) {
    for (let index = (y * first.width + left) * 3; index < (y * first.width + right) * 3; index++) {
      const difference = Math.abs((first.pixels[index] ?? 0) - (second.pixels[index] ?? 0));
      if (difference >= MIN_PIXEL_DIFFERENCE) return true;
    }
  }
  return false;
}

/** Drops the glyphs of `uncertainObjects` that change no pixel of the rendered page. */
function removeUnpaintedGlyphs(
  page: PdfPage,
  viewport: Viewport,
  uncertainObjects: TextObject[],
  glyphs: Glyph[],
): Glyph[] {
  const handles = new Set(uncertainObjects.map((textObject) => textObject.handle));
  if (!glyphs.some((glyph) => handles.has(glyph.textObject))) return glyphs;
  const longSide = Math.max(viewport.width, viewport.height);
  const withObjects = renderPage(page, viewport, longSide, 'rgb');
  for (const textObject of uncertainObjects) hideTextObject(page, textObject);
  const withoutObjects = renderPage(page, viewport, longSide, 'rgb');
  return glyphs.filter(
    (glyph) => !handles.has(glyph.textObject) || differsWithin(withObjects, withoutObjects, glyph),
  );
}

/** Keeps one copy of text that is printed twice for a bold or shadow effect, and marks it bold. */
function mergeOverprintedGlyphs(glyphs: Glyph[]): Glyph[] {
  const glyphsByColumn = new Map<string, Glyph[]>();
  return glyphs.filter((glyph) => {
    const tolerance = MAX_OVERPRINT_OFFSET * glyph.fontSize;
    const column = Math.round(glyph.left / tolerance);
    for (let offset = -1; offset <= 1; offset++) {
      const original = glyphsByColumn
        .get(glyph.text + (column + offset))
        ?.find(
          (other) =>
            other.textObject !== glyph.textObject &&
            Math.hypot(other.left - glyph.left, other.baseline - glyph.baseline) <= tolerance,
        );
      if (original) {
        original.isBold ||= original.left !== glyph.left;
        return false;
      }
    }
    const neighbours = glyphsByColumn.get(glyph.text + column);
    if (neighbours) neighbours.push(glyph);
    else glyphsByColumn.set(glyph.text + column, [glyph]);
    return true;
  });
}

/** Returns the glyphs that a reader of the page sees. */
export function selectVisibleGlyphs(
  page: PdfPage,
  viewport: Viewport,
  objects: readonly PageObject[],
  glyphs: readonly Glyph[],
): Glyph[] {
  const covers = findCovers(objects);
  const invisibleHandles = new Set<number>();
  const uncertainObjects: TextObject[] = [];
  objects.forEach((object, paintIndex) => {
    if (object.type !== 'text') return;
    if (object.isInvisible) invisibleHandles.add(object.handle);
    else if (mayBeHidden(object, paintIndex, covers)) uncertainObjects.push(object);
  });
  const pageBox = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
  const candidates = glyphs.filter(
    (glyph) =>
      glyph.fontSize >= MIN_FONT_SIZE &&
      containsCentre(pageBox, glyph) &&
      !invisibleHandles.has(glyph.textObject),
  );
  return mergeOverprintedGlyphs(
    removeUnpaintedGlyphs(page, viewport, uncertainObjects, candidates),
  );
}
