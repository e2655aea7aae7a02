import { getWordStem } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryQuestion } from '../types';
import { type Action, listActions } from './actions';
import { getEventKey, getQuestionVerbs, getVerb } from './events';
import { getImportance } from './importance';
import { capitalizeOptions, findNounSet } from './nounOptions';
import { isNamedIn } from './otherCharacters';
import { explainEvent, getPronoun } from './phrasing';

const DISTRACTOR_COUNT = 3;
/**
 * Verbs that tell a whole event with their object alone, and their rivals. A rival is offered only
 * when the story has none of the words joined to it by "/". Model-written.
 */
const CONTRASTS = {
  character: {
    verbs: createWordSet(`thank help chase bite scold trick warn rescue save ignore hug embrace kiss
      marry forgive punish kill eat swallow catch beat tease defeat free sting attack frighten feed reward praise`),
    rivals:
      'thanked/grateful tricked/fool/cheat chased/pursue/follow scolded/angry/shout rescued/save/help teased/mock/laugh ignored followed/behind/chase warned',
  },
  thing: {
    verbs:
      createWordSet(`find lose steal hide break sell buy eat burn forget bury plant mend paint share
      spill drop wash bake cook win swallow borrow`),
    rivals:
      'sold/buy/market hid/conceal/secret stole/thief/rob/snatch lost/missing buried/dig dropped/fall/slip borrowed/lend/loan',
  },
};

function getObjectKind(object: readonly Token[], story: Story): keyof typeof CONTRASTS | null {
  const head = object.at(-1);
  const isCharacter = story.characters.some(
    (character) =>
      character.mentionCount > 1 && head !== undefined && isNamedIn(character, head.text),
  );
  if (isCharacter) return 'character';
  const isKnownThing =
    isWord(object[0], 'the', 'his', 'her') && findNounSet(head?.lemma ?? '')?.isPortable;
  return isKnownThing && getImportance(object, story) > 0.5 ? 'thing' : null;
}

function askVerb({ event, complement }: Action, story: Story): StoryQuestion[] {
  const verb = getVerb(event);
  const object = complement.slice(0, findNounPhraseEnd(complement, 0));
  const next = complement[object.length];
  const kind = getObjectKind(object, story);
  const isWhole =
    next === undefined ||
    (next.tag === 'preposition' && !isWord(next, 'of')) ||
    next.tag === 'adverb';
  if (
    !verb ||
    !kind ||
    !isWhole ||
    !CONTRASTS[kind].verbs.has(verb.lemma) ||
    getQuestionVerbs(event)?.[0] !== 'did'
  )
    return [];
  const objectText = joinTokens(object);
  const rivals = shuffleSeeded(CONTRASTS[kind].rivals.split(' '), objectText + verb.lower)
    .map((group) => group.split('/'))
    .filter((words) => !words.some((word) => story.stemCounts.has(getWordStem(word))))
    .slice(0, DISTRACTOR_COUNT)
    .map(([rival]) => `${rival} ${objectText}`);
  return [
    {
      question: `which of these things did ${event.actorLabel} do?`,
      ...capitalizeOptions(`${verb.lower} ${objectText}`, rivals, getPronoun(event.actor) ?? ''),
      explanation: explainEvent(event),
      kind: 'deed',
      source: event.source,
      key: getEventKey(event),
      confidence: event.isActorCited ? 0.79 : 0.72,
    },
  ];
}

/** Asks what a character did to another or to a central thing, against verbs that the story lacks. */
export function writeVerbQuestions(story: Story): StoryQuestion[] {
  return story.isReport ? [] : listActions(story).flatMap((action) => askVerb(action, story));
}
