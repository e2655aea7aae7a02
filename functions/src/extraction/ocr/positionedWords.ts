import type { Bounds } from '@pagesprout/domain/bounds';

import type { Box, PositionedWord } from '../types';
import { findBoldWords } from './boldWords';
import type { RawGreyImage } from './image/greyImage';
import type { ReadLine } from './lines/glyphReader';
import { getMedian } from '../statistics';

/** The heights of ascenders and of a lower-case "x" in common text faces, in ems. */
const ASCENT_EM = 0.73;
const X_HEIGHT_EM = 0.51;
/** Sizes this close to the body size differ from it only by measurement error. */
const FONT_SIZE_TOLERANCE = 0.13;

function estimateFontSize({ words, ascent }: ReadLine): number {
  const hasTallCharacter = words.some(({ text }) => /[\p{Lu}\dbdfhiklt\uFFFD]/u.test(text));
  return ascent / (hasTallCharacter ? ASCENT_EM : X_HEIGHT_EM);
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
