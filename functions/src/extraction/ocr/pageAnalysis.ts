import {
  findTextChains,
  isProbablyUpsideDown,
  turnUpsideDown,
  type TextChains,
} from './geometry/pageGeometry';
import { findTextDirection, selectLetterCandidates } from './geometry/textDirection';
import type { Component } from './image/components';
import { getLevelQuantile } from './image/filters';
import { decodeGreyImage, type RawGreyImage } from './image/greyImage';
import { createInkMap, findInkComponents, type InkMap } from './image/inkMap';
import { invertReversedText } from './image/reversedText';

export interface PageAnalysis {
  ink: InkMap;
  components: Component[];
  /** The ways in which the text may lie, most probable first. Empty when there is no text. */
  orientations: TextChains[];
  isBlank: boolean;
}

/** Pages are analysed at this size, and again at the larger one if their text is then too small. */
const WORKING_SIDE = 2400;
const SMALL_TEXT_WORKING_SIDE = 4032;
const MIN_LETTER_HEIGHT = 15;
/** A page without text is blank, not unreadable, when it is this bright and holds this little ink. */
const MIN_BLANK_PAPER_LEVEL = 120;
const MAX_BLANK_INK_SHARE = 0.001;

function findOrientations(ink: InkMap, components: readonly Component[]): TextChains[] {
  const letters = selectLetterCandidates(ink, components);
  const direction = findTextDirection(letters);
  if (!direction) return [];
  return [direction.radians, direction.radians + Math.PI / 2]
    .map((radians) => findTextChains(letters, radians, direction.letterSize))
    .filter(({ chains }) => chains.length > 0)
    .flatMap((textChains) => {
      const both = [textChains, turnUpsideDown(textChains)];
      return isProbablyUpsideDown(textChains) ? both.reverse() : both;
    });
}

async function analyseImage(image: RawGreyImage): Promise<PageAnalysis> {
  const ink = await createInkMap(invertReversedText(image));
  const components = findInkComponents(ink);
  const orientations = findOrientations(ink, components);
  const isBlank =
    orientations.length === 0 &&
    getLevelQuantile(image, 0.5) >= MIN_BLANK_PAPER_LEVEL &&
    getLevelQuantile(ink, 1 - MAX_BLANK_INK_SHARE) < ink.minInkLevel;
  return { ink, components, orientations, isBlank };
}

/** Removes the lighting from a page image and finds its letters and the direction of its lines. */
export async function analysePage(source: Uint8Array | RawGreyImage): Promise<PageAnalysis> {
  const image = await decodeGreyImage(source, WORKING_SIDE);
  const analysis = await analyseImage(image);
  const letterHeight = analysis.orientations[0]?.letterHeight ?? Infinity;
  if (letterHeight >= MIN_LETTER_HEIGHT || Math.max(image.width, image.height) < WORKING_SIDE)
    return analysis;
  const largerImage = await decodeGreyImage(source, SMALL_TEXT_WORKING_SIDE);
  return largerImage.width > 1.15 * image.width ? analyseImage(largerImage) : analysis;
}
