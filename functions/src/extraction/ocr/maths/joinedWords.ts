import { isEnglishWord } from '../../../generation/wordLists/dictionary';
import { getUnion } from '../../geometry';
import { getLast, splitIntoRuns } from '../../sequences';
import { getMedian } from '../../statistics';
import { getGaps, type Glyph } from '../lines/glyphs';
import type { Reading } from './operands';
import type { Token } from './tokens';

export interface ReadToken extends Token, Reading {}

/** Returns undefined when the reading of `token` is uncertain. */
export type TokenReader = (token: Token) => Promise<ReadToken | undefined>;

/** The narrowest space, in ascents and as a fraction of the expression's median space. */
const MIN_SPACE_WIDTH = 0.3;
const MIN_SPACE_RATIO = 0.65;

/** Returns the width in pixels from which a gap inside one of `tokens` may be a space. */
export function getMinSpaceWidth(tokens: readonly Token[], ascent: number): number {
  const spaceWidths = getGaps(tokens.map(({ glyphs }) => getUnion(glyphs))).filter(
    (_gap, index) => tokens[index + 1]!.isAfterSpace,
  );
  return Math.max(MIN_SPACE_WIDTH * ascent, MIN_SPACE_RATIO * (getMedian(spaceWidths) || 0));
}

function isProseWord({ text }: Reading): boolean {
  const letters = /^([a-z]{2,})[.,:;!?]?$/i.exec(text)?.[1];
  return letters !== undefined && isEnglishWord(letters);
}

function splitAtGaps(glyphs: readonly Glyph[], minGap: number): Glyph[][] {
  return splitIntoRuns(glyphs, (glyph, run) => glyph.left - getLast(run).right >= minGap);
}

/**
 * Reads `token`, and splits off any word of prose that is joined to it, as when "1 is" reads as
 * "lis". A narrow space is no wider than the gap in "11", so only reading the parts identifies it.
 * Returns undefined when a part is uncertain, or when the parts contradict the whole.
 */
export async function readJoinedWords(
  token: Token,
  minSpaceWidth: number,
  readToken: TokenReader,
): Promise<ReadToken[] | undefined> {
  const whole = await readToken(token);
  const glyphGroups = splitAtGaps(token.glyphs, minSpaceWidth);
  const hasNoLetters = whole !== undefined && !/\p{L}/u.test(whole.text);
  if (token.role !== 'character' || glyphGroups.length === 1 || hasNoLetters)
    return whole && [whole];

  const parts = await Promise.all(glyphGroups.map((glyphs) => readToken({ ...token, glyphs })));
  if (!parts.every((part) => part !== undefined)) return undefined;
  if (!parts.some(isProseWord))
    return whole?.text === parts.map(({ text }) => text).join('') ? [whole] : undefined;
  return parts.map((part, index) =>
    index === 0 ? part : { ...part, isAfterSpace: [parts[index - 1]!, part].some(isProseWord) },
  );
}
