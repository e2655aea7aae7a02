import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { sortBy } from '../sequences';
import type { PageGraphics, RotationDegrees } from '../types';
import { fitPageGeometry, type TextChains } from './geometry/pageGeometry';
import { straightenPage, type StraightPage } from './geometry/straightenPage';
import { getUprightRotation } from './geometry/uprightBounds';
import type { InkMap } from './image/inkMap';
import {
  createCertainWord,
  createGlyphReader,
  getMeanConfidence,
  getPrintedWords,
  type GlyphReader,
  type ReadLine,
} from './lines/glyphReader';
import type { TextLine } from './lines/glyphs';
import { getBaselineLetterWidth, removeSmudges, selectPlausibleLines } from './lines/lineFilter';
import { readLine } from './lines/lineReader';
import { getPageGraphics, separateRules } from './lines/rules';
import { findTextLines } from './lines/textLines';
import { markMultiplications, verifyExpressions } from './maths/expressions';
import { readFraction } from './maths/operands';
import type { PageAnalysis } from './pageAnalysis';
import type { TesseractPool } from './tesseractPool';
import { clamp } from '../statistics';

/** A page straightened in one orientation, of which only the longest lines have been read. */
export interface Trial {
  page: StraightPage;
  graphics: PageGraphics;
  rotationDegrees: RotationDegrees;
  sampledLines: ReadLine[];
  /** The mean confidence of the sample, in which unverified text counts as 0. */
  confidence: number;
  readRemainingLines(): Promise<ReadLine[]>;
}

/** Recognition time is proportional to line width, and clean print can be condensed further. */
const DEFAULT_WIDTH_SCALE = 0.88;
const CLEAN_WIDTH_SCALE = 0.75;
const CLEAN_PAGE_CONFIDENCE = 95.5;
/** The sample is the longest lines, until they add up to this many ascents. */
const SAMPLE_WIDTH = 70;
const MAX_SAMPLE_LINE_COUNT = 10;
/** Enough to keep the workers busy while another page is straightened. */
const MAX_PENDING_LINE_COUNT = 24;
/** An orientation whose sample holds this many words at this confidence is accepted at once. */
const EARLY_ACCEPT_CONFIDENCE = 80;
const EARLY_ACCEPT_WORD_COUNT = 4;
const MIN_SAMPLE_CONFIDENCE = 50;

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

function countSampleLines(lines: readonly TextLine[]): number {
  let totalWidth = 0;
  const lastIndex = lines.findIndex(
    (line) => (totalWidth += getBaselineLetterWidth(line)) >= SAMPLE_WIDTH,
  );
  return clamp(lastIndex < 0 ? lines.length : lastIndex + 1, 3, MAX_SAMPLE_LINE_COUNT);
}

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
  const separatedInk = separateRules(page.components, page.letterHeight);
  const pieces = removeSmudges(separatedInk.pieces, page);
  const lines = sortBy(
    selectPlausibleLines(findTextLines({ ...separatedInk, pieces }, page.letterHeight), page),
    (line) => -getBaselineLetterWidth(line),
  );

  const readGlyphs = createGlyphReader(pool, page.ink, signal);
  const readLines = (selected: readonly TextLine[], widthScale: number): Promise<ReadLine[]> =>
    mapConcurrently(selected, MAX_PENDING_LINE_COUNT, (line) =>
      readTextLine(line, page.ink, readGlyphs, widthScale),
    );
  const sampledLines = await readLines(
    lines.slice(0, countSampleLines(lines)),
    DEFAULT_WIDTH_SCALE,
  );
  const confidence = getMeanConfidence(
    getPrintedWords(sampledLines).map((word) =>
      word.text === UNREADABLE_MARK ? { ...word, confidence: 0 } : word,
    ),
  );
  return {
    page,
    graphics: getPageGraphics(separatedInk),
    rotationDegrees: getUprightRotation(orientation.radians),
    sampledLines,
    confidence,
    readRemainingLines: () =>
      readLines(
        lines.slice(sampledLines.length),
        confidence >= CLEAN_PAGE_CONFIDENCE ? CLEAN_WIDTH_SCALE : DEFAULT_WIDTH_SCALE,
      ),
  };
}

/** Digits and operators also read well upside down, so only words determine the orientation. */
function canAcceptEarly({ confidence, sampledLines }: Trial): boolean {
  const words = getPrintedWords(sampledLines).filter(({ text }) => /\p{Ll}{3}/u.test(text));
  return confidence >= EARLY_ACCEPT_CONFIDENCE && words.length >= EARLY_ACCEPT_WORD_COUNT;
}

/** Samples the page in each orientation until one is accepted. Returns undefined when none is legible. */
export async function findBestTrial(
  analysis: PageAnalysis,
  pool: TesseractPool,
  signal: AbortSignal,
): Promise<Trial | undefined> {
  let best: Trial | undefined;
  for (const [index, orientation] of analysis.orientations.entries()) {
    // Orientations come in opposite pairs. The second pair is skipped when the first is legible.
    if (index === 2 && best && best.confidence >= EARLY_ACCEPT_CONFIDENCE) break;
    const trial = await startTrial(analysis, orientation, pool, signal);
    if (canAcceptEarly(trial)) return trial;
    if (trial.confidence > (best?.confidence ?? MIN_SAMPLE_CONFIDENCE)) best = trial;
  }
  return best;
}
