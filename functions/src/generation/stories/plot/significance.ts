import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { createWordSet, isNoun, joinTokens, type Token } from '../../language/tokens';
import type { Story, StoryEvent } from '../types';
import { getVerbLemma } from './events';
import { isBackgroundNoun, isIncidentalVerb, isLinkingVerb, isPlotVerb } from './wordClasses';

const MEASURE_NOUNS = createWordSet('lot pair part bit end top bottom middle side');
const TURNING_POINT_CUE = /\b(?:at last|finally|in the end|suddenly|so|but|one day|because)\b/i;
/** Wishes, promises, requests and reasons carry a plot; remarks seldom do. */
const INTENT_CUE =
  /\b(?:will|shall|must|want|need|wish|promise|give|please|because|if|help|let|cannot|can['’]t|sorry|never)\b|['’]ll\b/i;
/** A line with these leaves the reader asking who or what is meant. */
const DEICTIC_CUE = /\b(?:it|this|that|these|those)\b/i;
const PRONOUN_CUE = /^(?:Then|But)\b|\b(?:he|she|him|her|his|they|them)\b/i;
/** By the number of sentences that use a noun. */
const PROMINENCE_BY_COUNT = [0, 0.45, 0.7, 0.9];
const VERB_WEIGHTS = { plot: 1, neutral: 0.45, linking: 0.1, incidental: -0.2 };
const LINE_WEIGHTS = {
  base: 0.25,
  recurringWord: 0.1,
  intent: 0.15,
  length: 0.08,
  deixis: -0.07,
  pronoun: -0.1,
};
const WEIGHTS = { verb: 0.35, noun: 0.35, detail: 0.12, echo: 0.1, cue: 0.08 };

/** Returns from 0 to 1 how much the story dwells on the things and people that `tokens` name. */
export function getProminence(tokens: readonly Token[], story: Story): number {
  const titleStems = getContentStems(story.title ?? '');
  const counts = tokens
    .filter((token) => isNoun(token) && !isBackgroundNoun(token))
    .map(({ lower }) => getWordStem(lower.replace(/.* /, '')))
    .map((stem) =>
      titleStems.has(stem) ? PROMINENCE_BY_COUNT.length : (story.stemCounts.get(stem) ?? 0),
    );
  return PROMINENCE_BY_COUNT[Math.max(0, ...counts)] ?? 1;
}

/** True when the first object of `complement` makes its verb a gesture or an idiom: "gave a big smile". */
function isGesture(complement: readonly Token[]): boolean {
  const head = complement.find(
    (token, index) => token.tag === 'noun' && !isNoun(complement[index + 1]),
  );
  const isMeasure = MEASURE_NOUNS.has(head?.lemma ?? '');
  return (
    head !== undefined &&
    isBackgroundNoun(head) &&
    !isMeasure &&
    complement
      .slice(0, complement.indexOf(head))
      .every(({ tag }) => tag !== 'preposition' && tag !== 'verb')
  );
}

export function isPlotEvent(event: StoryEvent): boolean {
  return isPlotVerb(getVerbLemma(event)) && !isGesture(event.complement);
}

function getVerbWeight(verb: string): number {
  if (isPlotVerb(verb)) return VERB_WEIGHTS.plot;
  if (isIncidentalVerb(verb)) return VERB_WEIGHTS.incidental;
  return isLinkingVerb(verb) ? VERB_WEIGHTS.linking : VERB_WEIGHTS.neutral;
}

/** Returns from 0 to 1 how likely it is that `event`, told with `complement`, matters to the plot. */
export function getSignificance(
  event: StoryEvent,
  complement: readonly Token[],
  story: Story,
): number {
  const isIdiom = isGesture(complement);
  const stems = getContentStems(joinTokens([...event.verbs, ...complement]));
  // A story comes back to the events that matter, often in speech.
  const isEchoed =
    [...stems].filter((stem) => (story.stemCounts.get(stem) ?? 0) > 1).length >= 2 &&
    story.lines.filter((line) => countShared(stems, line.stems) >= 2).length > 1;
  return Math.max(
    0,
    (isIdiom ? 0 : getVerbWeight(getVerbLemma(event))) * WEIGHTS.verb +
      getProminence(complement, story) * WEIGHTS.noun * (isIdiom ? 0.5 : 1) +
      Math.min(1, (stems.size - 1) / 3) * WEIGHTS.detail +
      Number(isEchoed) * WEIGHTS.echo +
      Number(TURNING_POINT_CUE.test(event.sentence.text)) * WEIGHTS.cue,
  );
}

/** Returns from 0 to 1 how likely it is that the line of speech `text` matters to the plot. */
export function getLineSignificance(text: string, story: Story): number {
  const stems = [...getContentStems(text)];
  const recurringCount = stems.filter(
    (stem) => (story.stemCounts.get(stem) ?? 0) > 1 && !story.nameStems.has(stem),
  ).length;
  return (
    LINE_WEIGHTS.base +
    Math.min(recurringCount, 3) * LINE_WEIGHTS.recurringWord +
    Number(INTENT_CUE.test(text)) * LINE_WEIGHTS.intent +
    Number(stems.length >= 4) * LINE_WEIGHTS.length +
    Number(DEICTIC_CUE.test(text)) * LINE_WEIGHTS.deixis +
    Number(PRONOUN_CUE.test(text)) * LINE_WEIGHTS.pronoun
  );
}
