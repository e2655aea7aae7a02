import type { ExtractedPage } from './types';

/** Returns the text of `page` in reading order, one block a line. */
export function getPageText(page: ExtractedPage): string {
  return page.blocks.map((block) => block.text).join('\n');
}
