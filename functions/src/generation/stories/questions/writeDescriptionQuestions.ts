import { getWordStem } from '../../language/contentWords';
import { capitalize, getIndefiniteArticle } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { isWord, type Token } from '../../language/tokens';
import type { Character, Story, StoryEvent, StoryQuestion } from '../types';
import { isAsserted, isNegated } from './events';
import { capitalizeOptions, findNounSet, selectOtherNouns } from './nounOptions';
import { isGeneral } from './otherCharacters';
import { explainEvent, explainSentence } from './phrasing';

const DISTRACTOR_COUNT = 3;
/** Traits in groups that could describe the same character. The first serves as a distractor. */
const TRAITS = [
  'kind gentle generous kind-hearted friendly helpful caring loving polite honest faithful',
  'clever wise cunning sly crafty smart intelligent curious',
  'foolish silly stupid careless forgetful',
  'greedy selfish mean cruel wicked evil nasty rude naughty mischievous fierce grumpy bad-tempered',
  'lazy idle',
  'beautiful handsome pretty lovely',
  'brave bold fearless daring adventurous strong',
  'shy timid quiet lonely serious',
  'proud vain boastful stubborn',
  'rich wealthy',
  'poor penniless',
  'slow',
  'tidy careful hard-working',
  'cheerful merry jolly lively playful',
].map((group) => group.split(' '));

function addArticle(noun: string): string {
  return `${getIndefiniteArticle(noun)} ${noun}`;
}

/** Asks what a named character is, from "Pip the mouse", "Pip, a mouse," or "a mouse called Pip". */
function askIdentities(story: Story): StoryQuestion[] {
  return story.sentences.flatMap((sentence) =>
    (story.mentions[sentence.index] ?? []).flatMap(({ character, start, end }): StoryQuestion[] => {
      const { tokens } = sentence;
      const event = story.events.find((other) => other.sentence === sentence);
      const isCopular = isWord(tokens[end], 'is', 'was') && isWord(tokens[end + 1], 'a', 'an');
      const nounStart = isWord(tokens[end], ',') || isCopular ? end + 1 : end;
      const nounEnd = findNounPhraseEnd(tokens, nounStart);
      const isApposition =
        isWord(tokens[nounStart], 'the', 'a', 'an') &&
        (nounStart === end
          ? !tokens[start - 1]?.isFinite
          : isWord(tokens[nounEnd], ',', '.', 'who', 'and', 'in'));
      const isNaming =
        isWord(tokens[start - 1], 'called', 'named') && tokens[start - 2]?.tag === 'noun';
      const noun = isNaming ? tokens[start - 2] : isApposition ? tokens[nounEnd - 1] : undefined;
      const set = noun?.tag === 'noun' && !noun.isPlural ? findNounSet(noun.lemma) : undefined;
      if (
        !event ||
        !noun ||
        tokens[end - 1]?.tag !== 'proper' ||
        (set?.kind !== 'animal' && set?.kind !== 'role')
      )
        return [];
      if (character.label.toLowerCase().includes(noun.lemma)) return [];

      return [
        {
          question:
            set.kind === 'animal'
              ? `what kind of animal is ${character.label}?`
              : `what is ${character.label}’s job?`,
          ...capitalizeOptions(
            addArticle(noun.lemma),
            selectOtherNouns(noun.lemma, set, event, story).map(addArticle),
          ),
          explanation: `${capitalize(character.label)} is ${addArticle(noun.lemma)}. ${explainSentence(sentence)}`,
          kind: 'identity',
          source: sentence.source,
          key: `identity:${character.label}`,
          confidence: character.mentionCount > 3 ? 0.9 : 0.76,
        },
      ];
    }),
  );
}

/** Returns the adjectives of "Pip was very shy", "Pip, who was shy" and "the shy girl". */
function listDescriptions(event: StoryEvent, story: Story): [Character, Token][] {
  const { sentence, verbs, complement } = event;
  const mentions = story.mentions[sentence.index] ?? [];
  const attributes = mentions.flatMap(({ character, start, end }) =>
    sentence.tokens[end - 1]?.tag === 'possessive'
      ? []
      : sentence.tokens
          .slice(start, end - 1)
          .map((token): [Character, Token] => [character, token]),
  );
  const character = isAsserted(event) ? event.actor : null;
  const isCopular =
    verbs.at(-1)?.lemma === 'be' && verbs.every(({ tag }) => tag !== 'modal') && !isNegated(event);
  const [first] = complement.filter(
    ({ tag, lower }) => tag !== 'adverb' && !['a', 'an', 'so', 'such', 'most'].includes(lower),
  );
  const isAttitude = complement.some(
    (token, index) =>
      token === first &&
      isWord(complement[index + 1], 'of', 'to', 'about', 'not', 'with', 'enough'),
  );
  return character && isCopular && first && !isAttitude
    ? [...attributes, [character, first]]
    : attributes;
}

function askTraits(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) =>
    listDescriptions(event, story).flatMap(([character, { lower }]): StoryQuestion[] => {
      const label = character.label.replace(`${lower} `, '');
      if (!TRAITS.flat().includes(lower) || character.mentionCount < 3) return [];
      // Before a noun, these words show the narrator's sympathy and do not describe.
      const isPredicate =
        event.complement.some((token) => token.lower === lower) &&
        event.actor === character &&
        event.verbs.at(-1)?.lemma === 'be';
      if (/^(?:handsome|pretty|lovely|poor)$/.test(lower) && !isPredicate) return [];
      // "The girl" and "the lazy girl" may be two people.
      if (isGeneral(character) && event.sentence.index > story.sentences.length / 4) return [];
      // "The rich neighbour" has a poor one beside him, who shares his noun.
      if (lower === 'rich' && character.noun !== null && story.stemCounts.has('poor')) return [];
      const distractors = shuffleSeeded(TRAITS, lower)
        .filter(
          (group) => !group.includes(lower) && !story.stemCounts.has(getWordStem(group[0] ?? '')),
        )
        .slice(0, DISTRACTOR_COUNT)
        .map(([trait = '']) => trait);
      return [
        {
          question: `which word is used to describe ${label}?`,
          ...capitalizeOptions(lower, distractors),
          explanation: explainEvent(event),
          kind: 'identity',
          source: event.source,
          key: `trait:${character.label}`,
          confidence: event.sentence.index < story.sentences.length / 2 ? 0.84 : 0.72,
        },
      ];
    }),
  );
}

/** Asks what a character is, and how the story describes one. */
export function writeDescriptionQuestions(story: Story): StoryQuestion[] {
  const askers = story.isReport ? [askIdentities] : [askIdentities, askTraits];
  return askers.flatMap((ask) => ask(story));
}
