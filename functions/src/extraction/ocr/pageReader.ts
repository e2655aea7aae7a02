import { getOverlapX, getUnion } from '../geometry';
import { getMedian, sortBy } from '../sequences';
import type { PageGraphics, PositionedPage, RotationDegrees } from '../types';
import { fitPageGeometry, type TextChains } from './geometry/pageGeometry';
import { mapBox } from './geometry/points';
import { straightenPage, type StraightPage } from './geometry/straightenPage';
import { getUprightBounds, getUprightRotation } from './geometry/uprightBounds';
import type { RawGreyImage } from './image/greyImage';
import type { InkMap } from './image/inkMap';
import {
  createCertainWord,
  createGlyphReader,
  createWord,
  getMeanConfidence,
  UNREADABLE_TEXT,
  type GlyphReader,
} from './lines/glyphReader';
import { countStandingGlyphs, isLongTextLine, selectPlausibleLines } from './lines/lineFilter';
import { readLine } from './lines/lineReader';
import { getPageGraphics, separateRules } from './lines/rules';
import { findTextLines, type TextLine } from './lines/textLines';
import { markMultiplications, verifyExpressions } from './maths/expressions';
import { readFraction } from './maths/operands';
import { analysePage, type PageAnalysis } from './pageAnalysis';
import { createPositionedWords, type ReadLine } from './positionedWords';
import type { TesseractPool } from './tesseractPool';

export type OcrPageResult =
  | { status: 'read'; page: PositionedPage; rotationDegrees: RotationDegrees }
  | { status: 'blank' }
  | { status: 'unreadable' };

/** A page straightened in one orientation, of which only the longest lines have been read. */
interface Trial {
  page: StraightPage;
  graphics: PageGraphics;
  rotationDegrees: RotationDegrees;
  sampledLines: ReadLine[];
  remainingLines: TextLine[];
  confidence: number;
  readLines(lines: readonly TextLine[], widthScale: number): Promise<ReadLine[]>;
}

/** Recognition time is proportional to line width, and clean print can be condensed further. */
const CAREFUL_WIDTH_SCALE = 0.88;
const CLEAN_WIDTH_SCALE = Number(process.env.WS ?? 0.75);
const CLEAN_PAGE_CONFIDENCE = 95.5;
const SAMPLE_LINE_COUNT = 4;
/** An orientation whose sample reaches this confidence is accepted without trying the others. */
const CONVINCING_CONFIDENCE = 80;
const MIN_SAMPLE_CONFIDENCE = 55;
const MIN_PAGE_CONFIDENCE = 72;
const MIN_LINE_CONFIDENCE = 55;
/** Specks and parts of pictures read as one or two characters, so short lines must be surer. */
const MIN_SHORT_LINE_CONFIDENCE = 70;
const MAX_SHORT_LINE_LENGTH = 3;
const MIN_WORD_CONFIDENCE = 15;
/** In ascents. */
const MAX_STRAY_DISTANCE = 4.5;

async function readTextLine(
  line: TextLine,
  ink: InkMap,
  readGlyphs: GlyphReader,
  widthScale: number,
): Promise<ReadLine> {
  const words = await verifyExpressions(
    await readLine(line, readGlyphs, widthScale),
    line,
    ink,
    readGlyphs,
  );
  for (const glyph of line.glyphs) {
    if (glyph.fraction) words.push(await readFraction(glyph, glyph.fraction, readGlyphs));
    if (glyph.symbol) words.push(createCertainWord(glyph.symbol, [glyph]));
  }
  return { ...line, words: markMultiplications(sortBy(words, ({ left }) => left)) };
}

/** Calls `operation` on each of `items`, with at most `limit` calls pending. */
async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  limit: number,
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const entries = items.entries();
  async function drainEntries(): Promise<void> {
    for (const [index, item] of entries) results[index] = await operation(item);
  }
  await Promise.all(Array.from({ length: limit }, drainEntries));
  return results;
}

const getLineConfidence = (lines: readonly ReadLine[]): number =>
  getMeanConfidence(lines.flatMap((line) => line.words));

async function startTrial(
  { ink, components }: PageAnalysis,
  orientation: TextChains,
  pool: TesseractPool,
  signal: AbortSignal,
): Promise<Trial> {
  const geometry = fitPageGeometry(orientation, {
    left: 0,
    top: 0,
    right: ink.width,
    bottom: ink.height,
  });
  const page = await straightenPage(ink, components, geometry);
  const readGlyphs = createGlyphReader(pool, page.ink, signal);
  const readLines = (lines: readonly TextLine[], widthScale: number): Promise<ReadLine[]> =>
    mapConcurrently(lines, pool.workerCount + 1, (line) =>
      readTextLine(line, page.ink, readGlyphs, widthScale),
    );
  const separatedInk = separateRules(page.components, page.letterHeight);
  const lines = sortBy(
    selectPlausibleLines(findTextLines(separatedInk, page.letterHeight), page),
    (line) => -countStandingGlyphs(line),
  );
  const sampledLines = await readLines(lines.slice(0, SAMPLE_LINE_COUNT), CAREFUL_WIDTH_SCALE);
  if (process.env.DBG)
    console.log(
      'trial',
      orientation.radians,
      orientation.letterHeight,
      lines.length,
      getLineConfidence(sampledLines),
    );
  return {
    page,
    graphics: getPageGraphics(separatedInk),
    rotationDegrees: getUprightRotation(orientation.radians),
    sampledLines,
    remainingLines: lines.slice(SAMPLE_LINE_COUNT),
    confidence: getLineConfidence(sampledLines),
    readLines,
  };
}

async function findBestTrial(
  analysis: PageAnalysis,
  pool: TesseractPool,
  signal: AbortSignal,
): Promise<Trial | undefined> {
  let best: Trial | undefined;
  for (const orientation of analysis.orientations) {
    const trial = await startTrial(analysis, orientation, pool, signal);
    if (trial.confidence >= CONVINCING_CONFIDENCE) return trial;
    if (trial.confidence > (best?.confidence ?? MIN_SAMPLE_CONFIDENCE)) best = trial;
  }
  return best;
}

function isLegible(line: ReadLine): boolean {
  const words = line.words.filter((word) => word.glyphs.some((glyph) => !glyph.symbol));
  const text = words.map((word) => word.text).join('');
  if (!/[\p{L}\d=\uFFFD]/u.test(text) || text === UNREADABLE_TEXT) return false;
  return (
    getMeanConfidence(words) >=
    (text.length <= MAX_SHORT_LINE_LENGTH ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE)
  );
}

/** Removes short lines that lie beside the text area, where the edge of the sheet reads as "1" or "I". */
function removeStrayMarks(lines: readonly ReadLine[]): ReadLine[] {
  const isShort = (line: ReadLine): boolean =>
    line.words.map((word) => word.text).join('').length <= MAX_SHORT_LINE_LENGTH;
  const longLines = lines.filter((line) => !isShort(line));
  const textArea = getUnion(longLines);
  const maxDistance = MAX_STRAY_DISTANCE * getMedian(longLines.map((line) => line.ascent));
  return lines.filter((line) => !isShort(line) || -getOverlapX(line, textArea) <= maxDistance);
}

/** Marks what cannot be read, so that the text on either side of it is not spliced together. */
function markIllegibleText(line: ReadLine): ReadLine {
  if (!isLegible(line)) return { ...line, words: [createWord(UNREADABLE_TEXT, 0, line.glyphs)] };
  const words = line.words.map((word) =>
    word.confidence < MIN_WORD_CONFIDENCE ? { ...word, text: UNREADABLE_TEXT } : word,
  );
  return { ...line, words };
}

/** Reads one page image. Rejects with the reason of `signal` once that is aborted. */
export async function readPage(
  source: Uint8Array | RawGreyImage,
  pool: TesseractPool,
  signal: AbortSignal,
): Promise<OcrPageResult> {
  const analysis = await analysePage(source);
  if (analysis.isBlank) return { status: 'blank' };
  const trial = await findBestTrial(analysis, pool, signal);
  if (!trial) return { status: 'unreadable' };

  const widthScale =
    trial.confidence >= CLEAN_PAGE_CONFIDENCE ? CLEAN_WIDTH_SCALE : CAREFUL_WIDTH_SCALE;
  const allLines = [
    ...trial.sampledLines,
    ...(await trial.readLines(trial.remainingLines, widthScale)),
  ];
  const lines = removeStrayMarks(
    allLines.filter((line) => isLegible(line) || isLongTextLine(line)),
  );
  if (process.env.DBG) console.log('page', getLineConfidence(lines));
  if (getLineConfidence(lines) < MIN_PAGE_CONFIDENCE) return { status: 'unreadable' };

  const { page, graphics, rotationDegrees } = trial;
  const words = createPositionedWords(lines.map(markIllegibleText), page.ink, (box) =>
    getUprightBounds(mapBox(box, page.toImage), analysis.ink, rotationDegrees),
  );
  return {
    status: 'read',
    page: { width: page.ink.width, height: page.ink.height, words, graphics },
    rotationDegrees,
  };
}
