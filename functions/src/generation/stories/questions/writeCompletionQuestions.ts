import { getContentStems, getWordStem } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { isComplete } from '../../language/phrases';
import { tagWords } from '../../language/tagWords';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { getPronounGender } from '../reading/findCharacters';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { explainEvent, getEventKey, getImportance } from './events';
import { listOtherCounts } from './listOtherCounts';
import { readNounChoice } from './nounOptions';

import { citeSpeech, listAttributedSpeech, listLines } from './writeSpeechQuestions';

const LENGTHS = { min: 7, max: 28 };
const MIN_STEM_COUNT = 3;
const OPENING_SENTENCE_COUNT = 3;
const GAP = '____';
const OPENING_WORDS = createWordSet('and but so then now well , yet also');
const POINTING_WORDS = createWordSet(
  'this these those here such too again other others another same both else you your instead',
);

interface Gap {
  start: number;
  end: number;
  answer: string;
  distractors: string[];
  confidence: number;
}

function hasAntecedent(token: Token, before: readonly Token[], hasCharacter: boolean): boolean {
  if (getPronounGender(token)) return hasCharacter;
  if (isWord(token, 'it', 'its'))
    return before.some((other) => other.tag === 'noun' && !other.isPlural && other.start > 20);
  if (isWord(token, 'they', 'them', 'their'))
    return before.some(
      (other) => (isNoun(other) && other.isPlural === true) || isWord(other, 'and'),
    );
  if (isWord(token, 'that')) return token.tag === 'relative';
  return !POINTING_WORDS.has(token.lower);
}

/** Returns the longest start of the sentence that stands alone, with its pronoun subject named. */
function readStatement(event: StoryEvent, story: Story): Token[] | null {
  const { sentence, subject, actor, actorLabel } = event;
  if (!/^\p{Lu}.*[.!]$/u.test(sentence.text) || /["“”_()]|\s['‘]/.test(sentence.text)) return null;
  const isNamed = actor !== null && subject.length === 1 && getPronounGender(subject[0]) !== null;
  const tokens = sentence.tokens
    .slice(
      sentence.tokens.findIndex(({ lower }) => !OPENING_WORDS.has(lower)),
      -1,
    )
    .map((token): Token =>
      isNamed && token === subject[0]
        ? { ...token, tag: 'proper', text: actorLabel, lower: actorLabel }
        : token,
    );
  const mentionEnds = (story.mentions[sentence.index] ?? []).map(
    ({ end }) => sentence.tokens[end - 1]?.end ?? 0,
  );
  const firstCharacterEnd = Math.min(...mentionEnds, isNamed ? (subject[0]?.end ?? 0) : Infinity);
  const mainVerb = story.events.find(
    (other) => other.sentence === sentence && other.role === 'main',
  )?.verbs[0];
  const ends = tokens.flatMap((token, index) => {
    const isBreak =
      isWord(token, ';', ':') ||
      (isWord(token, ',') &&
        isWord(tokens[index + 1], 'and', 'but', 'so', 'for') &&
        !isNoun(tokens[index + 2]));
    return isBreak && token.start > (mainVerb?.start ?? Infinity) ? [index] : [];
  });
  const end = [...ends, tokens.length].findLast((index) => {
    const part = tokens.slice(0, index);
    const isResolved = part.every((token, position) =>
      hasAntecedent(token, part.slice(0, position), firstCharacterEnd <= token.start),
    );
    return (
      index >= LENGTHS.min &&
      index <= LENGTHS.max &&
      isComplete(part) &&
      isResolved &&
      !part.some((token) => isWord(token, ';', ':'))
    );
  });
  return end === undefined || !mainVerb || subject.length === 0 ? null : tokens.slice(0, end);
}

function findNounGap(
  tokens: readonly Token[],
  start: number,
  event: StoryEvent,
  story: Story,
): Gap | null {
  const isPhraseStart =
    ['verb', 'preposition', 'infinitive'].includes(tokens[start - 1]?.tag ?? '') &&
    !isWord(tokens[start - 1], 'of', 'like', 'as');
  const choice = isPhraseStart ? readNounChoice(tokens, start, event, story) : null;
  if (!choice || (isWord(tokens[choice.end], 'and', 'or', ',') && isNoun(tokens[choice.end + 1])))
    return null;
  const isRepeated =
    tokens.filter(({ lower }) => getWordStem(lower) === getWordStem(choice.head.lower)).length > 1;
  const isKnownCharacter =
    story.characters.some(({ noun }) => noun === choice.head.lemma) && /^the /.test(choice.answer);
  if (isRepeated || isKnownCharacter) return null;
  // Where someone walks is scenery, but what someone gives, wants or finds is often the plot.
  const isScenery = choice.set.kind === 'place' || tokens[start - 1]?.tag !== 'verb';
  const isSetting = event.sentence.index < OPENING_SENTENCE_COUNT;
  return {
    start,
    ...choice,
    confidence:
      (isScenery && !isSetting ? 0.52 : 0.61) + getImportance([choice.head], story) * 0.13,
  };
}

function findNumberGap(tokens: readonly Token[], start: number, story: Story): Gap | null {
  const [token, next] = [tokens[start], tokens[start + 1]];
  const isAlone =
    tokens[start - 1]?.tag !== 'number' &&
    next?.tag !== 'number' &&
    !isWord(tokens[start - 1], 'the', 'or', 'to') &&
    !isWord(next, 'or', 'to');
  const counted = tokens.slice(start + 1, start + 4).find(isNoun);
  const distractors =
    token?.tag === 'number' && isAlone && counted?.isPlural ? listOtherCounts(token.lower) : [];
  if (!token || distractors.length === 0) return null;
  const confidence =
    (/\d/.test(token.text) ? 0.7 : 0.64) + getImportance(counted ? [counted] : [], story) * 0.1;
  return { start, end: start + 1, answer: token.lower, distractors, confidence };
}

function formatGapped(
  tokens: readonly Token[],
  { start, end }: Pick<Gap, 'start' | 'end'>,
): string {
  const kept = tokens.filter((_, index) => index <= start || index >= end);
  return capitalize(
    joinTokens(kept.map((token, index) => (index === start ? { ...token, text: GAP } : token))),
  ).replace(/\bi\b/g, 'I');
}

function completeSpeech(event: StoryEvent, story: Story): StoryQuestion[] {
  return (event.actor ? listAttributedSpeech(event, story) : []).flatMap((quotation) =>
    listLines(quotation).flatMap((line) => {
      const tokens = tagWords(line);
      const source = citeSpeech(quotation, event);
      const gaps = tokens.flatMap((_, start) => findNounGap(tokens, start, event, story) ?? []);
      if (!source || getContentStems(line).size <= MIN_STEM_COUNT) return [];
      return gaps.map(({ answer, distractors, confidence, ...range }): StoryQuestion => ({
        question: `what is missing from ${event.actorLabel}’s words? “${formatGapped(tokens, range)}${/[!?]$/.test(line) ? '' : '.'}”`,
        answer,
        distractors,
        explanation: `The whole sentence that ${event.actorLabel} says is: “${line}”.`,
        kind: 'completion',
        source,
        key: `speech:${line}`,
        confidence: confidence + 0.02,
      }));
    }),
  );
}

function completeNarration(story: Story): StoryQuestion[] {
  const firstEvents = story.events.filter(
    (event, index) => story.events[index - 1]?.sentence !== event.sentence,
  );
  return firstEvents.flatMap((event) => {
    const tokens = readStatement(event, story) ?? [];
    const gaps = tokens.flatMap(
      (_, start) =>
        findNounGap(tokens, start, event, story) ?? findNumberGap(tokens, start, story) ?? [],
    );
    const isOpening = event.sentence.index < OPENING_SENTENCE_COUNT;
    return gaps.flatMap(({ start, end, answer, distractors, confidence }): StoryQuestion[] => {
      const rest = [...tokens.slice(0, start), ...tokens.slice(end)];
      if (getContentStems(joinTokens(rest)).size < MIN_STEM_COUNT) return [];

      const owner = story.events.findLast(
        (other) =>
          other.sentence === event.sentence &&
          (other.verbs[0]?.start ?? 0) < (tokens[start]?.start ?? 0),
      );
      return [
        {
          question: `what is missing from this sentence? “${formatGapped(tokens, { start, end })}.”`,
          answer,
          distractors,
          explanation: explainEvent(
            event,
            story.events.findLast(({ sentence }) => sentence === event.sentence),
          ),
          kind: 'completion',
          source: event.source,
          key: getEventKey(owner ?? event),
          confidence: confidence + (isOpening ? 0.06 : 0) + getImportance(rest, story) * 0.02,
        },
      ];
    });
  });
}

/** Leaves a thing or a number that the story dwells on out of a sentence that stands alone. */
export function writeCompletionQuestions(story: Story): StoryQuestion[] {
  return [
    ...completeNarration(story),
    ...story.events.flatMap((event) => completeSpeech(event, story)),
  ];
}
