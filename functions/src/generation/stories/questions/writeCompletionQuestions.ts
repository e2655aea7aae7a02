import { getContentStems, getWordStem } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { tagWords } from '../../language/tagWords';
import { isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { getEventKey } from './events';
import { getImportance, isPlotVerb } from './importance';
import { readNounChoice } from './nounOptions';
import { readNumberChoice } from './numberOptions';
import { explainEvent } from './phrasing';
import { readStatement } from './readStatement';
import { INTENT, listSpokenLines, quoteLine, type SpokenLine } from './speech';

const MIN_STEM_COUNT = 3;
const OPENING_SENTENCE_COUNT = 3;
const GAP = '____';

interface Gap {
  start: number;
  end: number;
  answer: string;
  distractors: string[];
  confidence: number;
}

function findNounGap(
  tokens: readonly Token[],
  start: number,
  event: StoryEvent,
  story: Story,
): Gap | null {
  const isPhraseStart =
    (['verb', 'preposition', 'infinitive'].includes(tokens[start - 1]?.tag ?? '') ||
      isWord(tokens[start - 1], 'me', 'once')) &&
    !isWord(tokens[start - 1], 'of', 'like', 'as');
  const choice = isPhraseStart ? readNounChoice(tokens, start, event, story) : null;
  if (!choice || (isWord(tokens[choice.end], 'and', 'or', ',') && isNoun(tokens[choice.end + 1])))
    return null;
  const isRepeated =
    tokens.filter(({ lower }) => getWordStem(lower) === getWordStem(choice.head.lower)).length > 1;
  const isKnownCharacter =
    story.characters.some(({ noun }) => noun === choice.head.lemma) && /^the /.test(choice.answer);
  // The verb gives away a substance: "draw water", "till the soil".
  if (isRepeated || isKnownCharacter || choice.set.isMass) return null;
  // Where someone walks is scenery, but what someone gives, wants or finds is often the plot.
  const isObject =
    tokens[start - 1]?.tag === 'verb' ||
    isWord(tokens[start - 1], 'me', 'up', 'out', 'off', 'for', 'with');
  const isScenery = choice.set.kind === 'place' || !isObject;
  const isSetting =
    event.sentence.index < OPENING_SENTENCE_COUNT &&
    /^(?:live|be|stand)$/.test(event.verbs.at(-1)?.lemma ?? '');
  return {
    start,
    ...choice,
    confidence: (isScenery && !isSetting ? 0.4 : 0.5) + getImportance([choice.head], story) * 0.16,
  };
}

function findNumberGap(tokens: readonly Token[], start: number, story: Story): Gap | null {
  const choice = readNumberChoice(tokens, start);
  if (
    !choice ||
    isWord(tokens[start - 1], 'the', 'or', 'to', 'and') ||
    isWord(tokens[choice.end], 'or', 'to', 'and')
  )
    return null;
  const counted = tokens.slice(choice.end, choice.end + 3).find(isNoun);
  if (/^(?:minute|hour|day|week|month|year)$/.test(counted?.lemma ?? '') && !story.isReport)
    return null;
  if (!counted?.isPlural && !/[£$€%]/.test(choice.answer)) return null;
  // A figure in digits belongs to a report, where figures are the news.
  const isFigure = /\d/.test(tokens[start]?.text ?? '');
  return {
    start,
    ...choice,
    confidence:
      (isFigure && story.isReport ? 0.72 : 0.56) +
      getImportance(counted ? [counted] : [], story) * 0.1,
  };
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

function completeSpeech({ text, stems, event, source }: SpokenLine, story: Story): StoryQuestion[] {
  const tokens = stems.size > MIN_STEM_COUNT && INTENT.test(text) ? tagWords(text) : [];
  return tokens
    .flatMap((_, start) => findNounGap(tokens, start, event, story) ?? [])
    .map(({ answer, distractors, confidence, ...range }) => ({
      question: `what is missing from ${event.actorLabel}’s words? ${quoteLine(formatGapped(tokens, range))}`,
      answer,
      distractors,
      explanation: `The whole sentence that ${event.actorLabel} says is: ${quoteLine(text)}`,
      kind: 'completion',
      source,
      key: `speech:${text}`,
      confidence: confidence + 0.09,
    }));
}

function completeNarration(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) => {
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
          confidence:
            confidence +
            (isOpening ? 0.08 : 0) +
            (owner && isPlotVerb(owner) ? 0.07 : 0) +
            getImportance(rest, story) * 0.02,
        },
      ];
    });
  });
}

/** Leaves a thing or a number that the story dwells on out of a sentence that stands alone. */
export function writeCompletionQuestions(story: Story): StoryQuestion[] {
  return [
    ...completeNarration(story),
    ...listSpokenLines(story).flatMap((line) => completeSpeech(line, story)),
  ];
}
