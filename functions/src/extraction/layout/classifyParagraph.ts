import { getArea, getOverlapX, getOverlapY, getUnion, getWidth } from '../geometry';
import type { BlockType, Box, PositionedPage } from '../types';
import { countWords, getBoldShare, getFontSize, joinLineText, type Line } from './line';
import type { Paragraph } from './splitParagraphs';
import { ANSWER_LINE, endsMidPhrase, startsListItem } from './textPatterns';

const MAX_HEADING_WORD_COUNT = 14;
const MAX_CAPTION_WORD_COUNT = 50;
const MAX_CAPTION_GAP = 2.5;
/** A fraction of the page width. */
const MAX_SIDEBAR_WIDTH = 0.38;
/** Font sizes relative to the body text. */
const SMALL_SIZE = 0.92;
const SIDEBAR_SIZE = 0.88;
const HEADING_LEVEL_SIZES = [1.7, 1.35, 1.13];
const CAPTION_LABEL =
  /^((fig(ure)?|table|plate|diagram|picture)\.? ?\d[\d.]*(:| [-–—A-Z]|$)|(photo|image)( credits?)?:)/i;

export interface PageContext {
  page: PositionedPage;
  /** The lines that are not in a table. */
  flowLines: Line[];
  bodyFontSize: number;
  isBodyBold: boolean;
}

/** Returns the level of `paragraph` by its font size, or null when it is not a heading. */
export function findHeadingLevel(
  paragraph: Paragraph,
  { bodyFontSize, isBodyBold }: PageContext,
): number | null {
  const text = joinLineText(paragraph);
  const wordCount = countWords(paragraph);
  if (wordCount > MAX_HEADING_WORD_COUNT || paragraph.length > 3) return null;
  if (!/^[^\p{Ll}]*\p{Lu}|^\p{L}+$/u.test(text) || /^•|=/.test(text) || text.includes(ANSWER_LINE))
    return null;
  if (/[^.][.;]["’”]?$/.test(text) || endsMidPhrase(text)) return null;

  const size = getFontSize(paragraph) / bodyFontSize;
  const levelIndex = HEADING_LEVEL_SIZES.findIndex((minSize) => size >= minSize);
  if (startsListItem(text) && text.endsWith('?')) return null;
  if (levelIndex >= 0) return levelIndex + 1;
  const isBold = !isBodyBold && getBoldShare(paragraph.flatMap((line) => line.words)) === 1;
  const isUpperCase = /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text) && !startsListItem(text);
  return size >= 0.75 && (isBold || isUpperCase) ? HEADING_LEVEL_SIZES.length + 1 : null;
}

function isCaption(paragraph: Paragraph, { page, bodyFontSize }: PageContext): boolean {
  const text = joinLineText(paragraph);
  if (countWords(paragraph) > MAX_CAPTION_WORD_COUNT || startsListItem(text)) return false;
  if (CAPTION_LABEL.test(text)) return true;
  const fontSize = getFontSize(paragraph);
  const box = getUnion(paragraph);
  const maxGap = MAX_CAPTION_GAP * fontSize;
  const isPicture = (image: Box): boolean => {
    const pageShare = getArea(image) / (page.width * page.height);
    return (
      pageShare > 0.015 &&
      pageShare < 0.9 &&
      getOverlapX(image, box) > -maxGap &&
      getOverlapY(image, box) > -maxGap
    );
  };
  return fontSize < SMALL_SIZE * bodyFontSize && (page.graphics?.images.some(isPicture) ?? false);
}

/** A sidebar is narrow, and has body text running beside it. */
function isSidebar(box: Box, { page, flowLines, bodyFontSize }: PageContext): boolean {
  if (getWidth(box) > MAX_SIDEBAR_WIDTH * page.width) return false;
  const bodyLines = flowLines.filter(
    (line) =>
      getOverlapY(line, box) > 0 &&
      getOverlapX(line, box) < 0 &&
      line.fontSize >= SMALL_SIZE * bodyFontSize &&
      (line.panel === null || getOverlapX(line.panel, box) > 0),
  );
  return bodyLines.length >= 2 && countWords(bodyLines) >= 2 * bodyLines.length;
}

/** Returns the block type of `paragraph`, which lies in `column`. */
export function classifyParagraph(
  paragraph: Paragraph,
  column: Box,
  context: PageContext,
): Exclude<BlockType, 'table_row'> {
  const [{ panel, text }] = paragraph;
  if (panel && isSidebar(panel, context)) return 'sidebar';
  if (isCaption(paragraph, context)) return 'caption';
  const isSmallPrint = getFontSize(paragraph) < SIDEBAR_SIZE * context.bodyFontSize;
  if (isSmallPrint && isSidebar(column, context)) return 'sidebar';
  if (findHeadingLevel(paragraph, context) !== null) return 'heading';
  return startsListItem(text) ? 'list_item' : 'paragraph';
}
