import { countShared, getContentStems } from '../../language/contentWords';
import { getPronounGender } from '../reading/readReferences';
import type { Story, StoryQuestion } from '../types';
import { getVerb, isPast } from './events';
import { capitalizeOptions } from './nounOptions';
import { isAnimal, isNamedIn, selectOtherCharacters } from './otherCharacters';
import { INTENT, listSpokenLines, quoteLine, type SpokenLine } from './speech';

const DISTRACTOR_COUNT = 3;
const MIN_STEM_COUNT = 3;
const MAX_REPEATED_SHARE = 0.6;
const MAX_OPTION_LENGTH = 110;
const MAX_SCORE = 5;

/** A line that only one character says, with how much it tells of the plot. */
type ScoredLine = SpokenLine & { score: number };

function getSpeechVerb({ event }: SpokenLine): string {
  const isThought = ['think', 'wonder'].includes(getVerb(event)?.lemma ?? '');
  const [present, past] = isThought ? ['thinks', 'thought'] : ['says', 'said'];
  return isPast(event) ? past : present;
}

function getConfidence({ score, event, speaker }: ScoredLine): number {
  const isMinor = speaker.noun !== null && speaker.mentionCount === 1;
  return (
    0.63 +
    Math.min(score, MAX_SCORE) * 0.04 -
    (event.isActorCited ? 0 : 0.15) -
    (isMinor ? 0.08 : 0)
  );
}

/** Returns the distinctive lines, most telling first. */
function rankLines(lines: readonly SpokenLine[], story: Story): ScoredLine[] {
  const allSpeech = story.sentences
    .flatMap(({ quotationBefore, quotationAfter }) => [quotationBefore, quotationAfter])
    .filter((quotation) => quotation !== null);
  const nameStems = getContentStems(story.characters.map(({ label }) => label).join(' '));
  const isRecurring = (stem: string): boolean =>
    (story.stemCounts.get(stem) ?? 0) > 1 && !nameStems.has(stem);
  const isSaidByOthers = ({ stems, speaker }: SpokenLine): boolean =>
    allSpeech.some(
      (other) =>
        countShared(stems, other.stems) > stems.size * MAX_REPEATED_SHARE &&
        !lines.some(
          (line) =>
            line.speaker === speaker && line.quotation.text.includes(other.text.slice(1, -1)),
        ),
    );
  return lines
    .filter(
      (line) =>
        line.stems.size >= MIN_STEM_COUNT &&
        !isNamedIn(line.speaker, line.text) &&
        !isSaidByOthers(line),
    )
    .map((line) => ({
      ...line,
      score:
        [...line.stems].filter(isRecurring).length +
        Number(INTENT.test(line.text)) +
        Number(line.stems.size >= 5),
    }))
    .sort((first, second) => second.score - first.score);
}

function askSpeaker(
  line: ScoredLine,
  lines: readonly SpokenLine[],
  story: Story,
): StoryQuestion | null {
  const { speaker, event, text, source } = line;
  const others = selectOtherCharacters(
    speaker,
    story,
    (other) =>
      !isNamedIn(other, text) &&
      (lines.some((spoken) => spoken.speaker === other) ||
        (other.noun === null && !story.isReport) ||
        (other.mentionCount > 2 && !isAnimal(other) && !story.isReport)),
  );
  if (others.length < 2) return null;
  const [subject] = (event.subjectClause ?? event).subject;
  const pronounNote =
    getPronounGender(subject) && subject?.tag === 'pronoun'
      ? ` Here “${subject.lower}” is ${event.actorLabel}.`
      : '';
  const tag = event.sentence.text.replace(/[,:.]$/, '').slice(-200);
  return {
    question: `who ${getSpeechVerb(line)} this? ${quoteLine(text)}`,
    ...capitalizeOptions(
      event.actorLabel,
      others.map(({ label }) => label),
    ),
    explanation: `It is ${event.actorLabel}, not ${others[0]?.label}. The words beside the speech show who is speaking: “${tag}”.${pronounNote}`,
    kind: 'speech',
    source,
    key: `speech:${text}`,
    confidence: getConfidence(line),
  };
}

/** Asks which line is the speaker's, which needs only one other character. */
function askLine(
  line: ScoredLine,
  ranked: readonly ScoredLine[],
  story: Story,
): StoryQuestion | null {
  const { speaker, event, text, source } = line;
  const others = selectOtherCharacters(speaker, story, () => true);
  const getLengthGap = (other: SpokenLine): number => Math.abs(other.text.length - text.length);
  const rivals = ranked
    .filter(
      (other) =>
        others.includes(other.speaker) &&
        other.event.isActorCited &&
        other.text.length <= MAX_OPTION_LENGTH &&
        !isNamedIn(speaker, other.text),
    )
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .slice(0, DISTRACTOR_COUNT);
  // A line that addresses the other speaker by name gives its own speaker away.
  if (others.some((other) => isNamedIn(other, text))) return null;
  if (text.length > MAX_OPTION_LENGTH || !getSpeechVerb(line).startsWith('sa')) return null;
  const rivalLabels = [...new Set(rivals.map((other) => other.speaker.label))];
  return {
    question: `which of these ${isPast(event) ? 'did' : 'does'} ${event.actorLabel} say?`,
    answer: quoteLine(text),
    distractors: rivals.map((other) => quoteLine(other.text)),
    explanation: `${quoteLine(text)} These are ${event.actorLabel}’s words. The other lines belong to ${new Intl.ListFormat('en-GB').format(rivalLabels)}.`,
    kind: 'speech',
    source,
    key: `speech:${text}`,
    confidence: getConfidence(line) - 0.02,
  };
}

/** Asks about the most telling sentence of each attributed speech. */
export function writeSpeechQuestions(story: Story): StoryQuestion[] {
  const lines = listSpokenLines(story);
  const ranked = rankLines(lines, story);
  return ranked
    .filter((line) => ranked.find(({ event }) => event === line.event) === line)
    .flatMap((line) => askSpeaker(line, lines, story) ?? askLine(line, ranked, story) ?? []);
}
