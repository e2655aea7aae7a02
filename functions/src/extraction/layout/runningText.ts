import { getCentreY, getOverlapX, getOverlapY } from '../geometry';
import type { PositionedPage } from '../types';
import { getBodyFontSize, NO_GRAPHICS } from './buildBlocks';
import { buildLines } from './buildLines';
import { splitIntoBands, type Strip } from './gutters';
import { getAdvance, type Line } from './line';
import { startsListItem } from './textPatterns';

/** Fractions of the page height. */
const MARGIN_HEIGHT = 0.14;
const EDGE_HEIGHT = 0.07;
const MAX_POSITION_OFFSET = 0.02;
/** Multiples of the font size. */
const MIN_BODY_GAP = 0.9;
const MIN_TITLE_SIZE = 1.13;
const MAX_BAND_COUNT = 3;

const PAGE_NUMBER =
  /^[-–—|(\s]*((p(age|g)?\.? ?)?\d{1,3}( ?(of|\/) \d{1,3})?|[ivx]{1,5})[-–—|)\s]*$/i;
const IMPRINT = /©|copyright \d{4}|all rights reserved|^(https?:\/\/|www\.)\S+$/i;

interface MarginLine {
  line: Line;
  key: string;
  position: number;
  isTitle: boolean;
  /** It lines up with a neighbour that starts with a digit, as a table cell or an answer does. */
  isInNumberColumn: boolean;
}

/** Returns the outermost of `bands` that lie in the margin and stand clear of the body text. */
function selectMarginBands(bands: Strip[], page: PositionedPage): Strip[] {
  const lastIndex = bands.slice(0, MAX_BAND_COUNT).findLastIndex((band, index) => {
    const next = bands[index + 1];
    const gap = next ? Math.max(next.top - band.bottom, band.top - next.bottom) : Infinity;
    const position = getCentreY(band) / page.height;
    const fontSize = Math.min(...band.lines.map((line) => line.fontSize));
    return Math.min(position, 1 - position) < MARGIN_HEIGHT && gap > MIN_BODY_GAP * fontSize;
  });
  return bands.slice(0, lastIndex + 1);
}

function isNumberNeighbour(line: Line, other: Line): boolean {
  const isAligned =
    getOverlapX(line, other) > 0 &&
    other.words.length <= 2 &&
    Math.abs(getAdvance(line, other)) < 4;
  return /^\d/.test(other.text) && (isAligned || getOverlapY(line, other) > 0);
}

function findMarginLines(page: PositionedPage): MarginLine[] {
  const bodyFontSize = getBodyFontSize(page.words);
  const outerWords = page.words.filter(
    (word) => Math.abs(word.baseline / page.height - 0.5) > 0.45 - MARGIN_HEIGHT,
  );
  const lines = buildLines(outerWords, NO_GRAPHICS);
  const bands = splitIntoBands(lines);
  const header = selectMarginBands(
    bands.filter((band) => band.top < page.height / 2),
    page,
  );
  const footer = selectMarginBands(
    bands.filter((band) => band.top >= page.height / 2).reverse(),
    page,
  );
  return [...header, ...footer].flatMap((band) =>
    band.lines.map((line) => ({
      line,
      key: line.text.toLowerCase().replace(/^\d+ | \d+( of \d+)?$|[^\p{L}\p{N}]/gu, ''),
      position: line.baseline / page.height,
      isTitle: line.fontSize >= MIN_TITLE_SIZE * bodyFontSize && header.includes(band),
      isInNumberColumn: lines.some((other) => other !== line && isNumberNeighbour(line, other)),
    })),
  );
}

function isSameLine(first: MarginLine, second: MarginLine): boolean {
  return (
    first.key === second.key && Math.abs(first.position - second.position) < MAX_POSITION_OFFSET
  );
}

function isRunningText(
  candidate: MarginLine,
  pageIndex: number,
  linesByPage: MarginLine[][],
): boolean {
  const { text } = candidate.line;
  if (IMPRINT.test(text) || (PAGE_NUMBER.test(text) && !candidate.isInNumberColumn)) return true;
  if (!/\p{L}{3}/u.test(text) || startsListItem(text)) return false;
  // A title that is repeated on every page still names the topic once.
  const otherPages = candidate.isTitle
    ? linesByPage.slice(0, pageIndex)
    : linesByPage.toSpliced(pageIndex, 1);
  const repeatCount = otherPages.filter((lines) =>
    lines.some((other) => isSameLine(candidate, other)),
  ).length;
  // Further from the edge, two pages can start with the same subheading by chance.
  const isAtEdge = Math.min(candidate.position, 1 - candidate.position) < EDGE_HEIGHT;
  return repeatCount >= (isAtEdge ? 1 : Math.max(1, Math.floor(otherPages.length / 2)));
}

/** Returns `pages` without their running headers, footers, imprints and page numbers. */
export function removeRunningText(pages: readonly PositionedPage[]): PositionedPage[] {
  const linesByPage = pages.map(findMarginLines);
  return pages.map((page, pageIndex) => {
    const runningLines = linesByPage[pageIndex]?.filter((line) =>
      isRunningText(line, pageIndex, linesByPage),
    );
    const runningWords = new Set(runningLines?.flatMap(({ line }) => line.words));
    return { ...page, words: page.words.filter((word) => !runningWords.has(word)) };
  });
}
