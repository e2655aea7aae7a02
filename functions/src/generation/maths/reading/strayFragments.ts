import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import type { Block, BlockWord, TextRange } from '../../../extraction/types';

type Bounds = BlockWord['bounds'];

const EXPONENT = /^(?:[−–-]?\d{1,2}|[−–-])$/;
const MAX_GAP_IN_CHARACTER_WIDTHS = 1;
const MAX_EXPONENT_HEIGHT_RATIO = 0.8;
/** Bounds the work on a page of small numbers, since every word is compared with each fragment. */
const MAX_FRAGMENT_COUNT = 1000;

/** A word that may belong to a neighbouring expression: an exponent or a piece of a tall bracket. */
export interface Fragment {
  word: BlockWord;
  isUnreadable: boolean;
}

/** Returns the possible fragments among the `blocks` of one page, shortest first. */
export function findFragments(blocks: readonly Block[]): Fragment[] {
  const fragments = blocks.flatMap(({ text, words }) =>
    words.flatMap((word) => {
      const wordText = text.slice(word.start, word.end);
      const isUnreadable = wordText.includes(UNREADABLE_MARK);
      return isUnreadable || EXPONENT.test(wordText) ? { word, isUnreadable } : [];
    }),
  );
  return fragments
    .sort((first, second) => first.word.bounds.height - second.word.bounds.height)
    .slice(0, MAX_FRAGMENT_COUNT);
}

function isBeside({ bounds, start, end }: BlockWord, other: Bounds): boolean {
  const gap = Math.max(other.x - bounds.x - bounds.width, bounds.x - other.x - other.width);
  return (
    gap <= (bounds.width / (end - start)) * MAX_GAP_IN_CHARACTER_WIDTHS &&
    other.y < bounds.y + bounds.height &&
    other.y + other.height > bounds.y
  );
}

function isRaised(base: Bounds, other: Bounds): boolean {
  return (
    other.height <= base.height * MAX_EXPONENT_HEIGHT_RATIO &&
    other.x > base.x + base.width / 2 &&
    other.y + other.height < base.y + base.height * 0.7
  );
}

/** True when one of `fragments` touches `range` of `block`, whose text is then incomplete. */
export function hasStrayFragment(
  block: Block,
  range: TextRange,
  fragments: readonly Fragment[],
): boolean {
  const words = block.words.filter(({ start, end }) => start >= range.start && end <= range.end);
  return words.some((word) =>
    fragments.some(
      ({ word: other, isUnreadable }) =>
        isBeside(word, other.bounds) &&
        (isUnreadable || isRaised(word.bounds, other.bounds)) &&
        !words.includes(other),
    ),
  );
}
