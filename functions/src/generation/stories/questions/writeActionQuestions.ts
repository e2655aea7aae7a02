import { countShared, getContentStems } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { getPronounGender } from '../reading/findCharacters';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import {
  describeClause,
  describeTime,
  explainEvent,
  getClearComplement,
  getEventKey,
  getImportance,
  getNearbyStems,
  getPredicate,
  getPronoun,
  getQuestionVerbs,
  getVerb,
  isClear,
  isFactual,
  isLightVerb,
  isPlotVerb,
  listSiblings,
} from './events';
import { capitalizeOptions } from './nounOptions';
import { isNamedIn, selectOtherCharacters } from './otherCharacters';

const DISTRACTOR_COUNT = 3;
const MIN_ORDER_SCORE = 0.6;
const MIN_SENTENCE_DISTANCE = 4;
const MOTION_VERBS = createWordSet('go come walk run return reach arrive hurry set leave pass');
const INTENTION_VERBS = createWordSet('want decide promise plan agree offer try refuse wish hope');

/** An event whose verb and complement tell an action by themselves. */
interface Action {
  event: StoryEvent;
  complement: Token[];
  predicate: string;
  stems: Set<string>;
}

function listActions(story: Story): Action[] {
  return story.events.flatMap((event) => {
    const [complement, predicate] = [getClearComplement(event), getPredicate(event)];
    const startsAction =
      ['begin', 'start'].includes(getVerb(event)?.lemma ?? '') &&
      complement?.slice(0, 2).some(({ tag }) => tag === 'verb');
    if (
      !isFactual(event, story) ||
      (isLightVerb(event) && !startsAction) ||
      !predicate ||
      !complement ||
      !isNoun(complement.at(-1))
    )
      return [];
    return { event, complement, predicate, stems: getContentStems(predicate) };
  });
}

function hasObject({ complement }: Action): boolean {
  const start = isWord(complement[0], 'up', 'out', 'off') ? 1 : 0;
  return findNounPhraseEnd(complement, start) > start;
}

/** Returns from 0 to 1 how likely it is that `action` matters to the plot. */
function getSignificance(action: Action, story: Story): number {
  return (
    getImportance(action.complement, story) * 0.45 +
    Number(isPlotVerb(action.event)) * 0.4 +
    Number(hasObject(action)) * 0.15
  );
}

function getGender({ complement }: Action): string | null {
  return complement.map(getPronounGender).find(Boolean) ?? null;
}

function askActor(action: Action, story: Story): StoryQuestion[] {
  const { event, complement, predicate, stems } = action;
  const { actor } = event;
  if (!actor || isNamedIn(actor, predicate)) return [];
  // Anyone in a sentence with most of the same words may have done the same.
  const similarSentences = story.sentences.filter(
    ({ text }) => countShared(stems, getContentStems(text)) >= Math.max(2, stems.size * 0.6),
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
  if (others.length === 0) return [];
  const isPlainMotion =
    MOTION_VERBS.has(getVerb(event)?.lemma ?? '') && complement.filter(isNoun).length < 2;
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
        0.6 +
        getSignificance(action, story) * 0.24 +
        (stems.size >= 3 ? 0.02 : -0.04) -
        (isPlainMotion ? 0.15 : 0) -
        (isLead ? 0.05 : 0) -
        (others.length === 1 ? 0.04 : 0) -
        (event.isActorCited ? 0 : 0.15),
    },
  ];
}

/** Returns actions from other parts of the story that `action`'s actor could be said to do. */
function selectOtherActions(
  action: Action,
  actions: readonly Action[],
  story: Story,
  stemText: string,
): Action[] {
  const { event, predicate } = action;
  const nearbyStems = getNearbyStems(event, story);
  const chosen: Action[] = [];
  const eligible = shuffleSeeded(actions, predicate).filter(
    (other) =>
      Math.abs(other.event.sentence.index - event.sentence.index) >= MIN_SENTENCE_DISTANCE &&
      getQuestionVerbs(other.event)?.[0] === getQuestionVerbs(event)?.[0] &&
      [null, event.actor?.gender].includes(getGender(other) as never) &&
      !/\btheir\b/.test(other.predicate) &&
      !INTENTION_VERBS.has(getVerb(other.event)?.lemma ?? '') &&
      event.actor !== null &&
      !isNamedIn(event.actor, other.predicate) &&
      countShared(other.stems, nearbyStems) <= other.stems.size / 2 &&
      countShared(other.stems, getContentStems(stemText)) < 2,
  );
  const getLengthGap = (other: Action): number =>
    Math.floor(Math.abs(other.predicate.length - predicate.length) / 12);
  for (const other of eligible.sort(
    (first, second) => getLengthGap(first) - getLengthGap(second),
  )) {
    const isNew = [action, ...chosen].every(
      (known) =>
        getVerb(known.event)?.lemma !== getVerb(other.event)?.lemma &&
        countShared(known.stems, other.stems) < 2,
    );
    if (isNew && chosen.length < DISTRACTOR_COUNT) chosen.push(other);
  }
  return chosen;
}

function askNextAction(action: Action, actions: readonly Action[], story: Story): StoryQuestion[] {
  const { event, predicate, complement } = action;
  const [auxiliary] = getQuestionVerbs(event) ?? [];
  const previous = actions.find(
    (other) =>
      other.event === listSiblings(event, story).before && other.event.actor === event.actor,
  );
  const previousText =
    previous &&
    event.link !== 'but' &&
    event.role === 'main' &&
    describeClause(previous.event, event.actor);
  const time = describeTime(event, story);
  const occasion = time || (previousText ? ` just after ${previousText}` : '');
  const isDeed = ![
    'see',
    'hear',
    'find',
    'meet',
    'notice',
    'lose',
    'want',
    'fall',
    'forget',
  ].includes(getVerb(event)?.lemma ?? '');
  if (!occasion || !isDeed || !auxiliary?.startsWith('d')) return [];
  // Only an earlier action is certain not to have followed.
  const others = selectOtherActions(action, actions, story, occasion).filter(
    (other) =>
      time ||
      other.event.actor !== event.actor ||
      other.event.sentence.index < event.sentence.index,
  );
  if (others.length < 2) return [];
  return [
    {
      question: `what ${auxiliary} ${event.actorLabel} do${occasion}?`,
      ...capitalizeOptions(
        predicate,
        others.map((other) => other.predicate),
        getPronoun(event.actor) ?? '',
      ),
      explanation: `${explainEvent(event)} The other things happen in different parts of the story.`,
      kind: 'sequence',
      source: event.source,
      key: getEventKey(event),
      confidence: (time ? 0.68 : 0.58) + getSignificance(action, story) * 0.18,
    },
  ];
}

function askIntention(
  event: StoryEvent,
  actions: readonly Action[],
  story: Story,
): StoryQuestion[] {
  const complement = getClearComplement(event) ?? [];
  const [auxiliary, verb = ''] = getQuestionVerbs(event) ?? [];
  const isIntention =
    INTENTION_VERBS.has(verb) &&
    isWord(complement[0], 'to') &&
    complement[1]?.tag === 'verb' &&
    complement[1].lemma !== 'be';
  if (
    !isFactual(event, story) ||
    !isIntention ||
    !complement.some(isNoun) ||
    !isClear(complement, event.actor)
  )
    return [];
  const predicate = joinTokens(complement.slice(1));
  const action = { event, complement, predicate, stems: getContentStems(predicate) };
  const byOthers = actions.filter(
    (other) => other.event.actor !== event.actor && countShared(other.stems, action.stems) === 0,
  );
  const others = selectOtherActions(action, byOthers, story, '');
  if (others.length < 2) return [];
  return [
    {
      question: `what ${auxiliary} ${event.actorLabel} ${verb} to do${describeTime(event, story)}?`,
      answer: capitalize(predicate),
      distractors: others.map((other) =>
        capitalize(`${getVerb(other.event)?.lemma} ${joinTokens(other.complement)}`),
      ),
      explanation: explainEvent(event),
      kind: 'detail',
      source: event.source,
      key: getEventKey(event),
      confidence: (verb === 'try' ? 0.62 : 0.72) + getImportance(complement, story) * 0.1,
    },
  ];
}

/** Asks which of three prominent actions, far apart in the story, comes first or last. */
function askOrder(
  actions: readonly Action[],
  story: Story,
  position: 'first' | 'last',
): StoryQuestion[] {
  const isUnique = (action: Action): boolean =>
    story.events.every(
      (other) =>
        other === action.event ||
        getVerb(other)?.lemma !== getVerb(action.event)?.lemma ||
        other.actor !== action.event.actor,
    );
  const getScore = (action: Action): number =>
    getSignificance(action, story) +
    Math.min(action.stems.size, 4) * 0.05 -
    Number(action.predicate.length > 60);
  const sentenceCount = story.sentences.length;
  const picks = [0, 1, 2].flatMap((third) => {
    const ranked = actions
      .filter(
        (action) =>
          Math.floor((action.event.sentence.index * 3) / sentenceCount) === third &&
          isUnique(action) &&
          getScore(action) >= MIN_ORDER_SCORE,
      )
      .sort((first, second) => getScore(second) - getScore(first));
    // The two questions use different actions.
    return ranked[position === 'last' ? 1 : 0] ?? [];
  });
  const target = position === 'first' ? picks[0] : picks[2];
  if (!target || picks.length < 3) return [];
  const describe = ({ event, predicate }: Action): string => `${event.actorLabel} ${predicate}`;
  const [early, middle, late] = picks.map(describe);
  return [
    {
      question: `which of these ${story.isPastTense ? 'happened' : 'happens'} ${position}?`,
      ...capitalizeOptions(describe(target), picks.filter((pick) => pick !== target).map(describe)),
      explanation: `Near the start, ${early}. Later, ${middle}. Near the end, ${late}.`,
      kind: 'order',
      source: target.event.source,
      key: `order:${position}`,
      confidence: position === 'first' ? 0.82 : 0.76,
    },
  ];
}

/** Asks who did an action, what a character did at a given moment, and what one meant to do. */
export function writeActionQuestions(story: Story): StoryQuestion[] {
  const actions = listActions(story);
  return [
    ...actions.flatMap((action) => [
      ...askActor(action, story),
      ...askNextAction(action, actions, story),
    ]),
    ...story.events.flatMap((event) => askIntention(event, actions, story)),
    ...askOrder(actions, story, 'first'),
    ...askOrder(actions, story, 'last'),
  ];
}
