import { getWordStem } from '../../language/contentWords';
import { getIndefiniteArticle, toPlural } from '../../language/inflection';
import { shuffleSeeded } from '../../language/seededRandom';
import { isNoun, isWord, type Token } from '../../language/tokens';
import type { Story, StoryQuestion, StorySentence } from '../types';
import { capitalizeOptions, findNounSet, getPlacePreposition } from './nounOptions';
import { isNamedIn, selectOtherCharacters } from './otherCharacters';
import { explainSentence } from './phrasing';
import type { NounSet } from './storyNouns';

const DISTRACTOR_COUNT = 3;
const MIN_LINE_COUNT = 4;
const MIN_LINE_SHARE = 0.09;
const MIN_ACTION_COUNT = 3;
const MIN_LEAD_MENTION_COUNT = 8;
const MIN_LEAD_RATIO = 2;
/** Places that nearly every story has, and parts of a house or a garden. */
const COMMON_PLACE =
  /^(?:house|hall|door|gate|wall|fence|tree|table|bed|chair|floor|fire|hole|well|store|shore|sea)$/;
const QUESTIONS: Record<string, string> = {
  thing: 'which of these things is important to the story?',
  place: 'where does an important part of the story take place?',
  animal: 'which of these animals is one of the characters?',
  role: 'which of these people is one of the characters?',
};

function getKind(
  token: Token,
  set: NounSet,
  previous: readonly Token[],
  story: Story,
): string | null {
  const isCharacter = story.characters.some(({ noun }) => noun === token.lemma);
  const actionCount = story.events.filter(({ actor }) => actor?.noun === token.lemma).length;
  if (set.kind === 'animal' || set.kind === 'role')
    return actionCount >= MIN_ACTION_COUNT && !token.isPlural ? set.kind : null;
  if (isCharacter || COMMON_PLACE.test(token.lemma)) return null;
  const isCentral =
    (story.stemCounts.get(getWordStem(token.lower)) ?? 0) >= story.lines.length * MIN_LINE_SHARE;
  if (!isCentral) return null;
  if (set.isPortable)
    return /^(?:water|leaf|branch|stone|flower|wood)$/.test(token.lemma) ? null : 'thing';
  const isLocation = previous.some((word) => isWord(word, 'in', 'into', 'at', 'to', 'through'));
  return set.kind === 'place' && isLocation ? 'place' : null;
}

function formatOption(noun: string, token: Token, set: NounSet, kind: string): string {
  if (set.isMass) return noun;
  if (token.isPlural && kind !== 'place') return toPlural(noun);
  const article = noun === 'sea' ? 'the' : getIndefiniteArticle(noun);
  return `${kind === 'place' ? `${getPlacePreposition(noun)} ` : ''}${article} ${noun}`;
}

/** Asks for a thing, place or character that the story keeps returning to, against absent ones. */
function askRecurringNouns(sentence: StorySentence, story: Story): StoryQuestion[] {
  return sentence.tokens.flatMap((token, index, tokens): StoryQuestion[] => {
    const count = story.stemCounts.get(getWordStem(token.lower)) ?? 0;
    const isHead = token.tag === 'noun' && !isNoun(tokens[index + 1]) && !isNoun(tokens[index - 1]);
    const set = isHead && count >= MIN_LINE_COUNT ? findNounSet(token.lemma) : undefined;
    const kind = set && getKind(token, set, tokens.slice(Math.max(0, index - 3), index), story);
    if (
      !set ||
      !kind ||
      !set.groups.flat().includes(token.lemma) ||
      !/^\p{Lu}/u.test(sentence.text)
    )
      return [];
    const absentNouns = shuffleSeeded(set.groups, token.lemma)
      .filter(
        (group) =>
          !group.some(
            (noun) =>
              story.stemCounts.has(getWordStem(noun)) ||
              (kind === 'place' && COMMON_PLACE.test(noun)),
          ),
      )
      .slice(0, DISTRACTOR_COUNT)
      .map(([noun = '']) => formatOption(noun, token, set, kind));
    const noun = kind === 'place' && token.lemma === 'wood' ? 'forest' : token.lemma;
    return [
      {
        question: QUESTIONS[kind] ?? '',
        ...capitalizeOptions(formatOption(noun, token, set, kind), absentNouns),
        explanation: `${explainSentence(sentence)} The other choices are never mentioned.`,
        kind: 'overview',
        source: sentence.source,
        key: `overview:${kind}`,
        confidence: 0.72 + Math.min(count, 12) * 0.005,
      },
    ];
  });
}

function askMainCharacter(story: Story): StoryQuestion[] {
  const [lead, second] = story.characters.toSorted((a, b) => b.mentionCount - a.mentionCount);
  const event = story.events.find(({ actor, subject }) => actor === lead && subject.some(isNoun));
  if (!lead || !second || !event || lead.noun !== null || isNamedIn(lead, story.title ?? ''))
    return [];
  if (lead.mentionCount < Math.max(MIN_LEAD_MENTION_COUNT, second.mentionCount * MIN_LEAD_RATIO))
    return [];
  const others = selectOtherCharacters(
    lead,
    story,
    (other) => !isNamedIn(other, story.title ?? ''),
  );
  return [
    {
      question: 'who is the main character?',
      ...capitalizeOptions(
        lead.label,
        others.map(({ label }) => label),
      ),
      explanation: `The story mostly follows ${lead.label}, and the others have smaller parts. ${explainSentence(event.sentence)}`,
      kind: 'overview',
      source: event.sentence.source,
      key: 'overview:lead',
      confidence: 0.78,
    },
  ];
}

/** Asks about the story as a whole: its main character, cast, setting and central object. */
export function writeOverviewQuestions(story: Story): StoryQuestion[] {
  if (story.isReport) return [];
  return [
    ...askMainCharacter(story),
    ...story.sentences.flatMap((sentence) => askRecurringNouns(sentence, story)),
  ];
}
