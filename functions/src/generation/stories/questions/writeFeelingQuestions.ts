import { isNoun, isWord, joinTokens } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { isFactual, isLightVerb, isPast, listSiblings } from './events';
import { FEELINGS, selectAdjectives } from './motiveOptions';
import { createQuestion, getState } from './motives';
import { capitalizeOptions } from './nounOptions';
import { describeClause, describeTime, findPreviousAction, isClear } from './phrasing';

/** Returns "after the fox …" for the action told just before a feeling. */
function describeTrigger(event: StoryEvent, story: Story): string {
  const previous = findPreviousAction(event, story);
  const trigger = previous && describeClause(previous, event.actor);
  return trigger ? ` after ${trigger}` : '';
}

/** Returns "when she …" for the action that follows a feeling in the same sentence. */
function describeReaction(event: StoryEvent, story: Story): string {
  const { after } = listSiblings(event, story);
  const isReaction =
    after?.actor === event.actor &&
    after.link !== 'but' &&
    isFactual(after, story) &&
    !isLightVerb(after) &&
    after.complement.some(isNoun);
  const reaction = isReaction ? describeClause(after, event.actor) : null;
  return reaction ? ` when ${reaction}` : '';
}

function askFeeling(event: StoryEvent, story: Story): StoryQuestion[] {
  const state = getState(event);
  if (!state || event.role !== 'main' || !event.actor || !FEELINGS.flat().includes(state.lower))
    return [];
  const rest = event.complement.filter(({ start }) => start > state.start);
  const isOccasion =
    isWord(rest[0], 'to') &&
    isWord(rest[1], 'see', 'hear', 'find', 'receive', 'meet') &&
    rest.some(isNoun) &&
    isClear(rest, event.actor);
  const occasion = isOccasion
    ? ` ${joinTokens(rest)}`
    : rest.length === 0
      ? describeTime(event, story) ||
        describeReaction(event, story) ||
        describeTrigger(event, story)
      : '';
  if (!occasion) return [];
  // Surprise goes with any other feeling, so it is never a distractor.
  const options = capitalizeOptions(
    state.lower,
    selectAdjectives(FEELINGS.slice(0, -1), state.lower, event, story),
  );
  return createQuestion(
    event,
    `how ${isPast(event) ? 'did' : 'does'} ${event.actorLabel} feel${occasion}?`,
    options,
    0.86,
  );
}

/** Asks how a character felt, where the story says both the feeling and its occasion. */
export function writeFeelingQuestions(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) => askFeeling(event, story));
}
