import { containsCentre, getArea, getHeight, getOverlapX, getUnion } from '../geometry';
import { getAdjacentPairs, getLast, sortBy, splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { Box, PageGraphics, PositionedWord } from '../types';
import { createLine, getAdvance, hasSameFontSize, type Line } from './line';
import { ANSWER_LINE, isListMarker, isOperator } from './textPatterns';
import { getMedian } from '../statistics';

/** Distances are multiples of the font size. */
const MAX_WORD_GAP = 3;
const MAX_MARKER_GAP = 4.5;
const MAX_BASELINE_SHIFT = 0.45;
const MIN_GUTTER_WIDTH = 0.55;
const WIDE_GUTTER_WIDTH = 1.5;
const GUTTER_SEARCH_HEIGHT = 6;
const MIN_PANEL_HEIGHT = 2.2;
const MIN_JUSTIFIED_WORD_COUNT = 4;

type Chain = NonEmptyArray<PositionedWord>;

/** The space to the left of `word`. At the start of a chain it has no `previous` word. */
interface Opening {
  word: PositionedWord;
  previous: PositionedWord | null;
}

function canExtendChain(chain: Chain, word: PositionedWord): boolean {
  const last = getLast(chain);
  const fontSize = Math.min(last.fontSize, word.fontSize);
  const gap = (word.left - last.right) / fontSize;
  const maxGap = chain.length === 1 && isListMarker(last.text) ? MAX_MARKER_GAP : MAX_WORD_GAP;
  return (
    Math.abs(word.baseline - last.baseline) <= MAX_BASELINE_SHIFT * fontSize &&
    gap <= maxGap &&
    gap > -1
  );
}

/** Links each word to the nearest word on its left that shares its baseline. */
function chainWords(words: readonly PositionedWord[]): Chain[] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];
  sortBy(words, (word) => word.left).forEach((word, index) => {
    if (index % 64 === 0) {
      openChains = openChains.filter(
        (chain) => word.left - getLast(chain).right <= MAX_MARKER_GAP * getLast(chain).fontSize,
      );
    }
    const candidates = openChains.filter((chain) => canExtendChain(chain, word));
    const [nearest] = sortBy(
      candidates,
      (chain) =>
        word.left - getLast(chain).right + 4 * Math.abs(word.baseline - getLast(chain).baseline),
    );
    if (nearest) {
      nearest.push(word);
    } else {
      const chain: Chain = [word];
      chains.push(chain);
      openChains.push(chain);
    }
  });
  return chains;
}

function getGap(previous: PositionedWord, word: PositionedWord): number {
  return (word.left - previous.right) / Math.min(previous.fontSize, word.fontSize);
}

/** Returns the start of `chain` and its gaps that are clearly wider than its word spaces. */
function findOpenings(chain: Chain): Opening[] {
  const pairs = getAdjacentPairs(chain);
  const spaces = pairs.map(([previous, word]) => getGap(previous, word)).filter((gap) => gap < 1);
  const minGap = Math.max(MIN_GUTTER_WIDTH, spaces.length >= 3 ? 1.7 * getMedian(spaces) : 0.8);
  const gaps = pairs.filter(([previous, word]) => getGap(previous, word) >= minGap);
  return [
    { word: chain[0], previous: null },
    ...gaps.map(([previous, word]) => ({ word, previous })),
  ];
}

function sharesGutter(gap: Box, word: PositionedWord, other: Opening): boolean {
  const rise = Math.abs(other.word.baseline - word.baseline) / word.fontSize;
  if (rise < 0.5 || rise > GUTTER_SEARCH_HEIGHT) return false;
  const offset = Math.abs(other.word.left - word.left) / word.fontSize;
  if (offset < 0.3) return true;
  if (!other.previous || offset > 2) return false;
  return (
    getOverlapX(gap, { ...gap, left: other.previous.right, right: other.word.left }) >
    MIN_GUTTER_WIDTH * word.fontSize
  );
}

function isGutter(previous: PositionedWord, word: PositionedWord, openings: Opening[]): boolean {
  const baselineShift = Math.abs(word.baseline - previous.baseline) / word.fontSize;
  const isProse = /\p{L}{2}/u.test(previous.text) && /\p{L}{2}/u.test(word.text);
  if (isProse && (baselineShift > 0.2 || !hasSameFontSize(previous, word))) return true;
  const gap = { left: previous.right, right: word.left, top: word.top, bottom: word.bottom };
  const supportCount = openings.filter((other) => sharesGutter(gap, word, other)).length;
  return supportCount >= (getGap(previous, word) >= WIDE_GUTTER_WIDTH ? 1 : 2);
}

function isDividedByRule(
  previous: PositionedWord,
  word: PositionedWord,
  verticalRules: Box[],
): boolean {
  const middle = word.baseline - 0.3 * word.fontSize;
  return (
    getGap(previous, word) > 0.2 &&
    verticalRules.some(
      (rule) =>
        rule.left > previous.right &&
        rule.right < word.left &&
        rule.top < middle &&
        rule.bottom > middle &&
        getHeight(rule) > 1.8 * word.fontSize,
    )
  );
}

/** Sums and "term – meaning" pairs are often spaced out in aligned columns, yet form one line. */
function isBoundPair(previous: PositionedWord, word: PositionedWord): boolean {
  if (isListMarker(word.text)) return false;
  if (previous.text === '=')
    return word.text.startsWith(ANSWER_LINE) || getGap(previous, word) < WIDE_GUTTER_WIDTH;
  const isOperand = (text: string): boolean => /[\d_□]/.test(text);
  // An "x" can be a letter, and a hyphen can be the bullet of the next column.
  const isOperatorFor = (operator: string, other: string): boolean =>
    isOperator(operator) && (operator !== 'x' || isOperand(other));
  return (
    isOperatorFor(previous.text, word.text) ||
    (isOperatorFor(word.text, previous.text) && (word.text !== '-' || isOperand(previous.text)))
  );
}

function findPanel(line: Line, panelsByArea: Box[]): Box | null {
  const holdsLine = (panel: Box): boolean =>
    getHeight(panel) >= MIN_PANEL_HEIGHT * line.fontSize &&
    containsCentre(panel, line.words[0]) &&
    containsCentre(panel, getLast(line.words));
  return panelsByArea.find(holdsLine) ?? null;
}

/** Rejoins each line of justified text whose stretched spaces were taken for gutters. */
function rejoinJustifiedLines(lines: Line[]): Line[] {
  const remaining = new Set(lines);
  for (const model of lines.filter((line) => line.words.length >= MIN_JUSTIFIED_WORD_COUNT)) {
    const tolerance = 0.2 * model.fontSize;
    for (const direction of [1, -1]) {
      const pieces = lines.filter((line) => {
        const advance = direction * getAdvance(model, line);
        return (
          advance > 0.9 && advance < 1.9 && getOverlapX(model, line) > 0 && remaining.has(line)
        );
      });
      const [first, ...rest] = sortBy(pieces, (line) => line.left);
      if (
        !first ||
        rest.length === 0 ||
        rest.some((line) => Math.abs(line.baseline - first.baseline) > tolerance)
      )
        continue;
      const { left, right } = getUnion(pieces);
      if (Math.abs(left - model.left) > tolerance || Math.abs(right - model.right) > tolerance)
        continue;
      for (const piece of pieces) remaining.delete(piece);
      remaining.add(
        createLine([...first.words, ...rest.flatMap((line) => line.words)], first.panel),
      );
    }
  }
  return [...remaining];
}

/** Groups `words` into lines that stop at column gutters and table borders. */
export function buildLines(words: readonly PositionedWord[], graphics: PageGraphics): Line[] {
  const chains = chainWords(words);
  const openings = chains.flatMap(findOpenings);
  const wordsAfterGap = new Set(openings.map((opening) => opening.word));
  const panelsByArea = sortBy(graphics.panels, getArea);

  function startsLine(word: PositionedWord, lineWords: Chain): boolean {
    const previous = getLast(lineWords);
    if (lineWords.length === 1 && isListMarker(previous.text) && !isListMarker(word.text))
      return false;
    const isBound = isBoundPair(previous, word);
    const isSum = isBound && /[\d_]/.test(previous.text + word.text);
    if (!isSum && isDividedByRule(previous, word, graphics.verticalRules)) return true;
    if (isBound) return false;
    if (!wordsAfterGap.has(word)) return false;
    return (
      (isListMarker(word.text) && isListMarker(lineWords[0].text) && lineWords.length > 1) ||
      isGutter(previous, word, openings)
    );
  }

  const lines = chains
    .flatMap((chain) => splitIntoRuns(chain, startsLine))
    .map((lineWords) => createLine(lineWords, null));
  for (const line of lines) line.panel = findPanel(line, panelsByArea);
  return rejoinJustifiedLines(lines);
}
