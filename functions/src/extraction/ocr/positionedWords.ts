import type { Bounds } from '@pagesprout/domain/bounds';

import { getMedian, getQuantile } from '../sequences';
import type { Box, PositionedWord } from '../types';
import type { RawGreyImage } from './image/greyImage';
import type { LineWord } from './lines/glyphReader';
import type { TextLine } from './lines/textLines';

export interface ReadLine extends TextLine {
  words: LineWord[];
}

/** The heights of ascenders and of a lower-case "x" in common text faces, in ems. */
const ASCENT_EM = 0.73;
const X_HEIGHT_EM = 0.51;
/** Sizes this close to the body size differ from it only by measurement error. */
const FONT_SIZE_TOLERANCE = 0.13;
const MIN_BOLD_STROKE_RATIO = 1.2;
/** Stroke widths of shorter words depend too much on which letters they hold. */
const MIN_MEASURABLE_LENGTH = 3;

function estimateFontSize({ words, ascent, baseline, glyphs }: ReadLine): number {
  const text = words.map((word) => word.text).join('');
  const tallCount = text.match(/[\p{Lu}\dbdfhkli]/gu)?.length ?? 0;
  if (tallCount >= 0.2 * text.length) return ascent / ASCENT_EM;
  const heights = glyphs.map((glyph) => baseline - glyph.top);
  return /\p{L}/u.test(text)
    ? tallCount > 0
      ? Math.max(...heights) / ASCENT_EM
      : getMedian(heights) / X_HEIGHT_EM
    : ascent / ASCENT_EM;
}

/** Returns ink mass divided by stroke length. Blur spreads the mass but does not change it. */
function measureStrokeWeight({ pixels, width }: RawGreyImage, word: LineWord): number {
  let mass = 0;
  let variation = 0;
  let peak = 0;
  for (let y = word.top - 1; y <= word.bottom; y++) {
    for (let index = y * width + word.left - 1; index <= y * width + word.right; index++) {
      const level = pixels[index] ?? 0;
      if (level < 20) continue;
      mass += level;
      peak = Math.max(peak, level);
      const stepX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const stepY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      variation += Math.sqrt(stepX * stepX + stepY * stepY) / 2;
    }
  }
  return ((2 * mass) / Math.max(1, variation)) * (peak / 255) ** Number(process.env.BP ?? 0.5);
}

function findBoldWords(
  lines: readonly ReadLine[],
  fontSizes: readonly number[],
  ink: RawGreyImage,
): Set<LineWord> {
  const isMeasurable = (word: LineWord): boolean =>
    word.text.replace(/[^\p{L}\d]/gu, '').length >= MIN_MEASURABLE_LENGTH;
  const weights = lines.map((line, index) =>
    line.words.map((word) => measureStrokeWeight(ink, word) / fontSizes[index]! ** 0.7),
  );
  const regularWeight = getQuantile(
    lines.flatMap((line, index) =>
      weights[index]!.filter((_, wordIndex) => isMeasurable(line.words[wordIndex]!)),
    ),
    0.4,
  );
  return new Set(
    lines.flatMap(({ words }, lineIndex) => {
      const getRatio = (index: number): number => (weights[lineIndex]![index] ?? 0) / regularWeight;
      const isHeavy = (index: number): boolean => getRatio(index) > MIN_BOLD_STROKE_RATIO;
      return words.filter((word, index) => {
        if (isMeasurable(word)) return isHeavy(index);
        return getRatio(index) > 1.1 && (isHeavy(index - 1) || isHeavy(index + 1));
      });
    }),
  );
}

/** Gives each word of `lines` its baseline, font size, weight and bounds on the upright image. */
export function createPositionedWords(
  lines: readonly ReadLine[],
  ink: RawGreyImage,
  getImageBounds: (box: Box) => Bounds,
): PositionedWord[] {
  const estimates = lines.map(estimateFontSize);
  const bodySize = getMedian(
    lines.flatMap((line, index) => line.words.map(() => estimates[index]!)),
  );
  const fontSizes = estimates.map((size) =>
    Math.abs(size / bodySize - 1) <= FONT_SIZE_TOLERANCE ? bodySize : size,
  );
  const boldWords = findBoldWords(lines, fontSizes, ink);
  return lines.flatMap(({ words, baseline }, index) =>
    words.map((word) => {
      const fontSize = fontSizes[index]!;
      const box = {
        left: word.left,
        right: word.right,
        top: baseline - 0.8 * fontSize,
        bottom: baseline + 0.2 * fontSize,
      };
      return {
        ...box,
        text: word.text,
        baseline,
        fontSize,
        isBold: boldWords.has(word),
        imageBounds: getImageBounds(box),
      };
    }),
  );
}
