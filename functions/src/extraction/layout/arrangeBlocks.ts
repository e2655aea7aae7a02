import { getOverlapX, getUnion } from '../geometry';
import { getLast } from '../sequences';
import type { BlockType } from '../types';
import { classifyParagraph, type PageContext } from './classifyParagraph';
import { countWords, getAdvance, hasEntryShape, hasSameFontSize, type Line } from './line';
import type { Region, TableRow } from './region';
import {
  breaksMidSentence,
  mergeBaselines,
  splitParagraphs,
  splitRunInHeading,
  type Paragraph,
} from './splitParagraphs';
import { endsSentence, startsListItem, startsLowerCase } from './textPatterns';

/** Picture labels can also interrupt a paragraph. */
const MAX_INTERRUPTION_COUNT = 6;
const MAX_ADVANCE = 2.1;
const MIN_PROSE_WORD_COUNT = 5;

export interface ParagraphDraft {
  type: Exclude<BlockType, 'table_row'>;
  lines: Paragraph;
}

export type BlockDraft =
  ParagraphDraft | { type: 'table_row'; cells: TableRow; tableIndex: number };

function isAside(draft: BlockDraft | undefined): boolean {
  return draft?.type === 'sidebar' || draft?.type === 'caption';
}

function isDirectlyBelow(previous: Line, line: Line): boolean {
  const advance = getAdvance(previous, line);
  return advance > 0.5 && advance < MAX_ADVANCE && getOverlapX(previous, line) > 0;
}

function canContinue(earlier: ParagraphDraft, later: ParagraphDraft): boolean {
  const [previous, line] = [getLast(earlier.lines), later.lines[0]];
  const isSameType =
    earlier.type === later.type || (earlier.type === 'list_item' && later.type === 'paragraph');
  return (
    isSameType &&
    earlier.type !== 'heading' &&
    hasSameFontSize(previous, line) &&
    !endsSentence(previous.text) &&
    !startsListItem(line.text) &&
    countWords(earlier.lines) + countWords(later.lines) > 2 * MIN_PROSE_WORD_COUNT &&
    !(hasEntryShape(earlier.lines[0]) && hasEntryShape(line))
  );
}

/** Returns the unfinished paragraph that `draft` continues around a sidebar or in the next column. */
function findInterruptedParagraph(
  draft: ParagraphDraft,
  paragraphs: ParagraphDraft[],
): ParagraphDraft | undefined {
  const [line] = draft.lines;
  const peers = paragraphs
    .filter((earlier) => isAside(earlier) === isAside(draft))
    .slice(-MAX_INTERRUPTION_COUNT);
  const candidates = peers.filter((earlier) => canContinue(earlier, draft));
  const above = candidates.findLast(({ lines }) => {
    const previous = getLast(lines);
    return (
      isDirectlyBelow(previous, line) &&
      previous.panel === line.panel &&
      (lines.length > 1 || breaksMidSentence(previous, line))
    );
  });
  if (above) return above;
  return candidates.find((earlier) => {
    const previous = getLast(earlier.lines);
    const isProse =
      countWords(earlier.lines) >= MIN_PROSE_WORD_COUNT &&
      (startsLowerCase(line.text) || earlier.lines.length > 1);
    return (
      earlier === peers.at(-1) &&
      isProse &&
      line.left > previous.left &&
      line.baseline <= previous.baseline &&
      breaksMidSentence(previous, line)
    );
  });
}

function trimEmptyCells(cells: TableRow): TableRow {
  return cells.slice(0, cells.findLastIndex((cell) => cell.length > 0) + 1).map(mergeBaselines);
}

/** Returns the paragraphs and table rows of `regions` in reading order. */
export function arrangeBlocks(regions: readonly Region[], context: PageContext): BlockDraft[] {
  const drafts: BlockDraft[] = [];
  const paragraphs: ParagraphDraft[] = [];
  let tableIndex = 0;

  for (const region of regions) {
    if (region.type === 'table') {
      for (const row of region.rows)
        drafts.push({ type: 'table_row', cells: trimEmptyCells(row), tableIndex });
      tableIndex += 1;
      continue;
    }
    const column = getUnion(region.lines);
    const columnDrafts = splitParagraphs(region.lines)
      .flatMap(splitRunInHeading)
      .map((lines) => ({ type: classifyParagraph(lines, column, context), lines }));
    for (const [index, draft] of columnDrafts.entries()) {
      const previous = columnDrafts[index - 1];
      const isAfterInterruption = index === 0 || (isAside(previous) && !isAside(draft));
      const interrupted = isAfterInterruption
        ? findInterruptedParagraph(draft, paragraphs)
        : undefined;
      if (interrupted) {
        interrupted.lines.push(...draft.lines);
      } else {
        drafts.push(draft);
        paragraphs.push(draft);
      }
    }
  }
  return drafts;
}
