import { getWordStem } from '../../language/contentWords';
import { capitalize, getIndefiniteArticle } from '../../language/inflection';
import { findNounPhraseEnd, getHead } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { findTokenIndex, isWord, joinTokens, type Token } from '../../language/tokens';
import { isAnimateNoun } from '../reading/findCharacters';
import type { Character, Story, StoryEvent, StoryQuestion } from '../types';
import { explainEvent, isClear, isNegated } from './events';
import { capitalizeOptions, findNounSet, selectOtherNouns } from './nounOptions';

import { isNamedIn, selectOtherCharacters } from './otherCharacters';

const DISTRACTOR_COUNT = 3;
/** Traits in groups that could describe the same character. The first serves as a distractor. */
const TRAITS = [
  'kind gentle generous kind-hearted friendly helpful caring loving polite honest faithful',
  'clever wise cunning sly crafty smart intelligent curious',
  'foolish silly stupid simple careless forgetful',
  'greedy selfish mean cruel wicked evil nasty rude naughty mischievous fierce grumpy bad-tempered',
  'lazy idle',
  'brave bold fearless daring strong',
  'shy timid quiet lonely serious',
  'proud vain boastful stubborn',
  'rich wealthy famous',
  'tidy careful hard-working',
  'cheerful merry jolly lively playful',
].map((group) => group.split(' '));

/** Asks what a named character is, from "Pip the mouse", "Pip, a mouse," or "a mouse called Pip". */
function askIdentities(story: Story): StoryQuestion[] {
  return story.sentences.flatMap((sentence) =>
    (story.mentions[sentence.index] ?? []).flatMap(({ character, start, end }): StoryQuestion[] => {
      const { tokens } = sentence;
      const event = story.events.find((other) => other.sentence === sentence);
      const nounStart = isWord(tokens[end], ',') ? end + 1 : end;
      const nounEnd = findNounPhraseEnd(tokens, nounStart);
      const isApposition =
        isWord(tokens[nounStart], 'the', 'a', 'an') &&
        (nounStart === end ? !tokens[start - 1]?.isFinite : isWord(tokens[nounEnd], ',', '.'));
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
      const withArticle = (word: string): string => `${getIndefiniteArticle(word)} ${word}`;
      return [
        {
          question:
            set.kind === 'animal'
              ? `what kind of animal is ${character.label}?`
              : `what is ${character.label}’s job?`,
          ...capitalizeOptions(
            withArticle(noun.lemma),
            selectOtherNouns(noun.lemma, set, event, story).map(withArticle),
          ),
          explanation: `${capitalize(character.label)} is ${withArticle(noun.lemma)}. ${explainEvent(event).replace(/ Here “.*$/, '')}`,
          kind: 'identity',
          source: sentence.source,
          key: `identity:${character.label}`,
          confidence: character.mentionCount > 3 ? 0.9 : 0.76,
        },
      ];
    }),
  );
}

/** Asks who has the role in "Jo Park, a keeper at the zoo, said …". */
function askRoles(story: Story): StoryQuestion[] {
  return story.sentences.flatMap(({ index, tokens, source }) =>
    (story.mentions[index] ?? []).flatMap(({ character, end }): StoryQuestion[] => {
      const role = tokens.slice(
        end + 1,
        findTokenIndex(tokens, ({ tag }) => tag === 'punctuation', end + 1),
      );
      const head = getHead(role);
      const isRole =
        isWord(tokens[end], ',') &&
        head?.tag === 'noun' &&
        !head.isPlural &&
        isAnimateNoun(head.lemma) &&
        role.length > 2 &&
        isClear(role, null);
      const text = joinTokens(role);
      const others =
        isRole && character.noun === null
          ? selectOtherCharacters(
              character,
              story,
              (other) => other.noun === null && !isNamedIn(other, text),
            )
          : [];
      if (others.length === 0) return [];
      const description =
        isWord(role[0], 'a', 'an', 'the') || role[0]?.tag === 'possessive' ? text : `the ${text}`;
      return [
        {
          question: `who is ${description}?`,
          ...capitalizeOptions(
            character.label,
            others.map(({ label }) => label),
          ),
          explanation: `The text introduces ${character.label}, not ${others[0]?.label}, as ${description}.`,
          kind: 'actor',
          source,
          key: `identity:${character.label}`,
          confidence: character.mentionCount > 1 ? 0.8 : 0.72,
        },
      ];
    }),
  );
}

/** Returns the adjectives of "Pip was very shy", "Pip, who was shy" and "the shy girl". */
function listDescriptions(event: StoryEvent, story: Story): [Character, Token][] {
  const { sentence, verbs, complement, link } = event;
  const mentions = story.mentions[sentence.index] ?? [];
  const attributes = mentions.flatMap(({ character, start, end }) =>
    sentence.tokens[end - 1]?.tag === 'possessive'
      ? []
      : sentence.tokens
          .slice(start, end - 1)
          .map((token): [Character, Token] => [character, token]),
  );
  const antecedent = mentions.find(
    ({ end }) => sentence.tokens[end + 2] === verbs[0] && isWord(sentence.tokens[end], ','),
  );
  const character =
    link === 'who' ? antecedent?.character : event.role === 'other' ? null : event.actor;
  const isCopular =
    verbs.at(-1)?.lemma === 'be' && verbs.every(({ tag }) => tag !== 'modal') && !isNegated(event);
  const [first] = complement.filter(
    ({ tag, lower }) => tag !== 'adverb' && !['a', 'an', 'so', 'such', 'most'].includes(lower),
  );
  return character && isCopular && first ? [...attributes, [character, first]] : attributes;
}

function askTraits(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) =>
    listDescriptions(event, story).flatMap(([character, { lower }]): StoryQuestion[] => {
      const label = character.label.replace(`${lower} `, '');
      if (!TRAITS.flat().includes(lower) || character.mentionCount < 3) return [];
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
  return [...askIdentities(story), ...askRoles(story), ...askTraits(story)];
}
