import { countShared } from '../../language/contentWords';
import type { Story, StoryQuestion } from '../types';
import { type Action, getSignificance, listActions } from './actions';
import { getQuestionVerbs, getVerb } from './events';
import { capitalizeOptions } from './nounOptions';

const OPTION_COUNT = 3;
const MIN_SCORE = 0.6;
const MAX_PREDICATE_LENGTH = 60;
/** The options lie at least this share of the story apart. */
const MIN_GAP_SHARE = 1 / 6;
const CONFIDENCES = { first: 0.82, last: 0.76 };

/** True for a simple action that its actor does only once, so that it has one place in the plot. */
function happensOnce({ event }: Action, story: Story): boolean {
  const verb = getVerb(event)?.lemma;
  const isSimple =
    event.role === 'main' &&
    verb !== 'live' &&
    getQuestionVerbs(event)?.[0].startsWith('d') === true;
  return (
    isSimple &&
    story.events.every(
      (other) => other === event || getVerb(other)?.lemma !== verb || other.actor !== event.actor,
    )
  );
}

/** Returns the first actions of `ranked` that are far apart and unalike, in story order. */
function selectSpreadActions(ranked: readonly Action[], story: Story): Action[] {
  const minGap = Math.max(2, story.sentences.length * MIN_GAP_SHARE);
  const chosen: Action[] = [];
  for (const action of ranked) {
    const isApart = chosen.every(
      ({ event, stems }) =>
        Math.abs(event.sentence.index - action.event.sentence.index) >= minGap &&
        countShared(stems, action.stems) < 2,
    );
    if (isApart && chosen.length < OPTION_COUNT) chosen.push(action);
  }
  return chosen.sort((first, second) => first.event.sentence.index - second.event.sentence.index);
}

function askPosition(
  actions: readonly Action[],
  position: 'first' | 'last',
  story: Story,
): StoryQuestion[] {
  const target = actions.at(position === 'first' ? 0 : -1);
  if (!target || actions.length < OPTION_COUNT) return [];
  const describe = ({ event, predicate }: Action): string => `${event.actorLabel} ${predicate}`;
  const [early, middle, late] = actions.map(describe);
  return [
    {
      question: `which of these ${story.isPastTense ? 'happened' : 'happens'} ${position}?`,
      ...capitalizeOptions(
        describe(target),
        actions.filter((action) => action !== target).map(describe),
      ),
      explanation: `First, ${early}. Later, ${middle}. After that, ${late}.`,
      kind: 'order',
      source: target.event.source,
      key: `order:${position}`,
      confidence: CONFIDENCES[position],
    },
  ];
}

/** Asks which of three prominent actions comes first, and which of three others comes last. */
export function writeOrderQuestions(story: Story): StoryQuestion[] {
  const getScore = (action: Action): number =>
    getSignificance(action, story) + Math.min(action.stems.size, 4) * 0.05;
  const ranked = listActions(story)
    .filter(
      (action) =>
        action.predicate.length <= MAX_PREDICATE_LENGTH &&
        getScore(action) >= MIN_SCORE &&
        happensOnce(action, story),
    )
    .sort((first, second) => getScore(second) - getScore(first));
  const firstActions = selectSpreadActions(ranked, story);
  const lastActions = selectSpreadActions(
    ranked.filter((action) => !firstActions.includes(action)),
    story,
  );
  return [...askPosition(firstActions, 'first', story), ...askPosition(lastActions, 'last', story)];
}
