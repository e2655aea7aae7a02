import type { Glyph } from './readGlyphs';
import type { PageObject } from './readPageObjects';
import { getShare } from '../statistics';

const MIN_CHROMA = 55;
/** When more of a page is coloured, the colour is its style and marks no term. */
const MAX_COLOURED_SHARE = 0.3;

export function isStrongColour(channels: Iterable<number>): boolean {
  return Math.max(...channels) - Math.min(...channels) >= MIN_CHROMA;
}

/** Marks as bold the few coloured glyphs of a page whose text is otherwise black or grey. */
export function emphasiseColouredGlyphs(glyphs: Glyph[], objects: readonly PageObject[]): Glyph[] {
  const colouredHandles = new Set(
    objects
      .filter((object) => object.type === 'text')
      .filter(({ colour }) => isStrongColour([colour.red, colour.green, colour.blue]))
      .map((object) => object.handle),
  );
  const isColoured = (glyph: Glyph): boolean => colouredHandles.has(glyph.textObject);
  if (getShare(glyphs, isColoured) > MAX_COLOURED_SHARE) return glyphs;
  return glyphs.map((glyph) => (isColoured(glyph) ? { ...glyph, isBold: true } : glyph));
}
