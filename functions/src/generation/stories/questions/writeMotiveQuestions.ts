import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import {
  getQuestionVerbs,
  getVerb,
  isAsserted,
  isFactual,
  isLightVerb,
  isNegated,
  isPast,
  listSiblings,
} from './events';
import { getImportance } from './importance';
import { PURPOSES, REASONS, selectAdjectives, selectMotives, STATES } from './motiveOptions';
import { createQuestion, getState } from './motives';
import { capitalizeOptions } from './nounOptions';
import { explainEvent, getClearComplement, getPronoun, isClear } from './phrasing';
import { quoteClause } from './quoteClause';

const PURPOSE_VERBS = createWordSet(
  'go come run walk hurry rush climb fly swim dive ride travel sail stop return set crawl jump creep hang use take put buy build bring open leave stay dig pick',
);

/** Returns "why did Pip hide?" for `event`, or null when the event is unclear alone. */
function askWhy(
  event: StoryEvent,
  story: Story,
  complement: readonly Token[] | null = getClearComplement(event),
): string | null {
  const [finite, main] = event.verbs.filter(({ tag }) => tag !== 'adverb');
  const refusal = isNegated(event) && main && /^(?:did|could|would)/.exec(finite?.lower ?? '')?.[0];
  const isPassive = finite?.lemma === 'be' && main?.verbForm === 'participle' && !isNegated(event);
  const [auxiliary, verb] = isPassive
    ? [finite.lower, main.lower]
    : refusal
      ? [`${refusal}n’t`, main.lower]
      : isFactual(event, story)
        ? (getQuestionVerbs(event) ?? [])
        : [];
  if (
    !auxiliary ||
    !complement ||
    !event.actor ||
    event.role === 'other' ||
    ['say', 'think', 'know', 'have'].includes(verb ?? '')
  )
    return null;
  if (complement.length === 0 && (isLightVerb(event) || refusal) && verb !== 'cry') return null;
  return `why ${[auxiliary, event.actorLabel, verb, joinTokens(complement)].filter(Boolean).join(' ')}?`;
}

function askCause(event: StoryEvent, story: Story): StoryQuestion[] {
  const { before, after } = listSiblings(event, story);
  const isExplainedByState =
    after?.link === 'as' &&
    after.actor === event.actor &&
    after.complement.some(({ lower }) => STATES.flat().includes(lower));
  const cause =
    after?.role === 'reason' || isExplainedByState
      ? after
      : event.role === 'result'
        ? before
        : undefined;
  const question = askWhy(event, story);
  if (!cause || !question) return [];
  const isDegreeResult = cause === before && event.link === 'that';
  const state = cause.actor === event.actor && isDegreeResult ? getState(cause) : undefined;
  const subject = getPronoun(event.actor) ?? event.actorLabel;
  const explanation =
    event.role === 'result'
      ? explainEvent(cause.actor ? cause : event, event)
      : explainEvent(event, cause);
  if (state) {
    const options = capitalizeOptions(
      state.lower,
      selectAdjectives(STATES, state.lower, event, story),
      `because ${subject} ${subject === 'they' ? 'were' : 'was'}`,
    );
    return createQuestion(event, question, options, 0.88).map((created) => ({
      ...created,
      explanation,
    }));
  }
  const reason = isDegreeResult
    ? null
    : quoteClause(cause.subject[0], event, story, [...event.subject, ...event.complement]);
  if (!reason || !isAsserted(cause === before ? cause : event)) return [];
  const options = capitalizeOptions(
    reason,
    selectMotives(REASONS, reason, event, story),
    'because',
  );
  return createQuestion(event, question, options, 0.86).map((created) => ({
    ...created,
    explanation,
  }));
}

function askPurpose(event: StoryEvent, story: Story): StoryQuestion[] {
  const complement = getClearComplement(event) ?? [];
  const index = complement.findIndex(
    (token, position) => token.tag === 'infinitive' && complement[position + 1]?.tag === 'verb',
  );
  const [action, purpose] = [
    complement.slice(0, index).filter((token) => !isWord(token, 'order')),
    complement.slice(index),
  ];
  const question =
    index > 0 && PURPOSE_VERBS.has(getVerb(event)?.lemma ?? '') && action.some(isNoun)
      ? askWhy(event, story, action)
      : null;
  const isOwnPurpose = !action.some((token) =>
    isWord(
      token,
      'time',
      'way',
      'chance',
      'turn',
      'care',
      'enough',
      'place',
      'notion',
      'mind',
      'head',
      'idea',
      'trouble',
    ),
  );
  if (
    !question ||
    !isOwnPurpose ||
    !isClear(action, event.actor) ||
    !purpose.some(isNoun) ||
    isWord(purpose[1], 'be')
  )
    return [];
  const answer = joinTokens(purpose);
  return createQuestion(
    event,
    question,
    capitalizeOptions(answer, selectMotives(PURPOSES, answer, event, story)),
    0.8 + getImportance(complement, story) * 0.08,
  );
}

/** Asks about "was too tired to climb the hill". */
function askObstacle(event: StoryEvent, story: Story): StoryQuestion[] {
  const [too, state, to, ...action] = event.complement.filter(
    (token) => !isWord(token, 'still', 'just', 'far', 'much'),
  );
  const end = action.findIndex(
    (token, index) => token.tag === 'preposition' && !isClear(action.slice(index), event.actor),
  );
  const clearAction = action.slice(0, end < 0 ? undefined : end);
  if (
    !isFactual(event, story) ||
    !isPast(event) ||
    !isWord(too, 'too') ||
    !state ||
    !isWord(to, 'to') ||
    !isClear(clearAction, event.actor) ||
    action[0]?.lemma === 'be'
  )
    return [];
  const subject = getPronoun(event.actor) ?? event.actorLabel;
  const options = capitalizeOptions(
    state.lower,
    selectAdjectives(STATES, state.lower, event, story),
    `${subject} ${subject === 'they' ? 'were' : 'was'} too`,
  );
  return createQuestion(
    event,
    `why didn’t ${event.actorLabel} ${joinTokens(clearAction)}?`,
    options,
    0.88,
  );
}

/** Asks why a character acted, only where the sentence itself says so. */
export function writeMotiveQuestions(story: Story): StoryQuestion[] {
  // The wrong motives are those of fiction, and read as invented beside real people.
  if (story.isReport) return [];
  return story.events.flatMap((event) =>
    [askCause, askPurpose, askObstacle].flatMap((ask) => ask(event, story)),
  );
}
