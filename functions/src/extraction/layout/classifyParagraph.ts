import { getArea, getOverlapX, getOverlapY, getUnion, getWidth } from '../geometry';
import type { BlockType, Box, PositionedPage } from '../types';
import { countWords, getBoldShare, getFontSize, joinLineText, type Line } from './line';
import type { Paragraph } from './splitParagraphs';
import { ANSWER_LINE, endsMidPhrase, startsListItem } from './textPatterns';

const MAX_HEADING_WORD_COUNT = 14;
const MAX_CAPTION_WORD_COUNT = 50;
const MAX_CAPTION_GAP = 2.5;
/** Font sizes relative to the body text. */
const SMALL_SIZE = 0.92;
const HEADING_LEVEL_SIZES = [1.7, 1.35, 1.13];
const CAPTION_LABEL =
  /^((fig(ure)?|table|plate|diagram|picture)\.? ?\d[\d.]*(:| [-–—A-Z]|$)|(photo|image)( credits?)?:)/i;

export interface PageContext {
  page: PositionedPage;
  lines: Line[];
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

/** A sidebar is a narrow panel, or narrow small print, that has body text running beside it. */
function isSidebar(
  paragraph: Paragraph,
  column: Box,
  { page, lines, bodyFontSize }: PageContext,
): boolean {
  const { panel } = paragraph[0];
  const isPanelled = panel !== null && getWidth(panel) < 0.45 * page.width;
  const box = isPanelled ? panel : column;
  if (
    !isPanelled &&
    (getWidth(box) > 0.35 * page.width || getFontSize(paragraph) > 0.88 * bodyFontSize)
  )
    return false;
  const bodyLines = lines.filter(
    (line) =>
      getOverlapY(line, box) > 0 &&
      getOverlapX(line, box) < 0 &&
      line.fontSize >= SMALL_SIZE * bodyFontSize &&
      (line.panel === null || getOverlapX(line.panel, box) > 0),
  );
  return bodyLines.length >= 2 && countWords(bodyLines) >= 3 * bodyLines.length;
}

/** Returns the block type of `paragraph`, which lies in `column`. */
export function classifyParagraph(
  paragraph: Paragraph,
  column: Box,
  context: PageContext,
): Exclude<BlockType, 'table_row'> {
  const isAside = isSidebar(paragraph, column, context);
  const isInNarrowPanel =
    isAside &&
    paragraph[0].panel !== null &&
    getWidth(paragraph[0].panel) < 0.45 * context.page.width;
  if (!isInNarrowPanel && isCaption(paragraph, context)) return 'caption';
  if (isAside) return 'sidebar';
  if (findHeadingLevel(paragraph, context) !== null) return 'heading';
  return startsListItem(paragraph[0].text) ? 'list_item' : 'paragraph';
}
