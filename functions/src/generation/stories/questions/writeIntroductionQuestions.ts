import { getWordStem } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet, isWord, joinTokens, type Token } from '../../language/tokens';
import { isNaming } from '../reading/groupReferences';
import { isAnimateNoun, NARRATOR_LABEL } from '../reading/readReferences';
import type { Mention, Story, StoryEvent, StoryQuestion, StorySentence } from '../types';
import { getVerb, isAsserted, isNegated, isPast } from './events';
import { capitalizeOptions, findNounSet, getPlacePreposition, readNounChoice } from './nounOptions';
import { readNumberChoice } from './numberOptions';
import { isGeneralNoun, selectOtherCharacters } from './otherCharacters';
import { explainEvent, explainSentence } from './phrasing';
import { readPlaceName } from './placeNames';

const DISTRACTOR_COUNT = 3;
const OPENING_SENTENCE_COUNT = 3;
const HOME_PREPOSITIONS = createWordSet('in on near by beside under at inside');
const UNINHABITABLE = /\b(?:sea|gate|fence)s?$/;
const RELATIONS = [
  'brother cousin uncle father grandfather neighbour friend son husband',
  'sister cousin aunt mother grandmother neighbour friend daughter wife',
].map((nouns) => nouns.split(' '));
const RELATION_DISTRACTOR_COUNT = 6;
const SEASONS = ['spring', 'summer', 'autumn', 'winter'];
const SEASON_CUE =
  /\b(?:it was|one|on an?) (?:(?:a|the|fine|cold|hot|warm|bright|sunny|early|late|lovely|beautiful),? )*(spring|summer|autumn|winter)\b/i;

type Fields = Pick<StoryQuestion, 'question' | 'answer' | 'distractors' | 'key' | 'confidence'>;

function createQuestion(sentence: StorySentence, fields: Fields): StoryQuestion {
  const explanation = explainSentence(sentence);
  return { ...fields, explanation, kind: 'identity', source: sentence.source };
}

/** Returns who lives there in "Pip lived …", "a fox who lived …" and "there lived a fox …". */
function findResident(event: StoryEvent, story: Story): string | undefined {
  const { sentence, subject, verbs } = event;
  if (!subject.some((token) => isWord(token, 'there'))) return event.actorLabel || undefined;
  return story.mentions[sentence.index]?.find(
    ({ end }) => (sentence.tokens[end - 1]?.start ?? 0) > (verbs[0]?.start ?? 0),
  )?.label;
}

function askHome(event: StoryEvent, story: Story): StoryQuestion[] {
  const isLiving = /^(?:live|dwell)$/.test(getVerb(event)?.lemma ?? '');
  const resident = isLiving && isAsserted(event) && !isNegated(event) && findResident(event, story);
  if (!resident || event.verbs.some(({ tag }) => tag === 'modal')) return [];
  const { tokens } = event.sentence;
  const isOnlyClause =
    story.events.filter(({ sentence }) => sentence === event.sentence).length < 2;
  const phrase =
    isOnlyClause || event.subject.some((token) => isWord(token, 'there'))
      ? tokens
      : event.complement;
  return phrase
    .flatMap(({ lower }, index): StoryQuestion[] => {
      if (!HOME_PREPOSITIONS.has(lower)) return [];
      const noun = readNounChoice(phrase, index + 1, event, story);
      const choice = noun?.set.kind === 'place' ? noun : readPlaceName(phrase, index + 1, story);
      if (!choice || choice.answer.endsWith('house')) return [];
      const isInside = ['in', 'on', 'at'].includes(lower);
      const distractors = choice.distractors
        .filter((home) => !UNINHABITABLE.test(home))
        .map((home) => `${isInside ? getPlacePreposition(home) : lower} ${home}`);
      return [
        {
          question: `where ${isPast(event) ? 'did' : event.actor?.gender === 'plural' ? 'do' : 'does'} ${resident} live?`,
          ...capitalizeOptions(`${lower} ${choice.answer}`, distractors),
          explanation: explainEvent(event),
          kind: 'identity',
          source: event.source,
          key: `home:${resident}`,
          confidence: 0.86,
        },
      ];
    })
    .slice(0, 1);
}

function askAge(event: StoryEvent): StoryQuestion[] {
  const start = event.complement.findIndex(({ tag }) => tag === 'number');
  const choice = start === 0 || start === 1 ? readNumberChoice(event.complement, start) : null;
  const unit = joinTokens(event.complement.slice(choice?.end)).startsWith('years old');
  const isAge = choice && unit && event.role === 'main' && getVerb(event)?.lemma === 'be';
  if (!isAge || !event.actor || isNegated(event)) return [];
  return [
    {
      question: `how old ${isPast(event) ? 'was' : 'is'} ${event.actorLabel}?`,
      answer: choice.answer,
      distractors: choice.distractors,
      explanation: explainEvent(event),
      kind: 'identity',
      source: event.source,
      key: `age:${event.actorLabel}`,
      confidence: 0.8,
    },
  ];
}

/** Returns the noun phrase that introduces a name: "her brother" of "her brother, Tom,". */
function findIntroduction(name: Mention, sentence: StorySentence, story: Story): Token[] {
  const { tokens, index: sentenceIndex } = sentence;
  const noun = story.mentions[sentenceIndex]?.find(
    (other) =>
      other.character === name.character &&
      tokens[other.end - 1]?.tag === 'noun' &&
      (isNaming({ ...other, sentenceIndex }, { ...name, sentenceIndex }, story.sentences) ||
        [0, 1].includes(name.start - other.end) ||
        other.start === name.end + 1),
  );
  if (noun) return tokens.slice(noun.start, noun.end);
  const isCopular = tokens[name.end]?.lemma === 'be' && name.start === 0;
  return isCopular ? tokens.slice(name.end + 1, findNounPhraseEnd(tokens, name.end + 1)) : [];
}

function findOwner(
  phrase: readonly Token[],
  name: Mention,
  sentence: StorySentence,
  story: Story,
): string | undefined {
  if (isWord(phrase[0], 'my')) return NARRATOR_LABEL;
  const owner = phrase.findLast(({ tag }) => tag === 'possessive');
  const mentions = story.mentions[sentence.index] ?? [];
  if (owner) return mentions.find(({ end }) => sentence.tokens[end - 1] === owner)?.label;
  const earlier = mentions.filter(
    ({ character, start }) => character !== name.character && start < name.start,
  );
  const gender = isWord(phrase[0], 'his') ? 'male' : isWord(phrase[0], 'her') ? 'female' : null;
  const owners = earlier.filter(({ character }) => [gender, 'unknown'].includes(character.gender));
  return owners.length === 1 && owners[0]?.character.gender === gender
    ? owners[0].label
    : undefined;
}

/** Asks how a named character is related to another, or else what the character is called. */
function askName(name: Mention, sentence: StorySentence, story: Story): StoryQuestion[] {
  const { character } = name;
  const isName = character.noun === null && sentence.tokens[name.end - 1]?.tag === 'proper';
  const phrase = isName ? findIntroduction(name, sentence, story) : [];
  const head = phrase.at(-1);
  if (head?.tag !== 'noun' || head.isPlural || !isAnimateNoun(head.lemma)) return [];
  const owner = findOwner(phrase, name, sentence, story);
  const relations = RELATIONS.find((nouns) => nouns.includes(head.lemma));
  const key = `identity:${character.label}`;
  const be = story.isPastTense ? 'was' : 'is';
  if (owner && relations) {
    const sameGender = character.gender === 'female' ? RELATIONS[1] : relations;
    const others = shuffleSeeded(sameGender?.slice(0, RELATION_DISTRACTOR_COUNT) ?? [], key)
      .filter((noun) => noun !== head.lemma && (head.lemma !== 'friend' || noun !== 'neighbour'))
      .slice(0, DISTRACTOR_COUNT);
    const options = capitalizeOptions(head.lemma, others, `${owner}’s`);
    const question = `who ${be} ${character.label}?`;
    return [createQuestion(sentence, { question, ...options, key, confidence: 0.85 })];
  }
  const isUnique = story.characters.every(({ noun }) => noun !== head.lemma);
  const others = selectOtherCharacters(
    character,
    story,
    ({ noun, label }) => noun === null && !label.startsWith('the '),
  );
  if (
    relations ||
    findNounSet(head.lemma) ||
    isGeneralNoun(head.lemma) ||
    !isUnique ||
    story.title?.includes(character.label) ||
    others.length < 2
  )
    return [];
  const words = joinTokens(
    phrase.filter(({ tag }) => tag !== 'determiner' && tag !== 'possessive'),
  );
  return [
    createQuestion(sentence, {
      question: `what ${be} the name of ${owner ? `${owner}’s` : 'the'} ${words}?`,
      answer: capitalize(character.label),
      distractors: others.map(({ label }) => label),
      key,
      confidence: 0.82,
    }),
  ];
}

function askSeason(sentence: StorySentence, story: Story): StoryQuestion[] {
  const season = SEASON_CUE.exec(sentence.text)?.[1]?.toLowerCase();
  if (!season || story.isReport) return [];
  const others = SEASONS.filter(
    (other) => other !== season && !story.stemCounts.has(getWordStem(other)),
  );
  return [
    createQuestion(sentence, {
      question: `in which season does the story begin?`,
      ...capitalizeOptions(season, others),
      key: 'season',
      confidence: 0.8,
    }),
  ];
}

/** Asks for what a story tells when it introduces a character: name, relation, age and home. */
export function writeIntroductionQuestions(story: Story): StoryQuestion[] {
  return [
    ...story.events.flatMap((event) => [...askHome(event, story), ...askAge(event)]),
    ...story.sentences.flatMap((sentence) =>
      (story.mentions[sentence.index] ?? []).flatMap((name) => askName(name, sentence, story)),
    ),
    ...story.sentences
      .slice(0, OPENING_SENTENCE_COUNT)
      .flatMap((sentence) => askSeason(sentence, story)),
  ];
}
