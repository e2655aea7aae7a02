import { getContentStems } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { INTENTION_VERBS } from './actionOptions';
import { type Action, listActions } from './actions';
import { selectOtherDeeds } from './deedOptions';
import { getEventKey, getQuestionVerbs, isFactual } from './events';
import { getImportance } from './importance';
import { capitalizeOptions } from './nounOptions';
import { describeTime, explainEvent, getClearComplement, isClear, REQUEST_VERBS } from './phrasing';

const MIN_STEM_COUNT = 2;

/** Returns the index of "to" in "the fox to leave", or 0 in "to leave". */
function findInfinitive(complement: readonly Token[], verb: string): number | null {
  const index = REQUEST_VERBS.has(verb) ? findNounPhraseEnd(complement, 0) : 0;
  const isInfinitive = isWord(complement[index], 'to') && complement[index + 1]?.tag === 'verb';
  const hasDoer =
    index === 0
      ? INTENTION_VERBS.has(verb)
      : isClear(complement.slice(0, index), null) || isWord(complement[0], 'his', 'her');
  return isInfinitive && hasDoer && !/^(?:cause|force|allow|try)$/.test(verb) ? index : null;
}

function askIntention(
  event: StoryEvent,
  actions: readonly Action[],
  story: Story,
): StoryQuestion[] {
  const [auxiliary, verb = ''] = getQuestionVerbs(event) ?? [];
  const complement = getClearComplement(event) ?? [];
  const index = findInfinitive(complement, verb);
  if (index === null || !event.actor || !auxiliary?.startsWith('d') || !isFactual(event, story))
    return [];
  const tokens = complement.slice(index + 1);
  const deed = joinTokens(tokens);
  if (
    !tokens.some(isNoun) ||
    tokens[0]?.lemma === 'be' ||
    getContentStems(deed).size < MIN_STEM_COUNT
  )
    return [];
  const doer = story.mentions[event.sentence.index]?.find(
    ({ end }) => event.sentence.tokens[end - 1] === complement[index - 1],
  );
  const distractors = selectOtherDeeds(deed, doer?.character ?? event.actor, event, actions, story);
  return [
    {
      question: `what ${auxiliary} ${event.actorLabel} ${verb} ${joinTokens(complement.slice(0, index + 1))} do${describeTime(event, story)}?`,
      ...capitalizeOptions(deed, distractors),
      explanation: explainEvent(event),
      kind: 'detail',
      source: event.source,
      key: getEventKey(event),
      confidence: 0.71 + getImportance(tokens, story) * 0.12,
    },
  ];
}

/** Asks what the narration says that a character wanted, decided, promised or told another to do. */
export function writeIntentionQuestions(story: Story): StoryQuestion[] {
  const actions = listActions(story);
  return story.isReport ? [] : story.events.flatMap((event) => askIntention(event, actions, story));
}
