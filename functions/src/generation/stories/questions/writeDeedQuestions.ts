import { selectInventedDeeds } from '../options/deedOptions';
import { formatOptions } from '../options/formatOptions';
import { getDoForm, getPronoun } from '../plot/events';
import type { Plot } from '../plot/readPlot';
import { isDeed, type Statement } from '../plot/statements';
import type { StoryQuestion } from '../types';
import { createQuestion } from './createQuestion';
import { explainEvent } from './explanations';

const MIN_STEM_COUNT = 3;
/** Filling in the stock deeds is slow, and the model seldom chooses a less significant action. */
const MIN_SIGNIFICANCE = 0.5;
const MAX_PREDICATE_LENGTH = 70;
const STORY_PARTS = ['early in the story', 'in the middle of the story', 'late in the story'];

function askDeed(action: Statement, plot: Plot): StoryQuestion {
  const { event, subject, predicate } = action;
  const partIndex = Math.floor((event.sentence.index / plot.sentences.length) * STORY_PARTS.length);
  const options = formatOptions(
    { answer: predicate, distractors: selectInventedDeeds(predicate, event, plot) },
    getPronoun(event.actor) ?? '',
  );
  const words = ['which of these', getDoForm(event), subject, 'do', STORY_PARTS[partIndex] ?? ''];
  return {
    ...createQuestion('deed', action, words, options, []),
    explanation: `${explainEvent(event)} The story tells of none of the other options.`,
  };
}

/** Asks which deed is a character's, among deeds that the story never tells of. */
export function writeDeedQuestions(plot: Plot): StoryQuestion[] {
  return plot.actions
    .filter(
      (action) =>
        action.event.actor !== null &&
        action.significance >= MIN_SIGNIFICANCE &&
        isDeed(action) &&
        action.stems.size >= MIN_STEM_COUNT &&
        action.predicate.length <= MAX_PREDICATE_LENGTH,
    )
    .map((action) => askDeed(action, plot));
}
