import type { Block, PageGraphics, PositionedPage, PositionedWord } from '../types';
import { arrangeBlocks, type BlockDraft } from './arrangeBlocks';
import { buildLines } from './buildLines';
import { findHeadingLevel, type PageContext } from './classifyParagraph';
import { composeText } from './composeText';
import { joinColumnSums, joinDropCapitals } from './joinWords';
import { getBoldShare } from './line';
import { segmentPage } from './segmentPage';
import { smoothFontSizes } from './smoothFontSizes';
import { getMedian } from '../statistics';

export const NO_GRAPHICS: PageGraphics = {
  horizontalRules: [],
  verticalRules: [],
  panels: [],
  images: [],
};

const MAX_EMPHASISED_SHARE = 0.8;

export function getBodyFontSize(words: readonly PositionedWord[]): number {
  return getMedian(words.map((word) => word.fontSize));
}

function createBlock(draft: BlockDraft, context: PageContext): Block {
  if (draft.type === 'table_row') {
    const { cells, ...content } = composeText(draft.cells, context.page);
    return { type: draft.type, ...content, table: { tableIndex: draft.tableIndex, cells } };
  }
  const { text, words, boldRanges } = composeText([draft.lines], context.page);
  // Text that is bold throughout emphasises no term.
  const isAllBold = getBoldShare(draft.lines.flatMap((line) => line.words)) === 1;
  const block: Block = {
    type: draft.type,
    text,
    words,
    boldRanges: isAllBold && (draft.type === 'heading' || words.length > 4) ? [] : boldRanges,
  };
  if (draft.type === 'heading') block.headingLevel = findHeadingLevel(draft.lines, context) ?? 1;
  return block;
}

/**
 * Returns the typed blocks of `page` in reading order. `bodyFontSize` is for a page with too
 * little text to show the size of the document's body text.
 */
export function buildBlocks(
  page: PositionedPage,
  bodyFontSize = getBodyFontSize(page.words),
): Block[] {
  const graphics = page.graphics ?? NO_GRAPHICS;
  const pageWords = page.words.filter((word) => word.text.trim() !== '');
  const words = joinColumnSums(joinDropCapitals(pageWords));
  const lines = buildLines(words, graphics);
  const isRecognised = words.some((word) => word.imageBounds);
  const regions = segmentPage(isRecognised ? smoothFontSizes(lines) : lines, graphics);
  const flowLines = regions.flatMap((region) => (region.type === 'flow' ? region.lines : []));
  const context = {
    page,
    flowLines,
    bodyFontSize,
    isBodyBold: getBoldShare(words) > MAX_EMPHASISED_SHARE,
  };
  return arrangeBlocks(regions, context).map((draft) => createBlock(draft, context));
}
