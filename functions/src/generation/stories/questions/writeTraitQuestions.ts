import { getWordStem } from '../../language/contentWords';
import { shuffleSeeded } from '../../language/seededRandom';
import { isWord, type Token } from '../../language/tokens';
import { formatOptions } from '../options/formatOptions';
import { getVerbLemma, isStated, listEvidence } from '../plot/events';
import type { Character, Story, StoryEvent, StoryQuestion } from '../types';
import { explainEvent } from './explanations';

const MIN_MENTION_COUNT = 3;
/** Traits in groups that could describe the same character. The first serves as a distractor. */
const TRAITS = [
  'kind gentle generous kind-hearted friendly helpful caring loving polite honest faithful',
  'clever wise cunning sly crafty smart intelligent curious',
  'foolish silly stupid careless forgetful',
  'greedy selfish mean cruel wicked evil nasty rude naughty mischievous fierce grumpy bad-tempered',
  'lazy idle',
  'brave bold fearless daring adventurous strong',
  'shy timid quiet lonely serious',
  'proud vain boastful stubborn',
  'rich wealthy',
  'poor penniless',
  'tidy careful hard-working',
  'cheerful merry jolly lively playful',
].map((group) => group.split(' '));

interface Description {
  character: Character;
  label: string;
  word: Token;
  variant: 'predicative' | 'attributive';
}

/** Returns the adjective of "Pip was very brave". */
function listPredicative(event: StoryEvent): Description[] {
  const { complement, actor, actorLabel } = event;
  const [word, next] = complement.filter(
    (token) => token.tag !== 'adverb' && !isWord(token, 'a', 'an', 'so', 'such'),
  );
  const isLasting =
    getVerbLemma(event) === 'be' &&
    !isWord(next, 'of', 'to', 'about', 'with', 'enough', 'that', 'at', 'again');
  return actor && word && isLasting
    ? [{ character: actor, label: actorLabel, word, variant: 'predicative' }]
    : [];
}

/** Returns the adjectives of "a greedy old king" in the sentence of `event`. */
function listAttributive({ sentence }: StoryEvent, story: Story): Description[] {
  // "She could not have been an honest woman" denies the trait.
  if (sentence.tokens.some((token) => isWord(token, 'not', 'never'))) return [];
  return (story.mentions[sentence.index] ?? []).flatMap(({ character, start, end }) => {
    const phrase = sentence.tokens.slice(start, end);
    // "Poor Pip" shows pity, and in "the rich man's son" the trait is the owner's.
    const isPity = phrase.some((token) => isWord(token, 'poor')) && !isWord(phrase[0], 'a');
    return isPity || phrase.some(({ tag }) => tag === 'possessive')
      ? []
      : phrase.slice(0, -1).map((word): Description => ({
          character,
          label: character.label,
          word,
          variant: 'attributive',
        }));
  });
}

function askTrait(
  { character, label, word, variant }: Description,
  event: StoryEvent,
  story: Story,
): StoryQuestion[] {
  // "The men" can be several groups.
  if (character.gender === 'plural') return [];
  if (character.mentionCount < MIN_MENTION_COUNT || !TRAITS.flat().includes(word.lower)) return [];
  const distractors = shuffleSeeded(TRAITS, word.lower)
    .filter((group) => !group.some((trait) => story.stemCounts.has(getWordStem(trait))))
    .map(([trait = '']) => trait);
  return [
    {
      form: 'identity',
      question: `how is ${label} described?`,
      ...formatOptions({ answer: word.lower, distractors }),
      explanation: explainEvent(event),
      evidence: listEvidence(event),
      key: `trait:${character.label}`,
      event,
      features: [`variant:${variant}`],
    },
  ];
}

/** Asks which trait the narration gives a character. */
export function writeTraitQuestions(story: Story): StoryQuestion[] {
  return story.events
    .filter((event) => isStated(event, story))
    .flatMap((event) =>
      [...listPredicative(event), ...listAttributive(event, story)].flatMap((description) =>
        askTrait(description, event, story),
      ),
    );
}
