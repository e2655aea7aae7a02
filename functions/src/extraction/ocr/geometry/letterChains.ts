import { getCentreY, getHeight, getOverlapY } from '../../geometry';
import { sortBy } from '../../sequences';
import type { Box } from '../../types';
import { findMinimum, getMedian } from '../../statistics';

interface OpenChain<Letter> {
  letters: Letter[];
  /** The median extent of the last few letters, so that the chain can follow a curve. */
  band: Box;
}

const BAND_LETTER_COUNT = 5;
const MAX_HEIGHT_RATIO = 2.6;

function getLinkCost(band: Box, letter: Box, maxGapRatio: number): number {
  const overlap = getOverlapY(band, letter);
  if (overlap <= 0) return Infinity;
  const smallerHeight = Math.min(getHeight(band), getHeight(letter));
  const largerHeight = Math.max(getHeight(band), getHeight(letter));
  const gap = letter.left - band.right;
  if (overlap < 0.45 * smallerHeight || largerHeight > MAX_HEIGHT_RATIO * smallerHeight)
    return Infinity;
  if (gap > maxGapRatio * Math.min(largerHeight, 1.5 * smallerHeight)) return Infinity;
  return Math.max(0, gap) + 3 * Math.abs(getCentreY(band) - getCentreY(letter));
}

function appendLetter<Letter extends Box>(chain: OpenChain<Letter>, letter: Letter): void {
  chain.letters.push(letter);
  const recent = chain.letters.slice(-BAND_LETTER_COUNT);
  chain.band.top = -getMedian(recent.map(({ top }) => -top));
  chain.band.bottom = getMedian(recent.map(({ bottom }) => bottom));
  chain.band.right = Math.max(chain.band.right, letter.right);
}

/**
 * Links roughly level `letters` from left to right. A chain ends at a gap wider than `maxGapRatio`
 * letter heights. `bridges`, such as operators, extend the reach of a chain without joining it.
 */
export function chainLetters<Letter extends Box>(
  letters: readonly Letter[],
  maxGapRatio: number,
  bridges: readonly Letter[] = [],
): Letter[][] {
  const bridgeSet = new Set(bridges);
  const chains: Letter[][] = [];
  let openChains: OpenChain<Letter>[] = [];
  sortBy([...letters, ...bridges], ({ left }) => left).forEach((letter, index) => {
    if (index % 64 === 0) {
      openChains = openChains.filter(
        ({ band }) => letter.left - band.right <= maxGapRatio * MAX_HEIGHT_RATIO * getHeight(band),
      );
    }
    if (bridgeSet.has(letter)) {
      for (const { band } of openChains) {
        const isReached =
          getOverlapY(band, letter) > 0 &&
          letter.left - band.right <= maxGapRatio * getHeight(band);
        if (isReached) band.right = Math.max(band.right, letter.right);
      }
      return;
    }
    const chain = findMinimum(openChains, ({ band }) => getLinkCost(band, letter, maxGapRatio));
    if (chain) return appendLetter(chain, letter);
    const { left, top, right, bottom } = letter;
    const started = { letters: [letter], band: { left, top, right, bottom } };
    openChains.push(started);
    chains.push(started.letters);
  });
  return chains;
}
