import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { sortBy } from '../sequences';
import type { PageGraphics, RotationDegrees } from '../types';
import { fitPageGeometry, type TextChains } from './geometry/pageGeometry';
import { straightenPage, type StraightPage } from './geometry/straightenPage';
import { getUprightRotation } from './geometry/uprightBounds';
import { getMeanConfidence, getPrintedWords, type ReadLine } from './lines/glyphReader';
import type { TextLine } from './lines/glyphs';
import {
  getBaselineLetterWidth,
  isLongTextLine,
  removeSmudges,
  selectPlausibleLines,
} from './lines/lineFilter';
import { getPageGraphics, separateRules } from './lines/rules';
import { findTextLines } from './lines/textLines';
import type { PageAnalysis } from './pageAnalysis';
import { createPageLineReader } from './pageLineReader';
import type { TesseractPool } from './tesseractPool';
import { clamp } from '../statistics';

/** A page straightened in one orientation, of which only a sample of lines has been read. */
export interface Trial {
  page: StraightPage;
  graphics: PageGraphics;
  rotationDegrees: RotationDegrees;
  sampledLines: ReadLine[];
  /** The mean confidence of the sample, in which unverified text counts as 0. */
  confidence: number;
  readRemainingLines(): Promise<ReadLine[]>;
}

/** The sample takes long lines until they add up to this many ascents. */
const SAMPLE_WIDTH = 70;
const MAX_SAMPLE_LINE_COUNT = 10;
/** The sample skips one more line for each this many long lines on the page. */
const LINES_PER_STRIDE = 12;
/** An orientation whose sample holds this many words at this confidence is accepted at once. */
const EARLY_ACCEPT_CONFIDENCE = 80;
const EARLY_ACCEPT_WORD_COUNT = 4;
const MIN_SAMPLE_CONFIDENCE = 50;

/** Picks from among the first of `lines`, which are sorted from long to short. */
function selectSampleLines(lines: readonly TextLine[]): TextLine[] {
  // The very longest lines can all be of one illegible kind, such as rows of asterisks.
  const stride = Math.max(1, Math.floor(lines.filter(isLongTextLine).length / LINES_PER_STRIDE));
  const candidates = lines.filter((_, index) => index % stride === 0);
  let totalWidth = 0;
  const lastIndex = candidates.findIndex(
    (line) => (totalWidth += getBaselineLetterWidth(line)) >= SAMPLE_WIDTH,
  );
  return candidates.slice(
    0,
    clamp(lastIndex < 0 ? Infinity : lastIndex + 1, 3, MAX_SAMPLE_LINE_COUNT),
  );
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

  const readLines = createPageLineReader(pool, page.ink, signal);
  const sample = selectSampleLines(lines);
  const sampledLines = await readLines(sample);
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
    readRemainingLines: () => readLines(lines.filter((line) => !sample.includes(line))),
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
