import { getUnion, getWidth } from '../../geometry';
import { getAdjacentPairs, sortBy } from '../../sequences';
import type { Box } from '../../types';
import { getSum } from '../../statistics';

/** Typical advance widths, relative to a lower-case letter. */
function getCharacterWidth(character: string): number {
  if (/[iljI.,:;'’‘!|]/.test(character)) return 0.52;
  if (/[ftr()[\]/"“”-]/.test(character)) return 0.7;
  if (/[mwMW%@—]/.test(character)) return 1.55;
  return /\p{Lu}/u.test(character) ? 1.28 : 1;
}

/** Returns the typical advance width of `text`, relative to a lower-case letter. */
export function getRelativeWidth(text: string): number {
  return getSum([...text].map(getCharacterWidth));
}

/** The reward for ending a word at a gap of one ascent, against a unit error of width. */
const GAP_REWARD = 14;
const MAX_REWARDED_GAP = 0.7;
/** The cost of each glyph too many or too few. Widths mislead when Tesseract drops the spaces of a sum. */
const COUNT_MISMATCH_COST = 1;

/**
 * Divides `glyphs` among `words` so that words end at wide gaps and have plausible widths.
 * Tesseract's own word boxes are unreliable on a raw line. Returns undefined when no division exists.
 */
export function alignWords<Glyph extends Box>(
  words: readonly string[],
  glyphs: readonly Glyph[],
  ascent: number,
): Glyph[][] | undefined {
  if (words.length === 0 || words.length > glyphs.length) return undefined;
  const gaps = [
    ...getAdjacentPairs(glyphs).map(([previous, next]) => next.left - previous.right),
    0,
  ];
  const wordGaps = sortBy(gaps, (gap) => -gap).slice(0, words.length - 1);
  const relativeWidths = words.map(getRelativeWidth);
  const unitWidth = (getWidth(getUnion(glyphs)) - getSum(wordGaps)) / getSum(relativeWidths);

  // costs[end] is the least cost of giving the first `end` glyphs to the words so far.
  let costs = new Float64Array(glyphs.length + 1).fill(Infinity, 1);
  const startsByWord = relativeWidths.map((relativeWidth, wordIndex) => {
    const nextCosts = new Float64Array(glyphs.length + 1).fill(Infinity);
    const starts = new Int32Array(glyphs.length + 1);
    for (let end = 1; end <= glyphs.length; end++) {
      const reward = GAP_REWARD * Math.min(MAX_REWARDED_GAP, gaps[end - 1]! / ascent);
      for (let start = 0; start < end; start++) {
        const error = (glyphs[end - 1]!.right - glyphs[start]!.left) / unitWidth - relativeWidth;
        const countCost = COUNT_MISMATCH_COST * Math.abs(end - start - words[wordIndex]!.length);
        const cost =
          costs[start]! + (error * error) / (0.5 + 0.15 * relativeWidth) + countCost - reward;
        if (cost < nextCosts[end]!) {
          nextCosts[end] = cost;
          starts[end] = start;
        }
      }
    }
    costs = nextCosts;
    return starts;
  });

  const groups: Glyph[][] = [];
  let end = glyphs.length;
  for (const starts of startsByWord.toReversed()) {
    groups.unshift(glyphs.slice(starts[end], end));
    end = starts[end]!;
  }
  return groups;
}
