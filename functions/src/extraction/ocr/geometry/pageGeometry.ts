import { getCentreX, getCentreY, getHeight, getUnion } from '../../geometry';
import { getAdjacentPairs } from '../../sequences';
import type { Box, Point } from '../../types';
import type { Component } from '../image/components';
import { findLevelPairs, findLineY, fitBaselineField } from './baselineField';
import { applyKeystone, fitKeystone, NO_KEYSTONE, removeKeystone } from './keystone';
import { chainLetters } from './letterChains';
import { mapBox, rotatePoint } from './points';
import { getMedian, getSum } from '../../statistics';

/** Letters linked into pieces of text lines, in the frame that is turned by `radians`. */
export interface TextChains {
  radians: number;
  chains: Box[][];
  letterHeight: number;
}

export interface PageGeometry {
  /** The median letter height in image pixels. */
  letterHeight: number;
  /** True when the lines are already level and upright, so that the image needs no resampling. */
  isLevel: boolean;
  /** The whole image in straightened coordinates. */
  extent: Box;
  /** Maps straightened coordinates to image pixels. */
  toImage(point: Point): Point;
}

const MAX_GAP_RATIO = 2.2;
const MIN_CHAIN_LENGTH = 3;
/** A chain whose letters stray further than this from their neighbours is texture, not text. */
const MAX_ROUGHNESS = 0.12;

/** Returns the bounding box of `component` in the frame that is turned by `radians`. */
function getRotatedBox(component: Component, radians: number): Box {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  function addPixel(x: number, y: number): void {
    const along = x * cosine + y * sine;
    const across = y * cosine - x * sine;
    box.left = Math.min(box.left, along - 0.5);
    box.right = Math.max(box.right, along + 0.5);
    box.top = Math.min(box.top, across - 0.5);
    box.bottom = Math.max(box.bottom, across + 0.5);
  }
  for (const { y, start, end } of component.runs) {
    addPixel(start + 0.5, y + 0.5);
    addPixel(end - 0.5, y + 0.5);
  }
  return box;
}

/** Returns how far `getY` moves from each letter of `chain` to the next, in letter heights. */
function getVerticalSteps(chain: readonly Box[], getY: (letter: Box) => number): number[] {
  return getAdjacentPairs(chain).map(
    ([previous, next]) =>
      Math.abs(getY(next) - getY(previous)) / Math.max(getHeight(previous), getHeight(next)),
  );
}

const getTop = (box: Box): number => box.top;
const getBottom = (box: Box): number => box.bottom;

function isTextChain(chain: readonly Box[]): boolean {
  if (chain.length < MIN_CHAIN_LENGTH) return false;
  // Letters share a baseline; digits and operators share a centre line.
  return [getTop, getBottom, getCentreY].some(
    (getY) => getMedian(getVerticalSteps(chain, getY)) <= MAX_ROUGHNESS,
  );
}

function findChainsAt(
  letters: readonly Component[],
  radians: number,
  letterSize: number,
): TextChains {
  const boxes = letters
    .map((letter) => getRotatedBox(letter, radians))
    .filter((box) => getHeight(box) >= 0.5 * letterSize && getHeight(box) <= 2.2 * letterSize);
  const chains = chainLetters(boxes, MAX_GAP_RATIO).filter(isTextChain);
  const heights = chains
    .flat()
    .map(getHeight)
    .filter((height) => height <= 1.6 * letterSize);
  return { radians, chains, letterHeight: getMedian(heights) || letterSize };
}

/** Chains `letters` along `roughRadians`, refined by the median slope of the chains. */
export function findTextChains(
  letters: readonly Component[],
  roughRadians: number,
  letterSize: number,
): TextChains {
  const initial = findChainsAt(letters, roughRadians, letterSize);
  const slope = getMedian(
    findLevelPairs(initial.chains).map((pair) => pair.rise / (pair.endX - pair.startX)),
  );
  return slope === 0 ? initial : findChainsAt(letters, roughRadians + Math.atan(slope), letterSize);
}

/** Latin text has more ascenders than descenders, so its lower edge is the smoother one. */
export function isProbablyUpsideDown({ chains }: TextChains): boolean {
  const countSteps = (getY: (letter: Box) => number): number =>
    getSum(
      chains.map((chain) => getVerticalSteps(chain, getY).filter((step) => step > 0.16).length),
    );
  return countSteps(getBottom) > 1.1 * countSteps(getTop);
}

export function turnUpsideDown({ radians, chains, letterHeight }: TextChains): TextChains {
  const rotateBox = (box: Box): Box => ({
    left: -box.right,
    right: -box.left,
    top: -box.bottom,
    bottom: -box.top,
  });
  return {
    radians: radians + Math.PI,
    chains: chains.map((chain) => chain.map(rotateBox).reverse()),
    letterHeight,
  };
}

function isEveryChainLevel({ radians, chains, letterHeight }: TextChains): boolean {
  if (Math.abs(Math.sin(radians)) > 0.002 || Math.cos(radians) < 0) return false;
  const longPairs = findLevelPairs(chains).filter(
    (pair) => pair.endX - pair.startX > 6 * letterHeight,
  );
  const levelPairs = longPairs.filter(
    (pair) => Math.abs(pair.rise) <= Math.max(1, 0.06 * letterHeight),
  );
  return levelPairs.length >= 0.8 * longPairs.length;
}

/** Models the rotation, curvature and perspective of the text in `imageBox`. */
export function fitPageGeometry(textChains: TextChains, imageBox: Box): PageGeometry {
  const { radians, chains, letterHeight } = textChains;
  if (isEveryChainLevel(textChains))
    return { letterHeight, isLevel: true, extent: imageBox, toImage: (point) => point };

  const textBox = getUnion(chains.flat());
  const [centreX, centreY] = [getCentreX(textBox), getCentreY(textBox)];
  const field = fitBaselineField(findLevelPairs(chains), textBox, letterHeight);
  const toLevel = ({ x, y }: Point): Point => ({
    x: x - centreX,
    y: findLineY(field, x, y) - centreY,
  });
  const lineEnds = chains.flatMap((chain) => [
    toLevel({ x: chain[0]!.left, y: getCentreY(chain[0]!) }),
    toLevel({ x: chain.at(-1)!.right, y: getCentreY(chain.at(-1)!) }),
  ]);
  const keystone =
    getHeight(textBox) > 8 * letterHeight
      ? fitKeystone(lineEnds, getHeight(textBox), letterHeight)
      : NO_KEYSTONE;

  // The margin keeps page numbers, short answers and answer lines, which form no chain.
  const margin = 12 * letterHeight;
  const straightText = getUnion(
    chains.map((chain) =>
      mapBox(getUnion(chain), (point) => removeKeystone(toLevel(point), keystone)),
    ),
  );
  return {
    letterHeight,
    isLevel: false,
    extent: {
      left: straightText.left - margin,
      top: straightText.top - margin,
      right: straightText.right + margin,
      bottom: straightText.bottom + margin,
    },
    toImage(point) {
      const level = applyKeystone(point, keystone);
      const [x, lineY] = [level.x + centreX, level.y + centreY];
      return rotatePoint({ x, y: lineY + field(x, lineY) }, radians);
    },
  };
}
