import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import {
  describeClause,
  describeTime,
  explainEvent,
  findPreviousAction,
  getClearComplement,
  getEventKey,
  getImportance,
  getNearbyStems,
  getPronoun,
  getQuestionVerbs,
  getVerb,
  isClear,
  isFactual,
  isLightVerb,
  isNegated,
  isPast,
  listSiblings,
} from './events';
import { capitalizeOptions } from './nounOptions';
import { isNamedIn, selectOtherCharacters } from './otherCharacters';

const DISTRACTOR_COUNT = 3;
/** Feelings in groups of near synonyms. The first of each group serves as a distractor. */
const FEELINGS = [
  'happy glad pleased delighted joyful cheerful excited thrilled overjoyed relieved proud grateful thankful',
  'sad unhappy sorry miserable upset disappointed lonely heartbroken gloomy hurt neglected downcast terrible awful ashamed embarrassed guilty',
  'angry cross furious annoyed vexed mad enraged irritable frustrated jealous envious upset',
  'frightened afraid scared terrified worried nervous anxious alarmed startled shocked shy',
  'bored tired sleepy weary exhausted',
  'surprised amazed astonished puzzled confused curious',
].map((group) => group.split(' '));
const STATES = [
  ...FEELINGS.slice(2, 4),
  ['tired', ...(FEELINGS[4] ?? [])],
  ['hungry', 'thirsty', 'greedy'],
  ['cold', 'wet', 'ill', 'sick', 'weak'],
  ['busy', 'lazy'],
  ['shy', 'proud', 'selfish'],
];
/** Common motives, of several lengths. "#" is another character and "@" is the actor. */
const PURPOSES = [
  'to look for #',
  'to hide from #',
  'to surprise #',
  'to get some rest',
  'to look for food',
  'to shelter from the rain',
  'to ask for help',
  'to give # a present',
  'to play a trick on #',
  'to find the way home',
  'to warn everyone about a storm',
  'to look for something that was lost',
];
const REASONS = [
  '@ was bored',
  '@ was in a hurry',
  '@ was feeling ill',
  '@ had lost the way',
  '@ was angry with #',
  '@ wanted to please #',
  'it was getting dark',
  'it had started to rain',
  '@ had heard a strange noise',
  '@ had made a promise to #',
  '@ wanted to play a trick on #',
  '@ thought that somebody was watching',
  '# had warned everyone about a coming storm',
  '@ did not want # to find out the truth',
];
const PURPOSE_VERBS = createWordSet(
  'go come run walk hurry rush climb fly swim dive ride travel sail stop return set crawl jump creep hang use take put buy build bring open leave stay dig pick',
);

/** Fills `templates` and returns those nearest in length to `answer` that nothing near `event` supports. */
function selectMotives(
  templates: readonly string[],
  answer: string,
  event: StoryEvent,
  story: Story,
): string[] {
  const nearbyStems = getNearbyStems(event, story);
  const nearbyText = story.sentences
    .slice(Math.max(0, event.sentence.index - 2), event.sentence.index + 3)
    .map(({ text }) => text)
    .join(' ');
  const [other] = event.actor
    ? selectOtherCharacters(
        event.actor,
        story,
        (character) => character.mentionCount > 2 && !isNamedIn(character, nearbyText),
      )
    : [];
  const actor = getPronoun(event.actor) ?? event.actorLabel;
  const getLengthGap = (text: string): number =>
    Math.floor(Math.abs(text.length - answer.length) / 8);
  return shuffleSeeded(templates, answer)
    .filter(
      (template) =>
        (other ?? !template.includes('#')) &&
        countShared(getContentStems(template), nearbyStems) === 0,
    )
    .filter(
      (template, index, all) =>
        !template.includes('#') || all.findIndex((first) => first.includes('#')) === index,
    )
    .map((template) =>
      template
        .replace('#', other?.label ?? '')
        .replace('@', actor)
        .replace(/^they was/, 'they were'),
    )
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .slice(0, DISTRACTOR_COUNT);
}

function selectAdjectives(
  groups: readonly string[][],
  adjective: string,
  event: StoryEvent,
  story: Story,
): string[] {
  const nearbyStems = getNearbyStems(event, story);
  return shuffleSeeded(groups, adjective)
    .filter(
      (group) => !group.some((word) => word === adjective || nearbyStems.has(getWordStem(word))),
    )
    .map(([word = '']) => word)
    .slice(0, DISTRACTOR_COUNT);
}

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

function createQuestion(
  event: StoryEvent,
  question: string,
  options: Pick<StoryQuestion, 'answer' | 'distractors'>,
  confidence: number,
): StoryQuestion[] {
  if (options.distractors.length < 2) return [];
  const kind = question.startsWith('why') ? 'reason' : 'feeling';
  return [
    {
      question,
      ...options,
      explanation: explainEvent(event),
      kind,
      source: event.source,
      key: getEventKey(event),
      confidence,
    },
  ];
}

/** Returns the adjective of "was very tired" or "felt so sad". */
function getState(event: StoryEvent): Token | undefined {
  const isLinking = ['be', 'feel', 'become', 'grow', 'get'].includes(
    event.verbs.find(({ tag }) => tag === 'verb')?.lemma ?? '',
  );
  const words = [...event.verbs.slice(1), ...event.complement].filter(
    ({ tag, lower }) =>
      tag !== 'adverb' && !['so', 'most', 'much', 'a', 'little', 'bit', 'too'].includes(lower),
  );
  const [word] = words;
  const isAdjective = word?.tag === 'adjective' || FEELINGS.flat().includes(word?.lower ?? '');
  return isLinking &&
    isAdjective &&
    !isWord(event.complement[0], 'too') &&
    !isNegated(event) &&
    !isNoun(words[1])
    ? word
    : undefined;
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
  if (!cause || !question || !isPast(event)) return [];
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
  const isContinued =
    cause === after &&
    listSiblings(cause, story).after?.role === 'other' &&
    listSiblings(cause, story).after?.link !== 'and';
  const reason =
    isDegreeResult || isContinued || cause.complement.length === 0
      ? null
      : describeClause(cause, event.actor);
  if (!reason) return [];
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
  const [too, state, to, ...action] = event.complement;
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

/** Asks why a character acted and how one felt, only where the sentence itself says so. */
export function writeMotiveQuestions(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) =>
    [askCause, askPurpose, askObstacle, askFeeling].flatMap((ask) => ask(event, story)),
  );
}
