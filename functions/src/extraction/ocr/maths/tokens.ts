import { getHeight, getWidth } from '../../geometry';
import { connectRuns, sortRuns } from '../image/components';
import type { Glyph } from '../lines/glyphs';
import type { GlyphRole } from './glyphRoles';

/** Consecutive glyphs that are read as one unit. */
export interface Token {
  role: GlyphRole;
  glyphs: Glyph[];
  isAfterSpace: boolean;
}

export type GlyphRoles = ReadonlyMap<Glyph, GlyphRole>;

/** Operators that are always a word of their own. A dash may be a hyphen or a sign. */
export const SPACED_ROLES: readonly GlyphRole[] = ['+', '×', '÷', '=', 'ambiguous'];
/** Lengths in ascents. */
const MIN_SPACE_WIDTH = 0.36;
const MIN_DIGIT_WIDTH = 0.58;

/** Matches "i" and "j", which are as narrow as "1". */
function isDottedLetter(glyph: Glyph): boolean {
  const [dot, stem, ...others] = connectRuns(sortRuns(glyph.runs));
  return (
    !!dot &&
    !!stem &&
    others.length === 0 &&
    dot.bottom < stem.top &&
    getHeight(dot) < 0.4 * getHeight(stem)
  );
}

function isSpaceBefore(
  index: number,
  glyphs: readonly Glyph[],
  roles: GlyphRoles,
  ascent: number,
): boolean {
  // A narrow "1" is set in a cell as wide as any other digit's.
  const getBearing = (glyph: Glyph): number =>
    roles.get(glyph) === 'character' && !isDottedLetter(glyph)
      ? Math.max(0, MIN_DIGIT_WIDTH * ascent - getWidth(glyph)) / 2
      : 0;
  const getGapBefore = (glyphIndex: number): number => {
    const [previous, next] = [glyphs[glyphIndex - 1], glyphs[glyphIndex]!];
    return previous
      ? (next.left - previous.right - getBearing(previous) - getBearing(next)) / ascent
      : 0;
  };
  if (index === 0) return true;
  if (roles.get(glyphs[index]!) === 'separator') return getGapBefore(index) > 2 * MIN_SPACE_WIDTH;
  // A decimal point is centred between its digits; the point of "1. 5 + 3" is not.
  if (roles.get(glyphs[index - 1]!) === 'separator')
    return getGapBefore(index) > Math.max(0.3, getGapBefore(index - 1) + 0.22);
  // A dash that is evenly spaced has a space on both sides or on neither.
  const dashIndex = [index, index - 1].find((candidate) => roles.get(glyphs[candidate]!) === '-');
  if (dashIndex !== undefined && dashIndex > 0 && dashIndex < glyphs.length - 1) {
    const [before, after] = [getGapBefore(dashIndex), getGapBefore(dashIndex + 1)];
    if (Math.abs(before - after) < 0.2) return (before + after) / 2 > 0.7 * MIN_SPACE_WIDTH;
  }
  return getGapBefore(index) > MIN_SPACE_WIDTH;
}

export function splitIntoTokens(
  glyphs: readonly Glyph[],
  roles: GlyphRoles,
  ascent: number,
): Token[] {
  const tokens: Token[] = [];
  glyphs.forEach((glyph, index) => {
    const role = roles.get(glyph) === 'separator' ? 'character' : roles.get(glyph)!;
    const previous = tokens.at(-1);
    const isBesideOperator =
      SPACED_ROLES.includes(role) ||
      (previous !== undefined && SPACED_ROLES.includes(previous.role));
    const isAfterSpace = isBesideOperator || isSpaceBefore(index, glyphs, roles, ascent);
    const isContinued = !isAfterSpace && previous?.role === role && role !== '-';
    if (isContinued) previous.glyphs.push(glyph);
    else tokens.push({ role, glyphs: [glyph], isAfterSpace });
  });
  return tokens;
}
