import { getLast, getMedian, splitIntoRuns } from '../sequences';
import type { Block, PositionedPage } from '../types';

export function buildBlocks(page: PositionedPage): Block[] {
  const bodySize = getMedian(page.words.map((word) => word.fontSize));
  const paragraphs = splitIntoRuns(page.words, (word, run) => {
    const previous = getLast(run);
    const advance = Math.abs(word.baseline - previous.baseline) / previous.fontSize;
    return advance > 1.6 || (advance > 0.5 && /^(•|\d+[.)])$/.test(word.text));
  });
  return paragraphs.map((words) => {
    const block: Block = { type: 'paragraph', text: '', words: [], boldRanges: [] };
    for (const word of words) {
      if (block.text) block.text += ' ';
      const start = block.text.length;
      block.text += word.text.normalize('NFC');
      const end = block.text.length;
      const bounds = word.imageBounds ?? {
        x: word.left / page.width,
        y: word.top / page.height,
        width: (word.right - word.left) / page.width,
        height: (word.bottom - word.top) / page.height,
      };
      block.words.push({ start, end, bounds });
      const range = block.boldRanges.at(-1);
      if (word.isBold && range?.end === start - 1) range.end = end;
      else if (word.isBold) block.boldRanges.push({ start, end });
    }
    if (/^(•|\d+[.)]) /.test(block.text)) return { ...block, type: 'list_item' };
    const isHeading = words[0].fontSize > 1.15 * bodySize && words.length < 14;
    return isHeading ? { ...block, type: 'heading', headingLevel: 1, boldRanges: [] } : block;
  });
}
