import { toBucketFeature, toFlagFeatures } from '../../ranking/features';
import { formatOptions } from '../options/formatOptions';
import { getVerbLemma } from '../plot/events';
import type { Plot } from '../plot/readPlot';
import { formatClause, type Statement } from '../plot/statements';
import { isIncidentalVerb } from '../plot/wordClasses';
import { SIGNIFICANCE_THRESHOLDS } from '../storyFeatures';
import type { StoryQuestion } from '../types';

const EVENT_COUNT = 3;
/** The excerpt has to show all the events, so they lie close together. */
const MAX_SENTENCE_SPAN = 9;
const MIN_SIGNIFICANCE = 0.25;
const MAX_CLAUSE_LENGTH = 90;
const SIMULTANEITY_CUE = /\b(?:meanwhile|while|at the same time|before|had)\b/i;

/** True for an action that happens once, so that it has one position among the others. */
function isOrderable({ event, stems, significance }: Statement, plot: Plot): boolean {
  const verb = getVerbLemma(event);
  const isRepeated = plot.sentences.some(
    (other) => other !== event.sentence && [...stems].every((stem) => other.stems.has(stem)),
  );
  return (
    event.role !== 'other' &&
    event.actor !== null &&
    significance >= MIN_SIGNIFICANCE &&
    !isRepeated &&
    !/^(?:see|hear|remember|try|check|help)$/.test(verb) &&
    !isIncidentalVerb(verb) &&
    !SIMULTANEITY_CUE.test(event.sentence.text)
  );
}

/** Returns the first `EVENT_COUNT` of `actions` that are in different sentences and have different verbs. */
function selectSequence(actions: readonly Statement[]): Statement[] {
  const sequence: Statement[] = [];
  for (const action of actions) {
    const isDifferent = sequence.every(
      ({ event }) =>
        event.sentence !== action.event.sentence &&
        getVerbLemma(event) !== getVerbLemma(action.event),
    );
    if (isDifferent && sequence.length < EVENT_COUNT) sequence.push(action);
  }
  return sequence;
}

function askOrder(sequence: readonly Statement[], plot: Plot): StoryQuestion[] {
  const [first, middle, last] = sequence.map((action) => formatClause(action));
  const [firstIndex = 0, , lastIndex = 0] = sequence.map(({ event }) => event.sentence.index);
  if (!first || !middle || !last || lastIndex - firstIndex > MAX_SENTENCE_SPAN) return [];
  const isEarly = firstIndex + lastIndex < plot.sentences.length;
  return [
    {
      form: 'order',
      question: `which of these ${plot.isPastTense ? 'happened' : 'happens'} ${isEarly ? 'first' : 'last'}?`,
      ...formatOptions(
        isEarly
          ? { answer: first, distractors: [last, middle] }
          : { answer: last, distractors: [middle, first] },
      ),
      explanation: `First, ${first}. Then ${middle}. After that, ${last}.`,
      evidence: sequence.flatMap(({ evidence }) => evidence),
      key: `order:${firstIndex}`,
      features: [
        toBucketFeature(
          'min_significance',
          Math.min(...sequence.map(({ significance }) => significance)),
          SIGNIFICANCE_THRESHOLDS,
        ),
        toBucketFeature(
          'max_significance',
          Math.max(...sequence.map(({ significance }) => significance)),
          SIGNIFICANCE_THRESHOLDS,
        ),
        toBucketFeature('order_span', lastIndex - firstIndex, [3, 5]),
        ...toFlagFeatures(
          'order_fragment',
          sequence.some(({ isFull, stems }) => !isFull || stems.size < 3),
        ),
      ],
    },
  ];
}

/** Asks which of three neighbouring actions comes first or last. */
export function writeOrderQuestions(plot: Plot): StoryQuestion[] {
  const actions = plot.actions.filter(
    (action) => formatClause(action).length <= MAX_CLAUSE_LENGTH && isOrderable(action, plot),
  );
  return actions.flatMap((_, index) => askOrder(selectSequence(actions.slice(index)), plot));
}
