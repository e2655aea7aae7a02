import { UNREADABLE_MARK } from '@pagesprout/domain/text';

import { getOverlapX, getUnion, getWidth } from '../geometry';
import type { PositionedPage, RotationDegrees } from '../types';
import { mapBox } from './geometry/points';
import { getUprightBounds } from './geometry/uprightBounds';
import type { RawGreyImage } from './image/greyImage';
import { createWord, getMeanConfidence, getPrintedWords, type ReadLine } from './lines/glyphReader';
import { isLongTextLine } from './lines/lineFilter';
import { findBestTrial } from './orientationTrials';
import { analysePage } from './pageAnalysis';
import { createPositionedWords } from './positionedWords';
import type { TesseractPool } from './tesseractPool';
import { getMedian, getShare, getSum } from '../statistics';

export type OcrPageResult =
  | { status: 'read'; page: PositionedPage; rotationDegrees: RotationDegrees }
  | { status: 'blank' }
  | { status: 'unreadable' };

/** Legible lines average about 95 on a readable page. Below this, even they hold many wrong words. */
const MIN_PAGE_CONFIDENCE = 85;
/** The share of text that must be legible. The rest may be handwriting or lie under glare. */
const MIN_LEGIBLE_SHARE = 0.5;
const MIN_LINE_CONFIDENCE = 55;
/** Specks and parts of pictures read as a few characters, so short lines need a higher confidence. */
const MIN_SHORT_LINE_CONFIDENCE = 70;
const MAX_SHORT_LINE_LENGTH = 3;
const MIN_WORD_CONFIDENCE = 20;
const MIN_TEXTURE_LINE_COUNT = 30;
/** In ascents. */
const MAX_STRAY_DISTANCE = 4.5;

function getPrintedText(line: ReadLine): string {
  return getPrintedWords([line])
    .map((word) => word.text)
    .join('');
}

const isShort = (line: ReadLine): boolean => getPrintedText(line).length <= MAX_SHORT_LINE_LENGTH;

function isLegible(line: ReadLine): boolean {
  if (!/[\p{L}\d=]/u.test(getPrintedText(line))) return false;
  return (
    getMeanConfidence(getPrintedWords([line])) >=
    (isShort(line) ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE)
  );
}

/** Removes short lines that lie beside the text area, where the edge of the sheet reads as "1" or "I". */
function removeStrayMarks(lines: readonly ReadLine[]): ReadLine[] {
  const longLines = lines.filter((line) => !isShort(line));
  const textArea = getUnion(longLines);
  const maxDistance = MAX_STRAY_DISTANCE * getMedian(longLines.map((line) => line.ascent));
  return lines.filter(
    (line) =>
      line.glyphs.length > MAX_SHORT_LINE_LENGTH || -getOverlapX(line, textArea) <= maxDistance,
  );
}

/** On a page whose short lines are mostly illegible texture, the legible ones count only if they hold a word or a sum. */
function removeTexture(lines: readonly ReadLine[]): ReadLine[] {
  const otherLines = lines.filter((line) => !isLongTextLine(line));
  const isTextured =
    otherLines.length >= MIN_TEXTURE_LINE_COUNT && getShare(otherLines, isLegible) < 0.5;
  const isMeaningful = (line: ReadLine): boolean =>
    /\p{L}{3}|\d[.)+×÷=]/u.test(getPrintedText(line)) &&
    getMeanConfidence(line.words) >= MIN_PAGE_CONFIDENCE;
  return lines.filter(
    (line) => isLongTextLine(line) || (isLegible(line) && (!isTextured || isMeaningful(line))),
  );
}

function isReadable(lines: readonly ReadLine[]): boolean {
  const legibleLines = lines.filter(isLegible);
  const legibleShare = getSum(legibleLines.map(getWidth)) / getSum(lines.map(getWidth));
  return (
    legibleShare >= MIN_LEGIBLE_SHARE &&
    getMeanConfidence(getPrintedWords(legibleLines)) >= MIN_PAGE_CONFIDENCE
  );
}

/** Marks what cannot be read, so that the text on either side of it is not spliced together. */
function markIllegibleText(line: ReadLine): ReadLine {
  if (!isLegible(line)) return { ...line, words: [createWord(UNREADABLE_MARK, 0, line.glyphs)] };
  const words = line.words.map((word) =>
    word.confidence < MIN_WORD_CONFIDENCE ? { ...word, text: UNREADABLE_MARK } : word,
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

  const allLines = [...trial.sampledLines, ...(await trial.readRemainingLines())];
  const lines = removeStrayMarks(removeTexture(allLines));
  if (!isReadable(lines)) return { status: 'unreadable' };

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
