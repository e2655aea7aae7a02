import type { Block, BlockWord, TextRange } from '../../extraction/types';

/** A run of words on one printed line, bounded by cell borders or wide gaps. */
export interface Segment extends TextRange {
  /** What separates the segment from the previous one. The first segment has `'line'`. */
  separator: 'line' | 'gap';
}

const MIN_GAP_IN_CHARACTER_WIDTHS = 2.2;

function getCharacterWidth(words: readonly BlockWord[]): number {
  const width = words.reduce((sum, word) => sum + word.bounds.width, 0);
  const length = words.reduce((sum, word) => sum + word.end - word.start, 0);
  return width / length;
}

function splitRange(range: TextRange, blockWords: readonly BlockWord[]): Segment[] {
  const words = blockWords.filter((word) => word.start >= range.start && word.end <= range.end);
  const minGap = getCharacterWidth(words) * MIN_GAP_IN_CHARACTER_WIDTHS;
  let current: Segment = { start: range.start, end: range.end, separator: 'gap' };
  const segments = [current];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous || previous.end === word.start) return;
    const isNewLine = word.bounds.y > previous.bounds.y + previous.bounds.height * 0.8;
    const gap = word.bounds.x - previous.bounds.x - previous.bounds.width;
    if (!isNewLine && gap <= minGap) return;
    current.end = previous.end;
    current = { start: word.start, end: range.end, separator: isNewLine ? 'line' : 'gap' };
    segments.push(current);
  });
  return segments;
}

/** Recovers the line breaks and column gaps that the single-spaced `block.text` does not show. */
export function splitSegments(block: Block): Segment[] {
  const ranges = block.table?.cells ?? [{ start: 0, end: block.text.length }];
  return ranges
    .filter((range) => range.end > range.start)
    .flatMap((range) => splitRange(range, block.words))
    .map((segment, index) => (index === 0 ? { ...segment, separator: 'line' } : segment));
}
