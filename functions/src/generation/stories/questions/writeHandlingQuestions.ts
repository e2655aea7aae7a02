import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isNoun, isWord, joinTokens } from '../../language/tokens';
import type { Story, StoryQuestion } from '../types';
import { type Action, listActions } from './actions';
import { getEventKey, getQuestionVerbs, getVerb } from './events';
import { getImportance } from './importance';
import { capitalizeOptions, findNounSet } from './nounOptions';
import { explainEvent, getPronoun } from './phrasing';

const DISTRACTOR_COUNT = 3;
/** Verbs that decide what becomes of a thing. The first list needs no phrase after the object. */
const FINAL_VERBS = createWordSet('eat sell burn bury break swallow hide steal plant cook destroy');
const PLACING_VERBS = createWordSet(
  'put place throw drop give hang tie pour lock share fling toss hand dip leave tuck wrap stuff fill send',
);
/**
 * What else could become of a thing, where "#" is its pronoun. An outcome is offered only when the
 * story has none of its `cues`. Model-written.
 */
const OUTCOMES = [
  {
    cues: 'sell buy market',
    texts: ['sold #', 'sold # at the market', 'sold # to a passing stranger'],
  },
  { cues: 'hide conceal', texts: ['hid #', 'hid # behind a tree', 'hid # under a pile of leaves'] },
  {
    cues: 'bury dig',
    texts: ['buried #', 'buried # in the ground', 'buried # at the foot of a tree'],
  },
  { cues: 'throw fling toss cast', texts: ['threw # away', 'threw # over a wall'] },
  { cues: 'lose', texts: ['lost #', 'lost # on the way home'] },
  { cues: 'neighbour neighbor', texts: ['gave # to a neighbour', 'left # at a neighbour’s house'] },
  { cues: 'lock chest box', texts: ['locked # away', 'locked # in a wooden chest'] },
  { cues: 'swap exchange trade', texts: ['swapped # for food', 'swapped # for a pair of shoes'] },
];

function askOutcome({ event, complement }: Action, story: Story): StoryQuestion[] {
  const verb = getVerb(event);
  const end = findNounPhraseEnd(complement, 0);
  const [head, rest] = [complement[end - 1], complement.slice(end)];
  const set = head?.tag === 'noun' ? findNounSet(head.lemma) : undefined;
  const hasTarget = ['preposition', 'infinitive'].includes(rest[0]?.tag ?? '') && rest.some(isNoun);
  const isHandled =
    (FINAL_VERBS.has(verb?.lemma ?? '') && (rest.length === 0 || hasTarget)) ||
    (PLACING_VERBS.has(verb?.lemma ?? '') && hasTarget);
  const isKnownThing = isWord(complement[0], 'the', 'his', 'her') && set?.isPortable === true;
  if (!verb || !head || !isHandled || !isKnownThing || isWord(rest[0], 'of')) return [];
  if (getQuestionVerbs(event)?.[0] !== 'did' || story.isReport) return [];
  const pronoun = head.isPlural ? 'them' : 'it';
  const answer = [verb.lower, pronoun, joinTokens(rest)].join(' ').trim();
  const getLengthGap = (text: string): number => Math.abs(text.length - answer.length);
  const distractors = shuffleSeeded(OUTCOMES, answer)
    .filter(({ cues }) => !cues.split(' ').some((cue) => story.stemCounts.has(getWordStem(cue))))
    .flatMap(({ texts }) => texts.toSorted((a, b) => getLengthGap(a) - getLengthGap(b)).slice(0, 1))
    .filter((text) => countShared(getContentStems(text), getContentStems(answer)) === 0)
    .slice(0, DISTRACTOR_COUNT)
    .map((text) => text.replace('#', pronoun));
  return [
    {
      question: `what did ${event.actorLabel} do with ${joinTokens(complement.slice(0, end))}?`,
      ...capitalizeOptions(answer, distractors, getPronoun(event.actor) ?? ''),
      explanation: explainEvent(event),
      kind: 'deed',
      source: event.source,
      key: getEventKey(event),
      confidence: 0.68 + getImportance([head], story) * 0.19,
    },
  ];
}

/** Asks what a character did with a thing, against outcomes that the story never mentions. */
export function writeHandlingQuestions(story: Story): StoryQuestion[] {
  return listActions(story).flatMap((action) => askOutcome(action, story));
}
