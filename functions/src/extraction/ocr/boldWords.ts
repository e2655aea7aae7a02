import type { RawGreyImage } from './image/greyImage';
import type { LineWord, ReadLine } from './lines/glyphReader';
import { clamp, getQuantile } from '../statistics';

interface WeighedWord {
  word: LineWord;
  weight: number;
}

const MIN_BOLD_RATIO = 1.15;
/** A short word is bold at this ratio when it stands beside a bold word. */
const MIN_SHORT_BOLD_RATIO = 1.08;
/** The stroke width of a shorter word depends too much on which letters it holds. */
const MIN_MEASURABLE_LENGTH = 3;
const NEIGHBOUR_COUNT = 24;
/** Focus and lighting change the regular weight across a photo by at most this fraction. */
const MAX_LOCAL_DEVIATION = 0.18;
const REGULAR_QUANTILE = 0.4;
const MIN_STROKE_LEVEL = 20;

/** Returns the stroke width (ink mass over edge length), scaled by darkness, since blur lightens thin strokes. */
function measureStrokeWeight({ pixels, width }: RawGreyImage, word: LineWord): number {
  let mass = 0;
  let variation = 0;
  let peak = 0;
  for (let y = word.top - 1; y <= word.bottom; y++) {
    for (let index = y * width + word.left - 1; index <= y * width + word.right; index++) {
      const level = pixels[index] ?? 0;
      if (level < MIN_STROKE_LEVEL) continue;
      mass += level;
      peak = Math.max(peak, level);
      const stepX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const stepY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      variation += Math.sqrt(stepX * stepX + stepY * stepY) / 2;
    }
  }
  return ((2 * mass) / Math.max(1, variation)) * Math.sqrt(peak / 255);
}

function isMeasurable({ text }: LineWord): boolean {
  return text.replace(/[^\p{L}\d]/gu, '').length >= MIN_MEASURABLE_LENGTH;
}

function getRegularWeight(words: readonly WeighedWord[]): number {
  return getQuantile(
    words.map(({ weight }) => weight),
    REGULAR_QUANTILE,
  );
}

/** Returns the words of `lines` whose strokes are heavier than those of the text around them. */
export function findBoldWords(
  lines: readonly ReadLine[],
  fontSizes: readonly number[],
  ink: RawGreyImage,
): Set<LineWord> {
  // Blur adds a constant to every stroke, so measured width grows more slowly than font size.
  const weighedLines = lines.map((line, index) =>
    line.words.map((word) => ({
      word,
      weight: measureStrokeWeight(ink, word) / fontSizes[index]! ** 0.7,
    })),
  );
  const references = weighedLines.flat().filter(({ word }) => isMeasurable(word));
  const pageWeight = getRegularWeight(references);

  function getWeightRatio({ word, weight }: WeighedWord): number {
    if (weight < pageWeight) return weight / pageWeight;
    const distances = references.map(
      (other) => (other.word.left - word.left) ** 2 + (other.word.top - word.top) ** 2,
    );
    const maxDistance = new Float64Array(distances).sort()[NEIGHBOUR_COUNT - 1] ?? Infinity;
    const localWeight = getRegularWeight(
      references.filter((_, index) => distances[index]! <= maxDistance),
    );
    return (
      weight /
      clamp(
        localWeight,
        pageWeight * (1 - MAX_LOCAL_DEVIATION),
        pageWeight * (1 + MAX_LOCAL_DEVIATION),
      )
    );
  }

  return new Set(
    weighedLines.flatMap((weighedWords) => {
      const ratios = weighedWords.map(getWeightRatio);
      const isHeavy = (index: number): boolean => (ratios[index] ?? 0) > MIN_BOLD_RATIO;
      return weighedWords
        .map(({ word }) => word)
        .filter((word, index) =>
          isMeasurable(word)
            ? isHeavy(index)
            : ratios[index]! > MIN_SHORT_BOLD_RATIO && (isHeavy(index - 1) || isHeavy(index + 1)),
        );
    }),
  );
}
