import { joinSpans } from '../../analysis/clauses';
import { countShared } from '../../language/contentWords';
import { isNoun } from '../../language/tokens';
import type { Story, StoryQuestion } from '../types';
import { getGender, isDeed, selectOtherActions } from './actionOptions';
import { type Action, getSignificance, listActions } from './actions';
import { getEventKey, getQuestionVerbs, getVerb } from './events';
import { getImportance, isPlotVerb } from './importance';
import { capitalizeOptions } from './nounOptions';
import { isNamedIn, selectOtherCharacters } from './otherCharacters';
import {
  describeClause,
  describeTime,
  explainEvent,
  findPreviousAction,
  getPronoun,
} from './phrasing';

const MAX_ACTION_COUNT = 60;
const MIN_IMPORTANCE = 0.3;

function askActor(action: Action, story: Story): StoryQuestion[] {
  const { event, predicate, stems } = action;
  const { actor } = event;
  if (!actor || isNamedIn(actor, predicate) || !isPlotVerb(event) || !event.isActorCited) return [];
  // Who did it matters only when the story dwells on the thing, not just on the people.
  const objectTokens = action.complement.filter(
    ({ text }) => !story.characters.some((other) => isNamedIn(other, text)),
  );
  if (objectTokens.some(isNoun) && getImportance(objectTokens, story) < MIN_IMPORTANCE) return [];
  // Anyone in a sentence with most of the same words may have done the same.
  const similarSentences = story.sentences.filter(
    (sentence) => countShared(stems, sentence.stems) >= Math.max(2, stems.size * 0.6),
  );
  const similarEvents = story.events.filter(
    (other) =>
      other !== event &&
      other.sentence !== event.sentence &&
      similarSentences.includes(other.sentence),
  );
  if (
    similarEvents.some(
      (other) => other.actor !== actor && getVerb(other)?.lemma === getVerb(event)?.lemma,
    )
  )
    return [];
  const gender = getGender(action);
  const isCompanion = /\b(?:with|together|too|also|both)\b/.test(event.sentence.text);
  const others = selectOtherCharacters(
    actor,
    story,
    (other) =>
      !isNamedIn(other, isCompanion ? event.sentence.text : predicate) &&
      (!gender || [gender, 'unknown'].includes(other.gender)) &&
      !similarEvents.some((similar) => similar.actor === other),
  );
  if (others.length < 2) return [];
  const isLead = story.characters.every(({ mentionCount }) => mentionCount <= actor.mentionCount);
  return [
    {
      question: `who ${predicate}?`,
      ...capitalizeOptions(
        event.actorLabel,
        others.map(({ label }) => label),
      ),
      explanation: `It was ${event.actorLabel}, not ${others[0]?.label}. ${explainEvent(event).replace(/ Here “.*$/, '')}`,
      kind: 'actor',
      source: event.source,
      key: getEventKey(event),
      confidence:
        0.57 +
        getSignificance(action, story) * 0.24 +
        (stems.size >= 3 ? 0.02 : -0.04) -
        (isLead ? 0.05 : 0),
    },
  ];
}

function askNextAction(action: Action, actions: readonly Action[], story: Story): StoryQuestion[] {
  const { event, predicate } = action;
  const [auxiliary] = getQuestionVerbs(event) ?? [];
  const time = describeTime(event, story);
  const previous = time || event.link === 'but' ? null : findPreviousAction(event, story);
  const previousText = previous && describeClause(previous, event.actor);
  const occasion = time || (previousText ? ` just after ${previousText}` : '');
  if (!occasion || event.role === 'time' || !isDeed(event) || !auxiliary?.startsWith('d'))
    return [];
  // Only an earlier action of the same actor is certain not to have followed.
  const others = selectOtherActions(action, actions, story, occasion).filter(
    (other) =>
      other.event.actor !== event.actor || other.event.sentence.index < event.sentence.index,
  );
  const distractors = others.map((other) => other.predicate);
  if (distractors.length < 2) return [];
  return [
    {
      question: `what ${auxiliary} ${event.actorLabel} do${occasion}?`,
      ...capitalizeOptions(predicate, distractors, getPronoun(event.actor) ?? ''),
      explanation: explainEvent(event),
      kind: 'sequence',
      source: (previous && joinSpans(previous.source, event.source)) ?? event.source,
      key: getEventKey(event),
      confidence: (time ? 0.6 : 0.54) + getSignificance(action, story) * 0.18,
    },
  ];
}

/** Asks which action is a character's, against actions of others that the character never does. */
function askDeed(action: Action, actions: readonly Action[], story: Story): StoryQuestion[] {
  const { event, predicate, stems } = action;
  const { actor } = event;
  if (
    !actor ||
    actor.mentionCount < 3 ||
    getQuestionVerbs(event)?.[0] !== 'did' ||
    stems.size < 3 ||
    !isDeed(event) ||
    story.isReport
  )
    return [];
  const otherCharacters = selectOtherCharacters(actor, story, () => true);
  const ownVerbs = story.events
    .filter((other) => !otherCharacters.some((character) => character === other.actor))
    .map((other) => getVerb(other)?.lemma);
  const others = selectOtherActions(
    action,
    actions.filter((other) => !ownVerbs.includes(getVerb(other.event)?.lemma)),
    story,
    '',
  );
  const distractors = others.map((other) => other.predicate);
  if (distractors.length < 2) return [];
  return [
    {
      question: `which of these things did ${event.actorLabel} do?`,
      ...capitalizeOptions(predicate, distractors, getPronoun(actor) ?? ''),
      explanation: explainEvent(event),
      kind: 'deed',
      source: event.source,
      key: getEventKey(event),
      confidence: 0.54 + getSignificance(action, story) * 0.17 + (stems.size >= 3 ? 0.03 : 0),
    },
  ];
}

/** Asks who did an action, and what a character did. */
export function writeActionQuestions(story: Story): StoryQuestion[] {
  const actions = listActions(story);
  // Only the most significant actions can become questions, and each costs a pass over the story.
  const leadingActions = actions
    .toSorted((first, second) => getSignificance(second, story) - getSignificance(first, story))
    .slice(0, MAX_ACTION_COUNT);
  return leadingActions.flatMap((action) => [
    ...askActor(action, story),
    ...askNextAction(action, actions, story),
    ...askDeed(action, actions, story),
  ]);
}
