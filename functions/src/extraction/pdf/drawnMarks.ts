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
import type { Box, PageGraphics, PositionedWord } from '../types';

/** Distances are multiples of the font size. */
const MIN_ANSWER_LINE_WIDTH = 1;
const MAX_ANSWER_GAP = 2.5;
const MAX_UNDERLINE_OVERHANG = 0.7;
const MAX_ANSWER_BOX_HEIGHT = 3;
const MAX_ANSWER_BOX_WIDTH = 8;

function restsOnRule(word: PositionedWord, rule: Box): boolean {
  const drop = (getCentreY(rule) - word.baseline) / word.fontSize;
  return drop > -0.12 && drop < 0.42;
}

function isBeside(word: PositionedWord, box: Box): boolean {
  return getOverlapX(word, box) > -MAX_ANSWER_GAP * word.fontSize;
}

function createAnswerWord({ left, right }: Box, neighbour: PositionedWord): PositionedWord {
  return { ...neighbour, text: ANSWER_LINE, left, right, isBold: false };
}

function isUnderline(rule: Box, wordsAbove: PositionedWord[], fontSize: number): boolean {
  return getWidth(rule) - getWidth(getUnion(wordsAbove)) < 2 * MAX_UNDERLINE_OVERHANG * fontSize;
}

/** Returns an answer word for each empty box that stands in a sum, as in "3 × ☐ = 12". */
function findAnswerBoxes(
  words: readonly PositionedWord[],
  panels: readonly Box[],
): PositionedWord[] {
  const operators = words.filter((word) => isOperator(word.text) || word.text.endsWith('='));
  const answers: PositionedWord[] = [];
  for (const panel of panels) {
    const operator = operators.find(
      (word) =>
        isBeside(word, panel) &&
        getOverlapY(word, panel) > 0.6 * word.fontSize &&
        getHeight(panel) < MAX_ANSWER_BOX_HEIGHT * word.fontSize &&
        getWidth(panel) < MAX_ANSWER_BOX_WIDTH * word.fontSize,
    );
    const holdsWord = (word: PositionedWord): boolean => containsCentre(panel, word);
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
    const neighbours = words.filter((word) => restsOnRule(word, rule) && isBeside(word, rule));
    const [neighbour] = neighbours;
    if (!neighbour || touchesAny(rule, graphics.verticalRules)) continue;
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
