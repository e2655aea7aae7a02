import { joinSpans } from '../../analysis/clauses';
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

/** Returns the state or need in the sentence before "So he …", when the actor is the same. */
function findEarlierCause(event: StoryEvent, story: Story): StoryEvent | undefined {
  const { sentence } = event;
  const earlier = story.events.filter((other) => other.sentence.index === sentence.index - 1);
  const [cause] = earlier;
  if (
    !cause ||
    earlier.length > 1 ||
    cause.actor !== event.actor ||
    !/^So,? (?!then|one day)/.test(sentence.text)
  )
    return undefined;
  const isNeed =
    getState(cause) !== undefined ||
    /^(?:want|need)$/.test(getVerb(cause)?.lemma ?? '') ||
    isNegated(cause);
  const isAdjacent =
    !cause.sentence.quotationAfter && joinSpans(cause.source, event.source) !== null;
  return isNeed && isAdjacent ? cause : undefined;
}

function findCause(event: StoryEvent, story: Story): StoryEvent | undefined {
  const { before, after } = listSiblings(event, story);
  const isExplainedByState =
    after?.link === 'as' &&
    after.actor === event.actor &&
    after.complement.some(({ lower }) => STATES.flat().includes(lower));
  if (after?.role === 'reason' || isExplainedByState) return after;
  const isFronted =
    before?.link === 'because' && !listSiblings(before, story).before && event.role === 'main';
  if (event.role === 'result' || isFronted) return before;
  return before ? undefined : findEarlierCause(event, story);
}

function askCause(event: StoryEvent, story: Story): StoryQuestion[] {
  const cause = findCause(event, story);
  const question = askWhy(event, story);
  if (!cause || !question) return [];
  const isDegreeResult =
    event.role === 'result' && event.link === 'that' && cause.role !== 'reason';
  const isEarlier = cause.sentence !== event.sentence;
  const state = cause.actor === event.actor && isDegreeResult ? getState(cause) : undefined;
  const subject = getPronoun(event.actor) ?? event.actorLabel;
  const followsCause = story.events.indexOf(cause) < story.events.indexOf(event);
  const explanation = isEarlier
    ? explainEvent(cause)
    : followsCause
      ? explainEvent(cause.actor ? cause : event, event)
      : explainEvent(event, cause);
  const source = (isEarlier && joinSpans(cause.source, event.source)) || event.source;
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
    : quoteClause(cause.subject[0], isEarlier ? cause : event, story, [
        ...event.subject,
        ...event.complement,
      ]);
  if (!reason || !isAsserted(followsCause && cause.role !== 'reason' ? cause : event)) return [];
  const answer = reason.startsWith(`${event.actorLabel} `)
    ? reason.replace(event.actorLabel, subject)
    : reason;
  const options = capitalizeOptions(
    answer,
    selectMotives(REASONS, answer, event, story),
    'because',
  );
  return createQuestion(event, question, options, 0.86).map((created) => ({
    ...created,
    explanation,
    source,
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
    index > 0 &&
    PURPOSE_VERBS.has(getVerb(event)?.lemma ?? '') &&
    action.some((token) => isNoun(token) || isWord(token, 'home', 'outside'))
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
