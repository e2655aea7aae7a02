import type { Block, ExtractedPage, PositionedPage } from '../types';
import { buildBlocks, getBodyFontSize } from './buildBlocks';
import { removeRunningText } from './runningText';

/** A page with fewer words, such as a title page, does not show the size of the body text. */
const MIN_BODY_WORD_COUNT = 40;

/** Renumbers the heading levels that occur in `blocks` as 1, 2, 3 and so on. */
function rankHeadingLevels(blocks: Block[]): void {
  const levels = [...new Set(blocks.flatMap((block) => block.headingLevel ?? []))].sort();
  for (const block of blocks) {
    if (block.headingLevel) block.headingLevel = levels.indexOf(block.headingLevel) + 1;
  }
}

/** Lays out the pages of one material, which share running headers and heading levels. */
export function layOutPages(
  readings: readonly { page: PositionedPage; source: ExtractedPage['source'] }[],
): ExtractedPage[] {
  // OCR measures each photo in its own pixels, so only text layers share a font size.
  const textWords = readings.flatMap(({ page, source }) => (source === 'text' ? page.words : []));
  const documentFontSize = getBodyFontSize(textWords);

  const pages = removeRunningText(readings.map(({ page }) => page)).map((page, index) => {
    const source = readings[index]?.source ?? 'text';
    const isSparse = source === 'text' && page.words.length < MIN_BODY_WORD_COUNT;
    return {
      pageNumber: index + 1,
      source,
      blocks: buildBlocks(page, isSparse ? documentFontSize : undefined),
    };
  });
  rankHeadingLevels(pages.flatMap((page) => page.blocks));
  return pages;
}
