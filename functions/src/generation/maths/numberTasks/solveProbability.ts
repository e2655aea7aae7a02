import Fraction from 'fraction.js';

import { formatFraction, formatList } from '../formatNumber';
import { countNumbers } from '../reading/amounts';
import { selectDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';

const COLOUR = 'red|blue|green|yellow|black|white|orange|purple|pink|brown';
const COLOUR_COUNT = new RegExp(`(?<![\\d./])([1-9]\\d?) (${COLOUR})\\b`, 'g');
const OBJECT = /\b(counter|marble|ball|bead|cube|sweet|button|card|sock)s\b/;
const QUESTION = new RegExp(`probability\\D*?\\b(${COLOUR})\\b[a-z ]*[.?]$`, 'i');
const COMPLICATION = /\b(?:not|or|both|two|second|replac\w+|rest|then|another)\b|n['’]t\b/i;

/** Finds the probability of picking one colour from objects whose colours are all counted. */
export function solveProbability({ text }: SheetItem): Problem[] {
  const askedColour = QUESTION.exec(text)?.[1];
  const object = OBJECT.exec(text)?.[1];
  if (!askedColour || !object || COMPLICATION.test(text)) return [];
  const groups = [...text.matchAll(COLOUR_COUNT)].map(([, count, colour]) => ({
    count: Number(count),
    colour,
  }));
  const count = groups.find(({ colour }) => colour === askedColour)?.count;
  const colourCount = new Set(groups.map(({ colour }) => colour)).size;
  if (!count || colourCount < 2 || colourCount !== countNumbers(text)) return [];

  const total = groups.reduce((sum, group) => sum + group.count, 0);
  const result = new Fraction(count, total);
  const answer = formatFraction(result);
  const mistakes = [
    [count, total - count],
    [total - count, total],
    [1, colourCount],
    [1, total],
    [count + 1, total],
  ] as const;
  const contents = formatList(groups.map((group) => `${group.count} ${group.colour}`));
  return [
    {
      stem: `One ${object} is picked at random from ${contents} ${object}s. What is the probability that it is ${askedColour}?`,
      answer,
      distractors: selectDistractors(
        result,
        mistakes.map(([part, whole]) => new Fraction(part, whole)),
        (value) => (value.gt(0) && value.lt(1) ? formatFraction(value) : null),
      ),
      explanation: `There are ${total} ${object}s in all, and ${count} of them ${count === 1 ? 'is' : 'are'} ${askedColour}. So the probability is ${count} out of ${total}, or ${answer}.`,
      concept: 'Probability',
      topic: 'Probability',
    },
  ];
}
