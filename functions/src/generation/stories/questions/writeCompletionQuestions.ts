import { splitWords } from '../../language/contentWords';
import { capitalize } from '../../language/inflection';
import { tagWords } from '../../language/tagWords';
import { isWord, type Token } from '../../language/tokens';
import { toBucketFeature, toFlagFeatures } from '../../ranking/features';
import { formatOptions } from '../options/formatOptions';
import {
  getEventKey,
  getVerbLemma,
  isNarrated,
  isNegated,
  isPast,
  listEvidence,
} from '../plot/events';
import { getStatement, type Plot } from '../plot/readPlot';
import { classifyVerb } from '../plot/significance';
import { getLineKey, isSpoken, quoteLine, type SpokenLine } from '../plot/speech';
import { SIGNIFICANCE_THRESHOLDS } from '../storyFeatures';
import type { StoryEvent, StoryQuestion, StorySentence } from '../types';
import { explainEvent } from './explanations';
import { type Blank, findBlanks, findFeelingBlank } from './findBlanks';

const BLANK = '_____';
const WORD_COUNT_RANGE = { min: 6, max: 32 };
const MIN_ACTOR_MENTION_COUNT = 4;
const LINKING_OPENER = /^(?:And|But|So|Then|Now),? (?:then |so )?/;
const LEADING_PRONOUN =
  /^(?:(?:when|as|after|while|if) )?(?:he|she|they|it|his|her|their|this|that|these|because|for)\b/i;
const LATER_PRONOUN = /\b(?:he|she|they|his|you)\b/;

function hasUsableLength(text: string): boolean {
  const wordCount = splitWords(text).length;
  return wordCount >= WORD_COUNT_RANGE.min && wordCount <= WORD_COUNT_RANGE.max;
}

function hasMajorActor({ actor }: StoryEvent): boolean {
  return actor !== null && actor.mentionCount >= MIN_ACTOR_MENTION_COUNT;
}

function insertBlank(text: string, { start, end }: Blank): string {
  return text.slice(0, start) + BLANK + text.slice(end);
}

function getSayForm(event: StoryEvent): string {
  if (isPast(event)) return 'said';
  return event.actor?.gender === 'plural' ? 'say' : 'says';
}

function askLine(line: SpokenLine, plot: Plot): StoryQuestion[] {
  const { text, event, evidence } = line;
  if (!hasUsableLength(text) || !isSpoken(line) || text.includes('..')) return [];
  return findBlanks(tagWords(text), () => event, plot).map((blank) => ({
    form: 'completion',
    question: `${event.actorLabel} ${getSayForm(event)}, ${quoteLine(insertBlank(text, blank))} What is missing?`,
    ...formatOptions(blank),
    explanation: `The text gives the words of ${event.actorLabel}: ${quoteLine(text)}`,
    evidence,
    key: getLineKey(line),
    event,
    features: [...blank.features, 'variant:speech'],
  }));
}

function askSentence(sentence: StorySentence, plot: Plot): StoryQuestion[] {
  const { text, tokens, index } = sentence;
  const events = plot.eventsBySentence[index] ?? [];
  const [first] = events;
  // A sentence that opens with a verb is an instruction, such as a step of a craft activity.
  if (
    !first ||
    first.subject.length === 0 ||
    !isNarrated(first, plot) ||
    !hasUsableLength(text) ||
    !/^\p{Lu}[^"“”]*[.!]$/u.test(text)
  )
    return [];
  const getEvent = ({ start }: Pick<Token, 'start'>): StoryEvent =>
    events.findLast(({ verbs }) => (verbs[0]?.start ?? 0) < start) ?? first;
  const blanks = [
    ...findBlanks(tokens, getEvent, plot),
    ...events.flatMap((event) => findFeelingBlank(event, plot) ?? []),
  ];
  const [pronoun] = first.subject;
  const isNamed = text.toLowerCase().includes(first.actorLabel.toLowerCase());
  const needsName = !isNamed && pronoun && isWord(pronoun, 'he', 'she', 'they');
  // An object pronoun stands for someone or something outside the sentence.
  const hasObjectPronoun = tokens.some(
    (token) => token.tag === 'pronoun' && isWord(token, 'him', 'her', 'them'),
  );
  return blanks.flatMap((blank): StoryQuestion[] => {
    const blanked = insertBlank(text, blank);
    const named =
      needsName && pronoun.end < blank.start
        ? blanked.slice(0, pronoun.start) + first.actorLabel + blanked.slice(pronoun.end)
        : blanked;
    const clause = capitalize(named.replace(LINKING_OPENER, ''));
    const hasActor =
      first.actor !== null && clause.toLowerCase().includes(first.actorLabel.toLowerCase());
    if (LEADING_PRONOUN.test(clause) || (!hasActor && LATER_PRONOUN.test(clause))) return [];
    const event = getEvent(blank);
    // Any option is true of "never sold the _____".
    if (isNegated(event)) return [];
    const isFeeling = blank.features.includes('blank:feeling');
    if (!isFeeling && (hasObjectPronoun || !hasMajorActor(event))) return [];
    return [
      {
        form: 'completion',
        question: `what completes this sentence? ${clause}`,
        ...formatOptions(blank),
        explanation: explainEvent(first),
        evidence: listEvidence(first),
        key: getEventKey(event),
        event,
        features: [
          ...blank.features,
          `verb_class:${classifyVerb(getVerbLemma(event))}`,
          toBucketFeature(
            'significance',
            getStatement(event, plot)?.significance ?? 0,
            SIGNIFICANCE_THRESHOLDS,
          ),
          ...toFlagFeatures('stem_pronoun', hasObjectPronoun),
          ...toFlagFeatures('stem_without_character', plot.mentions[index]?.length === 0),
        ],
      },
    ];
  });
}

/** Asks for the thing, place, count or feeling that completes a sentence of narration or speech. */
export function writeCompletionQuestions(plot: Plot): StoryQuestion[] {
  return [
    ...plot.sentences.flatMap((sentence) => askSentence(sentence, plot)),
    ...plot.spokenLines.flatMap((line) => askLine(line, plot)),
  ];
}
