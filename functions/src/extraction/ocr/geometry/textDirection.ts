import { getCentreX, getCentreY, getHeight, getWidth } from '../../geometry';
import type { Box } from '../../types';
import { getPeakLevel, type Component } from '../image/components';
import type { RawGreyImage } from '../image/greyImage';
import { findMinimum, getMedian, getQuantile } from '../../statistics';

export interface TextDirection {
  /** The clockwise angle of the text lines, from −π/2 to π/2. The text may be upside down. */
  radians: number;
  /** The median of the longer side of a letter, in pixels. */
  letterSize: number;
}

const MIN_LETTER_SIZE = 6;
const MAX_LETTER_SIZE = 160;
const MIN_PICTURE_SIZE = 40;
const MIN_RELATIVE_LEVEL = 0.45;
const MAX_VOTE_WEIGHT = 20;
const MIN_NEIGHBOUR_COUNT = 4;
const SMOOTHING_DEGREES = 15;

const getSize = (box: Box): number => Math.max(getWidth(box), getHeight(box));

/** Returns the distance between two letters, or infinity when they cannot belong to one word. */
function getLetterDistance(first: Box, second: Box): number {
  const ratio = getSize(first) / getSize(second);
  if (first === second || ratio < 0.5 || ratio > 2) return Infinity;
  const distance = Math.hypot(
    getCentreX(first) - getCentreX(second),
    getCentreY(first) - getCentreY(second),
  );
  return distance < 2 * getSize(first) ? distance : Infinity;
}

/** Buckets `boxes` by position and returns a lookup of those within `radius` of a box's centre. */
function createNeighbourLookup(boxes: readonly Box[]): (box: Box, radius: number) => Box[] {
  const cellSize = 48;
  const toCell = (position: number): number => Math.floor(position / cellSize);
  const getKey = (column: number, row: number): number => row * 1024 + column;
  const cells = new Map<number, Box[]>();
  for (const box of boxes) {
    const key = getKey(toCell(getCentreX(box)), toCell(getCentreY(box)));
    if (!cells.get(key)?.push(box)) cells.set(key, [box]);
  }
  return (box, radius) => {
    const [x, y] = [getCentreX(box), getCentreY(box)];
    const neighbours: Box[] = [];
    for (let row = toCell(y - radius); row <= toCell(y + radius); row++) {
      for (let column = toCell(x - radius); column <= toCell(x + radius); column++) {
        neighbours.push(...(cells.get(getKey(column, row)) ?? []));
      }
    }
    return neighbours;
  };
}

/** Returns the median of `sizes`, leaving out the rows of pictures that outnumber the letters of some worksheets. */
function estimateLetterSize(sizes: readonly number[]): number {
  const median = getMedian(sizes);
  const smallSizes = sizes.filter((size) => size >= 2 * MIN_LETTER_SIZE && size < 0.62 * median);
  const hasPictureRows =
    median > MIN_PICTURE_SIZE && smallSizes.length >= Math.max(8, 0.06 * sizes.length);
  return hasPictureRows ? getMedian(smallSizes) : median;
}

/** Returns the `components` that are as large and as dark as letters. */
export function selectLetterCandidates(
  ink: RawGreyImage,
  components: readonly Component[],
): Component[] {
  const sized = components.filter((component) => {
    const size = getSize(component);
    return (
      size >= MIN_LETTER_SIZE && size <= MAX_LETTER_SIZE && component.area >= 0.06 * size * size + 6
    );
  });
  const peakLevels = sized.map((component) => getPeakLevel(ink, component));
  const minLevel = MIN_RELATIVE_LEVEL * getQuantile(peakLevels, 0.95);
  return sized.filter((_, index) => peakLevels[index]! >= minLevel);
}

/**
 * Finds the direction of the text lines as the commonest direction from a letter to its nearest
 * neighbour. Returns undefined when `letters` hold no word.
 */
export function findTextDirection(letters: readonly Component[]): TextDirection | undefined {
  const findNeighbours = createNeighbourLookup(letters);
  const links = letters.flatMap((letter) => {
    const nearest = findMinimum(findNeighbours(letter, 2 * getSize(letter)), (other) =>
      getLetterDistance(letter, other),
    );
    if (!nearest) return [];
    const radians = Math.atan2(
      getCentreY(nearest) - getCentreY(letter),
      getCentreX(nearest) - getCentreX(letter),
    );
    return { degrees: (radians * 180) / Math.PI, letter };
  });
  if (links.length < MIN_NEIGHBOUR_COUNT) return undefined;

  const getWeight = (linkDegrees: number, degrees: number): number =>
    Math.max(0, SMOOTHING_DEGREES - Math.abs(((linkDegrees - degrees + 450) % 180) - 90));
  // Weighting by size keeps the specks of a textured table from dominating the histogram.
  const peakDegrees = findMinimum(
    Array.from({ length: 90 }, (_, index) => 2 * index - 90),
    (degrees) =>
      -links.reduce(
        (sum, link) =>
          sum + getWeight(link.degrees, degrees) * Math.min(MAX_VOTE_WEIGHT, getSize(link.letter)),
        0,
      ),
  )!;
  const alignedLinks = links.filter((link) => getWeight(link.degrees, peakDegrees) > 0);
  return {
    radians: (peakDegrees * Math.PI) / 180,
    letterSize: estimateLetterSize(alignedLinks.map((link) => getSize(link.letter))),
  };
}
