import { getOverlapX, getUnion, getWidth } from '../geometry';
import { getAdjacentPairs, getLast, splitIntoRuns, type NonEmptyArray } from '../sequences';
import {
  countWords,
  createLine,
  getAdvance,
  getEntryShape,
  groupByBaseline,
  hasEntryShape,
  hasSameFontSize,
  isBoldLine,
  isLineFull,
  joinLineText,
  type Line,
} from './line';
import {
  ANSWER_LINE,
  endsMidPhrase,
  endsSentence,
  startsListItem,
  startsLowerCase,
} from './textPatterns';
import { getQuantile, getShare } from '../statistics';

/** Distances are multiples of the font size. */
const MAX_ADVANCE = 2;
const MAX_MID_SENTENCE_ADVANCE = 3.2;
const PARAGRAPH_SPACING = 0.22;
const MIN_INDENT = 0.7;
const LONG_LINE_WIDTH = 20;
const MIN_PROSE_WORD_COUNT = 12;
const MIN_GLOSSARY_ENTRY_COUNT = 4;
/** Text that wraps around a picture is full when it is as wide as this many lines around it. */
const NEIGHBOUR_COUNT = 2;

const SENTENCE_OPENER =
  /^(The|An?|It|In|On|At|As|By|If|Do|This|There|When|What|How|You|We|Many|Most|Some|Imagine)$/;

export type Paragraph = NonEmptyArray<Line>;

/** Evenly spaced lines of one style: one or more paragraphs, or a list without markers. */
type Stack = NonEmptyArray<Line>;

/** Returns `lines` top to bottom, with those on one baseline joined unless they are list items. */
export function mergeBaselines(lines: readonly Line[]): Line[] {
  return groupByBaseline(lines)
    .flatMap((group) => splitIntoRuns(group, (line) => startsListItem(line.text)))
    .map(([first, ...rest]) =>
      rest.length === 0
        ? first
        : createLine([...first.words, ...rest.flatMap((line) => line.words)], first.panel),
    );
}

export function breaksMidSentence(previous: Line, line: Line): boolean {
  const startsOpen =
    startsLowerCase(line.text) || (line.text.startsWith(ANSWER_LINE) && line.text !== ANSWER_LINE);
  return endsMidPhrase(previous.text) || (!endsSentence(previous.text) && startsOpen);
}

function isLong(line: Line): boolean {
  return getWidth(line) >= LONG_LINE_WIDTH * line.fontSize;
}

/** Returns the usual advance between the lines of a paragraph that is set like `line`. */
function findLeading(pairs: [Line, Line][], line: Line): number {
  const sameSizePairs = pairs.filter((pair) => pair.every((other) => hasSameFontSize(other, line)));
  return getQuantile(
    sameSizePairs
      .map(([upper, lower]) => getAdvance(upper, lower))
      .filter((advance) => advance > 0.8),
    0.15,
  );
}

function startsStack(previous: Line, line: Line, leading: number, rightEdge: number): boolean {
  if (startsListItem(line.text) || line.text === ANSWER_LINE) return true;
  const advance = getAdvance(previous, line);
  const isMidSentence = breaksMidSentence(previous, line);
  if (
    isMidSentence &&
    isLong(previous) &&
    isLineFull(previous, line, rightEdge) &&
    !hasEntryShape(line)
  ) {
    const sizeRatio = line.fontSize / previous.fontSize;
    if (sizeRatio > 0.8 && sizeRatio < 1.25 && advance <= MAX_MID_SENTENCE_ADVANCE) return false;
  }
  if (!hasSameFontSize(previous, line) || getOverlapX(previous, line) <= 0) return true;
  if (
    advance >
    Math.min(leading + PARAGRAPH_SPACING, isMidSentence ? MAX_MID_SENTENCE_ADVANCE : MAX_ADVANCE)
  )
    return true;
  if (isMidSentence) return false;
  const startsBoldLine = isBoldLine(line) && !getLast(previous.words).isBold;
  const endsBoldTitle = isBoldLine(previous) && !isBoldLine(line) && !isLong(previous);
  return previous.panel !== line.panel || startsBoldLine || endsBoldTitle;
}

function findRightEdge(stack: Stack, index: number): number {
  return getUnion(stack.slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1))
    .right;
}

/** Prose has sentence punctuation or fills its lines; a column of words has neither. */
function isProse(stack: Stack): boolean {
  const pairs = getAdjacentPairs(stack);
  if (/[.!?]["'’”)]*( |$)/.test(joinLineText(stack)) || startsListItem(stack[0].text)) return true;
  if (stack.length <= 3 && countWords(stack) > stack.length) return true;
  return (
    pairs.some(([previous]) => endsMidPhrase(previous.text)) &&
    countWords(stack) >= 2 * stack.length
  );
}

function splitEntries(stack: Stack, rightEdge: number): Paragraph[] {
  return splitIntoRuns(stack, (line, entry) => {
    const previous = getLast(entry);
    if (line.left - entry[0].left > MIN_INDENT * line.fontSize && !hasEntryShape(line))
      return false;
    const isFull = isLineFull(previous, line, rightEdge);
    const startsTerm = line.words[0].isBold && !getLast(previous.words).isBold;
    const isProse = previous.words.length >= MIN_PROSE_WORD_COUNT && !endsSentence(previous.text);
    if (isFull && isProse && !startsTerm) return false;
    return hasEntryShape(line)
      ? !(isFull && endsMidPhrase(previous.text))
      : !isFull && !endsMidPhrase(previous.text);
  });
}

/** Returns whether `line` opens a glossary entry like the one that `paragraph` holds. */
function startsNextEntry(
  line: Line,
  paragraph: Paragraph,
  stack: Stack,
  isPreviousFull: boolean,
): boolean {
  const shape = getEntryShape(line);
  const isIndented = line.left - paragraph[0].left > MIN_INDENT * line.fontSize;
  if (shape === null || shape !== getEntryShape(paragraph[0]) || isIndented) return false;
  const previous = getLast(paragraph);
  const isOutdented = previous.left - line.left > MIN_INDENT * line.fontSize;
  const isGlossary =
    shape !== 'sum' &&
    stack.filter((other) => getEntryShape(other) === shape).length >= MIN_GLOSSARY_ENTRY_COUNT;
  return (
    !isPreviousFull ||
    endsSentence(previous.text) ||
    isGlossary ||
    (isOutdented && paragraph.length > 1)
  );
}

function splitProse(stack: Stack, columnEdge: number): Paragraph[] {
  return splitIntoRuns(stack, (line, paragraph, index) => {
    const previous = getLast(paragraph);
    if (endsMidPhrase(previous.text)) return false;
    const isFull = isLineFull(previous, line, findRightEdge(stack, index - 1));
    if (startsNextEntry(line, paragraph, stack, isFull)) return true;
    if (breaksMidSentence(previous, line))
      return !isFull && previous.words.length < 3 && paragraph.length === 1;
    if (!isFull) return !(startsLowerCase(line.text) && previous.text.endsWith(':'));
    if (endsSentence(previous.text)) {
      return paragraph.length > 1 && line.left - previous.left > MIN_INDENT * line.fontSize;
    }
    return paragraph.length === 1 && !isLong(previous) && !isLineFull(previous, line, columnEdge);
  });
}

function splitStack(stack: Stack, columnEdge: number): Paragraph[] {
  if (
    stack.length > 1 &&
    getShare(stack, hasEntryShape) >= 0.6 &&
    stack.filter(hasEntryShape).length > 1
  ) {
    return splitEntries(stack, columnEdge);
  }
  return isProse(stack) ? splitProse(stack, columnEdge) : stack.map((line) => [line]);
}

/** Splits the lines of one column into paragraphs, list items and headings. */
export function splitParagraphs(columnLines: readonly Line[]): Paragraph[] {
  const lines = mergeBaselines(columnLines);
  const pairs = getAdjacentPairs(lines);
  const columnEdge = getUnion(lines).right;
  const stacks = splitIntoRuns(lines, (line, stack, index) => {
    const leading = findLeading(pairs.slice(Math.max(0, index - 8), index + 8), line);
    return startsStack(getLast(stack), line, leading, columnEdge);
  });
  return stacks.flatMap((stack) => splitStack(stack, columnEdge));
}

/** Separates a bold title that shares its line with the first sentence of a long `paragraph`. */
export function splitRunInHeading(paragraph: Paragraph): Paragraph[] {
  const [{ words, panel }, ...laterLines] = paragraph;
  const [title, sentence, ...rest] = splitIntoRuns(
    words,
    (word, run) => word.isBold !== run[0].isBold,
  );
  if (!title || !sentence || !title[0].isBold || title.length < 2 || laterLines.length < 2)
    return [paragraph];
  const isTitleCase = title.every(({ text }) => /^\p{Lu}[\p{L}’'-]*$|^\p{Ll}{1,4}$/u.test(text));
  if (
    !isTitleCase ||
    !/^\p{Lu}/u.test(getLast(title).text) ||
    !SENTENCE_OPENER.test(sentence[0].text)
  )
    return [paragraph];
  return [
    [createLine(title, panel)],
    [createLine([...sentence, ...rest.flat()], panel), ...laterLines],
  ];
}
