import type { Bounds } from '@pagesprout/domain/bounds';

import { getUnion } from '../extraction/geometry';
import { getLast, splitIntoRuns } from '../extraction/sequences';
import type { Block, Box, TextRange } from '../extraction/types';
import { clamp } from '../extraction/statistics';

function roundFraction(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

function toBox({ x, y, width, height }: Bounds): Box {
  return {
    left: clamp(x, 0, 1),
    right: clamp(x + width, 0, 1),
    top: clamp(y, 0, 1),
    bottom: clamp(y + height, 0, 1),
  };
}

function toBounds({ left, right, top, bottom }: Box): Bounds {
  return {
    x: roundFraction(left),
    y: roundFraction(top),
    width: roundFraction(right - left),
    height: roundFraction(bottom - top),
  };
}

function startsLine(word: Box, previous: Box): boolean {
  return word.left < previous.left || word.top > previous.bottom || word.bottom < previous.top;
}

/** Returns one rectangle for each printed line that `range` of `block` covers. */
export function getSourceBounds(block: Block, range: TextRange): Bounds[] {
  const words = block.words
    .filter((word) => word.start < range.end && word.end > range.start)
    .map((word) => toBox(word.bounds));
  const lines = splitIntoRuns(words, (word, line) => startsLine(word, getLast(line)));
  return lines.map((line) => toBounds(getUnion(line)));
}
