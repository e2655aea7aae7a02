import { countShared, getContentStems } from '../../language/contentWords';
import { getHead } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { findTokenIndex, isWord, joinTokens } from '../../language/tokens';
import { isAnimateNoun } from '../reading/readReferences';
import type { Character, Story, StoryQuestion, StorySentence } from '../types';
import { capitalizeOptions, findNounSet } from './nounOptions';
import { explainSentence, isClear } from './phrasing';

const DISTRACTOR_COUNT = 3;
const MIN_TOKEN_COUNT = 3;
/** People whom any article might quote. Model-written. */
const REPORT_ROLES = [
  'a newspaper reporter',
  'a local police officer',
  'a teacher at a nearby school',
  'a member of the town council',
  'the owner of a small business in the area',
  'a government minister in charge of the project',
];

interface Role {
  character: Character;
  text: string;
  sentence: StorySentence;
}

/** Returns the role in "Jo Park, a keeper at the zoo, said …". */
function readRoles(sentence: StorySentence, story: Story): Role[] {
  const { tokens } = sentence;
  return (story.mentions[sentence.index] ?? []).flatMap(({ character, end }) => {
    const role = tokens.slice(
      end + 1,
      findTokenIndex(tokens, ({ tag }) => tag === 'punctuation', end + 1),
    );
    const head = getHead(role);
    const isRole =
      tokens[end - 1]?.tag === 'proper' &&
      isWord(tokens[end], ',') &&
      head?.tag === 'noun' &&
      !head.isPlural &&
      isAnimateNoun(head.lemma) &&
      findNounSet(head.lemma)?.kind !== 'animal' &&
      role.length >= MIN_TOKEN_COUNT &&
      isClear(role, null);
    if (!isRole || character.noun !== null) return [];
    const hasDeterminer = isWord(role[0], 'a', 'an', 'the') || role[0]?.tag === 'possessive';
    return { character, sentence, text: `${hasDeterminer ? '' : 'the '}${joinTokens(role)}` };
  });
}

/** Asks who a named person is, against the roles of the others. */
export function writeRoleQuestions(story: Story): StoryQuestion[] {
  const roles = story.sentences.flatMap((sentence) => readRoles(sentence, story));
  return roles.map(({ character, text, sentence }) => {
    const otherRoles = roles
      .filter((other) => other.character !== character)
      .map((other) => other.text);
    const distractors = [
      ...new Set(otherRoles),
      ...shuffleSeeded(story.isReport ? REPORT_ROLES : [], text),
    ]
      .filter((other) => countShared(getContentStems(other), getContentStems(text)) < 3)
      .slice(0, DISTRACTOR_COUNT);
    return {
      question: `who is ${character.label}?`,
      ...capitalizeOptions(text, distractors),
      explanation: explainSentence(sentence),
      kind: 'identity',
      source: sentence.source,
      key: `identity:${character.label}`,
      confidence: character.mentionCount > 1 ? 0.8 : 0.66,
    };
  });
}
