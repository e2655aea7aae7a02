import {
  containsCentre,
  getCentreY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
  touchesAny,
} from '../geometry';
import { ANSWER_LINE, isOperator } from '../layout/textPatterns';
import { sortBy } from '../sequences';
import type { Box, PageGraphics, PositionedWord } from '../types';
import type { PageObject } from './readPageObjects';

/** Distances are multiples of the font size. */
const MIN_ANSWER_LINE_WIDTH = 1;
const MAX_ANSWER_GAP = 1.1;
const MAX_PROMPT_GAP = 3;
const MAX_BULLET_GAP = 2.5;
const MAX_BULLET_SIZE = 0.8;
const MAX_PICTURE_BULLET_SIZE = 1.2;
const MAX_UNDERLINE_OVERHANG = 0.7;
const MAX_ANSWER_BOX_HEIGHT = 3;
const MAX_ANSWER_BOX_WIDTH = 8;
/** A page with more small shapes has a pattern or a chart, not a list. */
const MAX_DOT_COUNT = 2000;
/** In page units. */
const MIN_BULLET_DISTANCE = 7;

function isOnRule(word: PositionedWord, rule: Box): boolean {
  const drop = (getCentreY(rule) - word.baseline) / word.fontSize;
  return drop > -0.12 && drop < 0.42;
}

function isBeside(word: PositionedWord, box: Box): boolean {
  const isPrompt = word.text.endsWith('=') || isOperator(word.text);
  return getOverlapX(word, box) > -(isPrompt ? MAX_PROMPT_GAP : MAX_ANSWER_GAP) * word.fontSize;
}

function createAnswerWord({ left, right }: Box, neighbour: PositionedWord): PositionedWord {
  return { ...neighbour, text: ANSWER_LINE, left, right, isBold: false };
}

function isPanelEdge(rule: Box, panels: readonly Box[]): boolean {
  return panels.some(
    (panel) =>
      getOverlapX(panel, rule) > 0 &&
      [panel.top, panel.bottom].some((y) => Math.abs(y - getCentreY(rule)) < 1.5),
  );
}

function isUnderline(rule: Box, wordsAbove: PositionedWord[], fontSize: number): boolean {
  return getWidth(rule) - getWidth(getUnion(wordsAbove)) < 2 * MAX_UNDERLINE_OVERHANG * fontSize;
}

/** Returns an answer word for each empty box that stands in a sum, as in "3 × ☐ = 12" or "5 ☐ 8". */
function findAnswerBoxes(
  words: readonly PositionedWord[],
  panels: readonly Box[],
): PositionedWord[] {
  const operators = words.filter((word) => isOperator(word.text) || word.text.endsWith('='));
  const numbers = words.filter((word) => /^\d[\d,./]*$/.test(word.text));
  const answers: PositionedWord[] = [];
  for (const panel of panels) {
    const isComparison =
      numbers.filter((word) => isBeside(word, panel) && getOverlapY(word, panel) > 0).length === 2;
    const operator = (isComparison ? numbers : operators).find(
      (word) =>
        isBeside(word, panel) &&
        getOverlapY(word, panel) > 0.6 * word.fontSize &&
        getHeight(panel) < MAX_ANSWER_BOX_HEIGHT * word.fontSize &&
        getWidth(panel) < MAX_ANSWER_BOX_WIDTH * word.fontSize,
    );
    const holdsWord = (word: PositionedWord): boolean =>
      containsCentre(panel, word) || (word.text.includes(ANSWER_LINE) && touchesAny(word, [panel]));
    if (operator && !words.some(holdsWord) && !answers.some(holdsWord)) {
      answers.push(createAnswerWord(panel, operator));
    }
  }
  return answers;
}

/** Emphasises underlined words, and adds a word for each drawn answer line or answer box. */
export function applyDrawnMarks(
  words: readonly PositionedWord[],
  graphics: PageGraphics,
): PositionedWord[] {
  const underlinedWords = new Set<PositionedWord>();
  const answers = findAnswerBoxes(words, graphics.panels);

  for (const rule of graphics.horizontalRules) {
    const neighbours = words.filter((word) => isOnRule(word, rule) && isBeside(word, rule));
    const [neighbour] = neighbours;
    if (
      !neighbour ||
      touchesAny(rule, graphics.verticalRules) ||
      isPanelEdge(rule, graphics.panels)
    )
      continue;
    const wordsAbove = neighbours.filter(
      (word) => getOverlapX(word, rule) > Math.min(getWidth(word), getWidth(rule)) / 2,
    );
    if (wordsAbove.length === 0) {
      if (getWidth(rule) >= MIN_ANSWER_LINE_WIDTH * neighbour.fontSize)
        answers.push(createAnswerWord(rule, neighbour));
    } else if (isUnderline(rule, wordsAbove, neighbour.fontSize)) {
      for (const word of wordsAbove) underlinedWords.add(word);
    }
  }
  return [
    ...words.map((word) => (underlinedWords.has(word) ? { ...word, isBold: true } : word)),
    ...answers,
  ];
}

function isDot(object: PageObject): boolean {
  const [width, height] = [getWidth(object), getHeight(object)];
  return (
    object.type !== 'text' &&
    height > 1.5 &&
    height < 30 &&
    width > 0.6 * height &&
    width < 1.6 * height
  );
}

/** The dots of a dotted border lie closer together than the bullets of two lines can. */
function isInPattern(dot: Box, dots: readonly Box[]): boolean {
  const neighbours = dots.filter((other) => {
    const distance = Math.hypot(other.left - dot.left, other.top - dot.top);
    return distance > getHeight(dot) / 2 && distance < MIN_BULLET_DISTANCE;
  });
  return neighbours.length > 0;
}

/** Returns a bullet word for each small shape that starts a line. Browsers draw bullets as paths. */
export function findDrawnBullets(
  words: readonly PositionedWord[],
  objects: readonly PageObject[],
): PositionedWord[] {
  const dots = objects.filter(isDot);
  if (dots.length > MAX_DOT_COUNT) return [];
  const bullets = new Map<PositionedWord, PositionedWord>();
  for (const dot of dots.filter((candidate) => !isInPattern(candidate, dots))) {
    const maxSize = dot.type === 'image' ? MAX_PICTURE_BULLET_SIZE : MAX_BULLET_SIZE;
    const neighbours = words.filter((word) => {
      const rise = (word.baseline - getCentreY(dot)) / word.fontSize;
      const maxGap = (word.left > dot.right ? MAX_BULLET_GAP : 0.8) * word.fontSize;
      return rise > 0.1 && rise < 0.6 && getOverlapX(word, dot) > -maxGap;
    });
    const [first] = sortBy(neighbours, (word) => word.left);
    if (
      first &&
      first.left > dot.right &&
      getHeight(dot) <= maxSize * first.fontSize &&
      /^["'‘“(]?\p{L}|^\d+$/u.test(first.text)
    ) {
      bullets.set(first, { ...first, text: '•', left: dot.left, right: dot.right, isBold: false });
    }
  }
  return [...bullets.values()];
}
